import { getScaleBarBounds } from '~/features/scene/util/markerLayout';
import { doBoundsOverlap } from '~/lib/geometry/bounds';
import { translators } from '~/lib/i18n/translator';
import { buildItem, buildRectangle } from '~/test/builders';

import { getDraggedNotes, getSelectedNotes, layOutNotes } from '../itemNotes';

const tent = buildItem({ x: 1.5, y: 5.5 });
const view = {
  document: { outline: buildRectangle(10, 8), items: [tent] },
  viewport: { zoom: 1, offsetX: 0, offsetY: 0 },
  visibleArea: { x: 0, y: 0, width: 320, height: 320 },
};
const scaleBar = getScaleBarBounds(view.visibleArea, 1);

it("moves the dragged item's note to the right of the scale bar", () => {
  const [{ bounds }] = getDraggedNotes(tent, view, translators.en, false);

  expect(bounds.minX).toBeGreaterThan(scaleBar.maxX);
});

it("moves a resting item's note to the right of the scale bar", () => {
  const [bounds] = layOutNotes([tent], 'Outside site', view);

  expect(bounds.minX).toBeGreaterThan(scaleBar.maxX);
});

describe('with a car below an item', () => {
  const table = buildItem({ kind: 'table', x: 4, y: 4 });
  const car = buildItem({ kind: 'car', x: 4, y: 5.5, rotation: 90 });
  const carTopPx = 184;
  const crowdedView = { ...view, document: { ...view.document, items: [table, car] } };

  it("moves the selected item's note off the car", () => {
    const [{ bounds }] = getSelectedNotes(table, crowdedView, translators.en);

    expect(bounds.maxY).toBeLessThan(carTopPx);
  });

  it("moves a resting item's note off the car", () => {
    const [bounds] = layOutNotes([table], 'Outside site', crowdedView);

    expect(bounds.maxY).toBeLessThan(carTopPx);
  });
});

it('puts the notes beside an item that has no room above or below', () => {
  const car = buildItem({ kind: 'car', x: 2, y: 4.5, length: 6 });

  const [{ bounds }] = getSelectedNotes(car, view, translators.en);

  expect(bounds.minX).toBeGreaterThan((car.x + car.width / 2) * 40);
});

it("keeps a resting item's note off an overlay", () => {
  const [overlay] = layOutNotes([tent], 'Outside site', view);

  const [bounds] = layOutNotes([tent], 'Outside site', view, [overlay]);

  expect(doBoundsOverlap(bounds, overlay)).toBe(false);
});

it('keeps the note of an item at the edge on screen', () => {
  const [bounds] = layOutNotes([buildItem({ kind: 'chair', x: 0, y: 4 })], 'Outside site', view);

  expect(bounds.minX).toBeGreaterThanOrEqual(0);
});

it('gives an item that is out of view no note', () => {
  expect(layOutNotes([buildItem({ x: -10, y: 4 })], 'Outside site', view)).toEqual([]);
});

it('leaves out the size of an item whose two notes would cover other gear', () => {
  const car = buildItem({ kind: 'car', x: 4, y: 4, width: 8, length: 8 });
  const chair = buildItem({ kind: 'chair', x: 4, y: 4 });
  const crowdedView = { ...view, document: { ...view.document, items: [car, chair] } };

  const notes = getSelectedNotes(chair, crowdedView, translators.en);

  expect(notes.map(({ text }) => text)).toEqual(['Overlapping']);
});
