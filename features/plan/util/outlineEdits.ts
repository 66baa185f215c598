import {
  addPoints,
  getCrossProduct,
  getDistance,
  scalePoint,
  subtractPoints,
  type Point,
} from '~/lib/geometry/point';
import { getEdges, getOpenEdges, getRectangleVertices } from '~/lib/geometry/polygon';
import { toleranceM, type Segment } from '~/lib/geometry/segment';
import { roundTo } from '~/lib/math';

import { maxCoordinateM } from '../model/placedItem';
import { getDraftOutlineError, getOutlineError, type OutlineError } from './outline';

export type OutlineEditError = OutlineError | 'outOfRange';

export type OutlineEditResult =
  { ok: true; vertices: Point[] } | { ok: false; reason: OutlineEditError };

function isInRange({ x, y }: Point): boolean {
  return Math.abs(x) <= maxCoordinateM && Math.abs(y) <= maxCoordinateM;
}

/** Rounds to millimetres first, so the validated vertices are exactly the stored ones. */
function validateVertices(points: readonly Point[], isClosed: boolean): OutlineEditResult {
  const vertices = points.map(({ x, y }) => ({ x: roundTo(x, 3), y: roundTo(y, 3) }));
  if (!vertices.every(isInRange)) return { ok: false, reason: 'outOfRange' };
  const reason = isClosed ? getOutlineError(vertices) : getDraftOutlineError(vertices);
  return reason ? { ok: false, reason } : { ok: true, vertices };
}

function getUnitVector({ start, end }: Segment): Point {
  return scalePoint(subtractPoints(end, start), 1 / getDistance(start, end));
}

export function appendVertex(draftVertices: readonly Point[], point: Point): OutlineEditResult {
  return validateVertices([...draftVertices, point], false);
}

export function closeOutline(draftVertices: readonly Point[]): OutlineEditResult {
  return validateVertices(draftVertices, true);
}

export function moveVertex(
  vertices: readonly Point[],
  vertexIndex: number,
  point: Point,
  isClosed = true,
): OutlineEditResult {
  return validateVertices(
    vertices.map((vertex, index) => (index === vertexIndex ? point : vertex)),
    isClosed,
  );
}

/** Splits the edge that starts at `edgeIndex`. The new vertex has the index `edgeIndex + 1`. */
export function insertVertex(
  vertices: readonly Point[],
  edgeIndex: number,
  point: Point,
  isClosed = true,
): OutlineEditResult {
  return validateVertices(
    vertices.flatMap((vertex, index) => (index === edgeIndex ? [vertex, point] : [vertex])),
    isClosed,
  );
}

export function deleteVertex(
  vertices: readonly Point[],
  vertexIndex: number,
  isClosed = true,
): OutlineEditResult {
  return validateVertices(
    vertices.filter((_, index) => index !== vertexIndex),
    isClosed,
  );
}

/**
 * Moves the edge's end along the edge. In a draft, the later vertices move with it. In a closed
 * outline, so does the next vertex when that keeps every angle, so a rectangle stays a rectangle.
 */
export function setEdgeLength(
  vertices: readonly Point[],
  edgeIndex: number,
  lengthM: number,
  isClosed = true,
): OutlineEditResult {
  const edges = isClosed ? getEdges(vertices) : getOpenEdges(vertices);
  const edge = edges[edgeIndex];
  if (!edge || !(lengthM > 0)) return { ok: false, reason: 'outOfRange' };

  const direction = getUnitVector(edge);
  const offset = scalePoint(direction, lengthM - getDistance(edge.start, edge.end));
  const oppositeEdge = edges[(edgeIndex + 2) % edges.length] ?? edge;
  const isOppositeParallel =
    Math.abs(getCrossProduct(direction, getUnitVector(oppositeEdge))) < toleranceM;

  function shouldMove(vertex: Point, index: number): boolean {
    if (!isClosed) return index > edgeIndex;
    return vertex === edge?.end || (isOppositeParallel && vertex === oppositeEdge.start);
  }

  return validateVertices(
    vertices.map((vertex, index) =>
      shouldMove(vertex, index) ? addPoints(vertex, offset) : vertex,
    ),
    isClosed,
  );
}

export function createRectangleOutline(
  widthM: number,
  lengthM: number,
  topLeft: Point = { x: 0, y: 0 },
): OutlineEditResult {
  const corners = getRectangleVertices(widthM, lengthM);
  return closeOutline(corners.map((corner) => addPoints(topLeft, corner)));
}
