import { useState } from 'react';

import { checklistRecordType } from '~/features/checklist';
import { createEntry, diaryRecordType } from '~/features/diary';
import { addShare, getMyShare } from '~/features/group';
import { getCopyName, planRecordType, useCopyPlan, type Plan } from '~/features/plan';
import { useCollection } from '~/hooks/useDatabase';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';
import { putRecord, type RecordChange } from '~/lib/storage/recordChange';

import type { PlanFileContent } from '../model/planFile';
import { findMyHouseholdId, getImportHistory } from '../util/importHistory';

/** The returned `plan` is the file's, with the user's `myHouseholdId` instead of the sender's. */
export function useImportPlan(source: PlanFileContent) {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const copyPlan = useCopyPlan();
  const plans = useCollection(planRecordType);
  const diary = useCollection(diaryRecordType);
  const getPlans = () => plans.getAll().map(({ plan }) => plan);

  // Read once, so that the import itself does not change the notice while the screen closes.
  const [history] = useState(() =>
    getImportHistory(source, { diaryEntries: diary.getAll(), plans: getPlans() }),
  );
  const [myHouseholdId, setMyHouseholdId] = useState(() =>
    findMyHouseholdId(source.plan, getPlans()),
  );
  const plan = { ...source.plan, myHouseholdId };

  function getChecklistChanges(copy: Plan): RecordChange[] {
    const share = getMyShare(copy);
    if (share.length === 0) return [];
    const checklist = { id: generateId(), planId: copy.id, createdAt: copy.createdAt, entries: [] };
    return [putRecord(checklistRecordType, addShare(checklist, share, generateId))];
  }

  /** Two plans of one name and date would have identical cards. */
  function getDistinctName(tripDate: string): string {
    const takenNames = getPlans()
      .filter((other) => other.tripDate === tripDate)
      .map(({ name }) => name);
    return takenNames.includes(plan.name) ? getCopyName(plan.name, t, takenNames) : plan.name;
  }

  /** The entry is written last, so a stop between the writes never marks a lost plan as imported. */
  function importPlan(tripDate: string): Promise<Plan | null> {
    const snapshot = { plan, items: source.items };
    const entry = {
      ...createEntry(snapshot, generateId()),
      notes: source.notes ?? '',
      sourceImported: true,
    };
    return copyPlan(snapshot, { tripDate, name: getDistinctName(tripDate) }, (copy) => [
      ...getChecklistChanges(copy),
      putRecord(diaryRecordType, entry),
    ]);
  }

  return { plan, history, setMyHouseholdId, importPlan };
}
