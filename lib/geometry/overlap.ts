import { rotatePoint } from './angle';
import { doBoundsOverlap, getBounds } from './bounds';
import {
  getDistanceToFootprint,
  getFootprintBounds,
  getFootprintPolygon,
  toLocalPoint,
  type Footprint,
} from './footprint';
import { getCrossProduct, getDistance, subtractPoints, type Point } from './point';
import { getEdges, isPointInPolygon } from './polygon';
import { getDistanceToSegment, toleranceM, type Segment } from './segment';

// Every test here is exact for circles, and shapes that only touch do not overlap.

/** A separating-axis test of `points` on the two axes of the rectangle. */
function doesSpanBothAxes(points: readonly Point[], rectangle: Footprint): boolean {
  const halfWidth = rectangle.width / 2 - toleranceM;
  const halfLength = rectangle.length / 2 - toleranceM;
  return doBoundsOverlap(getBounds(points.map((point) => toLocalPoint(point, rectangle))), {
    minX: -halfWidth,
    minY: -halfLength,
    maxX: halfWidth,
    maxY: halfLength,
  });
}

/** A separating-axis test on the normal of the line through `segment`. */
function doesLineCrossRectangle({ start, end }: Segment, rectangle: Footprint): boolean {
  const direction = rotatePoint(subtractPoints(end, start), -rectangle.rotation);
  const centerOffset = Math.abs(getCrossProduct(direction, toLocalPoint(start, rectangle)));
  const halfExtent =
    (Math.abs(direction.y) * rectangle.width + Math.abs(direction.x) * rectangle.length) / 2;
  return centerOffset < halfExtent - toleranceM * getDistance(start, end);
}

function doesSegmentEnterFootprint(segment: Segment, footprint: Footprint): boolean {
  if (footprint.shape === 'circle') {
    return getDistanceToSegment(footprint, segment) < footprint.width / 2 - toleranceM;
  }
  return (
    doesSpanBothAxes([segment.start, segment.end], footprint) &&
    doesLineCrossRectangle(segment, footprint)
  );
}

function doesBoundaryEnterFootprint(vertices: readonly Point[], footprint: Footprint): boolean {
  const bounds = getFootprintBounds(footprint);
  return getEdges(vertices).some(
    (edge) =>
      doBoundsOverlap(bounds, getBounds([edge.start, edge.end])) &&
      doesSegmentEnterFootprint(edge, footprint),
  );
}

function doesCircleOverlap(circle: Footprint, other: Footprint): boolean {
  return getDistanceToFootprint(circle, other) < circle.width / 2 - toleranceM;
}

export function doFootprintsOverlap(first: Footprint, second: Footprint): boolean {
  if (first.shape === 'circle') return doesCircleOverlap(first, second);
  if (second.shape === 'circle') return doesCircleOverlap(second, first);
  return (
    doesSpanBothAxes(getFootprintPolygon(first), second) &&
    doesSpanBothAxes(getFootprintPolygon(second), first)
  );
}

/** A footprint that no edge enters lies wholly on the same side of the boundary as its centre. */
export function isFootprintInPolygon(footprint: Footprint, vertices: readonly Point[]): boolean {
  return isPointInPolygon(footprint, vertices) && !doesBoundaryEnterFootprint(vertices, footprint);
}

export function doesFootprintOverlapPolygon(
  footprint: Footprint,
  vertices: readonly Point[],
): boolean {
  return isPointInPolygon(footprint, vertices) || doesBoundaryEnterFootprint(vertices, footprint);
}
