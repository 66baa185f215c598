import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { compactFontScale, Text } from '~/components/ui';
import type { Plan } from '~/features/plan';
import { formatWindSpeed, useSetting } from '~/features/settings';
import { useTheme } from '~/hooks/useTheme';
import { useTranslation } from '~/hooks/useTranslation';
import { formatDate } from '~/lib/format';
import { cn } from '~/lib/theme/cn';

import { isHourChosen } from '../util/chosenWind';
import type { ForecastDay } from '../util/forecastDays';
import { formatRain } from '../util/formatWeather';
import { summarizeHours } from '../util/summarizeHours';

const heightPx = 46;
/** The SVG stretches to the sheet's width. At this width per hour it is hardly distorted. */
const hourWidth = 7;
/** The smallest full-scale values, so that a breeze or a drizzle looks small. */
const minWindScaleMs = 10;
const minRainScaleMm = 5;
/** A shorter day has no room for its date. */
const minLabelledHourCount = 7;

function getY(fractionOfScale: number): number {
  return heightPx - fractionOfScale * (heightPx - 4);
}

function LegendEntry({ label, swatchClassName }: { label: string; swatchClassName: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={cn('rounded-sm', swatchClassName)} />
      <Text variant="caption" color="mutedForeground">
        {label}
      </Text>
    </View>
  );
}

export function WindRainChart({ days, plan }: { days: ForecastDay[]; plan: Plan }) {
  const { t, language } = useTranslation();
  const { colors } = useTheme();
  const windUnit = useSetting('windUnit');
  const hours = days.flatMap((day) => day.hours);
  const { strongestHour, totalRainMm, maxHourlyRainMm } = summarizeHours(hours);
  const speed = formatWindSpeed(strongestHour.windSpeedMs, windUnit, t);
  const rain = formatRain(totalRainMm, t);

  const windScaleMs = Math.max(minWindScaleMs, strongestHour.windSpeedMs);
  const rainScaleMm = Math.max(minRainScaleMm, maxHourlyRainMm);
  const windPath = `M${hours
    .map((hour, index) => `${(index + 0.5) * hourWidth} ${getY(hour.windSpeedMs / windScaleMs)}`)
    .join('L')}`;
  const rainPath = hours
    .map(
      (hour, index) =>
        `M${(index + 0.5) * hourWidth} ${heightPx}V${getY(hour.rainMm / rainScaleMm)}`,
    )
    .join('');
  const chosenIndex = hours.findIndex((hour) => isHourChosen(hour, plan.wind));

  return (
    <View
      accessible
      role="img"
      aria-label={t('weather.chart.label', { speed, rain })}
      className="gap-1.5"
    >
      <View className="flex-row overflow-hidden rounded-field">
        {days.map((day, index) => (
          <View
            key={day.date}
            style={{ flex: day.hours.length, paddingTop: heightPx }}
            className={day.date === plan.tripDate ? 'bg-accent' : 'bg-background'}
          >
            {index > 0 && <View className="absolute inset-y-0 left-0 w-0.5 bg-card" />}
            <Text
              variant="caption"
              color="mutedForeground"
              numberOfLines={1}
              maxFontSizeMultiplier={compactFontScale}
              className="py-0.5 text-center"
            >
              {day.hours.length >= minLabelledHourCount && formatDate(day.date, language, 'short')}
            </Text>
          </View>
        ))}
        <View className="absolute inset-x-0 top-0">
          <Svg
            width="100%"
            height={heightPx}
            viewBox={`0 0 ${hours.length * hourWidth} ${heightPx}`}
            preserveAspectRatio="none"
          >
            {chosenIndex >= 0 && (
              <Rect
                x={chosenIndex * hourWidth}
                width={hourWidth}
                height={heightPx}
                fill={colors.primary}
                fillOpacity={0.25}
              />
            )}
            <Path d={rainPath} stroke={colors.wind} strokeWidth={hourWidth - 2} />
            <Path
              d={windPath}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-3">
        <LegendEntry
          label={t('weather.chart.wind', { speed })}
          swatchClassName="h-0.5 w-3 bg-primary"
        />
        <LegendEntry
          label={t('weather.chart.rain', { rain })}
          swatchClassName="h-2.5 w-1.5 bg-wind"
        />
        {!plan.wind && (
          <Text variant="caption" color="primary" className="ml-auto">
            {t('weather.advice.prompt')}
          </Text>
        )}
      </View>
    </View>
  );
}
