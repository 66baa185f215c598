import { createContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { PlacedItem, Plan } from '~/features/plan';
import { useRequiredContext } from '~/hooks/useRequiredContext';

import type { EditorState } from '../model/editorState';
import type { EditorActions, EditorStore } from '../store/editorStore';
import { getActiveItem, getDraggedItemId } from '../util/selectors';

export const EditorStoreContext = createContext<EditorStore | null>(null);

/** For event handlers. Reading the store during render does not subscribe to it. */
export function useEditorStore(): EditorStore {
  return useRequiredContext(EditorStoreContext, 'EditorStoreContext');
}

/**
 * Re-renders when the selected value changes. An array or object is compared one level deep.
 * It sees a drag or Play start and end, but neither the frames between nor the sun slider's steps:
 * those need `useEditorFrame`.
 */
export function useEditor<Selected>(select: (state: EditorState) => Selected): Selected {
  return useStore(useEditorStore().settledStore, useShallow(select));
}

/**
 * For a drag's draft and the sun's time. `select` runs on every frame and its result is compared by
 * identity, so wrap one that creates an array in `useShallow`.
 */
export function useEditorFrame<Selected>(select: (state: EditorState) => Selected): Selected {
  return useStore(useEditorStore(), select);
}

export function useEditorActions(): EditorActions {
  return useEditorStore().actions;
}

/** The plan as edited so far, but without `sunOffsetMinutes`, so a slider step does not change it. */
export function useEditorPlan(): Plan {
  return useEditor(({ details, document, wind }) => ({
    ...details,
    outline: document.outline,
    wind,
  }));
}

/** The committed items. They do not change during a drag. */
export function useItems(): PlacedItem[] {
  return useEditor((state) => state.document.items);
}

/** The items that a drag leaves where they are. */
export function useRestingItems(): PlacedItem[] {
  const items = useItems();
  const draggedItemId = useEditor(getDraggedItemId);
  return useMemo(
    () => (draggedItemId ? items.filter(({ id }) => id !== draggedItemId) : items),
    [items, draggedItemId],
  );
}

/**
 * The active item at the origin. It keeps its identity while the item moves, so its drawing can be
 * translated without being rendered again.
 */
export function useCenteredActiveItem(): PlacedItem | undefined {
  const item = useEditorFrame((state) =>
    state.gesture.kind === 'movingItem' ? state.gesture.item : getActiveItem(state),
  );
  return useMemo(() => item && { ...item, x: 0, y: 0 }, [item]);
}

export function useZoom(): number {
  return useEditor((state) => state.viewport.zoom);
}
