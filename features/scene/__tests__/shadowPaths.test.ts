import { getFieldShadeFraction } from '~/features/sun/util/shadeFraction';
import { getSunlight } from '~/features/sun/util/shadows';
import { getBounds } from '~/lib/geometry/bounds';
import { getPolygonArea, isPointInPolygon } from '~/lib/geometry/polygon';
import { buildItem } from '~/test/builders';

import {
  castItemShadows,
  getGroundShadowPolygons,
  getItemShadePolygons,
} from '../util/shadowPaths';

const westernSunlight = getSunlight({ azimuthDeg: 270, elevationDeg: 45 }, 0);

function getShade(items) {
  return getItemShadePolygons(items, castItemShadows(items, westernSunlight));
}

it('shades a tent up to the end of a shadow on its plane', () => {
  const wall = buildItem({ kind: 'custom', x: -4.5, y: 0, length: 10, heightM: 4.6 });

  const [polygon] = getShade([wall, buildItem({ x: 0, y: 0 })]);

  expect(getBounds(polygon)).toEqual({
    minX: -1.5,
    minY: -1.5,
    maxX: expect.closeTo(0),
    maxY: 1.5,
  });
});

it('shades the share of a tent that its readout counts', () => {
  const tent = buildItem({ x: 0, y: 0 });
  const items = [tent, buildItem({ kind: 'shade', x: -7.5, y: 0.5 })];
  const field = castItemShadows(items, westernSunlight);

  const [polygon] = getItemShadePolygons([tent], field);

  expect(getPolygonArea(polygon) / 9).toBeCloseTo(getFieldShadeFraction(field, tent), 1);
});

it('does not shade a tent with its own shadow', () => {
  expect(getShade([buildItem()])).toEqual([]);
});

it('draws the shadow of a trunk between a tree and the shadow of its crown', () => {
  const tree = buildItem({ kind: 'shade', x: 0, y: 0, crownBaseM: 5 });

  const polygons = getGroundShadowPolygons([tree], westernSunlight);

  const isShaded = (point) => polygons.some((polygon) => isPointInPolygon(point, polygon));
  expect([isShaded({ x: 2, y: 0.01 }), isShaded({ x: 2, y: 1 })]).toEqual([true, false]);
});

it('does not shade a living area a second time over its ground shadow', () => {
  expect(
    getShade([buildItem({ kind: 'shade', x: -4, y: 0 }), buildItem({ kind: 'zone', x: 0, y: 0 })]),
  ).toEqual([]);
});

it('casts no shadow when the sun is below the horizon', () => {
  expect(
    getGroundShadowPolygons([buildItem()], getSunlight({ azimuthDeg: 0, elevationDeg: -1 }, 0)),
  ).toEqual([]);
});
