import { checkLayout } from '~/features/layoutCheck/util/checkLayout';
import { layoutRules } from '~/features/layoutCheck/util/rules';
import { buildItem, buildPlan } from '~/test/builders';

import { isMovable } from '../util/itemUnit';
import fixtures from './fixtures/tightCamps.json';

/** `items` are piled on the centre. `solvedItems` is a valid layout that another program found. */
export const tightCamps = fixtures.map(({ name, site, items: fields, solution }) => {
  const items = fields.map(buildItem);
  const solvedItems = items.map((item, index) => ({ ...item, ...solution[index] }));
  return { name, plan: buildPlan(site), items, solvedItems };
});

export function buildWind(fromDeg) {
  return { source: 'manual', fromDeg, speedMs: 4 };
}

/** The types of the placement warnings that involve a movable item. */
export function getMovableWarningTypes(plan, items) {
  return checkLayout(plan, items)
    .filter(({ type }) => layoutRules[type].isPlacement)
    .filter(({ item, otherItem = item }) => isMovable(item) || isMovable(otherItem))
    .map(({ type }) => type);
}
