import type { PlacedItem } from '~/features/plan/model/placedItem';
import {
  doBoundsOverlap,
  expandBounds,
  getBounds,
  getBoundsCenter,
  getOverlapArea,
  overlapsAny,
  type Bounds,
} from '~/lib/geometry/bounds';
import type { Footprint } from '~/lib/geometry/footprint';
import { doFootprintsOverlap } from '~/lib/geometry/overlap';
import type { Segment } from '~/lib/geometry/segment';

import type { MarkPosition } from '../model/overlay';

const markGapPx = 1;
/** Covering one pixel of a mark or a control costs as much as covering this many of an item. */
const occupiedAreaWeight = 100;

export interface Obstacle {
  item: PlacedItem;
  bounds: Bounds;
}

export function toFootprint(bounds: Bounds): Footprint {
  const [width, length] = [bounds.maxX - bounds.minX, bounds.maxY - bounds.minY];
  return { ...getBoundsCenter(bounds), shape: 'rect', width, length, rotation: 0 };
}

/**
 * Returns a function that takes a mark's candidate positions, in order of preference, and occupies
 * the first one with the lowest cost. Covering `obstacles` or an occupied area rules a candidate
 * out, unless the mark `isRequired`; a pointer that crosses them only adds to its cost.
 */
export function createMarkPlacer(reservedBounds: readonly Bounds[], pixelM: number) {
  const occupiedBounds = [...reservedBounds];

  function getPointerBounds({ start, end }: Segment): Bounds {
    return expandBounds(getBounds([start, end]), pixelM);
  }

  /** In whole square pixels, so that floating-point error cannot rank a later candidate first. */
  function sumOverlap(bounds: Bounds, others: readonly Bounds[]): number {
    const areaM2 = others.reduce((sum, other) => sum + getOverlapArea(bounds, other), 0);
    return Math.round(areaM2 / pixelM ** 2);
  }

  function getCost(position: MarkPosition, obstacles: readonly Obstacle[], isRequired: boolean) {
    const { bounds, pointer } = position;
    const isCoveredBy = (cover: Bounds) => (obstacle: Obstacle) =>
      doBoundsOverlap(cover, obstacle.bounds) &&
      doFootprintsOverlap(toFootprint(cover), obstacle.item);

    let cost = 0;
    if (overlapsAny(bounds, occupiedBounds) || obstacles.some(isCoveredBy(bounds))) {
      if (!isRequired) return Infinity;
      const itemBounds = obstacles.filter(isCoveredBy(bounds)).map((obstacle) => obstacle.bounds);
      cost =
        occupiedAreaWeight * sumOverlap(bounds, occupiedBounds) + sumOverlap(bounds, itemBounds);
    }
    if (!pointer) return cost;
    const pointerBounds = getPointerBounds(pointer);
    const crossedBounds = occupiedBounds.filter((other) => doBoundsOverlap(pointerBounds, other));
    return cost + crossedBounds.length + obstacles.filter(isCoveredBy(pointerBounds)).length;
  }

  return function placeMark<Candidate extends MarkPosition>(
    candidates: Iterable<Candidate>,
    obstacles: readonly Obstacle[],
    { isRequired = false } = {},
  ): Candidate | undefined {
    let best: Candidate | undefined;
    let minCost = Infinity;
    for (const candidate of candidates) {
      const cost = getCost(candidate, obstacles, isRequired);
      if (cost < minCost) [best, minCost] = [candidate, cost];
      if (cost === 0) break;
    }
    if (best) occupiedBounds.push(expandBounds(best.bounds, markGapPx * pixelM));
    if (best?.pointer) occupiedBounds.push(getPointerBounds(best.pointer));
    return best;
  };
}
