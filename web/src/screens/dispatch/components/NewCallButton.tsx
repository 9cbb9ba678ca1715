import { type ButtonProps } from '@mantine/core';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { DialogButton } from '../../../components';
import type { CallValues } from '../callValues';
import { NewCallDialog } from './dialogs/NewCallDialog';

interface Props {
  label?: string;
  variant?: ButtonProps['variant'];
  initialValues?: Partial<CallValues>;
}

export function NewCallButton({
  label = 'New call',
  variant = 'filled',
  initialValues,
}: Props): ReactNode {
  return (
    <DialogButton label={label} variant={variant} leftSection={<Plus size={16} />}>
      {onClose => <NewCallDialog initialValues={initialValues} onClose={onClose} />}
    </DialogButton>
  );
}
