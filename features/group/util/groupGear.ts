import { getNameKey } from '~/features/gear/util/gearName';
import {
  maxGroupGearNameLength,
  maxGroupGearQuantity,
  maxGroupGearRowCount,
  type GroupGearRow,
} from '~/features/plan/model/household';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Plan, PlanWithItems } from '~/features/plan/model/plan';
import { findHousehold, getGroupGear } from '~/features/plan/util/households';
import type { Translate } from '~/lib/i18n/translator';
import { getItemName } from '~/lib/items/itemName';
import { getItemTraits } from '~/lib/items/itemTraits';
import { toSingleLine, truncateText } from '~/lib/text';

export type NamedQuantity = Pick<GroupGearRow, 'name' | 'quantity'>;

/** One row for each distinct name, with the id of its first item. */
export function countItemsByName(items: readonly PlacedItem[], t: Translate): GroupGearRow[] {
  const rowsByKey = new Map<string, GroupGearRow>();
  for (const item of items) {
    const name = truncateText(getItemName(item, t), maxGroupGearNameLength);
    const key = getNameKey(name);
    const row = rowsByKey.get(key) ?? { id: item.id, name, quantity: 0 };
    rowsByKey.set(key, { ...row, quantity: Math.min(row.quantity + 1, maxGroupGearQuantity) });
  }
  return [...rowsByKey.values()];
}

/** The tarps and furniture of no household. A tent or a car is never shared. */
function getCanvasGear({ plan, items }: PlanWithItems, t: Translate): GroupGearRow[] {
  const sharedItems = items.filter((item) => {
    const { isRoof, isFurniture } = getItemTraits(item);
    return (isRoof || isFurniture) && !findHousehold(plan.households, item.householdId);
  });
  return countItemsByName(sharedItems, t);
}

/** The plan with its group gear. Until the user first edits that list, it follows the canvas. */
export function seedGroupGear(source: PlanWithItems, t: Translate): Plan {
  const { plan } = source;
  if (plan.groupGear || !plan.households?.length) return plan;
  return { ...plan, groupGear: getCanvasGear(source, t).slice(0, maxGroupGearRowCount) };
}

/** The shared gear on the canvas that the list has no row for, as far as the list has room. */
export function getUnlistedGear(source: PlanWithItems, t: Translate): GroupGearRow[] {
  const { groupGear = [] } = seedGroupGear(source, t);
  const listedKeys = new Set(groupGear.flatMap(({ id, name }) => [id, getNameKey(name)]));
  return getCanvasGear(source, t)
    .filter(({ id, name }) => !listedKeys.has(id) && !listedKeys.has(getNameKey(name)))
    .slice(0, maxGroupGearRowCount - groupGear.length);
}

/** The rows that the user's own household brings. */
export function getMyShare(plan: Plan): GroupGearRow[] {
  const household = findHousehold(plan.households, plan.myHouseholdId);
  return household ? getGroupGear(plan, household) : [];
}

/** "5 households · 2 unclaimed". Null for a plan without households. */
export function formatGroupSummary(source: PlanWithItems, t: Translate): string | null {
  const count = source.plan.households?.length ?? 0;
  if (count === 0) return null;
  const rowCount = getGroupGear(seedGroupGear(source, t), undefined).length;
  const parts = [
    t('group.householdCount', { count }),
    rowCount > 0 && t('group.unclaimedCount', { rowCount }),
  ];
  return parts.filter(Boolean).join(' · ');
}

/** "Tarp" or "Chair × 4". */
export function formatRow({ name, quantity }: NamedQuantity): string {
  return toSingleLine(quantity > 1 ? `${name} × ${quantity}` : name);
}

export function formatRows(rows: readonly NamedQuantity[], t: Translate): string {
  return rows.map(formatRow).join(t('group.listSeparator'));
}
