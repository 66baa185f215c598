import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useAdjustableProps } from '~/hooks/useAdjustableProps';
import { useServices } from '~/hooks/useServices';
import { useTheme } from '~/hooks/useTheme';
import { getDirection, getScreenAngle, roundDegrees } from '~/lib/geometry/angle';
import type { Point } from '~/lib/geometry/point';

const sizePx = 144;
const radiusPx = sizePx / 2;
const dragStepDeg = 5;
const tickStepDeg = 15;

const ticksPath = Array.from({ length: 360 / tickStepDeg }, (_, index) => {
  const { x, y } = getDirection(index * tickStepDeg);
  const outerPx = radiusPx - 6;
  const innerPx = outerPx - (index % 3 === 0 ? 8 : 4);
  return `M${x * innerPx} ${y * innerPx}L${x * outerPx} ${y * outerPx}`;
}).join('');

interface DialProps {
  label: string;
  /** Degrees clockwise from the top. */
  valueDeg: number;
  /** What a screen reader says for `valueDeg`. */
  valueText: string;
  onChange: (valueDeg: number) => void;
  /** SVG that turns with the value, drawn pointing up about (0, 0) within a radius of 66. */
  needle: ReactNode;
  /** SVG that stays fixed, in the same coordinates. */
  face?: ReactNode;
}

/** Sets a direction by dragging or tapping around a circle. */
export function Dial({ label, valueDeg, valueText, onChange, needle, face }: DialProps) {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const adjustableProps = useAdjustableProps(label, valueText, (sign) =>
    onChange(roundDegrees(valueDeg + sign * tickStepDeg)),
  );

  function handleTouch({ x, y }: Point) {
    const angleDeg = getScreenAngle({ x: x - radiusPx, y: y - radiusPx });
    const snappedDeg = roundDegrees(Math.round(angleDeg / dragStepDeg) * dragStepDeg);
    if (snappedDeg === valueDeg) return;
    if (snappedDeg % tickStepDeg === 0) haptics.playTick();
    onChange(snappedDeg);
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(handleTouch)
    .onUpdate(handleTouch);

  return (
    <GestureDetector gesture={gesture}>
      <View {...adjustableProps} collapsable={false} style={{ width: sizePx, height: sizePx }}>
        <Svg
          width={sizePx}
          height={sizePx}
          viewBox={`${-radiusPx} ${-radiusPx} ${sizePx} ${sizePx}`}
        >
          <Circle r={radiusPx - 1} fill={colors.background} stroke={colors.border} />
          <Path
            d={ticksPath}
            stroke={colors.controlBorder}
            strokeWidth={1.5}
            strokeLinecap="round"
          />
          {face}
          <G transform={`rotate(${valueDeg})`}>{needle}</G>
        </Svg>
      </View>
    </GestureDetector>
  );
}
