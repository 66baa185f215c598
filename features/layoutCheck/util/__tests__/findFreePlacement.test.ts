import fc from 'fast-check';

import { getFootprintBounds } from '~/lib/geometry/footprint';
import { doFootprintsOverlap } from '~/lib/geometry/overlap';
import { getKindTemplate, getVariantTemplate } from '~/lib/items/itemTemplates';
import { buildItem, buildPlan, buildRectangle } from '~/test/builders';

import { checkLayout } from '../checkLayout';
import { findFreePlacement, getPreferredPosition } from '../findFreePlacement';

const defaultViewBounds = { minX: -5, minY: -6, maxX: 15, maxY: 14 };

function placeItem(type, { items = [], viewBounds = defaultViewBounds, ...planFields } = {}) {
  const plan = buildPlan(planFields);
  const item = buildItem(type === 'firePit' ? getVariantTemplate(type) : getKindTemplate(type));
  const position = getPreferredPosition(item, plan.outline, viewBounds);
  return findFreePlacement({ ...item, ...position }, plan, items, viewBounds);
}

function getWarningsAfterPlacing(types, options) {
  const items = [];
  for (const type of types) items.push(placeItem(type, { ...options, items }));
  return checkLayout(buildPlan(options), items);
}

it('returns the centre of the view for a table on an empty site', () => {
  expect(placeItem('table')).toMatchObject({ x: 5, y: 4 });
});

it.each([
  [10, 8],
  [8, 8],
  [5, 8],
])('fits a tent and then a tarp on %d × %d m', (widthM, lengthM) => {
  const outline = buildRectangle(widthM, lengthM);

  expect(getWarningsAfterPlacing(['tent', 'tarp'], { outline })).toEqual([]);
});

it('keeps a fire pit and its smoke clear of fabric', () => {
  const options = { outline: buildRectangle(15, 12), wind: { fromDeg: 90, speedMs: 3 } };

  expect(getWarningsAfterPlacing(['tent', 'tarp', 'firePit'], options)).toEqual([]);
});

it('puts a fire pit as far from fabric as a small site allows', () => {
  const items = [buildItem({ x: 2.5, y: 4 }), buildItem({ kind: 'tarp', x: 7, y: 5 })];

  expect(placeItem('firePit', { items })).toMatchObject({ x: 9.5, y: 0.5 });
});

it('leaves the view when only another part of the site is free', () => {
  const viewBounds = { minX: 0, minY: 2, maxX: 5, maxY: 7 };

  expect(getWarningsAfterPlacing(['tent', 'firePit'], { viewBounds })).toEqual([]);
});

it('turns a tent whose door would face into the wind', () => {
  expect(placeItem('tent', { wind: { fromDeg: 170, speedMs: 3 } }).rotation).toBe(180);
});

it('turns a car that fits in the site only sideways', () => {
  expect(placeItem('car', { outline: buildRectangle(10, 4) })).toMatchObject({ rotation: 90 });
});

it('prefers empty ground to ground under a tarp', () => {
  const tarp = buildItem({ kind: 'tarp', x: 5, y: 4 });

  expect(doFootprintsOverlap(placeItem('table', { items: [tarp] }), tarp)).toBe(false);
});

it('prefers ground under a tarp to ground outside the site', () => {
  const tarp = buildItem({ kind: 'tarp', x: 5, y: 4, width: 10, length: 8 });

  expect(placeItem('table', { items: [tarp] })).toMatchObject({ x: 5, y: 4 });
});

it('prefers ground outside the site to ground over a tarp for a tree', () => {
  const tarp = buildItem({ kind: 'tarp', x: 5, y: 4, width: 6, length: 6 });

  expect(doFootprintsOverlap(placeItem('shade', { items: [tarp] }), tarp)).toBe(false);
});

it('prefers ground under a tarp to ground under a tent for a living area', () => {
  const tent = buildItem({ x: 2.5, y: 4 });
  const tarp = buildItem({ kind: 'tarp', x: 7, y: 4 });

  expect(doFootprintsOverlap(placeItem('zone', { items: [tent, tarp] }), tent)).toBe(false);
});

it('uses empty ground outside a full site', () => {
  const tent = buildItem({ x: 5, y: 4, width: 10, length: 8 });

  expect(doFootprintsOverlap(placeItem('car', { items: [tent] }), tent)).toBe(false);
});

it('stays in view when the site is not', () => {
  const viewBounds = { minX: 100, minY: 100, maxX: 110, maxY: 110 };

  expect(getFootprintBounds(placeItem('tent', { viewBounds })).minX).toBeGreaterThanOrEqual(100);
});

it('stays within the coordinate limit', () => {
  const viewBounds = { minX: 1500, minY: 0, maxX: 1510, maxY: 10 };

  expect(placeItem('tent', { viewBounds }).x).toBe(1000);
});

it('adds any six items to a large site without a warning', () => {
  const outline = buildRectangle(20, 20);
  const viewBounds = { minX: 0, minY: 0, maxX: 20, maxY: 20 };
  const typeArbitrary = fc.constantFrom('tent', 'tarp', 'shade', 'table', 'car', 'zone', 'firePit');
  fc.assert(
    fc.property(fc.array(typeArbitrary, { minLength: 6, maxLength: 6 }), (types) => {
      expect(getWarningsAfterPlacing(types, { outline, viewBounds })).toEqual([]);
    }),
    { numRuns: 20, seed: 1 },
  );
});
