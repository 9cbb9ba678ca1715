import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { subHours } from 'date-fns';
import { createCall, createMachine } from '../../dev/testing/testShop';
import { addPart, getSection, test } from '../support/jobs';
import { chooseOption, expectNoAccessibilityViolations, signInToOffice } from '../support/office';

function getCard(page: Page, columnTitle: string) {
  return getSection(page, columnTitle).getByRole('article', { name: 'Call 1' });
}

async function openNewCallDialog(page: Page, unitNumber: string) {
  await page.getByRole('button', { name: 'New call' }).click();
  const dialog = page.getByRole('dialog');
  await chooseOption(dialog.getByRole('combobox', { name: 'Machine' }), unitNumber);
  return dialog;
}

test('a new call appears in its technician’s column', async ({ page, shop, machine }) => {
  await signInToOffice(page, shop.dispatcher, '/dispatch');

  const dialog = await openNewCallDialog(page, machine.unitNumber);
  await dialog.getByLabel('Customer').fill('<b>Ōtani & Sons</b>');
  await dialog.getByLabel('Complaint').fill('Will not start');
  await chooseOption(dialog.getByLabel('Technician'), 'Marco Ortiz');
  await expectNoAccessibilityViolations(page);
  await dialog.getByRole('button', { name: 'Save call' }).click();

  await expect(page.getByText('Call 1 created')).toBeVisible();
  await expect(getCard(page, 'Marco Ortiz')).toContainText('<b>Ōtani & Sons</b>');
  await expectNoAccessibilityViolations(page);
});

test('a new call takes a suggested customer and their site', async ({ page, shop, machine }) => {
  await shop.dispatcher.applyOperation('saveCustomer', {
    id: randomUUID(),
    name: 'Harbor Steel',
    sites: [{ id: randomUUID(), name: 'Pier 9', address: '9 Dock Street', contactId: null }],
  });
  await signInToOffice(page, shop.dispatcher, '/dispatch');

  const dialog = await openNewCallDialog(page, machine.unitNumber);
  await dialog.getByLabel('Customer').fill('harb');
  await page.getByRole('option', { name: 'Harbor Steel' }).click();
  await chooseOption(dialog.getByLabel('Site', { exact: true }), 'Pier 9');
  await dialog.getByLabel('Complaint').fill('Will not start');
  await dialog.getByRole('button', { name: 'Save call' }).click();
  await expect(dialog).toBeHidden();
  await page.getByRole('link', { name: 'Call 1' }).click();

  await expect(getSection(page, 'Customer')).toContainText('9 Dock Street');
});

test('the new call form lists the machine’s open calls', async ({ page, shop, machine }) => {
  await createCall(shop, machine);
  await signInToOffice(page, shop.dispatcher, '/dispatch');

  const dialog = await openNewCallDialog(page, machine.unitNumber);

  await expect(dialog.getByRole('alert')).toContainText('Call 1 Boom drifts down under load.');
});

test('a card’s Assign button assigns the call', async ({ page, shop, machine }) => {
  await createCall(shop, machine, { assigneeId: null });
  await signInToOffice(page, shop.dispatcher, '/dispatch');

  await page.getByRole('button', { name: 'Assign Call 1' }).click();
  await chooseOption(page.getByRole('dialog').getByLabel('Technician'), 'Marco Ortiz');
  await page.getByRole('button', { name: 'Assign', exact: true }).click();

  await expect(getCard(page, 'Marco Ortiz')).toBeVisible();
});

test('dragging a card to a column assigns the call', async ({ page, shop, machine }) => {
  await createCall(shop, machine, { assigneeId: null });
  await signInToOffice(page, shop.dispatcher, '/dispatch');

  await getCard(page, 'Unassigned').dragTo(getSection(page, 'Marco Ortiz'));

  await expect(getCard(page, 'Marco Ortiz')).toBeVisible();
});

test('the open board shows when a call has reached the phone', async ({ page, shop, machine }) => {
  const call = await createCall(shop, machine);
  await signInToOffice(page, shop.dispatcher, '/dispatch');
  await expect(getCard(page, 'Marco Ortiz')).toContainText('Not on phone');

  await addPart(shop, call, 'Seal kit');

  await expect(getCard(page, 'Marco Ortiz')).toContainText('Reached phone');
});

test('an unknown machine is created without losing the call', async ({ page, shop }) => {
  await signInToOffice(page, shop.dispatcher, '/dispatch');
  await page.getByRole('button', { name: 'New call' }).click();
  await page.getByLabel('Complaint').fill('Will not start');
  await page.getByRole('combobox', { name: 'Machine' }).fill('U-900');

  await page.getByRole('button', { name: 'Create machine' }).click();
  await page.getByRole('button', { name: 'Save machine' }).click();

  await expect(page.getByRole('combobox', { name: 'Machine' })).toHaveValue('U-900');
  await expect(page.getByLabel('Complaint')).toHaveValue('Will not start');
});

test('a call on a customer’s machine starts with its owner', async ({ page, shop }) => {
  const owner = { id: randomUUID(), name: 'Harbor Steel' };
  await shop.dispatcher.applyOperation('saveCustomer', owner);
  await createMachine(shop, { unitNumber: 'C-0001', ownerCustomerId: owner.id });
  await signInToOffice(page, shop.dispatcher, '/dispatch');

  const dialog = await openNewCallDialog(page, 'C-0001');

  await expect(dialog.getByLabel('Customer')).toHaveValue('Harbor Steel');
});

test('a timer left on overnight shows its hours', async ({ page, shop, machine }) => {
  const { id: jobId } = await createCall(shop, machine);
  await shop.technician.applyOperation(
    'startTimer',
    { jobId, laborEntryId: randomUUID() },
    subHours(new Date(), 17),
  );

  await signInToOffice(page, shop.dispatcher, '/dispatch');

  await expect(getCard(page, 'Marco Ortiz')).toContainText('Timer on 17 h');
});
