import { createRandomCamp } from '~/bench/randomCamp';
import { getWindAlignment } from '~/features/layoutCheck/util/wind';
import { getAngleDifference, getScreenAngle } from '~/lib/geometry/angle';
import { getDistanceToFootprint, getFootprintBounds } from '~/lib/geometry/footprint';
import { getDistance, subtractPoints } from '~/lib/geometry/point';
import { getVariantTemplate } from '~/lib/items/itemTemplates';
import { runToCompletion } from '~/lib/runInBatches';
import { buildHouseholds, buildItem, buildPlan, buildRectangle } from '~/test/builders';

import { areLayoutsDifferent } from '../util/arrange/compareLayouts';
import { arrangeCamp } from '../util/arrangeCamp';
import { findArrangeObstacle } from '../util/findArrangeObstacle';
import { buildWind, getMovableWarningTypes, tightCamps } from './camps';

const openPlan = buildPlan({ outline: buildRectangle(24, 18), wind: buildWind(0) });

function arrange(items, planFields = {}) {
  return runToCompletion(arrangeCamp({ plan: { ...openPlan, ...planFields }, items }));
}

/** Stops the search at its first layout, as a user who cancels does. */
function arrangeFirst(items, planFields = {}) {
  const layouts = [];
  const onLayout = (layout) => layouts.push(layout);
  const task = arrangeCamp({ plan: { ...openPlan, ...planFields }, items, onLayout });
  let isDone = false;
  while (layouts.length === 0 && !isDone) isDone = task.next().done;
  return layouts[0];
}

function buildItems(kinds) {
  return kinds.map((kind) => buildItem({ kind }));
}

const randomCamps = [2, 4, 6].map((householdCount) => ({
  name: `a random camp of ${householdCount}`,
  ...createRandomCamp(7, householdCount),
}));

/** The angle from `directionDeg`, a screen angle, to the direction from `start` to `end`. */
function getAngleOff(directionDeg, start, end) {
  return getAngleDifference(directionDeg, getScreenAngle(subtractPoints(end, start)));
}

function getDoorAngles(items) {
  const livingArea = items.find(({ kind }) => kind === 'zone');
  const tents = items.filter(({ kind }) => kind === 'tent');
  return tents.map((tent) => getAngleOff(tent.rotation + 180, tent, livingArea));
}

/** The angle between downwind and the direction from the living area to the fire. */
function getFireAngle({ wind, northBearing }, items) {
  const livingArea = items.find(({ kind }) => kind === 'zone');
  const firePit = items.find(({ variant }) => variant === 'firePit');
  return getAngleOff(wind.fromDeg + northBearing + 180, livingArea, firePit);
}

function getShare(values, predicate) {
  return values.filter(predicate).length / values.length;
}

describe('on tight sites', () => {
  const camps = [...tightCamps, ...randomCamps].map(({ name, plan, items }) => ({
    name,
    plan,
    items: arrangeFirst(items, plan).items,
  }));

  it.each(camps)('arranges $name without a warning', ({ plan, items }) => {
    expect(getMovableWarningTypes(plan, items)).toEqual([]);
  });

  it('turns nine doors in ten toward the living area’s side', () => {
    const doorAngles = camps.flatMap(({ items }) => getDoorAngles(items));

    expect(getShare(doorAngles, (angleDeg) => angleDeg <= 90)).toBeGreaterThanOrEqual(0.9);
  });

  it('puts four fires in five on the downwind side', () => {
    const fireAngles = camps.map(({ plan, items }) => getFireAngle(plan, items));

    expect(getShare(fireAngles, (angleDeg) => angleDeg <= 90)).toBeGreaterThanOrEqual(0.8);
  });
});

describe('on a roomy site without trees', () => {
  const items = buildItems(['zone', 'tarp', 'table', 'tent', 'tent']);
  const layouts = arrange(items, { outline: buildRectangle(30, 20) });

  it.each(layouts)('keeps $goal in the middle half of the site', (layout) => {
    const [livingArea] = layout.items;

    expect(getDistance(livingArea, { x: 15, y: 10 })).toBeLessThan(5);
  });

  it.each(layouts)('squares $goal to the site', (layout) => {
    expect(layout.items.filter(({ rotation }) => rotation % 90 !== 0)).toEqual([]);
  });
});

it('keeps the fire out from under a tree that stands downwind', () => {
  const tree = buildItem({ kind: 'shade', x: 0, y: 2, width: 6, length: 6 });
  const firePit = buildItem(getVariantTemplate('firePit'));

  const layouts = arrange([firePit, tree, ...buildItems(['zone', 'tarp', 'tent'])], {
    outline: buildRectangle(10, 10),
    wind: buildWind(135),
  });

  const distancesM = layouts.map(({ items }) => getDistance(items[0], tree));
  expect(distancesM).not.toEqual([]);
  expect(Math.min(...distancesM)).toBeGreaterThan(tree.width / 2);
});

