import type { Household } from '~/features/plan/model/household';
import type { Plan } from '~/features/plan/model/plan';
import { createHousehold, getGroupGear, getHouseholds } from '~/features/plan/util/households';

export type PlanGroup = Pick<Plan, 'households' | 'groupGear'>;

export function hasUserInput(plan: PlanGroup, household: Household): boolean {
  return household.name !== '' || getGroupGear(plan, household).length > 0;
}

/** The plan's households, followed by new ones until there are `householdCount`. */
export function getStarterHouseholds(
  plan: PlanGroup,
  householdCount: number,
  generateId: () => string,
): Household[] {
  const households = getHouseholds(plan);
  for (let count = households.length; count < householdCount; count++) {
    const household = createHousehold(households, generateId());
    if (household) households.push(household);
  }
  return households;
}

/** The plan fields that store a starter's `households`. In a new group, the first is the user's. */
export function getStarterGroup(
  plan: Pick<Plan, 'households' | 'myHouseholdId'>,
  households: Household[] | undefined,
): Pick<Plan, 'households' | 'myHouseholdId'> {
  if (!households?.length) return {};
  return {
    households,
    myHouseholdId: plan.households?.length ? plan.myHouseholdId : households[0]?.id,
  };
}
