import { FileText } from 'lucide-react';
import type { ReactNode } from 'react';
import type { InvoiceStatusFilter, InvoiceSummary } from '../../../../../src/api/schema';
import { DataTable, type Column, type Filter } from '../../../components';
import { buildOptions } from '../../../utils/options';
import { INVOICE_STATUS_LABELS } from '../labels';
import { InvoiceStatusBadge } from './InvoiceStatusBadge';

const STATUS_FILTER_LABELS: Record<InvoiceStatusFilter, string> = {
  draft: 'Draft',
  unpaid: 'Unpaid',
  overdue: 'Overdue',
  paid: 'Paid',
  void: 'Void',
};

const FILTERS: Filter[] = [
  { param: 'status', label: 'Status', options: buildOptions(STATUS_FILTER_LABELS) },
];

const COLUMNS: Column<InvoiceSummary>[] = [
  { header: 'Invoice', sort: 'number', getValue: invoice => invoice.number ?? 'Draft' },
  { header: 'Customer', sort: 'customerName', getValue: invoice => invoice.customerName },
  { header: 'Job', visibility: 'wide', getValue: invoice => invoice.jobTitle },
  { header: 'Issued', format: 'date', visibility: 'wide', getValue: invoice => invoice.issueDate },
  { header: 'Due', sort: 'dueDate', format: 'date', getValue: invoice => invoice.dueDate },
  {
    header: 'Status',
    getValue: invoice => INVOICE_STATUS_LABELS[invoice.status],
    render: invoice => <InvoiceStatusBadge status={invoice.status} />,
  },
  { header: 'Total', sort: 'totalCents', format: 'money', getValue: invoice => invoice.totalCents },
  {
    header: 'Balance',
    sort: 'balanceCents',
    format: 'money',
    getValue: invoice => (invoice.status === 'draft' ? null : invoice.balanceCents),
  },
];

interface Props {
  /** Limits the table to one customer, as a section of their page. */
  customerId?: string;
}

export function InvoiceTable({ customerId }: Props): ReactNode {
  return (
    <DataTable
      name="Invoices"
      hasTitle={Boolean(customerId)}
      urlPrefix={customerId && 'invoices.'}
      path="/invoices"
      query={{ customerId }}
      columns={customerId ? COLUMNS.filter(column => column.sort !== 'customerName') : COLUMNS}
      defaultSort={{ sort: 'number', order: 'desc' }}
      searchPlaceholder={
        customerId ? 'Number, job, unit or PO' : 'Number, customer, job, unit or PO'
      }
      filters={FILTERS}
      getRowPath={invoice => `/invoices/${invoice.id}`}
      emptyState={{
        icon: FileText,
        title: 'No invoices yet',
        description: 'Draft one from a job in Ready to bill.',
      }}
    />
  );
}
