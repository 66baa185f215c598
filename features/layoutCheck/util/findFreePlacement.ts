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
import { getDistanceToFootprint, getFootprintBounds } from '~/lib/geometry/footprint';
import { doFootprintsOverlap } from '~/lib/geometry/overlap';
import { getDistance, type Point } from '~/lib/geometry/point';
import { getItemTraits } from '~/lib/items/itemTraits';
import { clamp } from '~/lib/math';

import type { LayoutSite } from '../model/layoutWarning';
import { createPlacementChecker } from './placementChecker';
import { getDownwindRotation, getWindAlignment } from './wind';

const gridStepM = 0.5;
const maxStepsPerAxis = 40;
/** The preferred gap between a new item and its neighbours. */
const gapM = 0.2;

function getAxisCoordinates(minM: number, maxM: number): number[] {
  const stepM = gridStepM * Math.max(1, Math.ceil((maxM - minM) / gridStepM / maxStepsPerAxis));
  const firstIndex = Math.ceil(minM / stepM);
  const count = Math.max(0, Math.floor(maxM / stepM) - firstIndex + 1);
  return Array.from({ length: count }, (_, index) =>
    clamp((firstIndex + count - 1 - index) * stepM, -maxCoordinateM, maxCoordinateM),
  );
}

/** Copies of `item` at the grid positions that keep it within `area`, nearest to `item` first. */
function getCandidates(item: PlacedItem, area: Bounds): PlacedItem[] {
  const { maxX, maxY } = getFootprintBounds({ ...item, x: 0, y: 0 });
  const rows = getAxisCoordinates(area.minY + maxY, area.maxY - maxY);
  return getAxisCoordinates(area.minX + maxX, area.maxX - maxX)
    .flatMap((x) => rows.map((y) => ({ x, y, distanceM: getDistance({ x, y }, item) })))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ x, y }) => ({ ...item, x, y }));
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

/** The farthest from any shelter or vehicle first. */
function sortByFireClearance(candidates: PlacedItem[], items: readonly PlacedItem[]): PlacedItem[] {
  const flammableItems = items.filter((item) => {
    const { isShelter, isVehicle } = getItemTraits(item);
    return isShelter || isVehicle;
  });
  return candidates
    .map((candidate) => ({
      candidate,
      clearanceM: Math.min(
        ...flammableItems.map((item) => getDistanceToFootprint(candidate, item)),
      ),
    }))
    .sort((first, second) => second.clearanceM - first.clearanceM)
    .map(({ candidate }) => candidate);
}

/**
 * `item` at the free position nearest to its own. In order of preference: on empty ground without
 * a warning, off every tent and car without a warning, on empty ground in the site, and on any
 * empty ground. A position within `viewBounds` is preferred to one elsewhere in the site. A fire
 * that has a warning everywhere lands as far from fabric as the site allows.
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

  function findCoveredItem(candidate: PlacedItem, filter?: (other: PlacedItem) => boolean) {
    const candidateBounds = getFootprintBounds(candidate);
    return obstacles.find(
      ({ other, bounds }) =>
        doBoundsOverlap(candidateBounds, bounds) &&
        (filter?.(other) ?? true) &&
        doFootprintsOverlap(candidate, other),
    );
  }

  function isOnEmptyGround(candidate: PlacedItem): boolean {
    const size = { width: item.width + 2 * gapM, length: item.length + 2 * gapM };
    return !findCoveredItem({ ...candidate, ...size });
  }

  function isTentOrCar(other: PlacedItem): boolean {
    const { hasDoor, isVehicle } = getItemTraits(other);
    return hasDoor || isVehicle;
  }

  const siteBounds = getBounds(site.outline);
  const isSiteInView = doBoundsOverlap(siteBounds, viewBounds);
  const candidates = [viewBounds, ...(isSiteInView ? [siteBounds] : [])].flatMap((area) =>
    getCandidates(item, area),
  );
  const surroundings = expandBounds(viewBounds, Math.max(item.width, item.length));
  return (
    candidates.find((next) => isOnEmptyGround(next) && isValid(next)) ??
    candidates.find((next) => !findCoveredItem(next, isTentOrCar) && isValid(next)) ??
    (getItemTraits(item).isFire ? sortByFireClearance(candidates, items) : candidates).find(
      (next) => isOnEmptyGround(next) && !isOutsideSite(site.outline, next),
    ) ??
    getCandidates(item, surroundings).find(isOnEmptyGround) ??
    candidates[0] ??
    item
  );
}
