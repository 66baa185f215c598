import fc from 'fast-check';

import { doBoundsOverlap, scaleBounds } from '~/lib/geometry/bounds';
import { getFootprintBounds } from '~/lib/geometry/footprint';
import { buildItem } from '~/test/builders';

import { layOutLabels } from '../util/labelLayout';
import { ellipsizeText, estimateTextWidth } from '../util/textWidth';
import { getPixelsPerMetre } from '../util/viewport';

const itemsArbitrary = fc.array(
  fc
    .record({
      kind: fc.constantFrom('tent', 'zone', 'chair', 'table'),
      label: fc.constantFrom('', 'Lin family', '王小明一家人'),
      x: fc.double({ min: 0, max: 10, noNaN: true }),
      y: fc.double({ min: 0, max: 10, noNaN: true }),
    })
    .map(buildItem),
  { maxLength: 20 },
);
const zoomArbitrary = fc.constantFrom(0.25, 0.5, 1);

function getLabels(items, zoom, obstacles = []) {
  return layOutLabels(items, { zoom, obstacles, getName: (item) => item.label || item.kind });
}

it('never lets two labels overlap', () => {
  fc.assert(
    fc.property(itemsArbitrary, zoomArbitrary, (items, zoom) =>
      getLabels(items, zoom).every((label, index, labels) =>
        labels.slice(0, index).every((other) => !doBoundsOverlap(label.bounds, other.bounds)),
      ),
    ),
  );
});

it('never covers a chair', () => {
  fc.assert(
    fc.property(itemsArbitrary, zoomArbitrary, (items, zoom) => {
      const chairBounds = items
        .filter(({ kind }) => kind === 'chair')
        .map((chair) => scaleBounds(getFootprintBounds(chair), getPixelsPerMetre(zoom)));
      return getLabels(items, zoom).every((label) =>
        chairBounds.every((bounds) => !doBoundsOverlap(label.bounds, bounds)),
      );
    }),
  );
});

it('centres the label of a tent that is large on screen', () => {
  const [{ bounds }] = getLabels([buildItem({ x: 0, y: 0 })], 1);

  expect([bounds.minX + bounds.maxX, bounds.minY + bounds.maxY]).toEqual([0, 0]);
});

it('moves a label off an obstacle', () => {
  const [{ bounds }] = getLabels([buildItem({ x: 0, y: 0 })], 1, [
    { minX: -1, minY: -1, maxX: 1, maxY: 1 },
  ]);

  expect(bounds.minY).toBeGreaterThan(40);
});

it('moves a label sideways to stay in its container', () => {
  const container = { minX: -0.5, minY: -5, maxX: 10, maxY: 5 };

  const [{ bounds }] = layOutLabels([buildItem({ x: 0, y: 0 })], {
    zoom: 1,
    container,
    getName: () => 'Lin family',
  });

  expect(bounds.minX).toBeGreaterThanOrEqual(-20);
});

it('drops the label of a small item as the view zooms out', () => {
  const items = [buildItem({ kind: 'chair', label: 'Mine' })];

  expect([getLabels(items, 1).length, getLabels(items, 0.25).length]).toEqual([1, 0]);
});

it('shortens long text to the given width', () => {
  expect(estimateTextWidth(ellipsizeText('露'.repeat(60), 10, 100), 10)).toBeLessThanOrEqual(100);
});

it('does not split an emoji when it shortens text', () => {
  expect(ellipsizeText('🐶'.repeat(20), 10, 50)).toBe('🐶🐶🐶…');
});

it('puts a label off the centre of a tall item when every other position is taken', () => {
  const obstacles = [-1.9, 0, 1.9].map((y) => ({
    minX: -1,
    minY: y - 0.1,
    maxX: 1,
    maxY: y + 0.1,
  }));

  expect(getLabels([buildItem({ x: 0, y: 0 })], 1, obstacles)).toHaveLength(1);
});

it('moves a label as wide as its tent off the door at the side', () => {
  const tent = buildItem({ label: 'The Lin family', x: 0, y: 0, rotation: 90 });

  const [{ bounds }] = getLabels([tent], 0.6);

  expect(bounds.maxY).toBeLessThan(0);
});
