import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';

import { useEditor, useEditorActions, useItems } from '~/features/editor';
import type { Household, PlacedItem } from '~/features/plan';
import { hasUserInput } from '~/features/starter';
import { getItemTraits } from '~/lib/items/itemTraits';

function ownAny(households: readonly Household[], items: readonly PlacedItem[]): boolean {
  return items.some(({ householdId }) => households.some(({ id }) => id === householdId));
}

/** Arrange adds a starter to a plan that has scenery. */
function countGear(items: readonly PlacedItem[]): number {
  return items.filter((item) => !getItemTraits(item).isScenery).length;
}

/**
 * Households are outside the editor's history. This removes a starter's households with its undo,
 * unless they have user input, and restores them with its redo.
 */
export function StarterHouseholdSync({ children }: { children: ReactNode }) {
  const { updateRecord } = useEditorActions();
  const items = useItems();
  const group = useEditor(({ details: { households, groupGear } }) => ({
    households,
    groupGear,
  }));
  const previousItemsRef = useRef(items);
  const removedHouseholdsRef = useRef<Household[]>([]);

  const syncHouseholds = useEffectEvent((previousItems: readonly PlacedItem[]) => {
    const { households = [] } = group;
    const previousGearCount = countGear(previousItems);
    // A deletion removes one item, so only the undo of a starter removes all of several.
    if (previousGearCount > 1 && countGear(items) === 0 && ownAny(households, previousItems)) {
      const removed = households.filter((household) => !hasUserInput(group, household));
      removedHouseholdsRef.current = removed;
      const remaining = households.filter((household) => !removed.includes(household));
      if (removed.length > 0) updateRecord({ plan: { households: remaining } });
    } else if (previousGearCount === 0 && ownAny(removedHouseholdsRef.current, items)) {
      const restored = removedHouseholdsRef.current.filter(
        (household) => !households.some(({ number }) => number === household.number),
      );
      if (restored.length > 0) updateRecord({ plan: { households: [...households, ...restored] } });
    }
  });

  useEffect(() => {
    syncHouseholds(previousItemsRef.current);
    previousItemsRef.current = items;
  }, [items]);

  return children;
}
