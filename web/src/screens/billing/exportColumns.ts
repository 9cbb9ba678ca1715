import type {
  AccountingCreditNote,
  AccountingLine,
  AccountingPayment,
} from '../../../../src/api/schema';
import type { Column } from '../../components';
import { formatCreditNoteNumber, LINE_KIND_LABELS, PAYMENT_METHOD_LABELS } from './labels';

function formatEntryType(documentName: string, isVoid: boolean): string {
  return isVoid ? `${documentName} void` : documentName;
}

export const LINE_EXPORT_COLUMNS: Column<AccountingLine>[] = [
  { header: 'Date', getValue: line => line.date },
  { header: 'Entry', getValue: line => formatEntryType('Invoice', line.isVoid) },
  { header: 'Invoice', getValue: line => line.invoiceNumber },
  { header: 'Due date', getValue: line => line.dueDate },
  { header: 'Customer', getValue: line => line.customerName },
  { header: 'PO or contract', getValue: line => line.customerReference },
  { header: 'Job', getValue: line => line.jobTitle },
  { header: 'Type', getValue: line => (line.kind === 'tax' ? 'Tax' : LINE_KIND_LABELS[line.kind]) },
  { header: 'Description', getValue: line => line.description },
  { header: 'Quantity', getValue: line => line.quantity },
  { header: 'Unit', getValue: line => line.unit },
  { header: 'Unit price', format: 'money', getValue: line => line.unitPriceCents },
  { header: 'Amount', format: 'money', getValue: line => line.amountCents },
  { header: 'Taxable', getValue: line => (line.isTaxable ? 'Yes' : 'No') },
  { header: 'Currency', getValue: line => line.currency },
];

export const PAYMENT_EXPORT_COLUMNS: Column<AccountingPayment>[] = [
  { header: 'Date', getValue: payment => payment.date },
  { header: 'Entry', getValue: payment => formatEntryType('Payment', payment.isVoid) },
  { header: 'Received', getValue: payment => payment.receivedDate },
  { header: 'Customer', getValue: payment => payment.customerName },
  { header: 'Method', getValue: payment => PAYMENT_METHOD_LABELS[payment.method] },
  { header: 'Reference', getValue: payment => payment.reference },
  { header: 'Invoices', getValue: payment => payment.invoiceNumbers.join(' ') },
  { header: 'Amount', format: 'money', getValue: payment => payment.amountCents },
];

export const CREDIT_NOTE_EXPORT_COLUMNS: Column<AccountingCreditNote>[] = [
  { header: 'Date', getValue: creditNote => creditNote.date },
  { header: 'Entry', getValue: creditNote => formatEntryType('Credit note', creditNote.isVoid) },
  { header: 'Credit note', getValue: creditNote => formatCreditNoteNumber(creditNote.number) },
  { header: 'Invoice', getValue: creditNote => creditNote.invoiceNumber },
  { header: 'Customer', getValue: creditNote => creditNote.customerName },
  { header: 'Reason', getValue: creditNote => creditNote.reason },
  { header: 'Subtotal', format: 'money', getValue: creditNote => creditNote.subtotalCents },
  { header: 'Tax', format: 'money', getValue: creditNote => creditNote.taxCents },
  { header: 'Total', format: 'money', getValue: creditNote => creditNote.totalCents },
];
