import {
  buildPart,
  failStorageAccess,
  fetchJob,
  startPhoneWithCall,
} from '../../dev/testing/phoneFixtures';
import { buildMachine } from '../../dev/testing/recordBuilders';
import { waitUntil } from '../../dev/testing/TestPhone';
import { fetchSyncPage } from '../api/sync';
import { getErrorMessage } from '../domain/errorMessages';
import { pageReceived } from '../redux/actions';
import { selectOperations } from '../redux/outbox/selectors';
import { selectRunningTimer } from '../redux/records/jobSelectors';
import { createAppStore } from '../redux/store';
import { startTimer } from './saveOperation';

async function startOfflinePhoneWithPart() {
  const fixture = await startPhoneWithCall();
  await fixture.phone.disconnectNetwork();
  await fixture.phone.saveOperation('addPart', buildPart(fixture.call.id));
  return fixture;
}

test('a 10 MB cache, queued operations and a running timer survive a restart', async () => {
  const { shop, phone, call } = await startOfflinePhoneWithPart();
  const page = await fetchSyncPage(shop.technician.client, null);
  page.changes.machines = Array.from({ length: 5_000 }, () =>
    buildMachine({ description: 'x'.repeat(2_000) }),
  );
  phone.session.store.dispatch(pageReceived({ page, isFirstPage: false }));
  await startTimer(phone.session, call.id);
  await phone.saveOperation('saveFindings', { jobId: call.id, findings: 'Valve leaks' });
  const summarizeState = ({ state }) => ({
    machineCount: Object.keys(state.records.machines).length,
    ops: selectOperations(state).map(({ op }) => op),
    timerJobId: selectRunningTimer(state).job.id,
  });

  await phone.restartApp();

  expect(summarizeState(phone)).toEqual({
    machineCount: 5_001,
    ops: ['addPart', 'startTimer', 'saveFindings'],
    timerJobId: call.id,
  });
});

test('a failed read at startup asks for a retry', async () => {
  const { phone } = await startOfflinePhoneWithPart();
  phone.device.storage.beforeRead = failStorageAccess;

  await phone.restartApp();

  expect(phone.runtime.getState()).toEqual({ status: 'loadFailed' });
});

test('a retry after a failed read finds the outbox intact', async () => {
  const { phone, call } = await startOfflinePhoneWithPart();
  phone.device.storage.beforeRead = jest.fn().mockImplementationOnce(failStorageAccess);
  await phone.restartApp();

  await phone.runtime.retryStartup();

  expect(phone.view.jobs[call.id].parts).toHaveLength(1);
});

test('a read that takes 10 seconds loads the outbox', async () => {
  const { phone } = await startOfflinePhoneWithPart();
  const { storage } = phone.device;
  await phone.runtime.stopRuntime();
  storage.beforeRead = () => new Promise(resolve => setTimeout(resolve, 10_000));

  jest.useFakeTimers();
  const loadingStore = createAppStore(storage, phone.state.user);
  await jest.advanceTimersByTimeAsync(30_000);
  jest.useRealTimers();

  expect(selectOperations((await loadingStore).getState())).toHaveLength(1);
});

test('an edit is not shown until its write has ended', async () => {
  const { phone, call } = await startPhoneWithCall();
  let partsDuringWrite;
  phone.device.storage.beforeWrite = () => {
    partsDuringWrite = phone.view.jobs[call.id].parts;
  };

  await phone.saveOperation('addPart', buildPart(call.id));

  expect(partsDuringWrite).toEqual([]);
  expect(phone.view.jobs[call.id].parts).toHaveLength(1);
});

test('a failed write is reported as not saved', async () => {
  const { phone, call } = await startPhoneWithCall();
  phone.device.storage.beforeWrite = failStorageAccess;

  const message = await phone.saveOperation('addPart', buildPart(call.id)).catch(getErrorMessage);

  expect(message).toMatch(/^Not saved/);
});

test('an edit whose write failed is never sent', async () => {
  const { shop, phone, call } = await startPhoneWithCall();
  phone.device.storage.beforeWrite = failStorageAccess;
  await phone.saveOperation('addPart', buildPart(call.id, { name: 'Unsaved' })).catch(() => {});
  phone.device.storage.beforeWrite = () => {};

  await phone.saveOperation('addPart', buildPart(call.id, { name: 'Saved' }));
  await phone.restartApp();
  await phone.syncRecords();

  expect((await fetchJob(shop, call)).parts).toMatchObject([{ name: 'Saved' }]);
});

test('an operation whose response was never stored is applied once after a restart', async () => {
  const { shop, phone, call } = await startOfflinePhoneWithPart();
  phone.device.storage.beforeWrite = failStorageAccess;
  await phone.connectNetwork();
  phone.proxy.requestLines.length = 0;

  await phone.restartApp();
  await phone.syncRecords();

  expect(phone.proxy.requestLines).toContain('POST /outbox');
  expect((await fetchJob(shop, call)).parts).toHaveLength(1);
});

test('pulled records are stored without an edit', async () => {
  const { phone, call } = await startPhoneWithCall();
  await phone.disconnectNetwork();
  await waitUntil(() => phone.hasStoredText(call.id));

  await phone.restartApp();

  expect(phone.view.jobs[call.id]).toEqual(call);
});
