import type { Plan } from '~/features/plan/model/plan';
import { getGroupGear, getHouseholdName, getHouseholds } from '~/features/plan/util/households';
import { formatSummary } from '~/features/weather/util/formatWeather';
import type { StayForecast } from '~/features/weather/util/stayForecast';
import { getCoordinates } from '~/lib/coordinates';
import { formatDate } from '~/lib/format';
import type { Formatter } from '~/lib/formatter';
import type { Translate } from '~/lib/i18n/translator';
import { roundTo } from '~/lib/math';
import { toSingleLine } from '~/lib/text';

import { formatRows } from './groupGear';

export interface TripForecast {
  stay: StayForecast;
  /** ISO 8601. */
  fetchedAt: string;
}

/** Opens the Google Maps app where it is installed, and its web page otherwise. */
const mapSearchUrl = 'https://www.google.com/maps/search/?api=1&query=';

/** Also escapes the punctuation that `encodeURIComponent` keeps, at which a chat may end the link. */
function createMapLink(query: string): string {
  const escape = (character: string) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`;
  return mapSearchUrl + encodeURIComponent(query).replace(/[!'()*~]|\.$/g, escape);
}

function formatLine(label: string, value: string, t: Translate): string {
  return t('group.text.line', { label, value });
}

function getPlaceLines(plan: Plan, t: Translate): string[] {
  const names = [plan.siteName, plan.placeName ?? ''].map(toSingleLine).filter(Boolean);
  const coordinates = getCoordinates(plan);
  if (coordinates) {
    const label = t(plan.isLocationApproximate ? 'group.text.approximateMap' : 'group.text.map');
    const link = createMapLink(`${roundTo(coordinates.lat, 5)},${roundTo(coordinates.lon, 5)}`);
    return [names.join(' · '), formatLine(label, link, t)];
  }
  if (names.length === 0) return [];
  const link = createMapLink(names.join(' '));
  return [names.join(' · '), formatLine(t('group.text.mapSearch'), link, t)];
}

/** A day that the forecast covers only in part is omitted, since its high and low would mislead. */
function getForecastLines({ stay, fetchedAt }: TripForecast, formatter: Formatter): string[] {
  const { t, language } = formatter;
  const dayLines = stay.days.flatMap(({ date, coverage, summary }) => {
    if (!summary || coverage === 'partial') return [];
    const { condition, temperatures, wind, rain } = formatSummary(summary, true, formatter);
    const outlook = summary.isOutlook && t('weather.days.outlook');
    const parts = [condition, temperatures, t('group.text.wind', { wind }), rain, outlook];
    return [formatLine(formatDate(date, language), parts.filter(Boolean).join(' · '), t)];
  });
  if (dayLines.length === 0) return [];
  const date = formatDate(new Date(fetchedAt), language, 'short');
  return [t('share.image.datedCredit', { date }), ...dayLines];
}

function getGroupLines(plan: Plan, t: Translate): string[] {
  const hasGear = Boolean(plan.groupGear?.length);
  const householdLines = getHouseholds(plan).map((household) => {
    const label = `${household.number}. ${toSingleLine(getHouseholdName(household, t))}`;
    const gear = formatRows(getGroupGear(plan, household), t) || t('group.text.noGear');
    return hasGear ? formatLine(label, gear, t) : label;
  });
  if (householdLines.length === 0) return [];
  const unclaimedGear = formatRows(getGroupGear(plan, undefined), t);
  return [
    t(hasGear ? 'group.tabs.gear' : 'group.tabs.households'),
    unclaimedGear && formatLine(t('group.gear.unclaimed'), unclaimedGear, t),
    ...householdLines,
  ];
}

/** The trip as a chat message: name, dates and place, then the forecast, then who brings what. */
export function formatTripText(
  plan: Plan,
  forecast: TripForecast | undefined,
  formatter: Formatter,
): string {
  const { t } = formatter;
  const paragraphs = [
    [toSingleLine(plan.name), formatter.formatStay(plan), ...getPlaceLines(plan, t)],
    forecast ? getForecastLines(forecast, formatter) : [],
    getGroupLines(plan, t),
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
