import fc from 'fast-check';

import { getFootprintBounds } from '~/lib/geometry/footprint';
import { doFootprintsOverlap } from '~/lib/geometry/overlap';
import { buildItem, buildRectangle } from '~/test/builders';

import { findFreePosition } from '../freeGround';
import { getPlacementWarnings } from '../placementWarnings';

const defaultViewBounds = { minX: -5, minY: -6, maxX: 15, maxY: 14 };

function placeItem(kind, options = {}) {
  const { outline = buildRectangle(10, 8), items = [], viewBounds = defaultViewBounds } = options;
  const item = buildItem({ kind });
  return { ...item, ...findFreePosition({ item, outline, items, viewBounds }) };
}

it('returns the centre of the view on an empty site', () => {
  expect(placeItem('tent')).toMatchObject({ x: 5, y: 4 });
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

it('returns the centre of a view that is smaller than the item', () => {
  const viewBounds = { minX: 4, minY: 3, maxX: 6, maxY: 5 };

  expect(placeItem('car', { viewBounds })).toMatchObject({ x: 5, y: 4 });
});

it('stays within the coordinate limit', () => {
  const viewBounds = { minX: 1500, minY: 0, maxX: 1510, maxY: 10 };

  expect(placeItem('tent', { viewBounds }).x).toBe(1000);
});

it('adds any six items to a large site without a warning', () => {
  const outline = buildRectangle(20, 20);
  const viewBounds = { minX: 0, minY: 0, maxX: 20, maxY: 20 };
  const kindArbitrary = fc.constantFrom('tent', 'tarp', 'shade', 'table', 'car', 'zone');
  fc.assert(
    fc.property(fc.array(kindArbitrary, { minLength: 6, maxLength: 6 }), (kinds) => {
      const items = [];
      for (const kind of kinds) items.push(placeItem(kind, { outline, items, viewBounds }));

      const { outsideSiteIds, overlappingIds } = getPlacementWarnings(outline, items);
      expect([...outsideSiteIds, ...overlappingIds]).toEqual([]);
    }),
    { numRuns: 20 },
  );
});
