import { act } from '@testing-library/react-native';
import { failStorageAccess, fetchJob, startPhoneWithCall } from '../../dev/testing/phoneFixtures';
import { createPmJob } from '../../dev/testing/pmFixtures';
import { renderPhoneHook } from '../../dev/testing/renderPhoneHook';
import { waitUntil } from '../../dev/testing/TestPhone';
import { selectFindingsText } from '../redux/drafts/selectors';
import { selectOperations } from '../redux/outbox/selectors';
import {
  useCallCompletion,
  useChecklistItemDraft,
  useFindingsDraft,
  useJobDetail,
  useJobPhotos,
  useMyWork,
  useRunningTimer,
  useSyncStatus,
} from '.';

/** Returns the hook's first result. Its functions keep working after the unmount. */
function getHookResult(phone, useHook) {
  const { result, unmount } = renderPhoneHook(phone, useHook);
  unmount();
  return result.current;
}

async function typeFindingsOffline() {
  const fixture = await startPhoneWithCall();
  await fixture.phone.disconnectNetwork();
  const draft = getHookResult(fixture.phone, () => useFindingsDraft(fixture.call.id));
  draft.setText('Valve');
  draft.setText('Valve leaks');
  return { ...fixture, draft };
}

test('a keystroke in findings re-renders only its field', async () => {
  const { phone, call } = await startPhoneWithCall();
  const useScreen = jest.fn(() => [
    useJobPhotos(useJobDetail(call.id).job),
    useCallCompletion(call.id),
    useMyWork(),
    useRunningTimer(),
    useSyncStatus(),
  ]);
  renderPhoneHook(phone, useScreen);
  const field = renderPhoneHook(phone, () => useFindingsDraft(call.id));
  useScreen.mockClear();

  act(() => field.result.current.setText('V'));

  expect(field.result.current.text).toBe('V');
  expect(useScreen).not.toHaveBeenCalled();
});

test('blur queues the typed text as one operation', async () => {
  const { phone, draft } = await typeFindingsOffline();

  await Promise.all([draft.saveText(), draft.saveText()]);

  expect(selectOperations(phone.state)).toMatchObject([{ payload: { findings: 'Valve leaks' } }]);
});

test('leaving the app queues the typed text', async () => {
  const { phone, call } = await typeFindingsOffline();

  phone.device.appLifecycle.setForeground(false);
  await phone.syncRecords();

  expect(phone.view.jobs[call.id].findings).toBe('Valve leaks');
});

test('text that was never blurred reaches the server after a restart', async () => {
  const { shop, phone, call } = await typeFindingsOffline();
  await waitUntil(() => phone.hasStoredText('Valve leaks'));

  await phone.restartApp();
  await phone.connectNetwork();

  expect((await fetchJob(shop, call)).findings).toBe('Valve leaks');
});

test('text typed during a save stays in the field', async () => {
  const { phone, call, draft } = await typeFindingsOffline();
  phone.device.storage.beforeWrite = jest
    .fn()
    .mockImplementationOnce(() => draft.setText('Valve leaks oil'));

  await draft.saveText();

  expect(selectFindingsText(phone.state, call.id)).toBe('Valve leaks oil');
});

test('text stays in the field after a failed save', async () => {
  const { phone, call, draft } = await typeFindingsOffline();
  phone.device.storage.beforeWrite = failStorageAccess;

  await draft.saveText().catch(() => {});

  expect(selectFindingsText(phone.state, call.id)).toBe('Valve leaks');
});

test('completion includes text that is still being typed', async () => {
  const { shop, phone, call } = await typeFindingsOffline();

  await getHookResult(phone, () => useCallCompletion(call.id)).completeCall();
  await phone.connectNetwork();

  expect(await fetchJob(shop, call)).toMatchObject({
    status: 'completed',
    findings: 'Valve leaks',
  });
});

test('a checklist result keeps the note that is being typed', async () => {
  const { shop, machine, phone } = await startPhoneWithCall();
  const pmJob = await createPmJob(shop, machine);
  await phone.syncRecords();
  const useItemDraft = () => useChecklistItemDraft(pmJob.checklist[0]);
  getHookResult(phone, useItemDraft).setText('Chafed');

  await getHookResult(phone, useItemDraft).saveResult('fail');
  await phone.syncRecords();

  expect((await fetchJob(shop, pmJob)).checklist[0]).toMatchObject({
    result: 'fail',
    note: 'Chafed',
  });
});
