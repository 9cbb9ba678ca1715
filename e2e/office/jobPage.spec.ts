import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { createCall } from '../../dev/testing/testShop';
import type { ServiceCall } from '../../src/api/schema';
import {
  addPart,
  test as baseTest,
  getSection,
  startTimer,
  uploadScreenshot,
} from '../support/jobs';
import {
  chooseOption,
  dropNextResponse,
  expectNoAccessibilityViolations,
  signInToOffice,
} from '../support/office';

const test = baseTest.extend<{ call: ServiceCall; openCallPage(): Promise<void> }>({
  call: async ({ shop, machine }, provideFixture) =>
    provideFixture(await createCall(shop, machine)),
  openCallPage: ({ page, shop, call }, provideFixture) =>
    provideFixture(() => signInToOffice(page, shop.dispatcher, `/jobs/${call.id}`)),
});

async function chooseMenuItem(page: Page, name: string) {
  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('menuitem', { name }).click();
}

async function submitDialog(page: Page, buttonName: string) {
  await page.getByRole('dialog').getByRole('button', { name: buttonName }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a completed call shows its whole record', async ({ page, shop, call, openCallPage }) => {
  const jobId = call.id;
  await addPart(shop, call, 'Seal kit');
  await shop.technician.applyOperation('signJob', {
    jobId,
    signerName: 'Lee Park',
    path: 'M10 20 L500 300',
  });
  await shop.technician.applyOperation('completeCall', { jobId, findings: 'Valve leaking' });

  await openCallPage();

  await expect(getSection(page, 'Service call')).toContainText('Valve leaking');
  await expect(getSection(page, 'Parts and fluids')).toContainText('Seal kit');
  await expect(getSection(page, 'Billing')).toContainText('Ready to bill');
  await expect(getSection(page, 'Customer sign-off')).toContainText('Lee Park');
  await expect(getSection(page, 'Activity')).toContainText(
    'Call created and assigned to Marco Ortiz',
  );
  await expectNoAccessibilityViolations(page);
});

test('an edit keeps a field that another dispatcher changed meanwhile', async ({
  page,
  shop,
  call,
  openCallPage,
}) => {
  await openCallPage();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Complaint').fill('Boom will not lift');
  await shop.admin.applyOperation('updateCall', { jobId: call.id, customerReference: 'PO-881' });

  await submitDialog(page, 'Save call');

  await expect(getSection(page, 'Service call')).toContainText(/Boom will not lift.*PO-881/);
});

test('a held call shows its reason until it is resumed', async ({
  page,
  shop,
  call,
  openCallPage,
}) => {
  await startTimer(shop, call);
  await openCallPage();
  const holdAlert = page.getByRole('alert', { name: 'Reason for the hold' });

  await chooseMenuItem(page, 'Put on hold');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Waiting for a pump');
  await submitDialog(page, 'Put on hold');
  await expect(holdAlert).toContainText('Waiting for a pump');
  await page.getByRole('button', { name: 'Resume' }).click();

  await expect(holdAlert).toBeHidden();
});

test('a cancelled call can be reopened', async ({ page, openCallPage }) => {
  await openCallPage();
  await chooseMenuItem(page, 'Cancel job');
  await submitDialog(page, 'Cancel job');

  await page.getByRole('button', { name: 'Reopen' }).click();

  await expect(page.getByRole('button', { name: 'Reassign' })).toBeVisible();
});

test('reopening again is not mistaken for the retry of a lost response', async ({
  page,
  shop,
  call,
  openCallPage,
}) => {
  const cancelCall = () =>
    shop.admin.applyOperation('cancelJob', { jobId: call.id, reason: 'Duplicate' });
  const reassignButton = page.getByRole('button', { name: 'Reassign' });
  await cancelCall();
  await openCallPage();
  await dropNextResponse(page, '**/outbox');
  await page.getByRole('button', { name: 'Reopen' }).click();
  await reassignButton.waitFor();
  await cancelCall();

  await page.getByRole('button', { name: 'Reopen' }).click();

  await expect(reassignButton).toBeVisible();
});

test('an unstarted call can be unassigned', async ({ page, openCallPage }) => {
  await openCallPage();

  await page.getByRole('button', { name: 'Reassign' }).click();
  await expect(page.getByRole('combobox', { name: 'Technician' })).toHaveValue('Marco Ortiz');
  await page.getByRole('dialog').getByLabel('Clear').click();
  await submitDialog(page, 'Unassign');

  await expect(getSection(page, 'Technician')).toContainText('Unassigned');
});

