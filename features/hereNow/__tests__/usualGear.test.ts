import { buildGearItem, buildItem } from '~/test/builders';

import { getUsualGear } from '../util/usualGear';

const tent = buildGearItem({ name: 'Dome tent' });
const chairs = buildGearItem({ name: 'Chair', category: 'furniture', kind: 'chair', quantity: 2 });

const getLabels = (library, plans = []) => getUsualGear(library, plans).map(({ label }) => label);

it('lists each piece of furniture by its quantity', () => {
  expect(getLabels([chairs, tent])).toEqual(['Dome tent', 'Chair', 'Chair']);
});

it('takes the tent that most plans use', () => {
  const bellTent = buildGearItem({ name: 'Bell tent' });

  expect(getLabels([tent, bellTent], [{ items: [buildItem({ gearId: bellTent.id })] }])).toEqual([
    'Bell tent',
  ]);
});

it('leaves out a cot, which stands inside the tent', () => {
  const cot = buildGearItem({ name: 'Cot', category: 'sleeping', kind: 'custom' });

  expect(getLabels([tent, cot])).toEqual(['Dome tent']);
});

it('is empty without a tent or tarp', () => {
  expect(getLabels([chairs])).toEqual([]);
});
