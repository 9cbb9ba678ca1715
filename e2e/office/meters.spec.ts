import { expect, test } from '@playwright/test';
import { createMachine, createTestShop } from '../../dev/testing/testShop';
import { createSchedule, recordReading } from '../support/equipment';
import { expectNoAccessibilityViolations, signInToOffice } from '../support/office';

test.beforeEach(async ({ page }) => {
  const shop = await createTestShop();
  const machine = await createMachine(shop);
  await recordReading(shop, machine, 600, 30);
  await recordReading(shop, machine, 700, 10);
  await createSchedule(shop, machine);
  await signInToOffice(page, shop.dispatcher, `/machines/${machine.id}?tab=readings`);
});

test('the machine page with its chart is accessible', async ({ page }) => {
  await expect(page.getByRole('img', { name: 'Chart of the last 2 meter readings' })).toBeVisible();

  await expectNoAccessibilityViolations(page);
});

test('a reading past the interval creates the PM job', async ({ page }) => {
  await page.getByRole('button', { name: 'Add reading' }).click();
  await page.getByLabel('Hours on the meter').fill('760');
  await page.getByRole('button', { name: 'Save reading' }).click();

  await expect(page.getByRole('row', { name: '250-hour service' })).toContainText(
    /10 h overdue.*Not started/,
  );
});

test('a lower reading is saved only after confirmation', async ({ page }) => {
  await page.getByRole('button', { name: 'Add reading' }).click();
  await page.getByLabel('Hours on the meter').fill('650');
  await page.getByRole('button', { name: 'Save reading' }).click();
  await expect(page.getByText('Lower than last reading 700 h')).toBeVisible();

  await page.getByLabel('This reading is correct').check();
  await page.getByRole('button', { name: 'Save reading' }).click();

  await expect(page.getByRole('cell', { name: '650', exact: true })).toBeVisible();
});

test('voiding the latest reading restores the one before it', async ({ page }) => {
  await page.getByRole('button', { name: 'Void the 700 h reading' }).click();
  await page.getByRole('button', { name: 'Void reading' }).click();

  await expect(page.getByRole('definition').filter({ hasText: '600 h' })).toBeVisible();
});

test('replacing the meter keeps the hours remaining', async ({ page }) => {
  await page.getByRole('button', { name: 'Replace meter' }).click();
  await page.getByLabel('Old meter’s final hours').fill('710');
  await page.getByRole('button', { name: 'Save replacement' }).click();

  await expect(page.getByText('the old one ended at 710 h')).toBeVisible();
  await expect(page.getByText('Due in 40 h')).toBeVisible();
});
