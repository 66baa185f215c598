import { useCommit } from '~/hooks/useCommit';
import { useConfirm } from '~/hooks/useConfirm';
import { useCollection, useRecordSelector } from '~/hooks/useDatabase';
import { useServices } from '~/hooks/useServices';
import { useToast } from '~/hooks/useToast';
import { useTranslation } from '~/hooks/useTranslation';
import { putRecord, type RecordChange } from '~/lib/storage/recordChange';

import { checklistRecordType, maxEntryCount, type Checklist } from '../model/checklist';
import { updateEntry } from '../util/checklistEdits';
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
 * The returned function applies `edit` to the plan's checklist, or to a new empty one, and commits
 * it after `precedingChanges`. It shows the cause and resolves to false when a write fails or the
 * result exceeds `maxEntryCount`.
 */
export function useEditChecklist(planId: string) {
  const checklists = useCollection(checklistRecordType);
  const { generateId, getNow } = useServices();
  const { t } = useTranslation();
  const showToast = useToast();
  const commit = useCommit();

  return async function editChecklist(
    edit: (checklist: Checklist) => Checklist,
    precedingChanges: readonly RecordChange[] = [],
  ): Promise<boolean> {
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
    return commit([...precedingChanges, putRecord(checklistRecordType, editedChecklist)]);
  };
}

/** A tick shows at once, like an edit on the canvas. A failed write is reported and retried. */
export function useSetPacked(planId: string): (entryId: string, packed: boolean) => void {
  const checklists = useCollection(checklistRecordType);
  return (entryId, packed) => {
    const checklist = findChecklist(checklists.getAll(), planId);
    if (checklist) void checklists.save(updateEntry(checklist, entryId, { packed }));
  };
}

/** The returned function asks before `count` ticked entries leave the checklist. */
export function useConfirmPackedRemoval(): (count: number) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (count) =>
    confirm({
      title: t('checklist.removePacked.title', { count }),
      message: t('checklist.removePacked.message', { count }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
}
