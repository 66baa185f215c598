import { getWindAlignment, type Wind } from '~/features/layoutCheck/util/wind';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { PlanWind } from '~/features/plan/model/plan';
import { getPlacementWarnings } from '~/features/plan/util/placementWarnings';
import type { WindUnit } from '~/features/settings/model/settings';
import { formatWindSpeed } from '~/features/settings/util/windSpeed';
import { toCalendarDate } from '~/lib/calendarDate';
import { formatCompassPoint, formatDate, formatTime } from '~/lib/format';
import type { Point } from '~/lib/geometry/point';
import type { Language } from '~/lib/i18n/language';
import { translators, type Translate } from '~/lib/i18n/translator';
import { isShelter } from '~/lib/items/itemKinds';
import { getItemName } from '~/lib/items/itemName';
import { roundTo } from '~/lib/math';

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

/** "Lin family, Bell tent: door faces into the wind". Empty without `items`. */
function formatAdvice(items: readonly PlacedItem[], advice: string, t: Translate): string {
  const names = [...new Set(items.map((item) => getItemName(item, t)))];
  if (names.length === 0) return '';
  return t('weather.advice.item', { names: names.join(t('weather.advice.nameSeparator')), advice });
}

/** Advice for each tent and tarp that is not aligned, worst first. Empty when all are aligned. */
export function formatItemAdvice(
  items: readonly PlacedItem[],
  wind: Wind,
  northBearing: number,
  t: Translate,
): string {
  return (['intoWind', 'crosswind'] as const)
    .flatMap((alignment) =>
      (['tent', 'tarp'] as const).map((kind) =>
        formatAdvice(
          items.filter(
            (item) =>
              item.kind === kind && getWindAlignment(item, wind, northBearing) === alignment,
          ),
          t(`weather.alignment.${kind}.${alignment}`),
          t,
        ),
      ),
    )
    .filter(Boolean)
    .join(' · ');
}

/** The placement warnings of tents and tarps, which a turn can cause. Empty without any. */
export function formatShelterWarnings(
  outline: readonly Point[],
  items: readonly PlacedItem[],
  t: Translate,
): string {
  const { outsideSiteIds, overlappingIds } = getPlacementWarnings(outline, items);
  const shelters = items.filter(isShelter);
  const outsideShelters = shelters.filter(({ id }) => outsideSiteIds.has(id));
  const overlappingShelters = shelters.filter(({ id }) => overlappingIds.has(id));
  return [
    formatAdvice(outsideShelters, t('panels.warnings.outsideSite'), t),
    formatAdvice(overlappingShelters, t('panels.warnings.overlap'), t),
  ]
    .filter(Boolean)
    .join(' · ');
}
