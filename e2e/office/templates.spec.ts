import { expect, test } from '@playwright/test';
import { createTestShop } from '../../dev/testing/testShop';
import { createTemplate } from '../support/equipment';
import { expectNoAccessibilityViolations, signInToOffice } from '../support/office';

test.beforeEach(async ({ page }) => {
  const shop = await createTestShop();
  await createTemplate(shop);
  await signInToOffice(page, shop.dispatcher, '/templates');
});

test('the list and the editor are accessible', async ({ page }) => {
  await expect(page.getByRole('row', { name: '250-hour service' })).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await page.getByRole('button', { name: 'Edit 250-hour service' }).click();
  await expectNoAccessibilityViolations(page);
});

test('Enter starts the next item, and a blank item is dropped', async ({ page }) => {
  await page.getByRole('button', { name: 'New template' }).click();
  await page.getByRole('dialog').getByLabel('Name').fill('Annual inspection');

  await page.getByRole('textbox', { name: 'Item 1' }).pressSequentially('Horn\nBrakes\n');
  await page.getByRole('button', { name: 'Save template' }).click();

  await expect(page.getByRole('cell', { name: 'Horn · Brakes', exact: true })).toBeVisible();
});

test('a pasted list becomes one item for each line', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-write']);
  await page.getByRole('button', { name: 'Edit 250-hour service' }).click();
  await page.evaluate(() => navigator.clipboard.writeText('Horn\r\n\r\nBrakes\r\n'));

  await page.getByRole('textbox', { name: 'Item 1' }).press('ControlOrMeta+V');
  await page.getByRole('button', { name: 'Save template' }).click();

  await expect(page.getByText('Change engine oil · Horn · Brakes · Inspect hoses')).toBeVisible();
});

test('items can be reordered', async ({ page }) => {
  await page.getByRole('button', { name: 'Edit 250-hour service' }).click();

  await page.getByRole('button', { name: 'Move item 2 up' }).click();
  await page.getByRole('button', { name: 'Save template' }).click();

  await expect(page.getByText('Inspect hoses · Change engine oil')).toBeVisible();
});

test('a template needs an item', async ({ page }) => {
  await page.getByRole('button', { name: 'New template' }).click();

  await page.getByRole('button', { name: 'Save template' }).click();

  await expect(page.getByText('Add at least one item.')).toBeVisible();
});

test('a duplicate leaves the original unchanged', async ({ page }) => {
  await page.getByRole('button', { name: 'Actions for 250-hour service' }).click();
  await page.getByRole('menuitem', { name: 'Duplicate' }).click();

  await page.getByRole('button', { name: 'Remove item 1' }).click();
  await page.getByRole('button', { name: 'Save template' }).click();

  await expect(page.getByRole('cell', { name: 'Inspect hoses' })).toHaveText([
    'Change engine oil · Inspect hoses',
    'Inspect hoses',
  ]);
});

test('an archived template leaves the list', async ({ page }) => {
  await page.getByRole('button', { name: 'Actions for 250-hour service' }).click();
  await page.getByRole('menuitem', { name: 'Archive' }).click();
  await page.getByRole('button', { name: 'Archive template' }).click();

  await expect(page.getByText('No templates yet')).toBeVisible();
});
