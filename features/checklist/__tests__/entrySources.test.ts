import { translators } from '~/lib/i18n/translator';
import { buildGearItem, buildHouseholds, buildItem, buildPlanRecord } from '~/test/builders';

import { getCanvasEntries } from '../util/entrySources';

function getEntries(overrides, library = []) {
  return getCanvasEntries(buildPlanRecord(overrides), library, translators.en);
}

it('counts the items of one name', () => {
  const items = [buildItem({ kind: 'chair' }), buildItem({ kind: 'chair' })];

  expect(getEntries({ items })).toEqual([{ name: 'Chair', category: 'furniture', quantity: 2 }]);
});

it.each(['shade', 'zone', 'car'])('leaves out a %s', (kind) => {
  expect(getEntries({ items: [buildItem({ kind })] })).toEqual([]);
});

it('links an item to its gear', () => {
  const tent = buildGearItem();

  expect(getEntries({ items: [buildItem({ gearId: tent.id })] }, [tent])).toMatchObject([
    { name: tent.name, gearId: tent.id },
  ]);
});

it('leaves out the items of other households', () => {
  const households = buildHouseholds(['Lin', 'Chen']);
  const items = households.map(({ id }) => buildItem({ householdId: id }));

  expect(getEntries({ items, households, myHouseholdId: households[0].id })).toMatchObject([
    { name: 'Tent', quantity: 1 },
  ]);
});
