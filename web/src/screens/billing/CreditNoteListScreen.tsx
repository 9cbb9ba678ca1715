import { FileMinus } from 'lucide-react';
import type { ReactNode } from 'react';
import type { CreditNote } from '../../../../src/api/schema';
import { DataTable, Page, RecordLink, type Column } from '../../components';
import { CreditNoteActions } from './components/CreditNoteActions';
import { VoidLabel } from './components/VoidLabel';
import { formatCreditNoteNumber } from './labels';

const COLUMNS: Column<CreditNote>[] = [
  { header: 'Number', getValue: creditNote => formatCreditNoteNumber(creditNote.number) },
  {
    header: 'Date',
    format: 'date',
    visibility: 'wide',
    getValue: creditNote => creditNote.issueDate,
  },
  { header: 'Customer', getValue: creditNote => creditNote.customerName },
  {
    header: 'Invoice',
    getValue: creditNote => creditNote.invoiceNumber,
    render: ({ invoiceId, invoiceNumber }) => (
      <RecordLink to={`/invoices/${invoiceId}`}>{invoiceNumber}</RecordLink>
    ),
  },
  {
    header: 'Reason',
    getValue: creditNote => creditNote.reason,
    render: ({ reason, voidDate, voidReason }) =>
      voidDate ? <VoidLabel reason={voidReason} /> : reason,
  },
  {
    header: 'Voided',
    format: 'date',
    visibility: 'export',
    getValue: creditNote => creditNote.voidDate,
  },
  { header: 'Amount', format: 'money', getValue: creditNote => creditNote.totalCents },
  {
    header: 'Actions',
    render: ({ id, number, voidDate }) => (
      <CreditNoteActions creditNoteId={id} number={number} isVoided={voidDate !== null} />
    ),
  },
];

export function CreditNoteListScreen(): ReactNode {
  return (
    <Page title="Credit notes" parent={{ label: 'Invoices', path: '/invoices' }}>
      <DataTable
        name="Credit notes"
        path="/credit-notes"
        query={{ order: 'desc' }}
        columns={COLUMNS}
        searchPlaceholder="Number, invoice, customer or reason"
        emptyState={{
          icon: FileMinus,
          title: 'No credit notes yet',
          description: 'To reduce an issued invoice, open it and choose Credit note.',
        }}
      />
    </Page>
  );
}
