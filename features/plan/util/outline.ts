import type { Point } from '~/lib/geometry/point';
import { getPolygonArea, hasSelfIntersection } from '~/lib/geometry/polygon';

export const minVertexCount = 3;
export const maxVertexCount = 100;
const minAreaM2 = 1e-6;

export type OutlineError = 'tooFewVertices' | 'tooManyVertices' | 'zeroArea' | 'selfIntersection';

function isCollinear([first, ...others]: readonly Point[]): boolean {
  const second = others.find((vertex) => vertex.x !== first?.x || vertex.y !== first.y);
  if (!first || !second) return true;
  return others.every((vertex) => getPolygonArea([first, second, vertex]) < minAreaM2);
}

/** Why `vertices` is not a valid closed outline, or null when it is one. */
export function getOutlineError(vertices: readonly Point[]): OutlineError | null {
  if (vertices.length < minVertexCount) return 'tooFewVertices';
  if (vertices.length > maxVertexCount) return 'tooManyVertices';
  if (isCollinear(vertices)) return 'zeroArea';
  return hasSelfIntersection(vertices, true) ? 'selfIntersection' : null;
}

/** Why `vertices` is not a valid unfinished outline, or null when it is one. */
export function getDraftOutlineError(vertices: readonly Point[]): OutlineError | null {
  if (vertices.length > maxVertexCount) return 'tooManyVertices';
  return hasSelfIntersection(vertices, false) ? 'selfIntersection' : null;
}
