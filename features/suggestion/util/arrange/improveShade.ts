import type { PlacedItem } from '~/features/plan/model/placedItem';
import { getFootprintPolygon } from '~/lib/geometry/footprint';
import { isFootprintInPolygon } from '~/lib/geometry/overlap';
import { addPoints, getDistance, scalePoint, type Point } from '~/lib/geometry/point';
import { getItemTraits } from '~/lib/items/itemTraits';
import type { Task } from '~/lib/runInBatches';

import { createUnitValidator } from '../itemUnit';
import type { CampUnit } from './campUnits';
import { moveUnit, squareDirections } from './candidates';
import { stiffnesses } from './costTerms';
import { createUnitCost, type LayoutProblem } from './layoutCost';
import { measureGoal } from './measureLayout';
import { getLeadPlacement, getPlacedItems, type Layout, type PlacedUnit } from './placedUnit';
import { getReceivers, type ShadeGoal } from './shadeCost';

/** A small change to the unit at `index` of a layout. `applyOffset` returns null to rule it out. */
interface Adjustment {
  index: number;
  stepsM: number[];
  applyOffset: (placed: PlacedUnit, offset: Point) => PlacedUnit | null;
}

/** Each receiver of each layout counts as one measurement. */
const maxMeasurementCount = 24;
/** Among more receivers, the errors of the estimate average out. */
const maxReceiverCount = 3;
/** About the cost of the estimate's error, which is therefore no reason to reject a move. */
const maxCostIncrease = 70;
const maxRoofOffsetM = 1.15;

function countCoveredItems({ followers }: CampUnit, roof: PlacedItem): number {
  const roofPolygon = getFootprintPolygon(roof);
  return followers.filter((item) => isFootprintInPolygon(item, roofPolygon)).length;
}

/** Moves a living area and its furniture under their roof, which must still cover the furniture. */
function shiftUnderRoof(placed: PlacedUnit, offset: Point): PlacedUnit | null {
  const { unit } = placed;
  const roof = unit.followers.find((item) => getItemTraits(item).isRoof);
  if (!roof) return null;
  const lead = { ...unit.lead, ...addPoints(unit.lead, offset) };
  const followers = unit.followers.map((item) =>
    item === roof ? item : { ...item, ...addPoints(item, offset) },
  );
  const shifted = { ...unit, lead, followers };
  const isCovered = countCoveredItems(shifted, roof) >= countCoveredItems(unit, roof);
  return isCovered && getDistance(lead, roof) <= maxRoofOffsetM
    ? { ...placed, unit: shifted }
    : null;
}

/** Moves of `placed` that its estimated cost does not rule out. */
function createMove(problem: LayoutProblem, layout: Layout, placed: PlacedUnit): Adjustment {
  const others = layout.filter((other) => other !== placed);
  const getCost = createUnitCost(problem, placed.unit, others);
  const maxCost = getCost(placed, stiffnesses.soft, Infinity) + maxCostIncrease;

  function applyOffset(current: PlacedUnit, offset: Point): PlacedUnit | null {
    const moved = moveUnit(problem.site, current, offset);
    // The estimate knows only the unit as it was before `shiftUnderRoof`.
    const cost = getCost({ ...moved, unit: placed.unit }, stiffnesses.soft, maxCost);
    return cost < maxCost ? moved : null;
  }
  return { index: layout.indexOf(placed), stepsM: [0.3, 0.12], applyOffset };
}

/** The adjustments that tend to gain most come first. */
function getAdjustments(problem: LayoutProblem, goal: ShadeGoal, layout: Layout): Adjustment[] {
  const living = layout.filter(({ unit }) => unit.lead.id === unit.livingId);
  const tents = layout.filter(({ unit }) => unit.role === 'tent');
  const toMove = (placed: PlacedUnit) => createMove(problem, layout, placed);
  if (goal === 'sleepIn') return [...tents, ...living].map(toMove);
  return living.flatMap((placed) => [
    { index: layout.indexOf(placed), stepsM: [0.4, 0.2], applyOffset: shiftUnderRoof },
    toMove(placed),
  ]);
}

/**
 * Adjusts a valid layout on its exactly measured shade, within `maxMeasurementCount`. The search
 * before it only estimates shade, to about 15 minutes.
 */
export function* improveShade(
  problem: LayoutProblem,
  goal: ShadeGoal,
  start: Layout,
): Task<Layout> {
  const { plan, fixedItems } = problem.site;
  const getItems = (layout: Layout) => [...fixedItems, ...layout.flatMap(getPlacedItems)];
  const receiverCount = getReceivers(problem, goal).length;
  if (receiverCount > maxReceiverCount) return start;
  let measurementCount = 0;

  function* measureMinutes(layout: Layout): Task<number> {
    measurementCount += receiverCount;
    const input = { plan, items: getItems(layout), livingId: problem.livingItem?.id };
    return (yield* measureGoal(goal, input))?.score ?? 0;
  }

  let best = { layout: start, minutes: yield* measureMinutes(start) };

  /** True when the adjustment is valid and gains shade. It is then part of `best`. */
  function* tryAdjustment({ index, applyOffset }: Adjustment, offset: Point): Task<boolean> {
    const current = best.layout[index];
    const next = current && measurementCount < maxMeasurementCount && applyOffset(current, offset);
    if (!next) return false;
    const layout = best.layout.map((placed) => (placed === current ? next : placed));
    const isValid = createUnitValidator(plan, getItems(layout), next.unit);
    if (!isValid(getLeadPlacement(next)) || !problem.isEligible(layout)) return false;
    const minutes = yield* measureMinutes(layout);
    if (minutes <= best.minutes) return false;
    best = { layout, minutes };
    return true;
  }

  for (const adjustment of getAdjustments(problem, goal, start)) {
    for (const stepM of adjustment.stepsM) {
      for (const direction of squareDirections) {
        let hasGained = true;
        while (hasGained)
          hasGained = yield* tryAdjustment(adjustment, scalePoint(direction, stepM));
      }
    }
  }
  return best.layout;
}
