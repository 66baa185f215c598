import { sortByCategoryAndName } from '../util/sortGear';

function getSortedNames(items) {
  return sortByCategoryAndName(items, 'en').map(({ name }) => name);
}

it('orders by category before name', () => {
  const items = [
    { category: 'other', name: 'Axe' },
    { category: 'shelter', name: 'Tent' },
  ];

  expect(getSortedNames(items)).toEqual(['Tent', 'Axe']);
});

it('compares digits in names as numbers', () => {
  const items = ['Box 10', 'box 2'].map((name) => ({ category: 'other', name }));

  expect(getSortedNames(items)).toEqual(['box 2', 'Box 10']);
});
