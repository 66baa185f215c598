import fc from 'fast-check';

import { buildRectangle } from '~/test/builders';
import { pointArbitrary, polygonArbitrary, rotationArbitrary } from '~/test/geometryArbitraries';

import { rotatePoint } from '../angle';
import { addPoints } from '../point';
import { getPolygonArea, hasSelfIntersection, isPointInOrOnPolygon } from '../polygon';

function toPoints(pairs) {
  return pairs.map(([x, y]) => ({ x, y }));
}

describe('getPolygonArea', () => {
  it('measures a rectangle', () => {
    expect(getPolygonArea(buildRectangle(10, 8))).toBe(80);
  });

  it('is the same after rotating, translating and reversing the vertices', () => {
    fc.assert(
      fc.property(polygonArbitrary, rotationArbitrary, pointArbitrary, (polygon, angle, offset) => {
        const moved = polygon.map((vertex) => addPoints(rotatePoint(vertex, angle), offset));

        expect(getPolygonArea(moved.reverse())).toBeCloseTo(getPolygonArea(polygon), 6);
      }),
    );
  });
});

describe('isPointInOrOnPolygon', () => {
  it('includes every vertex', () => {
    fc.assert(
      fc.property(polygonArbitrary, (polygon) =>
        polygon.every((vertex) => isPointInOrOnPolygon(vertex, polygon)),
      ),
    );
  });

  it('excludes a point 1 mm beyond an edge', () => {
    expect(isPointInOrOnPolygon({ x: 10.001, y: 4 }, buildRectangle(10, 8))).toBe(false);
  });
});

describe('hasSelfIntersection', () => {
  it('is false for a simple polygon', () => {
    fc.assert(fc.property(polygonArbitrary, (polygon) => !hasSelfIntersection(polygon, true)));
  });

  // prettier-ignore
  it.each([
    ['crossing edges', [[0, 0], [4, 4], [4, 0], [0, 4]]],
    ['a vertex on another edge', [[0, 0], [4, 0], [4, 4], [2, 0]]],
    ['an edge that runs back along the previous one', [[0, 0], [4, 0], [2, 0]]],
    ['a repeated vertex', [[1, 1], [1, 1]]],
  ])('detects %s in an open polyline', (_name, pairs) => {
    expect(hasSelfIntersection(toPoints(pairs), false)).toBe(true);
  });

  it('does not depend on which vertex of a closed polygon is first', () => {
    fc.assert(
      fc.property(
        fc.array(pointArbitrary, { minLength: 3, maxLength: 6 }),
        ([first, ...others]) => {
          expect(hasSelfIntersection([...others, first], true)).toBe(
            hasSelfIntersection([first, ...others], true),
          );
        },
      ),
    );
  });
});
