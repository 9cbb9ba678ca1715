import { randomUUID } from 'node:crypto';
import { expect, test, type Page } from '@playwright/test';
import { createTestShop } from '../../dev/testing/testShop';
import {
  chooseOption,
  dropNextResponse,
  expectNoAccessibilityViolations,
  signInToOffice,
} from '../support/office';

async function createStockedShop() {
  const shop = await createTestShop();
  const id = randomUUID();
  await shop.dispatcher.applyOperation('saveCatalogPart', {
    id,
    partNumber: 'HF-100',
    name: 'Hydraulic filter',
    unit: 'ea',
    isFluid: false,
    reorderPoint: 5,
  });
  await shop.dispatcher.applyOperation('receiveStock', { catalogPartId: id, quantity: 5 });
  return { ...shop, partPath: `/inventory/${id}` };
}

async function submitNewPart(page: Page, partNumber: string) {
  await page.getByRole('button', { name: 'New part' }).click();
  await page.getByRole('dialog').getByLabel('Name').fill('Air filter');
  await page.getByRole('dialog').getByLabel('Part number').fill(partNumber);
  await page.getByRole('dialog').getByLabel('Price').fill('38.5');
  await page.getByRole('button', { name: 'Save part' }).click();
}

test('a new part opens with its price', async ({ page }) => {
  await signInToOffice(page, (await createTestShop()).dispatcher, '/inventory');

  await submitNewPart(page, 'AF-200');

  await expect(page.getByRole('heading', { name: 'Air filter' })).toBeVisible();
  await expect(page.getByText('$38.50')).toBeVisible();
});

test('a duplicate part number is refused and the typed text stays', async ({ page }) => {
  await signInToOffice(page, (await createStockedShop()).dispatcher, '/inventory');

  await submitNewPart(page, 'hf-100');

  await expect(page.getByText('has this part number')).toBeVisible();
  await expect(page.getByRole('dialog').getByLabel('Name')).toHaveValue('Air filter');
});

test('a transfer moves stock to a truck', async ({ page }) => {
  const { dispatcher, partPath } = await createStockedShop();
  await signInToOffice(page, dispatcher, partPath);

  await page.getByRole('button', { name: 'Transfer' }).click();
  await chooseOption(page.getByPlaceholder('Choose a location'), 'Marco Ortiz');
  await page.getByLabel('Quantity').fill('2');
  await page.getByRole('button', { name: 'Move stock' }).click();

  await expect(page.getByRole('table', { name: 'Stock' }).getByRole('cell')).toHaveText([
    'Shop',
    '3',
    'Truck: Marco Ortiz',
    '2',
  ]);
});

test('a receipt edited after a lost response is not recorded twice', async ({ page }) => {
  const { dispatcher, partPath } = await createStockedShop();
  await signInToOffice(page, dispatcher, partPath);
  await page.getByRole('button', { name: 'Receive' }).click();
  const dialog = page.getByRole('dialog');
  await dropNextResponse(page, '**/outbox');

  for (const quantity of ['2', '3']) {
    await dialog.getByLabel('Quantity').fill(quantity);
    await dialog.getByLabel('Quantity').press('Enter');
    await expect(dialog.getByRole('alert')).toBeVisible();
  }

  await expect(dialog.getByRole('alert')).toContainText('already been saved');
  const { data } = await dispatcher.client.get('/inventory/parts');
  expect(data.items).toMatchObject([{ totalQuantity: 7 }]);
});

test('a count replaces the quantity on hand', async ({ page }) => {
  const { dispatcher, partPath } = await createStockedShop();
  await signInToOffice(page, dispatcher, partPath);

  await page.getByRole('button', { name: 'Count', exact: true }).click();
  await page.getByLabel('Quantity counted').fill('4');
  await page.getByRole('button', { name: 'Save count' }).click();

  await expect(page.getByRole('table', { name: 'Stock' }).getByRole('cell')).toHaveText([
    'Shop',
    '4',
  ]);
});

test('the part page is accessible', async ({ page }) => {
  const { dispatcher, partPath } = await createStockedShop();
  await signInToOffice(page, dispatcher, partPath);

  await expect(page.getByRole('cell', { name: 'Received' })).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

for (const tab of ['catalog', 'reorder', 'locations']) {
  test(`the ${tab} tab is accessible`, async ({ page }) => {
    await signInToOffice(page, (await createStockedShop()).dispatcher, `/inventory?tab=${tab}`);

    await expect(page.getByRole('link', { name: 'HF-100' })).toBeVisible();
    await expectNoAccessibilityViolations(page);
  });
}

test('a transfer to its own source is refused beside the destination', async ({ page }) => {
  const { dispatcher, partPath } = await createStockedShop();
  await signInToOffice(page, dispatcher, partPath);
  await page.getByRole('button', { name: 'Transfer' }).click();
  const destinationInput = page.getByPlaceholder('Choose a location');

  await chooseOption(destinationInput, 'Shop');
  await page.getByLabel('Quantity').fill('2');
  await page.getByRole('button', { name: 'Move stock' }).click();

  await expect(destinationInput).toHaveAccessibleDescription('Choose a different location.');
});

test('a delivery received from the reorder list takes the part off it', async ({ page }) => {
  await signInToOffice(page, (await createStockedShop()).dispatcher, '/inventory?tab=reorder');

  await page.getByRole('button', { name: 'Receive Hydraulic filter' }).click();
  await page.getByLabel('Quantity received').fill('10');
  await page.getByRole('button', { name: 'Add to stock' }).click();

  await expect(page.getByText('Nothing to reorder')).toBeVisible();
});

test('a location is counted from its stock list', async ({ page }) => {
  await signInToOffice(page, (await createStockedShop()).dispatcher, '/inventory?tab=locations');

  await page.getByRole('button', { name: 'Count Hydraulic filter' }).click();
  await page.getByLabel('Quantity counted').fill('3');
  await page.getByRole('button', { name: 'Save count' }).click();

  await expect(page.getByRole('cell', { name: '3', exact: true })).toBeVisible();
});
