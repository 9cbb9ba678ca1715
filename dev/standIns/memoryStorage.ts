import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

/** Holds a stand-in's data. */
export interface BackingStorage extends KeyValueStorage {
  removeMany(keys: string[]): Promise<void>;
}

export function createMemoryStorage(): BackingStorage {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries => Object.entries(entries).forEach(entry => values.set(...entry)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
}
