import { normalizeForSearch, truncateText } from '~/lib/text';

import { maxGearNameLength } from '../model/gearItem';

/** Equal for names that differ only in case, width or spacing. */
export function getNameKey(name: string): string {
  return normalizeForSearch(name).replace(/\s+/g, '');
}

/** `name`, or else "name 2", "name 3" and so on, whichever none of `items` has. */
export function getUnusedName(name: string, items: readonly { name: string }[]): string {
  const usedKeys = new Set(items.map((item) => getNameKey(item.name)));
  let candidate = name;
  for (let count = 2; usedKeys.has(getNameKey(candidate)); count++) {
    const suffix = ` ${count}`;
    candidate = truncateText(name, maxGearNameLength - suffix.length) + suffix;
  }
  return candidate;
}
