import { createContext } from 'react';
import { useStore } from 'zustand';

import type { Collection, RecordsById } from '~/lib/storage/collection';
import type { Database } from '~/lib/storage/database';
import type { RecordType } from '~/lib/storage/recordType';

import { useRequiredContext } from './useRequiredContext';

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}

/** For event handlers. Reading the collection during render does not subscribe to it. */
export function useCollection<Value>(recordType: RecordType<Value>): Collection<Value> {
  return useDatabase().getCollection(recordType);
}

/** Re-renders when the selected value changes. `select` must not create an object or array. */
export function useRecordSelector<Value, Selected>(
  recordType: RecordType<Value>,
  select: (records: RecordsById<Value>) => Selected,
): Selected {
  return useStore(useCollection(recordType).store, ({ records }) => select(records));
}

export function useRecord<Value>(recordType: RecordType<Value>, id: string | undefined) {
  return useRecordSelector(recordType, (records) => (id ? records.get(id) : undefined));
}

/** In no particular order. */
export function useRecords<Value>(recordType: RecordType<Value>): Value[] {
  const records = useRecordSelector(recordType, (recordsById) => recordsById);
  return [...records.values()];
}
