import { useCollection, useRecordSelector } from '~/hooks/useDatabase';
import { useServices } from '~/hooks/useServices';
import { useToast } from '~/hooks/useToast';
import { useTranslation } from '~/hooks/useTranslation';

import { checklistRecordType, maxEntryCount, type Checklist } from '../model/checklist';
import {
  findChecklist,
  getChecklistProgress,
  type ChecklistProgress,
} from '../util/checklistQueries';

export function useChecklist(planId: string): Checklist | undefined {
  return useRecordSelector(checklistRecordType, (records) =>
    findChecklist(records.values(), planId),
  );
}

/** Null when the plan has no checklist, or an empty one. */
export function useChecklistProgress(planId: string): ChecklistProgress | null {
  const checklist = useChecklist(planId);
  return checklist && checklist.entries.length > 0 ? getChecklistProgress(checklist) : null;
}

/**
 * The returned function applies `edit` to the plan's checklist, or to a new empty one, and saves at
 * once. It shows a refusal and returns false when the result exceeds `maxEntryCount`.
 */
export function useEditChecklist(planId: string) {
  const checklists = useCollection(checklistRecordType);
  const { generateId, getNow } = useServices();
  const { t } = useTranslation();
  const showToast = useToast();

  return function editChecklist(edit: (checklist: Checklist) => Checklist): boolean {
    const checklist = findChecklist(checklists.getAll(), planId) ?? {
      id: generateId(),
      planId,
      createdAt: getNow().toISOString(),
      entries: [],
    };
    const editedChecklist = edit(checklist);
    if (editedChecklist.entries.length > maxEntryCount) {
      void showToast({ message: t('checklist.tooManyEntries', { max: maxEntryCount }) });
      return false;
    }
    void checklists.save(editedChecklist);
    return true;
  };
}
