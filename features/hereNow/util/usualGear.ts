import type { GearItem } from '~/features/gear/model/gearItem';
import { getGearTemplate, isPlaceable } from '~/features/gear/util/gearTemplate';
import type { PlanWithItems } from '~/features/plan/model/plan';
import type { ItemTemplate } from '~/lib/items/itemKinds';
import { getItemTraits } from '~/lib/items/itemTraits';

/** A library can hold alternatives for these, such as a summer and a winter tent. */
const singleChoiceTraits = ['hasDoor', 'isRoof', 'isVehicle', 'isFire'] as const;
const maxCopyCount = 6;
const maxFurnitureCount = 12;

function getCopies(gearItem: GearItem): ItemTemplate[] {
  const length = Math.min(gearItem.quantity, maxCopyCount);
  return Array.from({ length }, () => getGearTemplate(gearItem));
}

/**
 * One template for each piece of the library that usually stands on the pitch: of tents, tarps, cars
 * and fire pits the one that most of `plans` use, and the furniture. Empty without a tent or tarp.
 */
export function getUsualGear(
  library: readonly GearItem[],
  plans: readonly Pick<PlanWithItems, 'items'>[],
): ItemTemplate[] {
  const countPlans = ({ id }: GearItem) =>
    plans.filter(({ items }) => items.some(({ gearId }) => gearId === id)).length;
  const getTraits = (gearItem: GearItem) => getItemTraits(getGearTemplate(gearItem));
  // Sleeping gear stands inside a tent.
  const candidates = library
    .filter((gearItem) => isPlaceable(gearItem) && gearItem.category !== 'sleeping')
    .sort((first, second) => countPlans(second) - countPlans(first));
  if (!candidates.some((gearItem) => getTraits(gearItem).isShelter)) return [];

  const mainGear = singleChoiceTraits.flatMap(
    (trait) => candidates.find((gearItem) => getTraits(gearItem)[trait]) ?? [],
  );
  const furniture = candidates.filter((gearItem) => {
    const { isFurniture, isFire } = getTraits(gearItem);
    return isFurniture && !isFire;
  });
  return [
    ...mainGear.flatMap(getCopies),
    ...furniture.flatMap(getCopies).slice(0, maxFurnitureCount),
  ];
}
