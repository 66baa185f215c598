import { getWindAlignment } from '~/features/layoutCheck/util/wind';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Plan } from '~/features/plan/model/plan';
import { getClearanceWarnings } from '~/features/plan/util/clearances';
import { getPlacementWarnings } from '~/features/plan/util/placementWarnings';
import type { WesternSun } from '~/features/sun/util/westernSun';

/** Most serious first. */
const warningTypes = [
  'outsideSite',
  'nearFire',
  'windyFire',
  'overlap',
  'inSmoke',
  'doorIntoWind',
  'openSideIntoWind',
  'westernSun',
  'pegsOutside',
] as const;
export type WarningType = (typeof warningTypes)[number];

export interface LayoutWarning {
  type: WarningType;
  /** When the condition begins, for one that depends on the time of day. */
  start?: Date;
}

export interface ItemCheck {
  item: PlacedItem;
  /** Most serious first. */
  warnings: LayoutWarning[];
}

function getSeverityRank({ warnings: [warning] }: ItemCheck): number {
  return warning ? warningTypes.indexOf(warning.type) : warningTypes.length;
}

/** Every warning of each of `checkedItems`, which are some or all of the plan's `items`. */
export function checkItems(
  plan: Plan,
  items: readonly PlacedItem[],
  westernSun: readonly WesternSun[],
  checkedItems = items,
): ItemCheck[] {
  const placement = getPlacementWarnings(plan.outline, items);
  const clearance = getClearanceWarnings(plan, items);

  return checkedItems.map((item) => {
    const isIntoWind = getWindAlignment(item, plan.wind, plan.northBearing) === 'intoWind';
    const sunStart = westernSun.find(({ itemId }) => itemId === item.id)?.start;
    const isActive: Record<WarningType, boolean> = {
      outsideSite: placement.outsideSiteIds.has(item.id),
      nearFire: clearance.nearFireIds.has(item.id),
      windyFire: clearance.windyFireIds.has(item.id),
      overlap: placement.overlappingIds.has(item.id),
      inSmoke: clearance.inSmokeIds.has(item.id),
      doorIntoWind: isIntoWind && item.kind === 'tent',
      openSideIntoWind: isIntoWind && item.kind === 'tarp',
      westernSun: sunStart !== undefined,
      // "Outside site" already covers the item's pegs.
      pegsOutside: clearance.pegsOutsideIds.has(item.id) && !placement.outsideSiteIds.has(item.id),
    };
    const warnings = warningTypes
      .filter((type) => isActive[type])
      .map((type) => (type === 'westernSun' ? { type, start: sunStart } : { type }));
    return { item, warnings };
  });
}

export function countWarnings(checks: readonly ItemCheck[]): number {
  return checks.reduce((count, { warnings }) => count + warnings.length, 0);
}

/** Item ids, from the most serious warning to no warning. */
export function getIdsBySeverity(checks: readonly ItemCheck[]): string[] {
  return [...checks]
    .sort((first, second) => getSeverityRank(first) - getSeverityRank(second))
    .map(({ item }) => item.id);
}

/** Sorts `checks` in the order of `itemIds`. An item that is not in `itemIds` comes first. */
export function sortChecks(checks: readonly ItemCheck[], itemIds: readonly string[]): ItemCheck[] {
  const indexById = new Map(itemIds.map((id, index) => [id, index]));
  const getIndex = ({ item }: ItemCheck) => indexById.get(item.id) ?? -1;
  return [...checks].sort((first, second) => getIndex(first) - getIndex(second));
}
