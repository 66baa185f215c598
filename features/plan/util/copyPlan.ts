import type { PlanRecord, PlanSnapshot } from '../model/plan';
import { applyPlanChanges, unlinkGear } from './planEdits';
import type { PlanDetails } from './planForm';

/**
 * A new draft plan with the source's layout. Its items differ only in `id`, `planId`, and a
 * `gearId` that is not in this device's library. A copy for another date has no wind.
 */
export function copyPlan(
  source: PlanSnapshot | PlanRecord,
  options: {
    generateId: () => string;
    hasGear: (gearId: string) => boolean;
    now: Date;
    changes?: Partial<PlanDetails>;
  },
): PlanRecord {
  const { generateId, hasGear, now, changes } = options;
  const planId = generateId();
  const plan = applyPlanChanges(source.plan, {
    ...changes,
    id: planId,
    status: 'draft',
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  });
  if (plan.tripDate !== source.plan.tripDate) delete plan.wind;
  return {
    plan,
    items: source.items.map((item) => ({
      ...(item.gearId && !hasGear(item.gearId) ? unlinkGear(item) : item),
      id: generateId(),
      planId,
    })),
    draftVertices: 'draftVertices' in source ? source.draftVertices : [],
    ...(source.tracing && { tracing: source.tracing }),
  };
}
