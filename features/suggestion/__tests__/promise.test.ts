import { createRandomScene } from '~/bench/randomScene';
import { runToCompletion } from '~/bench/runToCompletion';
import { checkLayout, findAddedWarnings } from '~/features/layoutCheck/util/checkLayout';
import { computeExposure, getTotalMinutes } from '~/features/sun/util/exposure';
import { getSunSamples, sampleStepMinutes } from '~/features/sun/util/sunSamples';
import { getDistanceToFootprint, getFootprintPolygon } from '~/lib/geometry/footprint';
import { createRandom } from '~/lib/random';

import { aimTarp } from '../util/aimTarp';
import { arrangeCamp } from '../util/arrangeCamp';
import { isMovable, replaceItems } from '../util/itemUnit';
import { rotateShelters } from '../util/rotateShelters';
import { searchPlacements } from '../util/searchPlacements';
import { buildWind } from './camps';

/** A scene that may already have warnings, with a wind, a fire, guy lines and locked items. */
function createScene(seed) {
  const getRandom = createRandom(-seed);
  const scene = createRandomScene({ seed, itemCount: 10, sideM: 18, hasSkyline: seed % 3 === 0 });
  const items = scene.items.map((item) => ({
    ...item,
    ...(item.kind === 'custom' && { variant: 'firePit' }),
    ...(['tent', 'tarp'].includes(item.kind) && { guyLineMarginM: getRandom(0.2, 1) }),
    locked: getRandom(0, 1) < 0.15,
  }));
  return { plan: { ...scene.plan, wind: buildWind(getRandom(0, 360)) }, items };
}

function findMovable(items, kinds) {
  return items.filter((item) => kinds.includes(item.kind) && isMovable(item));
}

const scenes = Array.from({ length: 8 }, (_, index) => {
  const scene = createScene(index + 1);
  return { ...scene, layouts: runToCompletion(arrangeCamp(scene)) };
});

/** Each returns the plan's items after each of the action's suggestions. */
const actions = {
  'Arrange my camp': ({ layouts }) => layouts.map(({ items }) => items),
  Turn: (scene) => [runToCompletion(rotateShelters(scene)).items],
  'Best spot': ({ plan, items }) =>
    findMovable(items, ['tent', 'zone'])
      .flatMap(({ id }) =>
        runToCompletion(searchPlacements({ plan, items, itemId: id, dayPeriod: 'afternoon' })),
      )
      .map(({ movedItems }) => replaceItems(items, movedItems)),
  'Aim the tarp': ({ plan, items }) =>
    findMovable(items, ['tarp']).flatMap((tarp) => {
      const target = items.find(({ kind }) => kind === 'zone');
      const sunSamples = getSunSamples(plan, 'afternoon');
      const result = runToCompletion(aimTarp({ plan, items, tarp, target, sunSamples }));
      if (!result.ok) return [];
      const { x, y, rotation } = result.aim;
      return [replaceItems(items, [{ ...tarp, x, y, rotation }])];
    }),
};

describe.each(Object.keys(actions))('%s', (name) => {
  const results = scenes.flatMap((scene) =>
    actions[name](scene).map((nextItems) => ({ ...scene, nextItems })),
  );

  it('adds no warning', () => {
    expect(results.length).toBeGreaterThan(2);
    expect(
      results.flatMap(({ plan, items, nextItems }) => findAddedWarnings(plan, items, nextItems)),
    ).toEqual([]);
  });

  it('moves no locked item and no scenery', () => {
    const getFixedItems = (items) => items.filter((item) => !isMovable(item));

    expect(results.map(({ nextItems }) => getFixedItems(nextItems))).toEqual(
      results.map(({ items }) => getFixedItems(items)),
    );
  });
});

function measureShade({ plan, items }, dayPeriod, receivers) {
  const samples = getSunSamples(plan, dayPeriod);
  const exposures = runToCompletion(computeExposure(samples, plan.northBearing, items, receivers));
  return exposures.map(({ sunIntervals }) => ({
    minutes: samples.length * sampleStepMinutes - getTotalMinutes(sunIntervals),
    firstSunTime: sunIntervals[0]?.start ?? Infinity,
  }));
}

function hasNoWarning({ plan, items }, types) {
  return !checkLayout(plan, items).some(
    ({ type, item }) => types.includes(type) && item.kind !== 'car',
  );
}

/** Each tests a claim against the layout that makes it. */
const claimChecks = {
  tentsShadedUntil: ({ time }, layout) =>
    measureShade(layout, 'morning', layout.tents).every(({ firstSunTime }) => firstSunTime >= time),
  tentsMorningShade({ minutes, isAverage }, layout) {
    const tentMinutes = measureShade(layout, 'morning', layout.tents).map((shade) => shade.minutes);
    const meanMinutes = tentMinutes.reduce((sum, value) => sum + value) / tentMinutes.length;
    return (isAverage ? meanMinutes : Math.min(...tentMinutes)) >= minutes;
  },
  livingShadedUntil: ({ item, time }, layout) =>
    measureShade(layout, 'afternoon', [item])[0].firstSunTime >= time,
  livingAfternoonShade: ({ item, minutes }, layout) =>
    measureShade(layout, 'afternoon', [item])[0].minutes === minutes,
  tentsNearLiving: ({ item, distanceM }, { tents }) =>
    tents.every((tent) =>
      [
        [tent, item],
        [item, tent],
      ].some(([first, second]) =>
        getFootprintPolygon(first).some(
          (point) => getDistanceToFootprint(point, second) <= distanceM,
        ),
      ),
    ),
  doorsClear: ({ hasPegs }, layout) =>
    hasNoWarning(layout, ['doorBlocked', ...(hasPegs ? ['pegsOutside'] : [])]),
  fireClear: ({ isSmokeClear }, layout) =>
    hasNoWarning(layout, ['nearFire', ...(isSmokeClear ? ['inSmoke'] : [])]),
};

it('makes only true claims about an arranged camp', () => {
  const falseClaims = scenes.flatMap(({ plan, layouts }) =>
    layouts.flatMap(({ items, claims }) => {
      const layout = { plan, items, tents: items.filter(({ kind }) => kind === 'tent') };
      return claims.filter((claim) => !claimChecks[claim.type](claim, layout));
    }),
  );

  expect(falseClaims).toEqual([]);
});
