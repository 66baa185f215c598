import { maxCoordinateM, type PlacedItem } from '~/features/plan/model/placedItem';
import { isOutsideSite } from '~/features/plan/util/placementWarnings';
import { roundDegrees } from '~/lib/geometry/angle';
import {
  doBoundsOverlap,
  expandBounds,
  getBounds,
  getBoundsCenter,
  type Bounds,
} from '~/lib/geometry/bounds';
import {
  expandFootprint,
  getDistanceToFootprint,
  getFootprintBounds,
  type Footprint,
} from '~/lib/geometry/footprint';
import { doFootprintsOverlap } from '~/lib/geometry/overlap';
import { getDistance, type Point } from '~/lib/geometry/point';
import { getItemTraits } from '~/lib/items/itemTraits';
import { clamp } from '~/lib/math';
import { runToCompletion } from '~/lib/runInBatches';
import { findCheapest, getLatticePoints } from '~/lib/search';

import type { LayoutSite } from '../model/layoutWarning';
import { createPlacementChecker } from './placementChecker';
import { getDownwindRotation, getWindAlignment } from './wind';

const gridStepM = 0.5;
const maxStepsPerAxis = 40;
/** The preferred gap between a new item and its neighbours. */
const gapM = 0.2;

/** The grid positions that keep `item` within `area`, the rightmost first. */
function getPositions(item: PlacedItem, area: Bounds): Point[] {
  const extent = getFootprintBounds({ ...item, x: 0, y: 0 });
  const [minX, maxX] = [area.minX + extent.maxX, area.maxX - extent.maxX];
  const [minY, maxY] = [area.minY + extent.maxY, area.maxY - extent.maxY];
  const stepCount = Math.max(maxX - minX, maxY - minY) / gridStepM;
  const stepM = gridStepM * Math.max(1, Math.ceil(stepCount / maxStepsPerAxis));
  const clampCoordinate = (valueM: number) => clamp(valueM, -maxCoordinateM, maxCoordinateM);
  return getLatticePoints({ minX, minY, maxX, maxY }, stepM)
    .map(({ x, y }) => ({ x: clampCoordinate(x), y: clampCoordinate(y) }))
    .reverse();
}

/**
 * Where a new item should land: the centre of the view. A tent aims at the first quarter of the
 * visible site's longer side and a car at its far end, which keeps the middle free for a tarp.
 */
export function getPreferredPosition(
  item: PlacedItem,
  outline: readonly Point[],
  viewBounds: Bounds,
): Point {
  const { hasDoor, isVehicle } = getItemTraits(item);
  const site = getBounds(outline);
  if (!(hasDoor || isVehicle) || !doBoundsOverlap(site, viewBounds)) {
    return getBoundsCenter(viewBounds);
  }
  const minX = Math.max(site.minX, viewBounds.minX);
  const minY = Math.max(site.minY, viewBounds.minY);
  const width = Math.min(site.maxX, viewBounds.maxX) - minX;
  const length = Math.min(site.maxY, viewBounds.maxY) - minY;
  const fraction = hasDoor ? 0.25 : 1;
  return width > length
    ? { x: minX + width * fraction, y: minY + length / 2 }
    : { x: minX + width / 2, y: minY + length * fraction };
}

/** `item.rotation`, or the quarter turn nearest to downwind when it would face into the wind. */
function getInitialRotation(item: PlacedItem, { wind, northBearing }: LayoutSite): number {
  if (getWindAlignment(item, wind, northBearing) !== 'intoWind') return item.rotation;
  return roundDegrees(90 * Math.round((getDownwindRotation(wind, northBearing) ?? 0) / 90));
}

/** `item`, then `item` after a quarter turn if that changes its footprint and faces no wind. */
function getOrientations(item: PlacedItem, { wind, northBearing }: LayoutSite): PlacedItem[] {
  const turnedItem = { ...item, rotation: roundDegrees(item.rotation + 90) };
  const facesWind = getWindAlignment(turnedItem, wind, northBearing) === 'intoWind';
  return item.width === item.length || facesWind ? [item] : [item, turnedItem];
}

/** The distance from `position` to the nearest shelter or vehicle. */
function getFireClearanceM(position: Point, items: readonly PlacedItem[]): number {
  const flammableItems = items.filter((item) => {
    const { isShelter, isVehicle } = getItemTraits(item);
    return isShelter || isVehicle;
  });
  return Math.min(...flammableItems.map((item) => getDistanceToFootprint(position, item)));
}

/**
 * `item` at the free position nearest to its own. In order of preference: on empty ground without
 * a warning, off every tent and car without a warning, on empty ground in the site, and on any
 * empty ground. A position within `viewBounds` is preferred to one elsewhere in the site, and both
 * to a quarter turn. A fire that has a warning everywhere lands as far from fabric as possible.
 */
export function findFreePlacement(
  newItem: PlacedItem,
  site: LayoutSite,
  items: readonly PlacedItem[],
  viewBounds: Bounds,
): PlacedItem {
  const item = { ...newItem, rotation: getInitialRotation(newItem, site) };
  const { isValid } = createPlacementChecker(site, items);
  const obstacles = items.map((other) => ({ other, bounds: getFootprintBounds(other) }));

  function findCoveredItem(candidate: Footprint, filter?: (other: PlacedItem) => boolean) {
    const candidateBounds = getFootprintBounds(candidate);
    return obstacles.find(
      ({ other, bounds }) =>
        doBoundsOverlap(candidateBounds, bounds) &&
        (filter?.(other) ?? true) &&
        doFootprintsOverlap(candidate, other),
    );
  }

  function isOnEmptyGround(candidate: PlacedItem): boolean {
    return !findCoveredItem(expandFootprint(candidate, gapM));
  }

  function isTentOrCar(other: PlacedItem): boolean {
    const { hasDoor, isVehicle } = getItemTraits(other);
    return hasDoor || isVehicle;
  }

  /** The cheapest placement in the first of `areas` that has an allowed one. */
  function findPlacement(
    areas: Bounds[],
    isAllowed: (candidate: PlacedItem) => boolean,
    getCost = (position: Point) => getDistance(position, item),
  ): PlacedItem | undefined {
    for (const orientedItem of getOrientations(item, site)) {
      const moveTo = (position: Point) => ({ ...orientedItem, ...position });
      const problem = { getCost, isValid: (position: Point) => isAllowed(moveTo(position)) };
      for (const area of areas) {
        const best = runToCompletion(findCheapest(getPositions(orientedItem, area), problem));
        if (best) return moveTo(best.candidate);
      }
    }
    return undefined;
  }

  const siteBounds = getBounds(site.outline);
  const areas = doBoundsOverlap(siteBounds, viewBounds) ? [viewBounds, siteBounds] : [viewBounds];
  const surroundings = expandBounds(viewBounds, Math.max(item.width, item.length));
  const isOnEmptySite = (next: PlacedItem) =>
    isOnEmptyGround(next) && !isOutsideSite(site.outline, next);
  return (
    findPlacement(areas, (next) => isOnEmptyGround(next) && isValid(next)) ??
    findPlacement(areas, (next) => !findCoveredItem(next, isTentOrCar) && isValid(next)) ??
    (getItemTraits(item).isFire
      ? findPlacement(
          [...areas].reverse(),
          isOnEmptySite,
          (next) => -getFireClearanceM(next, items),
        )
      : findPlacement(areas, isOnEmptySite)) ??
    findPlacement([surroundings], isOnEmptyGround) ??
    findPlacement(areas, () => true) ??
    item
  );
}
