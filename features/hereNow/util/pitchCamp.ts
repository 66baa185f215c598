import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Plan } from '~/features/plan/model/plan';
import { getSunSamples } from '~/features/sun/util/sunSamples';
import { aimTarp } from '~/features/suggestion/util/aimTarp';
import { arrangeCamp } from '~/features/suggestion/util/arrangeCamp';
import { findArrangeObstacle } from '~/features/suggestion/util/findArrangeObstacle';
import { createUnitValidator, replaceItems } from '~/features/suggestion/util/itemUnit';
import { getBounds, getBoundsCenter } from '~/lib/geometry/bounds';
import { expandFootprint, getFootprintPolygon } from '~/lib/geometry/footprint';
import { doFootprintsOverlap, isFootprintInPolygon } from '~/lib/geometry/overlap';
import { interpolatePoint } from '~/lib/geometry/point';
import { getItemTraits } from '~/lib/items/itemTraits';
import { roundTo } from '~/lib/math';
import { scaleProgress, type Task } from '~/lib/runInBatches';

import { findSummaryItems } from './campSummary';

/** Of the way from the tarp's position to the aimed one, preferred first. */
const moveFractions = [1, 0.8, 0.6, 0.4, 0.2];
const minTentGapM = 0.6;

function isClearOfTents(tarp: PlacedItem, items: readonly PlacedItem[]): boolean {
  const tents = items.filter((item) => getItemTraits(item).hasDoor);
  return !tents.some((tent) => doFootprintsOverlap(expandFootprint(tarp, minTentGapM), tent));
}

/**
 * Stops the search at its first layout, which favours a cool afternoon. Only roofs give shade in it,
 * because a car or tent placed as a sunshade would stand where `shadeTable` moves the tarp.
 */
function* findFirstLayout(plan: Plan, items: readonly PlacedItem[]): Task<PlacedItem[] | null> {
  const layouts: PlacedItem[][] = [];
  const search = arrangeCamp({
    plan,
    items: items.map((item) =>
      getItemTraits(item).isRoof ? item : { ...item, castsShadow: false },
    ),
    onLayout: (layout) => layouts.push(layout.items),
  });
  for (let step = search.next(); !step.done && layouts.length === 0; step = search.next()) {
    yield step.value;
  }
  const casterIds = new Set(items.filter((item) => item.castsShadow).map(({ id }) => id));
  return layouts[0]?.map((item) => ({ ...item, castsShadow: casterIds.has(item.id) })) ?? null;
}

/**
 * Arranges as many of `items` as the outline has room for. The last resort is one shelter alone,
 * which keeps its warning when even that does not fit.
 */
export function* pitchCamp(plan: Plan, items: readonly PlacedItem[]): Task<PlacedItem[]> {
  const layout = yield* scaleProgress(findFirstLayout(plan, items), 0, 0.7);
  if (layout) return layout;

  const obstacle = yield* scaleProgress(findArrangeObstacle({ plan, items }), 0.7, 1);
  if (obstacle.type === 'fitsWithout') return obstacle.layout.items;

  const { tent, shelter } = findSummaryItems(items);
  const keptItem = tent ?? shelter;
  if (!keptItem) return [];
  const keptItems = [{ ...keptItem, ...getBoundsCenter(getBounds(plan.outline)), rotation: 0 }];
  return (yield* scaleProgress(findFirstLayout(plan, keptItems), 1, 1)) ?? keptItems;
}

/**
 * Moves the tarp to where it shades the table for most of the afternoon that is left at `now`. With
 * `isRainExpected`, it moves only as far as still covers the table.
 */
export function* shadeTable(
  plan: Plan,
  items: PlacedItem[],
  { now, isRainExpected }: { now: Date; isRainExpected: boolean },
): Task<PlacedItem[]> {
  const { tarp, table } = findSummaryItems(items);
  if (!tarp || !table) return items;
  const sunSamples = getSunSamples(plan, 'afternoon').filter(({ time }) => time >= now);
  const result = yield* aimTarp({ plan, items, tarp, target: table, sunSamples });
  if (!result.ok) return items;

  const isValid = createUnitValidator(plan, items, { lead: tarp, followers: [] });
  const movedTarp = moveFractions
    .map((fraction) => {
      const { x, y } = interpolatePoint(tarp, result.aim, fraction);
      return { ...tarp, x: roundTo(x, 2), y: roundTo(y, 2), rotation: result.aim.rotation };
    })
    .filter((moved) => !isRainExpected || isFootprintInPolygon(table, getFootprintPolygon(moved)))
    .find((moved) => isValid(moved) && isClearOfTents(moved, items));
  return movedTarp ? replaceItems(items, [movedTarp]) : items;
}
