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
 * that exists. It resolves to null after a failed write.
 */
export function useDuplicatePlan(): (
  source: PlanSnapshot | PlanRecord,
  changes: Partial<PlanDetails>,
) => Promise<Plan | null> {
  const copyPlan = useCopyPlan();
  const checklists = useCollection(checklistRecordType);
  const { generateId } = useServices();

  return (source, changes) =>
    copyPlan(source, changes, (copy) => {
      const checklist = findChecklist(checklists.getAll(), source.plan.id);
      if (!checklist) return [];
      return [putRecord(checklistRecordType, duplicateChecklist(checklist, copy, generateId))];
    });
}
