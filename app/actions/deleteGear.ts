import { checklistRecordType, unlinkChecklistGear } from '~/features/checklist';
import { gearRecordType } from '~/features/gear';
import { planRecordType, unlinkGear } from '~/features/plan';
import type { Database } from '~/lib/storage/database';

/**
 * Unlinks placed items and checklist entries, which keep their names, then removes the gear item.
 * The gear item stays when an unlink is not stored, so no stored link is ever left dangling.
 */
export async function deleteGear(database: Database, gearId: string): Promise<void> {
  const plans = database.getCollection(planRecordType);
  const checklists = database.getCollection(checklistRecordType);
  const isLinked = (link: { gearId?: string }) => link.gearId === gearId;

  const planWrites = plans
    .getAll()
    .filter(({ items }) => items.some(isLinked))
    .map((record) =>
      plans.save({
        ...record,
        items: record.items.map((item) => (isLinked(item) ? unlinkGear(item) : item)),
      }),
    );
  const checklistWrites = checklists
    .getAll()
    .filter(({ entries }) => entries.some(isLinked))
    .map((checklist) => checklists.save(unlinkChecklistGear(checklist, gearId)));

  const writeResults = await Promise.all([...planWrites, ...checklistWrites]);
  if (writeResults.every(Boolean)) await database.getCollection(gearRecordType).remove(gearId);
}
