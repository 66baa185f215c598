import { useLayoutEffect } from 'react';

import { useEditorActions, useItems, type LayoutPreview } from '~/features/editor';
import type { PlacedItem } from '~/features/plan';
import { useServices } from '~/hooks/useServices';

/**
 * Draws `previewItems`, which must be memoized, in place of the plan's until the sheet closes, and
 * likewise `outline` and `households`. The canvas edits nothing meanwhile, also without items.
 */
export function usePreview(
  previewItems: PlacedItem[] | undefined,
  { outline, households }: Omit<LayoutPreview, 'items'> = {},
): void {
  const items = useItems();
  const { setPreview } = useEditorActions();
  useLayoutEffect(() => {
    setPreview({ items: previewItems ?? items, outline, households });
  }, [previewItems, items, outline, households, setPreview]);
}

/** Gives the plan's items the positions and rotations of `movedItems`, as one undo step. */
export function useMoveItems(): (movedItems: readonly PlacedItem[]) => void {
  const { updateItems } = useEditorActions();
  const { haptics } = useServices();
  return (movedItems) => {
    const updates = movedItems.map(({ id, x, y, rotation }) => ({ id, x, y, rotation }));
    if (updateItems(updates)) haptics.playSuccess();
  };
}
