import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Plan } from '~/features/plan/model/plan';
import { computeShadowSamples } from '~/features/sun/util/exposure';
import { computeShadeMap } from '~/features/sun/util/shadeMap';
import { getShadePlane, groundPlane, hasShadow } from '~/features/sun/util/shadows';
import { getSunSamples, type DayPeriod } from '~/features/sun/util/sunSamples';
import { getBounds } from '~/lib/geometry/bounds';
import { clamp } from '~/lib/math';
import { scaleProgress, type Task } from '~/lib/runInBatches';

import type { SpotGoal } from '../model/suggestion';
import { combineShade, getEvenSubset } from './combinedShade';
import type { CostEstimator } from './findShortlist';
import { prepareSunEstimators } from './footprintSun';
import { placeUnit, type ItemUnit } from './itemUnit';

/** The map only picks the shortlist, which is then measured on every sample. */
const sampleStride = 7;
const coarseChordCount = 6;
const fineChordCount = 20;
const attachedSampleCount = 10;

export interface SpotScene {
  plan: Plan;
  unit: ItemUnit;
  /** Every item that is not part of `unit`. */
  casters: PlacedItem[];
  dayPeriod: DayPeriod;
  goal: SpotGoal;
}

/** The followers that can shade the lead. `unitItems` starts with the lead. */
export function getAttachedCasters(unitItems: readonly PlacedItem[]): PlacedItem[] {
  return unitItems
    .slice(1)
    .filter((item) => hasShadow(item) && item.heightM > groundPlane.minCasterHeightM);
}

/** Cells much smaller than a tenth of the item would add time and no accuracy. */
function getMapResolution({ width, length }: PlacedItem) {
  const cellSizeM = Math.min(width, length) / 10;
  return { targetCellCount: 160_000, minCellSizeM: clamp(cellSizeM, 0.2, 0.3) };
}

/** The cost is the lead's mean share in sun, negated for the goal `sun`. */
export function* createSpotEstimators(
  { plan, unit, casters, dayPeriod, goal }: SpotScene,
  rotations: number[],
): Task<CostEstimator[]> {
  const { lead, followers } = unit;
  const shadeMap = yield* computeShadeMap({
    site: plan,
    outline: plan.outline,
    items: casters,
    plane: getShadePlane(lead),
    dayPeriod,
    resolution: getMapResolution(lead),
    sampleStride,
  });
  const createEstimator = prepareSunEstimators(shadeMap, getBounds(plan.outline), lead);
  const sign = goal === 'shade' ? 1 : -1;
  if (shadeMap.periodMinutes === 0 || getAttachedCasters([lead, ...followers]).length === 0) {
    return rotations.map((rotation) => ({
      rotation,
      estimateCost: createEstimator(rotation, coarseChordCount, sign),
      measureCost: createEstimator(rotation, fineChordCount, sign),
    }));
  }

  // A tarp moves with the lead. `estimateCost` treats its shade as independent of the map's, and
  // `measureCost` measures both at a few sun positions.
  const sunSamples = getEvenSubset(getSunSamples(plan, dayPeriod), attachedSampleCount);
  const sampleShadows = (items: PlacedItem[]) =>
    scaleProgress(computeShadowSamples(sunSamples, items, plan.northBearing), 1, 1);
  const otherSamples = yield* sampleShadows(casters);
  const estimators: CostEstimator[] = [];
  for (const rotation of rotations) {
    const origin = { x: 0, y: 0, rotation };
    const samples = yield* sampleShadows(getAttachedCasters(placeUnit(unit, origin)));
    const shade = combineShade({ ...lead, ...origin }, samples, otherSamples);
    const weight = sign * (1 - shade.attachedFraction);
    estimators.push({
      rotation,
      estimateCost: createEstimator(rotation, coarseChordCount, weight),
      measureCost: (position) => sign * (1 - shade.measureAt(position)),
    });
  }
  return estimators;
}
