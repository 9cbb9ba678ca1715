import { expect, test } from '@playwright/test';
import { createEmptyCompany, createTestShop } from '../../dev/testing/testShop';
import {
  expectNoAccessibilityViolations,
  getOfficeUrl,
  signInToOffice,
  submitSignInForm,
} from '../support/office';

test('a wrong password is explained and keeps the email', async ({ page }) => {
  const { email } = await createEmptyCompany();
  await page.goto(getOfficeUrl());

  await submitSignInForm(page, { email, password: 'incorrect' });

  await expect(page.getByRole('alert')).toHaveText('Email or password is incorrect.');
  await expect(page.getByLabel('Email')).toHaveValue(email);
  await expectNoAccessibilityViolations(page);
});

test('a technician is sent to the phone app', async ({ page }) => {
  const shop = await createTestShop();
  await page.goto(getOfficeUrl());

  await submitSignInForm(page, shop.technician);

  await expect(page.getByText('Sign in on the phone app')).toBeVisible();
});

test('the session survives a reload', async ({ page }) => {
  await signInToOffice(page, await createEmptyCompany(), '/customers');

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Customers' })).toBeVisible();
});

test('signing out survives a reload', async ({ page }) => {
  const admin = await createEmptyCompany();
  await signInToOffice(page, admin, '/customers');

  await page.getByRole('button', { name: admin.name }).click();
  await page.getByRole('menuitem', { name: 'Sign out' }).click();
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('disabling an account signs its open page out', async ({ page }) => {
  const shop = await createTestShop();
  await signInToOffice(page, shop.dispatcher, '/customers');

  await shop.admin.client.patch(`/users/${shop.dispatcher.id}`, { active: false });

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('a page with a dialog works under the Content-Security-Policy', async ({ page }) => {
  const messages = [];
  page.on('console', message => messages.push(message.text()));
  await signInToOffice(page, await createEmptyCompany(), '/customers');

  await page.getByRole('button', { name: 'New customer' }).click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();

  expect(messages.filter(message => message.includes('Content Security Policy'))).toEqual([]);
});
