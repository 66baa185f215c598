import { createScoreMeasure, findBestScoreExhaustively } from '~/bench/referenceSuggestion';
import { checkLayout, findAddedWarnings } from '~/features/layoutCheck/util/checkLayout';
import { computeDayExposure, getTotalMinutes } from '~/features/sun/util/exposure';
import { getAngleDifference } from '~/lib/geometry/angle';
import { doFootprintsOverlap } from '~/lib/geometry/overlap';
import { getDistance } from '~/lib/geometry/point';
import { runInBatches } from '~/lib/runInBatches';
import { buildItem, buildPlan, buildRectangle } from '~/test/builders';

import { replaceItems } from '../util/itemUnit';
import { searchPlacements } from '../util/searchPlacements';
import { createSearchInput, sceneTypes } from './searchScenes';

/** Coarser than the benchmark's, because the exhaustive search is many times slower in Jest. */
const rotationStepDeg = 45;

const tent = buildItem({ x: 2, y: 2 });
const tree = buildItem({ kind: 'shade', x: 5, y: 4 });

function suggestPlacements(input) {
  return runInBatches(searchPlacements(input));
}

/** Searches for the first of `items`. */
function buildInput(items, planOverrides = {}) {
  return { plan: buildPlan(planOverrides), items, itemId: items[0].id, dayPeriod: 'afternoon' };
}

describe.each(Object.keys(sceneTypes))('on a %s scene', (sceneType) => {
  it.each([501, 502])('is valid and within 0.05 of an exhaustive search, seed %s', async (seed) => {
    const input = createSearchInput(sceneTypes[sceneType], seed);

    const suggestions = await suggestPlacements(input);

    const addedWarnings = suggestions.flatMap(({ movedItems }) =>
      findAddedWarnings(input.plan, input.items, replaceItems(input.items, movedItems)),
    );
    expect(addedWarnings).toEqual([]);
    // −1 stands for no placement, which is acceptable only when the exhaustive search has none.
    const shade = suggestions[0] ? createScoreMeasure(input)(suggestions[0]) : -1;
    expect(shade).toBeGreaterThan((findBestScoreExhaustively(input, rotationStepDeg) ?? -1) - 0.05);
  });
});

it('ranks three suggestions by descending shade', async () => {
  const suggestions = await suggestPlacements(buildInput([tent, tree]));

  const fractions = suggestions.map(({ shade }) => shade.meanFraction);
  expect(fractions).toHaveLength(3);
  expect(fractions).toEqual([...fractions].sort((first, second) => second - first));
});

it('keeps suggestions at least the width of the item apart', async () => {
  const [first, second, third] = await suggestPlacements(buildInput([tent, tree]));

  const distancesM = [
    getDistance(first, second),
    getDistance(first, third),
    getDistance(second, third),
  ];
  expect(Math.min(...distancesM)).toBeGreaterThanOrEqual(tent.width);
});

it('turns the door downwind when that costs no shade', async () => {
  const wind = { source: 'manual', fromDeg: 200, speedMs: 5 };

  const [best] = await suggestPlacements(buildInput([tent], { wind, northBearing: 33 }));

  expect(best).toMatchObject({ rotation: 233, isDoorDownwind: true });
});

it('gives up the wind for a rotation that fits', async () => {
  const wind = { source: 'manual', fromDeg: 170, speedMs: 5 };

  const [best] = await suggestPlacements(
    buildInput([tent], { wind, outline: buildRectangle(3, 3) }),
  );

  expect(best).toMatchObject({ x: 1.5, y: 1.5, rotation: 180, isDoorDownwind: false });
});

it('finds a gap that lies between the positions of the first lattice', async () => {
  const input = buildInput([{ ...tent, width: 2.7, length: 2.7 }], {
    outline: buildRectangle(2.8, 2.8),
  });

  expect(await suggestPlacements(input)).toHaveLength(1);
});

it('keeps a living area off a tent, whose ground is always shaded', async () => {
  const livingArea = buildItem({ kind: 'zone', width: 3, length: 3 });

  const [best] = await suggestPlacements(buildInput([livingArea, tent]));

  expect(doFootprintsOverlap({ ...livingArea, ...best }, tent)).toBe(false);
});

