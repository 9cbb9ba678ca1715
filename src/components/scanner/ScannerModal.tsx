import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks';
import { theme } from '../../theme';
import { AppText, Button, useCurrentModal, useToast } from '../ui';
import { FullScreenModal } from '../ui/modals/FullScreenModal';

interface Props {
  onScan: (value: string) => void;
}

export function ScannerModal({ onScan }: Props): ReactElement {
  const { BarcodeScanner } = useServices();
  const { closeModal } = useCurrentModal();
  const showToast = useToast();
  const [isTorchOn, setIsTorchOn] = useState(false);
  // The camera reports a code in every frame that contains it.
  const hasScanned = useRef(false);

  function handleScan(value: string): void {
    if (!hasScanned.current) {
      hasScanned.current = true;
      closeModal();
      onScan(value.trim());
    }
  }

  function handleError(): void {
    closeModal();
    showToast('The camera is not available. Type the number instead.', 'error');
  }

  const footer = (
    <>
      <AppText color="onPrimary" style={styles.hint}>
        Point the camera at the barcode.
      </AppText>
      <Button
        variant="surface"
        icon={isTorchOn ? FlashlightOff : Flashlight}
        label={isTorchOn ? 'Turn flashlight off' : 'Turn flashlight on'}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </>
  );

  return (
    <FullScreenModal title="Scan label" footer={footer}>
      <BarcodeScanner isTorchOn={isTorchOn} onScan={handleScan} onError={handleError} />
      <View style={styles.viewfinder} />
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    position: 'absolute',
    top: '28%',
    bottom: '28%',
    left: '12%',
    right: '12%',
    borderWidth: 3,
    borderColor: theme.colors.onPrimary,
    borderRadius: theme.radius.lg,
    pointerEvents: 'none',
  },
  hint: { textAlign: 'center' },
});
