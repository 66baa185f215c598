import type { PlacedItem } from '~/features/plan/model/placedItem';
import { fireClearanceM } from '~/features/plan/util/clearances';
import type { Coordinates } from '~/lib/coordinates';
import type { Formatter } from '~/lib/formatter';
import type { Translate } from '~/lib/i18n/translator';
import { getItemTypeName } from '~/lib/items/itemName';

import type { LayoutWarning } from '../model/layoutWarning';

/** The item's label, or its type within a sentence: "the fire pit", "the SUV". */
function formatOtherItem(item: PlacedItem, t: Translate): string {
  const type = getItemTypeName(item, t).replace(/^[A-Z][a-z]/, (start) => start.toLowerCase());
  return item.label.trim() || t('layoutCheck.unnamedItem', { type });
}

/** Describes the warning of `warning.item`. `coordinates` select the campsite's clock. */
export function formatWarning(
  { type, otherItem, start }: LayoutWarning,
  { t, formatLength, formatSiteTime }: Formatter,
  coordinates: Coordinates | null = null,
): string {
  return t(`layoutCheck.${type}`, {
    other: otherItem ? formatOtherItem(otherItem, t) : '',
    clearance: formatLength(fireClearanceM),
    time: start ? formatSiteTime(start, coordinates) : '',
  });
}
