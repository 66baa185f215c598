import { randomUUID } from 'node:crypto';

import { buildChecklist, buildGearItem } from '~/test/builders';

import {
  addEntries,
  applyGearSelection,
  duplicateChecklist,
  editEntry,
} from '../util/checklistEdits';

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

  it('takes a larger quantity from the gear and clears the tick', () => {
    const entries = selectGear([{ gearId: pegs.id, quantity: 8, packed: true }], {
      selectedGear: [pegs],
    });

    expect(entries).toMatchObject([{ quantity: 16, packed: false }]);
  });

  it('keeps a quantity that was set for this trip', () => {
    const checklist = buildChecklist({ entries: [{ gearId: pegs.id, quantity: 16 }] });
    const [entry] = checklist.entries;
    const { entries } = editEntry(checklist, entry, { ...entry, quantity: 6 });

    expect(selectGear(entries, { selectedGear: [pegs] })).toMatchObject([{ quantity: 6 }]);
  });

  it('links a one-off item of the same name instead of adding a row', () => {
    const entries = selectGear([{ name: 'dome tent', packed: true }], { selectedGear: [tent] });

    expect(entries).toMatchObject([{ gearId: tent.id, packed: true }]);
  });

  it('gives two gear items of one name a row each', () => {
    const selectedGear = [tent, buildGearItem({ name: tent.name })];

    expect(selectGear([{ name: tent.name }], { selectedGear })).toHaveLength(2);
  });

  it('removes deselected gear and keeps one-off items', () => {
    const entries = selectGear([{ gearId: tent.id }, { name: 'Ice' }], { deselectedGear: [tent] });

    expect(entries).toMatchObject([{ name: 'Ice' }]);
  });
});

it('keeps one row for a name that differs only in case and spacing', () => {
  const checklist = buildChecklist({ entries: [{ name: 'Stove', packed: true }] });

  const { entries } = addEntries(
    checklist,
    [{ name: 'stove ', category: 'other', quantity: 1 }],
    randomUUID,
  );

  expect(entries).toEqual(checklist.entries);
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
