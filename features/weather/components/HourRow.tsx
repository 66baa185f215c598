import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '~/components/ui';
import type { TextProps } from '~/components/ui/Text';
import { hasWindWarning } from '~/features/layoutCheck';
import type { Plan, PlanWind } from '~/features/plan';
import { formatWindSpeed, useSetting } from '~/features/settings';
import { useTranslation } from '~/hooks/useTranslation';
import { formatCompassPoint, formatTime } from '~/lib/format';
import { toScreenAngle } from '~/lib/geometry/angle';
import { cn } from '~/lib/theme/cn';
import type { Hour } from '~/services';

import { useMaxRowFontScale } from '../hooks/useMaxRowFontScale';
import { formatDatedTime, formatRain, formatTemperature, formatWind } from '../util/formatWeather';
import { parseSymbol } from '../util/parseSymbol';
import { getHourWind } from '../util/summarizeHours';
import { hasRainWarning } from '../util/windAdvice';
import { ConditionIcon } from './ConditionIcon';

export const hourRowHeightPx = 44;

function Cell(textProps: TextProps) {
  return <Text isTabular numberOfLines={1} adjustsFontSizeToFit {...textProps} />;
}

interface HourRowProps extends Pick<Plan, 'tripDate' | 'northBearing'> {
  hour: Hour;
  isSelected: boolean;
  onWindChange: (wind: PlanWind) => void;
}

export function HourRow({ hour, tripDate, northBearing, isSelected, onWindChange }: HourRowProps) {
  const { t, language } = useTranslation();
  const windUnit = useSetting('windUnit');
  const cellProps = { maxFontSizeMultiplier: useMaxRowFontScale() };
  const time = new Date(hour.time);
  const isWindy = hasWindWarning(hour.windSpeedMs);
  const isRainy = hasRainWarning(hour.rainMm);

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('weather.hours.row', {
        time: formatDatedTime(time, tripDate, language),
        condition: t(`weather.conditions.${parseSymbol(hour.symbol).condition}`),
        temperature: formatTemperature(hour.tempC),
        wind: formatWind(getHourWind(hour), windUnit, t),
        rain: formatRain(hour.rainMm, t),
      })}
      onPress={() => onWindChange({ source: 'hour', time: hour.time, ...getHourWind(hour) })}
      style={{ height: hourRowHeightPx }}
      className={cn(
        'flex-row items-center rounded-field px-2.5 active:opacity-60',
        isSelected && 'bg-accent',
      )}
    >
      <Cell {...cellProps} className="flex-[19] font-bold">
        {formatTime(time)}
      </Cell>
      <View className="flex-[21] flex-row items-center gap-1.5">
        <ConditionIcon symbol={hour.symbol} />
        <Cell {...cellProps} className="shrink">
          {formatTemperature(hour.tempC)}
        </Cell>
      </View>
      <View className="flex-[39] flex-row items-center gap-1">
        {/* In the canvas's frame, so it is parallel to the arrow that a tap draws there. */}
        <View
          style={{ transform: [{ rotate: `${toScreenAngle(hour.windFromDeg, northBearing)}deg` }] }}
        >
          <Icon icon={ArrowDown} color={isWindy ? 'warning' : 'wind'} size={15} strokeWidth={2.5} />
        </View>
        <Cell
          {...cellProps}
          color={isWindy ? 'warning' : 'foreground'}
          className={cn('shrink', isWindy && 'font-bold')}
        >
          {formatWindSpeed(hour.windSpeedMs, windUnit, t)}
        </Cell>
        <Cell {...cellProps} variant="caption" color="mutedForeground">
          {formatCompassPoint(hour.windFromDeg, t)}
        </Cell>
      </View>
      <Cell
        {...cellProps}
        color={isRainy ? 'wind' : 'mutedForeground'}
        className={cn('flex-[22] text-right', isRainy && 'font-bold')}
      >
        {formatRain(hour.rainMm, t)}
      </Cell>
    </Pressable>
  );
}
