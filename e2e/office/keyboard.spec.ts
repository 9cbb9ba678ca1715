import { expect, type Locator } from '@playwright/test';
import { createCall } from '../../dev/testing/testShop';
import { getSection, test } from '../support/jobs';
import { getOfficeUrl, signInToOffice } from '../support/office';

const MAX_TAB_COUNT = 50;

/** Fails unless the Tab key reaches `target`. */
async function focusWithTab(target: Locator) {
  for (let index = 0; index < MAX_TAB_COUNT; index++) {
    if (await target.evaluate(element => element === document.activeElement)) {
      break;
    }
    await target.page().keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

async function activateControl(control: Locator) {
  await focusWithTab(control);
  await control.page().keyboard.press('Enter');
}

async function typeText(input: Locator, text: string) {
  await focusWithTab(input);
  await input.page().keyboard.type(text);
}

async function chooseFirstMatch(input: Locator, search: string) {
  const page = input.page();
  await typeText(input, search);
  await page.getByRole('option', { name: search }).waitFor();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
}

test('a dispatcher creates and assigns a call with the keyboard only', async ({
  page,
  shop,
  machine,
}) => {
  const dialog = page.getByRole('dialog');
  await page.goto(getOfficeUrl('/dispatch'));
  await typeText(page.getByLabel('Email'), shop.dispatcher.email);
  await typeText(page.getByLabel('Password', { exact: true }), shop.dispatcher.password);
  await page.keyboard.press('Enter');

  await activateControl(page.getByRole('button', { name: 'New call' }));
  await chooseFirstMatch(dialog.getByRole('combobox', { name: 'Machine' }), machine.unitNumber);
  await typeText(dialog.getByLabel('Customer'), 'Ridgeway Builders');
  await typeText(dialog.getByLabel('Complaint'), 'Will not start');
  await activateControl(dialog.getByRole('button', { name: 'Save call' }));
  await expect(dialog).toBeHidden();
  await activateControl(page.getByRole('button', { name: 'Assign Call 1' }));
  await chooseFirstMatch(dialog.getByLabel('Technician'), 'Marco');
  await activateControl(dialog.getByRole('button', { name: 'Assign' }));

  await expect(getSection(page, 'Marco Ortiz').getByRole('article')).toContainText(
    'Will not start',
  );
});

test('Enter does not save a call whose technician is typed but not chosen', async ({
  page,
  shop,
  machine,
}) => {
  await signInToOffice(page, shop.dispatcher, `/machines/${machine.id}`);
  await page.getByRole('button', { name: 'New call' }).click();
  const dialog = page.getByRole('dialog');
  await expect(dialog.getByRole('combobox', { name: 'Machine' })).toHaveValue(/U-104/);
  await dialog.getByLabel('Customer').fill('Ridgeway Builders');
  await dialog.getByLabel('Complaint').fill('Will not start');
  const firstRequest = page.waitForRequest('**/outbox');

  await dialog.getByLabel('Technician').pressSequentially('Marco\n');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await page.keyboard.press('Enter');

  expect((await firstRequest).postDataJSON().payload.assigneeId).toBe(shop.technician.id);
});

test('a filter is cleared with the keyboard', async ({ page, shop }) => {
  await signInToOffice(page, shop.dispatcher, '/jobs?status=unassigned');
  const filter = page.getByRole('combobox', { name: 'Status' });

  await activateControl(page.getByLabel('Clear', { exact: true }));

  await expect(filter).toHaveValue('');
  await expect(filter).toBeFocused();
});

test('closing a job’s dialog returns focus to the More button', async ({ page, shop, machine }) => {
  const call = await createCall(shop, machine);
  await signInToOffice(page, shop.dispatcher, `/jobs/${call.id}`);
  const moreButton = page.getByRole('button', { name: 'More' });
  await moreButton.press('Enter');
  await page.getByRole('menuitem', { name: 'Complete call' }).press('Enter');
  await expect(page.getByLabel('Findings')).toBeFocused();
  await expect(page.getByRole('menu')).toBeHidden();

  await page.keyboard.press('Escape');

  await expect(moreButton).toBeFocused();
});
