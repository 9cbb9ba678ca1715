import { expect, test } from '@playwright/test';
import writeXlsxFile from 'write-excel-file/node';
import { createEmptyCompany, createMachine, createTestShop } from '../../dev/testing/testShop';
import { chooseImportFile } from '../support/import';
import {
  chooseOption,
  dropNextResponse,
  expectNoAccessibilityViolations,
  signInToOffice,
} from '../support/office';

async function openImport(page, kind = 'machines') {
  const admin = await createEmptyCompany();
  await signInToOffice(page, admin, `/import?kind=${kind}`);
  return admin;
}

async function clickButton(page, name) {
  await page.getByRole('button', { name, exact: true }).click();
}

async function fetchBody(user, path) {
  return (await user.client.get(path)).data;
}

test('checking rows stores nothing', async ({ page }) => {
  const admin = await openImport(page);
  await chooseImportFile(page, 'Unit,Year\nU-104,2021');

  await clickButton(page, 'Check rows');

  await page.getByText('1 new').waitFor();
  expect((await fetchBody(admin, '/machines')).totalCount).toBe(0);
});

test('lines with problems are skipped only by choice', async ({ page }) => {
  const admin = await openImport(page);
  await expectNoAccessibilityViolations(page);
  await chooseImportFile(page, 'Unit,Year,Color\nU-104,2021,Blue\nU-105,21,Red\nu-104,2020,Red');
  await expect(page.getByText('Columns that will not be imported: Color')).toBeVisible();
  await clickButton(page, 'Check rows');

  await expect(page.getByRole('table', { name: 'Problems' }).getByRole('row')).toContainText([
    'from 1900 to 2100',
    'Lines 2 and 4',
  ]);
  await expect(page.getByRole('button', { name: 'Import 1 machine' })).toBeDisabled();
  await expectNoAccessibilityViolations(page);

  await page.getByLabel('Skip 2 lines with problems').check();
  await clickButton(page, 'Import 1 machine');

  await expect(page.getByText('1 machine imported')).toBeVisible();
  expect((await fetchBody(admin, '/machines')).items).toMatchObject([
    { unitNumber: 'U-104', year: 2021 },
  ]);
});

test('a file without a unit number column stops at a message that names it', async ({ page }) => {
  await openImport(page);
  await chooseImportFile(page, 'Make,Model\nGenie,Z-45');

  await clickButton(page, 'Check rows');

  await expect(page.getByText('No unit number column was found')).toBeVisible();
  await expect(page.getByRole('combobox', { name: 'Unit number' })).toBeFocused();
});

test('a stored machine leaves nothing to import', async ({ page }) => {
  const shop = await createTestShop();
  await createMachine(shop);
  await signInToOffice(page, shop.dispatcher, '/import');
  await chooseImportFile(page, 'Unit,Make\nu-104,Genie');

  await clickButton(page, 'Check rows');

  await expect(page.getByText('1 already here')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

test('an ambiguous last PM date is read in the order that the user chooses', async ({ page }) => {
  const admin = await openImport(page);
  await chooseImportFile(page, 'Unit,Hours,Last PM Hours,Last PM Date\nU-104,760,500,02/05/2025');

  await chooseOption(page.getByRole('combobox', { name: '02/05/2025 on line 2' }), 'May 2, 2025');
  await expect(page.getByRole('combobox', { name: 'PM template' })).toHaveValue(/^Routine service/);
  await page.getByLabel('Due every (hours)').fill('250');
  await expectNoAccessibilityViolations(page);
  await clickButton(page, 'Check rows');
  await clickButton(page, 'Import 1 machine');

  await expect.poll(async () => (await fetchBody(admin, '/jobs')).totalCount).toBe(1);
  expect((await fetchBody(admin, '/sync')).changes.schedules).toMatchObject([
    { intervalHours: 250, lastDoneHours: 500, lastDoneAt: '2025-05-02T19:00:00Z' },
  ]);
});

test('an interrupted import continues without duplicates', async ({ page }) => {
  const admin = await openImport(page);
  await chooseImportFile(
    page,
    ['Unit', ...Array.from({ length: 300 }, (_, index) => `U-${index}`)].join('\n'),
  );
  await clickButton(page, 'Check rows');
  await page.getByText('300 new').waitFor();
  await dropNextResponse(page, '**/imports');
  await clickButton(page, 'Import 300 machines');
  await expect(page.getByRole('alert')).toContainText('reach the server');

  await clickButton(page, 'Import 300 machines');

  await expect(page.getByText('300 machines imported')).toBeVisible();
  expect((await fetchBody(admin, '/machines')).totalCount).toBe(300);
});

test('a workbook that is unzipped in a worker imports its parts', async ({ page }) => {
  // The reader starts a worker for a sheet above 512 KiB that compresses well.
  const rows = Array.from({ length: 5000 }, (_, index) => [
    `HF-${index}`,
    'Hydraulic filter',
    18.5,
    4,
  ]);
  const workbook = await writeXlsxFile([
    ['Part #', 'Description', 'Price', 'Qty'],
    ...rows,
  ]).toBuffer();
  const admin = await openImport(page, 'parts');
  await chooseImportFile(page, workbook, 'parts.xlsx');

  await clickButton(page, 'Check rows');
  await clickButton(page, 'Import 5,000 parts');

  await expect(page.getByText('5,000 parts imported')).toBeVisible();
  expect((await fetchBody(admin, '/inventory/parts')).items[0]).toMatchObject({
    priceCents: 1850,
    shopQuantity: 4,
  });
});

test('imported readings set the meter', async ({ page }) => {
  const shop = await createTestShop();
  await createMachine(shop);
  await signInToOffice(page, shop.dispatcher, '/import');
  await page.getByRole('radio', { name: 'Meter readings' }).click();
  await chooseImportFile(page, 'Unit;Hours\nU-104;1,250');

  await chooseOption(page.getByRole('combobox', { name: '1,250 on line 2' }), '1250');
  await clickButton(page, 'Check rows');
  await clickButton(page, 'Import 1 reading');

  await expect(page.getByText('1 reading imported')).toBeVisible();
  expect((await fetchBody(shop.admin, '/machines')).items[0].lastMeterHours).toBe(1250);
});
