import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '~/components/ui';
import { useEditor, useEditorActions } from '~/features/editor';
import { ItemPreview, NumberBadge } from '~/features/scene';
import {
  formatReadout,
  formatSunIntervals,
  getDayPercent,
  getReadout,
  type SunDay,
  type TimeInterval,
} from '~/features/sun';
import { useFormatter } from '~/hooks/useFormatter';
import { cn } from '~/lib/theme/cn';
import { shadeMapColors } from '~/lib/theme/tokens';

import { useShownStep, useSunDay } from '../hooks/useSunDay';
import type { ReadoutRow } from '../util/readoutRows';

const shadeColor = shadeMapColors[1];
const sunColor = shadeMapColors[4];
const badgeSizePx = 20;

interface TimelineProps {
  day: SunDay;
  /** Undefined while it is being computed. */
  sunIntervals: readonly TimeInterval[] | undefined;
}

/** Sun and shade on the slider's scale, with a cursor at the drawn time. */
function Timeline({ day: { daylight, samples }, sunIntervals }: TimelineProps) {
  // The minutes between sunrise and the first sunlit sample are not shade.
  const firstSunTime =
    samples.find(({ solarPosition }) => solarPosition.elevationDeg > 0)?.time ?? daylight.start;
  const { dayPercent } = useSunDay();
  const cursorStyle = useAnimatedStyle(() => ({ left: `${dayPercent.get()}%` }));
  return (
    <View className="h-3 justify-center">
      <View className="h-2 overflow-hidden rounded-full bg-muted">
        {sunIntervals && <View className="flex-1" style={{ backgroundColor: shadeColor }} />}
        {sunIntervals?.map(({ start, end }) => (
          <View
            key={start.getTime()}
            className="absolute inset-y-0"
            style={{
              left: `${start > firstSunTime ? getDayPercent(start, daylight) : 0}%`,
              right: `${100 - getDayPercent(end, daylight)}%`,
              backgroundColor: sunColor,
            }}
          />
        ))}
      </View>
      <Animated.View style={[styles.cursor, cursorStyle]}>
        <View className="w-0.5 flex-1 rounded-full bg-foreground" />
      </Animated.View>
    </View>
  );
}

type ExposureRowProps = ReadoutRow & TimelineProps;

/** One item's state at the shown time, over its sun and shade for the day. A press selects it. */
export function ExposureRow({ item, household, name, day, sunIntervals }: ExposureRowProps) {
  const formatter = useFormatter();
  const { selectItem } = useEditorActions();
  const isSelected = useEditor((state) => state.selectedItemId === item.id);
  const readout = useShownStep(day, (step) => getReadout(sunIntervals, step, day.daylight));
  const readoutText = formatReadout(readout, day.coordinates, formatter);
  const hasCampTime = formatter.formatCampTime(day.daylight.solarNoon, day.coordinates) !== null;
  return (
    <Pressable
      role="button"
      aria-label={`${name} ${readoutText}`}
      aria-selected={isSelected}
      accessibilityHint={sunIntervals && formatSunIntervals(sunIntervals, formatter)}
      onPress={() => selectItem(isSelected ? null : item.id)}
      className={cn(
        'min-h-11 justify-center gap-0.5 px-card py-1 active:opacity-70',
        isSelected && 'bg-accent',
      )}
    >
      <View className="flex-row items-center gap-x-2">
        {household ? (
          <NumberBadge
            number={household.number}
            householdColor={household.color}
            sizePx={badgeSizePx}
          />
        ) : (
          <ItemPreview template={item} sizePx={badgeSizePx} />
        )}
        <Text variant="secondary" numberOfLines={1} className="min-w-[30%] flex-1 font-bold">
          {name}
        </Text>
        <Text
          variant={hasCampTime ? 'caption' : 'secondary'}
          color="mutedForeground"
          isTabular
          className="shrink text-right"
        >
          {readoutText}
        </Text>
      </View>
      <Timeline day={day} sunIntervals={sunIntervals} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cursor: { position: 'absolute', top: 0, bottom: 0, marginLeft: -1 },
});
