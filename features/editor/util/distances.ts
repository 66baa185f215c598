import type { PlacedItem } from '~/features/plan/model/placedItem';
import { getOccupiedFootprint } from '~/features/plan/util/placementWarnings';
import { getDistanceToFootprint, getFootprintPolygon } from '~/lib/geometry/footprint';
import { doFootprintsOverlap, isFootprintInPolygon } from '~/lib/geometry/overlap';
import { getDistance, getMidpoint, type Point } from '~/lib/geometry/point';
import { getEdges } from '~/lib/geometry/polygon';
import { getClosestPointOnSegment, toleranceM, type Segment } from '~/lib/geometry/segment';
import { getItemTraits } from '~/lib/items/itemTraits';

const neighborCount = 2;
/** Only this many items, nearest to the centre first, are measured exactly. */
const candidateCount = 5;
const minGapM = 0.05;

export interface Gap extends Segment {
  lengthM: number;
}

/** Edge midpoints come first, so that the gap between two parallel edges starts at one. */
function getProbePoints(polygon: readonly Point[]): Point[] {
  return [...getEdges(polygon).map(({ start, end }) => getMidpoint(start, end)), ...polygon];
}

/** A test against the bounds of `segment`, which is cheaper than its closest point. */
function isFartherThan({ x, y }: Point, { start, end }: Segment, distanceM: number): boolean {
  return (
    Math.max(Math.min(start.x, end.x) - x, x - Math.max(start.x, end.x)) > distanceM ||
    Math.max(Math.min(start.y, end.y) - y, y - Math.max(start.y, end.y)) > distanceM
  );
}

/** The shortest segment between the boundaries of two polygons that do not cross. */
function findGap(first: readonly Point[], second: readonly Point[]): Gap {
  let gap: Gap = { start: { x: 0, y: 0 }, end: { x: 0, y: 0 }, lengthM: Infinity };
  for (const [from, to] of [
    [first, second],
    [second, first],
  ] as const) {
    const edges = getEdges(to);
    for (const start of getProbePoints(from)) {
      for (const edge of edges) {
        if (isFartherThan(start, edge, gap.lengthM)) continue;
        const end = getClosestPointOnSegment(start, edge);
        const lengthM = getDistance(start, end);
        if (lengthM < gap.lengthM - toleranceM) gap = { start, end, lengthM };
      }
    }
  }
  return gap;
}

function isNeighbor(item: PlacedItem, other: PlacedItem): boolean {
  const { isGround, isNote, isFurniture, isFire } = getItemTraits(other);
  if (other.id === item.id || isGround || isNote) return false;
  return !isFurniture || isFire || (getItemTraits(item).isFurniture && !getItemTraits(item).isFire);
}

/** From `item` to the nearest edge of `outline` and to its nearest neighbours. A tree is measured at its trunk. */
export function findGaps(
  item: PlacedItem,
  items: readonly PlacedItem[],
  outline: readonly Point[],
): Gap[] {
  if (getItemTraits(item).isNote) return [];
  const footprint = getOccupiedFootprint(item);
  const polygon = getFootprintPolygon(footprint);
  const candidates = items
    .filter((other) => isNeighbor(item, other))
    .map(getOccupiedFootprint)
    .map((other) => ({ other, distanceM: getDistanceToFootprint(item, other) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, candidateCount);
  // A gap is `distanceM` less a length between the footprint's inner and outer radius.
  const { width, length } = footprint;
  const radiusRangeM = (Math.hypot(width, length) - Math.min(width, length)) / 2;
  const maxDistanceM = (candidates[neighborCount - 1]?.distanceM ?? Infinity) + radiusRangeM;
  const neighborGaps = candidates
    .filter(({ distanceM }) => distanceM <= maxDistanceM)
    .map(({ other }) =>
      doFootprintsOverlap(footprint, other)
        ? { start: item, end: item, lengthM: 0 }
        : findGap(polygon, getFootprintPolygon(other)),
    )
    .sort((first, second) => first.lengthM - second.lengthM)
    .slice(0, neighborCount);
  const isInside = outline.length > 0 && isFootprintInPolygon(footprint, outline);
  const edgeGaps = isInside ? [findGap(polygon, outline)] : [];
  return [...edgeGaps, ...neighborGaps].filter(({ lengthM }) => lengthM >= minGapM);
}
