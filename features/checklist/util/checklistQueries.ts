import { getNameKey } from '~/features/gear/util/gearName';

import type { Checklist, ChecklistEntry } from '../model/checklist';

export interface ChecklistProgress {
  packedCount: number;
  totalCount: number;
}

export function findChecklist(
  checklists: Iterable<Checklist>,
  planId: string,
): Checklist | undefined {
  return [...checklists].find((checklist) => checklist.planId === planId);
}

/** Counts entries, whatever their quantities. */
export function getChecklistProgress({ entries }: Checklist): ChecklistProgress {
  return {
    packedCount: entries.filter((entry) => entry.packed).length,
    totalCount: entries.length,
  };
}

/**
 * The returned function finds the entry of the same gear item, or else of the same name. Two
 * different gear items never share an entry.
 */
export function createEntryFinder(entries: readonly ChecklistEntry[]) {
  const entriesByGearId = new Map(entries.map((entry) => [entry.gearId, entry]));
  const entriesByName = new Map(entries.map((entry) => [getNameKey(entry.name), entry]));
  return function findEntry({ gearId, name }: { gearId?: string; name: string }) {
    const namesake = entriesByName.get(getNameKey(name));
    if (!gearId) return namesake;
    return entriesByGearId.get(gearId) ?? (namesake?.gearId ? undefined : namesake);
  };
}
