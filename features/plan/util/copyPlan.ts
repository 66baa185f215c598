import type { Plan, PlanRecord, PlanWithItems } from '../model/plan';
import type { PlacedItem } from '../model/placedItem';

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

/**
 * A new draft plan with the source's layout. Its items differ only in `id`, `planId`, and a
 * `gearId` that is not in this device's library.
 */
export function copyPlan(
  source: PlanWithItems | PlanRecord,
  options: {
    generateId: () => string;
    hasGear: (gearId: string) => boolean;
    now: Date;
    changes?: Partial<Pick<Plan, 'name' | 'tripDate'>>;
  },
): PlanRecord {
  const { generateId, hasGear, now, changes } = options;
  const planId = generateId();
  return {
    plan: applyPlanChanges(source.plan, {
      ...changes,
      id: planId,
      status: 'draft',
      createdAt: now.toISOString(),
      updatedAt: now.toISOString(),
    }),
    items: source.items.map((item) => ({
      ...(item.gearId && !hasGear(item.gearId) ? unlinkGear(item) : item),
      id: generateId(),
      planId,
    })),
    draftVertices: 'draftVertices' in source ? source.draftVertices : [],
  };
}
