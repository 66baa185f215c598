import { getScaleBarBounds } from '~/features/scene/util/markerLayout';
import { translators } from '~/lib/i18n/translator';
import { buildItem, buildRectangle } from '~/test/builders';

import { getActiveNotes, layOutNotes } from '../itemNotes';

const tent = buildItem({ x: 1.5, y: 5.5 });
const view = {
  document: { outline: buildRectangle(10, 8), items: [tent] },
  viewport: { zoom: 1, offsetX: 0, offsetY: 0 },
  visibleArea: { x: 0, y: 0, width: 320, height: 320 },
};
const scaleBar = getScaleBarBounds(view.visibleArea, 1);

it("moves the active item's note to the right of the scale bar", () => {
  const [{ bounds }] = getActiveNotes(tent, view, translators.en);

  expect(bounds.minX).toBeGreaterThan(scaleBar.maxX);
});

it("moves a resting item's note to the right of the scale bar", () => {
  const [bounds] = layOutNotes([tent], 'Outside site', view);

  expect(bounds.minX).toBeGreaterThan(scaleBar.maxX);
});
