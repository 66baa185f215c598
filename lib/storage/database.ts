import { createStore, type StoreApi } from 'zustand/vanilla';

import { createCollection, type Collection, type TransactionalCollection } from './collection';
import type { KeyValueStorage } from './keyValueStorage';
import { loadRecords, type UnreadableRecord } from './loadRecords';
import type { RecordChange } from './recordChange';
import type { RecordType } from './recordType';
import { createWriteQueue } from './writeQueue';

export interface Database {
  recordTypes: readonly RecordType<unknown>[];
  getCollection<Value>(recordType: RecordType<Value>): Collection<Value>;
  /**
   * Stores `changes`, at most one for each record, and only then applies them to memory. After a
   * failed write it restores the earlier ones and resolves to false. The app can be stopped between
   * two writes, so order `changes` such that every prefix is a valid state.
   */
  commit(changes: readonly RecordChange[]): Promise<boolean>;
  /** Records that were left untouched in storage because they could not be loaded. */
  unreadableRecords: readonly UnreadableRecord[];
  /** `failedWriteCount` is the number of records whose value in storage is behind memory. */
  writeStatus: StoreApi<{ failedWriteCount: number }>;
  retryFailedWrites(): Promise<void>;
  close(): void;
}

/**
 * Loads every record into memory at its current version. Writes need the result, so none can start
 * before loading ends. Rejects when the keys cannot be listed.
 */
export async function openDatabase(
  storage: KeyValueStorage,
  recordTypes: readonly RecordType<unknown>[],
): Promise<Database> {
  const allKeys = await storage.getAllKeys();
  const loadResults = await Promise.all(
    recordTypes.map(async (recordType) => ({
      recordType,
      ...(await loadRecords(storage, recordType, allKeys)),
    })),
  );
  const writeStatus = createStore(() => ({ failedWriteCount: 0 }));
  const writeQueue = createWriteQueue(storage, (failedWriteCount) =>
    writeStatus.setState({ failedWriteCount }),
  );

  // A failure needs no retry: the old value stays in storage, and the next launch handles it again.
  await Promise.all(
    loadResults
      .flatMap(({ outdatedKeys }) => outdatedKeys)
      .map(({ key, text }) => writeQueue.write({ key, getText: () => text, shouldRetry: false })),
  );

  const collections = new Map(
    loadResults.map(({ recordType, records, unreadableRecords }) => {
      const unreadableKeys = new Set(unreadableRecords.map(({ key }) => key));
      const collection = createCollection({ recordType, records, unreadableKeys, writeQueue });
      return [recordType.name, collection];
    }),
  );

  function getCollection<Value>(recordType: RecordType<Value>) {
    const collection = collections.get(recordType.name);
    if (!collection) throw new Error(`Record type "${recordType.name}" is not in recordTypes`);
    return collection as TransactionalCollection<Value>;
  }

  async function commit(changes: readonly RecordChange[]) {
    if (!changes.every(({ recordType, id }) => getCollection(recordType).isWritable(id))) {
      return false;
    }
    const changedCollections = new Set(changes.map(({ recordType }) => getCollection(recordType)));
    return writeQueue.runTransaction(() => {
      const writes = changes.map((change) => getCollection(change.recordType).prepareWrite(change));
      const onCommit = () => changedCollections.forEach(({ applyWrites }) => applyWrites(writes));
      return { writes, onCommit };
    });
  }

  return {
    recordTypes,
    getCollection,
    commit,
    unreadableRecords: loadResults.flatMap(({ unreadableRecords }) => unreadableRecords),
    writeStatus,
    retryFailedWrites: writeQueue.retryFailedWrites,
    close: writeQueue.close,
  };
}
