import type { Household } from '~/features/plan/model/household';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import { findHousehold } from '~/features/plan/util/households';
import type { Translate } from '~/lib/i18n/translator';
import { getItemName } from '~/lib/items/itemName';
import { getItemTraits } from '~/lib/items/itemTraits';

import type { Caption } from '../model/overlay';

function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/**
 * By item id. A household's item has the household's number. A named item or a living area has a
 * number of its own, above those of the households. Other items are recognisable by their drawing.
 */
export function getCaptions(
  items: readonly PlacedItem[],
  households: readonly Household[],
  t: Translate,
): Map<string, Caption> {
  const captions = new Map<string, Caption>();
  let lastNumber = Math.max(0, ...households.map(({ number }) => number));
  for (const item of items) {
    const household = findHousehold(households, item.householdId);
    const label = collapseWhitespace(item.label);
    if (household) {
      const name = label || collapseWhitespace(household.name) || undefined;
      captions.set(item.id, { name, number: household.number, householdColor: household.color });
    } else if (label || getItemTraits(item).isLivingArea) {
      captions.set(item.id, { name: label || getItemName(item, t), number: ++lastNumber });
    }
  }
  return captions;
}
