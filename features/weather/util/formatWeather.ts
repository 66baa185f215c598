import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { PlanWind } from '~/features/plan/model/plan';
import type { WindUnit } from '~/features/settings/model/settings';
import { formatWindSpeed } from '~/features/settings/util/windSpeed';
import { toCalendarDate } from '~/lib/calendarDate';
import { formatCompassPoint, formatDate, formatTime } from '~/lib/format';
import type { Language } from '~/lib/i18n/language';
import { translators, type Translate } from '~/lib/i18n/translator';
import { getItemName } from '~/lib/items/itemName';
import { roundTo } from '~/lib/math';

import { getWindAlignment, isShelter, type Wind } from './windAdvice';

/** "From NE, 5 m/s". */
export function formatWind({ fromDeg, speedMs }: Wind, windUnit: WindUnit, t: Translate): string {
  return t('weather.wind', {
    direction: formatCompassPoint(fromDeg, t),
    speed: formatWindSpeed(speedMs, windUnit, t),
  });
}

/** "15:00" on `impliedDate` (YYYY-MM-DD), and "Sat 19 Jun 15:00" on any other date. */
export function formatDatedTime(time: Date, impliedDate: string, language: Language): string {
  return toCalendarDate(time) === impliedDate
    ? formatTime(time)
    : `${formatDate(time, language)} ${formatTime(time)}`;
}

/** Where a plan's wind came from: "Forecast for 15:00", "Set by hand". */
export function formatWindSource(wind: PlanWind, tripDate: string, language: Language): string {
  const t = translators[language];
  if (wind.source !== 'hour') return t(`weather.sources.${wind.source}`);
  return t('weather.sources.hour', {
    time: formatDatedTime(new Date(wind.time), tripDate, language),
  });
}

export function formatRain(rainMm: number, t: Translate): string {
  return `${roundTo(rainMm, 1)} ${t('common.units.millimetres')}`;
}

export function formatTemperature(tempC: number): string {
  return `${roundTo(tempC, 0)}°`;
}

/**
 * "Lin family, Bell tent: door faces into the wind", for each tent and tarp that is not aligned,
 * worst first. Empty when all are aligned.
 */
export function formatItemAdvice(
  items: readonly PlacedItem[],
  wind: Wind,
  northBearing: number,
  t: Translate,
): string {
  const namesByAdvice = new Map<string, Set<string>>();
  for (const alignment of ['intoWind', 'crosswind'] as const) {
    for (const item of items.filter(isShelter)) {
      if (getWindAlignment(item, wind, northBearing) !== alignment) continue;
      const advice = t(`weather.alignment.${item.kind}.${alignment}`);
      namesByAdvice.set(
        advice,
        (namesByAdvice.get(advice) ?? new Set<string>()).add(getItemName(item, t)),
      );
    }
  }
  return Array.from(namesByAdvice, ([advice, names]) =>
    t('weather.advice.item', { names: [...names].join(t('weather.advice.nameSeparator')), advice }),
  ).join(' · ');
}
