import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Plan } from '~/features/plan/model/plan';
import { computeShadowSamples } from '~/features/sun/util/exposure';
import { computeShadeMap } from '~/features/sun/util/shadeMap';
import { getShadePlane, groundPlane, hasShadow } from '~/features/sun/util/shadows';
import { getSunSamples, type DayPeriod } from '~/features/sun/util/sunSamples';
import { getBounds } from '~/lib/geometry/bounds';
import { clamp } from '~/lib/math';
import { scaleProgress, type Task } from '~/lib/runInBatches';

import { getGoalScore, type SpotGoal } from '../model/suggestion';
import { combineShade, getEvenSubset } from './combinedShade';
import type { Estimators } from './findCandidates';
import { placeUnit, type ItemUnit } from './itemUnit';
import { prepareShadeEstimators, type ShadeEstimator } from './shadeEstimate';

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

function mapEstimate(
  { rotation, estimateAt }: ShadeEstimator,
  transform: (shadeFraction: number) => number,
): ShadeEstimator {
  return {
    rotation,
    estimateAt(position) {
      const shadeFraction = estimateAt(position);
      return shadeFraction < 0 ? shadeFraction : transform(shadeFraction);
    },
  };
}

/**
 * Adds the shade of a tarp that moves with the item. The coarse estimate treats it as independent
 * of the map's shade, and the fine one measures both at a few sun positions.
 */
function* addAttachedShade(scene: SpotScene, mapEstimators: ShadeEstimator[]): Task<Estimators> {
  const { plan, unit, casters, dayPeriod } = scene;
  const sunSamples = getEvenSubset(getSunSamples(plan, dayPeriod), attachedSampleCount);
  const otherSamples = yield* computeShadowSamples(sunSamples, casters, plan.northBearing);
  const result: Estimators = { estimators: [], fineEstimators: [] };
  for (const estimator of mapEstimators) {
    const { rotation } = estimator;
    const origin = { x: 0, y: 0, rotation };
    const attachedCasters = getAttachedCasters(placeUnit(unit, origin));
    const samples = yield* computeShadowSamples(sunSamples, attachedCasters, plan.northBearing);
    const item = { ...unit.lead, ...origin };
    const { attachedFraction, measureAt } = combineShade(item, samples, otherSamples);
    result.estimators.push(
      mapEstimate(estimator, (fraction) => attachedFraction + (1 - attachedFraction) * fraction),
    );
    result.fineEstimators.push({ rotation, estimateAt: measureAt });
  }
  return result;
}

/** Estimators of how well the unit meets the scene's goal, one for each of `rotations`. */
export function* createSpotEstimators(scene: SpotScene, rotations: number[]): Task<Estimators> {
  const { plan, unit, casters, dayPeriod, goal } = scene;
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
  const createEstimator = prepareShadeEstimators(shadeMap, getBounds(plan.outline), lead);
  const createAll = (chordCount: number) =>
    rotations.map((rotation) => createEstimator(rotation, chordCount));
  const hasAttachedShade =
    shadeMap.periodMinutes > 0 && getAttachedCasters([lead, ...followers]).length > 0;
  const shade = hasAttachedShade
    ? yield* scaleProgress(addAttachedShade(scene, createAll(coarseChordCount)), 1, 1)
    : { estimators: createAll(coarseChordCount), fineEstimators: createAll(fineChordCount) };
  if (goal === 'shade') return shade;

  const toGoalEstimator = (estimator: ShadeEstimator) =>
    mapEstimate(estimator, (fraction) => Math.max(0, getGoalScore(goal, fraction)));
  return {
    estimators: shade.estimators.map(toGoalEstimator),
    fineEstimators: shade.fineEstimators.map(toGoalEstimator),
  };
}
