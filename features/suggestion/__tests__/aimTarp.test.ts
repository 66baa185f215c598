import { findAddedWarnings } from '~/features/layoutCheck/util/checkLayout';
import { computeDayExposure, getTotalMinutes } from '~/features/sun/util/exposure';
import { getSunSample, getSunSamples } from '~/features/sun/util/sunSamples';
import { runInBatches } from '~/lib/runInBatches';
import { buildItem, buildPlan, buildRectangle } from '~/test/builders';

import { aimTarp } from '../util/aimTarp';

const livingArea = buildItem({ kind: 'zone', x: 8, y: 6, width: 4, length: 4 });

/** The sun is in the west, where at 45° the tarp's shadow is offset by its height, 2 m. */
function buildInput({ elevationDeg = 45, tarpChanges = {}, obstacles = [], ...planChanges } = {}) {
  const tarp = buildItem({ kind: 'tarp', x: 13, y: 10, heightM: 2, ...tarpChanges });
  return {
    plan: buildPlan({ outline: buildRectangle(16, 12), ...planChanges }),
    items: [livingArea, tarp, ...obstacles],
    tarp,
    target: livingArea,
    sunSamples: [{ time: new Date(0), solarPosition: { azimuthDeg: 270, elevationDeg } }],
  };
}

function findAim(input) {
  return runInBatches(aimTarp(input));
}

function applyAim({ items, tarp }, { x, y, rotation }) {
  return items.map((item) => (item === tarp ? { ...tarp, x, y, rotation } : item));
}

it('puts the shadow, not the roof, on the living area', async () => {
  const { aim } = await findAim(buildInput());

  expect(aim).toMatchObject({ x: expect.closeTo(6, 0), y: 6 });
  expect(aim.shade.meanFraction).toBeGreaterThan(0.9);
});

it('allows for the north bearing', async () => {
  const { aim } = await findAim(buildInput({ northBearing: 90 }));

  expect(aim).toMatchObject({ x: 8, y: expect.closeTo(4, 0) });
});

it('keeps the rotation of the tarp when no other shades more', async () => {
  const input = buildInput({ tarpChanges: { rotation: 30 } });

  const { aim } = await findAim({ ...input, target: buildItem({ kind: 'table', x: 8, y: 6 }) });

  expect(aim.rotation).toBe(30);
});

it('keeps a tarp that is set for the wind so', async () => {
  const wind = { source: 'manual', fromDeg: 50, speedMs: 4 };

  const { aim } = await findAim(buildInput({ wind, tarpChanges: { rotation: 20 } }));

  expect(Math.abs(aim.rotation - 50)).toBeLessThanOrEqual(45);
});

it.each([
  ['a tent', buildItem({ x: 3, y: 6, heightM: 1 })],
  [
    'a fire',
    buildItem({ kind: 'custom', variant: 'firePit', x: 6, y: 10.5, width: 0.6, length: 0.6 }),
  ],
])('gives up some shade to clear %s', async (_description, obstacle) => {
  const input = buildInput({ obstacles: [obstacle] });

  const { aim } = await findAim(input);

  expect(findAddedWarnings(input.plan, input.items, applyAim(input, aim))).toEqual([]);
  expect(aim.shade.meanFraction).toBeGreaterThan(0.6);
});

it('gives the best spot inside the site when the ideal one is outside, in a low sun', async () => {
  const target = buildItem({ kind: 'zone', x: 4, y: 4, width: 4, length: 4 });
  const tarp = buildItem({ kind: 'tarp', x: 4, y: 4 });
  const plan = buildPlan({ outline: buildRectangle(8, 8), tripDate: '2027-01-15' });
  const sunSamples = [getSunSample(new Date('2027-01-15T14:45+08:00'), plan, undefined)];
  const items = [target, buildItem({ kind: 'table', x: 4, y: 4 }), tarp];

  const { aim } = await findAim({ plan, items, tarp, target, sunSamples });

  expect(aim).toMatchObject({ x: 2, y: 6 });
  expect(aim.shade.meanFraction).toBeGreaterThan(0.6);
});

it('reports the time in sun that the Sun sheet then shows', async () => {
  const input = buildInput();

  const { aim } = await findAim({ ...input, sunSamples: getSunSamples(input.plan, 'day') });

  const [exposure] = await runInBatches(computeDayExposure(input.plan, applyAim(input, aim)));
  expect(aim.shade.sunMinutes).toBe(getTotalMinutes(exposure.sunIntervals));
});

const wall = buildItem({ kind: 'custom', variant: 'wall', x: 0, y: 6, length: 12, heightM: 15 });

it.each([
  ['outOfReach', 'its shadow passes over the target', { elevationDeg: 5 }],
  ['noSunlight', 'the sun is down', { elevationDeg: -1 }],
  ['noRoom', 'the tarp fits nowhere', { outline: buildRectangle(16, 3) }],
  ['noShadow', 'the tarp casts none', { tarpChanges: { castsShadow: false } }],
  ['alreadyShaded', 'a wall shades the target', { obstacles: [wall] }],
  ['alreadyAimed', 'the tarp is there', { tarpChanges: { x: 6, y: 6 } }],
])('fails with %s when %s', async (reason, _description, options) => {
  expect(await findAim(buildInput(options))).toEqual({ ok: false, reason });
});
