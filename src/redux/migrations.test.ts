import { FakeStorage } from '../../dev/standIns/FakeStorage';
import deviceStateV1 from '../../dev/testing/deviceStateV1.json';
import { selectFindingsText } from './drafts/selectors';
import { selectUnsyncedItems } from './status/unsyncedItems';
import { createAppStore } from './store';

async function loadState({ user, entries }) {
  const storage = new FakeStorage();
  await storage.setMany(entries);
  const store = await createAppStore(storage, user);
  await store.closeStore();
  return store.getState();
}

test('operations and photos stored at version 1 are still queued', async () => {
  const state = await loadState(deviceStateV1);

  expect(selectUnsyncedItems(state).map(item => item.title)).toEqual([
    'Timer started',
    'Part added',
    'Photo added',
  ]);
});

test('a draft stored at version 1 is still shown', async () => {
  const state = await loadState(deviceStateV1);

  expect(selectFindingsText(state, deviceStateV1.jobId)).toBe('Valve leaks');
});
