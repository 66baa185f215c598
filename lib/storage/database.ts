import { createStore, type StoreApi } from 'zustand/vanilla';

import { createCollection, getFallbackKey, getStorageKey, type Collection } from './collection';
import type { KeyValueStorage } from './keyValueStorage';
import { decodeRecord, type DecodeResult, type RecordType } from './recordType';
import { createWriteQueue } from './writeQueue';

export interface UnreadableRecord {
  key: string;
  typeName: string;
  reason: 'corrupt' | 'newerVersion';
}

export interface Database {
  getCollection<Value>(recordType: RecordType<Value>): Collection<Value>;
  /** Records that were left untouched in storage because they could not be loaded. */
  unreadableRecords: readonly UnreadableRecord[];
  writeStatus: StoreApi<{ failedWriteCount: number }>;
  retryFailedWrites(): Promise<void>;
  close(): void;
}

async function readRecord<Value>(
  storage: KeyValueStorage,
  recordType: RecordType<Value>,
  key: string,
): Promise<DecodeResult<Value>> {
  try {
    return decodeRecord(recordType, JSON.parse((await storage.getItem(key)) ?? ''));
  } catch {
    return { ok: false, reason: 'corrupt' };
  }
}

/**
 * Loads every record into memory. Writes need the result, so none can start before loading ends.
 * Rejects when the keys cannot be listed.
 */
export async function openDatabase(
  storage: KeyValueStorage,
  recordTypes: readonly RecordType<unknown>[],
): Promise<Database> {
  const allKeys = await storage.getAllKeys();
  const writeStatus = createStore(() => ({ failedWriteCount: 0 }));
  const writeQueue = createWriteQueue(storage, (failedWriteCount) =>
    writeStatus.setState({ failedWriteCount }),
  );
  const unreadableRecords: UnreadableRecord[] = [];

  async function loadCollection(recordType: RecordType<unknown>) {
    const keys = allKeys.filter((key) => key.startsWith(getStorageKey(recordType.name, '')));
    const results = await Promise.all(
      keys.map(async (key) => ({ key, result: await readRecord(storage, recordType, key) })),
    );
    const records = new Map<string, unknown>();
    const unreadableKeys = new Set<string>();
    for (const { key, result } of results) {
      if (result.ok) {
        records.set(recordType.getId(result.value), result.value);
      } else if (recordType.isDisposable) {
        void writeQueue.write(key, null, { shouldRetry: false });
      } else {
        unreadableKeys.add(key);
        unreadableRecords.push({ key, typeName: recordType.name, reason: result.reason });
      }
    }
    for (const key of recordType.hasFallback ? unreadableKeys : []) {
      const fallback = await readRecord(storage, recordType, getFallbackKey(key));
      if (fallback.ok) records.set(recordType.getId(fallback.value), fallback.value);
    }
    const collection = createCollection({ recordType, records, unreadableKeys, writeQueue });
    return [recordType.name, collection] as const;
  }

  const collections = new Map(await Promise.all(recordTypes.map(loadCollection)));

  return {
    getCollection<Value>(recordType: RecordType<Value>) {
      const collection = collections.get(recordType.name);
      if (!collection) throw new Error(`Record type "${recordType.name}" is not in recordTypes`);
      return collection as Collection<Value>;
    },
    unreadableRecords,
    writeStatus,
    retryFailedWrites: writeQueue.retryFailedWrites,
    close: writeQueue.close,
  };
}
