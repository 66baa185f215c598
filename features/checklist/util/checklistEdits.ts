import type { GearItem } from '~/features/gear/model/gearItem';

import type { Checklist, ChecklistEntry } from '../model/checklist';

export type EntryFields = Pick<ChecklistEntry, 'name' | 'category' | 'quantity'>;

export function addEntry(
  checklist: Checklist,
  fields: EntryFields & Pick<ChecklistEntry, 'id' | 'gearId'>,
): Checklist {
  const entry = { ...fields, checklistId: checklist.id, packed: false };
  return { ...checklist, entries: [...checklist.entries, entry] };
}

/** The other entries keep their identity, so their rows do not re-render. */
export function updateEntry(
  checklist: Checklist,
  entryId: string,
  changes: Partial<ChecklistEntry>,
): Checklist {
  return {
    ...checklist,
    entries: checklist.entries.map((entry) =>
      entry.id === entryId ? { ...entry, ...changes } : entry,
    ),
  };
}

export function removeEntry(checklist: Checklist, entryId: string): Checklist {
  return { ...checklist, entries: checklist.entries.filter((entry) => entry.id !== entryId) };
}

export function resetChecklist(checklist: Checklist): Checklist {
  return { ...checklist, entries: checklist.entries.map((entry) => ({ ...entry, packed: false })) };
}

/**
 * Adds an entry for each of `selectedGear` that has none, and removes the entries of
 * `deselectedGear`. Every other entry keeps its tick.
 */
export function applyGearSelection(
  checklist: Checklist,
  selection: { selectedGear: readonly GearItem[]; deselectedGear: readonly GearItem[] },
  generateId: () => string,
): Checklist {
  const deselectedIds = new Set(selection.deselectedGear.map(({ id }) => id));
  const listedIds = new Set(checklist.entries.map(({ gearId }) => gearId));
  const entries = checklist.entries.filter(({ gearId }) => !gearId || !deselectedIds.has(gearId));
  return selection.selectedGear
    .filter(({ id }) => !listedIds.has(id))
    .reduce(
      (result, { id, name, category, quantity }) =>
        addEntry(result, { id: generateId(), gearId: id, name, category, quantity }),
      { ...checklist, entries },
    );
}

/** The same entries for a new plan, none of them packed. */
export function duplicateChecklist(
  checklist: Checklist,
  plan: { id: string; createdAt: string },
  generateId: () => string,
): Checklist {
  const id = generateId();
  const entries = checklist.entries.map((entry) => ({
    ...entry,
    id: generateId(),
    checklistId: id,
    packed: false,
  }));
  return { ...checklist, id, planId: plan.id, createdAt: plan.createdAt, entries };
}
