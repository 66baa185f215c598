import { itemVariants } from '../itemPresets';
import {
  getKindTemplate,
  getTypeChanges,
  getVariantsOfKind,
  getVariantTemplate,
} from '../itemTemplates';
import { getAlternativeTemplates, getPaletteTemplates, paletteGroups } from '../palette';

describe('a change of type', () => {
  const tent = getKindTemplate('tent');
  const tunnelTent = getVariantTemplate('tunnelTent');

  it('replaces the default size', () => {
    expect(getTypeChanges(tent, tunnelTent)).toMatchObject({
      width: 3.5,
      length: 6.2,
      heightM: 2.2,
    });
  });

  it('keeps a typed footprint', () => {
    expect(getTypeChanges({ ...tent, width: 2.4 }, tunnelTent)).toMatchObject({
      width: 2.4,
      length: 3,
      heightM: 2.2,
    });
  });

  it('keeps a typed height', () => {
    expect(getTypeChanges({ ...tent, heightM: 1.5 }, tunnelTent)).toMatchObject({
      width: 3.5,
      heightM: 1.5,
    });
  });

  it('gives a deck that becomes a building a shadow', () => {
    expect(
      getTypeChanges(getVariantTemplate('deck'), getVariantTemplate('building')),
    ).toMatchObject({ heightM: 3, castsShadow: true });
  });
});

it('lists each preset in exactly one palette group', () => {
  const variants = paletteGroups
    .flatMap(getPaletteTemplates)
    .flatMap(({ variant }) => variant ?? []);

  expect(variants.sort()).toEqual([...itemVariants].sort());
});

it('offers no site feature as a type of gear', () => {
  expect(getVariantsOfKind('custom')).toEqual(['firePit', 'cot', 'cooler']);
});

it('offers no site feature as another type of a cooler', () => {
  const templates = getAlternativeTemplates(getVariantTemplate('cooler'));

  expect(templates.map(({ variant }) => variant)).toEqual(['firePit', 'cot', 'cooler', undefined]);
});
