import { memo, useMemo } from 'react';
import { Path } from 'react-native-svg';

import type { PlacedItem } from '~/features/plan';
import { getSunlight, type SolarPosition } from '~/features/sun';
import { useTheme } from '~/hooks/useTheme';

import { getGroundShadowPath, getItemShadePath, getShadows } from '../util/shadowPaths';

interface ShadowLayerProps {
  items: readonly PlacedItem[];
  /** An item that is not in `items`. When only it changes, the others are not recomputed. */
  draggedItem?: PlacedItem | null;
  solarPosition: SolarPosition;
  northBearing: number;
}

function useShadows({ items, draggedItem, solarPosition, northBearing }: ShadowLayerProps) {
  const sunlight = useMemo(
    () => getSunlight(solarPosition, northBearing),
    [solarPosition, northBearing],
  );
  const shadows = useMemo(() => getShadows(items, sunlight), [items, sunlight]);
  const draggedItems = draggedItem ? [draggedItem] : [];
  return { shadows, draggedItems, draggedShadows: getShadows(draggedItems, sunlight) };
}

function ShadowPath({ path }: { path: string }) {
  const { colors } = useTheme();
  return path ? <Path d={path} fill={colors.shadow} fillRule="nonzero" /> : null;
}

/** Goes under `ItemsLayer`. */
export const GroundShadowLayer = memo(function GroundShadowLayer(props: ShadowLayerProps) {
  const { shadows, draggedShadows } = useShadows(props);
  const staticPath = useMemo(() => getGroundShadowPath(shadows), [shadows]);
  return <ShadowPath path={staticPath + getGroundShadowPath(draggedShadows)} />;
});

/** Goes over `ItemsLayer`, so a change of the sun re-renders no item. */
export const ItemShadeLayer = memo(function ItemShadeLayer(props: ShadowLayerProps) {
  const { items } = props;
  const { shadows, draggedItems, draggedShadows } = useShadows(props);
  const staticPath = useMemo(() => getItemShadePath(items, shadows), [items, shadows]);
  const draggedPath =
    getItemShadePath(draggedItems, shadows) + getItemShadePath(items, draggedShadows);
  return <ShadowPath path={staticPath + draggedPath} />;
});
