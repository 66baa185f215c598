import { translators } from '~/lib/i18n/translator';
import { getVariantTemplate } from '~/lib/items/itemTemplates';
import { buildGearItem } from '~/test/builders';

import { getGearTemplate, isPlaceable, toGearFields } from '../util/gearTemplate';
import { createStarterGearItem, starterItems } from '../util/starterGear';

it('uses the dimensions of the gear', () => {
  const gearItem = buildGearItem({ widthM: 2.1, lengthM: 3.4, heightM: 1.3 });

  expect(getGearTemplate(gearItem)).toMatchObject({ width: 2.1, length: 3.4, heightM: 1.3 });
});

it.each([
  ['tent', { width: 3, length: 3, heightM: 1.8 }],
  ['tarp', { width: 4, length: 4, heightM: 2.2 }],
])('uses the palette default for a %s without dimensions', (kind, expectedSize) => {
  expect(getGearTemplate(buildGearItem({ kind }))).toMatchObject(expectedSize);
});

it.each([
  ['shelter', 'tent'],
  ['furniture', 'table'],
  ['kitchen', 'custom'],
])('makes %s gear without a kind a %s', (category, expectedKind) => {
  expect(getGearTemplate(buildGearItem({ category })).kind).toBe(expectedKind);
});

it('keeps a height of zero', () => {
  expect(getGearTemplate(buildGearItem({ heightM: 0 })).heightM).toBe(0);
});

it('gives a circle its diameter as width and length', () => {
  const gearItem = buildGearItem({ shape: 'circle', widthM: 5 });

  expect(getGearTemplate(gearItem)).toMatchObject({ width: 5, length: 5 });
});

it('labels the item with the name of the gear and links it', () => {
  const gearItem = buildGearItem({ name: 'Blue dome' });

  expect(getGearTemplate(gearItem)).toMatchObject({ label: 'Blue dome', gearId: gearItem.id });
});

it.each([
  ['Camp chair', 'furniture', 'chair'],
  ['月亮椅', 'furniture', 'chair'],
  ['Camp chair', 'shelter', 'chair'],
  ['Hexa tarp with poles', 'shelter', 'tarp'],
])('makes a typed "%s" in %s a %s', (name, category, expectedKind) => {
  expect(getGearTemplate(buildGearItem({ name, category })).kind).toBe(expectedKind);
});

it.each(['en', 'zh-TW'])('offers only starter gear that takes ground, in %s', (language) => {
  for (const [category, items] of Object.entries(starterItems)) {
    for (const item of items) {
      const gearItem = createStarterGearItem(item, { id: 'id', category }, translators[language]);

      expect([gearItem.name, isPlaceable(gearItem)]).toEqual([gearItem.name, 'template' in item]);
    }
  }
});

it('offers a shelter of unknown name without a size', () => {
  expect(isPlaceable(buildGearItem({ name: 'Keron 4' }))).toBe(true);
});

it('offers any gear that has a size', () => {
  expect(isPlaceable(buildGearItem({ name: 'Groundsheet', widthM: 2, lengthM: 2 }))).toBe(true);
});

it('gives back the placed item that a gear item was made from', () => {
  const item = { ...getVariantTemplate('bellTent'), label: 'Old Faithful', heightM: 2.8 };

  expect(getGearTemplate(toGearFields(item, translators.en))).toEqual(item);
});
