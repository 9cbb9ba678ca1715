import { expect, test } from '@playwright/test';
import { addDays, format } from 'date-fns';
import {
  createBillingShop,
  createInvoice,
  readPdfText,
  recordPayment,
  type BillingShop,
} from '../support/billing';
import {
  chooseOption,
  dropNextResponse,
  expectNoAccessibilityViolations,
  readDownload,
  signInToOffice,
} from '../support/office';

const CUSTOMER_NAME = '=HYPERLINK("x")';

let shop: BillingShop;
let invoiceId: string;

test.beforeEach(async () => {
  shop = await createBillingShop(CUSTOMER_NAME);
  invoiceId = await createInvoice(shop);
});

test('a partial payment leaves a balance on the invoice', async ({ page }) => {
  await signInToOffice(page, shop.dispatcher, `/invoices/${invoiceId}`);

  await page.getByRole('button', { name: 'Record payment' }).click();
  await page.getByLabel('Amount').fill('50');
  await page.getByLabel('Amount').press('Enter');

  await expect(page.getByRole('group', { name: 'Totals' })).toContainText(/Balance due\s*\$70\.00/);
});

test('a payment is confirmed by its retry after a lost response', async ({ page }) => {
  await signInToOffice(page, shop.dispatcher, `/invoices/${invoiceId}`);
  await dropNextResponse(page, '**/outbox');
  const totals = page.getByRole('group', { name: 'Totals' });
  await page.getByRole('button', { name: 'Record payment' }).click();
  await page.getByLabel('Amount').fill('100');
  await page.getByLabel('Amount').press('Enter');
  await expect(page.getByRole('dialog')).toContainText('reach the server');
  await expect(totals).toContainText(/Balance due\s*\$20\.00/);

  await page.getByLabel('Amount').press('Enter');

  await expect(page.getByText('Payment recorded')).toBeVisible();
  await expect(totals).toContainText(/Balance due\s*\$20\.00/);
});

test('an invalid amount is marked and stays in the form', async ({ page }) => {
  await signInToOffice(page, shop.dispatcher, `/invoices/${invoiceId}`);
  await page.getByRole('button', { name: 'Record payment' }).click();
  const amountInput = page.getByLabel('Amount');

  for (const amount of ['0', '-5', 'ten', '1.2345', '100000000']) {
    await amountInput.fill(amount);
    await amountInput.press('Enter');

    await expect(amountInput).toHaveAttribute('aria-invalid', 'true');
    await expect(amountInput).toHaveValue(amount);
  }
});

test('one payment is split across chosen invoices', async ({ page }) => {
  await createInvoice(shop);
  await signInToOffice(page, shop.dispatcher, '/payments');

  await page.getByRole('button', { name: 'Record payment' }).click();
  await chooseOption(page.getByRole('combobox', { name: 'Customer' }), CUSTOMER_NAME);
  await page.getByLabel('Amount').fill('200');
  await page.getByLabel('Pay the oldest invoices first').uncheck();
  await page.getByLabel('Paid on invoice 1').fill('30');
  await page.getByRole('button', { name: 'Pay in full: invoice 2' }).click();
  await expectNoAccessibilityViolations(page);
  await page.getByLabel('Amount').press('Enter');

  await expect(page.getByRole('row', { name: CUSTOMER_NAME })).toContainText(
    /1\s*2\s*\$50\.00\s*\$200\.00/,
  );
  await expectNoAccessibilityViolations(page);
});

test('voiding a payment restores the balance', async ({ page }) => {
  await recordPayment(shop, 120_00);
  await signInToOffice(page, shop.dispatcher, `/invoices/${invoiceId}`);

  await page.getByRole('table', { name: 'History' }).getByRole('button', { name: 'Void' }).click();
  await page.getByLabel('Reason').fill('Check returned');
  await page.getByRole('button', { name: 'Void payment' }).click();

  await expect(page.getByRole('group', { name: 'Totals' })).toContainText(
    /Balance due\s*\$120\.00/,
  );
});

test('an overpayment is offered as credit on the next invoice', async ({ page }) => {
  await recordPayment(shop, 150_00);
  await signInToOffice(page, shop.dispatcher, `/invoices/${await createInvoice(shop)}`);

  await page.getByRole('button', { name: 'Apply $30.00' }).click();

  await expect(page.getByRole('group', { name: 'Totals' })).toContainText(/Balance due\s*\$90\.00/);
});

test('aging moves an invoice to a later bucket with the date', async ({ page }) => {
  await signInToOffice(page, shop.dispatcher, '/receivables');
  const cells = page.getByRole('row', { name: CUSTOMER_NAME }).getByRole('cell');
  await expect(cells).toHaveText([CUSTOMER_NAME, '$120.00', '–', '–', '–', '–', '–', '$120.00']);

  await page.getByLabel('As of').fill(format(addDays(new Date(), 75), 'yyyy-MM-dd'));

  await expect(cells).toHaveText([CUSTOMER_NAME, '–', '–', '$120.00', '–', '–', '–', '$120.00']);
  await expectNoAccessibilityViolations(page);
});

test('the customer page leads to a statement and its PDF', async ({ page }) => {
  await recordPayment(shop, 50_00);
  await signInToOffice(page, shop.dispatcher, `/customers/${shop.customer.id}`);

  await page.getByRole('link', { name: 'Statement' }).click();
  const content = await readDownload(page.getByRole('button', { name: 'Statement PDF' }));

  await expect(page.getByRole('row', { name: 'Payment' })).toContainText('$70.00');
  expect(await readPdfText(content)).toMatch(/Balance due\s*\$70\.00/);
  await expectNoAccessibilityViolations(page);
});

test('the invoice line export keeps a formula in a customer name as text', async ({ page }) => {
  await signInToOffice(page, shop.dispatcher, '/receivables/exports');
  const section = page.locator('section', { hasText: 'Invoice lines' });

  const content = await readDownload(section.getByRole('button', { name: 'Export CSV' }));

  expect(content.toString()).toContain(
    `"'=HYPERLINK(""x"")",,Call 1,Labor,"Labor, Marco Ortiz",1,h,120,120,No,USD`,
  );
  await expectNoAccessibilityViolations(page);
});
