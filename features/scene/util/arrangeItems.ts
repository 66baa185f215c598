import type { PlacedItem } from '~/features/plan/model/placedItem';
import { createItem } from '~/features/plan/util/createItem';
import type { Point } from '~/lib/geometry/point';
import type { ItemKind } from '~/lib/items/itemKinds';
import type { ItemVariant } from '~/lib/items/itemPresets';
import { getTemplate } from '~/lib/items/itemTemplates';

export type ItemSpecification = ({ kind: ItemKind } | { variant: ItemVariant }) &
  Point &
  Partial<Omit<PlacedItem, 'kind' | 'variant'>>;

/** Palette items and presets at their default sizes, stacked in the given order. Ids are not UUIDs. */
export function arrangeItems(planId: string, specifications: ItemSpecification[]): PlacedItem[] {
  return specifications.map((specification, index) => {
    const placement = { id: `${planId}-${index}`, planId, x: 0, y: 0, z: index };
    return { ...createItem(getTemplate(specification), placement), ...specification };
  });
}
