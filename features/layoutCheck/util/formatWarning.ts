import { fireClearanceM } from '~/features/plan/util/clearances';
import type { Coordinates } from '~/lib/coordinates';
import type { Formatter } from '~/lib/formatter';
import { getItemName } from '~/lib/items/itemName';

import type { LayoutWarning } from '../model/layoutWarning';

/** Describes the warning of `warning.item`. `coordinates` select the campsite's clock. */
export function formatWarning(
  { type, otherItem, start }: LayoutWarning,
  { t, formatLength, formatSiteTime }: Formatter,
  coordinates: Coordinates | null = null,
): string {
  return t(`layoutCheck.${type}`, {
    other: otherItem ? getItemName(otherItem, t) : '',
    clearance: formatLength(fireClearanceM),
    time: start ? formatSiteTime(start, coordinates) : '',
  });
}
