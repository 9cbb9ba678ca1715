import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice, useCodeScanner } from 'react-native-vision-camera';
import type { BarcodeScannerProps } from '../BarcodeScanner';
import { appLifecycle } from './appLifecycle';

// Android lists its cameras asynchronously, so the list can be empty at first.
const DEVICE_DISCOVERY_TIMEOUT_MS = 3_000;

export function CameraBarcodeScanner({
  isTorchOn,
  onScan,
  onError,
}: BarcodeScannerProps): ReactElement | null {
  const device = useCameraDevice('back');
  const isForeground = useSyncExternalStore(appLifecycle.addListener, appLifecycle.isForeground);
  const codeScanner = useCodeScanner({
    codeTypes: ['qr', 'code-128', 'code-39', 'data-matrix'],
    onCodeScanned(codes) {
      const value = codes.find(code => code.value)?.value;
      if (value) {
        onScan(value);
      }
    },
  });

  useEffect(() => {
    if (!device) {
      const timer = setTimeout(onError, DEVICE_DISCOVERY_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [device, onError]);

  if (!device) {
    return null;
  }
  return (
    <Camera
      device={device}
      isActive={isForeground}
      torch={isTorchOn && device.hasTorch ? 'on' : 'off'}
      codeScanner={codeScanner}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
