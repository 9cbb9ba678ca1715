import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import {
  createCall,
  createEmptyCompany,
  createMachine,
  createTestShop,
} from '../../dev/testing/testShop';
import {
  chooseOption,
  expectNoAccessibilityViolations,
  readDownload,
  signInToOffice,
} from '../support/office';

async function createCustomer(user, name) {
  const { customers } = await user.applyOperation('saveCustomer', { id: randomUUID(), name });
  return customers[0];
}

async function createCompanyWithCustomers(count) {
  const admin = await createEmptyCompany();
  const rows = Array.from({ length: count }, (_, index) => ({ name: `Customer ${100 + index}` }));
  await admin.client.post('/imports', { kind: 'customers', isDryRun: false, offset: 0, rows });
  return admin;
}

async function startNewCustomer(page, user, name) {
  await signInToOffice(page, user, '/customers');
  await page.getByRole('button', { name: 'New customer' }).click();
  const nameInput = page.getByRole('textbox', { name: 'Name', exact: true });
  await nameInput.fill(name);
  return nameInput;
}

test.describe('the customer form', () => {
  test('saves a site with its contact', async ({ page }) => {
    await startNewCustomer(page, await createEmptyCompany(), '<b>Ōtani & Sons</b>');
    await page.getByRole('button', { name: 'Add contact' }).click();
    await page.getByLabel('Contact name').fill('Priya Raman');
    await page.getByRole('button', { name: 'Add site' }).click();
    await page.getByLabel('Site name').fill('Pier 4');
    await chooseOption(page.getByRole('combobox', { name: 'Site contact' }), 'Priya Raman');
    await expectNoAccessibilityViolations(page);

    await page.getByRole('button', { name: 'Save customer' }).click();

    await expect(page.getByRole('heading', { name: '<b>Ōtani & Sons</b>' })).toBeVisible();
    await expect(page.getByRole('row', { name: 'Pier 4' })).toContainText('Priya Raman');
  });

  test('shows a taken name beside its field', async ({ page }) => {
    const nameInput = await startNewCustomer(
      page,
      await createCompanyWithCustomers(1),
      'customer 100',
    );

    await nameInput.press('Enter');

    await expect(nameInput).toHaveAccessibleDescription(/already has this name/);
  });

  test('stops at a number that it cannot read', async ({ page }) => {
    await startNewCustomer(page, await createEmptyCompany(), 'Harbor Steel');
    const termsInput = page.getByLabel('Payment terms in days');

    await termsInput.fill('3o');
    await page.getByRole('button', { name: 'Save customer' }).click();

    await expect(termsInput).toHaveAccessibleDescription('Enter a number.');
    await expect(termsInput).toHaveValue('3o');
  });

  test('asks before Escape discards typed text', async ({ page }) => {
    const nameInput = await startNewCustomer(page, await createEmptyCompany(), 'Harbor Steel');

    await nameInput.press('Escape');
    await page.getByRole('button', { name: 'Keep editing' }).click();

    await expect(nameInput).toHaveValue('Harbor Steel');
  });

  test('repeats the same operation after a lost response', async ({ page }) => {
    const operations = [];
    await page.route('**/outbox', async route => {
      operations.push(route.request().postDataJSON());
      const response = await route.fetch();
      await (operations.length === 1 ? route.abort('timedout') : route.fulfill({ response }));
    });
    const nameInput = await startNewCustomer(page, await createEmptyCompany(), 'Harbor Steel');
    await nameInput.press('Enter');
    await expect(page.getByRole('alert')).toContainText('reach the server');

    await nameInput.press('Enter');

    await expect(page.getByRole('heading', { name: 'Harbor Steel' })).toBeVisible();
    expect(operations[1]).toEqual(operations[0]);
  });
});

test.describe('the customer list', () => {
  test('keeps its search, sort and page across a reload', async ({ page }) => {
    await signInToOffice(page, await createCompanyWithCustomers(120), '/customers');
    await page.getByRole('searchbox').fill('customer 1');
    await expect(page.getByText('1–50 of 100')).toBeVisible();
    await page.getByRole('button', { name: 'Name' }).click();
    await page.getByRole('button', { name: 'Page 2' }).click();
    await expect(page).toHaveURL(/page=2/);

    await page.reload();

    await expect(page.getByRole('row').nth(1)).toContainText('Customer 149');
    await expectNoAccessibilityViolations(page);
  });

  test('offers to clear a search without matches', async ({ page }) => {
    await signInToOffice(page, await createCompanyWithCustomers(1), '/customers');
    await page.getByRole('searchbox').fill('nobody');

    await page.getByRole('button', { name: 'Clear search and filters' }).click();

    await expect(page.getByRole('link', { name: 'Customer 100' })).toBeVisible();
    await expect(page.getByRole('searchbox')).toHaveValue('');
  });

  test('recovers from a failed load', async ({ page }) => {
    // A live refresh would reload the list before the click.
    await page.routeWebSocket('**/push', () => {});
    await page.route(/\/customers\?/, route => route.abort());
    await signInToOffice(page, await createCompanyWithCustomers(1), '/customers');
    await expect(page.getByRole('alert')).toContainText('reach the server');
    await page.unrouteAll();

    await page.getByRole('button', { name: 'Try again' }).click();

    await expect(page.getByRole('link', { name: 'Customer 100' })).toBeVisible();
  });

  test('exports every page, with formulas as text', async ({ page }) => {
    const admin = await createCompanyWithCustomers(60);
    await createCustomer(admin, '=HYPERLINK("x")');
    await signInToOffice(page, admin, '/customers');

    const csv = String(await readDownload(page.getByRole('button', { name: 'Export CSV' })));

    expect(csv.split('\r\n')).toHaveLength(62);
    expect(csv).toContain(`"'=HYPERLINK(""x"")"`);
  });
});

test.describe('the customer page', () => {
  test('lists their calls and machines', async ({ page }) => {
    const shop = await createTestShop();
    const customer = await createCustomer(shop.dispatcher, 'Harbor Steel');
    const machine = await createMachine(shop, { ownerCustomerId: customer.id });
    const call = await createCall(shop, machine, { customerId: customer.id });

    await signInToOffice(page, shop.dispatcher, `/customers/${customer.id}`);

    await expect(page.getByRole('table', { name: 'Calls' })).toContainText(call.complaint);
    await expect(page.getByRole('table', { name: 'Machines' })).toContainText(machine.serial);
    await expectNoAccessibilityViolations(page);
  });

  test('archives the customer out of the list', async ({ page }) => {
    await signInToOffice(page, await createCompanyWithCustomers(2), '/customers');
    await page.getByRole('link', { name: 'Customer 100' }).click();

    await page.getByRole('button', { name: 'Archive' }).click();
    await page.getByRole('button', { name: 'Restore' }).waitFor();
    await page.goBack();

    await expect(page.getByRole('table', { name: 'Customers' }).getByRole('link')).toHaveText([
      'Customer 101',
    ]);
  });
});

test('a colleague’s edit is replaced only after a warning', async ({ page }) => {
  const { admin, dispatcher } = await createTestShop();
  const { id } = await createCustomer(admin, 'Ridgeway');
  await signInToOffice(page, dispatcher, `/customers/${id}`);
  await page.getByRole('button', { name: 'Edit' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Name').fill('Ridgeway Builders');
  await admin.applyOperation('saveCustomer', { id, name: 'Ridgeway Homes' });

  await dialog.getByRole('button', { name: 'Save' }).click();
  await expect(dialog.getByRole('alert')).toContainText('Someone else changed this');
  await dialog.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Ridgeway Builders' })).toBeVisible();
});
