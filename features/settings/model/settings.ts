import { z } from 'zod';

import { languages } from '~/lib/i18n/language';
import type { RecordType } from '~/lib/storage/recordType';

export const windUnits = ['ms', 'kmh'] as const;
export type WindUnit = (typeof windUnits)[number];

export const appearances = ['system', 'light', 'dark'] as const;

const settingsSchema = z.object({
  windUnit: z.enum(windUnits),
  language: z.enum(['system', ...languages]),
  appearance: z.enum(appearances),
  tutorialSeen: z.boolean(),
  shareOptions: z.object({ showWind: z.boolean(), showSun: z.boolean(), showLegend: z.boolean() }),
});
export type Settings = z.infer<typeof settingsSchema>;

export const defaultSettings: Settings = {
  windUnit: 'ms',
  language: 'system',
  appearance: 'system',
  tutorialSeen: false,
  shareOptions: { showWind: true, showSun: true, showLegend: true },
};

export const settingsId = 'device';

export const settingsRecordType: RecordType<Settings> = {
  name: 'settings',
  version: 1,
  schema: settingsSchema,
  getId: () => settingsId,
  hasFallback: true,
};
