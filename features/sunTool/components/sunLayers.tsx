import { Circle, Path, Rect } from 'react-native-svg';

import { useEditor } from '~/features/editor';
import { maxCoordinateM } from '~/features/plan';
import {
  DirectionMarker,
  getRectBounds,
  getScreenBoundsAround,
  SceneSvg,
  ShadowPath,
} from '~/features/scene';
import { isSunVisible } from '~/features/sun';
import { useFormatter } from '~/hooks/useFormatter';
import { useTheme } from '~/hooks/useTheme';
import { toScreenAngle } from '~/lib/geometry/angle';
import { clamp, roundTo } from '~/lib/math';

import { useDrawnSun } from '../hooks/useDrawnSun';
import { useSunMarks } from '../hooks/useSunMarks';
import { getSunPathPoint, type SunPathLayout } from '../util/sunPath';
import { HourMark } from './HourMark';

const origin = { xPx: 0, yPx: 0 };
/** The light is neutral from this elevation up. */
const neutralLightDeg = 45;
const maxWarmOpacity = 0.26;
const hiddenSunRadiusPx = 9;
/** Covers the canvas at any pan. */
const wholeGround = {
  x: -4 * maxCoordinateM,
  y: -4 * maxCoordinateM,
  width: 8 * maxCoordinateM,
  height: 8 * maxCoordinateM,
};

/** The ground's shadows, over a tint that warms toward sunrise and sunset. */
export function GroundLight() {
  const { colors } = useTheme();
  const { solarPosition, shadowPaths } = useDrawnSun();
  if (!solarPosition || !isSunVisible(solarPosition)) return null;
  const warmth = clamp(1 - solarPosition.elevationDeg / neutralLightDeg, 0, 1);
  return (
    <>
      <Rect
        testID="warm-light"
        {...wholeGround}
        fill={colors.sun}
        fillOpacity={warmth * maxWarmOpacity}
      />
      <ShadowPath path={shadowPaths.groundPath} />
    </>
  );
}

/** The shade on items, or on everything while the sun is below the skyline. */
export function ItemShade() {
  const { colors } = useTheme();
  const { solarPosition, shadowPaths } = useDrawnSun();
  if (solarPosition && !isSunVisible(solarPosition)) {
    return <Rect testID="skyline-shade" {...wholeGround} fill={colors.shadow} />;
  }
  return <ShadowPath path={shadowPaths.itemPath} />;
}

function SunPath({ dots, hourMarks }: SunPathLayout) {
  const { colors } = useTheme();
  const { formatHour } = useFormatter();
  const area = useEditor((state) => state.visibleArea);
  const getDotsPath = (isVisible: boolean) =>
    dots
      .filter((dot) => dot.isVisible === isVisible)
      .map(({ center }) => `M${roundTo(center.xPx, 1)} ${roundTo(center.yPx, 1)}h0.01`)
      .join('');

  return (
    <SceneSvg bounds={getRectBounds(area)} origin={origin}>
      <Path d={getDotsPath(true)} stroke={colors.sun} strokeWidth={3} strokeLinecap="round" />
      <Path
        d={getDotsPath(false)}
        stroke={colors.controlBorder}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      {hourMarks.map(({ center, time }) => (
        <HourMark key={time.getTime()} x={center.xPx} y={center.yPx} text={formatHour(time)} />
      ))}
    </SceneSvg>
  );
}

/** On the sun's path. Behind the skyline the sun is a plain disc, since it casts no shadow. */
function SunMarker() {
  const { colors } = useTheme();
  const { solarPosition } = useDrawnSun();
  const area = useEditor((state) => state.visibleArea);
  const northBearing = useEditor((state) => state.details.northBearing);
  if (!solarPosition || solarPosition.elevationDeg <= 0) return null;

  const { azimuthDeg } = solarPosition;
  const center = getSunPathPoint(azimuthDeg, northBearing, area);
  if (!isSunVisible(solarPosition)) {
    return (
      <SceneSvg bounds={getScreenBoundsAround(origin, hiddenSunRadiusPx + 2)} origin={center}>
        <Circle
          r={hiddenSunRadiusPx}
          fill={colors.controlBorder}
          stroke={colors.card}
          strokeWidth={2}
        />
      </SceneSvg>
    );
  }
  const arrowAngleDeg = toScreenAngle(azimuthDeg + 180, northBearing);
  return (
    <DirectionMarker source="sun" sourceBearingDeg={azimuthDeg} {...{ center, arrowAngleDeg }} />
  );
}

export function CanvasSunPath() {
  const { sunPath } = useSunMarks();
  if (!sunPath) return null;
  return (
    <>
      <SunPath {...sunPath} />
      <SunMarker />
    </>
  );
}
