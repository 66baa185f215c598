import type { PlacedItem } from '~/features/plan/model/placedItem';
import { getSunlight } from '~/features/sun/util/shadows';
import { getSunSamples } from '~/features/sun/util/sunSamples';
import { getDirection } from '~/lib/geometry/angle';
import { addPoints, getDotProduct, scalePoint } from '~/lib/geometry/point';
import { getItemTraits } from '~/lib/items/itemTraits';
import { roundTo } from '~/lib/math';
import type { Task } from '~/lib/runInBatches';

import { createUnitValidator, placeUnit, replaceItems } from '../itemUnit';
import type { LayoutSearch } from './layoutSearch';
import { measureGoal } from './measureLayout';

/** On each of the site's axes. The furniture stays under a roof that overhangs by this much more. */
const offsetM = 0.45;
const minGainMinutes = 10;

/**
 * Moves the living area and its furniture a little toward where their roof's afternoon shadow falls,
 * when that is valid and gives more shade. `items` is a finished layout.
 */
export function* shiftIntoShade(
  { site, movableUnits, livingItem }: LayoutSearch,
  items: PlacedItem[],
): Task<PlacedItem[]> {
  const { plan, axisDeg } = site;
  const isRoof = (item: PlacedItem) => getItemTraits(item).isRoof;
  const campUnit = movableUnits.find(({ lead }) => lead.id === livingItem?.id);
  const lead = items.find(({ id }) => id === livingItem?.id);
  if (!lead || !campUnit?.followers.some(isRoof)) return items;
  const furnitureIds = campUnit.followers.filter((item) => !isRoof(item)).map(({ id }) => id);
  const unit = { lead, followers: items.filter(({ id }) => furnitureIds.includes(id)) };
  const isValid = createUnitValidator(plan, items, unit);

  const shadowDirection = getSunSamples(plan, 'afternoon', 7)
    .flatMap(({ solarPosition }) => getSunlight(solarPosition, plan.northBearing)?.direction ?? [])
    .reduce(addPoints, { x: 0, y: 0 });
  const axisOffsets = [0, 90, 180, 270]
    .map((angleDeg) => scalePoint(getDirection(axisDeg + angleDeg), offsetM))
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

  let best = { items, minutes: yield* measureMinutes(items) };
  for (const { x, y } of offsets) {
    const placement = {
      x: roundTo(lead.x + x, 2),
      y: roundTo(lead.y + y, 2),
      rotation: lead.rotation,
    };
    if (!isValid(placement)) continue;
    const shiftedItems = replaceItems(items, placeUnit(unit, placement));
    const minutes = yield* measureMinutes(shiftedItems);
    if (minutes >= best.minutes + minGainMinutes) best = { items: shiftedItems, minutes };
  }
  return best.items;
}
