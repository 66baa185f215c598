import { translators } from '~/lib/i18n/translator';
import { buildItem } from '~/test/builders';

import { describeItem } from '../itemDescriptions';

it.each([
  ['tent', 0, 0, 'Door faces S'],
  ['tent', 90, 0, 'Door faces W'],
  ['tent', 0, 90, 'Door faces E'],
  ['tarp', 45, 0, 'Low edge faces NE'],
  ['table', 0, 0, '1.2 × 0.7 m'],
])('describes a %s at %d° with north at %d° as "%s"', (kind, rotation, northBearing, expected) => {
  expect(describeItem(buildItem({ kind, rotation }), northBearing, translators.en)).toBe(expected);
});
