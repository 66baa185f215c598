import type { DiaryEntry } from '~/features/diary/model/diaryEntry';
import type { PlanWithItems } from '~/features/plan/model/plan';

import { serializePlanFile } from './serializePlanFile';

export type ImportHistory = 'none' | 'sameVersion' | 'otherVersion' | 'ownPlan';

/** An import's diary entry keeps the source's ids in its snapshot, which identifies the file. */
export function getImportHistory(
  source: PlanWithItems,
  device: { diaryEntries: DiaryEntry[]; hasPlanWithSourceId: boolean },
): ImportHistory {
  const importedSnapshots = device.diaryEntries
    .filter((entry) => entry.sourceImported && entry.planSnapshot.plan.id === source.plan.id)
    .map((entry) => serializePlanFile(entry.planSnapshot));
  if (importedSnapshots.includes(serializePlanFile({ plan: source.plan, items: source.items })))
    return 'sameVersion';
  if (device.hasPlanWithSourceId) return 'ownPlan';
  return importedSnapshots.length > 0 ? 'otherVersion' : 'none';
}
