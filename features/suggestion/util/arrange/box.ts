import { toRadians } from '~/lib/geometry/angle';
import { cornerSigns, type Footprint } from '~/lib/geometry/footprint';

import type { Placement } from '../../model/suggestion';

/** A rectangle grown by `radiusM`. A circle has only a radius, and a segment only a width. */
export interface BoxSize {
  halfWidthM: number;
  halfLengthM: number;
  radiusM: number;
}

/** A footprint prepared for `getGap`, which the search calls for every pair of candidates. */
export interface Box extends Placement, BoxSize {
  cosine: number;
  sine: number;
  /** The radius of the circle around the box. */
  outerRadiusM: number;
}

const cornerSize = { halfWidthM: 0, halfLengthM: 0, radiusM: 0.001 };

export function getBoxSize({ shape, width, length }: Footprint): BoxSize {
  return shape === 'circle'
    ? { halfWidthM: 0, halfLengthM: 0, radiusM: width / 2 }
    : { halfWidthM: width / 2, halfLengthM: length / 2, radiusM: 0 };
}

export function createBox(size: BoxSize, { x, y, rotation }: Placement): Box {
  const { halfWidthM, halfLengthM, radiusM } = size;
  const cosine = Math.cos(toRadians(rotation));
  const sine = Math.sin(toRadians(rotation));
  const outerRadiusM = Math.sqrt(halfWidthM * halfWidthM + halfLengthM * halfLengthM) + radiusM;
  return { x, y, rotation, halfWidthM, halfLengthM, radiusM, cosine, sine, outerRadiusM };
}

/** The distance from the rectangle of `box` to the bounds of that of `other` on the axes of `box`. */
function getAxisDistance(box: Box, other: Box): number {
  const { cosine, sine } = box;
  const offsetX = other.x - box.x;
  const offsetY = other.y - box.y;
  // The absolute values are written out, because without a JIT each call of `Math.abs` is slow.
  const dot = cosine * other.cosine + sine * other.sine;
  const cross = cosine * other.sine - sine * other.cosine;
  const turnCosine = dot < 0 ? -dot : dot;
  const turnSine = cross < 0 ? -cross : cross;
  const localX = offsetX * cosine + offsetY * sine;
  const localY = offsetY * cosine - offsetX * sine;
  const extentX = box.halfWidthM + other.halfWidthM * turnCosine + other.halfLengthM * turnSine;
  const extentY = box.halfLengthM + other.halfWidthM * turnSine + other.halfLengthM * turnCosine;
  const gapX = (localX < 0 ? -localX : localX) - extentX;
  const gapY = (localY < 0 ? -localY : localY) - extentY;
  if (gapX > 0 && gapY > 0) return Math.sqrt(gapX * gapX + gapY * gapY);
  return gapX > gapY ? gapX : gapY;
}

/**
 * The distance between two boxes, negative when they overlap. It is exact when they are parallel or
 * one is a circle, and otherwise a lower bound with the right sign.
 */
export function getGap(first: Box, second: Box): number {
  const radiiM = first.radiusM + second.radiusM;
  if (first.radiusM > 0) return getAxisDistance(second, first) - radiiM;
  const distanceM = getAxisDistance(first, second);
  if (second.radiusM > 0 || (first.rotation - second.rotation) % 90 === 0)
    return distanceM - radiiM;
  return Math.max(distanceM, getAxisDistance(second, first));
}

/** A quick test that the gap between two boxes exceeds `gapM`. False does not mean that it is less. */
export function isFarFrom(first: Box, second: Box, gapM: number): boolean {
  const offsetX = second.x - first.x;
  const offsetY = second.y - first.y;
  const distanceM = first.outerRadiusM + second.outerRadiusM + gapM;
  return offsetX * offsetX + offsetY * offsetY > distanceM * distanceM;
}

/** The smallest gap between `box` and `others`, or `maxGapM` when that is less. */
export function getNearestGap(box: Box, others: readonly Box[], maxGapM: number): number {
  let nearestGapM = maxGapM;
  for (let index = 0, other = others[0]; other; other = others[++index]) {
    // The distance across `other` bounds the gap from below, and rules out most edges of an outline.
    const acrossM = (box.y - other.y) * other.cosine - (box.x - other.x) * other.sine;
    const rangeM = nearestGapM + box.outerRadiusM + other.halfLengthM + other.radiusM;
    if (acrossM > rangeM || -acrossM > rangeM) continue;
    if (isFarFrom(box, other, nearestGapM > 0 ? nearestGapM : 0)) continue;
    const gapM = getGap(box, other);
    if (gapM < nearestGapM) nearestGapM = gapM;
  }
  return nearestGapM;
}

/** True when `box` is parallel or square to `angleDeg`, within the rounding of a rotation. */
export function isSquaredTo(box: Box, angleDeg: number): boolean {
  return (box.rotation - angleDeg + 721) % 90 <= 2;
}

/** A box of `size` with the rotation of `box`, centred `offsetM` toward the front of `box`. */
export function createParallelBox(box: Box, size: BoxSize, offsetM = 0): Box {
  const { rotation, cosine, sine } = box;
  const { halfWidthM, halfLengthM, radiusM } = size;
  const x = box.x - sine * offsetM;
  const y = box.y + cosine * offsetM;
  const outerRadiusM = Math.sqrt(halfWidthM * halfWidthM + halfLengthM * halfLengthM) + radiusM;
  return { x, y, rotation, halfWidthM, halfLengthM, radiusM, cosine, sine, outerRadiusM };
}

/** The corners of the box's rectangle, as small circles. */
export function getCorners({ x, y, halfWidthM, halfLengthM, cosine, sine }: Box): Box[] {
  return cornerSigns.map((sign) =>
    createBox(cornerSize, {
      x: x + sign.x * halfWidthM * cosine - sign.y * halfLengthM * sine,
      y: y + sign.x * halfWidthM * sine + sign.y * halfLengthM * cosine,
      rotation: 0,
    }),
  );
}
