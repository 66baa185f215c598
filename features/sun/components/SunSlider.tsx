import { isEqual } from 'date-fns/isEqual';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Polygon, Polyline } from 'react-native-svg';

import { useAdjustableProps } from '~/hooks/useAdjustableProps';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { useTheme } from '~/hooks/useTheme';
import { useTranslation } from '~/hooks/useTranslation';
import type { Point } from '~/lib/geometry/point';

import { useDayPercent } from '../hooks/useDayPercent';
import { useStepGesture } from '../hooks/useStepGesture';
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

/** The track and its thumb at `percent`, 0 to 100. */
function Track({ percent }: { percent: SharedValue<number> }) {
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
  /** One of `day.steps`. */
  time: Date;
  /** What a screen reader says for `time`. */
  valueText: string;
  onChange: (time: Date) => void;
}

/** Chooses one of the day's steps, under a curve of the sun's elevation. */
export function SunSlider({ day, time, valueText, onChange }: SunSliderProps) {
  const { t } = useTranslation();
  const { size, onLayout } = useLayoutSize();
  const percent = useDayPercent(time, day.daylight);
  const gesture = useStepGesture(day, size?.width ?? 0, onChange);
  const adjustableProps = useAdjustableProps(t('sun.slider'), valueText, (sign) => {
    const step = day.steps[day.steps.findIndex((other) => isEqual(other, time)) + sign];
    if (step) onChange(step);
  });

  // The detector is inside, so a new `valueText` does not make it reconfigure the gesture.
  return (
    <View {...adjustableProps} onLayout={onLayout}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={{ height: heightPx }}>
          <View className="pointer-events-none absolute inset-0">
            {size && <ElevationCurve curve={day.elevationCurve} widthPx={size.width} />}
            <Track percent={percent} />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbPosition: { position: 'absolute', bottom: 0, marginLeft: -thumbSizePx / 2 },
});
