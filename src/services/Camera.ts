import type { PermissionStatus } from './PermissionStatus';

export const PHOTO_MAX_EDGE_PIXELS = 1600;
export const PHOTO_JPEG_QUALITY = 0.7;

export interface Camera {
  /** Covers photo capture and barcode scanning. */
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves to the URI of a temporary, compressed JPEG, or to null when the user cancels. */
  capturePhoto(): Promise<string | null>;
}
