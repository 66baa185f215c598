import { defaultDimensions, type ItemKind, type ItemTemplate } from './itemKinds';
import {
  getKnownVariant,
  itemPresets,
  itemVariants,
  type ItemPreset,
  type ItemVariant,
} from './itemPresets';
import { getItemTraits, hasHeight } from './itemTraits';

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

function getOwnTemplate(item: ItemTemplate): ItemTemplate {
  const variant = getKnownVariant(item);
  return variant ? getVariantTemplate(variant) : getKindTemplate(item.kind);
}

/** True when the footprint came from the user or their gear, and not from the item's type. */
export function hasOwnFootprint(item: ItemTemplate): boolean {
  const { width, length } = getOwnTemplate(item);
  return item.gearId !== undefined || item.width !== width || item.length !== length;
}

/** The fields that give `item` the type of `template`. A footprint or height of its own is kept. */
export function getTypeChanges(item: ItemTemplate, template: ItemTemplate) {
  const { width, length } = hasOwnFootprint(item) ? item : template;
  const hasOwnHeight = item.gearId !== undefined || item.heightM !== getOwnTemplate(item).heightM;
  const { heightM } = hasOwnHeight && hasHeight(template) ? item : template;
  return {
    variant: template.variant,
    shape: template.shape,
    width,
    length,
    heightM,
    ...(hasHeight(item) !== hasHeight(template) && { castsShadow: hasHeight(template) }),
  };
}

export function getTypicalGuyLineMargin(item: Pick<ItemTemplate, 'kind' | 'variant'>): number {
  const variant = getKnownVariant(item);
  const preset: ItemPreset | undefined = variant && itemPresets[variant];
  return preset?.typicalGuyLineMarginM ?? defaultGuyLineMarginM;
}
