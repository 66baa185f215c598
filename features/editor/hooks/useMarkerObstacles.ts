import { getMarkerObstacles } from '~/features/scene';
import { useTranslation } from '~/hooks/useTranslation';
import type { Bounds } from '~/lib/geometry/bounds';
import { getItemName } from '~/lib/items/itemName';

import { useEditor } from './useEditor';

/**
 * In screen pixels, and undefined unless `isEnabled`. They follow the committed items and the
 * resting viewport, so no frame of a gesture computes them.
 */
export function useMarkerObstacles(isEnabled: boolean): Bounds[] | undefined {
  const { t } = useTranslation();
  const items = useEditor((state) => (isEnabled ? state.document.items : null));
  const viewport = useEditor((state) => (isEnabled ? state.viewport : null));
  if (!items || !viewport) return undefined;
  return getMarkerObstacles(items, viewport, (item) => getItemName(item, t));
}
