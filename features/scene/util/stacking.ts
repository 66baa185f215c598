import type { PlacedItem } from '~/features/plan/model/placedItem';
import { doBoundsOverlap, type Bounds } from '~/lib/geometry/bounds';
import { getFootprintBounds } from '~/lib/geometry/footprint';
import { doFootprintsOverlap } from '~/lib/geometry/overlap';
import { getItemTraits } from '~/lib/items/itemTraits';

/** Bottom first. Items with equal `z` keep their order. */
export function sortByZ(items: readonly PlacedItem[]): PlacedItem[] {
  return [...items].sort((first, second) => first.z - second.z);
}

/** The ids of the trees whose crown would hide gear. `stackedItems` is ordered bottom first. */
export function findCoveringTreeIds(stackedItems: readonly PlacedItem[]): Set<string> {
  const treeIds = new Set<string>();
  const lowerGear: { item: PlacedItem; bounds: Bounds }[] = [];
  for (const item of stackedItems) {
    const bounds = getFootprintBounds(item);
    if (!getItemTraits(item).hasTrunk) {
      lowerGear.push({ item, bounds });
    } else if (
      lowerGear.some(
        (gear) => doBoundsOverlap(gear.bounds, bounds) && doFootprintsOverlap(gear.item, item),
      )
    ) {
      treeIds.add(item.id);
    }
  }
  return treeIds;
}
