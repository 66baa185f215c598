import fc from 'fast-check';

import { itemKinds } from '~/lib/items/itemKinds';
import { getVariantTemplate } from '~/lib/items/itemTemplates';
import { buildItem, buildPlan, buildRectangle } from '~/test/builders';
import { footprintArbitrary } from '~/test/geometryArbitraries';

import {
  checkLayout,
  findAddedWarnings,
  getSeverityByItem,
  getWarningKey,
  groupWarningsByItem,
} from '../checkLayout';
import { createPlacementChecker } from '../placementChecker';
import { layoutRules } from '../rules';
import validLayouts from './fixtures/validLayouts.json';

const openSite = buildPlan({ outline: [] });
const westWind = { fromDeg: 270, speedMs: 3 };
const firePit = buildItem({ ...getVariantTemplate('firePit'), x: 0, y: 0 });

function getTypes(items, siteFields = {}, conditions = {}) {
  return checkLayout({ ...openSite, ...siteFields }, items, conditions).map(({ type }) => type);
}

describe('an overlap', () => {
  const items = [buildItem(), buildItem({ kind: 'car' })];

  it('is one warning', () => {
    expect(getTypes(items)).toEqual(['overlap']);
  });

  it('names the other item for each of the two', () => {
    const warningsById = groupWarningsByItem(checkLayout(openSite, items));

    expect(items.map(({ id }) => warningsById.get(id)[0].otherItem)).toEqual([items[1], items[0]]);
  });

  it('marks every item of a pile with fewer warnings than pairs', () => {
    const pile = Array.from({ length: 200 }, () => buildItem());

    const warnings = checkLayout(openSite, pile);

    expect(groupWarningsByItem(warnings).size).toBe(200);
    expect(warnings.length).toBeLessThan(2500);
  });
});

describe('the living area', () => {
  it.each([
    ['tent', ['onLivingArea']],
    ['car', ['onLivingArea']],
    ['tarp', []],
    ['table', []],
  ])('with a %s on it has the warnings %j', (kind, expected) => {
    expect(getTypes([buildItem({ kind: 'zone' }), buildItem({ kind })])).toEqual(expected);
  });
});

describe('a door', () => {
  it.each([
    ['tent', 3.9, ['doorBlocked']],
    ['tent', 4, []],
    ['car', 4.7, ['doorBlocked']],
    ['shade', 2.7, ['doorBlocked']],
    ['shade', 2.75, []],
    ['chair', 2, []],
  ])('with a %s centred %d m ahead has the warnings %j', (kind, y, expected) => {
    expect(getTypes([buildItem({ x: 0, y: 0 }), buildItem({ kind, x: 0, y })])).toEqual(expected);
  });

  it('rotates with its tent', () => {
    const tent = buildItem({ x: 0, y: 0, rotation: 90 });
    const tree = buildItem({ kind: 'shade', x: -2, y: 0 });

    expect(checkLayout(openSite, [tent, tree])).toEqual([
      { type: 'doorBlocked', item: tent, otherItem: tree },
    ]);
  });

  it('is warned when it faces into the wind', () => {
    expect(getTypes([buildItem({ rotation: 90 })], { wind: westWind })).toEqual(['doorIntoWind']);
  });
});

describe('a fire pit', () => {
  it.each([
    ['tent', 2.9, ['nearFire']],
    ['tent', 3, []],
    ['car', 2.9, ['nearFire']],
    ['chair', 0.5, []],
  ])('with a %s %d m from its rim has the warnings %j', (kind, gapM, expected) => {
    const item = buildItem({ kind, width: 2, x: 0.25 + gapM + 1, y: 0 });

    expect(getTypes([firePit, item])).toEqual(expected);
  });

  it('warns about smoke only at the tarp that is downwind', () => {
    const [eastTarp, westTarp] = [6, -6].map((x) => buildItem({ kind: 'tarp', x, y: 0 }));

    expect(checkLayout({ ...openSite, wind: westWind }, [firePit, eastTarp, westTarp])).toEqual([
      { type: 'inSmoke', item: eastTarp, otherItem: firePit },
    ]);
  });

  it('is marked together with the tent that is too near', () => {
    const tent = buildItem({ x: 3, y: 0 });

    expect(getSeverityByItem(checkLayout(openSite, [firePit, tent]))).toEqual(
      new Map([
        [tent.id, 'danger'],
        [firePit.id, 'danger'],
      ]),
    );
  });

  it('rotates its smoke with the north bearing', () => {
    const items = [firePit, buildItem({ x: 0, y: 6 })];

    expect(getTypes(items, { wind: westWind, northBearing: 90 })).toEqual(['inSmoke']);
  });

  it('has no smoke direction at 0 m/s', () => {
    const items = [firePit, buildItem({ x: 6, y: 0 })];

    expect(getTypes(items, { wind: { fromDeg: 270, speedMs: 0 } })).toEqual([]);
  });

  it.each([
    [4.9, []],
    [5, ['windyFire']],
  ])('in a chosen wind of %d m/s has the warnings %j', (speedMs, expected) => {
    expect(getTypes([firePit], { wind: { fromDeg: 0, speedMs } })).toEqual(expected);
  });

  it('is warned by the peak wind of the stay', () => {
    expect(getTypes([firePit], { wind: westWind }, { peak: { windSpeedMs: 12 } })).toEqual([
      'windyFire',
    ]);
  });
});

