import { buildGearItem } from '~/test/builders';

import { getGearTemplate } from '../util/gearTemplate';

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
