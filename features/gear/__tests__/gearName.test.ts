import { buildGearItem } from '~/test/builders';

import { getGearToSave } from '../util/gearName';

const fields = { name: 'Tent', category: 'shelter', quantity: 1, notes: '', widthM: 2, lengthM: 3 };

function getSavedGear(existingOverrides) {
  const existing = buildGearItem({ id: 'existing', name: 'tent', ...existingOverrides });
  return getGearToSave(fields, [existing], () => 'new');
}

it('reuses gear of the same name and size', () => {
  expect(getSavedGear({ widthM: 2, lengthM: 3 }).id).toBe('existing');
});

it('gives its size to gear of the same name that has none', () => {
  expect(getSavedGear({ quantity: 2 })).toMatchObject({ id: 'existing', quantity: 2, widthM: 2 });
});

it('numbers the name when gear of another size has it', () => {
  expect(getSavedGear({ widthM: 4, lengthM: 4 })).toMatchObject({ id: 'new', name: 'Tent 2' });
});