describe('a site feature', () => {
  it.each([
    ['deck', []],
    ['note', []],
    ['road', ['onRoad']],
    ['wetGround', ['onWetGround']],
    ['building', ['overlap']],
    ['waterTap', ['overlap']],
  ])('such as a %s gives a tent on it the warnings %j', (variant, expected) => {
    expect(getTypes([buildItem(getVariantTemplate(variant)), buildItem()])).toEqual(expected);
  });

  it('lets a car stand on a road', () => {
    expect(getTypes([buildItem(getVariantTemplate('road')), buildItem({ kind: 'car' })])).toEqual(
      [],
    );
  });

  it('may lie outside the outline', () => {
    const building = buildItem({ ...getVariantTemplate('building'), x: -9 });

    expect(getTypes([building], { outline: buildRectangle(10, 8) })).toEqual([]);
  });

  it('may cross another one', () => {
    const walls = [0, 90].map((rotation) => buildItem({ ...getVariantTemplate('wall'), rotation }));

    expect(getTypes(walls)).toEqual([]);
  });
});

it('warns a tent of a strong peak wind', () => {
  expect(getTypes([buildItem()], {}, { peak: { windSpeedMs: 8 } })).toEqual(['strongWind']);
});

it('reports the start of western sun', () => {
  const item = buildItem({ kind: 'zone' });
  const start = new Date('2027-06-21T07:10:00Z');

  expect(checkLayout(openSite, [item], { westernSun: [{ itemId: item.id, start }] })).toEqual([
    { type: 'westernSun', item, start },
  ]);
});

it.each([
  [2.5, []],
  [2.4, ['pegsOutside']],
  [1.4, ['outsideSite']],
])('gives a tent with guy lines at x = %d the warnings %j', (x, expected) => {
  const tent = buildItem({ x, guyLineMarginM: 1 });

  expect(getTypes([tent], { outline: buildRectangle(10, 8) })).toEqual(expected);
});

it.each(validLayouts)(
  'finds no placement warning of a movable item in $name',
  ({ site, items }) => {
    const warnings = checkLayout(site, items.map(buildItem)).filter(
      ({ type, item, otherItem = item }) =>
        layoutRules[type].isPlacement && (item.kind !== 'shade' || otherItem.kind !== 'shade'),
    );

    expect(warnings).toEqual([]);
  },
);

it('gives a candidate exactly the warnings that it adds to the plan', () => {
  const typeArbitrary = fc.constantFrom(...itemKinds.map((kind) => ({ kind })), {
    kind: 'custom',
    variant: 'firePit',
  });
  const itemArbitrary = fc
    .tuple(footprintArbitrary, typeArbitrary, fc.option(fc.constant(1), { nil: undefined }))
    .map(([footprint, type, guyLineMarginM]) =>
      buildItem({ ...footprint, ...type, guyLineMarginM }),
    );
  const site = buildPlan({ wind: westWind });

  fc.assert(
    fc.property(fc.array(itemArbitrary, { maxLength: 10 }), itemArbitrary, (items, candidate) => {
      const expected = findAddedWarnings(site, items, [...items, candidate]).map(getWarningKey);
      const checker = createPlacementChecker(site, items);

      expect(checker.getWarnings(candidate).map(getWarningKey).sort()).toEqual(expected.sort());
      expect(checker.isValid(candidate)).toBe(expected.length === 0);
    }),
    { seed: 1 },
  );
});

it('checks a candidate against the latest placement of an item', () => {
  const tent = buildItem();
  const checker = createPlacementChecker(openSite, [tent]);

  checker.setItem({ ...tent, x: 20 });

  expect([3, 20].map((x) => checker.isValid(buildItem({ x })))).toEqual([true, false]);
});
