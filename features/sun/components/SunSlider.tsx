import { isEqual } from 'date-fns/isEqual';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Polygon, Polyline } from 'react-native-svg';

import { useAdjustableProps } from '~/hooks/useAdjustableProps';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { useTheme } from '~/hooks/useTheme';
import { useTranslation } from '~/hooks/useTranslation';
import type { Point } from '~/lib/geometry/point';

import { useStepGesture } from '../hooks/useStepGesture';
import { useDayPercent, useSunStep } from '../hooks/useSunStep';
import type { SunDay } from '../util/sunDay';

const heightPx = 56;
const thumbSizePx = 26;
const trackHeightPx = 6;
const trackCenterPx = heightPx - thumbSizePx / 2;
const curveTopPx = 4;

function ElevationCurve({ curve, widthPx }: { curve: readonly Point[]; widthPx: number }) {
  const { colors } = useTheme();
  const points = curve
    .map(({ x, y }) => `${x * widthPx},${trackCenterPx - y * (trackCenterPx - curveTopPx)}`)
    .join(' ');
  return (
    <Svg width={widthPx} height={trackCenterPx}>
      <Polygon
        points={`0,${trackCenterPx} ${points} ${widthPx},${trackCenterPx}`}
        fill={colors.sun}
        fillOpacity={0.18}
      />
      <Polyline
        points={points}
        fill="none"
        stroke={colors.sun}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** The track and its thumb. */
function Track() {
  const percent = useDayPercent();
  const fillStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));
  const thumbStyle = useAnimatedStyle(() => ({ left: `${percent.get()}%` }));
  return (
    <>
      <View
        className="absolute inset-x-0 overflow-hidden rounded-full bg-border"
        style={{ top: trackCenterPx - trackHeightPx / 2, height: trackHeightPx }}
      >
        <Animated.View style={fillStyle}>
          <View className="bg-sun" style={{ height: trackHeightPx }} />
        </Animated.View>
      </View>
      <Animated.View style={[styles.thumbPosition, thumbStyle]}>
        <View
          className="rounded-full border-4 border-sun bg-card"
          style={{ width: thumbSizePx, height: thumbSizePx }}
        />
      </Animated.View>
    </>
  );
}

interface SunSliderProps {
  day: SunDay;
  onChange: (time: Date) => void;
}

/** The slider as a screen reader sees it. */
function AdjustableView({ day, onChange, ...viewProps }: SunSliderProps & ViewProps) {
  const { t } = useTranslation();
  const { time, texts } = useSunStep();
  const adjustableProps = useAdjustableProps(t('sun.slider'), texts.sliderValue, (sign) => {
    const step = day.steps[day.steps.findIndex((other) => isEqual(other, time)) + sign];
    if (step) onChange(step);
  });
  return <View {...adjustableProps} {...viewProps} />;
}

/** Chooses one of the day's steps, under a curve of the sun's elevation. */
export function SunSlider({ day, onChange }: SunSliderProps) {
  const { size, onLayout } = useLayoutSize();
  const gesture = useStepGesture(day, size?.width ?? 0, onChange);
  return (
    <AdjustableView day={day} onChange={onChange} onLayout={onLayout}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={{ height: heightPx }}>
          <View className="pointer-events-none absolute inset-0">
            {size && <ElevationCurve curve={day.elevationCurve} widthPx={size.width} />}
            <Track />
          </View>
        </View>
      </GestureDetector>
    </AdjustableView>
  );
}

const styles = StyleSheet.create({
  thumbPosition: { position: 'absolute', bottom: 0, marginLeft: -thumbSizePx / 2 },
});
