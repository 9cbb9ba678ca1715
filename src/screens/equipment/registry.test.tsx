import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { enterText, pressButton, renderApp, scanBarcode } from '../../../dev/testing/renderApp';
import { renderMachineDetail } from '../../../dev/testing/renderMachineDetail';
import { createTestShop } from '../../../dev/testing/testShop';

const SEARCH_LABEL = 'Unit, serial, make, model';

async function renderEquipment(role) {
  const rendered = await renderMachineDetail(role);
  await pressButton('Back');
  return rendered;
}

async function saveMachine() {
  await pressButton('Save machine');
  await screen.findByText('Machine saved');
}

test('opens the machine whose label is scanned', async () => {
  await renderEquipment('technician');

  await pressButton('Scan label');
  await scanBarcode(' u-104 ');

  expect(await screen.findByRole('heading', { name: 'U-104' })).toBeOnTheScreen();
});

test('does not offer a technician to create a machine', async () => {
  await renderEquipment('technician');

  await enterText(SEARCH_LABEL, 'u-900');
  await screen.findByText('No machine found');

  expect(
    screen.queryByRole('button', { name: /Create machine|New Machine/ }),
  ).not.toBeOnTheScreen();
});

test('creates a machine from a failed search', async () => {
  const { syncShop } = await renderEquipment('dispatcher');

  await enterText(SEARCH_LABEL, 'u-900');
  await pressButton('Create machine');
  await enterText('Year', '2019');
  await saveMachine();

  expect((await syncShop()).machines).toContainEqual(
    expect.objectContaining({ unitNumber: 'U-900', year: 2019 }),
  );
});

test('returns to New Call with the machine created from its lookup', async () => {
  await renderApp((await createTestShop()).dispatcher);
  await pressButton('New Call');
  await enterText('Unit number or serial', 'U-900');

  await pressButton('Create machine');
  await enterText('Description', 'Light tower');
  await saveMachine();

  expect(await screen.findByText('U-900 · Light tower')).toBeOnTheScreen();
});

test('names a unit number that is taken in another case', async () => {
  await renderEquipment('dispatcher');

  await pressButton('New Machine');
  await enterText('Unit number', 'u-104');
  await pressButton('Save machine');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Another machine already has unit number u-104.',
  );
});

test('suggests a unit number for a customer’s machine', async () => {
  const { shop, phone } = await renderEquipment('dispatcher');
  const customer = { id: randomUUID(), name: 'Harbor Steel', contacts: [], sites: [] };
  await shop.dispatcher.applyOperation('saveCustomer', customer);
  await phone.syncRecords();

  await pressButton('New Machine');
  await enterText('Owner (optional)', 'harb');
  await pressButton('Harbor Steel');

  expect(await screen.findByDisplayValue('C-0001')).toBeOnTheScreen();
});

test('keeps a field that someone else edited while the form was open', async () => {
  const { shop, machine, syncShop } = await renderMachineDetail('dispatcher');
  await pressButton('Edit');
  await enterText('Model', 'Z-45 XC');

  await shop.admin.applyOperation('updateMachine', { machineId: machine.id, serial: 'Z-NEW' });
  await saveMachine();

  expect((await syncShop()).machines).toMatchObject([{ model: 'Z-45 XC', serial: 'Z-NEW' }]);
});

test('retires a machine', async () => {
  const { syncShop } = await renderMachineDetail('dispatcher');

  await pressButton('Edit');
  await pressButton('Retire machine');
  await pressButton('Retire');
  await screen.findByRole('button', { name: 'Return to fleet' });

  expect((await syncShop()).machines).toMatchObject([{ status: 'retired' }]);
});
