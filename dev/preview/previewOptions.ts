import { z } from 'zod';

import { fakeWeatherModes } from '../fakes/fakeWeatherSource';

const optionsSchema = z.object({
  /** Replaces the stored data once; the parameter is then removed from the address. */
  data: z.enum(['empty', 'sample']).optional(),
  /** Stops the clock at this ISO 8601 time. */
  now: z.coerce.date().optional(),
  weather: z.enum(fakeWeatherModes).default('normal'),
  /** `us` reports feet, °F and a 12-hour clock as the phone's regional settings. */
  region: z.literal('us').optional(),
  offline: z.stringbool().default(false),
  location: z.enum(['denied', 'stalled', 'timeout', 'unavailable']).optional(),
  photos: z.literal('denied').optional(),
  /** `full` rejects every write; `unreadable` rejects the first load. */
  storage: z.enum(['full', 'unreadable']).optional(),
});
export type PreviewOptions = z.infer<typeof optionsSchema>;

/** Reads the query string. Throws on an unknown value, so that a typing error is noticed. */
export function consumePreviewOptions(): PreviewOptions {
  const url = new URL(location.href);
  const options = optionsSchema.parse(Object.fromEntries(url.searchParams));
  url.searchParams.delete('data');
  history.replaceState(null, '', url);
  return options;
}
