import type { ComponentType } from 'react';

export interface BarcodeScannerProps {
  isTorchOn: boolean;
  onScan: (value: string) => void;
  /** Called when the device has no usable camera. */
  onError: () => void;
}

/** A camera view that fills its parent. Mount it only after the camera permission is granted. */
export type BarcodeScanner = ComponentType<BarcodeScannerProps>;