it('moves the living area toward its tarp’s afternoon shadow', () => {
  const [livingArea, tarp] = arrangeFirst(buildItems(['zone', 'tarp', 'table'])).items;

  expect(livingArea.x).toBeGreaterThan(tarp.x);
});

describe('on an open site', () => {
  const items = [
    ...buildItems([
      'zone',
      'tarp',
      'table',
      'chair',
      'chair',
      'tent',
      'tent',
      'tent',
      'car',
      'car',
    ]),
    buildItem(getVariantTemplate('firePit')),
    buildItem({ kind: 'shade', x: 20, y: 3 }),
  ];
  const streamed = [];
  const onLayout = (layout) => streamed.push(layout);
  const layouts = runToCompletion(arrangeCamp({ plan: openPlan, items, onLayout }));
  const closeLayout = layouts.find(({ goal }) => goal === 'closeTogether');
  const getItems = (kind) => closeLayout.items.filter((item) => item.kind === kind);

  it('offers one layout for each goal', () => {
    expect(layouts.map(({ goal }) => goal)).toEqual(['coolAfternoon', 'sleepIn', 'closeTogether']);
  });

  it('offers clearly different layouts', () => {
    const pairs = layouts.map((layout, index) => [layout.items, layouts.at(index - 1).items]);

    expect(pairs.map(([first, second]) => areLayoutsDifferent(first, second))).toEqual([
      true,
      true,
      true,
    ]);
  });

  it('hands each layout to onLayout', () => {
    expect(streamed).toEqual(layouts);
  });

  it('gives the same result again', () => {
    expect(arrange(items)).toEqual(layouts);
  });

  it('squares every item to the site', () => {
    expect(closeLayout.items.filter(({ rotation }) => rotation % 90 !== 0)).toEqual([]);
  });

  it('sets the furniture under the tarp', () => {
    const [tarp] = getItems('tarp');
    const furniture = [...getItems('table'), ...getItems('chair')];

    expect(furniture.map((item) => getDistanceToFootprint(item, tarp))).toEqual([0, 0, 0]);
  });

  it('parks the cars side by side', () => {
    const [first, second] = getItems('car');

    expect(getDistance(first, second)).toBeCloseTo(2.5);
  });

  it.each(layouts)('parks the cars of $goal at an edge', (layout) => {
    const car = layout.items.find(({ kind }) => kind === 'car');
    const { minX, minY, maxX, maxY } = getFootprintBounds(car);

    expect(Math.min(minX, minY, 24 - maxX, 18 - maxY)).toBeLessThan(1);
  });

  it.each(layouts)('puts the fire of $goal downwind of the living area', (layout) => {
    expect(getFireAngle(openPlan, layout.items)).toBeLessThan(45);
  });

  it.each(layouts)('turns no door of $goal away from the living area', (layout) => {
    expect(Math.max(...getDoorAngles(layout.items))).toBeLessThanOrEqual(90);
  });
});

it.each(['householdId', 'color'])('keeps the tents with one %s together', (field) => {
  const households = buildHouseholds(['', '']);
  const values = households.map(({ id, color }) => (field === 'color' ? color : id));
  const tents = [...values, ...values].map((value) => buildItem({ [field]: value }));

  const { items } = arrangeFirst([...tents, buildItem({ kind: 'zone' })], { households });

  expect(Math.max(getDistance(items[0], items[2]), getDistance(items[1], items[3]))).toBeLessThan(
    5.5,
  );
});

it('centres the tarp on a locked living area, squared to it', () => {
  const livingArea = buildItem({ kind: 'zone', x: 15, y: 9, rotation: 20, locked: true });

  const { items } = arrangeFirst([livingArea, ...buildItems(['tarp', 'tent'])]);

  expect(getDistance(items[1], livingArea)).toBeLessThan(0.1);
  expect(items[1].rotation).toBe(20);
});

it('keeps the tarp on a locked living area in every layout', () => {
  const livingArea = buildItem({
    kind: 'zone',
    x: 4.2,
    y: 2.6,
    width: 3.5,
    length: 3,
    rotation: 352,
    locked: true,
  });
  const items = [
    buildItem({ kind: 'tarp', width: 4.4, length: 3.6, guyLineMarginM: 0.8 }),
    livingArea,
    buildItem({ width: 2.7, length: 3.2, guyLineMarginM: 0.6 }),
    buildItem({ kind: 'car' }),
    buildItem({ ...getVariantTemplate('firePit'), width: 0.6, length: 0.6, heightM: 0.3 }),
    buildItem({ kind: 'shade', x: 7.5, y: 4.9 }),
  ];

  const layouts = arrange(items, {
    outline: buildRectangle(10, 15),
    northBearing: 29,
    wind: buildWind(3.56),
  });

  const offsetsM = layouts.map((layout) => getDistance(layout.items[0], livingArea));
  expect(offsetsM.map((offsetM) => offsetM < 1)).toEqual([true, true, true]);
});

