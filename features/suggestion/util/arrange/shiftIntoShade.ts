import type { PlacedItem } from '~/features/plan/model/placedItem';
import { getSunlight } from '~/features/sun/util/shadows';
import { getSunSamples } from '~/features/sun/util/sunSamples';
import { getDirection } from '~/lib/geometry/angle';
import { getFootprintPolygon } from '~/lib/geometry/footprint';
import { isFootprintInPolygon } from '~/lib/geometry/overlap';
import { addPoints, getDotProduct, scalePoint } from '~/lib/geometry/point';
import { getItemTraits } from '~/lib/items/itemTraits';
import { roundTo } from '~/lib/math';
import type { Task } from '~/lib/runInBatches';

import { createUnitValidator, placeUnit, replaceItems } from '../itemUnit';
import type { LayoutSearch } from './layoutSearch';
import { measureGoal } from './measureLayout';

/** On each of the site's axes. */
const stepM = 0.4;
const maxStepCount = 2;

/**
 * Moves the living area and its furniture a little toward where their roof's afternoon shadow falls,
 * while that is valid, gives more shade and keeps the furniture under the roof.
 */
export function* shiftIntoShade(
  { site, movableUnits, livingItem }: LayoutSearch,
  items: PlacedItem[],
): Task<PlacedItem[]> {
  const { plan, axisDeg } = site;
  const isRoof = (item: PlacedItem) => getItemTraits(item).isRoof;
  const campUnit = movableUnits.find(({ lead }) => lead.id === livingItem?.id);
  const lead = items.find(({ id }) => id === livingItem?.id);
  const roofId = campUnit?.followers.find(isRoof)?.id;
  const roof = items.find(({ id }) => id === roofId);
  if (!lead || !campUnit || !roof) return items;
  const furnitureIds = campUnit.followers.filter((item) => !isRoof(item)).map(({ id }) => id);
  const unit = { lead, followers: items.filter(({ id }) => furnitureIds.includes(id)) };
  const isValid = createUnitValidator(plan, items, unit);

  const shadowDirection = getSunSamples(plan, 'afternoon', 7)
    .flatMap(({ solarPosition }) => getSunlight(solarPosition, plan.northBearing)?.direction ?? [])
    .reduce(addPoints, { x: 0, y: 0 });
  const axisOffsets = [0, 90, 180, 270]
    .map((angleDeg) => scalePoint(getDirection(axisDeg + angleDeg), stepM))
    .filter((offset) => getDotProduct(offset, shadowDirection) > 0);
  const offsets = [...axisOffsets, axisOffsets.reduce(addPoints, { x: 0, y: 0 })];

  function* measureMinutes(layoutItems: PlacedItem[]): Task<number> {
    const measure = yield* measureGoal('coolAfternoon', {
      plan,
      items: layoutItems,
      livingId: livingItem?.id,
    });
    return measure?.score ?? 0;
  }

  const roofPolygon = getFootprintPolygon(roof);
  const countCovered = (unitItems: PlacedItem[]) =>
    unitItems.filter((item) => isFootprintInPolygon(item, roofPolygon)).length;

  let best = { items, minutes: yield* measureMinutes(items) };
  for (let stepCount = 1; stepCount <= maxStepCount; stepCount++) {
    for (const offset of offsets) {
      const { x, y } = addPoints(lead, scalePoint(offset, stepCount));
      const placement = { x: roundTo(x, 2), y: roundTo(y, 2), rotation: lead.rotation };
      const unitItems = placeUnit(unit, placement);
      const isCovered = countCovered(unitItems.slice(1)) >= countCovered(unit.followers);
      if (!isCovered || !isValid(placement)) continue;
      const shiftedItems = replaceItems(items, unitItems);
      const minutes = yield* measureMinutes(shiftedItems);
      if (minutes > best.minutes) best = { items: shiftedItems, minutes };
    }
  }
  return best.items;
}
