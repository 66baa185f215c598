import { useMemo } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useSetting } from '~/features/settings';
import type { SolarPosition } from '~/features/sun';
import { formatWind, type Wind } from '~/features/weather';
import { useTheme } from '~/hooks/useTheme';
import { useTranslation } from '~/hooks/useTranslation';
import { formatCompassPoint } from '~/lib/format';
import { getDirection, toScreenAngle } from '~/lib/geometry/angle';
import { uniteBounds, type Bounds } from '~/lib/geometry/bounds';

import {
  centeredMarkerBounds,
  getStreaksPath,
  layOutSunMarker,
  layOutWindMarker,
  markerArrowPath,
} from '../util/markerLayout';
import { markerRadiusPx } from '../util/markerTrack';
import { getCirclePath } from '../util/svgPath';
import { getRectBounds, type ScreenRect } from '../util/viewport';
import { SceneSvg } from './SceneSvg';
import { SceneLabel } from './SceneText';

const sunGlyph = `${getCirclePath({ x: 0, y: 0 }, 3.2)}M0 -8V-6.3M0 8V6.3M-8 0H-6.3M8 0H6.3M-5.7 -5.7L-4.5 -4.5M5.7 5.7L4.5 4.5M5.7 -5.7L4.5 -4.5M-5.7 5.7L-4.5 4.5`;
const windGlyph =
  'M-7.5 -3.2H-0.5C2.6 -3.2 2.4 -8.4 -1.5 -7M-7.5 0H5C9 0 8.6 -5.6 4.6 -4.4M-7.5 3.2H1.5C4.8 3.2 4.6 8.6 0.5 7';

const parentOrigin = { x: 0, y: 0 };

interface MarkerProps {
  northBearing: number;
  /** The visible part of the canvas, in the parent's pixels. */
  area: ScreenRect;
  /** What the marker moves aside for, in the parent's pixels. */
  obstacles?: readonly Bounds[];
}

interface MarkerShapeProps {
  arrowAngleDeg: number;
  color: string;
  glyph: string;
}

/** A disc at the origin, with its arrow. */
function MarkerShape({ arrowAngleDeg, color, glyph }: MarkerShapeProps) {
  const { colors } = useTheme();
  const { x, y } = getDirection(arrowAngleDeg);
  const lineProps = { strokeLinecap: 'round', strokeLinejoin: 'round', fill: 'none' } as const;
  return (
    <>
      <G transform={[-y, x, -x, -y, 0, 0]}>
        <Path {...lineProps} d={markerArrowPath} stroke={colors.card} strokeWidth={6} />
        <Path {...lineProps} d={markerArrowPath} stroke={color} strokeWidth={3} />
      </G>
      <Circle r={markerRadiusPx} fill={color} stroke={colors.card} strokeWidth={2} />
      <Path {...lineProps} d={glyph} stroke={colors.card} strokeWidth={1.5} />
    </>
  );
}

function useSunLabel(azimuthDeg: number): string {
  const { t } = useTranslation();
  const sunDirection = formatCompassPoint(azimuthDeg, t);
  const shadowDirection = formatCompassPoint(azimuthDeg + 180, t);
  // During Play the azimuth changes on every frame, but its compass point rarely does.
  return useMemo(
    () => t('scene.sunMarker', { sunDirection, shadowDirection }),
    [sunDirection, shadowDirection, t],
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
  const label = useSunLabel(solarPosition.azimuthDeg);
  const layout = layOutSunMarker(solarPosition, northBearing, area, obstacles);
  if (!layout) return null;
  // The `Svg` keeps its size while the marker moves, so Android keeps its bitmap during Play.
  return (
    <SceneSvg bounds={centeredMarkerBounds} origin={layout.center} label={label}>
      <MarkerShape arrowAngleDeg={layout.arrowAngleDeg} color={colors.sun} glyph={sunGlyph} />
    </SceneSvg>
  );
}

/** On the upwind side of `area`, pointing downwind. */
export function WindMarker({
  wind,
  ...placement
}: MarkerProps & { wind: Wind; reservedBounds?: readonly Bounds[] }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const text = formatWind(wind, useSetting('windUnit'), t);
  const layout = layOutWindMarker({ fromDeg: wind.fromDeg, text, ...placement });
  const label = t('scene.windMarker', {
    direction: formatCompassPoint(wind.fromDeg + 180, t),
    wind: text,
  });
  return (
    <SceneSvg
      bounds={uniteBounds(layout.bounds, layout.labelBounds)}
      origin={parentOrigin}
      label={label}
    >
      <G transform={[1, 0, 0, 1, layout.center.x, layout.center.y]}>
        <MarkerShape arrowAngleDeg={layout.arrowAngleDeg} color={colors.wind} glyph={windGlyph} />
      </G>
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
    <SceneSvg bounds={getRectBounds(props.area)} origin={parentOrigin}>
      <WindStreaksPath {...props} />
    </SceneSvg>
  );
}
