import fc from 'fast-check';
import polygonClipping from 'polygon-clipping';

import { buildRectangle } from '~/test/builders';
import { footprintArbitrary, polygonArbitrary } from '~/test/geometryArbitraries';

import { getFootprintPolygon } from '../footprint';
import { doesFootprintOverlapPolygon, doFootprintsOverlap, isFootprintInPolygon } from '../overlap';

const square = { shape: 'rect', x: 0, y: 0, width: 2, length: 2, rotation: 0 };
const circle = { ...square, shape: 'circle' };

function toRings(vertices) {
  return [vertices.map(({ x, y }) => [x, y].map((value) => Number(value.toFixed(6))))];
}

function resizeFootprint(footprint, marginM) {
  const { width, length } = footprint;
  return toRings(
    getFootprintPolygon({ ...footprint, width: width + 2 * marginM, length: length + 2 * marginM }),
  );
}

/**
 * polygon-clipping sees a circle as a polygon, so its verdict counts only when it is the same for
 * the footprint shrunk and grown by 3 cm.
 */
function getOracleVerdict(getVerdict) {
  const verdict = getVerdict(-0.03);
  fc.pre(verdict === getVerdict(0.03));
  return verdict;
}

describe('doFootprintsOverlap', () => {
  it.each([
    ['two rectangles', square, { ...square, x: 2 }],
    [
      'two rectangles rotated by 90°',
      { ...square, rotation: 90 },
      { ...square, x: 2, rotation: 270 },
    ],
    ['two circles', circle, { ...circle, x: 1.2, y: 1.6 }],
    ['a circle and a rectangle’s corner', square, { ...circle, x: 1.6, y: 1.8 }],
  ])('is false for %s that only touch', (_name, first, second) => {
    expect(doFootprintsOverlap(first, second)).toBe(false);
  });

  it('detects two circles that overlap by 1 mm', () => {
    expect(doFootprintsOverlap(circle, { ...circle, x: 1.2, y: 1.599 })).toBe(true);
  });

  it('detects crossing rectangles that contain none of each other’s corners', () => {
    const bar = { ...square, width: 10, length: 1 };

    expect(doFootprintsOverlap(bar, { ...bar, rotation: 90 })).toBe(true);
  });

  it('agrees with polygon-clipping', () => {
    fc.assert(
      fc.property(footprintArbitrary, footprintArbitrary, (first, second) => {
        const expected = getOracleVerdict(
          (marginM) =>
            polygonClipping.intersection(
              resizeFootprint(first, marginM),
              resizeFootprint(second, marginM),
            ).length > 0,
        );

        expect(doFootprintsOverlap(first, second)).toBe(expected);
      }),
      { numRuns: 300 },
    );
  });
});

describe('isFootprintInPolygon', () => {
  it.each([square, circle])('accepts a $shape that touches every edge', (footprint) => {
    expect(isFootprintInPolygon({ ...footprint, x: 1, y: 1 }, buildRectangle(2, 2))).toBe(true);
  });

  it('rejects a footprint that covers the whole polygon', () => {
    const cover = { ...square, x: 1, y: 1, width: 9, length: 9 };

    expect(isFootprintInPolygon(cover, buildRectangle(2, 2))).toBe(false);
  });

  it('agrees with polygon-clipping on concave polygons', () => {
    fc.assert(
      fc.property(footprintArbitrary, polygonArbitrary, (footprint, polygon) => {
        const expected = getOracleVerdict(
          (marginM) =>
            polygonClipping.difference(resizeFootprint(footprint, marginM), toRings(polygon))
              .length === 0,
        );

        expect(isFootprintInPolygon(footprint, polygon)).toBe(expected);
      }),
      { numRuns: 300 },
    );
  });
});

describe('doesFootprintOverlapPolygon', () => {
  it('agrees with polygon-clipping on concave polygons', () => {
    fc.assert(
      fc.property(footprintArbitrary, polygonArbitrary, (footprint, polygon) => {
        const expected = getOracleVerdict(
          (marginM) =>
            polygonClipping.intersection(resizeFootprint(footprint, marginM), toRings(polygon))
              .length > 0,
        );

        expect(doesFootprintOverlapPolygon(footprint, polygon)).toBe(expected);
      }),
      { numRuns: 300 },
    );
  });
});
