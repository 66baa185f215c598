import { getBounds, getBoundsCenter } from './bounds';
import type { Point } from './point';

/** Positive when `point` is on the inner side of the edge of a clockwise polygon. */
function getSide(point: Point, start: Point, end: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

function clipToEdge(polygon: readonly Point[], start: Point, end: Point): Point[] {
  const clipped: Point[] = [];
  let previous = polygon.at(-1) ?? start;
  let previousSide = getSide(previous, start, end);
  for (const vertex of polygon) {
    const side = getSide(vertex, start, end);
    if (side * previousSide < 0) {
      const fraction = previousSide / (previousSide - side);
      clipped.push({
        x: previous.x + (vertex.x - previous.x) * fraction,
        y: previous.y + (vertex.y - previous.y) * fraction,
      });
    }
    if (side >= 0) clipped.push(vertex);
    previous = vertex;
    previousSide = side;
  }
  return clipped;
}

/**
 * The intersection of two convex polygons that are clockwise on screen (Sutherland–Hodgman).
 * It is clockwise too, and empty when they do not overlap.
 */
export function intersectConvexPolygons(
  subject: readonly Point[],
  clip: readonly Point[],
): readonly Point[] {
  let polygon = subject;
  let start = clip.at(-1);
  if (!start) return [];
  const bounds = getBounds(subject);
  const center = getBoundsCenter(bounds);
  const [halfWidth, halfHeight] = [bounds.maxX - center.x, bounds.maxY - center.y];
  for (const end of clip) {
    // An edge that has the subject's whole bounding box on its inner side removes nothing.
    const boxExtent =
      Math.abs(end.x - start.x) * halfHeight + Math.abs(end.y - start.y) * halfWidth;
    const centerSide = getSide(center, start, end);
    if (centerSide < -boxExtent) return [];
    if (centerSide <= boxExtent) polygon = clipToEdge(polygon, start, end);
    if (polygon.length < 3) return [];
    start = end;
  }
  return polygon;
}
