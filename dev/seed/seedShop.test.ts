import { formatISO } from 'date-fns';
import type { ApiUser } from '../api/apiUser';
import { getTestServerUrl } from '../testing/testShop';
import { seedShop } from './seedShop';

let dispatcher: ApiUser;

beforeAll(async () => {
  ({ dispatcher } = await seedShop(getTestServerUrl(), process.env.TEST_DATABASE_URL));
}, 300_000);

test('the sample shop has a call in every status', async () => {
  const { data } = await dispatcher.client.get('/sync');

  expect(new Set(data.changes.calls.map(call => call.status))).toEqual(
    new Set(['new', 'assigned', 'in_progress', 'on_hold', 'completed', 'cancelled']),
  );
});

test.each(['currentCents', 'days1To30Cents', 'days31To60Cents', 'days61To90Cents', 'over90Cents'])(
  'the sample shop has receivables in %s',
  async bucket => {
    const asOf = formatISO(new Date(), { representation: 'date' });

    const { data } = await dispatcher.client.get('/aging', { params: { asOf } });

    expect(data.totals[bucket]).toBeGreaterThan(0);
  },
);
