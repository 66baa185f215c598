import { checklistRecordType, findChecklist } from '~/features/checklist';
import { planRecordType } from '~/features/plan';
import { weatherCacheRecordType } from '~/features/weather';
import type { Database } from '~/lib/storage/database';

/**
 * Deletes a plan with its checklist and weather cache. Diary entries hold snapshots and stay.
 * The plan goes first, so that a stop at any write never leaves a plan without its checklist.
 */
export async function deletePlan(database: Database, planId: string): Promise<void> {
  const isPlanRemoved = await database.getCollection(planRecordType).remove(planId);
  if (!isPlanRemoved) return;

  const checklists = database.getCollection(checklistRecordType);
  const checklist = findChecklist(checklists.getAll(), planId);
  if (checklist) await checklists.remove(checklist.id);
  await database.getCollection(weatherCacheRecordType).remove(planId);
}

/** Removes the checklists and weather caches that an interrupted `deletePlan` left behind. */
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
