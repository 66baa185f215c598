import { checklistRecordType, duplicateChecklist, findChecklist } from '~/features/checklist';
import {
  useCopyPlan,
  type Plan,
  type PlanDetails,
  type PlanRecord,
  type PlanSnapshot,
} from '~/features/plan';
import { useCollection } from '~/hooks/useDatabase';
import { useServices } from '~/hooks/useServices';
import { putRecord } from '~/lib/storage/recordChange';

/**
 * The returned function copies a plan or a diary snapshot, with the source plan's checklist while
 * that exists. With `target` it copies into that plan, which keeps a checklist of its own. It
 * resolves to null after a failed write.
 */
export function useDuplicatePlan(): (
  source: PlanSnapshot | PlanRecord,
  changes: Partial<PlanDetails>,
  target?: Plan,
) => Promise<Plan | null> {
  const copyPlan = useCopyPlan();
  const checklists = useCollection(checklistRecordType);
  const { generateId } = useServices();

  function getChecklistChanges(sourcePlan: Plan, copy: Plan) {
    const checklist = findChecklist(checklists.getAll(), sourcePlan.id);
    if (!checklist || findChecklist(checklists.getAll(), copy.id)) return [];
    return [putRecord(checklistRecordType, duplicateChecklist(checklist, copy, generateId))];
  }

  return (source, changes, target) =>
    copyPlan(source, changes, (copy) => getChecklistChanges(source.plan, copy), target);
}
