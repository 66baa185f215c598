import type { Plan } from '~/features/plan';

import type { Localize } from './layouts';
import { getSampleId } from './sampleId';

export function getHouseholdId(number: number): string {
  return getSampleId(`household-${number}`);
}

/** Three households. Most of their group gear is claimed. */
export function createRidgeGroup(
  localize: Localize,
): Pick<Plan, 'households' | 'myHouseholdId' | 'groupGear'> {
  const households = [
    { name: localize('Early birds', '早起隊'), number: 1, color: 'orange' },
    { name: localize('Night owls', '夜貓隊'), number: 2, color: 'blue' },
    { name: localize('Solo', '單人帳'), number: 3, color: 'yellow' },
  ] as const;
  const rows = [
    { name: localize('Canopy', '客廳帳'), quantity: 1, householdId: getHouseholdId(1) },
    { name: localize('Chair', '椅子'), quantity: 4, householdId: getHouseholdId(1) },
    { name: localize('Table', '桌子'), quantity: 1, householdId: getHouseholdId(2) },
    { name: localize('Kitchen stand', '行動廚房'), quantity: 1, householdId: getHouseholdId(2) },
    { name: localize('Fire pit', '焚火台'), quantity: 1, householdId: getHouseholdId(3) },
    { name: localize('Firewood', '木柴'), quantity: 2 },
    { name: localize('Water jug', '水桶'), quantity: 1 },
  ];
  return {
    households: households.map((household) => ({
      ...household,
      id: getHouseholdId(household.number),
    })),
    myHouseholdId: getHouseholdId(1),
    groupGear: rows.map((row, index) => ({ ...row, id: getSampleId(`group-gear-${index}`) })),
  };
}
