import { createContext, useEffect, useEffectEvent, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { PlacedItem, Plan } from '~/features/plan';
import { useRequiredContext } from '~/hooks/useRequiredContext';
import type { Point } from '~/lib/geometry/point';

import type { EditorState } from '../model/editorState';
import type { EditorActions, EditorStore } from '../store/editorStore';
import { getDraggedItems, getDrawnItems } from '../util/selectors';
import { useToolOutput } from './useToolOutput';

export const EditorStoreContext = createContext<EditorStore | null>(null);

/** For event handlers. Reading the store during render does not subscribe to it. */
export function useEditorStore(): EditorStore {
  return useRequiredContext(EditorStoreContext, 'EditorStoreContext');
}

/** Re-renders when the selected value changes. An array or object is compared one level deep. */
export function useEditor<Selected>(select: (state: EditorState) => Selected): Selected {
  return useStore(useEditorStore(), useShallow(select));
}

export function useEditorActions(): EditorActions {
  return useEditorStore().actions;
}

/** The plan as edited so far, but without `sunOffsetMinutes`, so a slider step does not change it. */
export function useEditorPlan(): Plan {
  const { wind } = useToolOutput();
  return useEditor(({ details, document }) => ({
    ...details,
    outline: document.outline,
    wind: wind ?? details.wind,
    sunOffsetMinutes: undefined,
  }));
}

/** The committed items. They do not change during a drag. */
export function useItems(): PlacedItem[] {
  return useEditor((state) => state.document.items);
}

/** The items that the canvas draws, previewed ones included, except those being dragged. */
export function useNonDraggedItems(): PlacedItem[] {
  const items = useEditor(getDrawnItems);
  const draggedItems = useEditor(getDraggedItems);
  return useMemo(
    () => (draggedItems.length > 0 ? items.filter((item) => !draggedItems.includes(item)) : items),
    [items, draggedItems],
  );
}

/** The drawn viewport and the canvas area above the sheet, as `useOverlay` takes them. */
export function useCanvasView() {
  return useEditor(({ viewport, visibleArea }) => ({ viewport, area: visibleArea }));
}

/** Calls `onTap`, with a point in plan metres, for each canvas tap outside Outline mode. */
export function useCanvasTap(onTap: (point: Point) => void): void {
  const store = useEditorStore();
  const handleTap = useEffectEvent(onTap);
  useEffect(
    () =>
      store.subscribe(({ tappedPoint }, previousState) => {
        if (tappedPoint && tappedPoint !== previousState.tappedPoint) handleTap(tappedPoint);
      }),
    [store],
  );
}
