import { translators } from '~/lib/i18n/translator';
import { buildHouseholds, buildItem } from '~/test/builders';

import { getReadoutRows } from '../util/readoutRows';

function getNames(itemOverrides, households) {
  return getReadoutRows(itemOverrides.map(buildItem), households, translators.en).map(
    ({ name }) => name,
  );
}

it('lists the selected furniture, then tents, living areas and tarps', () => {
  const items = ['tarp', 'zone', 'tent', 'chair'].map((kind) => ({ kind }));

  expect(getNames(items)).toEqual(['Chair', 'Tent', 'Living area', 'Tarp']);
});

it('numbers repeated names, skipping a name that is taken', () => {
  expect(getNames([{}, {}, { label: 'Tent 1' }])).toEqual(['Tent 2', 'Tent 3', 'Tent 1']);
});

it('tells a household’s shelters apart by their types', () => {
  const households = buildHouseholds(['Lin']);
  const householdId = households[0].id;

  expect(getNames([{ householdId }, { kind: 'tarp', householdId }], households)).toEqual([
    'Lin · Tent',
    'Lin · Tarp',
  ]);
});
