import { Group } from '@mantine/core';
import { Banknote, Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Payment } from '../../../../src/api/schema';
import { DataTable, DialogButton, Page, RecordLink, type Column } from '../../components';
import { PaymentDialog } from './components/PaymentDialog';
import { VoidLabel } from './components/VoidLabel';
import { VoidPaymentButton } from './components/VoidPaymentButton';
import { PAYMENT_METHOD_LABELS } from './labels';

const COLUMNS: Column<Payment>[] = [
  { header: 'Received', format: 'date', getValue: payment => payment.receivedDate },
  {
    header: 'Customer',
    getValue: payment => payment.customerName,
    render: payment => (
      <RecordLink to={`/customers/${payment.customerId}`}>{payment.customerName}</RecordLink>
    ),
  },
  {
    header: 'Method',
    getValue: payment => `${PAYMENT_METHOD_LABELS[payment.method]} ${payment.reference}`.trim(),
  },
  {
    header: 'Invoices',
    getValue: payment => payment.paidInvoices.map(paid => paid.invoiceNumber).join(' '),
    render: payment => (
      <Group gap="xs">
        {payment.paidInvoices.map(({ invoiceId, invoiceNumber }) => (
          <RecordLink key={invoiceId} to={`/invoices/${invoiceId}`}>
            {invoiceNumber}
          </RecordLink>
        ))}
        {payment.voidDate && <VoidLabel reason={payment.voidReason} />}
      </Group>
    ),
  },
  { header: 'Voided', format: 'date', visibility: 'export', getValue: payment => payment.voidDate },
  {
    header: 'Left as credit',
    format: 'money',
    getValue: payment => payment.unappliedCents || null,
  },
  { header: 'Amount', format: 'money', getValue: payment => payment.amountCents },
  {
    header: 'Actions',
    render: payment => !payment.voidDate && <VoidPaymentButton paymentId={payment.id} />,
  },
];

export function PaymentListScreen(): ReactNode {
  return (
    <Page
      title="Payments"
      actions={
        <DialogButton label="Record payment" variant="filled" leftSection={<Plus size={16} />}>
          {onClose => <PaymentDialog onClose={onClose} />}
        </DialogButton>
      }
    >
      <DataTable
        name="Payments"
        path="/payments"
        query={{ order: 'desc' }}
        columns={COLUMNS}
        searchPlaceholder="Customer or reference"
        emptyState={{
          icon: Banknote,
          title: 'No payments yet',
          description: 'Record a payment when a customer pays one or more invoices.',
        }}
      />
    </Page>
  );
}
