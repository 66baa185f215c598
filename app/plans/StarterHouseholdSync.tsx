import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';

import { useEditor, useEditorActions, useItems } from '~/features/editor';
import type { Household, PlacedItem } from '~/features/plan';
import { hasUserInput } from '~/features/starter';

function ownsAny(household: Household, items: readonly PlacedItem[]): boolean {
  return items.some(({ householdId }) => householdId === household.id);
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
    // A deletion removes one item, so only the undo of a starter empties the canvas of several.
    if (previousItems.length > 1 && items.length === 0) {
      const removed = households.filter(
        (household) => ownsAny(household, previousItems) && !hasUserInput(group, household),
      );
      removedHouseholdsRef.current = removed;
      const remaining = households.filter((household) => !removed.includes(household));
      if (removed.length > 0) updateRecord({ plan: { households: remaining } });
    } else if (previousItems.length === 0) {
      const restored = removedHouseholdsRef.current.filter(
        (household) =>
          ownsAny(household, items) &&
          !households.some(({ number }) => number === household.number),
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
