import type { Coordinates } from './coordinates';
import { formatDate, formatNearbyDate } from './format';
import type { Language } from './i18n/language';
import { translators } from './i18n/translator';
import type { ItemDimensions } from './items/itemKinds';
import { roundTo } from './math';
import { getSiteOffsetMinutes } from './siteClock';
import { getDepartureDate, type Stay } from './stay';
import { convertFromMetric, metricUnits, type Units } from './units';

export interface FormatterOptions {
  language: Language;
  units?: Units;
  uses24HourClock?: boolean;
}

export type Formatter = ReturnType<typeof createFormatter>;

/** Formats metric values and instants in the user's language, units and clock style. */
export function createFormatter(options: FormatterOptions) {
  const { language, units = metricUnits, uses24HourClock = true } = options;
  const t = translators[language];

  /** The number alone. Metres have at most `fractionDigits` decimals, and feet at most one. */
  function formatLengthValue(lengthM: number, fractionDigits = 2): string {
    const digitCount = units.lengthUnit === 'ft' ? Math.min(fractionDigits, 1) : fractionDigits;
    return String(roundTo(convertFromMetric(lengthM, units.lengthUnit), digitCount));
  }

  /** "4.05 m" or "13.3 ft". */
  function formatLength(lengthM: number, fractionDigits?: number): string {
    return `${formatLengthValue(lengthM, fractionDigits)} ${units.lengthUnit}`;
  }

  /** "3 × 4.5 m" or "ø 4 m". */
  function formatSize({ shape, width, length }: Omit<ItemDimensions, 'heightM'>): string {
    return shape === 'circle'
      ? `ø ${formatLength(width)}`
      : `${formatLengthValue(width)} × ${formatLength(length)}`;
  }

  /** "80.5 m²" or "866 ft²". */
  function formatArea(areaM2: number): string {
    const area = areaM2 * convertFromMetric(1, units.lengthUnit) ** 2;
    return `${roundTo(area, units.lengthUnit === 'm' ? 1 : 0)} ${units.lengthUnit}²`;
  }

  /** "24°". */
  function formatTemperature(tempC: number): string {
    return `${roundTo(convertFromMetric(tempC, units.temperatureUnit), 0)}°`;
  }

  /** "5.4 m/s", "19 km/h" or "12 mph". */
  function formatWindSpeed(speedMs: number): string {
    const speed = convertFromMetric(speedMs, units.windUnit);
    return `${roundTo(speed, units.windUnit === 'ms' ? 1 : 0)} ${t(`units.symbols.${units.windUnit}`)}`;
  }

  function formatClockTime(hours: number, minutes: number): string {
    const minutesText = String(minutes).padStart(2, '0');
    if (uses24HourClock) return `${String(hours).padStart(2, '0')}:${minutesText}`;
    return t(hours < 12 ? 'units.clock.am' : 'units.clock.pm', {
      time: `${hours % 12 || 12}:${minutesText}`,
    });
  }

  /** "15:05" or "3:05 PM", on the phone's clock. */
  function formatTime(time: Date): string {
    return formatClockTime(time.getHours(), time.getMinutes());
  }

  /** "15" or "3p", on the phone's clock, for an axis. */
  function formatHour(time: Date): string {
    const hours = time.getHours();
    if (uses24HourClock) return String(hours).padStart(2, '0');
    return t(hours < 12 ? 'units.clock.amHour' : 'units.clock.pmHour', { hour: hours % 12 || 12 });
  }

  /** The time on the campsite's clock. Null when that is the phone's clock, or is unknown. */
  function formatCampTime(time: Date, coordinates: Coordinates | null): string | null {
    const offsetMinutes = coordinates && getSiteOffsetMinutes(time, coordinates);
    if (offsetMinutes === null || offsetMinutes === -time.getTimezoneOffset()) return null;
    const shiftedTime = new Date(time.getTime() + offsetMinutes * 60_000);
    return formatClockTime(shiftedTime.getUTCHours(), shiftedTime.getUTCMinutes());
  }

  /** "15:05", or "06:05 phone time (15:05 at camp)" where the two clocks differ. */
  function formatSiteTime(time: Date, coordinates: Coordinates | null): string {
    const campTime = formatCampTime(time, coordinates);
    const phoneTime = formatTime(time);
    return campTime ? t('units.clock.both', { phoneTime, campTime }) : phoneTime;
  }

  /** "Sat 16 Oct" or "15–17 Oct". The year is added unless it is the year of `today`. */
  function formatStay(stay: Stay, today?: string): string {
    const { tripDate } = stay;
    if (!stay.nightCount) return formatNearbyDate(tripDate, today ?? '', language);

    const departureDate = getDepartureDate(stay);
    const [startYear, endYear] = [tripDate.slice(0, 4), departureDate.slice(0, 4)];
    const start = formatDate(tripDate, language, 'short');
    const end = formatDate(departureDate, language, 'short');
    if (startYear !== endYear) return t('units.stay.twoYears', { start, end, startYear, endYear });

    const range =
      tripDate.slice(0, 7) === departureDate.slice(0, 7)
        ? `${formatDate(tripDate, language, 'rangeStart')}–${formatDate(departureDate, language, 'rangeEnd')}`
        : t('units.stay.twoMonths', { start, end });
    return today?.startsWith(startYear) ? range : t('units.stay.withYear', { range, startYear });
  }

  return {
    language,
    t,
    units,
    formatLengthValue,
    formatLength,
    formatSize,
    formatArea,
    formatTemperature,
    formatWindSpeed,
    formatTime,
    formatHour,
    formatCampTime,
    formatSiteTime,
    formatStay,
  };
}
