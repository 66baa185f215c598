import { defaultDimensions, type ItemKind, type ItemTemplate } from '~/lib/items/itemKinds';

import type { GearCategory, GearItem } from '../model/gearItem';

export const defaultKindByCategory: Record<GearCategory, ItemKind> = {
  shelter: 'tent',
  sleeping: 'custom',
  kitchen: 'custom',
  furniture: 'table',
  lighting: 'custom',
  other: 'custom',
};

/** The item that `gearItem` becomes on the canvas. Each missing size takes the palette default. */
export function getGearTemplate(gearItem: GearItem): ItemTemplate {
  const kind = gearItem.kind ?? defaultKindByCategory[gearItem.category];
  const defaults = defaultDimensions[kind];
  const shape = gearItem.shape ?? defaults.shape;
  const width = gearItem.widthM ?? defaults.width;
  return {
    kind,
    shape,
    width,
    length: shape === 'circle' ? width : (gearItem.lengthM ?? defaults.length),
    heightM: gearItem.heightM ?? defaults.heightM,
    label: gearItem.name,
    gearId: gearItem.id,
    ...(gearItem.variant && { variant: gearItem.variant }),
  };
}
