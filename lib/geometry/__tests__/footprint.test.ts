import fc from 'fast-check';

import { footprintArbitrary, pointArbitrary } from '~/test/geometryArbitraries';

import { getBounds } from '../bounds';
import {
  getDistanceToFootprint,
  getFootprintArea,
  getFootprintBounds,
  getFootprintPolygon,
  getFrontAngle,
  toLocalPoint,
  toPlanPoint,
} from '../footprint';
import { getDistance } from '../point';
import { getEdges, getPolygonArea, isPointInPolygon } from '../polygon';
import { getDistanceToSegment } from '../segment';

const rectangleArbitrary = footprintArbitrary.map((footprint) => ({ ...footprint, shape: 'rect' }));

it('faces screen-down at rotation 0 and screen-left at rotation 90', () => {
  expect([getFrontAngle({ rotation: 0 }), getFrontAngle({ rotation: 90 })]).toEqual([180, 270]);
});

it('converts a point to the local frame and back', () => {
  fc.assert(
    fc.property(pointArbitrary, footprintArbitrary, (point, footprint) => {
      const result = toPlanPoint(toLocalPoint(point, footprint), footprint);

      expect(getDistance(result, point)).toBeCloseTo(0, 9);
    }),
  );
});

it('has the same bounds as its polygon', () => {
  fc.assert(
    fc.property(footprintArbitrary, (footprint) => {
      const bounds = getFootprintBounds(footprint);

      for (const [side, value] of Object.entries(getBounds(getFootprintPolygon(footprint)))) {
        expect(bounds[side]).toBeCloseTo(value, 9);
      }
    }),
  );
});

it('has the area of its polygon within 1%', () => {
  fc.assert(
    fc.property(footprintArbitrary, (footprint) => {
      const ratio = getPolygonArea(getFootprintPolygon(footprint)) / getFootprintArea(footprint);

      expect(Math.abs(ratio - 1)).toBeLessThan(0.01);
    }),
  );
});

it('measures the distance from a point to the nearest edge, and zero inside', () => {
  fc.assert(
    fc.property(pointArbitrary, rectangleArbitrary, (point, rectangle) => {
      const polygon = getFootprintPolygon(rectangle);
      const distances = getEdges(polygon).map((edge) => getDistanceToSegment(point, edge));
      const expected = isPointInPolygon(point, polygon) ? 0 : Math.min(...distances);

      expect(getDistanceToFootprint(point, rectangle)).toBeCloseTo(expected, 9);
    }),
  );
});
