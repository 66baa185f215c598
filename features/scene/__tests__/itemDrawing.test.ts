import { getBounds } from '~/lib/geometry/bounds';
import { defaultDimensions, itemKinds, itemShapes } from '~/lib/items/itemKinds';
import { itemPresets } from '~/lib/items/itemPresets';
import { buildItem } from '~/test/builders';

import { getArtwork } from '../util/artwork/getArtwork';
import { getItemDrawing, getSilhouette } from '../util/itemDrawing';
import { householdColors } from '../util/palettes';
import { findCoveringTreeIds } from '../util/stacking';

const templates = [
  ...itemKinds.flatMap((kind) =>
    itemShapes.map((shape) => ({
      name: `${shape} ${kind}`,
      kind,
      ...defaultDimensions[kind],
      shape,
    })),
  ),
  ...Object.entries(itemPresets).map(([variant, preset]) => ({
    name: variant,
    variant,
    ...preset,
  })),
];

it('has its own artwork for each kind, shape and preset', () => {
  expect(new Set(templates.map(getArtwork)).size).toBe(templates.length);
});

describe.each(templates)('$name', (template) => {
  it('uses at most five paths', () => {
    expect(getItemDrawing(template).length).toBeLessThanOrEqual(5);
  });

  it('spans the width of its footprint', () => {
    const { minX, maxX } = getBounds(getSilhouette(template));

    expect((maxX - minX) / template.width).toBeGreaterThan(0.9);
    expect((maxX - minX) / template.width).toBeLessThan(1.001);
  });

  it('uses only the path commands that can be scaled', () => {
    for (const { d } of getItemDrawing(template)) {
      expect(d).toMatch(/^([MLQC](-?[\d.]+ -?[\d.]+)( -?[\d.]+ -?[\d.]+){0,2}Z?)+$/);
    }
  });
});

it('draws an unknown variant as its kind', () => {
  expect(getItemDrawing(buildItem({ variant: 'yurt' }))).toEqual(getItemDrawing(buildItem()));
});

it('draws a preset that was changed to the other shape as its kind', () => {
  expect(getItemDrawing(buildItem({ variant: 'bellTent', shape: 'rect' }))).toEqual(
    getItemDrawing(buildItem()),
  );
});

it('paints an item in its household colour', () => {
  const [basePath] = getItemDrawing(buildItem({ color: 'pink' }));

  expect(basePath.fill).toBe(householdColors.pink.main);
});

it('finds only the tree whose crown covers gear', () => {
  const coveringTree = buildItem({ kind: 'shade', x: 2, y: 0 });
  const items = [buildItem({ x: 0, y: 0 }), coveringTree, buildItem({ kind: 'shade', x: 9, y: 0 })];

  expect(findCoveringTreeIds(items)).toEqual(new Set([coveringTree.id]));
});
