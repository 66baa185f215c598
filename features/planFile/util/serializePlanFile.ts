import { planWithItemsSchema, type PlanWithItems } from '~/features/plan/model/plan';

import { planFileFormat, planFileVersion } from '../model/planFile';

/** Equal plans give equal text: the schema fixes the key order and drops any other field. */
export function serializePlanFile(content: PlanWithItems): string {
  const { plan, items } = planWithItemsSchema.parse(content);
  return JSON.stringify({ format: planFileFormat, version: planFileVersion, plan, items });
}
