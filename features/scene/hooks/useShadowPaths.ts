import { useMemo } from 'react';

import type { PlacedItem } from '~/features/plan';
import { getSunlight, type SolarPosition } from '~/features/sun';

import { getGroundShadowPath, getItemShadePath, getShadows } from '../util/shadowPaths';

interface ShadowInput {
  items: readonly PlacedItem[];
  /** An item that is not in `items`. When only it changes, the others are not recomputed. */
  draggedItem?: PlacedItem;
  solarPosition: SolarPosition | null | undefined;
  northBearing: number;
}

/**
 * `groundPath` goes under the items and `itemPath` over them, so a change of the sun re-renders no
 * item. Both are empty without a sun above the horizon.
 */
export function useShadowPaths({ items, draggedItem, solarPosition, northBearing }: ShadowInput) {
  const resting = useMemo(() => {
    const sunlight = solarPosition ? getSunlight(solarPosition, northBearing) : null;
    const shadows = getShadows(items, sunlight);
    return {
      sunlight,
      shadows,
      groundPath: getGroundShadowPath(shadows),
      itemPath: getItemShadePath(items, shadows),
    };
  }, [items, solarPosition, northBearing]);
  if (!draggedItem) return { groundPath: resting.groundPath, itemPath: resting.itemPath };

  const draggedShadows = getShadows([draggedItem], resting.sunlight);
  return {
    groundPath: resting.groundPath + getGroundShadowPath(draggedShadows),
    itemPath:
      resting.itemPath +
      getItemShadePath([draggedItem], resting.shadows) +
      getItemShadePath(items, draggedShadows),
  };
}
