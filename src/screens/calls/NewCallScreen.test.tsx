import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';
import { fetchMachineCalls } from '../../../dev/testing/callFixtures';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
  scanBarcode,
} from '../../../dev/testing/renderApp';
import { createMachine, createTestShop } from '../../../dev/testing/testShop';

const contact = { id: randomUUID(), name: 'Sam Lee', phone: '(503) 555-0142', email: '' };
const site = { id: randomUUID(), name: 'Pier 4', address: '12 Dock St', contactId: contact.id };
const customer = { id: randomUUID(), name: 'Harbor Steel', contacts: [contact], sites: [site] };

async function renderNewCall(role = 'dispatcher', machineFields = {}) {
  const shop = await createTestShop();
  await shop.dispatcher.applyOperation('saveCustomer', customer);
  const machine = await createMachine(shop, machineFields);
  const phone = await renderApp(shop[role]);
  await pressButton('New Call');
  return { shop, machine, phone };
}

async function fillRequiredFields() {
  await enterText('Unit number or serial', ' u-104 ');
  await enterText('Customer', 'Ridgeway Builders');
  await enterText('Complaint', 'Will not start.');
}

async function chooseSite() {
  await enterText('Customer', 'harb');
  await pressButton(customer.name);
  await pressButton('Site: No site');
  await pressControl('radio', site.name);
}

async function saveCall({ shop, machine }) {
  await pressButton('Save call');
  await screen.findByText('Call 1 created');
  const [call] = await fetchMachineCalls(shop, machine);
  return call;
}

test('creates a call without a technician as new', async () => {
  const fixture = await renderNewCall('technician');

  await fillRequiredFields();

  expect(await saveCall(fixture)).toMatchObject({
    status: 'new',
    customerName: 'Ridgeway Builders',
    complaint: 'Will not start.',
  });
});

test('creates a call with a technician as assigned', async () => {
  const fixture = await renderNewCall();
  await fillRequiredFields();

  await pressButton('Technician: Unassigned');
  await pressControl('radio', 'Marco Ortiz');

  expect(await saveCall(fixture)).toMatchObject({
    status: 'assigned',
    assigneeId: fixture.shop.technician.id,
  });
});

test('links a suggested customer and its site', async () => {
  const fixture = await renderNewCall();
  await fillRequiredFields();

  await chooseSite();

  expect(await saveCall(fixture)).toMatchObject({
    customerId: customer.id,
    customerSiteId: site.id,
  });
});

test('lets the saved call dial its site contact', async () => {
  const openUrlSpy = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const fixture = await renderNewCall();
  await fillRequiredFields();
  await chooseSite();
  await saveCall(fixture);
  await pressButton('Call 1');

  await pressButton(/^Call Sam Lee/);

  expect(openUrlSpy).toHaveBeenCalledWith('tel:5035550142');
});

test('fills in the owner of a customer’s machine', async () => {
  const fixture = await renderNewCall('dispatcher', { ownerCustomerId: customer.id });

  await enterText('Unit number or serial', 'U-104');
  await enterText('Complaint', 'Will not start.');

  expect(await saveCall(fixture)).toMatchObject({
    customerId: customer.id,
    customerName: customer.name,
  });
});

test('keeps a typed customer when the machine has another owner', async () => {
  await renderNewCall('dispatcher', { ownerCustomerId: customer.id });
  await enterText('Customer', 'Ridgeway Builders');

  await enterText('Unit number or serial', 'U-104');

  expect(await screen.findByLabelText('Customer')).toHaveDisplayValue('Ridgeway Builders');
});

test('finds a machine by a scanned serial', async () => {
  const { machine } = await renderNewCall();

  await pressButton('Scan label');
  await scanBarcode(machine.serial);

  expect(await screen.findByText(`U-104 · ${machine.description}`)).toBeOnTheScreen();
});

test.each([
  ['dispatcher', 1],
  ['technician', 0],
])('a failed lookup gives a %s %i "Create machine" buttons', async (role, expectedCount) => {
  await renderNewCall(role);

  await enterText('Unit number or serial', 'U-999');

  await screen.findByText('No machine found');
  expect(screen.queryAllByRole('button', { name: 'Create machine' })).toHaveLength(expectedCount);
});

test('names each missing field', async () => {
  await renderNewCall();

  await pressButton('Save call');

  const alerts = await screen.findAllByRole('alert');
  expect(alerts.map(alert => alert.props.children)).toEqual([
    'Enter or scan the unit number or serial.',
    'Enter the customer’s name.',
    'Describe the problem.',
  ]);
});

test('lists a call created offline as "Number pending"', async () => {
  const { phone } = await renderNewCall();
  await phone.disconnectNetwork();
  await fillRequiredFields();

  await pressButton('Save call');

  expect(await screen.findByText('Number pending')).toBeOnTheScreen();
});

test('leaves a filled form only after the user confirms discarding it', async () => {
  await renderNewCall();
  await enterText('Complaint', 'Will not start.');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByText('No open calls')).toBeOnTheScreen();
});
