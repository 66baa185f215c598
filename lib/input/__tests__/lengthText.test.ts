import fc from 'fast-check';

import { createFormatter } from '~/lib/formatter';
import { sizeSchema } from '~/lib/items/itemKinds';
import { metricUnits } from '~/lib/units';

import { createLengthTextSchema, guessIntendedLength, toLengthText } from '../lengthText';

const inMetres = createFormatter({ language: 'en' });
const inFeet = createFormatter({ language: 'en', units: { ...metricUnits, lengthUnit: 'ft' } });

function getErrorMessage(formatter, text) {
  return createLengthTextSchema(sizeSchema, formatter).safeParse(text).error.issues[0].message;
}

it('returns the stored value for unedited text in feet', () => {
  fc.assert(
    fc.property(fc.double({ min: 0.2, max: 30, noNaN: true }), (lengthM) => {
      const schema = createLengthTextSchema(sizeSchema, inFeet, lengthM);

      expect(schema.parse(toLengthText(lengthM, 'ft'))).toBe(lengthM);
    }),
  );
});

it('states limits in feet that are inside the range', () => {
  expect(getErrorMessage(inFeet, '100')).toBe('Enter a length from 0.66 to 98.42 ft');
});

it('names both readings of an ambiguous comma', () => {
  expect(getErrorMessage(inMetres, '1,200')).toBe(
    '“1,200” could mean 1.2 or 1200. Type it without the comma.',
  );
});

it.each([
  ['405', 'm', 4.05],
  ['120', 'ft', 3.048],
  ['25', 'm', null],
  ['405 m', 'm', null],
  ['99999', 'm', null],
])('guesses that %s in a field of %s means %s', (text, unit, expectedM) => {
  expect(guessIntendedLength(text, sizeSchema, unit)).toBe(expectedM);
});
