import { useMemo } from 'react';

import { getMarkerObstacles } from '~/features/scene';
import { useTranslation } from '~/hooks/useTranslation';
import type { Bounds } from '~/lib/geometry/bounds';
import { getItemName } from '~/lib/items/itemName';

import { getControlBounds } from '../util/controlBounds';
import { getSelectionBounds } from '../util/itemNotes';
import { getCanvasView, getSelectedItem } from '../util/selectors';
import { useEditor } from './useEditor';

interface MarkerObstacles {
  /** Everything that a marker moves aside for. */
  obstacles: Bounds[];
  /** The obstacles that are drawn over a marker. */
  controlBounds: Bounds[];
}

/**
 * In screen pixels, and null unless `isEnabled`. They follow the committed items and the resting
 * viewport, so no frame of a gesture computes them.
 */
export function useMarkerObstacles(isEnabled: boolean): MarkerObstacles | null {
  const { t } = useTranslation();
  const view = useEditor((state) => (isEnabled ? getCanvasView(state) : null));
  const selectedItem = useEditor((state) => (isEnabled ? getSelectedItem(state) : undefined));
  const isFitted = useEditor((state) => isEnabled && state.isFitted);
  // The costly part, which a change of selection leaves as it is.
  const itemBounds = useMemo(
    () =>
      view
        ? getMarkerObstacles(view.document.items, view.viewport, (item) => getItemName(item, t))
        : [],
    [view, t],
  );
  if (!view) return null;

  const controlBounds = getControlBounds(view, isFitted);
  const selectionBounds = selectedItem ? getSelectionBounds(selectedItem, view, t) : [];
  return { obstacles: [...itemBounds, ...selectionBounds, ...controlBounds], controlBounds };
}
