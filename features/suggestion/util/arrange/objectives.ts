import { computeShadeMap, getSunMinutesAt } from '~/features/sun/util/shadeMap';
import { getShadePlane } from '~/features/sun/util/shadows';
import type { Task } from '~/lib/runInBatches';

import type { LayoutGoal } from '../../model/campLayout';
import type { LayoutSearch, Objective } from './layoutSearch';

export const closeObjective: Objective = {
  weights: { distance: 1.5, crowding: 8 },
  getGoalCost: () => 0,
};

const costPerSunMinute = { sleepIn: 0.08, coolAfternoon: 0.12 };

export function* createObjective(search: LayoutSearch, goal: LayoutGoal): Task<Objective> {
  const { site, movableUnits, livingItem } = search;
  const receivers = movableUnits.filter(({ role, lead }) =>
    goal === 'sleepIn' ? role === 'tent' : lead.id === livingItem?.id,
  );
  if (goal === 'closeTogether' || !receivers[0]) return closeObjective;
  const map = yield* computeShadeMap({
    site: site.plan,
    outline: site.plan.outline,
    items: site.fixedItems,
    dayPeriod: goal === 'sleepIn' ? 'morning' : 'afternoon',
    plane: getShadePlane(receivers[0].lead),
    sampleStride: 5,
  });
  return {
    weights: { distance: 0.8, crowding: 8 },
    getGoalCost: ({ unit, box }) =>
      receivers.includes(unit) ? costPerSunMinute[goal] * getSunMinutesAt(map, box) : 0,
  };
}
