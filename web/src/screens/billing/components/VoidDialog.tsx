import { Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { FormDialog } from '../../../components';

interface Props {
  documentName: 'invoice' | 'payment' | 'credit note';
  consequence: string;
  onVoid(reason: string): Promise<unknown>;
  onClose(): void;
}

export function VoidDialog({ documentName, consequence, onVoid, onClose }: Props): ReactNode {
  const form = useForm({ initialValues: { reason: '' } });

  return (
    <FormDialog
      title={`Void this ${documentName}?`}
      submitLabel={`Void ${documentName}`}
      isDestructive
      form={form}
      onSubmit={({ reason }) => onVoid(reason)}
      onClose={onClose}
    >
      <Text>{consequence} This cannot be undone.</Text>
      <TextInput label="Reason" required data-autofocus {...form.getInputProps('reason')} />
    </FormDialog>
  );
}