/** The warning types of the plan after each suggestion. */
async function findWarningTypes(input) {
  const suggestions = await suggestPlacements(input);
  expect(suggestions).not.toEqual([]);
  return suggestions
    .flatMap(({ movedItems }) => checkLayout(input.plan, replaceItems(input.items, movedItems)))
    .map(({ type }) => type);
}

describe('where the shade is greatest, a tent', () => {
  const edgeTree = { ...tree, x: -1 };

  it('keeps its pegs inside the site', async () => {
    const input = buildInput([{ ...tent, guyLineMarginM: 1 }, edgeTree]);

    expect(await findWarningTypes(input)).toEqual([]);
  });

  it('stays off the living area', async () => {
    const livingArea = buildItem({ kind: 'zone', x: 2.5, y: 4, width: 4, length: 4 });

    expect(await findWarningTypes(buildInput([tent, edgeTree, livingArea]))).toEqual([]);
  });

  it('stays out of the smoke', async () => {
    const fire = buildItem({ kind: 'custom', variant: 'firePit', x: 8, width: 0.6, length: 0.6 });
    const wind = { source: 'manual', fromDeg: 90, speedMs: 3 };
    const input = buildInput([tent, edgeTree, fire], { wind, outline: buildRectangle(10, 12) });

    expect(await findWarningTypes(input)).toEqual([]);
  });
});

it('turns a door away from a car where the tent has no other room', async () => {
  const car = buildItem({ kind: 'car', x: 1.5, y: 4, width: 3, length: 2 });

  const [best] = await suggestPlacements(
    buildInput([tent, car], { outline: buildRectangle(3, 5) }),
  );

  expect(best.rotation).not.toBe(0);
});

describe('a living area with a tarp and a table', () => {
  const livingArea = buildItem({ kind: 'zone', x: 3, y: 3, width: 4, length: 4 });
  const tarp = buildItem({ kind: 'tarp', x: 3, y: 3 });
  const table = buildItem({ kind: 'table', x: 3.5, y: 3 });
  const items = [livingArea, tarp, table, { ...tree, x: 9, y: 6 }];
  const outline = buildRectangle(16, 12);

  it('takes both along', async () => {
    const [{ movedItems }] = await suggestPlacements(buildInput(items, { outline }));

    expect(movedItems.map(({ id }) => id)).toEqual([livingArea.id, tarp.id, table.id]);
    expect(getDistance(movedItems[0], movedItems[2])).toBeCloseTo(0.5);
  });

  it('puts neither on a trunk', async () => {
    expect(await findWarningTypes(buildInput(items, { outline }))).toEqual([]);
  });

  it('keeps the tarp set for the wind', async () => {
    const wind = { source: 'manual', fromDeg: 0, speedMs: 4 };

    const suggestions = await suggestPlacements(buildInput(items, { outline, wind }));

    const anglesDeg = suggestions.map(({ rotation }) => getAngleDifference(rotation, 0));
    expect(Math.max(...anglesDeg)).toBeLessThanOrEqual(45);
  });

  it('reports the time in sun that the Sun sheet then shows', async () => {
    const input = { ...buildInput(items, { outline }), dayPeriod: 'day' };

    const [{ movedItems, shade }] = await suggestPlacements(input);

    const task = computeDayExposure(input.plan, replaceItems(items, movedItems));
    const [{ sunIntervals }] = await runInBatches(task);
    expect(shade.sunMinutes).toBe(getTotalMinutes(sunIntervals));
  });
});

it('can seek morning sun', async () => {
  const input = buildInput([tent, tree], { tripDate: '2027-01-15' });

  const [best] = await suggestPlacements({ ...input, dayPeriod: 'morning', goal: 'sun' });

  expect(best.shade.sunMinutes).toBeGreaterThan(best.currentShade.sunMinutes);
  expect(best.shade.meanFraction).toBeLessThan(0.02);
});

it('counts any valid placement as an improvement for an item outside the site', async () => {
  const [best] = await suggestPlacements(buildInput([{ ...tent, x: -5 }]));

  expect(best.isImprovement).toBe(true);
});

it.each([
  ['the item fits nowhere', buildRectangle(2.9, 20)],
  ['there is no outline', []],
])('is empty when %s', async (_description, outline) => {
  expect(await suggestPlacements(buildInput([tent], { outline }))).toEqual([]);
});

it('can pause between every two sun positions', () => {
  const progressValues = [...searchPlacements(buildInput([tent, tree]))];

  expect(progressValues.length).toBeGreaterThan(160);
});
