import type { Plan, PlanWind, PlanWithItems } from '~/features/plan/model/plan';
import { isGridVisible } from '~/features/scene/util/grid';
import { getPixelsPerMetre } from '~/features/scene/util/viewport';
import type { Settings } from '~/features/settings/model/settings';
import { getPlanSun } from '~/features/sun/util/planSun';
import type { SolarPosition } from '~/features/sun/util/solarPosition';
import type { PlanWeather } from '~/features/weather/util/planWeather';
import { getCoordinates } from '~/lib/coordinates';
import { formatDate } from '~/lib/format';
import type { Formatter } from '~/lib/formatter';
import { getItemTraits } from '~/lib/items/itemTraits';

import { layOutImageScene, type ImageScene } from './imageScene';
import {
  describeWindSource,
  getForecastPeriods,
  getImageWind,
  type ForecastPeriod,
} from './imageWeather';
import { createLegend, hasLegend, type Legend } from './legend';

export type ShareOptions = Settings['shareOptions'];

/** The message key that says why an option has nothing to show. Absent when it has. */
export type UnavailableReasons = Partial<
  Record<keyof ShareOptions, 'noWind' | 'pastWind' | 'noLocation' | 'noLegend'>
>;

export interface ImageSubject extends PlanWithItems {
  weather: PlanWeather & { cache?: { fetchedAt: string } };
}

/** An optional part is absent or null when its option is off or the plan has nothing to show. */
export interface ImageContent extends PlanWithItems {
  /** The site, then the dates. */
  subtitleParts: string[];
  solarPosition: SolarPosition | undefined;
  wind: PlanWind | null;
  scene: ImageScene;
  legend: Legend | null;
  forecastPeriods: ForecastPeriod[];
  /** A line on the grid, the shadows and the wind, and a line that credits the forecast. */
  footnotes: string[];
}

export function getUnavailableReasons(subject: ImageSubject): UnavailableReasons {
  const windReason = subject.weather.currentWind ? 'pastWind' : 'noWind';
  return {
    showWind: getImageWind(subject.weather) ? undefined : windReason,
    showSun: getCoordinates(subject.plan) ? undefined : 'noLocation',
    showLegend: hasLegend(subject) ? undefined : 'noLegend',
  };
}

function joinParts(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "15–17 Oct 2027 (2 nights)". */
function describeStay(plan: Plan, { t, formatStay }: Formatter): string {
  const dates = formatStay(plan);
  const { nightCount } = plan;
  if (!nightCount) return dates;
  return t('share.image.stay', { dates, count: nightCount, dayCount: nightCount + 1 });
}

export function getImageContent(
  subject: ImageSubject,
  options: ShareOptions,
  formatter: Formatter,
): ImageContent {
  const { plan, items, weather } = subject;
  const { t, language } = formatter;
  const wind = options.showWind ? getImageWind(weather) : null;
  const sun = options.showSun ? getPlanSun(plan) : null;
  const scene = layOutImageScene(subject, { sun: sun?.solarPosition, wind }, formatter);
  const forecastPeriods = getForecastPeriods(weather, formatter);
  const hasForecast = forecastPeriods.length > 0 || (wind !== null && wind.source !== 'manual');
  const isCacheShown = forecastPeriods.length > 0 || (wind && weather.currentWind?.hour);
  const hasSmoke = Boolean(wind?.speedMs) && items.some((item) => getItemTraits(item).isFire);
  const fetchedAt = isCacheShown && weather.cache?.fetchedAt;

  const drawingNote = joinParts([
    isGridVisible(getPixelsPerMetre(scene.viewport.zoom)) &&
      t('share.image.gridScale', { length: formatter.formatLength(1) }),
    sun &&
      t('share.image.shadows', { time: formatter.formatSiteTime(sun.time, getCoordinates(plan)) }),
    wind && describeWindSource(weather, plan, formatter),
  ]);
  const credit = fetchedAt
    ? t('share.image.datedCredit', { date: formatDate(new Date(fetchedAt), language, 'short') })
    : t('share.image.credit');
  return {
    plan,
    items,
    subtitleParts: [
      joinParts([plan.siteName, plan.placeName]),
      describeStay(plan, formatter),
    ].filter(Boolean),
    solarPosition: sun?.solarPosition,
    wind,
    scene,
    legend:
      options.showLegend && hasLegend(subject)
        ? createLegend(subject, { marks: scene.overlay.marks, hasSmoke }, formatter)
        : null,
    forecastPeriods,
    footnotes: [drawingNote, hasForecast ? credit : ''].filter(Boolean),
  };
}
