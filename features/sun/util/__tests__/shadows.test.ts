import { getBounds } from '~/lib/geometry/bounds';
import { buildItem } from '~/test/builders';

import { getShadowPolygon, getSunlight } from '../shadows';
import { createSolid } from '../solid';

/** The shadow of an item of 2 × 2 × 3 m at the origin, in a sun due west. */
function getShadow(overrides, elevationDeg = 45, northBearing = 0) {
  const item = buildItem({ x: 0, y: 0, width: 2, length: 2, heightM: 3, ...overrides });
  const westernSun = getSunlight({ azimuthDeg: 270, elevationDeg }, northBearing);
  return getShadowPolygon(createSolid(item), westernSun);
}

function getShadowBounds(kind, elevationDeg, northBearing) {
  return getBounds(getShadow({ kind }, elevationDeg, northBearing));
}

function getTipWidth(polygon) {
  const { maxX } = getBounds(polygon);
  const { minY, maxY } = getBounds(polygon.filter(({ x }) => x > maxX - 0.001));
  return maxY - minY;
}

it('sweeps a box from its footprint to height / tan(elevation) away from the sun', () => {
  expect(getShadowBounds('custom', 45)).toMatchObject({
    minX: expect.closeTo(-1),
    maxX: expect.closeTo(4),
  });
});

it.each([
  ['a dome', { kind: 'tent' }, 0.4],
  ['a bell tent', { kind: 'tent', shape: 'circle' }, 0],
  ['a conifer', { kind: 'shade', variant: 'conifer' }, 0],
  ['a tunnel tent', { kind: 'tent', variant: 'tunnelTent' }, 1.36],
])('tapers the shadow of %s to the width of its top', (_name, overrides, expectedWidthM) => {
  expect(getTipWidth(getShadow(overrides))).toBeCloseTo(expectedWidthM);
});

it('gives the shadow of a hexa tarp six corners', () => {
  expect(getShadow({ kind: 'tarp', variant: 'hexaTarp' })).toHaveLength(6);
});

it('offsets the shadow of a crown from its trunk', () => {
  expect(getBounds(getShadow({ kind: 'shade', crownBaseM: 2 })).minX).toBeCloseTo(1.2, 1);
});

it('starts the shadow of a hedge at its foot', () => {
  expect(getBounds(getShadow({ kind: 'shade', variant: 'hedge', shape: 'rect' })).minX).toBeCloseTo(
    -1,
  );
});

it('treats a crown base above the top as the top', () => {
  expect(getBounds(getShadow({ kind: 'shade', crownBaseM: 9 })).maxX).toBeCloseTo(4, 1);
});

it('casts only the offset footprint of a tarp', () => {
  expect(getShadowBounds('tarp', 45)).toMatchObject({
    minX: expect.closeTo(2),
    maxX: expect.closeTo(4),
  });
});

it('points an eastward shadow down the screen when north is to the right', () => {
  expect(getShadowBounds('custom', 45, 90)).toMatchObject({
    maxX: expect.closeTo(1),
    maxY: expect.closeTo(4),
  });
});

it('caps the offset at 200 m', () => {
  expect(getShadowBounds('custom', 0.1).maxX).toBeCloseTo(201);
});

it('has no light with the sun on the skyline', () => {
  expect(getSunlight({ azimuthDeg: 270, elevationDeg: 20, horizonDeg: 20 }, 0)).toBeNull();
});

it('has no light with the sun on the horizon', () => {
  expect(getSunlight({ azimuthDeg: 270, elevationDeg: 0 }, 0)).toBeNull();
});
