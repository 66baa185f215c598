import { memo } from 'react';
import { Path } from 'react-native-svg';

import type { PlacedItem } from '~/features/plan';
import { getSunlight, type SolarPosition } from '~/features/sun';
import { useTheme } from '~/hooks/useTheme';

import { getGroundShadowPath, getItemShadePolygons } from '../util/shadowPaths';
import { getPolygonPath } from '../util/svgPath';

interface ShadowLayerProps {
  items: readonly PlacedItem[];
  solarPosition: SolarPosition;
  northBearing: number;
}

function ShadowPath({ path }: { path: string }) {
  const { colors } = useTheme();
  return path ? <Path d={path} fill={colors.shadow} fillRule="nonzero" /> : null;
}

/** Goes under `ItemsLayer`. */
export const GroundShadowLayer = memo(function GroundShadowLayer({
  items,
  solarPosition,
  northBearing,
}: ShadowLayerProps) {
  const sunlight = getSunlight(solarPosition, northBearing);
  return sunlight && <ShadowPath path={getGroundShadowPath(items, sunlight)} />;
});

/** Goes over `ItemsLayer`, so a change of the sun re-renders no item. */
export const ItemShadeLayer = memo(function ItemShadeLayer({
  items,
  solarPosition,
  northBearing,
}: ShadowLayerProps) {
  const sunlight = getSunlight(solarPosition, northBearing);
  return (
    sunlight && (
      <ShadowPath path={getItemShadePolygons(items, sunlight).map(getPolygonPath).join('')} />
    )
  );
});
