import { getAngleDifference } from '~/lib/geometry/angle';

import { getSolarPosition } from '../solarPosition';
// From NREL's Solar Position Algorithm (pvlib 0.16) at 1010 hPa and 10 °C.
import referencePositions from './fixtures/solarPositions.json';

it('is within 0.02° of the reference azimuths', () => {
  const errorsDeg = referencePositions.map((expected) =>
    getAngleDifference(
      getSolarPosition(new Date(expected.time), expected).azimuthDeg,
      expected.azimuthDeg,
    ),
  );

  expect(Math.max(...errorsDeg)).toBeLessThan(0.02);
});

it('is within 0.02° of the reference elevations', () => {
  const errorsDeg = referencePositions.map((expected) =>
    Math.abs(
      getSolarPosition(new Date(expected.time), expected).elevationDeg - expected.elevationDeg,
    ),
  );

  expect(Math.max(...errorsDeg)).toBeLessThan(0.02);
});

it('has a negative elevation at night', () => {
  const position = getSolarPosition(new Date('2027-06-21T00:00:00+08:00'), { lat: 24, lon: 121 });

  expect(position.elevationDeg).toBeCloseTo(-42.6, 0);
});

it('stands at the height of its declination over the North Pole', () => {
  const position = getSolarPosition(new Date('2027-06-21T12:00:00Z'), { lat: 90, lon: 0 });

  expect(position.elevationDeg).toBeCloseTo(23.47, 1);
});
