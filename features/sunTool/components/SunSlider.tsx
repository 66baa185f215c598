import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Polygon, Polyline } from 'react-native-svg';

import { compactFontScale, Text } from '~/components/ui';
import {
  formatSolarPosition,
  getDayPercent,
  getSunSample,
  isSunVisible,
  type SolarPosition,
  type SunDay,
} from '~/features/sun';
import { useAdjustableProps } from '~/hooks/useAdjustableProps';
import { useFormatter } from '~/hooks/useFormatter';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { useTheme } from '~/hooks/useTheme';
import { toRadians } from '~/lib/geometry/angle';
import { clamp } from '~/lib/math';

import { useStepGesture } from '../hooks/useStepGesture';
import { useShownStep, useSunDay } from '../hooks/useSunDay';
import { formatSkylineEffect } from '../util/skylineText';

const heightPx = 62;
const thumbSizePx = 24;
const trackHeightPx = 4;
const trackCenterPx = heightPx - thumbSizePx / 2;
const curveTopPx = 3;
/** Keeps the curve clear of `RidgeLabels`. */
const labelledCurveTopPx = 14;
/** The curve of a sun that stays below this elevation is drawn flatter. */
const minCurveRangeDeg = 30;

/**
 * The sun's elevation over the day, behind the skyline in the sun's direction. Heights are sines,
 * which keeps the curve of a sun that passes overhead an arc.
 */
function ElevationChart({ day, widthPx }: { day: SunDay; widthPx: number }) {
  const { colors } = useTheme();
  const { daylight, coordinates, site } = day;
  const samples = [
    getSunSample(daylight.start, coordinates, site.horizonDeg),
    ...day.samples,
    getSunSample(daylight.end, coordinates, site.horizonDeg),
  ];
  const rangeDeg = Math.max(
    minCurveRangeDeg,
    ...samples.map(({ solarPosition }) => solarPosition.elevationDeg),
  );
  const topPx = day.skylineEffect.kind === 'shortenedDay' ? labelledCurveTopPx : curveTopPx;

  function getPoints(getAngleDeg: (solarPosition: SolarPosition) => number): string {
    return samples
      .map(({ time, solarPosition }) => {
        const fraction =
          Math.sin(toRadians(getAngleDeg(solarPosition))) / Math.sin(toRadians(rangeDeg));
        const risePx = clamp(fraction, 0, 1) * (trackCenterPx - topPx);
        return `${(widthPx * getDayPercent(time, daylight)) / 100},${trackCenterPx - risePx}`;
      })
      .join(' ');
  }

  const sunPoints = getPoints(({ elevationDeg }) => elevationDeg);
  const basePoints = `${widthPx},${trackCenterPx} 0,${trackCenterPx}`;
  return (
    <Svg width={widthPx} height={trackCenterPx}>
      <Polygon points={`${sunPoints} ${basePoints}`} fill={colors.sun} fillOpacity={0.2} />
      <Polyline
        points={sunPoints}
        fill="none"
        stroke={colors.sun}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {site.horizonDeg && (
        <Polygon
          points={`${getPoints(({ horizonDeg = 0 }) => horizonDeg)} ${basePoints}`}
          fill={colors.controlBorder}
        />
      )}
    </Svg>
  );
}

function Track() {
  const { dayPercent } = useSunDay();
  const thumbStyle = useAnimatedStyle(() => ({ left: `${dayPercent.get()}%` }));
  return (
    <>
      <View
        className="absolute inset-x-0 rounded-full bg-sun"
        style={{ top: trackCenterPx - trackHeightPx / 2, height: trackHeightPx }}
      />
      <Animated.View style={[styles.thumbPosition, thumbStyle]}>
        <View
          className="rounded-full border-4 border-sun bg-card"
          style={{ width: thumbSizePx, height: thumbSizePx }}
        />
      </Animated.View>
    </>
  );
}

function RidgeLabel({ event, time }: { event: 'ridgeUntil' | 'ridgeFrom'; time?: Date }) {
  const { t, formatTime } = useFormatter();
  if (!time) return <View />;
  return (
    <View className="rounded-full bg-card">
      <Text variant="caption" color="mutedForeground" maxFontSizeMultiplier={compactFontScale}>
        {t(`sun.skylineEffect.${event}`, { time: formatTime(time) })}
      </Text>
    </View>
  );
}

/** When the sun clears and leaves the ridge, in the chart's upper corners. */
function RidgeLabels({ day }: { day: SunDay }) {
  const formatter = useFormatter();
  const { skylineEffect } = day;
  if (skylineEffect.kind !== 'shortenedDay') return null;
  return (
    <View
      accessible
      aria-label={formatSkylineEffect(day, formatter)}
      className="pointer-events-none absolute inset-x-0 top-0 flex-row justify-between"
    >
      <RidgeLabel event="ridgeUntil" time={skylineEffect.clearTime} />
      <RidgeLabel event="ridgeFrom" time={skylineEffect.leaveTime} />
    </View>
  );
}

/** The slider as a screen reader sees it. */
function AdjustableView({ day, ...viewProps }: { day: SunDay } & ViewProps) {
  const { t, formatSiteTime } = useFormatter();
  const { storeSunTime } = useSunDay();
  const timeMs = useShownStep(day, (step) => step.getTime());
  const { time, solarPosition } = getSunSample(
    new Date(timeMs),
    day.coordinates,
    day.site.horizonDeg,
  );
  const isBehindRidge = solarPosition.elevationDeg > 0 && !isSunVisible(solarPosition);
  const valueText = [
    formatSiteTime(time, day.coordinates),
    formatSolarPosition(solarPosition, t),
    ...(isBehindRidge ? [t('sun.behindRidge')] : []),
  ].join(', ');
  const adjustableProps = useAdjustableProps(t('sun.slider'), valueText, (sign) => {
    const step = day.steps[day.steps.findIndex((other) => other.getTime() === timeMs) + sign];
    if (step) storeSunTime(step, day.daylight);
  });
  return <View {...adjustableProps} {...viewProps} />;
}

/** Chooses one of the day's steps. */
export function SunSlider({ day }: { day: SunDay }) {
  const { size, onLayout } = useLayoutSize();
  const gesture = useStepGesture(day, size?.width ?? 0);
  return (
    <View className="mt-1">
      <AdjustableView day={day} onLayout={onLayout}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={{ height: heightPx }}>
            <View className="pointer-events-none absolute inset-0">
              {size && <ElevationChart day={day} widthPx={size.width} />}
              <Track />
            </View>
          </View>
        </GestureDetector>
      </AdjustableView>
      <RidgeLabels day={day} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbPosition: { position: 'absolute', bottom: 0, marginLeft: -thumbSizePx / 2 },
});
