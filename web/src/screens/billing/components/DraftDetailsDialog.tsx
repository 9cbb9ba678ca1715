import { SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import type { Invoice } from '../../../../../src/api/schema';
import { CustomerPicker, FormDialog } from '../../../components';
import { useOperation } from '../../../hooks';

interface Props {
  draft: Invoice;
  onClose(): void;
}

export function DraftDetailsDialog({ draft, onClose }: Props): ReactNode {
  const updateDraft = useOperation('updateInvoiceDraft');
  const { id: invoiceId, customerId, customerReference, note } = draft;
  const form = useForm({ initialValues: { invoiceId, customerId, customerReference, note } });

  return (
    <FormDialog
      title="Edit details"
      size="lg"
      submitLabel="Save details"
      form={form}
      onSubmit={updateDraft.send}
      onClose={onClose}
    >
      <SimpleGrid cols={2}>
        <CustomerPicker label="Bill to" required {...form.getInputProps('customerId')} />
        <TextInput
          label="PO or contract"
          data-autofocus
          {...form.getInputProps('customerReference')}
        />
      </SimpleGrid>
      <Textarea
        label="Work performed"
        description="Printed on the invoice"
        minRows={4}
        {...form.getInputProps('note')}
      />
    </FormDialog>
  );
}
