import fc from 'fast-check';

import { getAngleDifference, toBearing } from '~/lib/geometry/angle';
import { getFrontAngle } from '~/lib/geometry/footprint';
import { buildItem } from '~/test/builders';

import { getDownwindRotation, getWindAlignment, getWindLevel } from '../wind';

const northEastWind = { fromDeg: 45, speedMs: 5 };

it.each([
  [1.4, 'calm'],
  [1.5, 'moderate'],
  [7.9, 'moderate'],
  [8, 'strong'],
  [9.9, 'strong'],
  [10, 'severe'],
])('classifies %s m/s as %s', (speedMs, expectedLevel) => {
  expect(getWindLevel(speedMs)).toBe(expectedLevel);
});

it('faces the front downwind for any wind and north bearing', () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 360, noNaN: true }), fc.nat(359), (fromDeg, north) => {
      const rotation = getDownwindRotation({ fromDeg, speedMs: 5 }, north);

      const frontBearing = toBearing(getFrontAngle({ rotation }), north);
      expect(getAngleDifference(frontBearing, fromDeg + 180)).toBeLessThan(0.501);
    }),
  );
});

it('normalizes a direction that rounds to 360°', () => {
  expect(getDownwindRotation({ fromDeg: 359.9, speedMs: 5 }, 0)).toBe(0);
});

it.each([
  [135, 'aligned'],
  [225, 'crosswind'],
  [315, 'intoWind'],
])('rates a tent at %s° under a NE wind and north at 90° as %s', (rotation, expected) => {
  expect(getWindAlignment(buildItem({ rotation }), northEastWind, 90)).toBe(expected);
});

it('does not rate a tent in a calm', () => {
  expect(getWindAlignment(buildItem(), { fromDeg: 180, speedMs: 1.4 }, 0)).toBeNull();
});

it('does not rate a car', () => {
  expect(getWindAlignment(buildItem({ kind: 'car' }), northEastWind, 0)).toBeNull();
});
