import { Pressable, ScrollView, View } from 'react-native';

import { Text } from '~/components/ui';
import type { TextProps } from '~/components/ui/Text';
import { hasWindWarning } from '~/features/layoutCheck';
import { useFontScale } from '~/hooks/useFontScale';
import { useFormatter } from '~/hooks/useFormatter';
import { formatDate } from '~/lib/format';
import { cn } from '~/lib/theme/cn';

import type { ForecastHour } from '../util/forecastHours';
import { formatSummary } from '../util/formatWeather';
import type { StayDay, WeatherSummary } from '../util/stayForecast';
import { ConditionIcon } from './ConditionIcon';

/** Three cards fit the narrowest phone. More of them scroll sideways. */
const minCardWidthPx = 88;

function CardText({ className, ...textProps }: TextProps) {
  return (
    <Text variant="secondary" isTabular className={cn('text-center', className)} {...textProps} />
  );
}

function DayFigures({ summary, isComplete }: { summary: WeatherSummary; isComplete: boolean }) {
  const formatter = useFormatter();
  const { condition, temperatures, wind, rain } = formatSummary(summary, isComplete, formatter);
  const isWindy = hasWindWarning(summary.windiestHour.windSpeedMs);
  return (
    <>
      <View role="img" aria-label={condition}>
        <ConditionIcon symbol={summary.symbol} />
      </View>
      <CardText className="font-bold">{temperatures}</CardText>
      <CardText
        color={isWindy ? 'warning' : 'mutedForeground'}
        className={cn(isWindy && 'font-bold')}
      >
        {wind}
      </CardText>
      <CardText color={summary.totalRainMm > 0 ? 'wind' : 'mutedForeground'}>{rain}</CardText>
    </>
  );
}

interface DayCardsProps {
  days: readonly StayDay[];
  selectedDate: string | null;
  /** Receives the hour with the day's strongest wind. */
  onSelectHour: (hour: ForecastHour) => void;
}

export function DayCards({ days, selectedDate, onSelectHour }: DayCardsProps) {
  const { t, language } = useFormatter();
  const isSingleDay = days.length === 1;
  const minWidth = minCardWidthPx * useFontScale();

  return (
    <ScrollView
      horizontal={!isSingleDay}
      scrollEnabled={!isSingleDay}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="grow gap-2 px-card"
    >
      {days.map(({ date, coverage, summary }) => {
        const qualifier = [
          summary?.isOutlook && t('weather.days.outlook'),
          coverage !== 'whole' && t(`weather.days.${coverage}`),
        ]
          .filter(Boolean)
          .join(' · ');
        return (
          <Pressable
            key={date}
            role="radio"
            aria-checked={date === selectedDate}
            disabled={!summary}
            onPress={() => summary && onSelectHour(summary.windiestHour)}
            style={{ minWidth }}
            className={cn(
              'items-center rounded-tile border px-1 py-1.5 active:opacity-60',
              isSingleDay
                ? 'min-h-11 flex-row flex-wrap content-center justify-evenly gap-x-2'
                : 'flex-1',
              date === selectedDate
                ? 'border-primary bg-accent'
                : 'border-background bg-background',
            )}
          >
            <CardText className="font-bold">{formatDate(date, language, 'day')}</CardText>
            {summary && <DayFigures summary={summary} isComplete={coverage !== 'partial'} />}
            {qualifier ? (
              <CardText variant="caption" color="mutedForeground" className="my-auto">
                {qualifier}
              </CardText>
            ) : null}
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
