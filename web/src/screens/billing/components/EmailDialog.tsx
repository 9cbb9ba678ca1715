import { Textarea, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { v5 as deriveUuid } from 'uuid';
import type { Invoice, InvoiceEmailRequest } from '../../../../../src/api/schema';
import { FormDialog } from '../../../components';
import { useApiMutation, useNewId } from '../../../hooks';
import { showSuccessToast } from '../../../utils/toasts';

interface Props {
  invoice: Invoice;
  onClose(): void;
}

export function EmailDialog({ invoice, onClose }: Props): ReactNode {
  const id = useNewId();
  const form = useForm<InvoiceEmailRequest>({
    initialValues: { id, recipient: invoice.customerEmail, message: '' },
  });
  const emailInvoice = useApiMutation((client, request: InvoiceEmailRequest) =>
    client.post(`/invoices/${invoice.id}/emails`, request),
  );

  async function submitEmail(request: InvoiceEmailRequest): Promise<void> {
    // The server ignores a repeated id, so a corrected recipient needs its own.
    await emailInvoice.mutateAsync({ ...request, id: deriveUuid(request.recipient, request.id) });
    showSuccessToast(`Sending the invoice to ${request.recipient}`);
  }

  return (
    <FormDialog
      title={`Email invoice ${invoice.number}`}
      submitLabel="Send"
      form={form}
      onSubmit={submitEmail}
      onClose={onClose}
    >
      <TextInput
        label="Send to"
        type="email"
        required
        data-autofocus
        {...form.getInputProps('recipient')}
      />
      <Textarea
        label="Message"
        description="The email also has the PDF, the balance and the due date."
        minRows={3}
        {...form.getInputProps('message')}
      />
    </FormDialog>
  );
}
