import { randomUUID } from 'node:crypto';
import { CAPTIVE_PORTAL_PAGE } from '../../dev/testing/FaultProxy';
import { buildPart, startPhone, startPhoneWithCall } from '../../dev/testing/phoneFixtures';
import { createSchedule } from '../../dev/testing/pmFixtures';
import { buildMachine } from '../../dev/testing/recordBuilders';
import { createUser } from '../../dev/testing/testShop';
import { fetchSyncPage } from '../api/sync';
import { selectListedJobs, selectMyWork } from '../redux/records/jobSelectors';
import { selectSyncStatus } from '../redux/status/selectors';
import { jobScreenOpened } from '../redux/status/slice';
import { startTimer } from './saveOperation';

async function reassignCall({ shop, phone, call }) {
  const colleague = await createUser(shop.admin, 'Noor Haddad', 'technician');
  await phone.syncRecords();
  await shop.dispatcher.applyOperation('assignJob', { jobId: call.id, assigneeId: colleague.id });
  await phone.syncRecords();
}

function saveRejectedPart({ phone, call }) {
  return phone.saveOperation('addPart', buildPart(call.id, { quantity: 0 }));
}

test('a reassigned job is deleted from the phone', async () => {
  const fixture = await startPhoneWithCall();

  await reassignCall(fixture);

  expect(fixture.phone.state.records.jobs).toEqual({});
});

test.each([
  ['unsent work', saveRejectedPart],
  ['a running timer', ({ phone, call }) => startTimer(phone.session, call.id)],
  ['an open screen', ({ phone, call }) => phone.session.store.dispatch(jobScreenOpened(call.id))],
])('a reassigned job with %s leaves the lists but stays stored', async (_, arrange) => {
  const fixture = await startPhoneWithCall();
  await arrange(fixture);

  await reassignCall(fixture);

  expect(selectListedJobs(fixture.phone.state)).toEqual([]);
  expect(fixture.phone.view.jobs[fixture.call.id]).toBeDefined();
});

test('an expired cursor replaces the cache', async () => {
  const { shop } = await startPhoneWithCall();
  const phone = await startPhone(shop.dispatcher);
  await shop.admin.client.patch(`/users/${shop.dispatcher.id}`, { role: 'technician' });

  await phone.syncRecords();

  expect(phone.state.records.jobs).toEqual({});
});

test('an expired cursor keeps the outbox', async () => {
  const fixture = await startPhoneWithCall();
  const { shop, phone } = fixture;
  await saveRejectedPart(fixture);
  await shop.admin.client.patch(`/users/${shop.technician.id}`, { role: 'dispatcher' });

  await phone.syncRecords();

  expect(phone.view.users[shop.technician.id].role).toBe('dispatcher');
  expect(selectListedJobs(phone.state)).toMatchObject([{ parts: [{ quantity: 0 }] }]);
});

test('a pull continues while the server has more pages', async () => {
  const { shop, phone } = await startPhoneWithCall();
  const page = await fetchSyncPage(shop.technician.client, null);
  const responses = [buildMachine(), buildMachine()].map(machine => ({
    status: 200,
    body: JSON.stringify({
      ...page,
      hasMore: true,
      changes: { ...page.changes, machines: [machine] },
    }),
  }));
  phone.proxy.chooseFault = requestLine =>
    (requestLine === 'GET /sync' && responses.shift()) || null;

  await phone.syncRecords();

  expect(Object.keys(phone.view.machines)).toHaveLength(3);
});

test('a reading past the interval brings a PM job into My Work', async () => {
  const { shop, machine, phone } = await startPhoneWithCall();
  await createSchedule(shop, machine);

  await phone.saveOperation('recordReading', {
    id: randomUUID(),
    machineId: machine.id,
    hours: 760,
  });
  await phone.syncRecords();

  expect(selectMyWork(phone.state, '2026-03-02').pmJobs).toMatchObject([{ dueHours: 750 }]);
});

test.each([
  ['offline', false, 'dropRequest'],
  ['unreachable', true, CAPTIVE_PORTAL_PAGE],
  ['online', false, null],
])(
  'connectivity is %s when the network reports %p and requests meet %j',
  async (expected, isConnected, fault) => {
    const { phone } = await startPhoneWithCall();
    phone.proxy.chooseFault = () => fault;
    phone.device.networkStatus.setConnected(isConnected);

    await phone.syncRecords();

    expect(selectSyncStatus(phone.state).connectivity).toBe(expected);
  },
);
