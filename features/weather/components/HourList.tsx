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

/** The row of `hour`, or the heading of the day that begins with it. */
export interface HourListEntry {
  key: string;
  hour: Hour;
  isHeading: boolean;
  heightPx: number;
}

export function getHourListEntries(hours: readonly Hour[], plan: ForecastSite): HourListEntry[] {
  const dates = hours.map(({ time }) => getHourDate(time, plan));
  return hours.flatMap((hour, index) => {
    const row = { key: hour.time, hour, isHeading: false, heightPx: hourRowHeightPx };
    const heading = { key: `${dates[index]}`, hour, isHeading: true, heightPx: headingHeightPx };
    return dates[index] === dates[index - 1] ? [row] : [heading, row];
  });
}

function DayHeading({ hour, plan }: { hour: Hour; plan: ForecastSite }) {
  const { t, language, formatCampTime } = useFormatter();
  const date = getHourDate(hour.time, plan);
  const isStayDay = getStayDates(plan).includes(date);
  const dateText = formatDate(date, language);
  const textProps = { variant: 'secondary', maxFontSizeMultiplier: compactFontScale } as const;
  return (
    <View
      className="mx-card flex-row items-center justify-between px-2"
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
  selectedHour: Hour | undefined;
  onSelectHour: (hour: Hour) => void;
}

export function HourListItem(props: HourListProps & { entry: HourListEntry }) {
  const { entry, plan, now, selectedHour, onSelectHour } = props;
  const { hour, isHeading } = entry;
  if (isHeading) return <DayHeading hour={hour} plan={plan} />;
  return (
    <HourRow
      hour={hour}
      plan={plan}
      tense={getHourTense(hour, now)}
      isSelected={hour === selectedHour}
      onSelect={onSelectHour}
    />
  );
}

/** The row of `centerHour` and its neighbours. A screen reader has them in the whole list. */
export function HourExcerpt({ centerHour, ...listProps }: HourListProps & { centerHour: Hour }) {
  const startIndex = Math.max(0, listProps.hours.indexOf(centerHour) - 1);
  const hours = listProps.hours.slice(startIndex, startIndex + excerptRowCount);
  return (
    <View aria-hidden testID="hour-excerpt">
      {getHourListEntries(hours, listProps.plan).map((entry) => (
        <HourListItem key={entry.key} entry={entry} {...listProps} />
      ))}
    </View>
  );
}
