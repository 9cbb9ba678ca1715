/** Durable string storage. Android cannot read a value above about 2 MB. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  /** Accepts at most 500 keys, as does `setMany`. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries or none. Concurrent calls are unordered. */
  setMany(entries: Record<string, string>): Promise<void>;
}
