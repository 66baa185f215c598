import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '~/components/ui';
import { useTheme } from '~/hooks/useTheme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const sizePx = 64;
const strokeWidthPx = 8;
const radiusPx = (sizePx - strokeWidthPx) / 2;
const circumferencePx = 2 * Math.PI * radiusPx;
const circleProps = {
  cx: sizePx / 2,
  cy: sizePx / 2,
  r: radiusPx,
  fill: 'none',
  strokeWidth: strokeWidthPx,
};

/** Decorative. The arc starts at the top and runs clockwise. */
export function ProgressRing({ fraction }: { fraction: number }) {
  const { colors } = useTheme();
  const animatedFraction = useDerivedValue(() => withTiming(fraction));
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumferencePx * (1 - animatedFraction.get()),
  }));
  return (
    <View aria-hidden className="items-center justify-center">
      <Svg width={sizePx} height={sizePx} style={{ transform: [{ rotate: '-90deg' }] }}>
        <Circle {...circleProps} stroke={colors.accent} />
        <AnimatedCircle
          {...circleProps}
          stroke={colors.primary}
          strokeLinecap={fraction > 0 ? 'round' : 'butt'}
          strokeDasharray={[circumferencePx, circumferencePx]}
          animatedProps={arcProps}
        />
      </Svg>
      {fraction === 1 && (
        <View className="absolute">
          <Icon icon={Check} color="primary" size={26} strokeWidth={3} />
        </View>
      )}
    </View>
  );
}
