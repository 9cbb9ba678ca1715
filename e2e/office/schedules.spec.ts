import { expect, test, type Page } from '@playwright/test';
import type { ApiUser } from '../../dev/api/apiUser';
import { createMachine, createTestShop, type TestShop } from '../../dev/testing/testShop';
import type { Machine, SyncPage } from '../../src/api/schema';
import { createSchedule, createTemplate, recordReading } from '../support/equipment';
import { chooseOption, expectNoAccessibilityViolations, signInToOffice } from '../support/office';

let shop: TestShop;
let machine: Machine;

test.beforeEach(async () => {
  shop = await createTestShop();
  machine = await createMachine(shop);
  await recordReading(shop, machine, 600, 20);
  await recordReading(shop, machine, 700);
  await createSchedule(shop, machine);
});

async function assignService(page: Page) {
  await page.getByRole('button', { name: 'Assign 250-hour service on U-104' }).click();
  await chooseOption(page.getByRole('dialog').getByRole('combobox'), shop.technician.name);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function pullPmJobs(user: ApiUser) {
  return (await user.client.get<SyncPage>('/sync')).data.changes.pmJobs;
}

test('a new schedule can include a smaller service', async ({ page }) => {
  await createTemplate(shop, '500-hour service');
  await signInToOffice(page, shop.dispatcher, `/machines/${machine.id}`);

  await page.getByRole('button', { name: 'Add schedule' }).click();
  await chooseOption(page.getByRole('combobox', { name: 'PM template' }), '500-hour service');
  await page.getByRole('combobox', { name: 'Includes' }).press('ArrowDown');
  await page.getByRole('listbox', { name: 'Includes' }).getByText('250-hour service').click();
  await page.getByLabel('Interval in hours').fill('500');
  await page.getByLabel('Hours when last done').fill('500');
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Save schedule' }).click();

  await expect(page.getByRole('row', { name: '500-hour service' })).toContainText(
    /250-hour service.*Due in 300 h/,
  );
});

test('an edited interval keeps the baseline', async ({ page }) => {
  await signInToOffice(page, shop.dispatcher, `/machines/${machine.id}`);

  await page.getByRole('button', { name: 'Actions for 250-hour service' }).click();
  await page.getByRole('menuitem', { name: 'Edit schedule' }).click();
  await page.getByLabel('Interval in hours').fill('300');
  await page.getByRole('button', { name: 'Save schedule' }).click();

  await expect(page.getByText('Due in 100 h')).toBeVisible();
});

test('an archived schedule leaves the machine page', async ({ page }) => {
  await signInToOffice(page, shop.dispatcher, `/machines/${machine.id}`);

  await page.getByRole('button', { name: 'Actions for 250-hour service' }).click();
  await page.getByRole('menuitem', { name: 'Archive' }).click();
  await page.getByRole('button', { name: 'Archive schedule' }).click();

  await expect(page.getByText('No schedules yet')).toBeVisible();
});

test('planning lists a service whose forecast is in the range', async ({ page }) => {
  await signInToOffice(page, shop.dispatcher, '/planning');
  await expect(page.getByRole('row', { name: 'U-104' })).toContainText(/Due in 50 h.*Forecast/);
  await expectNoAccessibilityViolations(page);

  await chooseOption(page.getByRole('combobox', { name: 'Due within' }), 'Next 7 days');

  await expect(page.getByText('No matches')).toBeVisible();
});

test('a service started early goes to the schedule’s technician', async ({ page }) => {
  await signInToOffice(page, shop.dispatcher, '/planning');
  await assignService(page);

  await page.getByRole('button', { name: 'Start now' }).click();

  await expect(page.getByRole('link', { name: 'Not started' })).toBeVisible();
  expect(await pullPmJobs(shop.technician)).toMatchObject([{ dueReason: 'manual' }]);
});

test('assigning a due service assigns its open job', async ({ page }) => {
  await recordReading(shop, machine, 760);
  await signInToOffice(page, shop.dispatcher, '/planning');

  await assignService(page);

  expect(await pullPmJobs(shop.technician)).toMatchObject([{ dueReason: 'hours' }]);
});

test('a cancelled job shows its service as postponed', async ({ page }) => {
  await recordReading(shop, machine, 760);
  const pmJobs = await pullPmJobs(shop.dispatcher);
  await shop.dispatcher.applyOperation('cancelJob', { jobId: pmJobs[0].id, reason: 'On rent' });

  await signInToOffice(page, shop.dispatcher, '/planning');

  await expect(page.getByRole('row', { name: 'U-104' })).toContainText(
    /10 h overdue.*Postponed to/,
  );
});
