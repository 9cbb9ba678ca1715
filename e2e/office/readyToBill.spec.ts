import { expect, test } from '@playwright/test';
import { createMachine } from '../../dev/testing/testShop';
import {
  createBillingShop,
  createCompletedCall,
  readPdfText,
  type BillingShop,
} from '../support/billing';
import { expectNoAccessibilityViolations, readDownload, signInToOffice } from '../support/office';

let shop: BillingShop;

test.beforeEach(async () => {
  shop = await createBillingShop();
});

async function createDamageCall(customerName = shop.customer.name) {
  const jobId = await createCompletedCall(shop, {
    machineId: (await createMachine(shop)).id,
    customerName,
  });
  await shop.dispatcher.applyOperation('flagDamage', { jobId, note: 'Bent boom' });
}

test('one click drafts an invoice from the recorded work', async ({ page }) => {
  await createCompletedCall(shop);
  await signInToOffice(page, shop.dispatcher, '/billing');
  await expect(page.getByRole('row', { name: 'Call 1' })).toContainText('$120.00');
  await expectNoAccessibilityViolations(page);

  await page.getByRole('button', { name: 'Draft invoice' }).click();

  await expect(page.getByRole('row', { name: 'Labor, Marco Ortiz' })).toContainText('$120.00/h');
  await expectNoAccessibilityViolations(page);
});

test('a damage amount replaces the repair only by explicit choice', async ({ page }) => {
  await createDamageCall();
  await signInToOffice(page, shop.dispatcher, '/billing');
  await page.getByRole('button', { name: 'Draft invoice' }).click();
  const submitButton = page.getByRole('dialog').getByRole('button', { name: 'Draft invoice' });
  await submitButton.click();
  await expect(page.getByText('Choose what to bill')).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await page.getByLabel('An amount instead of labor and parts').check();
  await page.getByLabel('Damage amount').fill('900');
  await submitButton.click();

  await expect(page.getByRole('group', { name: 'Totals' })).toContainText(/Subtotal\s*\$900\.00/);
});

test('a customer who is not in the list is added while drafting', async ({ page }) => {
  await createDamageCall('Delta Roofing');
  await signInToOffice(page, shop.dispatcher, '/billing');
  await page.getByRole('button', { name: 'Draft invoice' }).click();

  await page.getByRole('button', { name: 'Add as a customer' }).click();
  await expect(page.getByRole('combobox', { name: 'Bill to' })).toHaveValue('Delta Roofing');
  await page.getByLabel('The labor and parts', { exact: true }).check();
  await page.getByRole('dialog').getByRole('button', { name: 'Draft invoice' }).click();

  await expect(page.getByRole('link', { name: 'Delta Roofing' })).toBeVisible();
});

test('several fleet jobs are marked internal together', async ({ page }) => {
  const { id: machineId } = await createMachine(shop);
  await createCompletedCall(shop, { machineId });
  await createCompletedCall(shop, { machineId });
  await signInToOffice(page, shop.dispatcher, '/billing');

  await page.getByLabel('Select all on this page').check();
  await page.getByRole('button', { name: 'Mark internal' }).first().click();
  await page.getByRole('dialog').getByRole('button', { name: 'Mark internal' }).click();

  await expect(page.getByText('Nothing to bill')).toBeVisible();
});

test('warranty is undone on the job page', async ({ page }) => {
  const jobId = await createCompletedCall(shop);
  await shop.dispatcher.applyOperation('markJobsNonBillable', {
    jobIds: [jobId],
    billingType: 'warranty',
  });
  await signInToOffice(page, shop.dispatcher, `/jobs/${jobId}`);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('button', { name: 'Draft invoice' })).toBeVisible();
});

test('the job page downloads the service report', async ({ page }) => {
  await signInToOffice(page, shop.dispatcher, `/jobs/${await createCompletedCall(shop)}`);

  const content = await readDownload(page.getByRole('button', { name: 'Service report' }));

  expect(await readPdfText(content)).toContain('Replaced the holding valve.');
});
