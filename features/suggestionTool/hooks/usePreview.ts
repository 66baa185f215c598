import { useLayoutEffect } from 'react';

import { useEditorActions, useItems } from '~/features/editor';
import type { PlacedItem } from '~/features/plan';
import { useServices } from '~/hooks/useServices';

/**
 * Draws `previewItems`, which must be memoized, in place of the plan's until the sheet closes. The
 * canvas edits nothing meanwhile, also while there is no preview yet.
 */
export function usePreview(previewItems: PlacedItem[] | undefined): void {
  const items = useItems();
  const { setPreviewItems } = useEditorActions();
  useLayoutEffect(() => {
    setPreviewItems(previewItems ?? items);
  }, [previewItems, items, setPreviewItems]);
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
