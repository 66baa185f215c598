import { createFormatter } from '~/lib/formatter';

import { applyCanvasType, createGearFormSchema, getGearFormValues } from '../util/gearForm';

function buildValues(overrides = {}) {
  return { ...getGearFormValues('m'), name: 'Dome tent', ...overrides };
}

function parseValues(overrides) {
  return createGearFormSchema(createFormatter({ language: 'en' })).safeParse(
    buildValues(overrides),
  );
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
    [{ widthM: '270', lengthM: '3' }, 'widthM', expect.stringContaining('0.2 to 30 m')],
    [{ heightM: '16' }, 'heightM', expect.stringContaining('0 to 15 m')],
    [{ widthM: '3' }, 'lengthM', 'Enter both width and length'],
    [{ lengthM: '3' }, 'widthM', 'Enter both width and length'],
  ])('rejects %j at field %s', (overrides, fieldName, message) => {
    expect(parseValues(overrides).error.issues).toMatchObject([{ path: [fieldName], message }]);
  });
});

describe('applyCanvasType', () => {
  it('fills blank sizes from the preset', () => {
    const values = applyCanvasType(buildValues(), { kind: 'tent', variant: 'bellTent' }, 'm');

    expect(values).toMatchObject({ shape: 'circle', widthM: '4', heightM: '2.5' });
  });

  it('replaces the sizes of the previous preset', () => {
    const bellValues = applyCanvasType(buildValues(), { kind: 'tent', variant: 'bellTent' }, 'm');

    const values = applyCanvasType(bellValues, { kind: 'tent', variant: 'soloTent' }, 'm');

    expect(values).toMatchObject({ shape: 'rect', widthM: '1', lengthM: '2.2' });
  });

  it('takes the shape and footprint of the preset after only a height was typed', () => {
    const values = applyCanvasType(
      buildValues({ heightM: '2.8' }),
      { kind: 'tent', variant: 'bellTent' },
      'm',
    );

    expect(values).toMatchObject({ shape: 'circle', widthM: '4', heightM: '2.8' });
  });

  it('keeps sizes that the user typed', () => {
    const typedValues = buildValues({ widthM: '3.3', lengthM: '6' });

    const values = applyCanvasType(typedValues, { kind: 'tent', variant: 'tunnelTent' }, 'm');

    expect(values).toMatchObject({ variant: 'tunnelTent', widthM: '3.3', lengthM: '6' });
  });
});
