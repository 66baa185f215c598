import { normalizeForSearch, truncateText } from '~/lib/text';

import { maxGearNameLength, type GearItem } from '../model/gearItem';

/** Equal for names that differ only in case, width or spacing. */
export function getNameKey(name: string): string {
  return normalizeForSearch(name).replace(/\s+/g, '');
}

const canvasFieldNames = ['kind', 'variant', 'shape', 'widthM', 'lengthM', 'heightM'] as const;

/**
 * The record to store for `fields`. Gear of that name is reused when it is the same, and completed
 * when it has no size. Otherwise the name gets a number: "Tent 2".
 */
export function getGearToSave(
  fields: Omit<GearItem, 'id'>,
  library: readonly GearItem[],
  generateId: () => string,
): GearItem {
  const gearByKey = new Map(library.map((gearItem) => [getNameKey(gearItem.name), gearItem]));
  for (let count = 1; ; count++) {
    const suffix = count > 1 ? ` ${count}` : '';
    const name = truncateText(fields.name, maxGearNameLength - suffix.length) + suffix;
    const existing = gearByKey.get(getNameKey(name));
    if (!existing) return { ...fields, name, id: generateId() };
    if (canvasFieldNames.every((key) => [undefined, fields[key]].includes(existing[key]))) {
      const { id, category, quantity, notes } = existing;
      return { ...fields, id, name: existing.name, category, quantity, notes };
    }
  }
}
