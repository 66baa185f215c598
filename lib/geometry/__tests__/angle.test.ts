import fc from 'fast-check';

import { rotationArbitrary } from '~/test/geometryArbitraries';

import {
  getAngleDifference,
  getCompassPoint,
  getDirection,
  getScreenAngle,
  rotatePoint,
  roundDegrees,
  toBearing,
  toScreenAngle,
} from '../angle';

it.each([
  [359.9, 0],
  [-15, 345],
  [725, 5],
])('stores %d° as %d°', (angleDeg, expected) => {
  expect(roundDegrees(angleDeg)).toBe(expected);
});

it.each([
  [22, 'N'],
  [23, 'NE'],
  [350, 'N'],
  [-90, 'W'],
])('names the bearing %d° %s', (bearingDeg, expected) => {
  expect(getCompassPoint(bearingDeg)).toBe(expected);
});

it('points east screen-down when north is to the right', () => {
  expect(toScreenAngle(90, 90)).toBe(180);
});

it('converts a bearing to a screen angle and back', () => {
  fc.assert(
    fc.property(rotationArbitrary, rotationArbitrary, (bearingDeg, northBearing) => {
      expect(toBearing(toScreenAngle(bearingDeg, northBearing), northBearing)).toBe(bearingDeg);
    }),
  );
});

it('adds a clockwise rotation to the screen angle of a vector', () => {
  fc.assert(
    fc.property(rotationArbitrary, rotationArbitrary, (angleDeg, rotationDeg) => {
      const resultDeg = getScreenAngle(rotatePoint(getDirection(angleDeg), rotationDeg));

      expect(getAngleDifference(resultDeg, angleDeg + rotationDeg)).toBeCloseTo(0, 6);
    }),
  );
});
