import { z } from 'zod';

import type { Translate } from '~/lib/i18n/translator';

import { parseNumber } from './parseNumber';

/** Trimmed text of at most `maxLength` characters. */
export function createTextSchema(maxLength: number, t: Translate) {
  return z
    .string()
    .trim()
    .max(maxLength, t('common.validation.tooLong', { max: maxLength }));
}

export function createRequiredTextSchema(maxLength: number, t: Translate) {
  return createTextSchema(maxLength, t).min(1, t('common.validation.required'));
}

/** Typed text that must be a number which `valueSchema` accepts. The error states its range. */
export function createNumberTextSchema(valueSchema: z.ZodNumber, t: Translate) {
  const messageKey = valueSchema.format === 'safeint' ? 'integerRange' : 'numberRange';
  const message = t(`common.validation.${messageKey}`, {
    min: String(valueSchema.minValue),
    max: String(valueSchema.maxValue),
  });
  return z.string().transform((text, context) => {
    const result = valueSchema.safeParse(parseNumber(text));
    if (result.success) return result.data;
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

/** Like `createNumberTextSchema`, but blank text is undefined. */
export function createOptionalNumberTextSchema(valueSchema: z.ZodNumber, t: Translate) {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(createNumberTextSchema(valueSchema, t).optional());
}
