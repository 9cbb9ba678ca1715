import type { Allocation, InvoiceSummary, PaymentMethod } from '../../../../src/api/schema';

export interface PaymentValues {
  customerId: string | null;
  amountCents: number | null;
  method: PaymentMethod;
  reference: string;
  receivedDate: string;
  isAutomatic: boolean;
  centsByInvoiceId: Record<string, number | null>;
}

/** Returns undefined to let the server pay the oldest invoices first. */
export function buildAllocations(
  values: PaymentValues,
  invoice?: InvoiceSummary,
): Allocation[] | undefined {
  if (invoice) {
    return [
      { invoiceId: invoice.id, amountCents: Math.min(values.amountCents!, invoice.balanceCents) },
    ];
  }
  if (values.isAutomatic) {
    return undefined;
  }
  return Object.entries(values.centsByInvoiceId).flatMap(([invoiceId, amountCents]) =>
    amountCents ? [{ invoiceId, amountCents }] : [],
  );
}
