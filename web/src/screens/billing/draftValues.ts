import type { BillableJob, DamageDecision } from '../../../../src/api/schema';

export interface DraftValues {
  customerId: string | null;
  damageDecision: DamageDecision | null;
  damageAmountCents: number | null;
}

export function needsCustomer(job: BillableJob): boolean {
  return job.customerId === null && job.draftInvoiceId === null;
}

export function needsDamageAmount(decision: DamageDecision | null): boolean {
  return decision === 'amount_only' || decision === 'repair_and_amount';
}
