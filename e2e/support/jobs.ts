import { randomUUID } from 'node:crypto';
import { test as baseTest, type Page } from '@playwright/test';
import { uploadPhoto } from '../../dev/api/uploadPhoto';
import { createPmJob } from '../../dev/testing/pmFixtures';
import { createMachine, createTestShop, type TestShop } from '../../dev/testing/testShop';
import type { Machine } from '../../src/api/schema';
import type { Job } from '../../src/domain/jobs';

/** Provides a new shop and its machine U-104. */
export const test = baseTest.extend<{ shop: TestShop; machine: Machine }>({
  shop: async ({ page: _page }, provideFixture) => provideFixture(await createTestShop()),
  machine: async ({ shop }, provideFixture) => provideFixture(await createMachine(shop)),
});

export function getSection(page: Page, title: string) {
  return page.locator('section', { has: page.getByRole('heading', { name: title, exact: true }) });
}

export function startTimer(shop: TestShop, job: Job) {
  return shop.technician.applyOperation('startTimer', {
    jobId: job.id,
    laborEntryId: randomUUID(),
  });
}

export function addPart(shop: TestShop, job: Job, name: string) {
  return shop.technician.applyOperation('addPart', {
    id: randomUUID(),
    jobId: job.id,
    name,
    quantity: 1,
    unit: 'ea',
    isFluid: false,
  });
}

/** Uploads a screenshot of `page` as the technician's photo. */
export async function uploadScreenshot(
  page: Page,
  shop: TestShop,
  job: Job,
  fields: Record<string, string> = {},
) {
  await uploadPhoto(shop.technician, await page.screenshot({ type: 'jpeg' }), {
    jobId: job.id,
    jobType: job.type,
    ...fields,
  });
}

/** Creates a PM job whose first item is unanswered and whose second, "Inspect hoses", has failed. */
export async function createFailedPmJob(shop: TestShop, machine: Machine) {
  const pmJob = await createPmJob(shop, machine);
  await shop.technician.applyOperation('answerChecklistItem', {
    jobId: pmJob.id,
    itemId: pmJob.checklist[1].id,
    result: 'fail',
    note: 'Chafed at the frame clamp',
  });
  return pmJob;
}
