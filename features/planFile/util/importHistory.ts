import type { DiaryEntry } from '~/features/diary/model/diaryEntry';
import type { Plan, PlanWithItems } from '~/features/plan/model/plan';
import { findHousehold } from '~/features/plan/util/households';

import { serializePlanFile } from './serializePlanFile';

export type ImportHistory =
  | 'none'
  | 'sameVersion'
  | 'newerVersion'
  | 'olderVersion'
  | 'otherVersion'
  | 'ownPlan'
  | 'groupCopy';

interface DeviceRecords {
  diaryEntries: DiaryEntry[];
  plans: Plan[];
}

/** `myHouseholdId` belongs to the device, not to the version. */
function serializeVersion({ plan, items }: PlanWithItems): string {
  return serializePlanFile({ plan: { ...plan, myHouseholdId: undefined }, items });
}

function getUpdateTimeMs({ updatedAt }: Plan): number {
  return Date.parse(updatedAt);
}

/** A copy has a new plan id, but keeps the ids of its households. */
function findGroupCopies(source: Plan, plans: Plan[]): Plan[] {
  return plans.filter(
    ({ tripDate, households = [] }) =>
      tripDate === source.tripDate &&
      households.some(({ id }) => findHousehold(source.households, id)),
  );
}

/** An import's diary entry keeps the source's ids in its snapshot, which identifies the file. */
export function getImportHistory(source: PlanWithItems, device: DeviceRecords): ImportHistory {
  const snapshots = device.diaryEntries
    .filter((entry) => entry.sourceImported && entry.planSnapshot.plan.id === source.plan.id)
    .map((entry) => entry.planSnapshot);
  if (snapshots.map(serializeVersion).includes(serializeVersion(source))) return 'sameVersion';

  const ownPlan = device.plans.find(({ id }) => id === source.plan.id);
  const knownPlans = ownPlan ? [ownPlan] : snapshots.map(({ plan }) => plan);
  if (knownPlans.length === 0) {
    return findGroupCopies(source.plan, device.plans).length > 0 ? 'groupCopy' : 'none';
  }
  const leadMs = getUpdateTimeMs(source.plan) - Math.max(...knownPlans.map(getUpdateTimeMs));
  if (leadMs > 0) return 'newerVersion';
  if (ownPlan) return 'ownPlan';
  return leadMs < 0 ? 'olderVersion' : 'otherVersion';
}

/** The household of `source` that the user has marked as theirs in another copy of it. */
export function findMyHouseholdId(source: Plan, plans: Plan[]): string | undefined {
  return plans
    .map(({ myHouseholdId }) => myHouseholdId)
    .find((id) => findHousehold(source.households, id));
}
