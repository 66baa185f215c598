import { getDirection } from '~/lib/geometry/angle';
import {
  addPoints,
  getCrossProduct,
  getDistance,
  getDotProduct,
  getMidpoint,
  scalePoint,
  type Point,
} from '~/lib/geometry/point';
import { getEdges, getRectangleVertices } from '~/lib/geometry/polygon';
import { roundTo } from '~/lib/math';

/** Clockwise from screen-up, 90° apart. */
export const rowSides = ['top', 'right', 'bottom', 'left'] as const;

interface RowOptions {
  side: (typeof rowSides)[number];
  count: number;
  spacingM: number;
}

const edgeOffsetM = 1;
const defaultOutline = getRectangleVertices(10, 8);

/** Evenly spaced positions along the edge that shows most to `side`, just outside `outline`. */
export function getRowPositions(
  outline: readonly Point[],
  { side, count, spacingM }: RowOptions,
): Point[] {
  const edges = getEdges(outline.length > 0 ? outline : defaultOutline);
  const winding = Math.sign(
    edges.reduce((sum, { start, end }) => sum + getCrossProduct(start, end), 0),
  );
  const sideDirection = getDirection(90 * rowSides.indexOf(side));
  // Each `normal` points outward and is as long as its edge.
  const { start, end, normal } = edges
    .map(({ start, end }) => ({
      start,
      end,
      normal: scalePoint({ x: end.y - start.y, y: start.x - end.x }, winding),
    }))
    .reduce((best, edge) =>
      getDotProduct(edge.normal, sideDirection) > getDotProduct(best.normal, sideDirection)
        ? edge
        : best,
    );

  const outward = scalePoint(normal, 1 / getDistance(start, end));
  const center = addPoints(getMidpoint(start, end), scalePoint(outward, edgeOffsetM));
  return Array.from({ length: count }, (_, index) => {
    const offsetM = (index - (count - 1) / 2) * spacingM;
    return {
      x: roundTo(center.x - outward.y * offsetM, 2),
      y: roundTo(center.y + outward.x * offsetM, 2),
    };
  });
}
