import { defaultSettings } from '~/features/settings/model/settings';
import { getPlanWeather } from '~/features/weather/util/planWeather';
import { createFormatter } from '~/lib/formatter';
import { buildPlan } from '~/test/builders';

import { getImageContent } from '../util/imageContent';

/** Takes the plan's field overrides together with the other inputs of `getImageContent`. */
export function buildImageContent({
  items = [],
  cache,
  now = new Date('2027-06-20T09:00:00+08:00'),
  language = 'en',
  units,
  ...planOverrides
} = {}) {
  const plan = buildPlan(planOverrides);
  const weather = { ...getPlanWeather(plan, cache, now), cache };
  const formatter = createFormatter({ language, units });
  return getImageContent({ plan, items, weather }, defaultSettings.shareOptions, formatter);
}
