import type { Language } from '~/lib/i18n/language';

import { gearCategories, type GearCategory } from '../model/gearItem';

/** A copy in category order, then by name, with "Peg 2" before "Peg 10". */
export function sortByCategoryAndName<Item extends { category: GearCategory; name: string }>(
  items: readonly Item[],
  language: Language,
): Item[] {
  const collator = new Intl.Collator(language, { numeric: true });
  return [...items].sort(
    (first, second) =>
      gearCategories.indexOf(first.category) - gearCategories.indexOf(second.category) ||
      collator.compare(first.name, second.name),
  );
}
