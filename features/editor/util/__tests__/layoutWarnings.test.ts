import { itemPresets } from '~/lib/items/itemPresets';
import { buildItem, buildPlan } from '~/test/builders';

import { checkItems, getIdsBySeverity, sortChecks } from '../layoutWarnings';

const southWind = { source: 'manual', fromDeg: 180, speedMs: 3 };

function getWarningTypes(items, planFields) {
  return checkItems(buildPlan(planFields), items, []).map(({ warnings }) =>
    warnings.map(({ type }) => type),
  );
}

it('lists the most serious warning of an item first', () => {
  const items = [buildItem({ x: 0 }), buildItem({ kind: 'chair', x: 1 })];

  expect(getWarningTypes(items)[0]).toEqual(['outsideSite', 'overlap']);
});

it('reports pegs outside only while the item itself is inside', () => {
  const items = [0, 8].map((x) => buildItem({ x, guyLineMarginM: 1 }));

  expect(getWarningTypes(items)).toEqual([['outsideSite'], ['pegsOutside']]);
});

it('reports a door and an open tarp side that face into the wind', () => {
  const items = [buildItem({ x: 2 }), buildItem({ kind: 'tarp', x: 7 })];

  expect(getWarningTypes(items, { wind: southWind })).toEqual([
    ['doorIntoWind'],
    ['openSideIntoWind'],
  ]);
});

it('reports clearance and smoke on the tent, and the wind limit on the fire pit', () => {
  const firePit = buildItem({ ...itemPresets.firePit, variant: 'firePit', y: 7 });
  const wind = { ...southWind, speedMs: 5 };

  expect(getWarningTypes([buildItem({ rotation: 180 }), firePit], { wind })).toEqual([
    ['nearFire', 'inSmoke'],
    ['windyFire'],
  ]);
});

it('reports western sun on its living area, with its start', () => {
  const livingArea = buildItem({ kind: 'zone' });
  const start = new Date('2027-06-21T14:00+08:00');

  const [{ warnings }] = checkItems(buildPlan(), [livingArea], [{ itemId: livingArea.id, start }]);

  expect(warnings).toEqual([{ type: 'westernSun', start }]);
});

it('checks one item against all the others', () => {
  const items = [buildItem(), buildItem()];

  expect(checkItems(buildPlan(), items, [], [items[1]])).toEqual([
    { item: items[1], warnings: [{ type: 'overlap' }] },
  ]);
});

it('orders items without a warning last', () => {
  const [insideTent, outsideTent] = [buildItem(), buildItem({ x: 20 })];

  const ids = getIdsBySeverity(checkItems(buildPlan(), [insideTent, outsideTent], []));

  expect(ids).toEqual([outsideTent.id, insideTent.id]);
});

it('sorts an item that was added later before the known ones', () => {
  const checks = checkItems(buildPlan(), [buildItem(), buildItem()], []);

  expect(sortChecks(checks, [checks[0].item.id])).toEqual([checks[1], checks[0]]);
});
