import { createRandomScene } from '~/bench/randomScene';
import { checkLayout, findAddedWarnings } from '~/features/layoutCheck/util/checkLayout';
import { getWindAlignment } from '~/features/layoutCheck/util/wind';
import {
  computeExposure,
  computeShadowSamples,
  getTotalMinutes,
} from '~/features/sun/util/exposure';
import {
  createReceiver,
  measureShade as measureShadeFraction,
} from '~/features/sun/util/shadeFraction';
import { getSunSamples, sampleStepMinutes } from '~/features/sun/util/sunSamples';
import { getDistanceToFootprint, getFootprintPolygon } from '~/lib/geometry/footprint';
import { createRandom } from '~/lib/random';
import { runToCompletion } from '~/lib/runInBatches';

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

/** Each suggestion with the scene's items after it, and the item whose shade its card states. */
function suggestSpots({ plan, items }) {
  return findMovable(items, ['tent', 'zone']).flatMap((item, index) => {
    const [dayPeriod, goal] = index % 2 === 0 ? ['afternoon', 'shade'] : ['morning', 'sun'];
    const input = { plan, items, itemId: item.id, dayPeriod, goal };
    return runToCompletion(searchPlacements(input)).map((card) => ({
      card,
      dayPeriod,
      receiverId: item.id,
      nextItems: replaceItems(items, card.movedItems),
    }));
  });
}

function suggestAims({ plan, items }) {
  const target = items.find(({ kind }) => kind === 'zone');
  const sunSamples = getSunSamples(plan, 'afternoon');
  return findMovable(items, ['tarp']).flatMap((tarp) => {
    const result = runToCompletion(aimTarp({ plan, items, tarp, target, sunSamples }));
    if (!result.ok) return [];
    const { x, y, rotation } = result.aim;
    const nextItems = replaceItems(items, [{ ...tarp, x, y, rotation }]);
    return { card: result.aim, dayPeriod: 'afternoon', receiverId: target.id, nextItems };
  });
}

function collectResults(suggest) {
  return scenes.flatMap((scene) => suggest(scene).map((result) => ({ ...scene, ...result })));
}

const resultsByAction = {
  'Arrange my camp': collectResults(({ layouts }) =>
    layouts.map(({ items }) => ({ nextItems: items })),
  ),
  Turn: collectResults((scene) => [{ nextItems: runToCompletion(rotateShelters(scene)).items }]),
  'Best spot': collectResults(suggestSpots),
  'Aim the tarp': collectResults(suggestAims),
};

describe.each(Object.entries(resultsByAction))('%s', (_name, results) => {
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
    sunIntervals,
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

/** The shade of the card's item among `items`, measured on the whole plan as the Sun sheet does. */
function measureCardShade({ plan, dayPeriod, receiverId }, items) {
  const receiver = items.find(({ id }) => id === receiverId);
  const [{ sunIntervals }] = measureShade({ plan, items }, dayPeriod, [receiver]);
  const fractions = runToCompletion(
    computeShadowSamples(getSunSamples(plan, dayPeriod), items, plan.northBearing),
  ).map(({ field }) => measureShadeFraction(field, createReceiver(receiver)));
  const meanFraction = fractions.reduce((sum, fraction) => sum + fraction) / fractions.length;
  return { sunIntervals, sunMinutes: getTotalMinutes(sunIntervals), meanFraction };
}

describe.each(['Best spot', 'Aim the tarp'])('the card of %s', (name) => {
  const results = resultsByAction[name].map((result) => ({
    ...result.card,
    before: measureCardShade(result, result.items),
    after: measureCardShade(result, result.nextItems),
  }));

  it('states the true time in sun, before and after', () => {
    expect(
      results.map(({ currentShade, shade }) => [currentShade.sunMinutes, shade.sunMinutes]),
    ).toEqual(results.map(({ before, after }) => [before.sunMinutes, after.sunMinutes]));
  });

  it('states the true share of shade, before and after', () => {
    expect(
      results.map(({ currentShade, shade }) => [currentShade.meanFraction, shade.meanFraction]),
    ).toEqual(
      results.map(({ before, after }) => [
        expect.closeTo(before.meanFraction),
        expect.closeTo(after.meanFraction),
      ]),
    );
  });

  it('states times of shade that have no sun between them', () => {
    const sunIntervalsInRuns = results.flatMap(({ shade: { longestRun: run }, after }) =>
      after.sunIntervals.filter(({ start, end }) => run && start < run.end && end > run.start),
    );

    expect(sunIntervalsInRuns).toEqual([]);
  });
});

it('says that a Best spot has its door away from the wind only when it has', () => {
  const alignments = resultsByAction['Best spot']
    .filter(({ card }) => card.isDoorDownwind)
    .map(({ plan, card }) => getWindAlignment(card.movedItems[0], plan.wind, plan.northBearing));

  expect(new Set(alignments)).toEqual(new Set(['aligned']));
});
