import { nextSaturday } from 'date-fns/nextSaturday';
import { z } from 'zod';

import { toCalendarDate } from '~/lib/calendarDate';
import type { Translate } from '~/lib/i18n/translator';
import {
  createNumberTextSchema,
  createOptionalNumberTextSchema,
  createRequiredTextSchema,
  createTextSchema,
} from '~/lib/input/fieldSchemas';
import { parseNumber } from '~/lib/input/parseNumber';

import { maxNameLength, planSchema, type Plan } from '../model/plan';
import type { Axis } from './coordinates/parseAngle';
import { parseAxisText } from './coordinates/parseCoordinateText';
import { parseCoordinates } from './parseCoordinates';

export type PlanLocation = Pick<Plan, 'lat' | 'lon' | 'placeName' | 'isLocationApproximate'>;

export type PlanDetails = PlanLocation &
  Pick<Plan, 'name' | 'siteName' | 'tripDate' | 'nightCount' | 'northBearing'>;

export interface LocationValues {
  lat: string;
  lon: string;
  placeName: string;
  isLocationApproximate: boolean;
}

export interface PlanFormValues extends LocationValues {
  name: string;
  siteName: string;
  tripDate: string;
  nightCount: number;
  northBearing: string;
  /** What was typed in the "Where?" field. It is not stored. */
  locationText: string;
  /** What that field shows for a chosen result, until it is edited. It is not stored. */
  chosenText: string;
}

const defaultNightCount = 1;

/** `String` writes a smaller magnitude with an exponent, which no field accepts. */
const minMagnitudeDeg = 1e-6;

/** Does not round, so that saving an untouched field keeps the plan's coordinates. */
export function formatCoordinate(valueDeg: number | null): string {
  if (valueDeg === null) return '';
  return Math.abs(valueDeg) < minMagnitudeDeg ? '0' : String(valueDeg);
}

/** Decimal degrees from the text of a latitude or longitude field. The range is not checked. */
export function parseAxisField(text: string, axis: Axis): number | null {
  return parseNumber(text) ?? parseAxisText(text, axis);
}

function createAxisSchema(axis: Axis, t: Translate) {
  return z
    .string()
    .transform((text) => formatCoordinate(parseAxisField(text, axis)) || text)
    .pipe(createOptionalNumberTextSchema(planSchema.shape[axis].unwrap(), t))
    .transform((valueDeg) => valueDeg ?? null);
}

export function createPlanFormSchema(t: Translate) {
  return z
    .object({
      name: createRequiredTextSchema(maxNameLength, t),
      siteName: createTextSchema(maxNameLength, t),
      tripDate: planSchema.shape.tripDate,
      nightCount: planSchema.shape.nightCount.unwrap(),
      locationText: z.string().superRefine((text, context) => {
        const result = parseCoordinates(text);
        if (result.ok || result.reason === 'empty') return;
        const message = t(`placeSearch.errors.${result.reason}`);
        context.addIssue({ code: 'custom', message });
      }),
      chosenText: z.string(),
      lat: createAxisSchema('lat', t),
      lon: createAxisSchema('lon', t),
      placeName: z.string().transform((text) => text || undefined),
      isLocationApproximate: z.boolean().transform((isApproximate) => isApproximate || undefined),
      northBearing: z
        .string()
        .transform((text) => text.trim() || '0')
        .pipe(createNumberTextSchema(planSchema.shape.northBearing, t)),
    })
    .superRefine(({ lat, lon }, context) => {
      if ((lat === null) === (lon === null)) return;
      const missingAxis = lat === null ? 'lat' : 'lon';
      const message = t(`plans.location.missing.${missingAxis}`);
      context.addIssue({ code: 'custom', path: [missingAxis], message });
    })
    .transform(
      ({ locationText: _locationText, chosenText: _chosenText, ...details }): PlanDetails =>
        details,
    );
}

export function getDefaultTripDate(now: Date): string {
  return toCalendarDate(nextSaturday(now));
}

export function getLocationValues(location: PlanLocation | undefined): LocationValues {
  return {
    lat: formatCoordinate(location?.lat ?? null),
    lon: formatCoordinate(location?.lon ?? null),
    placeName: location?.placeName ?? '',
    isLocationApproximate: location?.isLocationApproximate ?? false,
  };
}

/** The values of `plan`, or those of a new plan when it is undefined. */
export function getPlanFormValues(plan: Plan | undefined, now: Date): PlanFormValues {
  return {
    name: plan?.name ?? '',
    siteName: plan?.siteName ?? '',
    tripDate: plan?.tripDate ?? getDefaultTripDate(now),
    nightCount: plan ? (plan.nightCount ?? 0) : defaultNightCount,
    locationText: '',
    chosenText: plan?.placeName ?? '',
    ...getLocationValues(plan),
    northBearing: String(plan?.northBearing ?? 0),
  };
}

/** Keeps what the user entered. North is the layout's, since its outline is drawn relative to it. */
export function fillFromLayout(values: PlanFormValues, layoutPlan: Plan): PlanFormValues {
  const hasLocation = [values.lat, values.lon, values.locationText].some((text) => text !== '');
  return {
    ...values,
    name: values.name || layoutPlan.name,
    siteName: values.siteName || layoutPlan.siteName,
    ...(!hasLocation && {
      ...getLocationValues(layoutPlan),
      chosenText: layoutPlan.placeName ?? '',
    }),
    northBearing: String(layoutPlan.northBearing),
  };
}

/** A keystroke adds one character at the end; a paste adds several or replaces the text. */
export function isPaste(previousText: string, text: string): boolean {
  const isReplacement = text.length > 1 && text[0] !== previousText[0];
  return isReplacement || text.length > previousText.length + 1;
}
