import { addPoints, scalePoint, subtractPoints, type Point } from '~/lib/geometry/point';
import { clamp } from '~/lib/math';

/** 0 before `start` and 1 after `end`, easing in and out between them (smoothstep). */
export function getPhase(progress: number, start: number, end: number): number {
  const fraction = clamp((progress - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return addPoints(start, scalePoint(subtractPoints(end, start), fraction));
}
