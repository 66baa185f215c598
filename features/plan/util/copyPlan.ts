import type { Translate } from '~/lib/i18n/translator';
import { truncateText } from '~/lib/text';

import { maxNameLength, type Plan, type PlanRecord, type PlanSnapshot } from '../model/plan';
import { applyPlanChanges, unlinkGear } from './planEdits';
import type { PlanDetails } from './planForm';

interface CopyOptions {
  generateId: () => string;
  hasGear: (gearId: string) => boolean;
  now: Date;
  changes?: Partial<PlanDetails>;
}

/**
 * A new draft plan with the source's layout. Its items differ only in `id`, `planId`, and a
 * `gearId` that is not in this device's library. A copy for another date has no wind.
 */
export function copyPlan(source: PlanSnapshot | PlanRecord, options: CopyOptions): PlanRecord {
  const { generateId, hasGear, now, changes } = options;
  const planId = generateId();
  const plan = applyPlanChanges(source.plan, {
    ...changes,
    id: planId,
    status: 'draft',
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  });
  if (plan.tripDate !== source.plan.tripDate) delete plan.wind;
  return {
    plan,
    items: source.items.map((item) => ({
      ...(item.gearId && !hasGear(item.gearId) ? unlinkGear(item) : item),
      id: generateId(),
      planId,
    })),
    draftVertices: 'draftVertices' in source ? source.draftVertices : [],
    ...(source.tracing && { tracing: source.tracing }),
  };
}

/** `target` with the source's layout. It keeps its own skyline and households, if it has any. */
export function replaceLayout(
  target: Plan,
  source: PlanSnapshot,
  options: CopyOptions,
): PlanRecord {
  const copy = copyPlan(source, options);
  const { households, myHouseholdId, groupGear } = target.households?.length ? target : copy.plan;
  const plan = applyPlanChanges(target, {
    ...options.changes,
    outline: copy.plan.outline,
    horizonDeg: target.horizonDeg ?? copy.plan.horizonDeg,
    households,
    myHouseholdId,
    groupGear,
    updatedAt: copy.plan.updatedAt,
  });
  return { ...copy, plan, items: copy.items.map((item) => ({ ...item, planId: plan.id })) };
}

/**
 * The first of "Lake copy", "Lake copy 2" … that is not in `takenNames`. A long `name` is shortened
 * so that the suffix fits in `maxNameLength`.
 */
export function getCopyName(
  name: string,
  t: Translate,
  takenNames: readonly string[] = [],
): string {
  for (let copyNumber = 1; ; copyNumber++) {
    const numberText = copyNumber === 1 ? '' : ` ${copyNumber}`;
    const suffixLength = t('plans.copyName', { name: '' }).length + numberText.length;
    const baseName = truncateText(name, maxNameLength - suffixLength).trimEnd();
    const copyName = t('plans.copyName', { name: baseName }) + numberText;
    if (!takenNames.includes(copyName)) return copyName;
  }
}
