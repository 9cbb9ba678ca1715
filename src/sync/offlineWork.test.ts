import { randomUUID } from 'node:crypto';
import { buildPart, fetchJob, startPhoneWithCall } from '../../dev/testing/phoneFixtures';
import { createPmJob } from '../../dev/testing/pmFixtures';
import { createUser } from '../../dev/testing/testShop';
import { formatJobReference } from '../domain/jobs';
import { startTimer, stopTimer } from './saveOperation';

async function completeCallOffline(phone, { id: jobId }) {
  await phone.disconnectNetwork();
  await startTimer(phone.session, jobId);
  await phone.saveOperation('saveFindings', { jobId, findings: 'Replaced valve' });
  await phone.saveOperation('addPart', buildPart(jobId));
  await stopTimer(phone.session);
  await phone.saveOperation('completeCall', { jobId, findings: 'Replaced valve' });
}

async function createCallOffline({ shop, machine, phone }) {
  const colleague = await createUser(shop.admin, 'Noor Haddad', 'technician');
  const id = randomUUID();
  await phone.disconnectNetwork();
  await phone.saveOperation('createCall', {
    id,
    machineId: machine.id,
    customerName: 'Acme',
    complaint: 'No start',
    priority: 'urgent',
    assigneeId: colleague.id,
  });
  return phone.view.jobs[id];
}

test('an office edit to the complaint does not block an offline completion', async () => {
  const { shop, phone, call } = await startPhoneWithCall();
  await completeCallOffline(phone, call);
  await shop.dispatcher.applyOperation('updateCall', { jobId: call.id, complaint: 'Leaks too' });

  await phone.connectNetwork();

  expect(await fetchJob(shop, call)).toMatchObject({ status: 'completed', complaint: 'Leaks too' });
  expect(phone.state.notices.items).toEqual([]);
});

describe('when the office reassigns a call that was completed offline', () => {
  async function syncConflict() {
    const { shop, phone, call } = await startPhoneWithCall();
    const colleague = await createUser(shop.admin, 'Noor Haddad', 'technician');
    await completeCallOffline(phone, call);
    await shop.dispatcher.applyOperation('assignJob', { jobId: call.id, assigneeId: colleague.id });
    await phone.connectNetwork();
    return { shop, phone, call, colleague };
  }

  test('the new assignee stands and the work is kept', async () => {
    const { shop, call, colleague } = await syncConflict();

    expect(await fetchJob(shop, call)).toMatchObject({
      status: 'assigned',
      assigneeId: colleague.id,
      laborEntries: [{ userId: shop.technician.id }],
      parts: [{ name: 'Holding valve' }],
      notes: [{ kind: 'conflict', text: 'Replaced valve' }],
    });
  });

  test('the technician gets one notice', async () => {
    const { phone, call } = await syncConflict();

    expect(phone.state.notices.items).toMatchObject([
      {
        jobId: call.id,
        title: 'Changed by office',
        body: expect.stringContaining('kept as a note'),
      },
    ]);
  });
});

test('an edit of unsent findings does not overwrite the office findings that they hid', async () => {
  const { shop, phone, call } = await startPhoneWithCall();
  const jobId = call.id;
  await phone.disconnectNetwork();
  await phone.saveOperation('addPart', buildPart(jobId));
  await phone.saveOperation('saveFindings', { jobId, findings: 'Valve' });
  await shop.dispatcher.applyOperation('saveFindings', { jobId, findings: 'From the office' });
  await phone.syncRecords();
  const chooseOutboxFault = jest.fn(() => 'dropRequest').mockReturnValueOnce(null);
  phone.proxy.chooseFault = requestLine =>
    requestLine === 'POST /outbox' ? chooseOutboxFault() : null;
  await phone.syncRecords();

  await phone.saveOperation('saveFindings', { jobId, findings: 'Valve leaks' });
  await phone.connectNetwork();

  expect((await fetchJob(shop, call)).findings).toBe('From the office');
});

test('a call created offline has no number yet', async () => {
  const newCall = await createCallOffline(await startPhoneWithCall());

  expect(formatJobReference(newCall)).toBe('Number pending');
});

test('the creator is told the number of a call that is assigned to a colleague', async () => {
  const fixture = await startPhoneWithCall();
  await createCallOffline(fixture);

  await fixture.phone.connectNetwork();

  expect(fixture.phone.state.notices.items).toMatchObject([
    { title: `Call ${fixture.call.number + 1} created` },
  ]);
});

test('an offline call keeps its part and photo when its assignee has been disabled', async () => {
  const fixture = await startPhoneWithCall();
  const { shop, phone } = fixture;
  const newCall = await createCallOffline(fixture);
  await phone.saveOperation('addPart', buildPart(newCall.id));
  const photoId = await phone.takePhoto(newCall);
  await shop.admin.client.patch(`/users/${newCall.assigneeId}`, { active: false });

  await phone.connectNetwork();
  await phone.waitForUploads();

  expect(await fetchJob(shop, newCall)).toMatchObject({
    status: 'new',
    parts: [{ name: 'Holding valve' }],
    photos: [{ id: photoId }],
  });
});

test('a PM job with photos is completed offline and syncs', async () => {
  const { shop, machine, phone } = await startPhoneWithCall();
  const pmJob = await createPmJob(shop, machine);
  const jobId = pmJob.id;
  const addedItemId = randomUUID();
  await phone.syncRecords();
  await phone.disconnectNetwork();

  await phone.saveOperation('addChecklistItem', { id: addedItemId, jobId, text: 'Grease pins' });
  for (const { id: itemId } of phone.view.jobs[jobId].checklist) {
    await phone.saveOperation('answerChecklistItem', { jobId, itemId, result: 'pass', note: '' });
  }
  await phone.takePhoto(pmJob, addedItemId);
  await phone.saveOperation('recordReading', {
    id: randomUUID(),
    machineId: machine.id,
    hours: 760,
    sourceJobId: jobId,
  });
  await phone.saveOperation('completePmJob', { jobId });
  await phone.connectNetwork();
  await phone.waitForUploads();

  expect(await fetchJob(shop, pmJob)).toMatchObject({
    status: 'completed',
    readings: [{ hours: 760 }],
    photos: [{ checklistItemId: addedItemId }],
  });
});
