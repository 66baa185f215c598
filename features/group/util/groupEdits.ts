import {
  maxGroupGearRowCount,
  type GroupGearRow,
  type Household,
} from '~/features/plan/model/household';
import type { Plan } from '~/features/plan/model/plan';
import { createHousehold } from '~/features/plan/util/households';

/**
 * Replaces the household with the same id, or adds it. An added household whose number is taken
 * gets the lowest free one, and is left out when there is none.
 */
export function putHousehold(plan: Plan, household: Household): Plan {
  const others = (plan.households ?? []).filter(({ id }) => id !== household.id);
  const isNumberTaken = others.some(({ number }) => number === household.number);
  const free = createHousehold(others, household.id);
  if (!free) return plan;
  const number = isNumberTaken ? free.number : household.number;
  return { ...plan, households: [...others, { ...household, number }] };
}

/** Items and rows keep their `householdId`, so `putHousehold` restores all that the household had. */
export function removeHousehold(plan: Plan, householdId: string): Plan {
  return { ...plan, households: plan.households?.filter(({ id }) => id !== householdId) };
}

export function setIsMine(plan: Plan, householdId: string, isMine: boolean): Plan {
  if (isMine) return { ...plan, myHouseholdId: householdId };
  return plan.myHouseholdId === householdId ? { ...plan, myHouseholdId: undefined } : plan;
}

/** Replaces the row with the same id, or appends it while the list has room. */
export function putGearRow(plan: Plan, row: GroupGearRow): Plan {
  const rows = plan.groupGear ?? [];
  const groupGear = rows.some(({ id }) => id === row.id)
    ? rows.map((other) => (other.id === row.id ? row : other))
    : [...rows, row].slice(0, maxGroupGearRowCount);
  return { ...plan, groupGear };
}

export function removeGearRow(plan: Plan, rowId: string): Plan {
  return { ...plan, groupGear: plan.groupGear?.filter(({ id }) => id !== rowId) };
}
