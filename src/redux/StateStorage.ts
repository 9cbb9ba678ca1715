import { StorageError } from '../domain/storageError';
import type { KeyValueStorage } from '../services/KeyValueStorage';

// Android cannot read a value above about 2 MB, and a UTF-16 code unit takes at most 3 bytes in UTF-8.
const CHUNK_LENGTH = 330_000;
const HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]/;

export type StoredSlices = Record<string, object>;

/**
 * Stores one user's state under the keys `<userId>/<slice>/<field>/<chunk index>`. A write covers only
 * the changed fields and is atomic, so storage always holds one consistent state. Calls must not overlap.
 */
export class StateStorage {
  private readonly storedValues = new Map<string, unknown>();
  private readonly chunkCounts = new Map<string, number>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly userId: string,
  ) {}

  /** Resolves to undefined when nothing is stored for the user. */
  async readState(): Promise<StoredSlices | undefined> {
    const keys = (await this.storage.getAllKeys()).filter(key => key.startsWith(`${this.userId}/`));
    if (keys.length === 0) {
      return undefined;
    }

    const chunksByPath: Record<string, (string | null)[]> = {};
    for (const [key, chunk] of Object.entries(await this.storage.getMany(keys))) {
      const [, sliceName, fieldName, chunkIndex] = key.split('/');
      (chunksByPath[`${sliceName}/${fieldName}`] ??= [])[Number(chunkIndex)] = chunk;
    }

    const slices: StoredSlices = {};
    for (const [path, chunks] of Object.entries(chunksByPath)) {
      const [sliceName, fieldName] = path.split('/');
      const value: unknown = JSON.parse(chunks.join(''));
      slices[sliceName] = { ...slices[sliceName], [fieldName]: value };
      this.storedValues.set(path, value);
      this.chunkCounts.set(path, chunks.length);
    }
    return slices;
  }

  async writeState(slices: StoredSlices): Promise<void> {
    const changedFields = listFields(slices).filter(
      ({ path, value }) => this.storedValues.get(path) !== value,
    );
    if (changedFields.length === 0) {
      return;
    }

    const entries: Record<string, string> = {};
    for (const { path, value } of changedFields) {
      const chunks = splitText(JSON.stringify(value));
      // Surplus chunks are emptied, because removing their keys would take a second write.
      const chunkCount = Math.max(chunks.length, this.chunkCounts.get(path) ?? 0);
      for (let index = 0; index < chunkCount; index++) {
        entries[`${this.userId}/${path}/${index}`] = chunks[index] ?? '';
      }
      this.chunkCounts.set(path, chunkCount);
    }

    try {
      await this.storage.setMany(entries);
    } catch (error) {
      throw new StorageError(error);
    }
    changedFields.forEach(({ path, value }) => this.storedValues.set(path, value));
  }
}

function listFields(slices: StoredSlices): { path: string; value: unknown }[] {
  return Object.entries(slices).flatMap(([sliceName, slice]) =>
    Object.entries(slice).map(([fieldName, value]) => ({
      path: `${sliceName}/${fieldName}`,
      value,
    })),
  );
}

function splitText(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    let end = start + CHUNK_LENGTH;
    // Half of a surrogate pair does not survive conversion to UTF-8.
    if (HIGH_SURROGATE_PATTERN.test(text.charAt(end - 1))) {
      end -= 1;
    }
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}
