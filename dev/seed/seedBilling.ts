import { randomUUID } from 'node:crypto';
import { differenceInCalendarDays } from 'date-fns';
import type { BillableJob, BillableJobPage, Invoice } from '../../src/api/schema';
import type { ApiUser } from '../api/apiUser';
import { backdateLedger, type DocumentAge } from './backdateLedger';
import { pickItem } from './sampleShop';

const UNBILLED_DAYS = 10;
const INVOICE_DELAY_DAYS = 3;
const PAYMENT_DELAY_DAYS = [18, 27, 12, 33, 24];
/** Enough invoices stay unpaid to fill every aging bucket. */
const PAID_FRACTIONS = [1, 1, 0.5, 1, 1, 1, 0, 1];
const CREDIT_NOTE_INTERVAL = 12;
const CREDIT_NOTE_CENTS = 45_00;

interface PlannedDocument extends DocumentAge {
  createRecord(id: string): Promise<unknown>;
}

/** Settles the older jobs: customers' machines and damage are invoiced, and the rest is internal. */
export async function seedBilling(dispatcher: ApiUser, databaseUrl: string): Promise<void> {
  const { data: page } = await dispatcher.client.get<BillableJobPage>(
    '/billable-jobs?pageSize=500',
  );
  const jobs = page.items.filter(job => getAgeDays(job) > UNBILLED_DAYS);
  await dispatcher.applyOperation('markJobsNonBillable', {
    jobIds: jobs.filter(job => job.defaultBillingType === 'internal').map(job => job.id),
    billingType: 'internal',
  });

  // The ledger lists entries in the order of their creation.
  const documents = jobs
    .filter(job => job.defaultBillingType === 'customer')
    .flatMap((job, index) => planDocuments(dispatcher, job, index))
    .sort((first, second) => second.ageDays - first.ageDays);
  for (const document of documents) {
    await document.createRecord(document.id);
  }
  await backdateLedger(databaseUrl, documents);
}

function getAgeDays(job: BillableJob): number {
  return differenceInCalendarDays(new Date(), job.closedAt);
}

/** Returns the job's invoice and, for some jobs, a credit note and a payment. */
function planDocuments(dispatcher: ApiUser, job: BillableJob, index: number): PlannedDocument[] {
  const invoiceId = randomUUID();
  const ageDays = getAgeDays(job) - INVOICE_DELAY_DAYS;
  const documents: PlannedDocument[] = [
    { id: invoiceId, ageDays, createRecord: id => issueInvoice(dispatcher, id, job) },
  ];

  if (index % CREDIT_NOTE_INTERVAL === 0) {
    documents.push({
      id: randomUUID(),
      ageDays: ageDays - 2,
      createRecord: id =>
        dispatcher.applyOperation('issueCreditNote', {
          id,
          invoiceId,
          amountCents: CREDIT_NOTE_CENTS,
          reason: 'Late arrival on site',
        }),
    });
  }

  const paymentAgeDays = ageDays - pickItem(PAYMENT_DELAY_DAYS, index);
  const paidFraction = pickItem(PAID_FRACTIONS, index);
  if (paidFraction > 0 && paymentAgeDays >= 0) {
    documents.push({
      id: randomUUID(),
      ageDays: paymentAgeDays,
      async createRecord(id) {
        const { customerId, balanceCents } = await fetchInvoice(dispatcher, invoiceId);
        const amountCents = Math.round(balanceCents * paidFraction);
        await dispatcher.applyOperation('recordPayment', {
          id,
          customerId,
          amountCents,
          method: pickItem(['check', 'bank_transfer', 'check'] as const, index),
          reference: String(20410 + index * 17),
          allocations: [{ invoiceId, amountCents }],
        });
      },
    });
  }
  return documents;
}

async function issueInvoice(
  dispatcher: ApiUser,
  invoiceId: string,
  job: BillableJob,
): Promise<void> {
  await dispatcher.applyOperation('draftInvoice', {
    invoiceId,
    jobId: job.id,
    damageDecision: job.hasUndecidedDamage ? 'repair_only' : undefined,
  });
  const { totalCents } = await fetchInvoice(dispatcher, invoiceId);
  await dispatcher.applyOperation('issueInvoice', { invoiceId, expectedTotalCents: totalCents });
}

async function fetchInvoice(dispatcher: ApiUser, id: string): Promise<Invoice> {
  return (await dispatcher.client.get<Invoice>(`/invoices/${id}`)).data;
}