describe('with a locked table', () => {
  const table = buildItem({ kind: 'table', x: 16, y: 11, rotation: 20, locked: true });
  const movableItems = buildItems(['tarp', 'chair', 'chair', 'tent']);
  const { items } = arrangeFirst([table, ...movableItems]);

  it('sets the tarp and the seats at it', () => {
    const distancesM = items.slice(1, 4).map((item) => getDistance(item, table));

    expect(Math.max(...distancesM)).toBeLessThan(1);
  });

  it('locks no other item', () => {
    expect(items.filter((item) => item.locked)).toEqual([table]);
  });

  it('sets the tarp elsewhere when that leaves no room for the tent', () => {
    const outline = buildRectangle(8, 5);
    const centralTable = { ...table, x: 4, y: 2.5, rotation: 0 };

    const layout = arrangeFirst([centralTable, ...buildItems(['tarp', 'tent'])], { outline });

    expect(getMovableWarningTypes({ ...openPlan, outline }, layout.items)).toEqual([]);
  });
});

it('offers no layout for shade without coordinates', () => {
  const layouts = arrange(buildItems(['zone', 'tent', 'tent']), { lat: null, lon: null });

  expect(layouts.map(({ goal }) => goal)).toEqual(['closeTogether']);
});

it('offers one layout without a goal when the camp meets none', () => {
  expect(arrange(buildItems(['tent'])).map(({ goal }) => goal)).toEqual([null]);
});

it('names every layout of a camp that has room for fewer than three', () => {
  const layouts = runToCompletion(arrangeCamp(tightCamps[6]));

  expect(layouts.map(({ goal }) => goal)).not.toContain(null);
});

it.each([0, 90, 180, 270])(
  'aligns the shelters with a strong wind at north %i°',
  (northBearing) => {
    const wind = { ...buildWind(65), speedMs: 11 };

    const { items } = arrangeFirst(buildItems(['tarp', 'tent', 'zone']), { wind, northBearing });

    expect(items.slice(0, 2).map((item) => getWindAlignment(item, wind, northBearing))).toEqual([
      'aligned',
      'aligned',
    ]);
  },
);

it('parks each household’s car on the side of its own tent', () => {
  const households = buildHouseholds(['', '']);
  const tents = households.map(({ id }, index) =>
    buildItem({ householdId: id, x: 16 - 8 * index, y: 9, locked: true }),
  );
  const cars = households.map(({ id }) => buildItem({ kind: 'car', householdId: id }));

  const { items } = arrangeFirst([...cars, ...tents], { households });

  expect(items[0].x - items[1].x).toBeCloseTo(2.5);
});

it.each([
  { name: 'no living area', kinds: ['tent', 'tent', 'chair', 'chair', 'chair'] },
  {
    name: 'two living areas and three tarps',
    kinds: ['zone', 'zone', 'tarp', 'tarp', 'tarp', 'tent'],
  },
  { name: 'only a car', kinds: ['car'] },
])('arranges a camp with $name', ({ kinds }) => {
  const { items } = arrangeFirst(buildItems(kinds), { wind: undefined });

  expect(getMovableWarningTypes({ ...openPlan, wind: undefined }, items)).toEqual([]);
});

describe('when nothing fits', () => {
  const items = buildItems(['tent', 'car', 'car']);

  function findObstacle(outline) {
    return runToCompletion(findArrangeObstacle({ plan: buildPlan({ outline }), items }));
  }

  it('offers no layout', () => {
    expect(arrange(items, { outline: buildRectangle(5.8, 5) })).toEqual([]);
  });

  it('says that it fits without the second car', () => {
    expect(findObstacle(buildRectangle(5.8, 5))).toMatchObject({
      type: 'fitsWithout',
      items: [items[2]],
    });
  });

  it('names the locked item that is in the way', () => {
    const plan = buildPlan({ outline: buildRectangle(8, 8) });
    const fire = buildItem({ ...getVariantTemplate('firePit'), x: 4, y: 4, locked: true });
    const chair = buildItem({ kind: 'chair', x: 4, y: 5, locked: true });

    const obstacle = runToCompletion(findArrangeObstacle({ plan, items: [chair, fire, items[0]] }));

    expect(obstacle).toEqual({ type: 'fitsUnlocked', items: [fire] });
  });

  it('says when the site is too small for any of it', () => {
    expect(findObstacle(buildRectangle(2, 2))).toEqual({ type: 'siteTooSmall' });
  });
});
