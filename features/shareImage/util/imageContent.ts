import type { Plan, PlanWind, PlanWithItems } from '~/features/plan/model/plan';
import type { Settings } from '~/features/settings/model/settings';
import { getPlanSun } from '~/features/sun/util/planSun';
import { createSiteClock } from '~/features/sun/util/siteClock';
import type { SunSample } from '~/features/sun/util/sunSamples';
import { getCoordinates } from '~/lib/coordinates';
import { formatDate, formatTime } from '~/lib/format';
import type { Language } from '~/lib/i18n/language';
import { translators } from '~/lib/i18n/translator';

import { createLegend, type Legend } from './legend';

export type ShareOptions = Settings['shareOptions'];

export interface ShareSubject extends PlanWithItems {
  /** YYYY-MM-DD: a plan's trip date, or a diary entry's visit date. */
  date: string;
}

/** An optional part is null when its option is off or the plan has nothing to show for it. */
export interface ImageContent extends PlanWithItems {
  title: string;
  /** The site's name, if any, the date, and the sun time at the site if its clock differs. */
  subtitleParts: string[];
  sun: SunSample | null;
  wind: PlanWind | null;
  windSource: string | null;
  legend: Legend | null;
}

/** A forecast wind is always dated, because the image is read days later in a chat. */
function describeWindSource(wind: PlanWind, tripDate: string, language: Language): string {
  const t = translators[language];
  if (wind.source !== 'hour') {
    return t(`share.image.wind.${wind.source}`, { date: formatDate(tripDate, language, 'short') });
  }
  const time = new Date(wind.time);
  return t('share.image.wind.hour', {
    date: formatDate(time, language, 'short'),
    time: formatTime(time),
  });
}

/** `time` on the campsite's clock. Empty when the device's clock shows the same. */
function describeSiteTime(time: Date, plan: Plan, language: Language): string {
  const coordinates = getCoordinates(plan);
  const siteTime = coordinates && createSiteClock(coordinates)?.(time);
  if (!siteTime || siteTime === formatTime(time)) return '';
  return translators[language]('sun.siteTime', { time: siteTime });
}

/** Which options have something to show. */
export function getAvailableOptions({ plan, items }: PlanWithItems): ShareOptions {
  return {
    showWind: plan.wind !== undefined,
    showSun: getCoordinates(plan) !== null,
    showLegend: items.length > 0,
  };
}

export function getImageContent(
  { plan, items, date }: ShareSubject,
  options: ShareOptions,
  language: Language,
): ImageContent {
  const wind = options.showWind ? (plan.wind ?? null) : null;
  const sun = options.showSun ? getPlanSun({ ...plan, tripDate: date }) : null;
  return {
    plan,
    items,
    title: plan.name,
    subtitleParts: [
      plan.siteName,
      formatDate(date, language, 'full'),
      sun ? describeSiteTime(sun.time, plan, language) : '',
    ].filter(Boolean),
    sun,
    wind,
    windSource: wind && describeWindSource(wind, plan.tripDate, language),
    legend:
      options.showLegend && items.length > 0 ? createLegend(items, translators[language]) : null,
  };
}
