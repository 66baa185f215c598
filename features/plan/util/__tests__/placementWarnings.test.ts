import fc from 'fast-check';

import { itemKinds } from '~/lib/items/itemKinds';
import { buildItem, buildRectangle } from '~/test/builders';
import { footprintArbitrary } from '~/test/geometryArbitraries';

import { doItemsOverlap, getPlacementWarnings, isOutsideSite } from '../placementWarnings';
import geosScenes from './fixtures/geosWarnings.json';

const outline = buildRectangle(10, 8);

const itemsArbitrary = fc
  .array(fc.tuple(footprintArbitrary, fc.constantFrom(...itemKinds)), { maxLength: 12 })
  .map((pairs) => pairs.map(([footprint, kind]) => buildItem({ ...footprint, kind })));

describe('isOutsideSite', () => {
  it('is true for an item that is partly outside', () => {
    expect(isOutsideSite(outline, buildItem({ x: 1.4 }))).toBe(true);
  });

  it('is false for an item that touches the outline', () => {
    expect(isOutsideSite(outline, buildItem({ x: 1.5, y: 1.5, rotation: 90 }))).toBe(false);
  });

  it('is true when a notch cuts an item whose corners and centre are all inside', () => {
    const notch = [
      { x: 2.9, y: 0 },
      { x: 3, y: 3 },
      { x: 3.1, y: 0 },
    ];

    expect(isOutsideSite([outline[0], ...notch, ...outline.slice(1)], buildItem())).toBe(true);
  });

  it('exempts a tree', () => {
    expect(isOutsideSite(outline, buildItem({ kind: 'shade', x: -20 }))).toBe(false);
  });

  it('is false before an outline exists', () => {
    expect(isOutsideSite([], buildItem())).toBe(false);
  });
});

describe('doItemsOverlap', () => {
  it.each(itemKinds)('lets a living area share ground with a %s', (kind) => {
    expect(doItemsOverlap(buildItem({ kind }), buildItem({ kind: 'zone' }))).toBe(false);
  });

  it.each(['table', 'chair', 'custom'])('allows a %s under a tarp', (kind) => {
    expect(doItemsOverlap(buildItem({ kind }), buildItem({ kind: 'tarp' }))).toBe(false);
  });

  it.each(['tent', 'tarp', 'car', 'shade'])('warns about a %s under a tarp', (kind) => {
    expect(doItemsOverlap(buildItem({ kind }), buildItem({ kind: 'tarp' }))).toBe(true);
  });

  it('allows a tent under a crown, up to the trunk', () => {
    expect(doItemsOverlap(buildItem({ x: 3 }), buildItem({ kind: 'shade', x: 4.75 }))).toBe(false);
  });

  it('warns about a tent on a trunk', () => {
    expect(doItemsOverlap(buildItem({ x: 3 }), buildItem({ kind: 'shade', x: 4.7 }))).toBe(true);
  });
});

describe('getPlacementWarnings', () => {
  it.each(geosScenes)('equals GEOS on the scene of $name', (scene) => {
    expect(getPlacementWarnings(scene.outline, scene.items)).toEqual({
      outsideSiteIds: new Set(scene.outsideSiteIds),
      overlappingIds: new Set(scene.overlappingIds),
    });
  });

  it('finds the same overlaps as a comparison of every pair', () => {
    fc.assert(
      fc.property(itemsArbitrary, (items) => {
        const expectedIds = items
          .filter((item) => items.some((other) => other !== item && doItemsOverlap(item, other)))
          .map((item) => item.id);

        expect(getPlacementWarnings([], items).overlappingIds).toEqual(new Set(expectedIds));
      }),
    );
  });
});
