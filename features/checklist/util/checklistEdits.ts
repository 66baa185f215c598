import type { GearItem } from '~/features/gear/model/gearItem';

import type { Checklist, ChecklistEntry } from '../model/checklist';
import { createEntryFinder } from './checklistQueries';

export type EntryFields = Pick<ChecklistEntry, 'name' | 'category' | 'quantity'>;
export type NewEntry = EntryFields & Pick<ChecklistEntry, 'gearId' | 'hasTripQuantity'>;

/** A larger quantity clears the tick, since the additional pieces are not packed yet. */
function setQuantity(entry: ChecklistEntry, quantity: number): ChecklistEntry {
  return { ...entry, quantity, packed: entry.packed && quantity <= entry.quantity };
}

/** Appends each of `newEntries` that is not listed, and passes each listed one to `merge`. */
function upsertEntries(
  checklist: Checklist,
  newEntries: readonly NewEntry[],
  generateId: () => string,
  merge: (entry: ChecklistEntry, newEntry: NewEntry) => ChecklistEntry,
): Checklist {
  const findEntry = createEntryFinder(checklist.entries);
  const entriesById = new Map(checklist.entries.map((entry) => [entry.id, entry]));
  const mergedIds = new Set<string>();
  for (const newEntry of newEntries) {
    const entry = findEntry(newEntry);
    if (entry && !mergedIds.has(entry.id)) {
      mergedIds.add(entry.id);
      entriesById.set(entry.id, merge(entry, newEntry));
    } else {
      const id = generateId();
      entriesById.set(id, { ...newEntry, id, checklistId: checklist.id, packed: false });
    }
  }
  return { ...checklist, entries: [...entriesById.values()] };
}

/** An entry that is already listed keeps its row and takes the larger quantity. */
export function addEntries(
  checklist: Checklist,
  newEntries: readonly NewEntry[],
  generateId: () => string,
): Checklist {
  return upsertEntries(checklist, newEntries, generateId, (entry, { quantity }) =>
    quantity > entry.quantity ? { ...setQuantity(entry, quantity), hasTripQuantity: true } : entry,
  );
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

/** Applies the fields of the entry's form. */
export function editEntry(
  checklist: Checklist,
  entry: ChecklistEntry,
  fields: EntryFields,
): Checklist {
  const { packed } = setQuantity(entry, fields.quantity);
  const hasTripQuantity = entry.hasTripQuantity || fields.quantity !== entry.quantity;
  return updateEntry(checklist, entry.id, { ...fields, packed, hasTripQuantity });
}

/** The quantity that selecting gear of `gearQuantity` gives its `entry`. */
export function getSelectionQuantity(
  gearQuantity: number,
  entry: ChecklistEntry | undefined,
): number {
  if (!entry) return gearQuantity;
  if (!entry.gearId) return Math.max(entry.quantity, gearQuantity);
  return entry.hasTripQuantity ? entry.quantity : gearQuantity;
}

/**
 * Removes the entries of `deselectedGear`, and lists each of `selectedGear` with
 * `getSelectionQuantity`. A one-off entry of the same name becomes that gear's entry.
 */
export function applyGearSelection(
  checklist: Checklist,
  selection: { selectedGear: readonly GearItem[]; deselectedGear: readonly GearItem[] },
  generateId: () => string,
): Checklist {
  const deselectedIds = new Set(selection.deselectedGear.map(({ id }) => id));
  const entries = checklist.entries.filter(({ gearId }) => !gearId || !deselectedIds.has(gearId));
  const newEntries = selection.selectedGear.map(({ id, name, category, quantity }) => ({
    gearId: id,
    name,
    category,
    quantity,
  }));
  return upsertEntries({ ...checklist, entries }, newEntries, generateId, (entry, gear) => {
    const quantity = getSelectionQuantity(gear.quantity, entry);
    return {
      ...setQuantity(entry, quantity),
      gearId: gear.gearId,
      category: entry.gearId ? entry.category : gear.category,
      hasTripQuantity: quantity !== gear.quantity,
    };
  });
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
