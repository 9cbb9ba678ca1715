import { act, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { startPhoneWithCall } from '../../dev/testing/phoneFixtures';
import { renderPhoneHook } from '../../dev/testing/renderPhoneHook';
import { waitUntil } from '../../dev/testing/TestPhone';
import { createCall, createMachine } from '../../dev/testing/testShop';
import { useMachineHistory, useMachineReadings } from '.';

async function createMachineWithHistory(shop, callCount) {
  const machine = await createMachine(shop, { unitNumber: 'U-200' });
  await Promise.all(
    Array.from({ length: callCount }, () => createCall(shop, machine, { assigneeId: null })),
  );
  return machine;
}

test('the history of a machine in the user’s work is available offline without being opened', async () => {
  const { shop, phone } = await startPhoneWithCall();
  const machine = await createMachineWithHistory(shop, 2);
  await createCall(shop, machine);
  await phone.syncRecords();
  await waitUntil(() => phone.state.history.readings[machine.id]);
  await phone.disconnectNetwork();

  const { result } = renderPhoneHook(phone, () => useMachineHistory(machine.id));

  await waitFor(() => expect(result.current.error).not.toBeNull());
  expect(result.current.jobs).toHaveLength(3);
});

test('the next page extends the history', async () => {
  const { shop, phone } = await startPhoneWithCall();
  const machine = await createMachineWithHistory(shop, 21);
  const { result } = renderPhoneHook(phone, () => useMachineHistory(machine.id));
  await waitFor(() => expect(result.current).toMatchObject({ hasMore: true, isLoading: false }));

  act(() => result.current.loadNextPage());

  await waitFor(() => expect(result.current).toMatchObject({ hasMore: false, isLoading: false }));
  expect(result.current.jobs).toHaveLength(21);
});

test('history that failed to load appears when the connection returns', async () => {
  const { shop, phone } = await startPhoneWithCall();
  const machine = await createMachineWithHistory(shop, 1);
  await phone.disconnectNetwork();
  const { result } = renderPhoneHook(phone, () => useMachineHistory(machine.id));
  await waitFor(() => expect(result.current.error).not.toBeNull());

  await act(() => phone.connectNetwork());

  await waitFor(() => expect(result.current.jobs).toHaveLength(1));
});

test('a voided reading stays listed as voided after it syncs', async () => {
  const { machine, phone } = await startPhoneWithCall();
  const readingId = randomUUID();
  await phone.saveOperation('recordReading', { id: readingId, machineId: machine.id, hours: 9 });
  await phone.syncRecords();
  const { result } = renderPhoneHook(phone, () => useMachineReadings(machine.id));
  await waitFor(() => expect(result.current.isLoading).toBe(false));

  await act(async () => {
    await phone.saveOperation('voidReading', { readingId });
    await phone.syncRecords();
  });

  await waitFor(() => expect(result.current.isLoading).toBe(false));
  expect(result.current.readings).toMatchObject([{ isVoided: true }]);
});
