import type { PlacedItem } from '~/features/plan/model/placedItem';
import { defaultDimensions, type ItemKind, type ItemTemplate } from '~/lib/items/itemKinds';
import {
  getKnownVariant,
  itemPresets,
  itemVariants,
  type ItemPreset,
  type ItemVariant,
} from '~/lib/items/itemPresets';

const defaultGuyLineMarginM = 1;

export function getKindTemplate(kind: ItemKind): ItemTemplate {
  return { kind, ...defaultDimensions[kind] };
}

export function getVariantTemplate(variant: ItemVariant): ItemTemplate {
  const { kind, shape, width, length, heightM } = itemPresets[variant];
  return { kind, variant, shape, width, length, heightM };
}

/** The kind's default followed by its presets. */
export function getTemplatesOfKind(kind: ItemKind): ItemTemplate[] {
  const variants = itemVariants.filter((variant) => itemPresets[variant].kind === kind);
  return [getKindTemplate(kind), ...variants.map(getVariantTemplate)];
}

export function getTypicalGuyLineMargin(item: Pick<PlacedItem, 'kind' | 'variant'>): number {
  const variant = getKnownVariant(item);
  const preset: ItemPreset | undefined = variant && itemPresets[variant];
  return preset?.typicalGuyLineMarginM ?? defaultGuyLineMarginM;
}
