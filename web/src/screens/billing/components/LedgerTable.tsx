import type { ReactNode } from 'react';
import type { LedgerEntry } from '../../../../../src/api/schema';
import { LocalTable, RecordLink, type Column } from '../../../components';
import { CreditNoteActions } from './CreditNoteActions';
import { VoidPaymentButton } from './VoidPaymentButton';

interface Props {
  title: string;
  entries: LedgerEntry[];
  hasInvoiceLinks?: boolean;
}

export function LedgerTable({ title, entries, hasInvoiceLinks = false }: Props): ReactNode {
  return (
    <LocalTable
      title={title}
      columns={buildColumns(hasInvoiceLinks)}
      rows={entries}
      emptyMessage="No invoices, payments or credits in this period."
    />
  );
}

function buildColumns(hasInvoiceLinks: boolean): Column<LedgerEntry>[] {
  return [
    { header: 'Date', format: 'date', width: 130, getValue: entry => entry.date },
    {
      header: 'Transaction',
      getValue: entry => entry.description,
      render: ({ invoiceId, description }) =>
        hasInvoiceLinks && invoiceId ? (
          <RecordLink to={`/invoices/${invoiceId}`}>{description}</RecordLink>
        ) : (
          description
        ),
    },
    { header: 'Amount', format: 'money', width: 130, getValue: entry => entry.amountCents },
    { header: 'Balance', format: 'money', width: 130, getValue: entry => entry.balanceCents },
    { header: 'Actions', width: 160, render: renderActions },
  ];
}

function renderActions({
  kind,
  paymentId,
  creditNoteId,
  creditNoteNumber,
  isVoided,
}: LedgerEntry): ReactNode {
  if (kind === 'credit_note') {
    return (
      <CreditNoteActions
        creditNoteId={creditNoteId!}
        number={creditNoteNumber!}
        isVoided={isVoided}
      />
    );
  }
  return kind === 'payment' && !isVoided && <VoidPaymentButton paymentId={paymentId!} />;
}
