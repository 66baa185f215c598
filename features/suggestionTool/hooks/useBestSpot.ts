import { useMemo, useState } from 'react';

import { createToolState, getSelectedItem, useEditor, useItems } from '~/features/editor';
import type { PlacedItem } from '~/features/plan';
import { getPixelSize } from '~/features/scene';
import {
  findBlocker,
  findDefaultItem,
  getOfferedSuggestions,
  hasBestSpot,
  searchPlacements,
  type SpotGoal,
} from '~/features/suggestion';
import { useSunDay } from '~/features/sunTool';
import { getBoundsAround } from '~/lib/geometry/bounds';

import { useSearch, useSearchPlan } from './useSearch';

export const rankBadgeRadiusPx = 12;

/** Follows the selection, but outlasts a tap on the ground or on a tree. */
function useTargetItem(isOpen: boolean, items: PlacedItem[]): PlacedItem | undefined {
  const selectedId = useEditor((state) => {
    const selectedItem = isOpen ? getSelectedItem(state) : undefined;
    return selectedItem && hasBestSpot(selectedItem) ? selectedItem.id : null;
  });
  const [rememberedId, setRememberedId] = useState<string | null>(null);
  const targetId = isOpen ? (selectedId ?? rememberedId) : null;
  if (targetId !== rememberedId) setRememberedId(targetId);
  if (!isOpen) return undefined;
  return items.find(({ id }) => id === targetId) ?? findDefaultItem(items);
}

/** Searches while its sheet is open. `item` would move, and `offered` are shown, best first. */
function useBestSpotState() {
  const plan = useSearchPlan();
  const items = useItems();
  const isOpen = useEditor((state) => state.overlaySheet === 'suggestion');
  const pixelM = useEditor((state) => (isOpen ? getPixelSize(state.viewport.zoom) : 0));
  const { dayPeriod } = useSunDay();
  const [goal, setGoal] = useState<SpotGoal>('shade');
  const item = useTargetItem(isOpen, items);
  const blocker = isOpen ? findBlocker(plan, item) : null;
  const input = item && !blocker ? { plan, items, itemId: item.id, dayPeriod, goal } : null;
  const { result: suggestions, progress } = useSearch(searchPlacements, input);
  const offered = useMemo(
    () => getOfferedSuggestions(suggestions ?? [], goal),
    [suggestions, goal],
  );
  const coveredBounds = useMemo(
    () => offered.map((center) => getBoundsAround(center, rankBadgeRadiusPx * pixelM)),
    [offered, pixelM],
  );
  return {
    item,
    blocker,
    goal,
    setGoal,
    progress,
    suggestions,
    offered,
    output: { coveredBounds },
  };
}

export const [BestSpotProvider, useBestSpot] = createToolState(useBestSpotState);
