import type { PlacedItem } from '~/features/plan/model/placedItem';
import { getFireClearance, getSmokePolygon } from '~/features/plan/util/clearances';
import { getOccupiedFootprint } from '~/features/plan/util/placementWarnings';
import { getBounds, uniteBounds, type Bounds } from '~/lib/geometry/bounds';
import { getFootprintBounds, toPlanPoint, type Footprint } from '~/lib/geometry/footprint';
import type { Point } from '~/lib/geometry/point';
import { getItemTraits, type ItemTraits } from '~/lib/items/itemTraits';

import type { LayoutSite } from '../model/layoutWarning';

const doorwaySizeM = 1;

/** What the rules read of an item, computed once for each placement. */
export interface ItemGeometry {
  item: PlacedItem;
  traits: ItemTraits;
  occupied: Footprint;
  doorway?: Footprint;
  fireClearance?: Footprint;
  smoke?: Point[];
  /** Contains all of the above. No pair rule applies to items whose `bounds` are disjoint. */
  bounds: Bounds;
}

/** The square before the middle of the item's front edge. */
export function getDoorway(item: Footprint): Footprint {
  const depthM = item.shape === 'circle' ? item.width : item.length;
  const { x, y } = toPlanPoint({ x: 0, y: (depthM + doorwaySizeM) / 2 }, item);
  const { rotation } = item;
  return { shape: 'rect', x, y, width: doorwaySizeM, length: doorwaySizeM, rotation };
}

export function createItemGeometry(item: PlacedItem, site: LayoutSite): ItemGeometry {
  const traits = getItemTraits(item);
  const occupied = getOccupiedFootprint(item);
  const doorway = traits.hasDoor ? getDoorway(item) : undefined;
  const fireClearance = traits.isFire ? getFireClearance(item) : undefined;
  const smoke = traits.isFire ? getSmokePolygon(item, site.wind, site.northBearing) : undefined;

  let bounds = getFootprintBounds(fireClearance ?? occupied);
  if (doorway) bounds = uniteBounds(bounds, getFootprintBounds(doorway));
  if (smoke) bounds = uniteBounds(bounds, getBounds(smoke));
  return { item, traits, occupied, doorway, fireClearance, smoke, bounds };
}
