import { Button, type ButtonProps } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';

interface Props extends Omit<ButtonProps, 'children'> {
  label: string;
  children(onClose: () => void): ReactNode;
}

/** A secondary button that mounts its dialog when it is clicked. */
export function DialogButton({ label, children, ...buttonProps }: Props): ReactNode {
  const [isOpen, dialog] = useDisclosure();

  return (
    <>
      <Button variant="default" {...buttonProps} onClick={dialog.open}>
        {label}
      </Button>
      {isOpen && children(dialog.close)}
    </>
  );
}
