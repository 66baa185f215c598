import { addHours } from 'date-fns/addHours';
import { View } from 'react-native';

import { Text } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';
import { formatDate, formatTime } from '~/lib/format';

import { useMaxRowFontScale } from '../hooks/useMaxRowFontScale';
import type { ForecastDay } from '../util/forecastDays';

export const dayHeadingHeightPx = 28;

/** A day on which the clocks go forward has 23 hours. */
const minFullDayHourCount = 23;

/** A trip day that the forecast covers in part shows the hours that its summary is based on. */
export function DayHeading({ day, isTripDay }: { day: ForecastDay; isTripDay: boolean }) {
  const { t, language } = useTranslation();
  const date = formatDate(day.date, language);
  const [firstHour] = day.hours;
  const lastHour = day.hours.at(-1);
  const isPartialTripDay = isTripDay && day.hours.length < minFullDayHourCount;
  const textProps = { variant: 'secondary', maxFontSizeMultiplier: useMaxRowFontScale() } as const;

  return (
    <View
      className="flex-row items-center justify-between bg-card px-2.5"
      style={{ height: dayHeadingHeightPx }}
    >
      <Text
        {...textProps}
        role="heading"
        color={isTripDay ? 'primary' : 'mutedForeground'}
        className="font-semibold"
      >
        {isTripDay ? t('weather.hours.tripDay', { date }) : date}
      </Text>
      {isPartialTripDay && firstHour && lastHour && (
        <Text {...textProps} isTabular color="mutedForeground">
          {formatTime(new Date(firstHour.time))}–{formatTime(addHours(lastHour.time, 1))}
        </Text>
      )}
    </View>
  );
}
