import { createFormatter } from '~/lib/formatter';
import { buildHouseholds, buildItem } from '~/test/builders';

import { describeItem, getItemTitle } from '../itemDescriptions';

const formatter = createFormatter({ language: 'en' });

it.each([
  ['tent', 0, 0, '3 × 3 m · door faces S'],
  ['tent', 90, 0, '3 × 3 m · door faces W'],
  ['tent', 0, 90, '3 × 3 m · door faces E'],
  ['tarp', 45, 0, '4 × 4 m · low edge NE'],
  ['table', 0, 0, '1.2 × 0.7 m'],
])('describes a %s at %d° with north at %d° as "%s"', (kind, rotation, northBearing, expected) => {
  expect(describeItem(buildItem({ kind, rotation }), northBearing, formatter)).toBe(expected);
});

it.each([
  ['', 'Tent'],
  ['Tent', 'Tent'],
  ['Ours', 'Ours · Tent'],
])('titles a tent with the label "%s" as "%s"', (label, expected) => {
  expect(getItemTitle(buildItem({ label }), [], formatter.t)).toBe(expected);
});

it('titles an unlabelled item with its household', () => {
  const households = buildHouseholds(['Lin']);
  const item = buildItem({ householdId: households[0].id });

  expect(getItemTitle(item, households, formatter.t)).toBe('Lin · Tent');
});
