import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { buildApiFault, fetchJob, startPhoneWithCall } from '../../dev/testing/phoneFixtures';
import { createCall } from '../../dev/testing/testShop';
import { selectOperations } from '../redux/outbox/selectors';
import { selectRunningTimer } from '../redux/records/jobSelectors';
import { discardItem } from './failedWork';
import { startTimer, stopTimer } from './saveOperation';

/** Sets the clock so that the real present is just under 180 minutes ahead of it. */
function rewindClock(phone) {
  phone.device.clock.offsetMs = -179 * millisecondsInMinute;
}

test('a double tap on Start opens one labor entry', async () => {
  const { phone, call } = await startPhoneWithCall();

  await Promise.all([startTimer(phone.session, call.id), startTimer(phone.session, call.id)]);

  expect(phone.view.jobs[call.id].laborEntries).toHaveLength(1);
});

test('starting a second timer stops the first', async () => {
  const { shop, machine, phone, call } = await startPhoneWithCall();
  const secondCall = await createCall(shop, machine);
  await phone.syncRecords();
  await phone.disconnectNetwork();
  await startTimer(phone.session, call.id);

  await startTimer(phone.session, secondCall.id);

  expect(phone.view.jobs[call.id].laborEntries[0].endAt).not.toBeNull();
  expect(selectRunningTimer(phone.state).job.id).toBe(secondCall.id);
});

test('putting a call on hold queues stopTimer first', async () => {
  const { phone, call } = await startPhoneWithCall();
  await phone.disconnectNetwork();
  await startTimer(phone.session, call.id);

  await phone.saveOperation('holdCall', { jobId: call.id, reason: 'Waiting for parts' });

  expect(selectOperations(phone.state).map(({ op }) => op)).toEqual([
    'startTimer',
    'stopTimer',
    'holdCall',
  ]);
});

test('three hours timed offline on a clock that is a day ahead are 180 minutes', async () => {
  const { shop, phone, call } = await startPhoneWithCall();
  await phone.disconnectNetwork();
  phone.device.clock.offsetMs = millisecondsInDay;
  await startTimer(phone.session, call.id);
  phone.device.clock.offsetMs += 179.1 * millisecondsInMinute;
  await stopTimer(phone.session);

  await phone.connectNetwork();

  expect((await fetchJob(shop, call)).laborEntries).toMatchObject([{ minutes: 180 }]);
});

test('a pull corrects the times of a phone whose clock is a day behind', async () => {
  const { phone, call } = await startPhoneWithCall();
  phone.device.clock.offsetMs = -millisecondsInDay;
  await phone.syncRecords();

  await startTimer(phone.session, call.id);

  const errorMs = Date.parse(selectRunningTimer(phone.state).entry.startAt) - Date.now();
  expect(errorMs / millisecondsInDay).toBeCloseTo(0);
});

test('a timer started offline keeps its time when the office has cancelled the call', async () => {
  const { shop, phone, call } = await startPhoneWithCall();
  await phone.disconnectNetwork();
  rewindClock(phone);
  await startTimer(phone.session, call.id);
  await shop.dispatcher.applyOperation('cancelJob', { jobId: call.id, reason: '' });
  phone.device.clock.offsetMs = 0;

  await phone.connectNetwork();

  expect((await fetchJob(shop, call)).laborEntries).toMatchObject([{ minutes: 180 }]);
});

test('a timer that the office stopped hours ago ends when the phone learns of it', async () => {
  const { shop, phone, call } = await startPhoneWithCall();
  await phone.disconnectNetwork();
  rewindClock(phone);
  await startTimer(phone.session, call.id);
  phone.device.clock.offsetMs = 0;
  await phone.connectNetwork();
  const cancelledAt = new Date(Date.now() - 120 * millisecondsInMinute);
  await shop.dispatcher.applyOperation('cancelJob', { jobId: call.id, reason: '' }, cancelledAt);

  await phone.syncRecords();
  await phone.syncRecords();

  expect((await fetchJob(shop, call)).laborEntries).toMatchObject([{ minutes: 180 }]);
});

test('a timer that the office has just stopped keeps the office’s end', async () => {
  const { shop, phone, call } = await startPhoneWithCall();
  await startTimer(phone.session, call.id);
  await phone.syncRecords();
  const { calls } = await shop.dispatcher.applyOperation('cancelJob', {
    jobId: call.id,
    reason: '',
  });

  await phone.syncRecords();

  expect(phone.view.jobs[call.id].laborEntries).toEqual(calls[0].laborEntries);
});

test('discarding the stop of a job that the server lacks leaves no timer running', async () => {
  const { phone, call } = await startPhoneWithCall();
  await startTimer(phone.session, call.id);
  await phone.syncRecords();
  phone.proxy.chooseFault = () => buildApiFault(404, 'not_found');
  await stopTimer(phone.session);
  await phone.syncRecords();

  await discardItem(phone.session, selectOperations(phone.state)[0].id);

  expect(selectRunningTimer(phone.state)).toBeNull();
});
