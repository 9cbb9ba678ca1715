import { expect, test, type Page } from '@playwright/test';
import type { ApiUser } from '../../dev/api/apiUser';
import { createEmptyCompany } from '../../dev/testing/testShop';
import { chooseOption, expectNoAccessibilityViolations, signInToOffice } from '../support/office';

let admin: ApiUser;

test.beforeEach(async ({ page }) => {
  admin = await createEmptyCompany();
  await signInToOffice(page, admin, '/settings');
  await page.getByLabel('Labor rate per hour').fill('142.50');
});

async function saveSettings(page: Page) {
  await page.getByRole('button', { name: 'Save settings' }).click();
  await expect(page.getByText('Settings saved')).toBeVisible();
  return (await admin.client.get('/company')).data;
}

test('an administrator saves rates, terms and the time zone', async ({ page }) => {
  await expectNoAccessibilityViolations(page);
  await page.getByLabel('Tax rate').fill('9.975');
  await page.getByLabel('Payment terms in days').fill('15');
  await chooseOption(page.getByRole('combobox', { name: 'Time zone' }), 'America/New York');
  await chooseOption(page.getByRole('combobox', { name: 'Currency' }), 'Canadian Dollar');

  expect(await saveSettings(page)).toMatchObject({
    laborRateCents: 14250,
    taxRatePercent: 9.975,
    paymentTermsDays: 15,
    timeZone: 'America/New_York',
    currency: 'CAD',
  });
});

test('saving keeps a field that someone else changed meanwhile', async ({ page }) => {
  await admin.client.patch('/company', { paymentTermsDays: 45 });

  expect(await saveSettings(page)).toMatchObject({ laborRateCents: 14250, paymentTermsDays: 45 });
});

test('leaving with unsaved changes asks first', async ({ page }) => {
  const prompts: string[] = [];
  page.on('dialog', dialog => {
    prompts.push(dialog.message());
    return dialog.dismiss();
  });

  await page.getByRole('link', { name: 'Accounts' }).click();

  await expect.poll(() => prompts).toEqual(['Discard your changes?']);
  await expect(page.getByLabel('Labor rate per hour')).toHaveValue('142.50');
});
