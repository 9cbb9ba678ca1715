import { FakeStorage } from '../../dev/standIns/FakeStorage';
import { StateStorage } from './StateStorage';

function readState(storage, userId = 'user') {
  return new StateStorage(storage, userId).readState();
}

test('a value of three-byte characters above the read limit is read back', async () => {
  const storage = new FakeStorage();
  const state = { records: { text: '修'.repeat(2_000_000) } };

  await new StateStorage(storage, 'user').writeState(state);

  expect(await readState(storage)).toEqual(state);
});

test('no chunk splits a surrogate pair', async () => {
  const storage = new FakeStorage();

  await new StateStorage(storage, 'user').writeState({ records: { text: '🔧'.repeat(400_000) } });

  const chunks = Object.values(await storage.getMany(await storage.getAllKeys()));
  expect(chunks.map(chunk => chunk.isWellFormed())).toEqual([true, true, true]);
});

test('a value that shrinks after a restart leaves none of its old chunks', async () => {
  const storage = new FakeStorage();
  await new StateStorage(storage, 'user').writeState({ records: { text: 'a'.repeat(1_000_000) } });
  const restartedStorage = new StateStorage(storage, 'user');
  await restartedStorage.readState();

  await restartedStorage.writeState({ records: { text: 'b' } });

  expect(await readState(storage)).toEqual({ records: { text: 'b' } });
});

test('a write covers only the changed fields', async () => {
  const storage = new FakeStorage();
  const stateStorage = new StateStorage(storage, 'user');
  const records = { machines: {} };
  await stateStorage.writeState({ records, outbox: { entries: [] } });
  storage.beforeWrite = jest.fn();

  await stateStorage.writeState({ records, outbox: { entries: [1] } });

  expect(storage.beforeWrite.mock.calls).toEqual([[['user/outbox/entries/0']]]);
});

test('the fields of a failed write are included in the next one', async () => {
  const storage = new FakeStorage();
  const stateStorage = new StateStorage(storage, 'user');
  const records = { machines: { id: 1 } };
  storage.beforeWrite = jest.fn().mockRejectedValueOnce(new Error('disk is full'));
  await stateStorage.writeState({ records, sync: { cursor: 'first' } }).catch(() => {});

  await stateStorage.writeState({ records, sync: { cursor: 'second' } });

  expect(await readState(storage)).toEqual({ records, sync: { cursor: 'second' } });
});
