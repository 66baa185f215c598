import { planWithItemsSchema } from '~/features/plan/model/plan';

import { planFileFormat, planFileVersion, type PlanFileContent } from '../model/planFile';

/** Equal plans give equal text: the schema fixes the key order and drops any other field. */
export function serializePlanFile(content: PlanFileContent): string {
  const { plan, items } = planWithItemsSchema.parse(content);
  const { notes } = content;
  return JSON.stringify({ format: planFileFormat, version: planFileVersion, plan, items, notes });
}
