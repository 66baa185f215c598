import { useState } from 'react';

import { useDatabase } from '~/hooks/useDatabase';
import { useServices } from '~/hooks/useServices';
import { putRecord } from '~/lib/storage/recordChange';

import { gearRecordType, type GearItem } from '../model/gearItem';

/** A commit validates all of its records at once, so a larger one blocks the thread longer. */
export const storeBatchSize = 100;

/**
 * `storeGear` adds items in batches and resolves to the number stored, which is short of all after
 * a failed write. `progress` is the stored fraction while it runs, and otherwise null.
 */
export function useStoreGear() {
  const database = useDatabase();
  const { generateId } = useServices();
  const [progress, setProgress] = useState<number | null>(null);

  async function storeGear(items: readonly Omit<GearItem, 'id'>[]): Promise<number> {
    let storedCount = 0;
    while (storedCount < items.length) {
      setProgress(storedCount / items.length);
      const changes = items
        .slice(storedCount, storedCount + storeBatchSize)
        .map((item) => putRecord(gearRecordType, { ...item, id: generateId() }));
      if (!(await database.commit(changes))) break;
      storedCount += changes.length;
    }
    setProgress(null);
    return storedCount;
  }

  return { storeGear, progress };
}
