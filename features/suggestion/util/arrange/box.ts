import { toRadians } from '~/lib/geometry/angle';
import type { Footprint } from '~/lib/geometry/footprint';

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
}

export function getBoxSize({ shape, width, length }: Footprint): BoxSize {
  return shape === 'circle'
    ? { halfWidthM: 0, halfLengthM: 0, radiusM: width / 2 }
    : { halfWidthM: width / 2, halfLengthM: length / 2, radiusM: 0 };
}

export function createBox(size: BoxSize, { x, y, rotation }: Placement): Box {
  const { halfWidthM, halfLengthM, radiusM } = size;
  const cosine = Math.cos(toRadians(rotation));
  const sine = Math.sin(toRadians(rotation));
  return { x, y, rotation, halfWidthM, halfLengthM, radiusM, cosine, sine };
}

/** The distance from the rectangle of `box` to the bounds of that of `other` on the axes of `box`. */
function getAxisDistance(box: Box, other: Box): number {
  const { cosine, sine } = box;
  const offsetX = other.x - box.x;
  const offsetY = other.y - box.y;
  const turnCosine = Math.abs(cosine * other.cosine + sine * other.sine);
  const turnSine = Math.abs(cosine * other.sine - sine * other.cosine);
  const extentX = box.halfWidthM + other.halfWidthM * turnCosine + other.halfLengthM * turnSine;
  const extentY = box.halfLengthM + other.halfWidthM * turnSine + other.halfLengthM * turnCosine;
  const gapX = Math.abs(offsetX * cosine + offsetY * sine) - extentX;
  const gapY = Math.abs(offsetY * cosine - offsetX * sine) - extentY;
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
