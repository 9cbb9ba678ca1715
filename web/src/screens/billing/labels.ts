import type {
  BillableJob,
  BillableReason,
  BillingType,
  InvoiceLineKind,
  InvoiceStatus,
  InvoiceSummary,
  PaymentMethod,
} from '../../../../src/api/schema';
import { formatMinutes } from '../../../../src/domain/formatMinutes';
import { formatCount } from '../../utils/formatters';

export const BILLING_TYPE_LABELS: Record<BillingType, string> = {
  customer: 'Customer',
  internal: 'Internal',
  warranty: 'Warranty',
};

export const BILLABLE_REASON_LABELS: Record<BillableReason, string> = {
  completed: 'Completed',
  cancelled: 'Cancelled',
  late_entries: 'Added after billing',
  reopened: 'Reopened',
  invoice_voided: 'Invoice voided',
};

export const INVOICE_STATUS_LABELS: Record<InvoiceStatus, string> = {
  draft: 'Draft',
  open: 'Open',
  overdue: 'Overdue',
  paid: 'Paid',
  void: 'Void',
};

export const LINE_KIND_LABELS: Record<InvoiceLineKind, string> = {
  labor: 'Labor',
  part: 'Part',
  damage: 'Damage',
  other: 'Other',
};

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  check: 'Check',
  bank_transfer: 'Bank transfer',
  card: 'Card',
  cash: 'Cash',
  other: 'Other',
};

export function formatInvoiceTitle({ number }: InvoiceSummary): string {
  return number === null ? 'Draft invoice' : `Invoice ${number}`;
}

export function formatCreditNoteNumber(number: number): string {
  return `CN-${number}`;
}

/** Returns "1 h 20 min · 2 parts". */
export function formatUnbilledWork({ laborMinutes, partCount }: BillableJob): string {
  return [
    laborMinutes > 0 && formatMinutes(laborMinutes),
    partCount > 0 && formatCount(partCount, 'part'),
  ]
    .filter(Boolean)
    .join(' · ');
}
