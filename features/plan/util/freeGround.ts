import { doBoundsOverlap, getBoundsCenter, type Bounds } from '~/lib/geometry/bounds';
import { getFootprintBounds, type Footprint } from '~/lib/geometry/footprint';
import { doFootprintsOverlap } from '~/lib/geometry/overlap';
import { getDistance, type Point } from '~/lib/geometry/point';
import { clamp } from '~/lib/math';

import { maxCoordinateM } from '../model/placedItem';
import { doItemsOverlap, isOutsideSite, type ItemFootprint } from './placementWarnings';

const gridStepM = 0.5;
const maxStepsPerSide = 20;
/** The preferred gap between a new item and its neighbours. */
const gapM = 0.2;

/** Grid coordinates within `reachM` of `centerM`. */
function getAxisCoordinates(centerM: number, reachM: number): number[] {
  const stepM = gridStepM * Math.max(1, Math.ceil(reachM / gridStepM / maxStepsPerSide));
  const stepCount = Math.max(0, Math.floor(reachM / stepM));
  const originM = Math.round(centerM / gridStepM) * gridStepM;
  return Array.from({ length: 2 * stepCount + 1 }, (_, index) =>
    clamp(originM + (stepCount - index) * stepM, -maxCoordinateM, maxCoordinateM),
  );
}

/** The grid positions that keep `footprint` in view, nearest to the view's centre first. */
function getCandidatePositions(footprint: Footprint, viewBounds: Bounds): Point[] {
  const center = getBoundsCenter(viewBounds);
  const bounds = getFootprintBounds({ ...footprint, ...center });
  const rows = getAxisCoordinates(center.y, viewBounds.maxY - bounds.maxY);
  return getAxisCoordinates(center.x, viewBounds.maxX - bounds.maxX)
    .flatMap((x) => rows.map((y) => ({ x, y, distanceM: getDistance({ x, y }, center) })))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ x, y }) => ({ x, y }));
}

/** A living area or a tree's crown may lie over one without a warning, but makes it hard to see. */
function doesCoverTentOrCar(item: ItemFootprint, other: ItemFootprint): boolean {
  return (other.kind === 'tent' || other.kind === 'car') && doFootprintsOverlap(item, other);
}

/**
 * Where a new item lands, as near to the centre of `viewBounds` as possible. In order of
 * preference: on empty ground without a warning, off every tent and car without a warning, anywhere
 * without a warning, on empty ground outside the site, and at the centre.
 */
export function findFreePosition(input: {
  item: Omit<ItemFootprint, 'x' | 'y' | 'rotation'> & { rotation?: number };
  outline: readonly Point[];
  items: readonly ItemFootprint[];
  viewBounds: Bounds;
}): Point {
  const { outline, items, viewBounds } = input;
  const item = { rotation: 0, ...input.item, ...getBoundsCenter(viewBounds) };
  const obstacles = items.map((other) => ({ other, bounds: getFootprintBounds(other) }));

  function isBlocked(candidate: ItemFootprint, doOverlap: typeof doItemsOverlap): boolean {
    const candidateBounds = getFootprintBounds(candidate);
    return obstacles.some(
      ({ other, bounds }) =>
        doBoundsOverlap(candidateBounds, bounds) && doOverlap(candidate, other),
    );
  }

  function isEmptyGround(position: Point): boolean {
    const paddedSize = { width: item.width + 2 * gapM, length: item.length + 2 * gapM };
    return !isBlocked({ ...item, ...paddedSize, ...position }, doFootprintsOverlap);
  }

  function isPermittedEmptyGround(position: Point): boolean {
    return !isOutsideSite(outline, { ...item, ...position }) && isEmptyGround(position);
  }

  function hasNoWarning(position: Point): boolean {
    const candidate = { ...item, ...position };
    return !isOutsideSite(outline, candidate) && !isBlocked(candidate, doItemsOverlap);
  }

  function isOffTentsAndCars(position: Point): boolean {
    return !isBlocked({ ...item, ...position }, doesCoverTentOrCar);
  }

  const positions = getCandidatePositions(item, viewBounds);
  return (
    positions.find(isPermittedEmptyGround) ??
    positions.find((position) => isOffTentsAndCars(position) && hasNoWarning(position)) ??
    positions.find(hasNoWarning) ??
    positions.find(isEmptyGround) ??
    positions[0] ?? { x: 0, y: 0 }
  );
}
