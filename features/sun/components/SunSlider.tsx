import { closestTo } from 'date-fns/closestTo';
import { isEqual } from 'date-fns/isEqual';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Polygon, Polyline } from 'react-native-svg';

import { useAdjustableProps } from '~/hooks/useAdjustableProps';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { useServices } from '~/hooks/useServices';
import { useTheme } from '~/hooks/useTheme';
import { useTranslation } from '~/hooks/useTranslation';
import type { Point } from '~/lib/geometry/point';

import { getDayPercent } from '../util/readout';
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
  const { haptics } = useServices();
  const { size, onLayout } = useLayoutSize();
  const { daylight, steps } = day;
  const stepIndex = steps.findIndex((step) => isEqual(step, time));
  const percent = getDayPercent(time, daylight);

  function handleTouch({ x }: Point) {
    if (!size) return;
    const startMs = daylight.start.getTime();
    const step = closestTo(startMs + (daylight.end.getTime() - startMs) * (x / size.width), steps);
    if (!step || isEqual(step, time)) return;
    if (step.getMinutes() === 0) haptics.playTick();
    onChange(step);
  }

  const adjustableProps = useAdjustableProps(t('sun.slider'), valueText, (sign) => {
    const step = steps[stepIndex + sign];
    if (step) onChange(step);
  });

  const gesture = Gesture.Pan()
    .withTestId('sun-slider')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(handleTouch)
    .onUpdate(handleTouch);

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...adjustableProps}
        onLayout={onLayout}
        collapsable={false}
        style={{ height: heightPx }}
      >
        <View className="pointer-events-none absolute inset-0">
          {size && <ElevationCurve curve={day.elevationCurve} widthPx={size.width} />}
          <View
            className="absolute inset-x-0 overflow-hidden rounded-full bg-border"
            style={{ top: trackCenterPx - trackHeightPx / 2, height: trackHeightPx }}
          >
            <View className="h-full bg-sun" style={{ width: `${percent}%` }} />
          </View>
          <View
            className="absolute bottom-0 rounded-full border-4 border-sun bg-card"
            style={{
              left: `${percent}%`,
              marginLeft: -thumbSizePx / 2,
              width: thumbSizePx,
              height: thumbSizePx,
            }}
          />
        </View>
      </View>
    </GestureDetector>
  );
}
