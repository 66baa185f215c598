import type { Checklist } from '~/features/checklist/model/checklist';
import { addEntries } from '~/features/checklist/util/checklistEdits';
import { maxQuantity } from '~/features/gear/model/gearItem';
import { guessGearType } from '~/features/gear/util/gearKeywords';
import { getNameKey } from '~/features/gear/util/gearName';

import type { NamedQuantity } from './groupGear';

/** The rows of `share` that `checklist` lacks or has fewer of. Rows of one name are summed. */
export function getMissingShare(
  checklist: Checklist | undefined,
  share: readonly NamedQuantity[],
): NamedQuantity[] {
  const totalsByKey = new Map<string, NamedQuantity>();
  for (const { name, quantity } of share) {
    const total = (totalsByKey.get(getNameKey(name))?.quantity ?? 0) + quantity;
    totalsByKey.set(getNameKey(name), { name, quantity: Math.min(total, maxQuantity) });
  }
  for (const { name, quantity } of checklist?.entries ?? []) {
    const total = totalsByKey.get(getNameKey(name));
    if (total && quantity >= total.quantity) totalsByKey.delete(getNameKey(name));
  }
  return [...totalsByKey.values()];
}

/** An entry whose quantity rises loses its tick. */
export function addShare(
  checklist: Checklist,
  share: readonly NamedQuantity[],
  generateId: () => string,
): Checklist {
  const entries = getMissingShare(checklist, share).map(({ name, quantity }) => ({
    name,
    quantity,
    category: guessGearType(name)?.category ?? 'other',
  }));
  return addEntries(checklist, entries, generateId);
}
