import { createStore, type StoreApi } from 'zustand/vanilla';

import { encodeRecord, type RecordType } from './recordType';
import type { WriteQueue } from './writeQueue';

export type RecordsById<Value> = ReadonlyMap<string, Value>;

/**
 * All records of one type. `save` and `remove` change memory at once and resolve to whether the
 * change reached storage; a failed write is reported by the database and retried.
 */
export interface Collection<Value> {
  store: StoreApi<{ records: RecordsById<Value> }>;
  get(id: string): Value | undefined;
  getAll(): Value[];
  /** True when storage holds a record with this id that could not be read. It is never replaced. */
  isUnreadable(id: string): boolean;
  /** Throws when `value` violates the record type's schema. */
  save(value: Value): Promise<boolean>;
  remove(id: string): Promise<boolean>;
}

const keyPrefix = 'sunpitch/';

export function getStorageKey(typeName: string, id: string): string {
  return `${keyPrefix}${typeName}/${id}`;
}

export function getFallbackKey(storageKey: string): string {
  return storageKey.replace(keyPrefix, `${keyPrefix}fallback/`);
}

export function createCollection<Value>(options: {
  recordType: RecordType<Value>;
  records: RecordsById<Value>;
  unreadableKeys: ReadonlySet<string>;
  writeQueue: WriteQueue;
}): Collection<Value> {
  const { recordType, unreadableKeys, writeQueue } = options;
  const store = createStore(() => ({ records: options.records }));

  function isUnreadable(id: string) {
    return unreadableKeys.has(getStorageKey(recordType.name, id));
  }

  async function writeRecord(id: string, text: string | null) {
    if (isUnreadable(id) && !recordType.hasFallback) return false;
    const key = getStorageKey(recordType.name, id);
    return writeQueue.write(isUnreadable(id) ? getFallbackKey(key) : key, text, {
      shouldRetry: !recordType.isDisposable,
    });
  }

  return {
    store,
    isUnreadable,
    get: (id) => store.getState().records.get(id),
    getAll: () => [...store.getState().records.values()],
    save(value) {
      const id = recordType.getId(value);
      const text = JSON.stringify(encodeRecord(recordType, value));
      // Memory keeps `value` itself, so its unchanged parts keep their identity for memoization.
      store.setState(({ records }) => ({ records: new Map(records).set(id, value) }));
      return writeRecord(id, text);
    },
    remove(id) {
      const records = new Map(store.getState().records);
      records.delete(id);
      store.setState({ records });
      return writeRecord(id, null);
    },
  };
}
