import { WebSocket } from 'ws';
import {
  createCall,
  createMachine,
  createTestShop,
  getTestServerUrl,
} from '../../dev/testing/testShop';
import { WebSocketPushGateway } from './WebSocketPushGateway';

let shop;
let machine;
let credentials;
let disconnect;

beforeEach(async () => {
  shop = await createTestShop();
  machine = await createMachine(shop);
  const { client, email, password } = shop.technician;
  const { accessToken } = (await client.post('/auth/login', { email, password })).data;
  credentials = {
    getAccessToken: jest.fn(async () => accessToken),
    refreshAccessToken: jest.fn(async () => {}),
  };
});

afterEach(() => disconnect());

function connectGateway() {
  const gateway = new WebSocketPushGateway({
    apiBaseUrl: getTestServerUrl(),
    WebSocket,
    requestPermission: async () => 'granted',
  });
  gateway.register('phone-1');
  disconnect = gateway.connect(credentials);
  return gateway;
}

function waitForMessage(gateway, type) {
  return new Promise(resolve =>
    gateway.onMessage(async message => message.type === type && resolve(message)),
  );
}

test('an assignment reaches the connected technician', async () => {
  const gateway = connectGateway();
  await waitForMessage(gateway, 'sync_required');

  const [message, call] = await Promise.all([
    waitForMessage(gateway, 'notification'),
    createCall(shop, machine),
  ]);

  expect(message.notification).toMatchObject({ kind: 'assignment', jobId: call.id });
});

test('a notification whose handler fails is delivered again on the next connection', async () => {
  await createCall(shop, machine);
  const gateway = connectGateway();
  gateway.onMessage(() => Promise.reject(new Error('display failed')));
  const firstMessage = await waitForMessage(gateway, 'notification');
  await new Promise(setImmediate);
  disconnect();

  expect(await waitForMessage(connectGateway(), 'notification')).toEqual(firstMessage);
});

test('a rejected access token is refreshed before reconnecting', async () => {
  credentials.getAccessToken.mockResolvedValueOnce('expired');

  await waitForMessage(connectGateway(), 'sync_required');

  expect(credentials.refreshAccessToken).toHaveBeenCalledTimes(1);
});
