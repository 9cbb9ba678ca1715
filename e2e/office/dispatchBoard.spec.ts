import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { createCall } from '../../dev/testing/testShop';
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
  await expect(getCard(page, 'Marco Ortiz')).toContainText('Not on phone yet');

  await addPart(shop, call, 'Seal kit');

  await expect(getCard(page, 'Marco Ortiz')).toContainText('Reached phone');
});
