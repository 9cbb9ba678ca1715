import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns';
import { extractText } from 'unpdf';
import { createCall, createMachine, createTestShop } from '../../dev/testing/testShop';
import type { CreateCallPayload } from '../../src/api/schema';

export type BillingShop = Awaited<ReturnType<typeof createBillingShop>>;

/** A shop that charges $120 an hour and 9.975% tax on parts, with a customer who owns a machine. */
export async function createBillingShop(customerName = 'Ridgeway Builders') {
  const shop = await createTestShop();
  await shop.admin.client.patch('/company', { laborRateCents: 120_00, taxRatePercent: 9.975 });
  const customer = {
    id: randomUUID(),
    name: customerName,
    billingEmail: `${randomUUID()}@customer.example`,
  };
  await shop.dispatcher.applyOperation('saveCustomer', customer);
  const machine = await createMachine(shop, { unitNumber: 'C-0001', ownerCustomerId: customer.id });
  return { ...shop, customer, machine };
}

/** Completes a call with one hour of labor, on the customer's machine unless `fields` names another. */
export async function createCompletedCall(
  shop: BillingShop,
  fields: Partial<CreateCallPayload> = {},
) {
  const { id: jobId } = await createCall(shop, shop.machine, {
    customerName: shop.customer.name,
    ...fields,
  });
  const endTime = new Date();
  await shop.technician.applyOperation('saveLaborEntry', {
    id: randomUUID(),
    jobId,
    userId: shop.technician.id,
    startAt: subMinutes(endTime, 60).toISOString(),
    endAt: endTime.toISOString(),
  });
  await shop.technician.applyOperation('completeCall', {
    jobId,
    findings: 'Replaced the holding valve.',
  });
  return jobId;
}

export async function createDraft(shop: BillingShop, jobId: string) {
  const invoiceId = randomUUID();
  await shop.dispatcher.applyOperation('draftInvoice', { invoiceId, jobId });
  return invoiceId;
}

/** Issues an invoice for $120.00. */
export async function createInvoice(shop: BillingShop) {
  const invoiceId = await createDraft(shop, await createCompletedCall(shop));
  await shop.dispatcher.applyOperation('issueInvoice', { invoiceId, expectedTotalCents: 120_00 });
  return invoiceId;
}

export async function recordPayment(shop: BillingShop, amountCents: number) {
  await shop.dispatcher.applyOperation('recordPayment', {
    id: randomUUID(),
    customerId: shop.customer.id,
    amountCents,
    method: 'check',
  });
}

export async function readPdfText(content: Buffer | ArrayBuffer) {
  return (await extractText(new Uint8Array(content), { mergePages: true })).text;
}
