import { defaultDimensions, type ItemKind, type ItemTemplate } from './itemKinds';
import {
  getKnownVariant,
  itemPresets,
  itemVariants,
  type ItemPreset,
  type ItemVariant,
} from './itemPresets';
import { getItemTraits } from './itemTraits';

const defaultGuyLineMarginM = 1;

export function getKindTemplate(kind: ItemKind): ItemTemplate {
  return { kind, ...defaultDimensions[kind] };
}

export function getVariantTemplate(variant: ItemVariant): ItemTemplate {
  const { kind, shape, width, length, heightM } = itemPresets[variant];
  return { kind, variant, shape, width, length, heightM };
}

export function getTemplate(type: { kind: ItemKind } | { variant: ItemVariant }): ItemTemplate {
  return 'variant' in type ? getVariantTemplate(type.variant) : getKindTemplate(type.kind);
}

/** The presets of `kind`, without the site features that are stored as `custom`. */
export function getVariantsOfKind(kind: ItemKind): ItemVariant[] {
  const { isScenery } = getItemTraits({ kind });
  return itemVariants.filter(
    (variant) =>
      itemPresets[variant].kind === kind &&
      getItemTraits({ kind, variant }).isScenery === isScenery,
  );
}

/** The kind's default followed by its presets. */
export function getTemplatesOfKind(kind: ItemKind): ItemTemplate[] {
  return [getKindTemplate(kind), ...getVariantsOfKind(kind).map(getVariantTemplate)];
}

export function getTypicalGuyLineMargin(item: Pick<ItemTemplate, 'kind' | 'variant'>): number {
  const variant = getKnownVariant(item);
  const preset: ItemPreset | undefined = variant && itemPresets[variant];
  return preset?.typicalGuyLineMarginM ?? defaultGuyLineMarginM;
}
