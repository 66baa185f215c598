import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { getPolygonPath, SceneText } from '~/features/scene';
import type { SunDay } from '~/features/sun';
import { useFormatter } from '~/hooks/useFormatter';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { useTheme } from '~/hooks/useTheme';
import { formatCompassPoint } from '~/lib/format';
import type { Point } from '~/lib/geometry/point';

import {
  createPanorama,
  getRidgePoints,
  getSunTrackPath,
  toPanoramaPoint,
  toSkylinePoint,
  type Panorama,
} from '../util/panorama';
import { drawSkyline, type Skyline, type SkylinePoint } from '../util/skylineEdits';
import { getHourSamples } from '../util/sunPath';
import { HourMark } from './HourMark';

const gridElevationsDeg = [20, 40, 60];
const cardinalBearingsDeg = [0, 90, 180, 270];
const sideWidthDeg = 45;
const minDragDistancePx = 4;

interface DrawingProps {
  day: SunDay;
  panorama: Panorama;
  skyline: Skyline;
  sideDeg: number;
}

function PanoramaDrawing({ day, panorama, skyline, sideDeg }: DrawingProps) {
  const { colors } = useTheme();
  const { t, formatHour } = useFormatter();
  const { width, height, horizonY } = panorama;
  const getPoint = (bearingDeg: number, elevationDeg: number) =>
    toPanoramaPoint({ bearingDeg, elevationDeg }, panorama);
  const ridgePoints = getRidgePoints(skyline, panorama);
  const sideWidthPx = (width * sideWidthDeg) / 360;
  const risenSamples = day.samples.filter(({ solarPosition }) => solarPosition.elevationDeg > 0);

  return (
    <Svg width={width} height={height}>
      <Rect
        x={getPoint(sideDeg, 0).x - sideWidthPx / 2}
        width={sideWidthPx}
        height={horizonY}
        fill={colors.wind}
        fillOpacity={0.14}
      />
      <Path
        d={gridElevationsDeg
          .map((elevationDeg) => `M28 ${getPoint(0, elevationDeg).y}H${width}`)
          .join('')}
        stroke={colors.wind}
        strokeOpacity={0.18}
      />
      <Path
        d={getSunTrackPath(risenSamples, panorama)}
        fill="none"
        stroke={colors.sun}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {getHourSamples(risenSamples).map(({ time, solarPosition: { azimuthDeg, elevationDeg } }) => (
        <HourMark
          key={time.getTime()}
          {...getPoint(azimuthDeg, elevationDeg)}
          text={formatHour(time)}
        />
      ))}
      <Path
        d={getPolygonPath([...ridgePoints, { x: width, y: height }, { x: 0, y: height }])}
        fill={colors.site}
        fillOpacity={0.88}
      />
      <Path
        d={`M${ridgePoints.map(({ x, y }) => `${x} ${y}`).join('L')}`}
        fill="none"
        stroke={colors.siteEdge}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {ridgePoints.slice(1, -1).map(({ x, y }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={3}
          fill={colors.card}
          stroke={colors.siteEdge}
          strokeWidth={1.5}
        />
      ))}
      {gridElevationsDeg.map((elevationDeg) => (
        <SceneText
          key={elevationDeg}
          x={15}
          y={getPoint(0, elevationDeg).y}
          fontSize={10}
          fill={colors.mutedForeground}
        >
          {`${elevationDeg}°`}
        </SceneText>
      ))}
      {cardinalBearingsDeg.map((bearingDeg) => (
        <SceneText
          key={bearingDeg}
          x={getPoint(bearingDeg, 0).x}
          y={(horizonY + height) / 2 + 1}
          fill={colors.foreground}
        >
          {formatCompassPoint(bearingDeg, t)}
        </SceneText>
      ))}
    </Svg>
  );
}

interface SkylinePanoramaProps {
  day: SunDay;
  /** The bearing of the chosen side. */
  sideDeg: number;
  heightPx: number;
  onChange: (skyline: Skyline) => void;
  onTap: (bearingDeg: number) => void;
}

/** The whole horizon under the day's sun path. A drag redraws the ridge line, and its release stores it. */
export function SkylinePanorama({ day, sideDeg, heightPx, onChange, onTap }: SkylinePanoramaProps) {
  const { size, onLayout } = useLayoutSize();
  const [stroke, setStroke] = useState<SkylinePoint[]>([]);
  const panorama = createPanorama(day, { width: size?.width ?? 1, height: heightPx });
  const skyline = day.site.horizonDeg;

  function extendStroke(position: Point) {
    setStroke((points) => [...points, toSkylinePoint(position, panorama)]);
  }

  /** `position` is added because the last move may not have been rendered yet. */
  function storeStroke(position: Point, isReleased: boolean) {
    if (isReleased) onChange(drawSkyline(skyline, [...stroke, toSkylinePoint(position, panorama)]));
    setStroke([]);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('skyline-drag')
      .runOnJS(true)
      .maxPointers(1)
      .minDistance(minDragDistancePx)
      .onStart(extendStroke)
      .onUpdate(extendStroke)
      .onEnd(storeStroke),
    Gesture.Tap()
      .runOnJS(true)
      .onStart((position) => onTap(toSkylinePoint(position, panorama).bearingDeg)),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="skyline-panorama"
        collapsable={false}
        onLayout={onLayout}
        className="select-none overflow-hidden rounded-field bg-wind-tint"
        style={{ height: heightPx }}
      >
        <View aria-hidden className="pointer-events-none">
          {size && (
            <PanoramaDrawing
              {...{ day, panorama, sideDeg }}
              skyline={drawSkyline(skyline, stroke)}
            />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}
