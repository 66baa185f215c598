import { useId } from 'react';
import { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';

import { useEditor } from '~/features/editor';
import { getPolygonPath, OverlayLayer, usePixelSize } from '~/features/scene';
import type { ShadeBand } from '~/features/sun';
import { useTheme } from '~/hooks/useTheme';
import { shadeMapColors } from '~/lib/theme/tokens';

import { pinRadiusPx, useShadeMap } from '../hooks/useShadeMap';

const siteEdgeWidthPx = 2;

function ShadeBands({ bands }: { bands: ShadeBand[] }) {
  return bands.map((rings, index) => (
    <Path
      key={index}
      d={rings.map(getPolygonPath).join('')}
      fill={shadeMapColors[index]}
      fillRule="evenodd"
    />
  ));
}

export function CanvasShadeMap() {
  const { colors } = useTheme();
  const { shadeMap } = useShadeMap();
  const outline = useEditor((state) => state.document.outline);
  const pixelM = usePixelSize();
  const clipId = useId();
  if (!shadeMap) return null;

  const outlinePath = getPolygonPath(outline);
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={outlinePath} />
        </ClipPath>
      </Defs>
      <G testID="shade-map" clipPath={`url(#${clipId})`}>
        <ShadeBands bands={shadeMap.bands} />
      </G>
      <Path
        d={outlinePath}
        fill="none"
        stroke={colors.siteEdge}
        strokeWidth={siteEdgeWidthPx * pixelM}
        strokeLinejoin="round"
      />
    </>
  );
}

/** A pin with the hours of sun at the tapped point. */
export function CanvasSunReading() {
  const { colors } = useTheme();
  const { pin } = useShadeMap();
  const pixelM = usePixelSize();
  if (!pin) return null;

  return (
    <>
      <Circle
        cx={pin.center.x}
        cy={pin.center.y}
        r={pinRadiusPx * pixelM}
        fill={colors.foreground}
        stroke={colors.card}
        strokeWidth={2.5 * pixelM}
      />
      <OverlayLayer marks={pin.marks} />
    </>
  );
}