test('the office stops a forgotten timer and completes the call', async ({
  page,
  shop,
  call,
  openCallPage,
}) => {
  await startTimer(shop, call);
  await openCallPage();

  await page.getByRole('button', { name: 'Stop timer' }).click();
  await expect(getSection(page, 'Labor')).not.toContainText('Running');
  await chooseMenuItem(page, 'Complete call');
  await page.getByLabel('Findings').fill('Reset the breaker');
  await submitDialog(page, 'Complete call');

  await expect(page.getByText('Completed', { exact: true })).toBeVisible();
});

test('completing does not overwrite findings that arrive meanwhile', async ({
  page,
  shop,
  call,
  openCallPage,
}) => {
  await openCallPage();
  await chooseMenuItem(page, 'Complete call');
  await page.getByLabel('Findings').fill('Reset the breaker');
  await shop.technician.applyOperation('saveFindings', {
    jobId: call.id,
    findings: 'Valve leaking',
  });
  await expect(getSection(page, 'Service call')).toContainText('Valve leaking');

  await page.getByRole('button', { name: 'Complete call' }).click();

  await expect(page.getByRole('dialog')).toContainText('Someone else changed this first');
});

test('labor is corrected in the company’s time zone', async ({
  page,
  shop,
  call,
  openCallPage,
}) => {
  await shop.technician.applyOperation('saveLaborEntry', {
    id: randomUUID(),
    jobId: call.id,
    userId: shop.technician.id,
    startAt: '2025-03-03T16:00:00Z',
    endAt: '2025-03-04T06:00:00Z',
  });
  await openCallPage();

  await page.getByRole('button', { name: 'Correct labor' }).click();
  await page.getByRole('dialog').getByLabel('End').fill('2025-03-03T09:30');
  await submitDialog(page, 'Save labor');

  await expect(page.getByRole('cell', { name: '90', exact: true })).toBeVisible();
});

test('a catalog part is added in its own unit', async ({ page, shop, openCallPage }) => {
  await shop.dispatcher.applyOperation('saveCatalogPart', {
    id: randomUUID(),
    partNumber: 'AW-32',
    name: 'Hydraulic oil',
    unit: 'gal',
    isFluid: true,
  });
  await openCallPage();

  await page.getByRole('button', { name: 'Add part' }).click();
  await chooseOption(page.getByRole('combobox', { name: 'From the catalog' }), 'AW-32');
  await page.getByLabel('Quantity').fill('1,5');
  await submitDialog(page, 'Add part');

  await expect(page.getByRole('row', { name: 'Hydraulic oil' })).toContainText('1.5 gal');
});

test('a part is removed after confirmation', async ({ page, shop, call, openCallPage }) => {
  await addPart(shop, call, 'Seal kit');
  await openCallPage();

  await page.getByRole('button', { name: 'Remove Seal kit' }).click();
  await submitDialog(page, 'Remove');

  await expect(page.getByText('No parts used.')).toBeVisible();
});

test('a typed customer name is linked to an existing record', async ({
  page,
  shop,
  openCallPage,
}) => {
  await shop.dispatcher.applyOperation('saveCustomer', { id: randomUUID(), name: 'Ridgeway LLC' });
  await openCallPage();

  await page.getByRole('button', { name: 'Link to a record' }).click();
  await chooseOption(page.getByRole('combobox', { name: 'Customer' }), 'Ridgeway LLC');
  await submitDialog(page, 'Link customer');

  await expect(page.getByRole('link', { name: 'Ridgeway LLC' })).toBeVisible();
});

test('a typed customer name becomes a new record', async ({ page, call, openCallPage }) => {
  await openCallPage();

  await page.getByRole('button', { name: 'Link to a record' }).click();
  await page.getByLabel('Add this name as a new customer').check();
  await submitDialog(page, 'Link customer');

  await expect(page.getByRole('link', { name: call.customerName })).toBeVisible();
});

test('the photo viewer moves between photos with the arrow keys', async ({
  page,
  shop,
  call,
  openCallPage,
}) => {
  await uploadScreenshot(page, shop, call);
  await uploadScreenshot(page, shop, call);
  await openCallPage();

  await page.getByRole('button', { name: 'Open photo 1' }).click();
  await page.keyboard.press('ArrowRight');

  await expect(
    page.getByRole('dialog', { name: 'Photo 2 of 2' }).getByAltText('Marco Ortiz'),
  ).toBeVisible();
  await expectNoAccessibilityViolations(page);
});
