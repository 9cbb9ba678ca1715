import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import type { BarcodeScannerProps } from '../../src/services/BarcodeScanner';

/** Reports the typed code as a scan on Enter. */
export function FakeBarcodeScanner({ isTorchOn, onScan }: BarcodeScannerProps): ReactElement {
  return (
    <View style={[styles.cameraView, isTorchOn && styles.torchOn]}>
      <TextInput
        aria-label="Barcode"
        placeholder="Type a code, then Enter"
        autoFocus
        onSubmitEditing={event => onScan(event.nativeEvent.text)}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cameraView: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#20262E',
  },
  torchOn: { backgroundColor: '#4A5563' },
  input: {
    width: 200,
    height: 48,
    borderRadius: 12,
    textAlign: 'center',
    backgroundColor: 'white',
  },
});
