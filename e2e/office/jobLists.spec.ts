import { expect } from '@playwright/test';
import { createCall } from '../../dev/testing/testShop';
import { addPart, test, uploadScreenshot } from '../support/jobs';
import { chooseOption, expectNoAccessibilityViolations, signInToOffice } from '../support/office';

test('the job list is searched by complaint', async ({ page, shop, machine }) => {
  await createCall(shop, machine, { complaint: 'Alternator whines' });
  await createCall(shop, machine);
  await signInToOffice(page, shop.dispatcher, '/jobs');

  await page.getByRole('searchbox').fill('alternator');

  await expect(page.getByRole('table').getByRole('link')).toHaveText(['Call 1']);
  await expectNoAccessibilityViolations(page);
});

test('the job list is filtered to unassigned work', async ({ page, shop, machine }) => {
  await createCall(shop, machine);
  await createCall(shop, machine, { assigneeId: null });
  await signInToOffice(page, shop.dispatcher, '/jobs');

  await chooseOption(page.getByRole('combobox', { name: 'Status' }), 'Unassigned');

  await expect(page.getByRole('table').getByRole('link')).toHaveText(['Call 2']);
});

test('reviewed damage leaves the Damage inbox', async ({ page, shop, machine }) => {
  const call = await createCall(shop, machine);
  await shop.technician.applyOperation('flagDamage', { jobId: call.id, note: 'Bent boom' });
  await uploadScreenshot(page, shop, call, { isDamage: 'true' });
  await signInToOffice(page, shop.dispatcher, '/damage');
  await expect(page.getByRole('row', { name: 'Bent boom' }).getByAltText('Photo 1')).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await page.getByRole('button', { name: 'Mark reviewed' }).click();

  await expect(page.getByText('No damage to review')).toBeVisible();
});

test('a late part stays in the review list until it is resolved', async ({
  page,
  shop,
  machine,
}) => {
  const call = await createCall(shop, machine);
  await shop.dispatcher.applyOperation('assignJob', { jobId: call.id, assigneeId: null });
  await addPart(shop, call, 'Seal kit');
  await signInToOffice(page, shop.dispatcher, '/review');
  await expect(page.getByRole('row', { name: 'Call 1' })).toContainText('Late part: Seal kit');
  await expectNoAccessibilityViolations(page);

  await page.getByRole('button', { name: 'Mark resolved' }).click();

  await expect(page.getByText('Nothing to review')).toBeVisible();
});
