import { getDirection, rotatePoint } from '~/lib/geometry/angle';
import {
  getBoundsCenter,
  getCenteredBounds,
  getOverlapArea,
  translateBounds,
  type Bounds,
} from '~/lib/geometry/bounds';
import { toPlanPoint, type Footprint } from '~/lib/geometry/footprint';
import { addPoints, interpolatePoint, scalePoint, type Point } from '~/lib/geometry/point';
import type { Segment } from '~/lib/geometry/segment';
import { clamp } from '~/lib/math';

import type { MarkPosition } from '../model/overlay';
import type { Size } from './viewport';

// Candidate positions for a mark, in order of preference. All values are in screen pixels.

/** Offsets from an item's centre, as fractions of its width and length. */
const innerOffsets = {
  center: [[0, 0], [0, -0.25], [0, 0.25], [0, -0.38], [0, 0.38], [-0.3, 0], [0.3, 0]],
  edge: [[0, -0.44], [0.44, 0], [-0.44, 0], [0.34, -0.34], [-0.34, -0.34], [0.34, 0.34], [-0.34, 0.34], [0, 0]],
} as const; // prettier-ignore
const outerDirections = [180, 0, 90, 270, 135, 225, 45, 315].map(getDirection);
const segmentFractions = [0.5, 0.35, 0.65, 0.2, 0.8];
const pointerInsetPx = 4;

export function getBoundsAt({ x, y }: Point, { width, height }: Size): Bounds {
  return translateBounds(getCenteredBounds(width, height), x, y);
}

export function toFootprint(bounds: Bounds): Footprint {
  const [width, length] = [bounds.maxX - bounds.minX, bounds.maxY - bounds.minY];
  return { ...getBoundsCenter(bounds), shape: 'rect', width, length, rotation: 0 };
}

function clampPoint({ x, y }: Point, bounds: Bounds, inset: Size = { width: 0, height: 0 }): Point {
  return {
    x: clamp(x, bounds.minX + inset.width / 2, bounds.maxX - inset.width / 2),
    y: clamp(y, bounds.minY + inset.height / 2, bounds.maxY - inset.height / 2),
  };
}

/** The distance from the footprint's centre to its edge along the unit vector `direction`. */
function getEdgeDistance({ shape, width, length, rotation }: Footprint, direction: Point): number {
  if (shape === 'circle') return width / 2;
  const { x, y } = rotatePoint(direction, -rotation);
  return Math.min(width / Math.abs(x), length / Math.abs(y)) / 2;
}

/** Centred on points of `footprint`, nearest to its centre or along its edge. */
export function getInnerPositions(
  footprint: Footprint,
  size: Size,
  region: keyof typeof innerOffsets,
): MarkPosition[] {
  return innerOffsets[region].map(([x, y]) => {
    const center = toPlanPoint({ x: x * footprint.width, y: y * footprint.length }, footprint);
    return { bounds: getBoundsAt(center, size) };
  });
}

/** Around `footprint` at each of `gapsPx` from its edge, shifted into `container`. */
export function* iterateOuterPositions(
  footprint: Footprint,
  size: Size,
  container: Bounds,
  gapsPx: readonly number[],
): Generator<MarkPosition> {
  for (const gapPx of gapsPx) {
    for (const direction of outerDirections) {
      const edgePx = getEdgeDistance(footprint, direction);
      const getPoint = (distancePx: number) =>
        addPoints(footprint, scalePoint(direction, distancePx));
      const center = addPoints(getPoint(edgePx + gapPx), {
        x: (Math.round(direction.x) * size.width) / 2,
        y: (Math.round(direction.y) * size.height) / 2,
      });
      const bounds = getBoundsAt(clampPoint(center, container, size), size);
      const end = getPoint(edgePx - Math.min(pointerInsetPx, 0.2 * edgePx));
      yield { bounds, pointer: { start: clampPoint(end, bounds), end } };
    }
  }
}

/** Centred on points of `segment`, shifted into `container`. */
export function getSegmentPositions(
  { start, end }: Segment,
  size: Size,
  container: Bounds,
): MarkPosition[] {
  return segmentFractions.map((fraction) => ({
    bounds: getBoundsAt(clampPoint(interpolatePoint(start, end, fraction), container, size), size),
  }));
}

/** Covering one pixel of a reserved area costs as much as covering this many pixels of an item. */
const reservedAreaWeight = 100;

/** The first of `candidates`, which must not be empty, with the least weighted overlap. */
export function findLeastCoveringPosition<Candidate extends { bounds: Bounds }>(
  candidates: readonly Candidate[],
  reservedBounds: readonly Bounds[],
  itemBounds: readonly Bounds[],
): Candidate {
  // Areas are rounded, so that floating-point error cannot rank a later candidate first.
  const sumOverlap = (bounds: Bounds, others: readonly Bounds[]) =>
    Math.round(others.reduce((area, other) => area + getOverlapArea(bounds, other), 0));
  return candidates
    .map((candidate) => ({
      candidate,
      cost:
        reservedAreaWeight * sumOverlap(candidate.bounds, reservedBounds) +
        sumOverlap(candidate.bounds, itemBounds),
    }))
    .reduce((best, next) => (next.cost < best.cost ? next : best)).candidate;
}
