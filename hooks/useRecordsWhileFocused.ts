import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { RecordType } from '~/lib/storage/recordType';

import { useCollection } from './useDatabase';

/** `useRecords` for a screen that stays mounted under others. A change arrives once it has focus. */
export function useRecordsWhileFocused<Value>(recordType: RecordType<Value>): Value[] {
  const { store } = useCollection(recordType);
  const [{ records }, setState] = useState(store.getState);
  useFocusEffect(
    useCallback(() => {
      setState(store.getState());
      return store.subscribe((state) => setState(state));
    }, [store]),
  );
  return [...records.values()];
}
