import { findFreePlacement } from '~/features/layoutCheck/util/findFreePlacement';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import { createItem } from '~/features/plan/util/createItem';
import { isOutsideSite } from '~/features/plan/util/placementWarnings';
import { roundDegrees } from '~/lib/geometry/angle';
import { getBounds, getBoundsCenter } from '~/lib/geometry/bounds';
import { getFootprintPolygon, toPlanPoint } from '~/lib/geometry/footprint';
import { subtractPoints, type Point } from '~/lib/geometry/point';
import { getRectangleVertices } from '~/lib/geometry/polygon';
import { getKindTemplate, getTemplate } from '~/lib/items/itemTemplates';
import { roundTo } from '~/lib/math';

import type { Layout, StarterItem, StarterLayout } from '../model/starterLayouts';
import { getStarterHouseholds, type PlanGroup } from './starterHouseholds';

interface StarterContext {
  planId: string;
  generateId: () => string;
  /** The plan's households and group gear so far. */
  group?: PlanGroup;
}

/** Upright first, then the angles that an irregular pitch may need. Each is also tried sideways. */
const candidateRotationsDeg = [0, 15, 345, 30, 330, 45];

/** The starter's items on its own rectangular pitch. */
export function createStarterLayout(starter: StarterLayout, context: StarterContext): Layout {
  const { planId, generateId, group = {} } = context;
  const households = getStarterHouseholds(group, starter.householdCount ?? 0, generateId);

  function createStarterItem(entry: StarterItem, z: number): PlacedItem {
    const template = getTemplate(entry);
    const { rotation = 0, width = template.width, length = template.length } = entry;
    const household = households[entry.householdIndex ?? -1];
    const placement = {
      id: generateId(),
      planId,
      x: roundTo(entry.x, 2),
      y: roundTo(entry.y, 2),
      z,
    };
    return {
      ...createItem({ ...template, width: roundTo(width, 2), length }, placement),
      rotation,
      ...(household && { householdId: household.id }),
    };
  }

  return {
    outline: getRectangleVertices(starter.widthM, starter.lengthM),
    items: starter.items.map(createStarterItem),
    households,
  };
}

/**
 * Moves and rotates the layout's items as one block to a position inside `outline`. Returns
 * `layout` itself when `outline` is empty, and null when the block does not fit.
 */
export function fitLayoutToOutline(layout: Layout, outline: Point[]): Layout | null {
  if (outline.length === 0) return layout;
  const { items } = layout;
  const bounds = getBounds(items.flatMap(getFootprintPolygon));
  const size = { width: bounds.maxX - bounds.minX, length: bounds.maxY - bounds.minY };
  const viewBounds = getBounds(outline);
  const site = { outline, northBearing: 0 };
  const placement = { id: '', planId: '', z: 0, ...getBoundsCenter(viewBounds) };
  const area = createItem({ ...getKindTemplate('zone'), ...size }, placement);

  for (const rotation of candidateRotationsDeg) {
    const block = findFreePlacement({ ...area, rotation }, site, [], viewBounds);
    if (isOutsideSite(outline, block)) continue;
    const movedItems = items.map((original) => {
      const { x, y } = toPlanPoint(subtractPoints(original, getBoundsCenter(bounds)), block);
      const itemRotation = roundDegrees(original.rotation + block.rotation);
      return { ...original, x: roundTo(x, 2), y: roundTo(y, 2), rotation: itemRotation };
    });
    return { ...layout, outline, items: movedItems };
  }
  return null;
}
