import type { PlacedItem } from '~/features/plan/model/placedItem';
import { createItem } from '~/features/plan/util/createItem';
import type { Point } from '~/lib/geometry/point';
import { defaultDimensions, type ItemKind } from '~/lib/items/itemKinds';
import { itemPresets, type ItemVariant } from '~/lib/items/itemPresets';

export type ItemSpecification = ({ kind: ItemKind } | { variant: ItemVariant }) &
  Point &
  Partial<Omit<PlacedItem, 'kind' | 'variant'>>;

/** Palette items and presets at their default sizes, stacked in the given order. Ids are not UUIDs. */
export function arrangeItems(planId: string, specifications: ItemSpecification[]): PlacedItem[] {
  return specifications.map((specification, index) => {
    const template =
      'variant' in specification
        ? itemPresets[specification.variant]
        : { kind: specification.kind, ...defaultDimensions[specification.kind] };
    const placement = { id: `${planId}-${index}`, planId, x: 0, y: 0, z: index };
    return { ...createItem(template, placement), ...specification };
  });
}
