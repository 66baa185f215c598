import fc from 'fast-check';

import { buildRectangle } from '~/test/builders';
import { footprintArbitrary } from '~/test/geometryArbitraries';

import { intersectConvexPolygons } from '../convexClip';
import { getFootprintPolygon } from '../footprint';
import { addPoints } from '../point';
import { getPolygonArea } from '../polygon';

const square = buildRectangle(2, 2);

function moveSquare(offset) {
  return square.map((vertex) => addPoints(vertex, offset));
}

it('returns the part that two squares share', () => {
  expect(getPolygonArea(intersectConvexPolygons(square, moveSquare({ x: 1, y: 1 })))).toBe(1);
});

it('returns no vertices for separate squares', () => {
  expect(intersectConvexPolygons(square, moveSquare({ x: 3, y: 0 }))).toEqual([]);
});

it('gives the same area in either order', () => {
  const polygonArbitrary = footprintArbitrary.map(getFootprintPolygon);
  fc.assert(
    fc.property(polygonArbitrary, polygonArbitrary, (first, second) => {
      expect(getPolygonArea(intersectConvexPolygons(first, second))).toBeCloseTo(
        getPolygonArea(intersectConvexPolygons(second, first)),
      );
    }),
  );
});
