import { Select, SimpleGrid, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useState, type ReactNode } from 'react';
import { fieldLimits } from '../../../../../src/api/fieldLimits';
import type { InvoiceSummary } from '../../../../../src/api/schema';
import { CustomerPicker, DateInput, FormDialog, MoneyInput } from '../../../components';
import { useCompany, useNewId, useOperation } from '../../../hooks';
import { buildOptions } from '../../../utils/options';
import { PAYMENT_METHOD_LABELS } from '../labels';
import { buildAllocations, type PaymentValues } from '../paymentValues';
import { AllocationFields } from './AllocationFields';

interface Props {
  /** Omit it to let the user choose the customer. */
  customerId?: string;
  /** Applies the payment to this invoice only. */
  invoice?: InvoiceSummary;
  onClose(): void;
}

export function PaymentDialog({ customerId, invoice, onClose }: Props): ReactNode {
  const id = useNewId();
  const { companyDate } = useCompany();
  const recordPayment = useOperation('recordPayment');
  // A payment whose response was lost lowers the balance, and its retry must be the same operation.
  const [openedInvoice] = useState(invoice);
  const form = useForm<PaymentValues>({
    initialValues: {
      customerId: customerId ?? null,
      amountCents: invoice?.balanceCents ?? null,
      method: 'check',
      reference: '',
      receivedDate: companyDate,
      isAutomatic: true,
      centsByInvoiceId: {},
    },
  });
  form.watch('customerId', () => form.setFieldValue('centsByInvoiceId', {}));

  async function submitPayment(values: PaymentValues): Promise<void> {
    await recordPayment.send(
      {
        id,
        customerId: values.customerId!,
        amountCents: values.amountCents!,
        method: values.method,
        reference: values.reference,
        receivedDate: values.receivedDate,
        allocations: buildAllocations(values, openedInvoice),
      },
      { successMessage: 'Payment recorded' },
    );
  }

  return (
    <FormDialog
      title={invoice ? `Payment for invoice ${invoice.number}` : 'Record payment'}
      size="lg"
      submitLabel="Record payment"
      form={form}
      onSubmit={submitPayment}
      onClose={onClose}
    >
      {!customerId && (
        <CustomerPicker
          label="Customer"
          required
          data-autofocus
          {...form.getInputProps('customerId')}
        />
      )}
      <SimpleGrid cols={2}>
        <MoneyInput
          label="Amount"
          required
          min={0.01}
          max={fieldLimits.RecordPaymentPayload.amountCents.maximum / 100}
          data-autofocus
          {...form.getInputProps('amountCents')}
        />
        <DateInput label="Received on" required {...form.getInputProps('receivedDate')} />
        <Select
          label="Method"
          allowDeselect={false}
          data={buildOptions(PAYMENT_METHOD_LABELS)}
          {...form.getInputProps('method')}
        />
        <TextInput label="Check or reference number" {...form.getInputProps('reference')} />
      </SimpleGrid>
      {!invoice && form.values.customerId && (
        <AllocationFields customerId={form.values.customerId} form={form} />
      )}
      <Text c="dimmed">
        Anything left over is kept as credit for the customer.
        {form.values.receivedDate < companyDate &&
          ' Aging and statements count the payment from today.'}
      </Text>
    </FormDialog>
  );
}
