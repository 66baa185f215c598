import { useMemo } from 'react';
import { Path } from 'react-native-svg';

import { useEditor, useNonDraggedItems, useZoom } from '~/features/editor';
import { getPixelsPerMetre, getPolygonPath, ShadowPath, useShadowPaths } from '~/features/scene';
import { getPlanSun, type SunSample } from '~/features/sun';
import { useTheme } from '~/hooks/useTheme';
import { getFootprintPolygon, type Footprint } from '~/lib/geometry/footprint';

import { useAim } from './aim/AimProvider';

/** In plan metres. */
export function DashedOutlines({ footprints }: { footprints: readonly Footprint[] }) {
  const { colors } = useTheme();
  const pixelM = 1 / getPixelsPerMetre(useZoom());
  return (
    <Path
      d={footprints.map((footprint) => getPolygonPath(getFootprintPolygon(footprint))).join('')}
      fill="none"
      stroke={colors.primary}
      strokeWidth={2 * pixelM}
      strokeDasharray={[6 * pixelM, 4 * pixelM]}
      strokeLinejoin="round"
    />
  );
}

function Shadows({ sun, layer }: { sun: SunSample; layer: 'groundPath' | 'itemPath' }) {
  const items = useNonDraggedItems();
  const northBearing = useEditor((state) => state.details.northBearing);
  const paths = useShadowPaths({ items, solarPosition: sun.solarPosition, northBearing });
  return <ShadowPath path={paths[layer]} />;
}

/** The sun that a previewed aim or layout is drawn in. */
function usePreviewSun(): SunSample | null | undefined {
  const { drawnSun } = useAim();
  const details = useEditor((state) => (state.overlaySheet === 'arrange' ? state.details : null));
  const planSun = useMemo(() => details && getPlanSun(details), [details]);
  return drawnSun ?? planSun;
}

export function PreviewGroundShadows() {
  const sun = usePreviewSun();
  return sun && <Shadows sun={sun} layer="groundPath" />;
}

export function PreviewItemShade() {
  const sun = usePreviewSun();
  return sun && <Shadows sun={sun} layer="itemPath" />;
}

export function AimTargetOutline() {
  const { target } = useAim();
  return target && <DashedOutlines footprints={[target]} />;
}
