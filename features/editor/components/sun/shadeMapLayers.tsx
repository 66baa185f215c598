import { useId } from 'react';
import { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';

import {
  getLabelBounds,
  getPixelsPerMetre,
  getPolygonPath,
  SceneLabel,
  toPixels,
} from '~/features/scene';
import { formatSunMinutes, getShadeBands, type ShadeMap } from '~/features/sun';
import { useTheme } from '~/hooks/useTheme';
import { useTranslation } from '~/hooks/useTranslation';
import { clamp } from '~/lib/math';
import { shadeMapColors } from '~/lib/theme/tokens';

import { useEditor, useZoom } from '../../hooks/useEditor';
import { useShadeMap, useSunReading } from './ShadeMapProvider';

const siteEdgeWidthPx = 2;
const readingOffsetPx = 22;

function ShadeBands({ shadeMap }: { shadeMap: ShadeMap }) {
  return getShadeBands(shadeMap, shadeMapColors.length).map((rings, index) => (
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
  const { result: shadeMap } = useShadeMap();
  const outline = useEditor((state) => state.document.outline);
  const zoom = useZoom();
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
        <ShadeBands shadeMap={shadeMap} />
      </G>
      <Path
        d={outlinePath}
        fill="none"
        stroke={colors.siteEdge}
        strokeWidth={siteEdgeWidthPx / getPixelsPerMetre(zoom)}
        strokeLinejoin="round"
      />
    </>
  );
}

/** A pin with the hours of sun at the tapped point, in screen pixels. */
export function CanvasSunReading() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const reading = useSunReading();
  const viewport = useEditor((state) => state.viewport);
  const visibleWidthPx = useEditor((state) => state.visibleArea.width);
  if (!reading || reading.sunMinutes === null) return null;

  const text = formatSunMinutes(reading.sunMinutes, t);
  const pin = toPixels(reading.point, viewport);
  const halfWidthPx = getLabelBounds(text, { x: 0, y: 0 }).maxX;
  const isInView = pin.x >= 0 && pin.x <= visibleWidthPx;
  const bounds = getLabelBounds(text, {
    x: isInView ? clamp(pin.x, halfWidthPx, visibleWidthPx - halfWidthPx) : pin.x,
    y: pin.y - readingOffsetPx,
  });
  return (
    <>
      <Circle
        cx={pin.x}
        cy={pin.y}
        r={6}
        fill={colors.foreground}
        stroke={colors.card}
        strokeWidth={2.5}
      />
      <SceneLabel
        text={text}
        bounds={bounds}
        color={colors.card}
        backgroundColor={colors.foreground}
      />
    </>
  );
}
