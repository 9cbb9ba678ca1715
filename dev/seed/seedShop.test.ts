import { getTestServerUrl } from '../testing/testShop';
import { seedShop } from './seedShop';

test('the sample shop has a call in every status', async () => {
  const { dispatcher } = await seedShop(getTestServerUrl(), process.env.TEST_DATABASE_URL);

  const { data } = await dispatcher.client.get('/sync');

  expect(new Set(data.changes.calls.map(call => call.status))).toEqual(
    new Set(['new', 'assigned', 'in_progress', 'on_hold', 'completed', 'cancelled']),
  );
}, 180_000);
