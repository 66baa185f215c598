import { createContext, useMemo, useState, type ReactNode } from 'react';

import {
  getSelectedItem,
  ToolOutputProvider,
  useEditor,
  useEditorPlan,
  useItems,
} from '~/features/editor';
import type { PlacedItem } from '~/features/plan';
import { toPixels } from '~/features/scene';
import {
  findBlocker,
  findDefaultItem,
  getBestSpotOutcome,
  getTarpOutcome,
  hasSuggestions,
  searchPlacements,
  type SuggestionOutcome,
} from '~/features/suggestion';
import { getPlanSun } from '~/features/sun';
import { useDayPeriod } from '~/features/sunTool';
import { useRequiredContext } from '~/hooks/useRequiredContext';
import { useTaskResult } from '~/hooks/useTaskResult';
import { useTranslation } from '~/hooks/useTranslation';
import { getBoundsAround } from '~/lib/geometry/bounds';
import { getItemTraits } from '~/lib/items/itemTraits';

export const rankBadgeRadiusPx = 12;

interface SuggestionState {
  /** The item that would move. */
  item: PlacedItem | undefined;
  outcome: SuggestionOutcome;
}

const closedState: SuggestionState = {
  item: undefined,
  outcome: { kind: 'blocked', reason: 'noItem' },
};

const SuggestionContext = createContext<SuggestionState | null>(null);

/** Follows the selection, but outlasts a tap on the ground or on a tree. */
function useTargetItem(isOpen: boolean, items: PlacedItem[]): PlacedItem | undefined {
  const selectedId = useEditor((state) => {
    const selectedItem = isOpen ? getSelectedItem(state) : undefined;
    return selectedItem && hasSuggestions(selectedItem) ? selectedItem.id : null;
  });
  const [rememberedId, setRememberedId] = useState<string | null>(null);
  const targetId = isOpen ? (selectedId ?? rememberedId) : null;
  if (targetId !== rememberedId) setRememberedId(targetId);
  if (!isOpen) return undefined;
  return items.find(({ id }) => id === targetId) ?? findDefaultItem(items);
}

function* searchWithInput(input: Parameters<typeof searchPlacements>[0]) {
  return { input, suggestions: yield* searchPlacements(input) };
}

/** Searches while its sheet is open, once for both the sheet and the canvas. */
export function SuggestionProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const plan = useEditorPlan();
  const items = useItems();
  const isOpen = useEditor((state) => state.overlaySheet === 'suggestion');
  const [dayPeriod] = useDayPeriod();
  const viewport = useEditor((state) => state.viewport);
  const sunOffsetMinutes = useEditor((state) =>
    isOpen ? state.details.sunOffsetMinutes : undefined,
  );
  const item = useTargetItem(isOpen, items);
  const blocker = isOpen ? findBlocker(plan, item) : null;
  const itemId = !blocker && item && !getItemTraits(item).isRoof ? item.id : undefined;

  const search = useMemo(() => {
    if (!itemId) return null;
    const input = { plan, items, itemId, dayPeriod };
    return { input, createTask: () => searchWithInput(input) };
  }, [plan, items, itemId, dayPeriod]);
  const { result, progress } = useTaskResult(search?.createTask ?? null);

  function getOutcome(): SuggestionOutcome {
    if (blocker) return { kind: 'blocked', reason: blocker };
    const sun = getPlanSun({ ...plan, sunOffsetMinutes });
    if (item && getItemTraits(item).isRoof && sun) {
      return getTarpOutcome({ plan, items, tarp: item, solarPosition: sun.solarPosition }, t);
    }
    // A result from before the latest edit may overlap something, so it is never offered.
    return result && result.input === search?.input
      ? getBestSpotOutcome(result.suggestions, t)
      : { kind: 'searching', progress: progress ?? 0 };
  }

  const state = isOpen ? { item, outcome: getOutcome() } : closedState;
  const coveredBounds = getPreviewItems(state).map((previewItem) =>
    getBoundsAround(toPixels(previewItem, viewport), rankBadgeRadiusPx),
  );
  return (
    <SuggestionContext value={state}>
      <ToolOutputProvider value={{ coveredBounds }}>{children}</ToolOutputProvider>
    </SuggestionContext>
  );
}

export function useSuggestions(): SuggestionState {
  return useRequiredContext(SuggestionContext, 'SuggestionContext');
}

/** The item in each suggested placement, best first. */
export function usePreviewItems(): PlacedItem[] {
  return getPreviewItems(useSuggestions());
}

function getPreviewItems({ item, outcome }: SuggestionState): PlacedItem[] {
  if (!item || outcome.kind !== 'found') return [];
  return outcome.options.map(({ placement }) => ({ ...item, ...placement }));
}
