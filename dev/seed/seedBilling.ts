import { randomUUID } from 'node:crypto';
import type { BillableJob, BillableJobPage, Invoice } from '../../src/api/schema';
import type { ApiUser } from '../api/apiUser';
import { getPastTime, pickItem } from './sampleShop';

const UNBILLED_DAYS = 21;
const PAID_FRACTIONS = [1, 1, 0.5, 0];

/** Settles the older jobs: customers' machines and damage are invoiced, and the rest is internal. */
export async function seedBilling(dispatcher: ApiUser): Promise<void> {
  const { data: page } = await dispatcher.client.get<BillableJobPage>(
    '/billable-jobs?pageSize=500',
  );
  const jobs = page.items.filter(job => new Date(job.closedAt) < getPastTime(UNBILLED_DAYS));

  for (const [index, job] of jobs.entries()) {
    if (job.isShopOwned && !job.hasUndecidedDamage) {
      await dispatcher.applyOperation('markJobsNonBillable', {
        jobIds: [job.id],
        billingType: 'internal',
      });
      continue;
    }
    const invoice = await issueInvoice(dispatcher, job);
    const amountCents = Math.round(invoice.totalCents * pickItem(PAID_FRACTIONS, index));
    if (amountCents > 0) {
      await dispatcher.applyOperation('recordPayment', {
        id: randomUUID(),
        customerId: invoice.customerId,
        amountCents,
        method: 'check',
        reference: String(20410 + index),
        allocations: [{ invoiceId: invoice.id, amountCents }],
      });
    }
  }
}

async function issueInvoice(dispatcher: ApiUser, job: BillableJob): Promise<Invoice> {
  const invoiceId = randomUUID();
  await dispatcher.applyOperation('draftInvoice', {
    invoiceId,
    jobId: job.id,
    damageDecision: job.hasUndecidedDamage ? 'repair_only' : undefined,
  });
  const { data: invoice } = await dispatcher.client.get<Invoice>(`/invoices/${invoiceId}`);
  await dispatcher.applyOperation('issueInvoice', {
    invoiceId,
    expectedTotalCents: invoice.totalCents,
  });
  return invoice;
}
