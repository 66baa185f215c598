import { doBoundsOverlap } from '~/lib/geometry/bounds';

import { layOutPinLabel, layOutSunMarker, layOutWindMarker } from '../util/markerLayout';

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
  expect(layOutWind(45).arrowAngleDeg).toBe(225);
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
      doBoundsOverlap(
        layOutWind(fromDeg, { reservedBounds: [northArrowBounds] }).labelBounds,
        northArrowBounds,
      ),
    ),
  ).toEqual([]);
});

it('keeps the wind marker off a sun marker in the same direction', () => {
  const overlappingBearings = bearingsDeg.filter((azimuthDeg) => {
    const sunMarkerBounds = layOutSunMarker({ azimuthDeg, elevationDeg: 30 }, 0, area).bounds;
    const { bounds, labelBounds } = layOutWind(azimuthDeg, { reservedBounds: [sunMarkerBounds] });
    return (
      doBoundsOverlap(bounds, sunMarkerBounds) || doBoundsOverlap(labelBounds, sunMarkerBounds)
    );
  });

  expect(overlappingBearings).toEqual([]);
});

it('moves the sun marker off an obstacle', () => {
  const sunPosition = { azimuthDeg: 270, elevationDeg: 30 };
  const obstacle = layOutSunMarker(sunPosition, 0, area).bounds;

  const { bounds } = layOutSunMarker(sunPosition, 0, area, [obstacle]);

  expect(doBoundsOverlap(bounds, obstacle)).toBe(false);
});

it("moves the wind's text off an obstacle", () => {
  const obstacle = layOutWind(45).labelBounds;

  const { labelBounds } = layOutWind(45, { obstacles: [obstacle] });

  expect(doBoundsOverlap(labelBounds, obstacle)).toBe(false);
});

it('leaves a marker at its source when every position is covered alike', () => {
  const obstacle = { minX: -1000, minY: -1000, maxX: 1000, maxY: 1000 };

  const { center } = layOutSunMarker({ azimuthDeg: 270, elevationDeg: 30 }, 0, area, [obstacle]);

  expect(center.y).toBeCloseTo(area.height / 2);
});

it("puts a pin's label below it when an obstacle lies above", () => {
  const obstacle = { minX: 160, minY: 120, maxX: 180, maxY: 135 };

  expect(layOutPinLabel('2 h', { x: 170, y: 150 }, area, [obstacle]).minY).toBeGreaterThan(150);
});

it("keeps a pin's label inside the area at a corner", () => {
  const { minX, minY } = layOutPinLabel('6 h 50 min of sun', { x: 2, y: 2 }, area, []);

  expect(Math.min(minX, minY)).toBeGreaterThanOrEqual(0);
});

it("puts a pin's label over an obstacle rather than under a control", () => {
  const obstacle = { minX: 0, minY: 140, maxX: 340, maxY: 300 };
  const control = { minX: 165, minY: 115, maxX: 170, maxY: 120 };

  const bounds = layOutPinLabel('2 h', { x: 170, y: 150 }, area, [obstacle], [control]);

  expect(doBoundsOverlap(bounds, control)).toBe(false);
});
