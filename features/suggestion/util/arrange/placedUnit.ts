import type { PlacedItem } from '~/features/plan/model/placedItem';
import { rotatePoint, roundDegrees } from '~/lib/geometry/angle';
import { roundTo } from '~/lib/math';

import type { Placement } from '../../model/suggestion';
import { placeUnit, replaceItems } from '../itemUnit';
import { createBox, createParallelBox, type Box } from './box';
import type { CampUnit } from './campUnits';

export interface PlacedUnit {
  unit: CampUnit;
  box: Box;
  /** The square before a tent's door. */
  doorway: Box | null;
}

export type Layout = readonly PlacedUnit[];

const doorwaySize = { halfWidthM: 0.5, halfLengthM: 0.5, radiusM: 0 };

/** `placement` is that of the unit's box. */
export function createPlacedUnit(unit: CampUnit, placement: Placement): PlacedUnit {
  const box = createBox(unit.size, placement);
  const doorwayOffsetM = box.halfLengthM + box.radiusM + doorwaySize.halfLengthM;
  const doorway = unit.role === 'tent' ? createParallelBox(box, doorwaySize, doorwayOffsetM) : null;
  return { unit, box, doorway };
}

export function getLeadPlacement({ unit: { lead }, box }: PlacedUnit): Placement {
  const offset = rotatePoint(lead, box.rotation);
  return {
    x: roundTo(box.x + offset.x, 2),
    y: roundTo(box.y + offset.y, 2),
    rotation: roundDegrees(box.rotation + lead.rotation),
  };
}

export function getPlacedItems(placed: PlacedUnit): PlacedItem[] {
  return placeUnit(placed.unit, getLeadPlacement(placed));
}

/** `items` with those of `layout` moved. */
export function applyLayout(items: readonly PlacedItem[], layout: Layout): PlacedItem[] {
  return replaceItems(items, layout.flatMap(getPlacedItems));
}
