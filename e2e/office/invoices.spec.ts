import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import {
  createBillingShop,
  createCompletedCall,
  createDraft,
  createInvoice,
  readPdfText,
  type BillingShop,
} from '../support/billing';
import { waitForMail } from '../support/mail';
import {
  dropNextResponse,
  expectNoAccessibilityViolations,
  getOfficeUrl,
  readDownload,
  signInToOffice,
} from '../support/office';

const CUSTOMER_NAME = '<b>Ōtani & Sons</b>';

let shop: BillingShop;

test.beforeEach(async () => {
  shop = await createBillingShop(CUSTOMER_NAME);
});

function addFreeTextPart(jobId: string) {
  return shop.dispatcher.applyOperation('addPart', {
    id: randomUUID(),
    jobId,
    name: 'Valve',
    quantity: 1,
    unit: 'ea',
    isFluid: false,
  });
}

test('a draft is priced, issued and printed with the tax shown on screen', async ({ page }) => {
  const jobId = await createCompletedCall(shop);
  await addFreeTextPart(jobId);
  await signInToOffice(page, shop.dispatcher, `/invoices/${await createDraft(shop, jobId)}`);
  await expect(page.getByRole('button', { name: 'Issue invoice' })).toBeDisabled();

  await page.getByRole('button', { name: 'Edit Valve' }).click();
  await page.getByLabel('Unit price').fill('8180');
  await page.getByRole('button', { name: 'Save line' }).click();
  await page.getByRole('button', { name: 'Issue invoice' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Issue invoice' }).click();

  await expect(page.getByRole('heading', { name: 'Invoice 1' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Totals' })).toContainText('$815.96');
  expect(
    await readPdfText(await readDownload(page.getByRole('button', { name: 'PDF' }))),
  ).toContain('$815.96');
  await expectNoAccessibilityViolations(page);
});

test('billed time is shown beside the recorded time', async ({ page }) => {
  await signInToOffice(
    page,
    shop.dispatcher,
    `/invoices/${await createDraft(shop, await createCompletedCall(shop))}`,
  );

  await page.getByRole('button', { name: 'Edit Labor' }).click();
  await page.getByLabel('Billed minutes').fill('45');
  await page.getByRole('button', { name: 'Save line' }).click();

  await expect(page.getByRole('row', { name: 'Labor' })).toContainText(
    /1 h.* recorded.*45 min.*\$90\.00/,
  );
});

test('a line with a negative price is a discount', async ({ page }) => {
  await signInToOffice(
    page,
    shop.dispatcher,
    `/invoices/${await createDraft(shop, await createCompletedCall(shop))}`,
  );

  await page.getByRole('button', { name: 'Add line' }).click();
  await page.getByLabel('Description').fill('Loyalty discount');
  await page.getByLabel('Unit price').fill('-20');
  await page.getByLabel('Taxable').uncheck();
  await page.getByRole('button', { name: 'Save line' }).click();

  await expect(page.getByRole('group', { name: 'Totals' })).toContainText(/Total\s*\$100\.00/);
});

test('a part recorded after drafting is added to the draft', async ({ page }) => {
  const jobId = await createCompletedCall(shop);
  const invoiceId = await createDraft(shop, jobId);
  await addFreeTextPart(jobId);
  await signInToOffice(page, shop.dispatcher, `/invoices/${invoiceId}`);

  await page.getByRole('button', { name: 'Add to draft' }).click();

  await expect(page.getByRole('row', { name: 'Valve' })).toContainText('No price');
});

test('deleting a draft returns to Ready to bill', async ({ page }) => {
  await signInToOffice(
    page,
    shop.dispatcher,
    `/invoices/${await createDraft(shop, await createCompletedCall(shop))}`,
  );

  await page.getByRole('button', { name: 'Delete draft' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete draft' }).click();

  await expect(page.getByRole('table', { name: 'Ready to bill' })).toContainText('Call 1');
});

test('the invoice list shows markup in a customer name as text', async ({ page }) => {
  await createInvoice(shop);

  await signInToOffice(page, shop.dispatcher, '/invoices');

  await expect(page.getByRole('cell', { name: CUSTOMER_NAME })).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('an invoice is emailed to the billing address with its PDF', async ({ page }) => {
  await signInToOffice(page, shop.dispatcher, `/invoices/${await createInvoice(shop)}`);

  await page.getByRole('button', { name: 'Email' }).click();
  await page.getByRole('button', { name: 'Send' }).click();

  const { text, attachments } = await waitForMail(shop.customer.billingEmail);
  expect(text).toContain(CUSTOMER_NAME);
  expect(await readPdfText(attachments[0].content as ArrayBuffer)).toContain(CUSTOMER_NAME);
});

test('a recipient who is corrected after a lost response gets the invoice', async ({ page }) => {
  const recipient = `payables-${shop.customer.billingEmail}`;
  await signInToOffice(page, shop.dispatcher, `/invoices/${await createInvoice(shop)}`);
  await dropNextResponse(page, '**/emails');
  await page.getByRole('button', { name: 'Email' }).click();
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('dialog')).toContainText('reach the server');

  await page.getByLabel('Send to').fill(recipient);
  await page.getByRole('button', { name: 'Send' }).click();

  expect((await waitForMail(recipient)).attachments).toHaveLength(1);
});

test('voiding an invoice returns its job to Ready to bill', async ({ page }) => {
  await signInToOffice(page, shop.dispatcher, `/invoices/${await createInvoice(shop)}`);

  await page.getByRole('button', { name: 'Void' }).click();
  await page.getByLabel('Reason').fill('Wrong customer');
  await page.getByRole('button', { name: 'Void invoice' }).click();
  await page.getByRole('link', { name: 'Ready to bill' }).click();

  await expect(page.getByRole('row', { name: 'Call 1' })).toContainText('Invoice voided');
});

test('a credit note reduces the balance and has its own PDF', async ({ page }) => {
  await signInToOffice(page, shop.dispatcher, `/invoices/${await createInvoice(shop)}`);

  await page.getByRole('button', { name: 'Credit note' }).click();
  await page.getByLabel('Amount').fill('20');
  await page.getByLabel('Reason').fill('Late arrival');
  await page.getByRole('button', { name: 'Issue credit note' }).click();

  await expect(page.getByRole('group', { name: 'Totals' })).toContainText(
    /Balance due\s*\$100\.00/,
  );
  await page.goto(getOfficeUrl('/invoices/credit-notes'));
  expect(
    await readPdfText(await readDownload(page.getByRole('button', { name: 'PDF' }))),
  ).toContain('Late arrival');
  await expectNoAccessibilityViolations(page);
});

test('a draft warns until the company has an address', async ({ page }) => {
  const invoiceId = await createDraft(shop, await createCompletedCall(shop));
  await signInToOffice(page, shop.admin, `/invoices/${invoiceId}`);
  const warning = page.getByText('no address to print');
  await expect(warning).toBeVisible();

  await shop.admin.client.patch('/company', { address: '4180 Foundry Road' });

  await expect(warning).toBeHidden();
});
