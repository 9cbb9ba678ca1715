import { randomUUID } from 'node:crypto';
import { expect, test, type Page } from '@playwright/test';
import { signInApiUser } from '../../dev/api/apiUser';
import {
  createCall,
  createMachine,
  createTestShop,
  createUser,
  getTestServerUrl,
  type TestShop,
} from '../../dev/testing/testShop';
import { chooseOption, expectNoAccessibilityViolations, signInToOffice } from '../support/office';

let shop: TestShop;

test.beforeEach(async () => {
  shop = await createTestShop();
});

async function chooseAccountAction(page: Page, name: string, action: string) {
  await page.getByRole('button', { name: `Actions for ${name}` }).click();
  await page.getByRole('menuitem', { name: action }).click();
}

async function fillNewAccount(page: Page, email: string) {
  await signInToOffice(page, shop.admin, '/accounts');
  await page.getByRole('button', { name: 'New account' }).click();
  await page.getByRole('dialog').getByLabel('Name').fill('Nina Novak');
  await page.getByRole('dialog').getByLabel('Email').fill(email);
}

test('a new account gets an invitation link to copy', async ({ page }) => {
  await fillNewAccount(page, `${randomUUID()}@shop.example`);
  await expectNoAccessibilityViolations(page);

  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByRole('textbox', { name: 'Link' })).toHaveValue(
    /\/office\/set-password#\w+/,
  );
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('row', { name: 'Nina Novak' })).toContainText('Invited');
  await expectNoAccessibilityViolations(page);
});

test('a new account with a password can sign in at once', async ({ page }) => {
  const credentials = { email: `${randomUUID()}@shop.example`, password: randomUUID() };
  await fillNewAccount(page, credentials.email);
  await page.getByLabel('Password', { exact: true }).fill(credentials.password);

  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByText('Account created')).toBeVisible();
  expect(await signInApiUser(getTestServerUrl(), credentials)).toMatchObject({
    role: 'technician',
  });
});

test('a taken email is reported beside its field', async ({ page }) => {
  await fillNewAccount(page, shop.technician.email);

  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByRole('dialog').getByLabel('Email')).toHaveAccessibleDescription(
    /already uses this email/,
  );
});

test('an administrator changes a role', async ({ page }) => {
  await signInToOffice(page, shop.admin, '/accounts');
  await chooseAccountAction(page, 'Marco Ortiz', 'Edit details and role');

  await page.getByRole('radio', { name: 'Dispatcher' }).check();
  await page.getByRole('button', { name: 'Save account' }).click();

  await expect(page.getByRole('row', { name: 'Marco Ortiz' })).toContainText('Dispatcher');
});

test('renaming an account keeps a role that was changed meanwhile', async ({ page }) => {
  await signInToOffice(page, shop.admin, '/accounts');
  await chooseAccountAction(page, 'Dana Whitfield', 'Edit details and role');
  await page.getByRole('dialog').getByLabel('Name').fill('Dana Reyes');

  await shop.admin.client.patch(`/users/${shop.dispatcher.id}`, { role: 'technician' });
  await page.getByRole('button', { name: 'Save account' }).click();

  await expect(page.getByRole('row', { name: 'Dana Reyes' })).toContainText('Technician');
});

test('the last administrator cannot be disabled', async ({ page }) => {
  await signInToOffice(page, shop.admin, '/accounts');
  await chooseAccountAction(page, shop.admin.name, 'Disable account');

  await page.getByRole('button', { name: 'Disable account' }).click();

  await expect(page.getByRole('dialog')).toContainText('at least one active administrator');
});

test('disabling first shows a sync that happened after the page loaded', async ({ page }) => {
  await signInToOffice(page, shop.admin, '/accounts');
  await expect(page.getByRole('row', { name: 'Marco Ortiz' })).toBeVisible();
  await shop.technician.client.get('/sync');

  await chooseAccountAction(page, 'Marco Ortiz', 'Disable account');

  await expect(page.getByRole('dialog')).toContainText('Phone last synced');
  await expectNoAccessibilityViolations(page);
});

test('disabling offers to reassign the chosen open jobs', async ({ page }) => {
  const successor = await createUser(shop.admin, 'Priya Raman', 'technician');
  const machine = await createMachine(shop);
  const reassignedCall = await createCall(shop, machine);
  await createCall(shop, machine);
  await signInToOffice(page, shop.admin, '/accounts?active=true');
  await chooseAccountAction(page, 'Marco Ortiz', 'Disable account');
  await page.getByRole('button', { name: 'Disable account' }).click();

  await page.getByRole('checkbox', { name: 'Call 2' }).uncheck();
  await expectNoAccessibilityViolations(page);
  await chooseOption(page.getByRole('combobox', { name: 'Reassign to' }), 'Priya Raman');
  await page.getByRole('button', { name: 'Reassign', exact: true }).click();

  await expect(page.getByText('1 job reassigned')).toBeVisible();
  const { data } = await successor.client.get('/sync');
  expect(data.changes.calls).toMatchObject([{ id: reassignedCall.id }]);
});

test('an administrator enables a disabled account', async ({ page }) => {
  await shop.admin.client.patch(`/users/${shop.technician.id}`, { active: false });
  await signInToOffice(page, shop.admin, '/accounts');

  await chooseAccountAction(page, 'Marco Ortiz', 'Enable account');

  await expect(page.getByRole('row', { name: 'Marco Ortiz' })).toContainText('Active');
});

test('an administrator sends a reset link', async ({ page }) => {
  await signInToOffice(page, shop.admin, '/accounts');
  await chooseAccountAction(page, 'Marco Ortiz', 'Reset password');

  await page.getByRole('button', { name: 'Send link' }).click();

  await expect(page.getByRole('dialog', { name: 'Reset link' })).toContainText(
    shop.technician.email,
  );
});

test.describe('with a deletion request', () => {
  test.beforeEach(async ({ page }) => {
    await shop.technician.client.post('/me/deletion-request');
    await signInToOffice(page, shop.admin, '/deletion-requests');
    await expect(page.getByRole('row', { name: 'Marco Ortiz' })).toBeVisible();
  });

  test('fulfilling it removes the credentials', async ({ page }) => {
    await expectNoAccessibilityViolations(page);
    await page.getByRole('button', { name: 'Delete data' }).click();
    await expectNoAccessibilityViolations(page);

    await page.getByRole('button', { name: 'Delete permanently' }).click();

    await expect(page.getByText('No deletion requests')).toBeVisible();
    await expect(signInApiUser(getTestServerUrl(), shop.technician)).rejects.toMatchObject({
      status: 401,
    });
  });

  test('dismissing it keeps the account', async ({ page }) => {
    await page.getByRole('button', { name: 'Dismiss' }).click();

    await page.getByRole('button', { name: 'Dismiss request' }).click();

    await expect(page.getByText('No deletion requests')).toBeVisible();
    await expect(shop.technician.client.get('/sync')).resolves.toMatchObject({ status: 200 });
  });
});
