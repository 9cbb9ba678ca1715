import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createCall, createMachine } from '../../dev/testing/testShop';
import { createBillingShop, readPdfText, type BillingShop } from '../support/billing';
import { readDownload, signInToOffice } from '../support/office';
import { enterText, getButton, pressButton, takePhoto, test } from '../support/phone';

/** Stocks five valves that sell for $200.00 each. */
async function stockValves({ dispatcher }: BillingShop) {
  const id = randomUUID();
  await dispatcher.applyOperation('saveCatalogPart', {
    id,
    partNumber: 'HV-2210',
    name: 'Holding valve',
    unit: 'ea',
    isFluid: false,
    priceCents: 200_00,
  });
  await dispatcher.applyOperation('receiveStock', { catalogPartId: id, quantity: 5 });
}

test('damage repaired offline is invoiced and partly paid', async ({ page, openPhone }) => {
  test.slow();
  const shop = await createBillingShop();
  await stockValves(shop);
  await createCall(shop, await createMachine(shop));
  const phone = await openPhone(shop.technician);
  const dialog = page.getByRole('dialog');
  const openPage = (name: string) =>
    page.getByRole('navigation', { name: 'Main' }).getByRole('link', { name }).click();

  await test.step('repair the machine without signal', async () => {
    await pressButton(phone, /^Call 1/);
    await phone.context().setOffline(true);
    await pressButton(phone, 'Start timer');
    await pressButton(phone, 'Parts, Add');
    await enterText(phone, 'Part or fluid', 'hv-22');
    await pressButton(phone, /^Holding valve/);
    await pressButton(phone, 'Save part');
    await pressButton(phone, 'Stop timer');
    await pressButton(phone, /^Customer damage/);
    await enterText(phone, 'What was damaged?', 'Valve block crushed by a forklift');
    await takePhoto(getButton(phone, 'Take photo'));
    await expect(getButton(phone, /1: Pending/)).toBeVisible();
    await pressButton(phone, 'Flag damage');
    await enterText(phone, 'Findings', 'Replaced the valve and tested at rated load.');
    await pressButton(phone, 'Complete');
    await expect(getButton(phone, /unsynced/)).toBeVisible();
    await phone.context().setOffline(false);
  });

  await test.step('review the damage', async () => {
    await signInToOffice(page, shop.dispatcher, '/damage');
    await expect(page.getByRole('row', { name: 'forklift' }).getByAltText('Photo 1')).toBeVisible();
    await page.getByRole('button', { name: 'Mark reviewed' }).click();
    await expect(page.getByText('No damage to review')).toBeVisible();
  });

  await test.step('invoice one minute of labor, the valve and its tax', async () => {
    await openPage('Ready to bill');
    await page.getByRole('button', { name: 'Draft invoice' }).click();
    await dialog.getByLabel('The labor and parts', { exact: true }).check();
    await dialog.getByRole('button', { name: 'Draft invoice' }).click();
    await page.getByRole('button', { name: 'Issue invoice' }).click();
    await dialog.getByRole('button', { name: 'Issue invoice' }).click();
    await expect(page.getByRole('heading', { name: 'Invoice 1' })).toBeVisible();

    const pdfText = await readPdfText(
      await readDownload(page.getByRole('button', { name: 'PDF' })),
    );
    expect(pdfText).toContain('Replaced the valve and tested at rated load.');
    expect(pdfText).toMatch(/Holding valve \(HV-2210\) \* 1 ea \$200\.00/);
    expect(pdfText).toMatch(/Total \$221\.95/);
    expect(pdfText).toMatch(/Damage photos.*Marco Ortiz/i);
  });

  await test.step('take a partial payment', async () => {
    await page.getByRole('button', { name: 'Record payment' }).click();
    await dialog.getByLabel('Amount').fill('100');
    await dialog.getByLabel('Amount').press('Enter');
    await expect(dialog).toBeHidden();
  });

  await openPage('Receivables');
  await expect(page.getByRole('row', { name: 'Ridgeway Builders' }).getByRole('cell')).toHaveText([
    'Ridgeway Builders',
    '$121.95',
    '–',
    '–',
    '–',
    '–',
    '–',
    '$121.95',
  ]);
  await openPage('Inventory');
  await page.getByRole('link', { name: 'HV-2210' }).click();
  await expect(page.getByRole('table', { name: 'Stock' }).getByRole('cell')).toHaveText([
    'Shop',
    '4',
  ]);
});
