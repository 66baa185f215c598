import type { Point } from '~/lib/geometry/point';
import type { ItemTemplate } from '~/lib/items/itemKinds';
import { hasHeight } from '~/lib/items/itemTraits';

import type { PlacedItem } from '../model/placedItem';

export function createItem(
  { kind, variant, label = '', gearId, shape, width, length, heightM }: ItemTemplate,
  placement: Point & { id: string; planId: string; z: number },
): PlacedItem {
  return {
    ...placement,
    kind,
    label,
    shape,
    width,
    length,
    heightM,
    rotation: 0,
    castsShadow: hasHeight({ kind, variant }),
    ...(variant && { variant }),
    ...(gearId && { gearId }),
  };
}
