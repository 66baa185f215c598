import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';

import { Text } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';
import { cn } from '~/lib/theme/cn';
import { shadeMapColors } from '~/lib/theme/tokens';

import { useSunStep } from '../hooks/useSunStep';
import type { TimeInterval } from '../util/daylight';
import { formatReadout, formatSunIntervals, getDayPercent, getReadout } from '../util/readout';

const shadeColor = shadeMapColors[1];
const sunColor = shadeMapColors[4];

interface TimelineProps {
  daylight: TimeInterval;
  sunIntervals: readonly TimeInterval[];
}

function Timeline({ daylight, sunIntervals }: TimelineProps) {
  return (
    <View className="flex-1" style={{ backgroundColor: shadeColor }}>
      {sunIntervals.map(({ start, end }) => (
        <View
          key={start.getTime()}
          className="absolute inset-y-0"
          style={{
            left: `${getDayPercent(start, daylight)}%`,
            right: `${100 - getDayPercent(end, daylight)}%`,
            backgroundColor: sunColor,
          }}
        />
      ))}
    </View>
  );
}

interface ExposureRowProps {
  name: string;
  daylight: TimeInterval;
  /** Undefined while it is being computed. */
  sunIntervals: readonly TimeInterval[] | undefined;
  /** Sets `left` to the chosen time. */
  cursorStyle: AnimatedStyle<ViewStyle>;
  isSelected: boolean;
  onPress: () => void;
}

/** One item's state at the chosen time, over its sun and shade for the day. */
export function ExposureRow({
  name,
  daylight,
  sunIntervals,
  cursorStyle,
  isSelected,
  onPress,
}: ExposureRowProps) {
  const { t } = useTranslation();
  const currentReadout = getReadout(sunIntervals, useSunStep().time);
  const readout = formatReadout(currentReadout, t);
  return (
    <Pressable
      role="button"
      aria-label={`${name} ${readout}`}
      aria-selected={isSelected}
      accessibilityHint={sunIntervals && formatSunIntervals(sunIntervals, t)}
      onPress={onPress}
      className={cn(
        'min-h-11 justify-center gap-1 px-card py-1 active:opacity-70',
        isSelected && 'bg-accent',
      )}
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="secondary" numberOfLines={1} className="shrink font-bold">
          {name}
        </Text>
        <Text variant="secondary" color="mutedForeground" isTabular className="shrink text-right">
          {readout}
        </Text>
      </View>
      <View className="h-3 justify-center">
        <View className="h-2 overflow-hidden rounded-full bg-muted">
          {sunIntervals && <Timeline daylight={daylight} sunIntervals={sunIntervals} />}
        </View>
        <Animated.View style={[styles.cursor, cursorStyle]}>
          <View className="w-0.5 flex-1 rounded-full bg-foreground" />
        </Animated.View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cursor: { position: 'absolute', top: 0, bottom: 0, marginLeft: -1 },
});
