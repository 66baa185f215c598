import { planRecordType, type Plan } from '~/features/plan';
import { useCommit } from '~/hooks/useCommit';
import { useServices } from '~/hooks/useServices';
import { useSubmitLock } from '~/hooks/useSubmitLock';
import { useToast } from '~/hooks/useToast';
import { useTranslation } from '~/hooks/useTranslation';
import { updateRecord } from '~/lib/storage/recordChange';

import { seedGroupGear } from '../util/groupGear';

type PlanEdit = (plan: Plan) => Plan;

/**
 * The returned function applies `edit` to the stored plan, and resolves to false after a failed
 * write. Only an edit that changes the seeded group gear stores that list.
 */
export function useEditGroup(planId: string): (edit: PlanEdit) => Promise<boolean> {
  const commit = useCommit();
  const { getNow } = useServices();
  const { t } = useTranslation();
  return (edit) =>
    commit([
      updateRecord(planRecordType, planId, (record) => {
        const seededPlan = seedGroupGear(record, t);
        const plan = edit(seededPlan);
        const { groupGear } = plan.groupGear === seededPlan.groupGear ? record.plan : plan;
        return { ...record, plan: { ...plan, groupGear, updatedAt: getNow().toISOString() } };
      }),
    ]);
}

interface Removal {
  /** The name of what is removed, for the toast. */
  name: string;
  edit: PlanEdit;
  undo: PlanEdit;
}

/** For a dialog that closes once its one edit is stored. */
export function useDialogEdits(planId: string, onClose: () => void) {
  const editGroup = useEditGroup(planId);
  const showToast = useToast();
  const { t } = useTranslation();

  async function offerUndo({ name, undo }: Removal) {
    let toast = { message: t('group.removed', { name }), actionLabel: t('common.undo') };
    while ((await showToast(toast)) && !(await editGroup(undo))) {
      toast = { message: t('common.storage.actionFailed'), actionLabel: t('common.retry') };
    }
  }

  const submit = useSubmitLock(async (change: Removal | { edit: PlanEdit }) => {
    const isStored = await editGroup(change.edit);
    if (isStored) onClose();
    if (isStored && 'undo' in change) void offerUndo(change);
    return isStored;
  });

  return {
    saveEdit: (edit: PlanEdit) => submit({ edit }),
    removeWithUndo: (removal: Removal) => submit(removal),
  };
}
