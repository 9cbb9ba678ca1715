import { expect, test } from '@playwright/test';
import {
  createCall,
  createEmptyCompany,
  createMachine,
  createTestShop,
  createUser,
} from '../../dev/testing/testShop';
import { expectNoAccessibilityViolations, signInToOffice } from '../support/office';

test('an empty company opens on a checklist that ticks off its steps live', async ({ page }) => {
  const admin = await createEmptyCompany();
  await signInToOffice(page, admin);
  const step = page.getByRole('listitem').filter({ hasText: 'Give your technicians accounts' });
  await expect(step.getByRole('img', { name: 'To do' })).toBeVisible();

  await createUser(admin, 'Marco Ortiz', 'technician');

  await expect(step.getByRole('img', { name: 'Done' })).toBeVisible();
});

test('the checklist says when mail is not configured', async ({ page }) => {
  // The shared test server has a mail relay.
  await page.route('**/company', async route => {
    const settings = await (await route.fetch()).json();
    await route.fulfill({ json: { ...settings, isMailConfigured: false } });
  });

  await signInToOffice(page, await createEmptyCompany());

  await expect(page.getByText('Email is not set up')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await page.unrouteAll({ behavior: 'wait' });
});

test('a company with a call opens on the dispatch board', async ({ page }) => {
  const shop = await createTestShop();
  await createCall(shop, await createMachine(shop));

  await signInToOffice(page, shop.dispatcher);

  await expect(page).toHaveURL(/\/office\/dispatch$/);
});
