import { Fragment } from 'react';
import { View } from 'react-native';

import { compactFontScale, Text } from '~/components/ui';
import { useFormatter } from '~/hooks/useFormatter';
import { getCoordinates } from '~/lib/coordinates';
import { formatDate } from '~/lib/format';
import { getStayDates } from '~/lib/stay';
import type { Hour } from '~/services';

import { getHourTense } from '../util/forecastHours';
import { getHourDate } from '../util/formatWeather';
import { HourRow, hourRowHeightPx, type ForecastSite } from './HourRow';

const headingHeightPx = 28;
const excerptRowCount = 3;

/** The distance from the top of `HourList` to the row at `index`. */
export function getHourRowOffsetPx(
  hours: readonly Hour[],
  index: number,
  plan: ForecastSite,
): number {
  const dates = new Set(hours.slice(0, index + 1).map(({ time }) => getHourDate(time, plan)));
  return dates.size * headingHeightPx + index * hourRowHeightPx;
}

function DayHeading({ date, hour, plan }: { date: string; hour: Hour; plan: ForecastSite }) {
  const { t, language, formatCampTime } = useFormatter();
  const isStayDay = getStayDates(plan).includes(date);
  const dateText = formatDate(date, language);
  const textProps = { variant: 'secondary', maxFontSizeMultiplier: compactFontScale } as const;
  return (
    <View
      className="flex-row items-center justify-between px-2"
      style={{ height: headingHeightPx }}
    >
      <Text
        {...textProps}
        role="heading"
        color={isStayDay ? 'primary' : 'mutedForeground'}
        className="font-semibold"
      >
        {isStayDay ? t('weather.hours.tripDay', { date: dateText }) : dateText}
      </Text>
      {formatCampTime(new Date(hour.time), getCoordinates(plan)) !== null && (
        <Text {...textProps} color="mutedForeground">
          {t('weather.hours.bothClocks')}
        </Text>
      )}
    </View>
  );
}

export interface HourListProps {
  hours: readonly Hour[];
  plan: ForecastSite;
  now: Date;
  /** Any value that is not an index of `hours` selects no row. */
  selectedIndex: number;
  onSelectHour: (hour: Hour) => void;
}

export function HourList({ hours, plan, now, selectedIndex, onSelectHour }: HourListProps) {
  const dates = hours.map(({ time }) => getHourDate(time, plan));

  return hours.map((hour, index) => {
    const date = dates[index];
    return (
      <Fragment key={hour.time}>
        {date && date !== dates[index - 1] && <DayHeading date={date} hour={hour} plan={plan} />}
        <HourRow
          hour={hour}
          plan={plan}
          tense={getHourTense(hour, now)}
          isSelected={index === selectedIndex}
          onSelect={onSelectHour}
        />
      </Fragment>
    );
  });
}

/** The row at `centerIndex` and its neighbours. A screen reader has them in the whole list. */
export function HourExcerpt({
  centerIndex,
  ...listProps
}: HourListProps & { centerIndex: number }) {
  const startIndex = Math.max(0, centerIndex - 1);
  return (
    <View aria-hidden testID="hour-excerpt">
      <HourList
        {...listProps}
        hours={listProps.hours.slice(startIndex, startIndex + excerptRowCount)}
        selectedIndex={listProps.selectedIndex - startIndex}
      />
    </View>
  );
}
