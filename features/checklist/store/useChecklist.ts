import { useRecordSelector } from '~/hooks/useDatabase';

import { checklistRecordType } from '../model/checklist';
import {
  findChecklist,
  getChecklistProgress,
  type ChecklistProgress,
} from '../util/checklistQueries';

/** Null when the plan has no checklist, or an empty one. */
export function useChecklistProgress(planId: string): ChecklistProgress | null {
  const checklist = useRecordSelector(checklistRecordType, (records) =>
    findChecklist(records.values(), planId),
  );
  return checklist && checklist.entries.length > 0 ? getChecklistProgress(checklist) : null;
}
