import type { Household } from '~/features/plan/model/household';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import { findHousehold, getHouseholdName } from '~/features/plan/util/households';
import { formatCompassPoint } from '~/lib/format';
import type { Formatter } from '~/lib/formatter';
import { toBearing } from '~/lib/geometry/angle';
import { getFrontAngle } from '~/lib/geometry/footprint';
import type { Point } from '~/lib/geometry/point';
import type { Translate } from '~/lib/i18n/translator';
import { getItemTypeName } from '~/lib/items/itemName';
import { getItemTraits } from '~/lib/items/itemTraits';

/** "Lin family · Dome tent": the item's label or else its household, then its type. */
export function getItemTitle(
  item: PlacedItem,
  households: readonly Household[] | undefined,
  t: Translate,
): string {
  const household = findHousehold(households, item.householdId);
  const name = item.label.trim() || (household && getHouseholdName(household, t));
  return [...new Set([name, getItemTypeName(item, t)])].filter(Boolean).join(' · ');
}

/** "3 × 3 m · door faces S": the lock, the size, and where a door or a low edge faces. */
export function describeItem(
  item: PlacedItem,
  northBearing: number,
  { t, formatSize }: Formatter,
): string {
  const { hasDoor, isRoof } = getItemTraits(item);
  const bearingDeg = toBearing(getFrontAngle(item), northBearing) + (isRoof ? 180 : 0);
  const direction = formatCompassPoint(bearingDeg, t);
  return [
    item.locked && t('panels.inspector.locked'),
    formatSize(item),
    hasDoor && t('panels.inspector.doorFaces', { direction }),
    isRoof && t('panels.inspector.lowEdgeFaces', { direction }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function formatPosition({ x, y }: Point, { t, formatLength }: Formatter): string {
  return t('panels.check.position', { x: formatLength(x), y: formatLength(y) });
}
