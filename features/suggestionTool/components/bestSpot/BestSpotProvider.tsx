import { createContext, useMemo, useState, type ReactNode } from 'react';

import { getSelectedItem, ToolOutputProvider, useEditor, useItems } from '~/features/editor';
import type { PlacedItem } from '~/features/plan';
import { toPixels } from '~/features/scene';
import {
  findBlocker,
  findDefaultItem,
  getOfferedSuggestions,
  hasBestSpot,
  searchPlacements,
  type Blocker,
  type SpotGoal,
  type Suggestion,
} from '~/features/suggestion';
import { useDayPeriod } from '~/features/sunTool';
import { useRequiredContext } from '~/hooks/useRequiredContext';
import { getBoundsAround } from '~/lib/geometry/bounds';

import { useSearch, useSearchPlan } from '../../hooks/useSearch';

export const rankBadgeRadiusPx = 12;

interface BestSpotState {
  /** The item that would move. */
  item: PlacedItem | undefined;
  blocker: Blocker | null;
  goal: SpotGoal;
  setGoal: (goal: SpotGoal) => void;
  progress: number;
  /** Null during the search. */
  suggestions: Suggestion[] | null;
  /** Those of `suggestions` that the sheet and the canvas show, best first. */
  offered: Suggestion[];
}

const BestSpotContext = createContext<BestSpotState | null>(null);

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

/** Searches while its sheet is open, once for both the sheet and the canvas. */
export function BestSpotProvider({ children }: { children: ReactNode }) {
  const plan = useSearchPlan();
  const items = useItems();
  const isOpen = useEditor((state) => state.overlaySheet === 'suggestion');
  const viewport = useEditor((state) => (isOpen ? state.viewport : null));
  const [dayPeriod] = useDayPeriod();
  const [goal, setGoal] = useState<SpotGoal>('shade');
  const item = useTargetItem(isOpen, items);
  const blocker = isOpen ? findBlocker(plan, item) : null;
  const itemId = blocker ? undefined : item?.id;

  const { result: suggestions, progress } = useSearch(
    useMemo(
      () => (itemId ? () => searchPlacements({ plan, items, itemId, dayPeriod, goal }) : null),
      [plan, items, itemId, dayPeriod, goal],
    ),
  );
  const offered = useMemo(
    () => getOfferedSuggestions(suggestions ?? [], goal),
    [suggestions, goal],
  );
  const output = useMemo(() => {
    const centers = viewport ? offered.map((suggestion) => toPixels(suggestion, viewport)) : [];
    return { coveredBounds: centers.map((center) => getBoundsAround(center, rankBadgeRadiusPx)) };
  }, [offered, viewport]);

  return (
    <BestSpotContext value={{ item, blocker, goal, setGoal, progress, suggestions, offered }}>
      <ToolOutputProvider value={output}>{children}</ToolOutputProvider>
    </BestSpotContext>
  );
}

export function useBestSpot(): BestSpotState {
  return useRequiredContext(BestSpotContext, 'BestSpotContext');
}
