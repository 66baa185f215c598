import { checklistRecordType, findChecklist } from '~/features/checklist';
import { planRecordType } from '~/features/plan';
import { weatherCacheRecordType } from '~/features/weather';
import { useCommit } from '~/hooks/useCommit';
import { useDatabase } from '~/hooks/useDatabase';
import { useServices } from '~/hooks/useServices';
import type { Database } from '~/lib/storage/database';
import { deleteRecord, type RecordChange } from '~/lib/storage/recordChange';
import { getRecordFileNames, removeUnreferencedFiles } from '~/lib/storage/recordFiles';

/**
 * The changes that delete a plan with its checklist and weather cache. Diary entries hold snapshots
 * and stay. The plan goes first, so that a stop never leaves a plan without its checklist.
 */
export function getPlanDeletion(database: Database, planId: string): RecordChange[] {
  const checklist = findChecklist(database.getCollection(checklistRecordType).getAll(), planId);
  return [
    deleteRecord(planRecordType, planId),
    ...(checklist ? [deleteRecord(checklistRecordType, checklist.id)] : []),
    deleteRecord(weatherCacheRecordType, planId),
  ];
}

/** The returned function resolves to whether the deletion is stored, and removes unused files. */
export function useDeletePlan(): (planId: string) => Promise<boolean> {
  const database = useDatabase();
  const commit = useCommit();
  const { photoFiles } = useServices();

  return async (planId) => {
    const record = database.getCollection(planRecordType).get(planId);
    const fileNames = getRecordFileNames(planRecordType, record);
    const isStored = await commit(getPlanDeletion(database, planId));
    if (isStored) void removeUnreferencedFiles(database, photoFiles, fileNames);
    return isStored;
  };
}

/** Removes the checklists and weather caches that an interrupted plan deletion left behind. */
export function removeOrphanedPlanRecords(database: Database): void {
  const plans = database.getCollection(planRecordType);
  const checklists = database.getCollection(checklistRecordType);
  const caches = database.getCollection(weatherCacheRecordType);

  function isOrphaned({ planId }: { planId: string }) {
    return plans.get(planId) === undefined && !plans.isUnreadable(planId);
  }

  for (const { id } of checklists.getAll().filter(isOrphaned)) void checklists.remove(id);
  for (const { planId } of caches.getAll().filter(isOrphaned)) void caches.remove(planId);
}
