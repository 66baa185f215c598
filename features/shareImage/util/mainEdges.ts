import { getAngleDifference, getScreenAngle } from '~/lib/geometry/angle';
import { getBounds } from '~/lib/geometry/bounds';
import { getDistance, subtractPoints, type Point } from '~/lib/geometry/point';
import { getEdges } from '~/lib/geometry/polygon';
import type { Segment } from '~/lib/geometry/segment';

const maxEdgeCount = 3;
/** An edge shorter than this fraction of the site's shorter extent says little about its size. */
const minEdgeFraction = 0.4;
const maxParallelAngleDeg = 10;

function getLength({ start, end }: Segment): number {
  return getDistance(start, end);
}

function areParallel(first: Segment, second: Segment): boolean {
  const getAngle = ({ start, end }: Segment) => getScreenAngle(subtractPoints(end, start));
  const differenceDeg = getAngleDifference(getAngle(first), getAngle(second));
  return Math.min(differenceDeg, 180 - differenceDeg) <= maxParallelAngleDeg;
}

/**
 * The segments whose lengths describe the site: its longest edges that are not parallel. An outline
 * with fewer than two long edges, such as a round one, gets the top and right sides of its bounds.
 */
export function getMainEdges(outline: readonly Point[]): Segment[] {
  if (outline.length === 0) return [];
  const { minX, minY, maxX, maxY } = getBounds(outline);
  const minLengthM = minEdgeFraction * Math.min(maxX - minX, maxY - minY);
  const longEdges = getEdges(outline)
    .filter((edge) => getLength(edge) >= minLengthM)
    .sort((first, second) => getLength(second) - getLength(first));
  const mainEdges = longEdges.filter(
    (edge, index) => !longEdges.slice(0, index).some((longer) => areParallel(edge, longer)),
  );
  if (mainEdges.length >= 2) return mainEdges.slice(0, maxEdgeCount);
  const corner = { x: maxX, y: minY };
  return [
    { start: { x: minX, y: minY }, end: corner },
    { start: corner, end: { x: maxX, y: maxY } },
  ];
}
