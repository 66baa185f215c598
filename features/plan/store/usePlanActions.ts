import { gearRecordType } from '~/features/gear';
import { useCommit } from '~/hooks/useCommit';
import { useCollection } from '~/hooks/useDatabase';
import { useServices } from '~/hooks/useServices';
import { putRecord, updateRecord, type RecordChange } from '~/lib/storage/recordChange';

import { planRecordType, type Plan, type PlanRecord, type PlanSnapshot } from '../model/plan';
import { copyPlan, replaceLayout } from '../util/copyPlan';
import { applyPlanChanges } from '../util/planEdits';
import type { PlanDetails } from '../util/planForm';

// Each returned function resolves to null or false after a failed write, which `useCommit` reports.

export function useCreatePlan(): (details: PlanDetails) => Promise<Plan | null> {
  const commit = useCommit();
  const { generateId, getNow } = useServices();
  return async (details) => {
    const createdAt = getNow().toISOString();
    const plan: Plan = {
      ...details,
      id: generateId(),
      outline: [],
      status: 'draft',
      createdAt,
      updatedAt: createdAt,
    };
    const record = { plan, items: [], draftVertices: [] };
    return (await commit([putRecord(planRecordType, record)])) ? plan : null;
  };
}

/** The returned function changes the current record, and does nothing when it has been deleted. */
export function useUpdatePlan(): (
  planId: string,
  changes: Partial<Omit<Plan, 'id'>>,
) => Promise<boolean> {
  const commit = useCommit();
  const { getNow } = useServices();
  return (planId, changes) =>
    commit([
      updateRecord(planRecordType, planId, (record) => ({
        ...record,
        plan: applyPlanChanges(record.plan, { ...changes, updatedAt: getNow().toISOString() }),
      })),
    ]);
}

/**
 * The returned function stores a new draft plan with the layout of `source`, and in the same commit
 * the result of `getRelatedChanges`. With `target`, that plan gets the layout and no plan is created.
 */
export function useCopyPlan(): (
  source: PlanSnapshot | PlanRecord,
  changes: Partial<PlanDetails>,
  getRelatedChanges: (copy: Plan) => RecordChange[],
  target?: Plan,
) => Promise<Plan | null> {
  const commit = useCommit();
  const gear = useCollection(gearRecordType);
  const { generateId, getNow } = useServices();
  return async (source, changes, getRelatedChanges, target) => {
    const options = {
      generateId,
      hasGear: (gearId: string) => gear.get(gearId) !== undefined,
      now: getNow(),
      changes,
    };
    const record = target ? replaceLayout(target, source, options) : copyPlan(source, options);
    const isStored = await commit([
      putRecord(planRecordType, record),
      ...getRelatedChanges(record.plan),
    ]);
    return isStored ? record.plan : null;
  };
}
