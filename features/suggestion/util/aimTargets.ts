import type { PlacedItem } from '~/features/plan/model/placedItem';
import { createItem } from '~/features/plan/util/createItem';
import { getDistanceToFootprint } from '~/lib/geometry/footprint';
import { getDistance, type Point } from '~/lib/geometry/point';
import { getKindTemplate } from '~/lib/items/itemTemplates';
import { getItemTraits } from '~/lib/items/itemTraits';

export const pointTargetId = 'point';
/** The ground that one or two seated people use. */
const pointTargetDiameterM = 1.5;

/** The items that `tarp` can be aimed at: living areas, then tables, each nearest first. */
export function getAimTargets(tarp: PlacedItem, items: readonly PlacedItem[]): PlacedItem[] {
  return (['isLivingArea', 'isTable'] as const).flatMap((trait) =>
    items
      .filter((item) => getItemTraits(item)[trait])
      .sort((first, second) => getDistance(first, tarp) - getDistance(second, tarp)),
  );
}

/** The table at `point`, or else a small circle of ground around it. */
export function getTargetAt({ x, y }: Point, items: readonly PlacedItem[]): PlacedItem {
  const table = items.find(
    (item) => getItemTraits(item).isTable && getDistanceToFootprint({ x, y }, item) === 0,
  );
  const size = { width: pointTargetDiameterM, length: pointTargetDiameterM };
  const template = { ...getKindTemplate('zone'), ...size, shape: 'circle' } as const;
  return table ?? createItem(template, { id: pointTargetId, planId: '', x, y, z: 0 });
}
