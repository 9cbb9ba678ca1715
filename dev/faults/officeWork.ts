import { randomUUID } from 'node:crypto';
import { getRejectionCode } from '../../src/api/errors';
import { postOperation, type OperationName, type OperationPayload } from '../../src/api/outbox';
import type { Changes } from '../../src/api/schema';
import type { SavedWork } from './savedWork';
import { buildCall, LABOR_RATE_CENTS, type Shop } from './shop';
import { waitForCondition } from './waitForCondition';

const HOUR_MS = 3_600_000;

/** Dispatches a call, completes it with an hour of labor, and invoices, emails and collects it. */
export async function billCall(shop: Shop, assigneeId: string, saved: SavedWork): Promise<void> {
  const { customerId, catalogPartId } = shop;
  const { calls } = await sendOperation(shop, 'createCall', buildCall(shop, assigneeId));
  const { id: jobId, number: callNumber } = calls[0];
  const [laborEntryId, invoiceId, paymentId] = [randomUUID(), randomUUID(), randomUUID()];
  const endTime = Date.now();
  await sendOperation(shop, 'saveLaborEntry', {
    id: laborEntryId,
    jobId,
    userId: assigneeId,
    startAt: new Date(endTime - HOUR_MS).toISOString(),
    endAt: new Date(endTime).toISOString(),
  });
  await sendOperation(shop, 'completeCall', { jobId, findings: 'Reset the valve.' });
  await sendOperation(shop, 'draftInvoice', { invoiceId, jobId });
  await sendOperation(shop, 'issueInvoice', { invoiceId, expectedTotalCents: LABOR_RATE_CENTS });
  const email = { id: randomUUID(), recipient: getInvoiceRecipient(invoiceId), message: '' };
  await retryRequest(() => shop.dispatcher.client.post(`/invoices/${invoiceId}/emails`, email));
  await sendOperation(shop, 'recordPayment', {
    id: paymentId,
    customerId,
    amountCents: LABOR_RATE_CENTS,
    method: 'check',
  });
  // A receipt has no id of its own, so only the idempotency record prevents a duplicate.
  await sendOperation(shop, 'receiveStock', { catalogPartId, quantity: 1 });

  saved.assignments.push({ assigneeId, callNumber: callNumber! });
  saved.completedCallIds.push(jobId);
  saved.laborEntryIds.push(laborEntryId);
  saved.invoiceIds.push(invoiceId);
  saved.paymentIds.push(paymentId);
  saved.stockReceiptCount++;
}

export function getInvoiceRecipient(invoiceId: string): string {
  return `${invoiceId}@harbor.example`;
}

async function sendOperation<Name extends OperationName>(
  { dispatcher }: Shop,
  op: Name,
  payload: OperationPayload<Name>,
): Promise<Changes> {
  const performedAt = new Date().toISOString();
  const operation = {
    id: randomUUID(),
    deviceId: 'office',
    op,
    baseVersion: 0,
    performedAt,
    payload,
  };
  return (await retryRequest(() => postOperation(dispatcher.client, operation))).changes;
}

/** Repeats `sendRequest` until the server accepts or rejects it. */
function retryRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  return waitForCondition('an office request to succeed', () =>
    sendRequest().catch((error: unknown) => {
      if (getRejectionCode(error)) {
        throw error;
      }
      return null;
    }),
  );
}
