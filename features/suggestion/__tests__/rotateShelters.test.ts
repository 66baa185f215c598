import { randomUUID } from 'node:crypto';

import { findAddedWarnings } from '~/features/layoutCheck/util/checkLayout';
import { getWindAlignment } from '~/features/layoutCheck/util/wind';
import { starterLayouts, starterNames } from '~/features/starter/model/starterLayouts';
import { createStarterLayout } from '~/features/starter/util/starterPlacement';
import { getVariantTemplate } from '~/lib/items/itemTemplates';
import { runToCompletion } from '~/lib/runInBatches';
import { buildItem, buildPlan, buildRectangle } from '~/test/builders';

import { rotateShelters } from '../util/rotateShelters';
import { buildWind, tightCamps } from './camps';

function rotate(items, planFields = {}) {
  const plan = buildPlan({ wind: buildWind(90), ...planFields });
  return runToCompletion(rotateShelters({ plan, items }));
}

it('turns a free tent exactly downwind where it stands', () => {
  const tent = buildItem({ x: 5, y: 4 });

  expect(rotate([tent], { northBearing: 20 }).items).toEqual([{ ...tent, rotation: 110 }]);
});

it('changes nothing in a calm', () => {
  const items = [buildItem()];

  expect(rotate(items, { wind: { ...buildWind(90), speedMs: 1 } }).items).toEqual(items);
});

it('moves a tent that cannot turn in place, and reports the distance', () => {
  const tent = buildItem({ x: 1.5, y: 4, width: 2, length: 5 });

  const { moved } = rotate([tent]);

  expect(moved).toEqual([{ item: expect.objectContaining({ id: tent.id }), distanceM: 1 }]);
});

it('names the warning that keeps a tent from turning', () => {
  const tent = buildItem({ x: 1.5, y: 4, width: 2, length: 6 });

  const { unturned } = rotate([tent], { outline: buildRectangle(3, 8) });

  expect(unturned).toMatchObject([{ item: tent, obstacle: { type: 'outsideSite' } }]);
});

it('lists a locked tent as unturned, without an obstacle', () => {
  const tent = buildItem({ locked: true });

  expect(rotate([tent]).unturned).toEqual([{ item: tent, obstacle: null }]);
});

it('reports a tent that stays in the smoke', () => {
  const tent = buildItem({ x: 3, y: 4 });
  const firePit = buildItem({ ...getVariantTemplate('firePit'), x: 9, y: 4 });

  expect(rotate([tent, firePit]).inSmoke).toMatchObject([{ id: tent.id }]);
});

it.each(starterNames)('adds no warning to the %s starter in any of eight winds', (name) => {
  const context = { planId: 'plan', generateId: randomUUID };
  const { outline, items } = createStarterLayout(starterLayouts[name], context);

  const added = [10, 55, 100, 145, 190, 235, 280, 325].flatMap((fromDeg) => {
    const site = buildPlan({ outline, wind: buildWind(fromDeg) });
    return findAddedWarnings(site, items, rotate(items, site).items);
  });

  expect(added).toEqual([]);
});

describe('in tight camps under other winds', () => {
  const turns = tightCamps.flatMap(({ plan, solvedItems }) =>
    [60, 135, 180, 280].map((offsetDeg) => {
      const site = { ...plan, wind: buildWind((plan.wind.fromDeg + offsetDeg) % 360) };
      return { site, items: solvedItems, nextItems: rotate(solvedItems, site).items };
    }),
  );

  it('adds no warning', () => {
    const added = turns.flatMap(({ site, items, nextItems }) =>
      findAddedWarnings(site, items, nextItems),
    );

    expect(added).toEqual([]);
  });

  it('aligns at least 90% of the shelters', () => {
    const alignments = turns.flatMap(({ site, nextItems }) =>
      nextItems.flatMap((item) => getWindAlignment(item, site.wind, site.northBearing) ?? []),
    );

    const alignedCount = alignments.filter((alignment) => alignment === 'aligned').length;
    expect(alignedCount / alignments.length).toBeGreaterThanOrEqual(0.9);
  });
});
