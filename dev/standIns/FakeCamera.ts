import type { Camera } from '../../src/services/Camera';
import type { PermissionStatus } from '../../src/services/PermissionStatus';
import { JPEG_URI_PREFIX } from './FakePhotoFiles';

/** A gray JPEG of 16 by 12 pixels. */
const SAMPLE_JPEG_BASE64 =
  '/9j/2wCEAAoHBwgHBgoICAgLCgoLDhgQDg0NDh0VFhEYIx8lJCIfIiEmKzcvJik0KSEiMEExNDk7Pj4+JS5ESUM8SDc9PjsBCgsLDg0OHBAQHDsoIig7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7O//AAAsIAAwAEAEBEQD/xADSAAABBQEBAQEBAQAAAAAAAAAAAQIDBAUGBwgJCgsQAAIBAwMCBAMFBQQEAAABfQECAwAEEQUSITFBBhNRYQcicRQygZGhCCNCscEVUtHwJDNicoIJChYXGBkaJSYnKCkqNDU2Nzg5OkNERUZHSElKU1RVVldYWVpjZGVmZ2hpanN0dXZ3eHl6g4SFhoeIiYqSk5SVlpeYmZqio6Slpqeoqaqys7S1tre4ubrCw8TFxsfIycrS09TV1tfY2drh4uPk5ebn6Onq8fLz9PX29/j5+v/aAAgBAQAAPwAooor/2Q==';

export class FakeCamera implements Camera {
  permission: PermissionStatus = 'granted';
  /** The result of each capture. Null simulates cancellation. */
  photoUri: string | null = JPEG_URI_PREFIX + SAMPLE_JPEG_BASE64;

  async requestPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async capturePhoto(): Promise<string | null> {
    return this.photoUri;
  }
}
