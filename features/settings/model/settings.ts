import { z } from 'zod';

import { languages } from '~/lib/i18n/language';
import type { RecordType } from '~/lib/storage/recordType';
import { lengthUnits, metricUnits, temperatureUnits, windUnits } from '~/lib/units';

export const appearances = ['system', 'light', 'dark'] as const;

const settingsSchema = z.object({
  lengthUnit: z.enum(lengthUnits),
  temperatureUnit: z.enum(temperatureUnits),
  windUnit: z.enum(windUnits),
  language: z.enum(['system', ...languages]),
  appearance: z.enum(appearances),
  tutorialSeen: z.boolean(),
  shareOptions: z.object({ showWind: z.boolean(), showSun: z.boolean(), showLegend: z.boolean() }),
});
export type Settings = z.infer<typeof settingsSchema>;

export const defaultSettings: Settings = {
  ...metricUnits,
  language: 'system',
  appearance: 'system',
  tutorialSeen: false,
  shareOptions: { showWind: true, showSun: true, showLegend: true },
};

export const settingsId = 'device';

export const settingsRecordType: RecordType<Settings> = {
  name: 'settings',
  version: 2,
  // Version 1 showed only metres and °C.
  migrations: { 2: (data) => ({ ...data, lengthUnit: 'm', temperatureUnit: 'c' }) },
  schema: settingsSchema,
  getId: () => settingsId,
  hasFallback: true,
};
