import type { PlacedItem } from '~/features/plan/model/placedItem';
import { getFireClearance } from '~/features/plan/util/clearances';
import { doItemsOverlap, isOutsideSite } from '~/features/plan/util/placementWarnings';
import { containsBounds, doBoundsOverlap, expandBounds, getBounds } from '~/lib/geometry/bounds';
import { getFootprintBounds, type Footprint } from '~/lib/geometry/footprint';
import { doFootprintsOverlap } from '~/lib/geometry/overlap';
import type { Point } from '~/lib/geometry/point';
import { toleranceM } from '~/lib/geometry/segment';
import { getItemTraits } from '~/lib/items/itemTraits';

import type { Placement } from '../model/suggestion';

export interface PlacementCheck {
  /** True when the item is inside the outline there, overlaps nothing and is not near a fire. */
  isValid(placement: Placement): boolean;
  /** False when the item's inscribed circle fits nowhere that near, so that no rotation can. */
  canFitNear(position: Point, distanceM: number): boolean;
}

/**
 * A living area gives no overlap warning. The ground under a tent or a car is always shaded, though,
 * and nobody can sit there, so a suggestion keeps clear of both.
 */
function blocksLivingArea(item: PlacedItem): boolean {
  const { hasDoor, isVehicle } = getItemTraits(item);
  return hasDoor || isVehicle;
}

export function createPlacementCheck(
  outline: readonly Point[],
  item: PlacedItem,
  otherItems: readonly PlacedItem[],
): PlacementCheck {
  const { kind, shape, width, length } = item;
  const { isLivingArea, isShelter } = getItemTraits(item);
  const diameterM = shape === 'circle' ? width : Math.min(width, length);
  let obstacles = otherItems
    .filter((other) => !isLivingArea || blocksLivingArea(other))
    .map((other) => ({ other, bounds: getFootprintBounds(other) }));
  const doOverlap = isLivingArea ? doFootprintsOverlap : doItemsOverlap;
  const fireClearances = isShelter
    ? otherItems.filter((other) => getItemTraits(other).isFire).map(getFireClearance)
    : [];
  const siteBounds = outline.length > 0 ? expandBounds(getBounds(outline), toleranceM) : null;

  function isFree(footprint: Footprint & Pick<PlacedItem, 'kind'>): boolean {
    const footprintBounds = getFootprintBounds(footprint);
    if (siteBounds && !containsBounds(siteBounds, footprintBounds)) return false;
    for (const obstacle of obstacles) {
      if (
        doBoundsOverlap(footprintBounds, obstacle.bounds) &&
        doOverlap(footprint, obstacle.other)
      ) {
        // The next placement is close to this one, so the same obstacle is the likeliest to block it.
        if (obstacle !== obstacles[0])
          obstacles = [obstacle, ...obstacles.filter((entry) => entry !== obstacle)];
        return false;
      }
    }
    if (fireClearances.some((circle) => doFootprintsOverlap(circle, footprint))) return false;
    return !isOutsideSite(outline, footprint);
  }

  return {
    isValid: ({ x, y, rotation }) => isFree({ kind, shape, width, length, x, y, rotation }),
    canFitNear({ x, y }, distanceM) {
      // Every inscribed circle within `distanceM` covers this smaller one.
      const coreM = diameterM - 2 * distanceM;
      if (coreM <= 0) return true;
      return isFree({ kind, shape: 'circle', x, y, width: coreM, length: coreM, rotation: 0 });
    },
  };
}
