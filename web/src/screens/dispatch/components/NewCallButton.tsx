import { Button, type ButtonProps } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import type { CallValues } from '../callValues';
import { NewCallDialog } from './dialogs/NewCallDialog';

interface Props {
  label?: string;
  variant?: ButtonProps['variant'];
  initialValues?: Partial<CallValues>;
}

export function NewCallButton({ label = 'New call', variant, initialValues }: Props): ReactNode {
  const [isOpen, dialog] = useDisclosure();

  return (
    <>
      <Button variant={variant} leftSection={<Plus size={16} />} onClick={dialog.open}>
        {label}
      </Button>
      {isOpen && <NewCallDialog initialValues={initialValues} onClose={dialog.close} />}
    </>
  );
}
