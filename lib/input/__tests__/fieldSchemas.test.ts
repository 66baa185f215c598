import { z } from 'zod';

import { translators } from '~/lib/i18n/translator';
import { sizeSchema } from '~/lib/items/itemKinds';

import {
  createNumberTextSchema,
  createOptionalNumberTextSchema,
  createRequiredTextSchema,
} from '../fieldSchemas';

const t = translators.en;

function getErrorMessage(schema, text) {
  return schema.safeParse(text).error.issues[0].message;
}

it('states the range of a number that is out of range', () => {
  expect(getErrorMessage(createNumberTextSchema(sizeSchema, t), '31')).toBe(
    'Enter a number from 0.2 to 30',
  );
});

it('asks for a whole number when the schema is an integer', () => {
  expect(getErrorMessage(createNumberTextSchema(z.int().min(0).max(359), t), '1.5')).toBe(
    'Enter a whole number from 0 to 359',
  );
});

it('reads a blank optional number as undefined', () => {
  expect(createOptionalNumberTextSchema(sizeSchema, t).parse(' ')).toBeUndefined();
});

it('treats full-width spaces as a missing value', () => {
  expect(getErrorMessage(createRequiredTextSchema(60, t), '\u3000')).toBe('Fill in this field');
});
