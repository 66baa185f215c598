import { findFreePlacement } from '~/features/layoutCheck/util/findFreePlacement';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import { createItem } from '~/features/plan/util/createItem';
import { isOutsideSite } from '~/features/plan/util/placementWarnings';
import { roundDegrees } from '~/lib/geometry/angle';
import { getBounds, getBoundsCenter } from '~/lib/geometry/bounds';
import { getFootprintPolygon, toPlanPoint } from '~/lib/geometry/footprint';
import { subtractPoints, type Point } from '~/lib/geometry/point';
import { getRectangleVertices } from '~/lib/geometry/polygon';
import type { Translate } from '~/lib/i18n/translator';
import { getKindTemplate, getTemplate } from '~/lib/items/itemTemplates';
import { roundTo } from '~/lib/math';

import type { Layout, StarterItem, StarterLayout } from '../model/starterLayouts';

interface StarterContext {
  planId: string;
  generateId: () => string;
  t: Translate;
}

/** Upright first, then sideways, then the angles that an irregular pitch may need. */
const candidateRotationsDeg = [0, 90, 15, 345, 30, 330, 45, 315, 60, 300, 75, 285];

function createStarterItem(entry: StarterItem, z: number, context: StarterContext): PlacedItem {
  const { x, y, rotation = 0, color, householdNumber } = entry;
  const template = getTemplate(entry);
  const { width = template.width, length = template.length } = entry;
  const label = householdNumber ? context.t('starter.household', { number: householdNumber }) : '';
  const placement = { id: context.generateId(), planId: context.planId, x, y, z };
  return {
    ...createItem({ ...template, width, length, label }, placement),
    rotation,
    ...(color && { color }),
  };
}

/** The starter's items on its own rectangular pitch. */
export function createStarterLayout(starter: StarterLayout, context: StarterContext): Layout {
  return {
    outline: getRectangleVertices(starter.widthM, starter.lengthM),
    items: starter.items.map((entry, z) => createStarterItem(entry, z, context)),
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
      const itemRotation = roundDegrees(original.rotation + rotation);
      return { ...original, x: roundTo(x, 2), y: roundTo(y, 2), rotation: itemRotation };
    });
    return { outline, items: movedItems };
  }
  return null;
}
