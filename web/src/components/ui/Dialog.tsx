import { Modal, type ModalProps } from '@mantine/core';
import { useEffect, useState, type ReactNode } from 'react';

export interface DialogProps {
  title: string;
  size?: ModalProps['size'];
  onClose(): void;
  children?: ReactNode;
}

/** A modal that is open for as long as it is mounted. */
export function Dialog(props: DialogProps): ReactNode {
  // Mantine returns focus only when `opened` changes, not on unmount.
  const [trigger] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => trigger?.focus(), [trigger]);

  return (
    <Modal
      {...props}
      opened
      radius="xl"
      padding="lg"
      closeButtonProps={{ 'aria-label': 'Close' }}
      overlayProps={{ backgroundOpacity: 0.4 }}
    />
  );
}
