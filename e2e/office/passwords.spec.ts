import { expect, test, type Page } from '@playwright/test';
import { signInApiUser, type ApiUser } from '../../dev/api/apiUser';
import { createTestShop, getTestServerUrl, type TestShop } from '../../dev/testing/testShop';
import {
  expectNoAccessibilityViolations,
  getOfficeUrl,
  signInToOffice,
  submitSignInForm,
} from '../support/office';

const NEW_PASSWORD = 'torque wrench 42';

let shop: TestShop;

test.beforeEach(async () => {
  shop = await createTestShop();
});

async function openPasswordLink(page: Page, user: ApiUser) {
  const { data: link } = await shop.admin.client.post(`/users/${user.id}/password-link`);
  await page.goto(link.url);
}

async function submitNewPassword(page: Page, confirmation = NEW_PASSWORD) {
  await page.getByLabel('New password', { exact: true }).fill(NEW_PASSWORD);
  await page.getByLabel('Repeat new password').fill(confirmation);
  await page.keyboard.press('Enter');
}

test('a technician sets a password in a phone browser', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openPasswordLink(page, shop.technician);
  await expect(page.getByText('For Marco Ortiz at Summit Rentals')).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await submitNewPassword(page);

  await expect(page.getByText('Open the Wrenchline app')).toBeInViewport({ ratio: 1 });
  const credentials = { email: shop.technician.email, password: NEW_PASSWORD };
  expect(await signInApiUser(getTestServerUrl(), credentials)).toMatchObject({
    id: shop.technician.id,
  });
});

test('a dispatcher continues from a link to the office', async ({ page }) => {
  await openPasswordLink(page, shop.dispatcher);
  await submitNewPassword(page);

  await page.getByRole('link', { name: 'Go to sign-in' }).click();
  await submitSignInForm(page, { email: shop.dispatcher.email, password: NEW_PASSWORD });

  await expect(page.getByRole('navigation', { name: 'Main' })).toBeVisible();
});

test('a mistyped confirmation is reported', async ({ page }) => {
  await openPasswordLink(page, shop.technician);

  await submitNewPassword(page, 'torque wrench 24');

  await expect(page.getByText('The passwords don’t match.')).toBeVisible();
});

test('an invalid link says whom to ask', async ({ page }) => {
  await page.goto(getOfficeUrl('/set-password#unknown'));

  await expect(page.getByText('Ask your administrator for a new one.')).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('changing the password keeps this browser signed in', async ({ page }) => {
  await signInToOffice(page, shop.dispatcher, '/password');
  await page.getByLabel('Current password').fill(shop.dispatcher.password);
  await expectNoAccessibilityViolations(page);

  await submitNewPassword(page);
  await expect(page.getByText('Password changed')).toBeVisible();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Change password' })).toBeVisible();
});

test('an incorrect current password is reported', async ({ page }) => {
  await signInToOffice(page, shop.dispatcher, '/password');
  await page.getByLabel('Current password').fill('incorrect');

  await submitNewPassword(page);

  await expect(page.getByText('Your current password is incorrect.')).toBeVisible();
});
