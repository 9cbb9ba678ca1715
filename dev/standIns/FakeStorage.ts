import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import { createMemoryStorage } from './memoryStorage';

const MAX_READ_BYTES = 2 * 1024 * 1024;
const MAX_KEY_COUNT = 500;

/** Enforces the limits of AsyncStorage on Android. */
export class FakeStorage implements KeyValueStorage {
  /** Awaited before each read. A test replaces it to throw or to delay. */
  beforeRead: () => void | Promise<void> = () => {};
  /** Awaited before each write. A test replaces it to throw or to delay. */
  beforeWrite: (keys: string[]) => void | Promise<void> = () => {};

  constructor(private readonly backingStorage: KeyValueStorage = createMemoryStorage()) {}

  async getAllKeys(): Promise<string[]> {
    await this.beforeRead();
    return this.backingStorage.getAllKeys();
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    checkKeyCount(keys);
    await this.beforeRead();
    const entries = await this.backingStorage.getMany(keys);
    for (const [key, value] of Object.entries(entries)) {
      if (new TextEncoder().encode(value ?? '').length > MAX_READ_BYTES) {
        throw new Error(`value of key "${key}" exceeds ${MAX_READ_BYTES} bytes`);
      }
    }
    return entries;
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    const keys = Object.keys(entries);
    checkKeyCount(keys);
    await this.beforeWrite(keys);
    await this.backingStorage.setMany(entries);
  }
}

function checkKeyCount(keys: string[]): void {
  if (keys.length > MAX_KEY_COUNT) {
    throw new Error(`key count ${keys.length} exceeds ${MAX_KEY_COUNT}`);
  }
}
