import { doBoundsOverlap, expandBounds, getBounds } from './bounds';
import { getCrossProduct, getDistance, type Point } from './point';
import { doSegmentsIntersect, isPointOnSegment, toleranceM, type Segment } from './segment';

/** The edges of a closed polygon. Edge `i` starts at vertex `i`. */
export function getEdges(vertices: readonly Point[]): Segment[] {
  return vertices.map((start, index) => ({
    start,
    end: vertices[(index + 1) % vertices.length] ?? start,
  }));
}

/** The edges of an open polyline. */
export function getOpenEdges(vertices: readonly Point[]): Segment[] {
  return getEdges(vertices).slice(0, -1);
}

/** Clockwise from the top left corner, which is at the origin. */
export function getRectangleVertices(width: number, length: number): Point[] {
  return [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: length },
    { x: 0, y: length },
  ];
}

export function getPolygonArea(vertices: readonly Point[]): number {
  const doubleArea = getEdges(vertices).reduce(
    (sum, { start, end }) => sum + getCrossProduct(start, end),
    0,
  );
  return Math.abs(doubleArea) / 2;
}

/** Even-odd ray casting. The result for a point on an edge is unspecified. */
export function isPointInPolygon(point: Point, vertices: readonly Point[]): boolean {
  let isInside = false;
  let start = vertices.at(-1) ?? point;
  for (const end of vertices) {
    if (start.y > point.y !== end.y > point.y) {
      const crossingX = start.x + ((point.y - start.y) / (end.y - start.y)) * (end.x - start.x);
      if (point.x < crossingX) isInside = !isInside;
    }
    start = end;
  }
  return isInside;
}

export function isPointInOrOnPolygon(point: Point, vertices: readonly Point[]): boolean {
  return (
    isPointInPolygon(point, vertices) ||
    getEdges(vertices).some((edge) => isPointOnSegment(point, edge))
  );
}

/** Consecutive edges share a vertex, so they intersect only when one runs back along the other. */
function doesReverse(edge: Segment, nextEdge: Segment): boolean {
  return isPointOnSegment(nextEdge.end, edge) || isPointOnSegment(edge.start, nextEdge);
}

/** True when a vertex repeats, or two edges meet anywhere but at the vertex that joins them. */
export function hasSelfIntersection(vertices: readonly Point[], isClosed: boolean): boolean {
  const edges = (isClosed ? getEdges(vertices) : getOpenEdges(vertices)).map((edge) => ({
    ...edge,
    bounds: expandBounds(getBounds([edge.start, edge.end]), toleranceM),
  }));
  return edges.some(
    (edge, index) =>
      getDistance(edge.start, edge.end) < toleranceM ||
      edges.slice(index + 1).some((laterEdge, offset) => {
        if (offset === 0) return doesReverse(edge, laterEdge);
        if (isClosed && offset === edges.length - 2) return doesReverse(laterEdge, edge);
        return (
          doBoundsOverlap(edge.bounds, laterEdge.bounds) && doSegmentsIntersect(edge, laterEdge)
        );
      }),
  );
}
