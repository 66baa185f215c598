import { planRecordType, type Plan } from '~/features/plan';
import { weatherCacheRecordType } from '~/features/weather';
import type { Database } from '~/lib/storage/database';

import { completePlan } from '../util/arrivalPlan';
import type { SiteSurvey } from './surveySite';

/**
 * Stores what `survey` delivers after `createdPlan` was stored, wherever the user is by then.
 * Deleting the plan cancels the survey. An open editor adopts the changes from the record.
 */
export async function storeLateReadings(
  survey: SiteSurvey,
  createdPlan: Plan,
  { database, getNow }: { database: Database; getNow: () => Date },
): Promise<void> {
  const plans = database.getCollection(planRecordType);
  const caches = database.getCollection(weatherCacheRecordType);
  const { id } = createdPlan;

  const unsubscribe = plans.store.subscribe(({ records }) => {
    if (!records.has(id)) survey.cancel();
  });
  const [coordinates, placeName] = await Promise.all([survey.coordinates, survey.placeName]);
  unsubscribe();
  const record = plans.get(id);
  if (!record || !coordinates) return;
  const plan = completePlan(record.plan, createdPlan, { coordinates, placeName, now: getNow() });
  if (plan !== record.plan) void plans.save({ ...record, plan });

  const forecast = await survey.forecast;
  const currentPlan = plans.get(id)?.plan;
  const isAtPosition = currentPlan?.lat === coordinates.lat && currentPlan.lon === coordinates.lon;
  if (forecast && isAtPosition && !caches.get(id)) void caches.save(forecast);
}
