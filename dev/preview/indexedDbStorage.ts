import { createStore, delMany, getMany, keys as getKeys, setMany } from 'idb-keyval';
import type { BackingStorage } from '../standIns/memoryStorage';

export function createIndexedDbStorage(databaseName: string): BackingStorage {
  const store = createStore(databaseName, 'entries');
  return {
    getAllKeys: () => getKeys<string>(store),
    async getMany(keys) {
      const values = await getMany<string | undefined>(keys, store);
      return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: entries => setMany(Object.entries(entries), store),
    removeMany: keys => delMany(keys, store),
  };
}
