import { translators } from '~/lib/i18n/translator';
import { buildItem } from '~/test/builders';

import { createLegend, maxLegendCellCount } from '../util/legend';

function getRows(items) {
  return createLegend(items, translators.en).entries.map(({ name, detail }) => [name, detail]);
}

it('gives a single item its size', () => {
  expect(getRows([buildItem({ label: 'Lin family' })])).toEqual([['Lin family', '3 × 3 m']]);
});

it('groups repeated items under their count', () => {
  const chairs = Array.from({ length: 5 }, () => buildItem({ kind: 'chair' }));

  expect(getRows(chairs)).toEqual([['Chair', '× 5']]);
});

it('keeps an entry for each household colour', () => {
  const tents = [buildItem({ color: 'blue' }), buildItem({ color: 'pink' })];

  const { entries } = createLegend(tents, translators.en);

  expect(entries.map(({ item }) => item.color)).toEqual(['blue', 'pink']);
});

it('lists the living area and the tents before furniture and trees', () => {
  const items = ['shade', 'chair', 'tent', 'zone'].map((kind) => buildItem({ kind }));

  expect(getRows(items).map(([name]) => name)).toEqual(['Living area', 'Tent', 'Chair', 'Tree']);
});

it('counts the items that get no entry when there are too many names', () => {
  const tents = Array.from({ length: 60 }, (_, index) => buildItem({ label: `Tent ${index}` }));

  const { entries, omittedItemCount } = createLegend(tents, translators.en);

  expect(entries).toHaveLength(maxLegendCellCount - 1);
  expect(entries.length + omittedItemCount).toBe(60);
});
