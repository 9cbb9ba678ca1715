import { randomUUID } from 'node:crypto';
import { CAPTIVE_PORTAL_PAGE } from '../../dev/testing/FaultProxy';
import {
  buildApiFault,
  buildPart,
  fetchJob,
  startPhoneWithCall,
} from '../../dev/testing/phoneFixtures';
import { waitUntil } from '../../dev/testing/TestPhone';
import { createCall } from '../../dev/testing/testShop';
import { selectSyncMarker, selectSyncStatus } from '../redux/status/selectors';
import { selectUnsyncedItems } from '../redux/status/unsyncedItems';
import { discardItem, retryItem } from './failedWork';

function injectOutboxFault(phone, fault) {
  phone.proxy.chooseFault = requestLine => (requestLine === 'POST /outbox' ? fault : null);
}

test.each([
  ['no response', 'dropRequest'],
  ['408', buildApiFault(408, 'request_timeout')],
  ['429', buildApiFault(429, 'rate_limited')],
  ['500', buildApiFault(500, 'internal_error')],
  ['501', buildApiFault(501, 'unknown_operation')],
  ['a captive portal page', CAPTIVE_PORTAL_PAGE],
  ['foreign JSON', { status: 200, body: '{"ok":true}' }],
  ['a proxy’s 401', { status: 401, body: 'Unauthorized' }],
  ['a proxy’s 403', { status: 403, body: 'Forbidden' }],
  ['a proxy’s 409', { status: 409, body: 'Conflict' }],
])('an operation stays pending after %s', async (_, fault) => {
  const { phone, call } = await startPhoneWithCall();
  const part = buildPart(call.id);
  injectOutboxFault(phone, fault);

  await phone.saveOperation('addPart', part);
  await phone.syncRecords();

  expect(selectSyncMarker(phone.state, part.id)).toBe('pending');
});

test('an operation whose response is lost is retried unprompted and applied once', async () => {
  const { shop, phone, call } = await startPhoneWithCall();
  injectOutboxFault(phone, 'dropResponse');
  await phone.saveOperation('addPart', buildPart(call.id));
  await phone.syncRecords();

  injectOutboxFault(phone, null);
  await waitUntil(() => selectSyncStatus(phone.state).unsyncedCount === 0);

  expect((await fetchJob(shop, call)).parts).toHaveLength(1);
});

test('new work arrives while the server fails on an operation', async () => {
  const { shop, machine, phone, call } = await startPhoneWithCall();
  injectOutboxFault(phone, buildApiFault(500, 'internal_error'));
  await phone.saveOperation('addPart', buildPart(call.id));
  const newCall = await createCall(shop, machine);

  await phone.syncRecords();

  expect(phone.view.jobs[newCall.id]).toEqual(newCall);
});

test('a pending operation cannot be discarded', async () => {
  const { phone, call } = await startPhoneWithCall();
  await phone.disconnectNetwork();
  await phone.saveOperation('addPart', buildPart(call.id));

  await discardItem(phone.session, selectUnsyncedItems(phone.state)[0].id);

  expect(selectUnsyncedItems(phone.state)).toHaveLength(1);
});

test('Retry sends a rejected operation again', async () => {
  const { shop, phone, call } = await startPhoneWithCall();
  injectOutboxFault(phone, buildApiFault(403, 'forbidden'));
  await phone.saveOperation('addPart', buildPart(call.id));
  await phone.syncRecords();
  await phone.connectNetwork();

  await retryItem(phone.session, selectUnsyncedItems(phone.state)[0].id);
  await phone.syncRecords();

  expect((await fetchJob(shop, call)).parts).toHaveLength(1);
});

test('a call waits for the rejected operation that creates its machine', async () => {
  const { phone } = await startPhoneWithCall();
  const machineId = randomUUID();
  const names = { unitNumber: 'U-200', serial: '', make: '', model: '', description: '' };

  await phone.saveOperation('createMachine', { id: machineId, ...names });
  await phone.saveOperation('createCall', {
    id: randomUUID(),
    machineId,
    customerName: 'Acme',
    complaint: 'Leak',
    priority: 'low',
  });
  await phone.syncRecords();

  expect(selectUnsyncedItems(phone.state)).toMatchObject([{ state: 'failed' }, { state: 'held' }]);
});

describe('after a rejection', () => {
  async function startPhoneWithRejectedPart() {
    const fixture = await startPhoneWithCall();
    const { phone, call } = fixture;
    await phone.saveOperation('addPart', buildPart(call.id, { name: 'Seal', quantity: 0 }));
    await phone.saveOperation('addPart', buildPart(call.id, { name: 'Hose' }));
    await phone.syncRecords();
    return fixture;
  }

  test('the operation is listed with its content and the reason', async () => {
    const { phone, call } = await startPhoneWithRejectedPart();

    expect(selectUnsyncedItems(phone.state)[0]).toMatchObject({
      title: 'Part added',
      reference: `Call ${call.number} · U-104`,
      detail: 'Seal · 0 ea',
      state: 'failed',
      errorMessage: 'This number is outside the allowed range.',
    });
  });

  test('a later operation on the same job is held', async () => {
    const { phone } = await startPhoneWithRejectedPart();

    expect(selectUnsyncedItems(phone.state)[1].state).toBe('held');
  });

  test('an operation on another job is sent', async () => {
    const { shop, machine, phone } = await startPhoneWithRejectedPart();
    const otherCall = await createCall(shop, machine);

    await phone.saveOperation('addPart', buildPart(otherCall.id));
    await phone.syncRecords();

    expect((await fetchJob(shop, otherCall)).parts).toHaveLength(1);
  });

  test('Discard releases the held operation', async () => {
    const { shop, phone, call } = await startPhoneWithRejectedPart();

    await discardItem(phone.session, selectUnsyncedItems(phone.state)[0].id);
    await phone.syncRecords();

    expect((await fetchJob(shop, call)).parts).toMatchObject([{ name: 'Hose' }]);
  });
});
