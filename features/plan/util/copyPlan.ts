import type { Plan, PlanRecord, PlanWithItems } from '../model/plan';
import { applyPlanChanges, unlinkGear } from './planEdits';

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
