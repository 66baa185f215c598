import { useState } from 'react';

import { createEntry, diaryRecordType } from '~/features/diary';
import { planRecordType, useCopyPlan, type Plan } from '~/features/plan';
import { useCollection } from '~/hooks/useDatabase';
import { useServices } from '~/hooks/useServices';
import { putRecord } from '~/lib/storage/recordChange';

import type { PlanFileContent } from '../model/planFile';
import { getImportHistory } from '../util/importHistory';

export function useImportPlan(source: PlanFileContent) {
  const { generateId } = useServices();
  const copyPlan = useCopyPlan();
  const plans = useCollection(planRecordType);
  const diary = useCollection(diaryRecordType);

  // Read once, so that the import itself does not change the notice while the screen closes.
  const [history] = useState(() =>
    getImportHistory(source, {
      diaryEntries: diary.getAll(),
      hasPlanWithSourceId: plans.get(source.plan.id) !== undefined,
    }),
  );

  /** The plan is written first, so a stop between the writes never marks a lost plan as imported. */
  function importPlan(tripDate: string): Promise<Plan | null> {
    const entry = {
      ...createEntry(source, generateId()),
      notes: source.notes ?? '',
      sourceImported: true,
    };
    return copyPlan(source, { tripDate }, () => [putRecord(diaryRecordType, entry)]);
  }

  return { history, importPlan };
}
