import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordChange } from './recordChange';
import { encodeRecord, type RecordType } from './recordType';
import type { MemoryWrite, TransactionWrite, WriteQueue } from './writeQueue';

export type RecordsById<Value> = ReadonlyMap<string, Value>;

/**
 * All records of one type. `save` and `remove` are for edits that report no success: autosave, a
 * tick, a switch, a cache. They change memory at once and resolve to whether the change reached
 * storage; a failed write is reported by the database and retried. Actions use `Database.commit`.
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

interface PreparedWrite<Value> extends TransactionWrite {
  typeName: string;
  id: string;
  /** The value for memory once the write is stored. */
  getCommittedValue(): Value | undefined;
}

/** A collection with the members that only the database calls. */
export interface TransactionalCollection<Value> extends Collection<Value> {
  isWritable(id: string): boolean;
  prepareWrite(change: RecordChange<Value>): PreparedWrite<Value>;
  /** Applies those of `writes` that are of this collection's type to memory, as one update. */
  applyWrites(writes: readonly PreparedWrite<Value>[]): void;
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
}): TransactionalCollection<Value> {
  const { recordType, unreadableKeys, writeQueue } = options;
  const store = createStore(() => ({ records: options.records }));

  function get(id: string) {
    return store.getState().records.get(id);
  }

  function isUnreadable(id: string) {
    return unreadableKeys.has(getStorageKey(recordType.name, id));
  }

  function isWritable(id: string) {
    return !isUnreadable(id) || recordType.hasFallback === true;
  }

  function serializeValue(value: Value | undefined) {
    return value === undefined ? null : JSON.stringify(encodeRecord(recordType, value));
  }

  // Memory keeps `value` itself, so its unchanged parts keep their identity for memoization.
  function setValues(entries: readonly (readonly [string, Value | undefined])[]) {
    const records = new Map(store.getState().records);
    for (const [id, value] of entries) {
      if (value === undefined) records.delete(id);
      else records.set(id, value);
    }
    store.setState({ records });
  }

  function createMemoryWrite(id: string, getText = () => serializeValue(get(id))): MemoryWrite {
    const key = getStorageKey(recordType.name, id);
    return {
      key: isUnreadable(id) ? getFallbackKey(key) : key,
      getText,
      shouldRetry: !recordType.isDisposable,
    };
  }

  function saveValue(id: string, value: Value | undefined) {
    const text = serializeValue(value);
    setValues([[id, value]]);
    if (!isWritable(id)) return Promise.resolve(false);
    const getText = () => (get(id) === value ? text : serializeValue(get(id)));
    return writeQueue.write(createMemoryWrite(id, getText));
  }

  function prepareWrite({ id, getNextValue }: RecordChange<Value>): PreparedWrite<Value> {
    const baseValue = get(id);
    const nextValue = getNextValue(baseValue);
    return {
      typeName: recordType.name,
      id,
      text: serializeValue(nextValue),
      rollback: createMemoryWrite(id),
      // After a `save` during the transaction, that call's queued write stores the merged value.
      getCommittedValue: () => (get(id) === baseValue ? nextValue : getNextValue(get(id))),
    };
  }

  function applyWrites(writes: readonly PreparedWrite<Value>[]) {
    setValues(
      writes
        .filter(({ typeName }) => typeName === recordType.name)
        .map(({ id, getCommittedValue }) => [id, getCommittedValue()]),
    );
  }

  return {
    store,
    get,
    getAll: () => [...store.getState().records.values()],
    isUnreadable,
    isWritable,
    save: (value) => saveValue(recordType.getId(value), value),
    remove: (id) => saveValue(id, undefined),
    prepareWrite,
    applyWrites,
  };
}
