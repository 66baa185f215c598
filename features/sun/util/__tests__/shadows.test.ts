import { getBounds } from '~/lib/geometry/bounds';
import { buildItem } from '~/test/builders';

import { getShadowPolygon, getSunlight } from '../shadows';

function getShadowBounds(kind, elevationDeg, northBearing = 0) {
  const item = buildItem({ kind, x: 0, y: 0, width: 2, length: 2, heightM: 3 });
  const westernSun = getSunlight({ azimuthDeg: 270, elevationDeg }, northBearing);
  return getBounds(getShadowPolygon(item, westernSun));
}

it('sweeps a solid item from its footprint to height / tan(elevation) away from the sun', () => {
  expect(getShadowBounds('tent', 45)).toMatchObject({
    minX: expect.closeTo(-1),
    maxX: expect.closeTo(4),
  });
});

it('casts only the offset footprint of a tarp', () => {
  expect(getShadowBounds('tarp', 45)).toMatchObject({
    minX: expect.closeTo(2),
    maxX: expect.closeTo(4),
  });
});

it('points an eastward shadow down the screen when north is to the right', () => {
  expect(getShadowBounds('tent', 45, 90)).toMatchObject({
    maxX: expect.closeTo(1),
    maxY: expect.closeTo(4),
  });
});

it('caps the offset at 200 m', () => {
  expect(getShadowBounds('tent', 0.1).maxX).toBeCloseTo(201);
});

it('has no light with the sun on the horizon', () => {
  expect(getSunlight({ azimuthDeg: 270, elevationDeg: 0 }, 0)).toBeNull();
});
