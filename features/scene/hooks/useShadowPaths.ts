import { useMemo } from 'react';

import type { PlacedItem } from '~/features/plan';
import { getSunlight, type SolarPosition } from '~/features/sun';

import {
  castItemShadows,
  getGroundShadowPolygons,
  getItemShadePolygons,
  getShadowPath,
} from '../util/shadowPaths';

interface ShadowInput {
  items: readonly PlacedItem[];
  /** An item that is not in `items`. When only it changes, the others are not recomputed. */
  draggedItem?: PlacedItem;
  solarPosition: SolarPosition | null | undefined;
  northBearing: number;
}

/**
 * `groundPath` goes under the items and `itemPath` over them, so a change of the sun re-renders no
 * item. Both are empty without a sun above the skyline.
 */
export function useShadowPaths({ items, draggedItem, solarPosition, northBearing }: ShadowInput) {
  const nonDragged = useMemo(() => {
    const sunlight = solarPosition ? getSunlight(solarPosition, northBearing) : null;
    const field = castItemShadows(items, sunlight);
    return {
      field,
      groundPath: getShadowPath(getGroundShadowPolygons(items, sunlight)),
      itemPath: getShadowPath(getItemShadePolygons(items, field)),
    };
  }, [items, solarPosition, northBearing]);
  const { field, groundPath, itemPath } = nonDragged;
  if (!draggedItem) return { groundPath, itemPath };

  const draggedField = castItemShadows([draggedItem], field.sunlight);
  return {
    groundPath: groundPath + getShadowPath(getGroundShadowPolygons([draggedItem], field.sunlight)),
    itemPath:
      itemPath +
      getShadowPath(getItemShadePolygons([draggedItem], field)) +
      getShadowPath(getItemShadePolygons(items, draggedField)),
  };
}
