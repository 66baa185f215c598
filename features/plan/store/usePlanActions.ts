import { gearRecordType } from '~/features/gear';
import { useCollection } from '~/hooks/useDatabase';
import { useServices } from '~/hooks/useServices';

import { planRecordType, type Plan, type PlanRecord, type PlanWithItems } from '../model/plan';
import { copyPlan } from '../util/copyPlan';
import { applyPlanChanges } from '../util/planEdits';
import type { PlanDetails } from '../util/planForm';

export function useCreatePlan(): (details: PlanDetails) => Plan {
  const plans = useCollection(planRecordType);
  const { generateId, getNow } = useServices();
  return (details) => {
    const createdAt = getNow().toISOString();
    const plan: Plan = {
      ...details,
      id: generateId(),
      outline: [],
      status: 'draft',
      createdAt,
      updatedAt: createdAt,
    };
    void plans.save({ plan, items: [], draftVertices: [] });
    return plan;
  };
}

/** The returned function changes the current record, and does nothing when it has been deleted. */
export function useUpdatePlan(): (planId: string, changes: Partial<Omit<Plan, 'id'>>) => void {
  const plans = useCollection(planRecordType);
  const { getNow } = useServices();
  return (planId, changes) => {
    const record = plans.get(planId);
    if (!record) return;
    const plan = applyPlanChanges(record.plan, { ...changes, updatedAt: getNow().toISOString() });
    void plans.save({ ...record, plan });
  };
}

/** The returned function saves a new draft plan with the layout of `source`. */
export function useCopyPlan(): (
  source: PlanWithItems | PlanRecord,
  changes: Partial<Pick<Plan, 'name' | 'tripDate'>>,
) => Plan {
  const plans = useCollection(planRecordType);
  const gear = useCollection(gearRecordType);
  const { generateId, getNow } = useServices();
  return (source, changes) => {
    const record = copyPlan(source, {
      generateId,
      hasGear: (gearId) => gear.get(gearId) !== undefined,
      now: getNow(),
      changes,
    });
    void plans.save(record);
    return record.plan;
  };
}
