import type { PlacedItem } from '../model/placedItem';
import type { Plan } from '../model/plan';

export function unlinkGear({ gearId: _gearId, ...item }: PlacedItem): PlacedItem {
  return item;
}

/** Applies `changes`. A forecast wind is cleared when the date or the coordinates change. */
export function applyPlanChanges(plan: Plan, changes: Partial<Plan>): Plan {
  const changedPlan = { ...plan, ...changes };
  const isSameTrip =
    changedPlan.tripDate === plan.tripDate &&
    changedPlan.lat === plan.lat &&
    changedPlan.lon === plan.lon;
  if (!isSameTrip && changedPlan.wind?.source !== 'manual') delete changedPlan.wind;
  return changedPlan;
}
