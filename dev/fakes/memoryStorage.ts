import type { KeyValueStorage } from '~/lib/storage/keyValueStorage';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Counts every attempted `setItem` and `removeItem`. */
  writeCount: number;
  /** Decides whether the write with this zero-based index rejects. */
  shouldFailWrite: (writeIndex: number, key: string) => boolean;
}

export function createMemoryStorage(values = new Map<string, string>()): MemoryStorage {
  function beginWrite(key: string) {
    if (storage.shouldFailWrite(storage.writeCount++, key)) {
      throw new Error(`Simulated write failure for key "${key}"`);
    }
  }

  const storage: MemoryStorage = {
    values,
    writeCount: 0,
    shouldFailWrite: () => false,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      beginWrite(key);
      values.set(key, value);
    },
    async removeItem(key) {
      beginWrite(key);
      values.delete(key);
    },
  };
  return storage;
}
