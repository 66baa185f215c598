import { closestTo } from 'date-fns/closestTo';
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

function createPlan(input: ArrivalInput, { t, language }: Formatter): Plan {
  const { now, size, gear, coordinates, placeName, headingDeg } = input;
  const tripDate = coordinates ? getSiteDate(now, coordinates) : toCalendarDate(now);
  const daylight = coordinates && getDaylight(tripDate, coordinates);
  const sunTime = daylight && closestTo(now, getSliderSteps(daylight));
  const date = formatDate(tripDate, language, 'short');
  return {
    id: input.planId,
    name: truncateText(placeName ?? t('hereNow.defaultName', { date }), maxNameLength),
    siteName: '',
    lat: coordinates?.lat ?? null,
    lon: coordinates?.lon ?? null,
    tripDate,
    nightCount: 1,
    northBearing: roundDegrees(-(headingDeg ?? 0)),
    outline: getRectangleVertices(size.width, size.length),
    status: 'draft',
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    ...getStarterGroup({}, gear.households),
    ...(sunTime && { sunOffsetMinutes: toSunOffsetMinutes(sunTime, daylight) }),
  };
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
