import type { Plan, PlanWind } from '~/features/plan/model/plan';
import { formatRain } from '~/features/weather/util/formatWeather';
import type { PlanWeather } from '~/features/weather/util/planWeather';
import {
  minNotableRainMm,
  summarizeHours,
  type StayDay,
} from '~/features/weather/util/stayForecast';
import { getCoordinates } from '~/lib/coordinates';
import { formatDate } from '~/lib/format';
import type { Formatter } from '~/lib/formatter';

/** More days than this do not fit on one line, and are summarized as one period. */
const maxSeparateDayCount = 3;

export interface ForecastPeriod {
  symbol: string;
  /** "Sat 21°/11° · 6 mm". */
  text: string;
}

function describePeriod(
  label: string,
  days: readonly StayDay[],
  formatter: Formatter,
): ForecastPeriod[] {
  const summary = summarizeHours(days.flatMap(({ hours }) => hours));
  if (!summary) return [];
  const { symbol, highC, lowC, totalRainMm } = summary;
  const temperatures = [highC, lowC].map(formatter.formatTemperature).join('/');
  const rain = totalRainMm >= minNotableRainMm ? ` · ${formatRain(totalRainMm)}` : '';
  return [{ symbol, text: `${label} ${temperatures}${rain}` }];
}

/** A day that the forecast covers only in part is omitted, since its high and low would mislead. */
export function getForecastPeriods({ stay }: PlanWeather, formatter: Formatter): ForecastPeriod[] {
  const days = stay.days.filter(({ coverage }) => coverage === 'whole' || coverage === 'rest');
  const [firstDay] = days;
  if (firstDay && days.length > maxSeparateDayCount) {
    const period = { tripDate: firstDay.date, nightCount: days.length - 1 };
    return describePeriod(formatter.formatStay(period, firstDay.date), days, formatter);
  }
  return days.flatMap((day) =>
    describePeriod(formatDate(day.date, formatter.language, 'weekdayName'), [day], formatter),
  );
}

/** Null without a wind, and for an hour that has passed while the stay has not. */
export function getImageWind({
  currentWind,
  stay,
}: PlanWeather): (PlanWind & { isPast: boolean }) | null {
  if (!currentWind || (currentWind.isPast && !stay.isPast)) return null;
  return { ...currentWind.wind, isPast: currentWind.isPast };
}

/** A forecast wind is always dated or called earlier, because the image is read days later. */
export function describeWindSource(
  { currentWind }: PlanWeather,
  plan: Plan,
  formatter: Formatter,
): string {
  const { t, language, formatSiteTime } = formatter;
  if (!currentWind) return '';
  if (currentWind.wind.source === 'manual') return t('share.image.wind.manual');
  if (!currentWind.time) return t('share.image.wind.earlier');

  const time = new Date(currentWind.time);
  const isCurrent = currentWind.hour !== undefined && !currentWind.isPast;
  return t(isCurrent ? 'share.image.wind.hour' : 'share.image.wind.earlierHour', {
    date: formatDate(time, language, 'short'),
    time: formatSiteTime(time, getCoordinates(plan)),
  });
}
