import {
  defaultDimensions,
  type ItemKind,
  type ItemShape,
  type ItemTemplate,
} from '~/lib/items/itemKinds';

import type { GearCategory, GearItem } from '../model/gearItem';

const defaultKindByCategory: Record<GearCategory, ItemKind> = {
  shelter: 'tent',
  sleeping: 'custom',
  kitchen: 'custom',
  furniture: 'table',
  lighting: 'custom',
  other: 'custom',
};

export function getGearKind({ kind, category }: Pick<GearItem, 'kind' | 'category'>): ItemKind {
  return kind ?? defaultKindByCategory[category];
}

export function getGearShape(gearItem: Pick<GearItem, 'kind' | 'category' | 'shape'>): ItemShape {
  return gearItem.shape ?? defaultDimensions[getGearKind(gearItem)].shape;
}

/** The item that `gearItem` becomes on the canvas. Each missing size takes the palette default. */
export function getGearTemplate(gearItem: Omit<GearItem, 'id'> & { id?: string }): ItemTemplate {
  const kind = getGearKind(gearItem);
  const shape = getGearShape(gearItem);
  const defaults = defaultDimensions[kind];
  const width = gearItem.widthM ?? defaults.width;
  return {
    kind,
    shape,
    width,
    length: shape === 'circle' ? width : (gearItem.lengthM ?? defaults.length),
    heightM: gearItem.heightM ?? defaults.heightM,
    label: gearItem.name,
    gearId: gearItem.id,
    variant: gearItem.variant,
  };
}
