import { useMemo, useState } from 'react';

import { useCanUseStarter, useItems } from '~/features/editor';
import type { Plan } from '~/features/plan';
import {
  createGroupLayout,
  createStarterLayout,
  groupHouseholdCounts,
  starterLayouts,
  type StarterName,
} from '~/features/starter';
import { useServices } from '~/hooks/useServices';
import { getItemTraits } from '~/lib/items/itemTraits';
import { clamp } from '~/lib/math';

import { useSearchPlan } from './useSearch';

/** The group starter has a tent for each of the plan's households, if it has any. */
function getStarter(name: StarterName, { households }: Plan) {
  if (name !== 'group' || !households?.length) return starterLayouts[name];
  const { min, max } = groupHouseholdCounts;
  return createGroupLayout(clamp(households.length, min, max));
}

/**
 * What to arrange. A plan that has only scenery gets the items and households of a starter, and a
 * blank plan gets its pitch too.
 */
export function useCamp() {
  const { generateId } = useServices();
  const plan = useSearchPlan();
  const items = useItems();
  const isBlank = useCanUseStarter() && plan.outline.length === 0;
  const [chosenName, setStarterName] = useState<StarterName>('family');
  const starterName = items.every((item) => getItemTraits(item).isScenery) ? chosenName : null;

  const camp = useMemo(() => {
    if (!starterName) return { plan, items };
    const context = { planId: plan.id, generateId, group: plan };
    const starter = createStarterLayout(getStarter(starterName, plan), context);
    const firstZ = Math.max(0, ...items.map(({ z }) => z + 1));
    return {
      plan: {
        ...plan,
        outline: isBlank ? starter.outline : plan.outline,
        households: starter.households.length > 0 ? starter.households : undefined,
      },
      items: [...items, ...starter.items.map((item) => ({ ...item, z: firstZ + item.z }))],
    };
  }, [plan, items, starterName, isBlank, generateId]);
  return { camp, starterName, setStarterName };
}
