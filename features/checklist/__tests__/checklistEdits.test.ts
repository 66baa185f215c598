import { randomUUID } from 'node:crypto';

import { buildChecklist, buildGearItem } from '~/test/builders';

import { applyGearSelection, duplicateChecklist } from '../util/checklistEdits';

const tent = buildGearItem({ name: 'Dome tent' });
const pegs = buildGearItem({ name: 'Pegs', quantity: 16 });

function selectGear(entries, { selectedGear = [], deselectedGear = [] }) {
  const checklist = buildChecklist({ entries });
  return applyGearSelection(checklist, { selectedGear, deselectedGear }, randomUUID).entries;
}

describe('applyGearSelection', () => {
  it('copies the name, category and quantity of selected gear', () => {
    expect(selectGear([], { selectedGear: [pegs] })).toMatchObject([
      { gearId: pegs.id, name: 'Pegs', category: 'shelter', quantity: 16, packed: false },
    ]);
  });

  it('keeps the tick of gear that is already listed', () => {
    const entries = selectGear([{ gearId: tent.id, packed: true }], { selectedGear: [tent, pegs] });

    expect(entries.map(({ packed }) => packed)).toEqual([true, false]);
  });

  it('removes deselected gear and keeps one-off items', () => {
    const entries = selectGear([{ gearId: tent.id }, { name: 'Ice' }], { deselectedGear: [tent] });

    expect(entries).toMatchObject([{ name: 'Ice' }]);
  });
});

it('duplicates a checklist for another plan with nothing packed', () => {
  const checklist = buildChecklist({ entries: [{ name: 'Ice', packed: true }] });
  const plan = { id: 'other plan', createdAt: checklist.createdAt };

  expect(duplicateChecklist(checklist, plan, () => 'new id')).toMatchObject({
    id: 'new id',
    planId: 'other plan',
    entries: [{ checklistId: 'new id', name: 'Ice', packed: false }],
  });
});
