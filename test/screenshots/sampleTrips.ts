import { createSampleData } from '~/dev/samples';

import { openApp } from '../e2e/preview';

export async function openSampleTrips(page, language) {
  const now = '2027-06-19T09:12:00+08:00';
  await openApp(page, { data: createSampleData(new Date(now), language), query: { now } });
}
