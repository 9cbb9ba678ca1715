import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import {
  createCall,
  createMachine,
  createTestShop,
  type TestShop,
} from '../../dev/testing/testShop';
import { createSchedule } from '../support/equipment';
import {
  chooseOption,
  expectNoAccessibilityViolations,
  readDownload,
  signInToOffice,
} from '../support/office';

let shop: TestShop;

test.beforeEach(async () => {
  shop = await createTestShop();
});

test('a new machine opens on its own page', async ({ page }) => {
  await signInToOffice(page, shop.dispatcher, '/machines');

  await page.getByRole('button', { name: 'New machine' }).click();
  await page.getByLabel('Unit number').fill('U-200');
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Save machine' }).click();

  await expect(page.getByRole('heading', { name: 'U-200' })).toBeVisible();
});

test('a taken unit number is reported beside its field', async ({ page }) => {
  await createMachine(shop);
  const machine = await createMachine(shop, { unitNumber: 'U-105' });
  await signInToOffice(page, shop.dispatcher, `/machines/${machine.id}`);

  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Unit number').fill('u-104');
  await page.getByRole('button', { name: 'Save machine' }).click();

  await expect(page.getByLabel('Unit number')).toHaveAccessibleDescription(
    /already has this unit number/,
  );
});

test('a customer’s machine is offered the next C number', async ({ page }) => {
  await shop.dispatcher.applyOperation('saveCustomer', { id: randomUUID(), name: 'Harbor Paving' });
  await createMachine(shop, { unitNumber: 'C-0007' });
  await signInToOffice(page, shop.dispatcher, '/machines');
  const dialog = page.getByRole('dialog');

  await page.getByRole('button', { name: 'New machine' }).click();
  await chooseOption(dialog.getByRole('combobox', { name: 'Owner' }), 'Harbor Paving');
  await dialog.getByRole('button', { name: 'No unit number?' }).click();

  await expect(dialog.getByLabel('Unit number')).toHaveValue('C-0008');
});

test('an edit keeps a field that another user changed meanwhile', async ({ page }) => {
  const machine = await createMachine(shop);
  await signInToOffice(page, shop.dispatcher, `/machines/${machine.id}`);
  await page.getByRole('button', { name: 'Edit' }).click();
  await shop.admin.applyOperation('updateMachine', { machineId: machine.id, model: 'Z-60' });

  await page.getByLabel('Year').fill('2019');
  await page.getByRole('button', { name: 'Save machine' }).click();

  await expect(page.getByRole('definition')).toContainText(['Z-60', '2019']);
});

test('a retired machine is listed only by a search', async ({ page }) => {
  const machine = await createMachine(shop);
  await signInToOffice(page, shop.dispatcher, `/machines/${machine.id}`);

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('menuitem', { name: 'Retire' }).click();
  await page.getByRole('button', { name: 'Retire machine' }).click();
  await page.getByRole('main').getByRole('link', { name: 'Machines' }).click();

  await expect(page.getByText('No machines in the fleet')).toBeVisible();
  await page.getByPlaceholder('Unit, serial').fill('u-104');
  await expect(page.getByRole('row', { name: 'U-104' })).toContainText('Retired');
});

test('closing a dialog returns focus to the menu that opened it', async ({ page }) => {
  const machine = await createMachine(shop);
  await signInToOffice(page, shop.dispatcher, `/machines/${machine.id}`);

  await page.getByRole('button', { name: 'More actions' }).press('Enter');
  await page.getByRole('menuitem', { name: 'Print label' }).press('Enter');
  await expect(page.getByRole('radio', { name: 'US Letter' })).toBeFocused();
  await page.keyboard.press('Escape');

  await expect(page.getByRole('button', { name: 'More actions' })).toBeFocused();
});

test('the service history lists only this machine’s jobs', async ({ page }) => {
  const machine = await createMachine(shop);
  await createCall(shop, await createMachine(shop, { unitNumber: 'U-105' }));
  await createCall(shop, machine);

  await signInToOffice(page, shop.dispatcher, `/machines/${machine.id}`);

  await expect(page.getByRole('tabpanel').getByRole('link')).toHaveText([/2$/]);
});

test('a new call starts with the machine chosen', async ({ page }) => {
  const machine = await createMachine(shop);
  await signInToOffice(page, shop.dispatcher, `/machines/${machine.id}`);

  await page.getByRole('button', { name: 'New call' }).click();

  await expect(page.getByRole('combobox', { name: 'Machine' })).toHaveValue(/U-104/);
});

test('one schedule is applied to the selected machines that lack it', async ({ page }) => {
  await createSchedule(shop, await createMachine(shop));
  await createMachine(shop, { unitNumber: 'U-105' });
  await signInToOffice(page, shop.dispatcher, '/machines');

  await page.getByLabel('Select U-104').check();
  await page.getByLabel('Select U-105').check();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Add schedule' }).click();
  await chooseOption(page.getByRole('combobox', { name: 'PM template' }), '250-hour service');
  await page.getByLabel('Interval in hours').fill('250');
  await page.getByRole('button', { name: 'Save schedule' }).click();

  await expect(page.getByText('Schedule added to 1 machine. Skipped 1')).toBeVisible();
});

test('labels for the selected machines download as a PDF', async ({ page }) => {
  await createMachine(shop);
  await signInToOffice(page, shop.dispatcher, '/machines');

  await page.getByLabel('Select U-104').check();
  await page.getByRole('button', { name: 'Print labels' }).click();
  const content = await readDownload(page.getByRole('button', { name: 'Download PDF' }));

  expect(content.toString('latin1')).toMatch(/^%PDF-/);
});
