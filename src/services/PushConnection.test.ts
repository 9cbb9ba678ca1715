import { PushConnection } from './PushConnection';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openConnection() {
  const sockets = [];
  const createSocket = () => {
    sockets.push({ send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  };
  const credentials = { getAccessToken: async () => 'access', refreshAccessToken: jest.fn() };
  const connection = new PushConnection(createSocket, credentials, () => {});
  await connection.open();
  const receiveMessage = type => sockets.at(-1).onmessage({ data: JSON.stringify({ type }) });
  return { connection, credentials, sockets, receiveMessage };
}

test('an unanswered ping replaces the socket', async () => {
  const { sockets, receiveMessage } = await openConnection();
  receiveMessage('ready');
  await jest.advanceTimersByTimeAsync(36_000);
  expect(sockets).toHaveLength(2);
  expect(sockets[0].close).toHaveBeenCalled();
});

test('an answered ping keeps the socket', async () => {
  const { sockets, receiveMessage } = await openConnection();
  receiveMessage('ready');
  await jest.advanceTimersByTimeAsync(25_000);
  receiveMessage('pong');
  await jest.advanceTimersByTimeAsync(20_000);
  expect(sockets).toHaveLength(1);
});

test('a handshake that times out is retried', async () => {
  const { sockets } = await openConnection();
  await jest.advanceTimersByTimeAsync(11_000);
  expect(sockets).toHaveLength(2);
});

test('the reconnect delay doubles up to 20 seconds', async () => {
  const { sockets } = await openConnection();
  for (const maxDelayMs of [1_000, 2_000, 4_000, 8_000, 16_000, 20_000, 20_000]) {
    const closeTime = Date.now();
    sockets.at(-1).onclose({ code: 1006 });
    await jest.advanceTimersToNextTimerAsync();
    expect(Date.now() - closeTime).toBeGreaterThanOrEqual(maxDelayMs / 2);
    expect(Date.now() - closeTime).toBeLessThanOrEqual(maxDelayMs);
  }
});

test('a failed token refresh does not stop reconnection', async () => {
  const { sockets, credentials } = await openConnection();
  credentials.refreshAccessToken.mockRejectedValue(new Error('Network Error'));
  sockets[0].onclose({ code: 4401 });
  await jest.advanceTimersByTimeAsync(1_000);
  expect(sockets).toHaveLength(2);
});

test('a closed connection does not reconnect', async () => {
  const { connection, sockets } = await openConnection();
  sockets[0].onclose({ code: 1006 });
  connection.close();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(sockets).toHaveLength(1);
});
