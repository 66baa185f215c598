import { doBoundsOverlap } from '~/lib/geometry/bounds';
import { getFootprintBounds, type Footprint } from '~/lib/geometry/footprint';
import { doFootprintsOverlap, isFootprintInPolygon } from '~/lib/geometry/overlap';
import type { Point } from '~/lib/geometry/point';
import { getItemTraits, type ItemTraits } from '~/lib/items/itemTraits';

import type { PlacedItem } from '../model/placedItem';

/** The fields of an item that its placement warnings depend on. */
export type ItemFootprint = Footprint & Pick<PlacedItem, 'kind' | 'variant'>;

export interface PlacementWarnings {
  outsideSiteIds: Set<string>;
  overlappingIds: Set<string>;
}

const trunkDiameterM = 0.5;

/** The ground that no other item can use: a tree's trunk, or any other item's whole footprint. */
export function getOccupiedFootprint(item: ItemFootprint): Footprint {
  if (!getItemTraits(item).hasTrunk) return item;
  return { ...item, shape: 'circle', width: trunkDiameterM, length: trunkDiameterM };
}

function canBeUnder(lower: ItemTraits, upper: ItemTraits): boolean {
  return (
    lower.isGround ||
    upper.isNote ||
    (lower.isFurniture && upper.isRoof) ||
    // Site features join each other, as two walls do, and a tree may grow on a bank.
    (lower.isScenery && upper.isScenery && !lower.hasTrunk)
  );
}

function canShareGround(first: ItemTraits, second: ItemTraits): boolean {
  return canBeUnder(first, second) || canBeUnder(second, first);
}

/** False for scenery, and for every item while `outline` is empty. */
export function isOutsideSite(outline: readonly Point[], item: ItemFootprint): boolean {
  return (
    outline.length > 0 && !getItemTraits(item).isScenery && !isFootprintInPolygon(item, outline)
  );
}

/** True when the two items overlap in a way that gives a warning. */
export function doItemsOverlap(first: ItemFootprint, second: ItemFootprint): boolean {
  return (
    !canShareGround(getItemTraits(first), getItemTraits(second)) &&
    doFootprintsOverlap(getOccupiedFootprint(first), getOccupiedFootprint(second))
  );
}

/** Sweeps from left to right, so only items whose x ranges overlap are compared. */
function getOverlappingIds(items: readonly PlacedItem[]): Set<string> {
  const entries = items
    .map((item) => ({ item, bounds: getFootprintBounds(getOccupiedFootprint(item)) }))
    .sort((first, second) => first.bounds.minX - second.bounds.minX);
  const overlappingIds = new Set<string>();
  let activeEntries: typeof entries = [];

  for (const entry of entries) {
    activeEntries = activeEntries.filter(({ bounds }) => bounds.maxX > entry.bounds.minX);
    for (const { item, bounds } of activeEntries) {
      if (!doBoundsOverlap(bounds, entry.bounds)) continue;
      if (overlappingIds.has(item.id) && overlappingIds.has(entry.item.id)) continue;
      if (doItemsOverlap(item, entry.item)) overlappingIds.add(item.id).add(entry.item.id);
    }
    activeEntries.push(entry);
  }
  return overlappingIds;
}

export function getPlacementWarnings(
  outline: readonly Point[],
  items: readonly PlacedItem[],
): PlacementWarnings {
  const outsideItems = items.filter((item) => isOutsideSite(outline, item));
  return {
    outsideSiteIds: new Set(outsideItems.map((item) => item.id)),
    overlappingIds: getOverlappingIds(items),
  };
}
