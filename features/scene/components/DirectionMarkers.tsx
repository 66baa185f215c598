import { Circle, G, Path } from 'react-native-svg';

import { useSetting } from '~/features/settings';
import type { SolarPosition } from '~/features/sun';
import { formatWind, type Wind } from '~/features/weather';
import { useTheme } from '~/hooks/useTheme';
import { useTranslation } from '~/hooks/useTranslation';
import { formatCompassPoint } from '~/lib/format';
import { toScreenAngle } from '~/lib/geometry/angle';
import type { Bounds } from '~/lib/geometry/bounds';

import { uniteBounds } from '../util/bounds';
import {
  getStreaksPath,
  layOutSunMarker,
  layOutWindMarker,
  markerRadiusPx,
  type MarkerLayout,
} from '../util/markerLayout';
import { getCirclePath } from '../util/svgPath';
import { getRectBounds, type ScreenRect } from '../util/viewport';
import { SceneSvg } from './SceneSvg';
import { SceneLabel } from './SceneText';

const sunGlyph = `${getCirclePath({ x: 0, y: 0 }, 3.2)}M0 -8V-6.3M0 8V6.3M-8 0H-6.3M8 0H6.3M-5.7 -5.7L-4.5 -4.5M5.7 5.7L4.5 4.5M5.7 -5.7L4.5 -4.5M-5.7 5.7L-4.5 4.5`;
const windGlyph =
  'M-7.5 -3.2H-0.5C2.6 -3.2 2.4 -8.4 -1.5 -7M-7.5 0H5C9 0 8.6 -5.6 4.6 -4.4M-7.5 3.2H1.5C4.8 3.2 4.6 8.6 0.5 7';

interface MarkerProps {
  northBearing: number;
  /** The visible part of the canvas, in the parent's pixels. */
  area: ScreenRect;
  /** What the marker moves aside for, in the parent's pixels. */
  obstacles?: readonly Bounds[];
}

function MarkerShape({
  layout,
  color,
  glyph,
}: {
  layout: MarkerLayout;
  color: string;
  glyph: string;
}) {
  const { colors } = useTheme();
  const { center, arrowPath } = layout;
  return (
    <G fill="none" stroke={colors.card} strokeLinecap="round" strokeLinejoin="round">
      <Path d={arrowPath} strokeWidth={6} />
      <Path d={arrowPath} stroke={color} strokeWidth={3} />
      <G transform={`translate(${center.x} ${center.y})`}>
        <Circle r={markerRadiusPx} fill={color} strokeWidth={2} />
        <Path d={glyph} strokeWidth={1.5} />
      </G>
    </G>
  );
}

/** On the sun's side of `area`, with an arrow along the light. Absent below the horizon. */
export function SunMarker({
  solarPosition,
  northBearing,
  area,
  obstacles,
}: MarkerProps & { solarPosition: SolarPosition }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const layout = layOutSunMarker(solarPosition, northBearing, area, obstacles);
  if (!layout) return null;
  const label = t('scene.sunMarker', {
    sunDirection: formatCompassPoint(solarPosition.azimuthDeg, t),
    shadowDirection: formatCompassPoint(solarPosition.azimuthDeg + 180, t),
  });
  return (
    <SceneSvg bounds={layout.bounds} isAbsolute label={label}>
      <MarkerShape layout={layout} color={colors.sun} glyph={sunGlyph} />
    </SceneSvg>
  );
}

/** On the upwind side of `area`, pointing downwind. */
export function WindMarker({
  wind,
  ...placement
}: MarkerProps & { wind: Wind; sunMarkerBounds?: Bounds }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const text = formatWind(wind, useSetting('windUnit'), t);
  const layout = layOutWindMarker({ fromDeg: wind.fromDeg, text, ...placement });
  const label = t('scene.windMarker', {
    direction: formatCompassPoint(wind.fromDeg + 180, t),
    wind: text,
  });
  return (
    <SceneSvg bounds={uniteBounds(layout.bounds, layout.labelBounds)} isAbsolute label={label}>
      <MarkerShape layout={layout} color={colors.wind} glyph={windGlyph} />
      <SceneLabel
        text={text}
        bounds={layout.labelBounds}
        color={colors.card}
        backgroundColor={colors.wind}
      />
    </SceneSvg>
  );
}

/** Faint downwind arrows across `area`, for an `Svg` in screen pixels. */
export function WindStreaksPath({ wind, northBearing, area }: MarkerProps & { wind: Wind }) {
  const { colors } = useTheme();
  return (
    <Path
      d={getStreaksPath(toScreenAngle(wind.fromDeg, northBearing), area)}
      fill="none"
      stroke={colors.wind}
      strokeOpacity={0.3}
      strokeWidth={1.25}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function WindStreaks(props: MarkerProps & { wind: Wind }) {
  return (
    <SceneSvg bounds={getRectBounds(props.area)} isAbsolute>
      <WindStreaksPath {...props} />
    </SceneSvg>
  );
}
