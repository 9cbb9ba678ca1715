import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import type { ApiUser } from '../../dev/api/apiUser';
import {
  createBillingShop,
  createCompletedCall,
  createInvoice,
  recordPayment,
} from '../support/billing';
import { createFailedPmJob } from '../support/jobs';
import { expectNoAccessibilityViolations, signInToOffice } from '../support/office';

const SCREEN_DIRECTORY = 'web/src/screens';

/** Read from the route files, so that a new page is checked too. passwords.spec.ts checks set-password. */
const ROUTE_PATHS = readdirSync(SCREEN_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter(fileName => fileName.endsWith('routes.ts'))
  .flatMap(fileName =>
    readFileSync(`${SCREEN_DIRECTORY}/${fileName}`, 'utf8').match(/(?<=path: ')[^']+/g)!,
  )
  .filter(path => path !== 'set-password');

let admin: ApiUser;
let idsByResource: Record<string, string>;

test.use({ viewport: { width: 1024, height: 768 } });

test.beforeAll(async () => {
  const shop = await createBillingShop('Ōtani & Sons Landscaping');
  const { dispatcher, technician, customer, machine } = shop;
  const [invoiceId, jobId, partId] = [
    await createInvoice(shop),
    await createCompletedCall(shop),
    randomUUID(),
  ];
  await recordPayment(shop, 50_00);
  await createFailedPmJob(shop, machine);
  await dispatcher.applyOperation('flagDamage', { jobId, note: 'Bent boom' });
  await dispatcher.applyOperation('issueCreditNote', {
    id: randomUUID(),
    invoiceId,
    amountCents: 10_00,
    reason: 'Late arrival',
  });
  await dispatcher.applyOperation('saveCatalogPart', {
    id: partId,
    partNumber: 'HF-100',
    name: 'Hydraulic filter',
    unit: 'ea',
    isFluid: false,
  });
  await technician.client.post('/me/deletion-request');
  admin = shop.admin;
  idsByResource = {
    customers: customer.id,
    inventory: partId,
    invoices: invoiceId,
    jobs: jobId,
    machines: machine.id,
    receivables: customer.id,
  };
});

for (const routePath of ROUTE_PATHS) {
  test(`/${routePath} has no serious axe violation`, async ({ page }) => {
    const path = routePath.replace(':id', idsByResource[routePath.split('/')[0]]);
    await signInToOffice(page, admin, `/${path}`);
    await expect(page.getByRole('main').getByRole('heading', { level: 1 })).toBeVisible();
    await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);

    await expectNoAccessibilityViolations(page);
  });
}
