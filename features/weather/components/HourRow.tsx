import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { compactFontScale, Icon, Text } from '~/components/ui';
import { hasRainWarning, hasWindWarning } from '~/features/layoutCheck';
import type { Plan } from '~/features/plan';
import { useFormatter } from '~/hooks/useFormatter';
import { getCoordinates } from '~/lib/coordinates';
import { formatCompassPoint } from '~/lib/format';
import { toScreenAngle } from '~/lib/geometry/angle';
import { clamp } from '~/lib/math';
import { cn } from '~/lib/theme/cn';
import type { Hour } from '~/services';

import { getHourWind, type HourTense } from '../util/forecastHours';
import { formatHourTime, formatRain, formatWind } from '../util/formatWeather';
import { parseSymbol } from '../util/parseSymbol';
import type { StayPlan } from '../util/stayForecast';
import { ConditionIcon } from './ConditionIcon';

export const hourRowHeightPx = 44;

/** Leaves out the plan's wind, so that a turn of the dial renders no row. */
export type ForecastSite = StayPlan & Pick<Plan, 'northBearing'>;

/** The window width that a row fills at a font scale of 1. */
const minWindowWidthPx = 320;

interface HourRowProps {
  hour: Hour;
  plan: ForecastSite;
  tense: HourTense;
  isSelected: boolean;
  onSelect: (hour: Hour) => void;
}

export function HourRow({ hour, plan, tense, isSelected, onSelect }: HourRowProps) {
  const formatter = useFormatter();
  const { t, formatTime, formatTemperature } = formatter;
  const { width } = useWindowDimensions();
  const cellProps = {
    isTabular: true,
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: clamp(width / minWindowWidthPx, 1, compactFontScale),
  };
  const time = new Date(hour.time);
  const campTime = formatter.formatCampTime(time, getCoordinates(plan));
  const tenseText = tense === 'future' ? null : t(`weather.hours.${tense}`);
  const caption = campTime ?? tenseText;
  const hasDayPeriod = formatTime(time).length > 'HH:mm'.length;
  const variant = hasDayPeriod ? 'secondary' : 'body';
  const isPast = tense === 'past';
  const isWindy = !isPast && hasWindWarning(hour.windSpeedMs);
  const isRainy = !isPast && hasRainWarning(hour.rainMm);
  const color = isPast ? 'mutedForeground' : 'foreground';
  const label = t('weather.hours.row', {
    // The arrival day's hours need no date under its heading.
    time: formatHourTime(hour.time, { ...plan, nightCount: 0 }, formatter),
    condition: t(`weather.conditions.${parseSymbol(hour.symbol).condition}`),
    temperature: formatTemperature(hour.tempC),
    wind: formatWind(getHourWind(hour), formatter),
    rain: formatRain(hour.rainMm),
  });
  // In the canvas's frame, so the arrow is parallel to the one that a tap draws there.
  const arrowAngleDeg = toScreenAngle(hour.windFromDeg, plan.northBearing);

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={tenseText ? `${label}, ${tenseText}` : label}
      disabled={isPast}
      onPress={() => onSelect(hour)}
      style={{ height: hourRowHeightPx }}
      className={cn(
        'mx-card flex-row items-center rounded-field border border-card px-2 active:opacity-60',
        isSelected && 'bg-accent',
        tense === 'present' && 'border-border',
      )}
    >
      <View className={hasDayPeriod ? 'flex-[27]' : 'flex-[20]'}>
        <Text {...cellProps} variant={variant} color={color} className="font-bold">
          {formatTime(time)}
        </Text>
        {caption ? (
          <Text
            {...cellProps}
            variant="caption"
            color={tense === 'present' ? 'primary' : 'mutedForeground'}
          >
            {caption}
          </Text>
        ) : null}
      </View>
      <View className="flex-[23] flex-row items-center gap-1">
        <ConditionIcon symbol={hour.symbol} />
        <Text {...cellProps} variant={variant} color={color} className="shrink">
          {formatTemperature(hour.tempC)}
        </Text>
      </View>
      <View className="flex-[40] flex-row items-center gap-1">
        <View style={{ transform: [{ rotate: `${arrowAngleDeg}deg` }] }}>
          <Icon icon={ArrowDown} color={isWindy ? 'warning' : 'wind'} size={15} strokeWidth={2.5} />
        </View>
        <Text
          {...cellProps}
          variant={variant}
          color={isWindy ? 'warning' : color}
          className={cn('shrink', isWindy && 'font-bold')}
        >
          {formatter.formatWindSpeed(hour.windSpeedMs)}
        </Text>
        <Text {...cellProps} variant="caption" color="mutedForeground">
          {formatCompassPoint(hour.windFromDeg, t)}
        </Text>
      </View>
      <Text
        {...cellProps}
        variant="secondary"
        color={isRainy ? 'wind' : 'mutedForeground'}
        className={cn('flex-[21] text-right', isRainy && 'font-bold')}
      >
        {formatRain(hour.rainMm)}
      </Text>
    </Pressable>
  );
}
