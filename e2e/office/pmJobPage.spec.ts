import { expect } from '@playwright/test';
import { createFailedPmJob, getSection, test, uploadScreenshot } from '../support/jobs';
import { expectNoAccessibilityViolations, signInToOffice } from '../support/office';

test('a checklist item shows its result, note and photo', async ({ page, shop, machine }) => {
  const pmJob = await createFailedPmJob(shop, machine);
  await uploadScreenshot(page, shop, pmJob, { checklistItemId: pmJob.checklist[1].id });

  await signInToOffice(page, shop.dispatcher, `/jobs/${pmJob.id}`);

  const item = getSection(page, 'Checklist').getByRole('listitem').last();
  await expect(item).toContainText(/Fail.*Inspect hoses.*Chafed at the frame clamp/);
  await expect(item.getByAltText('Photo 1')).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('the office creates the follow-up call for a failed item', async ({ page, shop, machine }) => {
  const pmJob = await createFailedPmJob(shop, machine);
  await signInToOffice(page, shop.dispatcher, `/jobs/${pmJob.id}`);

  await page.getByRole('button', { name: 'Follow-up call' }).click();
  await page.getByRole('button', { name: 'Save call' }).click();
  await page.getByRole('link', { name: 'View follow-up call' }).click();

  await expect(getSection(page, 'Notes')).toContainText('Inspect hoses: Chafed at the frame clamp');
});
