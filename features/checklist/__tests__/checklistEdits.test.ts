import { randomUUID } from 'node:crypto';

import { buildChecklist, buildGearItem } from '~/test/builders';

import { applyGearSelection, unlinkChecklistGear } from '../util/checklistEdits';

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

it('unlinks only the entries of the given gear', () => {
  const checklist = buildChecklist({ entries: [{ gearId: tent.id }, { gearId: pegs.id }] });

  const { entries } = unlinkChecklistGear(checklist, tent.id);

  expect(entries.map(({ gearId }) => gearId)).toEqual([undefined, pegs.id]);
});
