import { getSunlight } from '~/features/sun/util/shadows';
import { getBounds } from '~/lib/geometry/bounds';
import { buildItem } from '~/test/builders';

import { getItemShadePolygons, getShadows } from '../util/shadowPaths';

const westernSunlight = getSunlight({ azimuthDeg: 270, elevationDeg: 45 }, 0);

function getShade(items) {
  return getItemShadePolygons(items, getShadows(items, westernSunlight));
}

it("shades a tent up to the end of a taller caster's shadow", () => {
  const wall = buildItem({ kind: 'custom', x: -4.5, y: 0, length: 10, heightM: 4 });

  const [polygon] = getShade([wall, buildItem({ x: 0, y: 0 })]);

  expect(getBounds(polygon)).toEqual({
    minX: -1.5,
    minY: -1.5,
    maxX: expect.closeTo(0),
    maxY: 1.5,
  });
});

it('does not shade a tent with a lower caster', () => {
  expect(getShade([buildItem({ kind: 'car', x: -2.5, y: 0 }), buildItem({ x: 0, y: 0 })])).toEqual(
    [],
  );
});

it('does not shade a living area a second time over its ground shadow', () => {
  expect(
    getShade([buildItem({ kind: 'shade', x: -4, y: 0 }), buildItem({ kind: 'zone', x: 0, y: 0 })]),
  ).toEqual([]);
});

it('casts no shadow when the sun is below the horizon', () => {
  expect(getShadows([buildItem()], getSunlight({ azimuthDeg: 0, elevationDeg: -1 }, 0))).toEqual(
    [],
  );
});
