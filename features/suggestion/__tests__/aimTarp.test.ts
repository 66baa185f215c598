import { buildItem, buildPlan, buildRectangle } from '~/test/builders';

import { aimTarp } from '../util/aimTarp';

const livingArea = buildItem({ kind: 'zone', x: 8, y: 6, width: 4, length: 4 });

/** The sun is in the west, where at 45° the tarp's shadow is offset by its height, 2 m. */
function aim({ elevationDeg = 45, northBearing = 0, tarpChanges = {}, obstacles = [] } = {}) {
  const tarp = buildItem({ kind: 'tarp', x: 13, y: 10, heightM: 2, ...tarpChanges });
  return aimTarp({
    plan: buildPlan({ outline: buildRectangle(16, 12), northBearing }),
    items: [livingArea, tarp, ...obstacles],
    tarp,
    livingArea,
    solarPosition: { azimuthDeg: 270, elevationDeg },
  });
}

it('puts the shadow, not the roof, on the living area', () => {
  expect(aim().aim).toMatchObject({ x: 6, y: 6, coverage: 1 });
});

it('allows for the north bearing', () => {
  expect(aim({ northBearing: 90 }).aim).toMatchObject({ x: 8, y: 4 });
});

it('keeps the rotation of the tarp', () => {
  expect(aim({ tarpChanges: { rotation: 30 } }).aim.rotation).toBe(30);
});

it('gives up a little coverage to clear a tent', () => {
  const result = aim({ obstacles: [buildItem({ x: 3, y: 6 })] });

  expect(result.aim.x).toBeGreaterThanOrEqual(6.5);
  expect(result.aim.coverage).toBeGreaterThan(0.8);
});

it.each([
  ['sunTooLow', 'the tarp would be outside the site', { elevationDeg: 10 }],
  ['sunTooLow', 'the sun is down', { elevationDeg: -1 }],
  ['noRoom', 'a tent is in the way', { obstacles: [buildItem({ x: 6, y: 6 })] }],
  [
    'noRoom',
    'a fire pit is too close',
    { obstacles: [buildItem({ kind: 'custom', variant: 'firePit', x: 6, y: 9 })] },
  ],
  ['noShadow', 'the tarp casts none', { tarpChanges: { castsShadow: false } }],
  ['alreadyAimed', 'the tarp is there', { tarpChanges: { x: 6, y: 6 } }],
])('fails with %s when %s', (reason, _description, options) => {
  expect(aim(options)).toEqual({ ok: false, reason });
});
