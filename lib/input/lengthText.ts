import { z } from 'zod';

import type { Formatter } from '~/lib/formatter';
import { roundTo } from '~/lib/math';
import { convertFromMetric, type LengthUnit } from '~/lib/units';

import { findAmbiguousNumber, parseLength } from './parseLength';

/** The text that a length field starts with. Blank without `lengthM`. */
export function toLengthText(lengthM: number | undefined, unit: LengthUnit): string {
  if (lengthM === undefined) return '';
  return String(roundTo(convertFromMetric(lengthM, unit), unit === 'm' ? 3 : 2));
}

/** Rounds inward, so that each stated limit is itself accepted. */
function describeRange({ minValue, maxValue }: z.ZodNumber, { t, units }: Formatter): string {
  const toHundredths = (lengthM: number | null) =>
    roundTo(convertFromMetric(lengthM ?? 0, units.lengthUnit) * 100, 6);
  return t('units.input.range', {
    min: Math.ceil(toHundredths(minValue)) / 100,
    max: `${Math.floor(toHundredths(maxValue)) / 100} ${units.lengthUnit}`,
  });
}

/**
 * Typed text that must be a length which `valueSchema` accepts, in metres. The unedited text of
 * `initialM` gives `initialM` itself, so rounding for display changes no stored value.
 */
export function createLengthTextSchema(
  valueSchema: z.ZodNumber,
  formatter: Formatter,
  initialM?: number,
) {
  const { lengthUnit } = formatter.units;
  return z.string().transform((text, context) => {
    const isUnedited = initialM !== undefined && text === toLengthText(initialM, lengthUnit);
    const result = valueSchema.safeParse(isUnedited ? initialM : parseLength(text, lengthUnit));
    if (result.success) return result.data;

    const readings = findAmbiguousNumber(text);
    const message = readings
      ? formatter.t('units.input.ambiguous', { text: text.trim(), ...readings })
      : describeRange(valueSchema, formatter);
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

/** Like `createLengthTextSchema`, but blank text is undefined. */
export function createOptionalLengthTextSchema(
  valueSchema: z.ZodNumber,
  formatter: Formatter,
  initialM?: number,
) {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(createLengthTextSchema(valueSchema, formatter, initialM).optional());
}

/**
 * The probable meaning of a bare whole number that is too large for `valueSchema`: centimetres in
 * a metre field, inches in a feet field. Null when there is none.
 */
export function guessIntendedLength(
  text: string,
  valueSchema: z.ZodNumber,
  unit: LengthUnit,
): number | null {
  const digits = text.normalize('NFKC').trim();
  if (!/^\d+$/.test(digits) || valueSchema.safeParse(parseLength(digits, unit)).success)
    return null;
  return (
    valueSchema.safeParse(parseLength(digits + (unit === 'm' ? 'cm' : 'in'), unit)).data ?? null
  );
}
