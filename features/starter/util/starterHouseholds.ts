import type { Household } from '~/features/plan/model/household';
import type { Plan } from '~/features/plan/model/plan';
import { createHousehold, getGroupGear, getHouseholds } from '~/features/plan/util/households';

export type PlanGroup = Pick<Plan, 'households' | 'myHouseholdId' | 'groupGear'>;

function hasUserInput(plan: PlanGroup, household: Household): boolean {
  return (
    household.name !== '' ||
    household.id === plan.myHouseholdId ||
    getGroupGear(plan, household).length > 0
  );
}

/**
 * The plan's households after a starter for `householdCount`: the existing ones first, then new
 * ones. A surplus household is dropped unless it has user input, so a starter that was tried and
 * undone leaves nothing in the next one.
 */
export function getStarterHouseholds(
  plan: PlanGroup,
  householdCount: number,
  generateId: () => string,
): Household[] {
  const households = getHouseholds(plan).filter(
    (household, index) => index < householdCount || hasUserInput(plan, household),
  );
  for (let count = households.length; count < householdCount; count++) {
    const household = createHousehold(households, generateId());
    if (household) households.push(household);
  }
  return households;
}
