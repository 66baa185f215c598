import { translators } from '~/lib/i18n/translator';

import { applyCanvasType, createGearFormSchema, getGearFormValues } from '../util/gearForm';

function buildValues(overrides = {}) {
  return { ...getGearFormValues(), name: 'Dome tent', ...overrides };
}

function parseValues(overrides) {
  return createGearFormSchema(translators.en).safeParse(buildValues(overrides));
}

describe('createGearFormSchema', () => {
  it('reads full-width digits, a decimal comma and a unit', () => {
    const { data } = parseValues({ quantity: '１６', widthM: '2,5', lengthM: '３ m' });

    expect(data).toMatchObject({ quantity: 16, widthM: 2.5, lengthM: 3 });
  });

  it('needs only the diameter of a circle', () => {
    const { data } = parseValues({ shape: 'circle', widthM: '4' });

    expect(data).toMatchObject({ widthM: 4, lengthM: 4 });
  });

  it('ignores the hidden length text of a circle', () => {
    const { data } = parseValues({ shape: 'circle', widthM: '4', lengthM: '400' });

    expect(data).toMatchObject({ widthM: 4, lengthM: 4 });
  });

  it.each([
    [{ name: '  ' }, 'name', 'Fill in this field'],
    [{ name: 'x'.repeat(41) }, 'name', 'Use 40 characters or fewer'],
    [{ quantity: '100' }, 'quantity', 'Enter a whole number from 1 to 99'],
    [{ widthM: '270', lengthM: '3' }, 'widthM', 'Enter a number from 0.2 to 30'],
    [{ heightM: '16' }, 'heightM', 'Enter a number from 0 to 15'],
    [{ widthM: '3' }, 'lengthM', 'Enter both width and length'],
    [{ lengthM: '3' }, 'widthM', 'Enter both width and length'],
  ])('rejects %j at field %s', (overrides, fieldName, message) => {
    expect(parseValues(overrides).error.issues).toMatchObject([{ path: [fieldName], message }]);
  });
});

describe('applyCanvasType', () => {
  it('fills blank sizes from the preset', () => {
    const values = applyCanvasType(buildValues(), { kind: 'tent', variant: 'bellTent' });

    expect(values).toMatchObject({ shape: 'circle', widthM: '4', heightM: '2.5' });
  });

  it('replaces the sizes of the previous preset', () => {
    const bellValues = applyCanvasType(buildValues(), { kind: 'tent', variant: 'bellTent' });

    const values = applyCanvasType(bellValues, { kind: 'tent', variant: 'soloTent' });

    expect(values).toMatchObject({ shape: 'rect', widthM: '1', lengthM: '2.2' });
  });

  it('keeps sizes that the user typed', () => {
    const typedValues = buildValues({ widthM: '3.3', lengthM: '6' });

    const values = applyCanvasType(typedValues, { kind: 'tent', variant: 'tunnelTent' });

    expect(values).toMatchObject({ variant: 'tunnelTent', widthM: '3.3', lengthM: '6' });
  });
});
