import { maxQuantity, type GearItem } from '~/features/gear/model/gearItem';
import { getNameKey } from '~/features/gear/util/gearName';
import { canBeGear, toGearFields } from '~/features/gear/util/gearTemplate';
import type { Plan, PlanWithItems } from '~/features/plan/model/plan';
import { findHousehold } from '~/features/plan/util/households';
import type { Translate } from '~/lib/i18n/translator';
import { getItemTraits } from '~/lib/items/itemTraits';
import { compareCodeUnits } from '~/lib/text';

import type { Checklist } from '../model/checklist';
import type { NewEntry } from './checklistEdits';

export interface TripSource {
  plan: Plan;
  entries: readonly NewEntry[];
}

/**
 * One entry for each name on the canvas, with its count, linked to the library's gear of that name.
 * Scenery, cars and the items of other households are left out.
 */
export function getCanvasEntries(
  { plan, items }: PlanWithItems,
  library: readonly GearItem[],
  t: Translate,
): NewEntry[] {
  const myHousehold = findHousehold(plan.households, plan.myHouseholdId);
  const packedItems = items.filter((item) => {
    const owner = findHousehold(plan.households, item.householdId);
    const isOthers = myHousehold && owner && owner !== myHousehold;
    return canBeGear(item) && !getItemTraits(item).isVehicle && !isOthers;
  });
  const gearById = new Map(library.map((gearItem) => [gearItem.id, gearItem]));
  const gearByName = new Map(library.map((gearItem) => [getNameKey(gearItem.name), gearItem]));
  const entriesByKey = new Map<string, NewEntry>();
  for (const item of packedItems) {
    const fields = toGearFields(item, t);
    const gearItem = gearById.get(item.gearId ?? '') ?? gearByName.get(getNameKey(fields.name));
    const { name, category } = gearItem ?? fields;
    const key = gearItem?.id ?? getNameKey(name);
    const quantity = Math.min((entriesByKey.get(key)?.quantity ?? 0) + 1, maxQuantity);
    const link = gearItem && {
      gearId: gearItem.id,
      hasTripQuantity: quantity !== gearItem.quantity,
    };
    entriesByKey.set(key, { name, category, quantity, ...link });
  }
  return [...entriesByKey.values()];
}

/** The other plans that have something on their checklist, latest trip first. */
export function getTripSources(
  planId: string,
  plans: readonly Plan[],
  checklists: readonly Checklist[],
): TripSource[] {
  const entriesByPlanId = new Map(checklists.map((list) => [list.planId, list.entries]));
  return plans
    .map((plan) => ({ plan, entries: entriesByPlanId.get(plan.id) ?? [] }))
    .filter(({ plan, entries }) => plan.id !== planId && entries.length > 0)
    .sort((first, second) => compareCodeUnits(second.plan.tripDate, first.plan.tripDate));
}
