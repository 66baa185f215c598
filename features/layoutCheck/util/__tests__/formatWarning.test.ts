import { createFormatter } from '~/lib/formatter';
import { metricUnits } from '~/lib/units';
import { buildItem } from '~/test/builders';

import { formatWarning } from '../formatWarning';

it.each([
  [{ label: 'Lin family' }, 'Overlaps Lin family'],
  [{ kind: 'car' }, 'Overlaps the car'],
  [{ kind: 'car', variant: 'suv' }, 'Overlaps the SUV'],
])('names the other item %j as in "%s"', (fields, expected) => {
  const warning = { type: 'overlap', item: buildItem(), otherItem: buildItem(fields) };

  expect(formatWarning(warning, createFormatter({ language: 'en' }))).toBe(expected);
});

it('gives the fire clearance in the chosen unit', () => {
  const formatter = createFormatter({
    language: 'en',
    units: { ...metricUnits, lengthUnit: 'ft' },
  });
  const otherItem = buildItem({ kind: 'custom', variant: 'firePit' });

  expect(formatWarning({ type: 'nearFire', item: buildItem(), otherItem }, formatter)).toBe(
    'Less than 9.8 ft from the fire pit',
  );
});
