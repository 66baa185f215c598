import { clamp } from '../math';
import {
  getCrossProduct,
  getDistance,
  getDotProduct,
  interpolatePoint,
  subtractPoints,
  type Point,
} from './point';

export interface Segment {
  start: Point;
  end: Point;
}

/** Lengths below this are floating-point error, so points this close count as touching. */
export const toleranceM = 1e-6;

export function getClosestPointOnSegment(point: Point, { start, end }: Segment): Point {
  const direction = subtractPoints(end, start);
  const squaredLength = getDotProduct(direction, direction);
  if (squaredLength === 0) return start;
  const fraction = getDotProduct(subtractPoints(point, start), direction) / squaredLength;
  return interpolatePoint(start, end, clamp(fraction, 0, 1));
}

export function getDistanceToSegment(point: Point, segment: Segment): number {
  return getDistance(point, getClosestPointOnSegment(point, segment));
}

export function isPointOnSegment(point: Point, segment: Segment): boolean {
  return getDistanceToSegment(point, segment) < toleranceM;
}

function doesStraddleLine(segment: Segment, line: Segment): boolean {
  const direction = subtractPoints(line.end, line.start);
  const startSide = getCrossProduct(direction, subtractPoints(segment.start, line.start));
  const endSide = getCrossProduct(direction, subtractPoints(segment.end, line.start));
  return startSide * endSide < 0;
}

/** True when the segments cross or touch. */
export function doSegmentsIntersect(first: Segment, second: Segment): boolean {
  return (
    (doesStraddleLine(first, second) && doesStraddleLine(second, first)) ||
    isPointOnSegment(first.start, second) ||
    isPointOnSegment(first.end, second) ||
    isPointOnSegment(second.start, first) ||
    isPointOnSegment(second.end, first)
  );
}
