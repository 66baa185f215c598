import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { zhTW } from 'date-fns/locale/zh-TW';

import { parseCalendarDate } from './calendarDate';
import { getCompassPoint } from './geometry/angle';
import type { Language } from './i18n/language';
import type { Translate } from './i18n/translator';

const dateFormats = {
  en: {
    locale: enUS,
    short: 'd MMM',
    day: 'EEE d',
    weekdayName: 'EEE',
    weekday: 'EEE d MMM',
    full: 'EEE d MMM yyyy',
    month: 'MMM yyyy',
    rangeStart: 'd',
    rangeEnd: 'd MMM',
  },
  'zh-TW': {
    locale: zhTW,
    short: 'M月d日',
    day: 'd日 EEE',
    weekdayName: 'EEE',
    weekday: 'M月d日 EEE',
    full: 'yyyy年M月d日 EEE',
    month: 'yyyy年M月',
    rangeStart: 'M月d日',
    rangeEnd: 'd日',
  },
};

/** Formats a YYYY-MM-DD date, or an instant in the device's time zone. */
export function formatDate(
  date: string | Date,
  language: Language,
  style: Exclude<keyof typeof dateFormats.en, 'locale'> = 'weekday',
): string {
  const { locale, [style]: pattern } = dateFormats[language];
  return format(typeof date === 'string' ? parseCalendarDate(date) : date, pattern, { locale });
}

/** A YYYY-MM-DD date with its weekday, and with its year when that is not the year of `today`. */
export function formatNearbyDate(date: string, today: string, language: Language): string {
  return formatDate(date, language, date.slice(0, 4) === today.slice(0, 4) ? 'weekday' : 'full');
}

export function formatDuration(durationMinutes: number, t: Translate): string {
  const hours = Math.floor(Math.round(durationMinutes) / 60);
  const minutes = Math.round(durationMinutes) % 60;
  if (hours === 0) return t('common.duration.minutes', { minutes });
  if (minutes === 0) return t('common.duration.hours', { hours });
  return t('common.duration.hoursAndMinutes', { hours, minutes });
}

/** The nearest of the eight compass points, such as "NE". */
export function formatCompassPoint(bearingDeg: number, t: Translate): string {
  return t(`common.compass.${getCompassPoint(bearingDeg)}`);
}
