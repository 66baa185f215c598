import { randomUUID } from 'node:crypto';

import { translators } from '~/lib/i18n/translator';
import { buildChecklist, buildHouseholds, buildItem, buildPlan } from '~/test/builders';

import { putHousehold } from '../util/groupEdits';
import { formatRow, getUnlistedGear, seedGroupGear } from '../util/groupGear';
import { addShare } from '../util/shareChecklist';

const t = translators.en;
const households = buildHouseholds(['Lin', 'Chen']);

function getSeededRows(items, overrides = {}) {
  const plan = buildPlan({ households, ...overrides });
  return seedGroupGear({ plan, items }, t).groupGear?.map(formatRow);
}

describe('seeding', () => {
  it('counts tarps and furniture by name', () => {
    const items = ['tarp', 'chair', 'chair'].map((kind) => buildItem({ kind }));

    expect(getSeededRows(items)).toEqual(['Tarp', 'Chair × 2']);
  });

  it('omits tents, cars, trees and living areas', () => {
    const items = ['tent', 'car', 'shade', 'zone'].map((kind) => buildItem({ kind }));

    expect(getSeededRows(items)).toEqual([]);
  });

  it('omits the items of a household', () => {
    const chair = buildItem({ kind: 'chair', householdId: households[0].id });

    expect(getSeededRows([chair])).toEqual([]);
  });

  it('cuts a label to the length that a row can store', () => {
    const tarp = buildItem({ kind: 'tarp', label: 'x'.repeat(200) });

    expect(getSeededRows([tarp])).toEqual(['x'.repeat(40)]);
  });

  it('leaves a list that the user emptied', () => {
    expect(getSeededRows([buildItem({ kind: 'tarp' })], { groupGear: [] })).toEqual([]);
  });

  it('gives a plan without households no list', () => {
    expect(getSeededRows([buildItem({ kind: 'tarp' })], { households: [] })).toBeUndefined();
  });

  it('offers only the canvas gear that the list lacks', () => {
    const groupGear = [{ id: randomUUID(), name: 'TARP', quantity: 1 }];
    const items = ['tarp', 'table'].map((kind) => buildItem({ kind }));

    const rows = getUnlistedGear({ plan: buildPlan({ households, groupGear }), items }, t);

    expect(rows.map(formatRow)).toEqual(['Table']);
  });
});

it('gives a restored household a free number when its own was reused', () => {
  const [removed] = buildHouseholds(['Wu']);

  const plan = putHousehold(buildPlan({ households }), removed);

  expect(plan.households.at(-1)).toEqual({ ...removed, number: 3 });
});

describe('adding a share to a checklist', () => {
  const checklist = buildChecklist({ entries: [{ name: 'Chair', quantity: 2, packed: true }] });

  it('leaves an entry that already covers the row', () => {
    expect(addShare(checklist, [{ name: 'chair', quantity: 2 }], randomUUID)).toEqual(checklist);
  });

  it('raises a smaller quantity and clears its tick', () => {
    const { entries } = addShare(checklist, [{ name: 'Chair', quantity: 4 }], randomUUID);

    expect(entries).toMatchObject([{ quantity: 4, packed: false }]);
  });

  it('sums rows of the same name', () => {
    const row = { name: 'Lantern', quantity: 2 };

    const { entries } = addShare(buildChecklist(), [row, row], randomUUID);

    expect(entries).toMatchObject([{ name: 'Lantern', quantity: 4 }]);
  });
});
