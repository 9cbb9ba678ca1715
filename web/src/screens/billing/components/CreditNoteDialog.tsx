import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import type { Invoice } from '../../../../../src/api/schema';
import { FormDialog, MoneyInput } from '../../../components';
import { useFormatters, useNewId, useOperation } from '../../../hooks';

interface Props {
  invoice: Invoice;
  onClose(): void;
}

export function CreditNoteDialog({ invoice, onClose }: Props): ReactNode {
  const id = useNewId();
  const { formatMoney } = useFormatters();
  const issueCreditNote = useOperation('issueCreditNote');
  const form = useForm({ initialValues: { amountCents: null as number | null, reason: '' } });

  return (
    <FormDialog
      title={`Credit invoice ${invoice.number}`}
      submitLabel="Issue credit note"
      form={form}
      onSubmit={({ amountCents, reason }) =>
        issueCreditNote.send(
          { id, invoiceId: invoice.id, amountCents: amountCents!, reason },
          { successMessage: 'Credit note issued' },
        )
      }
      onClose={onClose}
    >
      <MoneyInput
        label="Amount"
        description={`Including tax, up to ${formatMoney(invoice.creditableCents)}`}
        required
        min={0.01}
        data-autofocus
        {...form.getInputProps('amountCents')}
      />
      <TextInput
        label="Reason"
        description="Printed on the credit note"
        required
        {...form.getInputProps('reason')}
      />
    </FormDialog>
  );
}
