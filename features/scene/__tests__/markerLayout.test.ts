import { doBoundsOverlap } from '~/lib/geometry/bounds';
import { getDistance } from '~/lib/geometry/point';

import { layOutSunMarker, layOutWindMarker, markerRadiusPx } from '../util/markerLayout';

const area = { x: 0, y: 0, width: 340, height: 300 };
const bearingsDeg = Array.from({ length: 36 }, (_, index) => index * 10);

function layOutWind(fromDeg, overrides = {}) {
  return layOutWindMarker({
    fromDeg,
    text: 'From NW, 12 m/s',
    northBearing: 0,
    area,
    ...overrides,
  });
}

it('points the arrow of a north-east wind down and to the left', () => {
  const { center, arrowPath } = layOutWind(45);

  const [tipX, tipY] = arrowPath
    .match(/L(\S+) ([^M]+)M/)
    .slice(1)
    .map(Number);
  expect(tipX).toBeLessThan(center.x);
  expect(tipY - center.y).toBeCloseTo(center.x - tipX);
});

it('puts an eastern sun at the bottom when north is to the right', () => {
  const { center } = layOutSunMarker({ azimuthDeg: 90, elevationDeg: 30 }, 90, area);

  expect(center.x).toBeCloseTo(area.width / 2);
  expect(center.y).toBeGreaterThan(area.height / 2);
});

it('has no marker for a sun below the horizon', () => {
  expect(layOutSunMarker({ azimuthDeg: 0, elevationDeg: -5 }, 0, area)).toBeNull();
});

it("keeps the wind's text inside the area from every direction", () => {
  const clippedBearings = bearingsDeg.filter((fromDeg) => {
    const { minX, minY, maxX, maxY } = layOutWind(fromDeg).labelBounds;
    return minX < 0 || minY < 0 || maxX > area.width || maxY > area.height;
  });

  expect(clippedBearings).toEqual([]);
});

it("keeps the wind's text off the north arrow from every direction", () => {
  const northArrowBounds = { minX: 10, minY: 10, maxX: 54, maxY: 54 };

  expect(
    bearingsDeg.filter((fromDeg) =>
      doBoundsOverlap(layOutWind(fromDeg).labelBounds, northArrowBounds),
    ),
  ).toEqual([]);
});

it('moves the wind marker aside when the sun is in the same direction', () => {
  const sunPosition = { azimuthDeg: 270, elevationDeg: 30 };

  const distancePx = getDistance(
    layOutWind(270, { sunPosition }).center,
    layOutSunMarker(sunPosition, 0, area).center,
  );

  expect(distancePx).toBeGreaterThan(2 * markerRadiusPx);
});
