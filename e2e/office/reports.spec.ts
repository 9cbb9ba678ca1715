import { expect, test, type Page } from '@playwright/test';
import { createCall } from '../../dev/testing/testShop';
import {
  createBillingShop,
  createCompletedCall,
  createDraft,
  createInvoice,
  type BillingShop,
} from '../support/billing';
import { recordReading } from '../support/equipment';
import { createFailedPmJob, getSection } from '../support/jobs';
import { chooseOption, readDownload, signInToOffice } from '../support/office';

let shop: BillingShop;

test.beforeEach(async () => {
  shop = await createBillingShop();
});

function getFigure(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

function getTable(page: Page, name: string) {
  return page.getByRole('table', { name, exact: true });
}

test('three completed calls of four give a completion rate of 75%', async ({ page }) => {
  await Promise.all([1, 2, 3].map(() => createCompletedCall(shop)));
  await createCall(shop, shop.machine);

  await signInToOffice(page, shop.dispatcher, '/reports');

  await expect(getFigure(page, 'Completion rate')).toContainText('75%');
});

test('a range without calls has no rate or turnaround', async ({ page }) => {
  await createCompletedCall(shop);

  await signInToOffice(page, shop.dispatcher, '/reports?from=2020-01-01&to=2020-01-31');

  await expect(getFigure(page, 'Completion rate')).toContainText('–');
  await expect(getFigure(page, 'Median turnaround')).toContainText('–');
});

test('the date range survives another tab and a reload', async ({ page }) => {
  await signInToOffice(page, shop.dispatcher, '/reports');
  await chooseOption(page.getByRole('combobox', { name: 'Date range' }), 'Last month');

  await page.getByRole('tab', { name: 'Revenue' }).click();
  await expect(getFigure(page, 'Revenue')).toBeVisible();
  await page.reload();

  await expect(page.getByRole('combobox', { name: 'Date range' })).toHaveValue('Last month');
});

test('a reversed range is marked beside its input', async ({ page }) => {
  await signInToOffice(page, shop.dispatcher, '/reports?from=2026-03-02&to=2026-03-01');

  await expect(page.getByText('Must not be before From')).toBeVisible();
});

test('a chart’s bar narrows the range, and Back restores it', async ({ page }) => {
  await createInvoice(shop);
  await signInToOffice(page, shop.dispatcher, '/reports/revenue?from=2020-01-01');
  const fromInput = page.getByLabel('From', { exact: true });

  await page.locator('.recharts-bar-rectangle path').click();
  await expect(fromInput).not.toHaveValue('2020-01-01');
  await expect(getFigure(page, 'Revenue')).toContainText('$120.00');

  await page.goBack();
  await expect(fromInput).toHaveValue('2020-01-01');
});

test('a customer’s revenue leads to their invoice', async ({ page }) => {
  await createInvoice(shop);
  await signInToOffice(page, shop.dispatcher, '/reports/revenue');

  await getTable(page, 'Revenue by customer').getByRole('link').click();
  await expect(page.getByRole('combobox', { name: 'Customer' })).toHaveValue(shop.customer.name);
  await page.getByRole('link', { name: 'Invoice 1' }).click();

  await expect(page.getByRole('heading', { name: 'Invoice 1' })).toBeVisible();
});

test('labor is exported as plain numbers', async ({ page }) => {
  await createInvoice(shop);
  await createCompletedCall(shop);
  await signInToOffice(page, shop.dispatcher, '/reports/labor');

  const csv = await readDownload(page.getByRole('button', { name: 'Export CSV' }));

  expect(csv.toString()).toContain('Marco Ortiz,2,1,120,50');
});

test('a technician’s labor leads to their jobs', async ({ page }) => {
  await createCompletedCall(shop);
  await signInToOffice(page, shop.dispatcher, '/reports/labor');

  await page.getByRole('link', { name: 'Marco Ortiz' }).click();

  await expect(getTable(page, 'Labor by job').getByRole('link')).toHaveText(['Call 1']);
});

test('a machine’s cost is divided by its meter hours', async ({ page }) => {
  await recordReading(shop, shop.machine, 1000, 10);
  await recordReading(shop, shop.machine, 1048);
  await createCompletedCall(shop);

  await signInToOffice(page, shop.dispatcher, '/reports/maintenance-cost');

  await expect(getTable(page, 'Cost by machine')).toContainText(/\$120\.00\s*48 h\s*\$2\.50/);
});

test('a chart’s figures can be read as a table', async ({ page }) => {
  await createFailedPmJob(shop, shop.machine);
  await signInToOffice(page, shop.dispatcher, '/reports/pm-on-time');

  await getSection(page, 'PM jobs over time').getByText('Table').click();

  const lastRow = getTable(page, 'PM jobs over time').getByRole('row').last();
  await expect(lastRow.getByRole('cell')).toHaveText([/\w/, '0', '0', '0', '1', '–']);
});

test('flagged damage is listed as not billed yet', async ({ page }) => {
  const jobId = await createCompletedCall(shop);
  await shop.dispatcher.applyOperation('flagDamage', { jobId, note: 'Bent boom' });

  await signInToOffice(page, shop.dispatcher, '/reports/damage');

  await expect(page.getByRole('row', { name: 'Call 1' })).toContainText('Not billed yet');
});

test('unbilled work leads to its draft', async ({ page }) => {
  await createDraft(shop, await createCompletedCall(shop));
  await signInToOffice(page, shop.dispatcher, '/reports/unbilled');

  await page.getByRole('link', { name: 'Call 1' }).click();

  await expect(page.getByRole('heading', { name: 'Draft invoice' })).toBeVisible();
});
