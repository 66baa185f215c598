import {
  createShadeMeasure,
  findBestShadeExhaustively,
  isValidPlacement,
} from '~/bench/referenceSuggestion';
import { doFootprintsOverlap } from '~/lib/geometry/overlap';
import { getDistance } from '~/lib/geometry/point';
import { runInBatches } from '~/lib/runInBatches';
import { buildItem, buildPlan, buildRectangle } from '~/test/builders';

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
    const item = input.items.find(({ id }) => id === input.itemId);

    const placedItems = (await suggestPlacements(input)).map((placement) => ({
      ...item,
      ...placement,
    }));

    expect(placedItems.filter((placed) => !isValidPlacement(input, placed))).toEqual([]);
    // −1 stands for no placement, which is acceptable only when the exhaustive search has none.
    const shade = placedItems[0] ? createShadeMeasure(input)(placedItems[0]) : -1;
    expect(shade).toBeGreaterThan((findBestShadeExhaustively(input, rotationStepDeg) ?? -1) - 0.05);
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
