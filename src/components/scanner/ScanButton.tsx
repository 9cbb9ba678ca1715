import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { useServices } from '../../hooks';
import { useCameraDeniedDialog } from '../photos/useCameraDeniedDialog';
import { IconButton, useOpenModal } from '../ui';
import { ScannerModal } from './ScannerModal';

interface Props {
  label: string;
  onScan: (value: string) => void;
  isFilled?: boolean;
}

export function ScanButton({ label, onScan, isFilled }: Props): ReactElement {
  const { camera } = useServices();
  const openModal = useOpenModal();
  const showCameraDeniedDialog = useCameraDeniedDialog();

  async function openScanner(): Promise<void> {
    if ((await camera.requestPermission()) === 'granted') {
      openModal(<ScannerModal onScan={onScan} />, { presentation: 'fullScreen' });
    } else {
      await showCameraDeniedDialog();
    }
  }

  return (
    <IconButton
      icon={ScanBarcode}
      label={label}
      color="primary"
      isFilled={isFilled}
      onPress={openScanner}
    />
  );
}
