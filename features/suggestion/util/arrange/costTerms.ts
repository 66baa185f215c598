import type { Point } from '~/lib/geometry/point';

// A cost says how far a layout is from what a person would pitch. One unit of cost is about one
// metre more between a tent and the living area. It only ranks: the rule table decides validity.

/**
 * The cost of the square of each metre by which a clearance of the rule table is missed. A `soft`
 * cost accepts a position that a small move makes valid; a `hard` one then forces that move.
 */
export const stiffnesses = { soft: 250, hard: 6000 };

/** A goal presses a unit this far into a `hard` cost at most, so clearances are this much larger. */
const clearanceMarginM = 0.06;
/** The free ground that a person wants beyond the doorway. */
export const porchDepthM = 1;

/** The square of the metres by which `gapM` is less than `preferredGapM`. */
export function getShortfall(gapM: number, preferredGapM: number): number {
  return gapM < preferredGapM ? (preferredGapM - gapM) * (preferredGapM - gapM) : 0;
}

/** The cost of a gap that the rule table requires to be 0 or more. */
export function getClearanceCost(gapM: number, stiffness: number): number {
  return gapM < clearanceMarginM ? stiffness * getShortfall(gapM, clearanceMarginM) : 0;
}

/** The cost of something that stands `gapM` from a doorway. */
export function getDoorwayCost(gapM: number, stiffness: number): number {
  return 25 * getShortfall(gapM, porchDepthM) + getClearanceCost(gapM, stiffness);
}

/** 0 when the unit vector points from `start` at `end`, 1 at a right angle and 2 when opposite. */
export function getDeviation(start: Point, end: Point, unitX: number, unitY: number): number {
  const offsetX = end.x - start.x;
  const offsetY = end.y - start.y;
  const distanceM = Math.sqrt(offsetX * offsetX + offsetY * offsetY) || 1;
  return 1 - (offsetX * unitX + offsetY * unitY) / distanceM;
}

/** The cost of a tent's door not facing `target`. */
export function getFacingCost(tent: Point & { sine: number; cosine: number }, target: Point) {
  const deviation = getDeviation(tent, target, -tent.sine, tent.cosine);
  return (12 + 14 * deviation) * deviation;
}
