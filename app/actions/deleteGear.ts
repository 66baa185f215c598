import { checklistRecordType } from '~/features/checklist';
import { gearRecordType, type GearItem } from '~/features/gear';
import { planRecordType } from '~/features/plan';
import { useCommit } from '~/hooks/useCommit';
import { useDatabase } from '~/hooks/useDatabase';
import { useToast } from '~/hooks/useToast';
import { useTranslation } from '~/hooks/useTranslation';
import type { Database } from '~/lib/storage/database';
import { deleteRecord, putRecord, updateRecord } from '~/lib/storage/recordChange';

/** A placed item or a checklist entry. */
interface GearLink {
  id: string;
  gearId?: string;
}
type EditLink = <Link extends GearLink>(link: Link) => Link;

/** The returned function gives the changes that edit every link that has `gearId` now. */
function findGearLinks(database: Database, gearId: string) {
  function findOwners<Owner>(owners: Owner[], getLinks: (owner: Owner) => GearLink[]) {
    return owners.flatMap((owner) => {
      const linkIds = getLinks(owner).flatMap((link) => (link.gearId === gearId ? link.id : []));
      return linkIds.length > 0 ? { owner, linkIds } : [];
    });
  }
  const plans = findOwners(database.getCollection(planRecordType).getAll(), (plan) => plan.items);
  const checklists = findOwners(
    database.getCollection(checklistRecordType).getAll(),
    (checklist) => checklist.entries,
  );

  return (editLink: EditLink) => [
    ...plans.map(({ owner, linkIds }) =>
      updateRecord(planRecordType, owner.plan.id, (record) => ({
        ...record,
        items: record.items.map((item) => (linkIds.includes(item.id) ? editLink(item) : item)),
      })),
    ),
    ...checklists.map(({ owner, linkIds }) =>
      updateRecord(checklistRecordType, owner.id, (checklist) => ({
        ...checklist,
        entries: checklist.entries.map((entry) =>
          linkIds.includes(entry.id) ? editLink(entry) : entry,
        ),
      })),
    ),
  ];
}

/**
 * The changes that delete `gearItem`, and those that undo the deletion. Placed items and checklist
 * entries keep their names. Both lists are ordered so that no stored link is ever left dangling.
 */
export function getGearDeletion(database: Database, gearItem: GearItem) {
  const editLinks = findGearLinks(database, gearItem.id);
  const unlink: EditLink = (link) => {
    const unlinked = { ...link };
    delete unlinked.gearId;
    return unlinked;
  };
  return {
    changes: [...editLinks(unlink), deleteRecord(gearRecordType, gearItem.id)],
    undoChanges: [
      putRecord(gearRecordType, gearItem),
      ...editLinks((link) => ({ ...link, gearId: gearItem.id })),
    ],
  };
}

/** The returned function stores the deletion at once, then offers Undo until that is stored. */
export function useDeleteGear(): (gearItem: GearItem) => Promise<void> {
  const database = useDatabase();
  const commit = useCommit();
  const showToast = useToast();
  const { t } = useTranslation();

  return async (gearItem) => {
    const { changes, undoChanges } = getGearDeletion(database, gearItem);
    if (!(await commit(changes))) return;
    let toast = {
      message: t('gear.deleted', { name: gearItem.name }),
      actionLabel: t('common.undo'),
    };
    while ((await showToast(toast)) && !(await database.commit(undoChanges))) {
      toast = { message: t('common.storage.actionFailed'), actionLabel: t('common.retry') };
    }
  };
}
