import { useLayoutEffect } from 'react';

import { useEditorActions, useItems, type LayoutPreview } from '~/features/editor';
import type { PlacedItem } from '~/features/plan';
import { useServices } from '~/hooks/useServices';
import { useStableValue } from '~/hooks/useStableValue';

/**
 * Draws `preview`, whose fields must be memoized, until the sheet closes. Without `items` it shows
 * the plan's own. The canvas edits nothing meanwhile.
 */
export function usePreview(preview: Partial<LayoutPreview>): void {
  const items = useItems();
  const { setPreview } = useEditorActions();
  const stablePreview = useStableValue({ ...preview, items: preview.items ?? items });
  useLayoutEffect(() => void setPreview(stablePreview), [stablePreview, setPreview]);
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
