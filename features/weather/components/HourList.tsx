import { Fragment } from 'react';
import { Pressable, View } from 'react-native';

import { compactFontScale, Text } from '~/components/ui';
import { useFormatter } from '~/hooks/useFormatter';
import { useOpenLink } from '~/hooks/useOpenLink';
import { getCoordinates } from '~/lib/coordinates';
import { formatDate } from '~/lib/format';
import { getStayDates } from '~/lib/stay';
import type { Hour } from '~/services';

import { licenceUrl } from '../model/forecast';
import { getHourTense } from '../util/forecastHours';
import { getHourDate } from '../util/formatWeather';
import { HourRow, hourRowHeightPx, type ForecastSite } from './HourRow';

const headingHeightPx = 28;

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
      className="flex-row items-center justify-between px-2.5"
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
  /** An index of `hours`, or -1. */
  selectedIndex: number;
  onSelectHour: (hour: Hour) => void;
}

export function HourList({ hours, plan, now, selectedIndex, onSelectHour }: HourListProps) {
  const { t } = useFormatter();
  const openLink = useOpenLink();
  const dates = hours.map(({ time }) => getHourDate(time, plan));

  return (
    <>
      {hours.map((hour, index) => {
        const date = dates[index];
        return (
          <Fragment key={hour.time}>
            {date && date !== dates[index - 1] && (
              <DayHeading date={date} hour={hour} plan={plan} />
            )}
            <HourRow
              hour={hour}
              plan={plan}
              tense={getHourTense(hour, now)}
              isSelected={index === selectedIndex}
              onSelect={onSelectHour}
            />
          </Fragment>
        );
      })}
      <Pressable
        role="link"
        onPress={() => openLink(licenceUrl)}
        className="min-h-11 justify-center active:opacity-60"
      >
        <Text variant="secondary" color="mutedForeground" className="text-center underline">
          {t('weather.credit')}
        </Text>
      </Pressable>
    </>
  );
}
