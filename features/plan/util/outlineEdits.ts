import { toRadians } from '~/lib/geometry/angle';
import {
  addPoints,
  getDistance,
  getDotProduct,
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

const minParallelCosine = Math.cos(toRadians(1));
/** Consecutive edges that turn by less than 30° form one side. */
const minSameSideCosine = Math.cos(toRadians(30));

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

function getLength({ start, end }: Segment): number {
  return getDistance(start, end);
}

function getUnitVector(edge: Segment): Point {
  return scalePoint(subtractPoints(edge.end, edge.start), 1 / getLength(edge));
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
 * The share of the offset of a resized edge's end that each vertex takes, starting at that end.
 * `laterEdges` are the closed outline's other edges, in order.
 */
function getOffsetShares(
  laterEdges: readonly Segment[],
  direction: Point,
  changeM: number,
): number[] {
  // An opposite edge changes by the same length, so the outline keeps every angle.
  const oppositeIndex = laterEdges.findIndex(
    (edge) =>
      getDotProduct(direction, getUnitVector(edge)) < -minParallelCosine &&
      getLength(edge) + changeM > toleranceM,
  );
  if (oppositeIndex !== -1) return laterEdges.slice(0, oppositeIndex + 1).map(() => 1);

  // Otherwise the next side pivots on its far corner, with the vertices that lie along it.
  const sideDirection = laterEdges[0] ? getUnitVector(laterEdges[0]) : direction;
  const cornerIndex = laterEdges.findIndex(
    (edge) => getDotProduct(sideDirection, getUnitVector(edge)) < minSameSideCosine,
  );
  const lengthsM = laterEdges.slice(0, Math.max(1, cornerIndex)).map(getLength);
  const sumFrom = (index: number) => lengthsM.slice(index).reduce((sum, next) => sum + next, 0);
  return lengthsM.map((_, index) => sumFrom(index) / sumFrom(0));
}

/**
 * Moves the edge's end along the edge. In a draft, the later vertices move with it. In a closed
 * outline, so does the whole next side, so a rectangle stays a rectangle.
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
  const changeM = lengthM - getLength(edge);
  const laterEdges = [...edges.slice(edgeIndex + 1), ...edges.slice(0, edgeIndex)];
  const shares = isClosed
    ? getOffsetShares(laterEdges, direction, changeM)
    : vertices.slice(edgeIndex + 1).map(() => 1);

  return validateVertices(
    vertices.map((vertex, index) => {
      const share = shares[(index - edgeIndex - 1 + vertices.length) % vertices.length] ?? 0;
      return addPoints(vertex, scalePoint(direction, changeM * share));
    }),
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
