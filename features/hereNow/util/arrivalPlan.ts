import { closestTo } from 'date-fns/closestTo';
import { millisecondsInMinute } from 'date-fns/constants';
import { isWithinInterval } from 'date-fns/isWithinInterval';

import { maxNameLength, type Plan, type PlanRecord } from '~/features/plan/model/plan';
import type { Layout } from '~/features/starter/model/starterLayouts';
import { getStarterGroup } from '~/features/starter/util/starterHouseholds';
import { getDaylight } from '~/features/sun/util/daylight';
import { getSliderSteps, toSunOffsetMinutes } from '~/features/sun/util/planSun';
import type { WeatherCache } from '~/features/weather/model/weatherCache';
import { getPlanWeather } from '~/features/weather/util/planWeather';
import { minNotableRainMm } from '~/features/weather/util/stayForecast';
import { toCalendarDate } from '~/lib/calendarDate';
import type { Coordinates } from '~/lib/coordinates';
import { formatDate } from '~/lib/format';
import type { Formatter } from '~/lib/formatter';
import { roundDegrees } from '~/lib/geometry/angle';
import { getRectangleVertices } from '~/lib/geometry/polygon';
import { getItemName } from '~/lib/items/itemName';
import { scaleProgress, type Task } from '~/lib/runInBatches';
import { getSiteDate } from '~/lib/siteClock';
import { truncateText } from '~/lib/text';

import type { ArrivalReport, MissingInput } from '../model/arrival';
import type { PitchSize } from '../model/pitchSizes';
import { measureCamp } from './campSummary';
import { pitchCamp, shadeTable } from './pitchCamp';

/** After this time, such as in a suspended app, the phone may no longer be at the pitch. */
const maxPositionDelayMs = 10 * millisecondsInMinute;

export type CampGear = Omit<Layout, 'outline'>;

/** Each reading is null when it failed or did not arrive in time. */
export interface ArrivalInput {
  planId: string;
  now: Date;
  size: PitchSize;
  gear: CampGear;
  coordinates: Coordinates | null;
  placeName: string | null;
  /** The true bearing in which the phone pointed into the pitch, which becomes screen-up. */
  headingDeg: number | null;
  forecast: WeatherCache | null;
}

/** The site's date at `now`, with the sun at that time. */
function getSiteDay(now: Date, coordinates: Coordinates) {
  const tripDate = getSiteDate(now, coordinates);
  const daylight = getDaylight(tripDate, coordinates);
  const sunTime = closestTo(now, getSliderSteps(daylight));
  return { tripDate, ...(sunTime && { sunOffsetMinutes: toSunOffsetMinutes(sunTime, daylight) }) };
}

function createPlan(input: ArrivalInput, { t, language }: Formatter): Plan {
  const { now, size, gear, coordinates, placeName, headingDeg } = input;
  const day = coordinates ? getSiteDay(now, coordinates) : { tripDate: toCalendarDate(now) };
  const date = formatDate(day.tripDate, language, 'short');
  return {
    id: input.planId,
    name: truncateText(placeName ?? t('hereNow.defaultName', { date }), maxNameLength),
    siteName: '',
    lat: coordinates?.lat ?? null,
    lon: coordinates?.lon ?? null,
    ...day,
    nightCount: 1,
    northBearing: roundDegrees(-(headingDeg ?? 0)),
    outline: getRectangleVertices(size.width, size.length),
    status: 'draft',
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    ...getStarterGroup({}, gear.households),
  };
}

/**
 * `plan` with the position and the place name that arrived after `createdPlan` was stored. A field
 * that the user has changed since stays. It returns `plan` itself when there is nothing to add.
 */
export function completePlan(
  plan: Plan,
  createdPlan: Plan,
  reading: { coordinates: Coordinates; placeName: string | null; now: Date },
): Plan {
  const { coordinates, placeName, now } = reading;
  const isUnedited = (field: keyof Plan) => plan[field] === createdPlan[field];
  const isTooLate = now.getTime() - Date.parse(createdPlan.createdAt) > maxPositionDelayMs;
  if (isTooLate || !isUnedited('lat') || !isUnedited('lon')) return plan;

  const name = placeName && isUnedited('name') ? truncateText(placeName, maxNameLength) : plan.name;
  const updatedAt = now.toISOString();
  if (plan.lat !== null) return name === plan.name ? plan : { ...plan, name, updatedAt };
  const day = isUnedited('tripDate') && getSiteDay(now, coordinates);
  return { ...plan, ...coordinates, ...day, name, updatedAt };
}

function getMissingInputs(input: ArrivalInput, plan: Plan): MissingInput[] {
  const { now, coordinates, headingDeg } = input;
  // The compass and the forecast depend on the position, so its message covers them.
  if (!coordinates) return ['position'];
  const daylight = getDaylight(plan.tripDate, coordinates);
  const missingInputs: MissingInput[] = [];
  if (headingDeg === null) missingInputs.push('north');
  if (!plan.wind) missingInputs.push('forecast');
  if (daylight.kind === 'normal' && !isWithinInterval(now, daylight))
    missingInputs.push('daylight');
  return missingInputs;
}

/** A plan for tonight, arranged for the sun and the stay's strongest wind, with the sun at `now`. */
export function* createArrivalPlan(
  input: ArrivalInput,
  formatter: Formatter,
): Task<{ record: PlanRecord; report: ArrivalReport }> {
  const { now, gear, forecast } = input;
  const basePlan = createPlan(input, formatter);
  const { currentWind, peak } = getPlanWeather(basePlan, forecast ?? undefined, now);
  const plan = { ...basePlan, ...(currentWind && { wind: currentWind.wind }) };

  let items = yield* scaleProgress(pitchCamp(plan, gear.items), 0, 0.9);
  if (input.headingDeg !== null) {
    const isRainExpected = (peak?.rainMm ?? 0) >= minNotableRainMm;
    items = yield* scaleProgress(shadeTable(plan, items, { now, isRainExpected }), 0.9, 1);
  }
  const timeMs = now.getTime();
  const report = {
    timeMs,
    summary: yield* scaleProgress(measureCamp(plan, items, timeMs), 1, 1),
    missingInputs: getMissingInputs(input, plan),
    omittedNames: gear.items
      .filter(({ id }) => !items.some((item) => item.id === id))
      .map((item) => getItemName(item, formatter.t)),
  };
  return { record: { plan, items, draftVertices: [] }, report };
}
