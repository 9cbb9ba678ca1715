import { fireEvent, screen } from '@testing-library/react-native';
import { WebSocket } from 'ws';
import { createFakeDevice } from '../../../dev/standIns/fakeDevice';
import { createCallFixture } from '../../../dev/testing/callFixtures';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';
import { renderCallDetail } from '../../../dev/testing/renderCallDetail';
import { waitUntil } from '../../../dev/testing/TestPhone';
import { createCall, createMachine, createTestShop } from '../../../dev/testing/testShop';
import { WebSocketPushGateway } from '../../services/WebSocketPushGateway';

async function assignCallToConnectedPhone() {
  const shop = await createTestShop();
  const pushGateway = new WebSocketPushGateway({
    apiBaseUrl: process.env.TEST_SERVER_URL,
    WebSocket,
    requestPermission: async () => 'granted',
  });
  const phone = await renderApp(shop.technician, { ...createFakeDevice(), pushGateway });
  const call = await createCall(shop, await createMachine(shop));
  return { phone, call };
}

test('says that no work is assigned to a technician without calls', async () => {
  const { shop } = await createCallFixture({ assigneeId: null });

  await renderApp(shop.technician);

  expect(await screen.findByText('No work assigned')).toBeOnTheScreen();
});

test('displays a notification when a call is assigned', async () => {
  const { phone, call } = await assignCallToConnectedPhone();
  const { displayed } = phone.device.localNotifications;

  await waitUntil(() => displayed.length > 0);

  expect(displayed).toMatchObject([{ jobId: call.id, body: expect.stringContaining('U-104') }]);
});

test('lists a newly assigned call without a refresh', async () => {
  await assignCallToConnectedPhone();

  expect(await screen.findByText('Call 1')).toBeOnTheScreen();
});

test('shows the number, status, machine, customer and age of a call', async () => {
  const { shop } = await createCallFixture();

  await renderApp(shop.technician);

  expect(await screen.findByRole('button', { name: 'Call 1' })).toHaveTextContent(
    /Call 1.*Assigned.*U-104 45 ft articulating boom lift.*Ridgeway Builders.*\d min/,
  );
});

test('lists an urgent call above an older normal one', async () => {
  const { shop, machine } = await createCallFixture();
  await createCall(shop, machine, { priority: 'urgent' });

  await renderApp(shop.technician);

  const references = await screen.findAllByText(/^Call \d$/);
  expect(references.map(reference => reference.props.children)).toEqual(['Call 2', 'Call 1']);
});

test('loads new work on pull to refresh', async () => {
  const shop = await createTestShop();
  await renderApp(shop.technician);
  const emptyState = await screen.findByText('No work assigned');
  await createCall(shop, await createMachine(shop));

  fireEvent(emptyState, 'refresh');

  expect(await screen.findByText('Call 1')).toBeOnTheScreen();
});

test('shows the running timer with its call and unit', async () => {
  await renderCallDetail();

  await pressButton('Start timer');
  await pressButton('Back');

  expect(await screen.findByText('Call 1 · U-104')).toBeOnTheScreen();
});

test('counts unsent changes in a badge', async () => {
  const { phone } = await renderCallDetail();
  await phone.disconnectNetwork();

  await pressButton('Start timer');
  await pressButton('Back');

  expect(await screen.findByText('1 unsynced')).toBeOnTheScreen();
});

test('shows a banner while offline', async () => {
  const shop = await createTestShop();
  const phone = await renderApp(shop.technician);

  await phone.disconnectNetwork();

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

test('shows a banner when the notification permission is denied', async () => {
  const shop = await createTestShop();
  const device = createFakeDevice();
  device.pushGateway.denyPermission();

  await renderApp(shop.technician, device);

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
});

test('keeps a completed call under recently closed work', async () => {
  const { shop, call } = await createCallFixture();
  await shop.technician.applyOperation('completeCall', { jobId: call.id, findings: 'Repaired.' });
  await renderApp(shop.technician);

  await pressButton('Recently closed');

  expect(await screen.findByRole('button', { name: 'Call 1' })).toHaveTextContent(/Completed/);
});
