import { getDownwindRotation, getWindAlignment } from '~/features/layoutCheck/util/wind';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Plan } from '~/features/plan/model/plan';
import { computeShadowSamples } from '~/features/sun/util/exposure';
import { getShadowOffsetM, getSunlight, groundPlane, hasShadow } from '~/features/sun/util/shadows';
import { isSunVisible } from '~/features/sun/util/solarPosition';
import type { SunSample } from '~/features/sun/util/sunSamples';
import { getDistance, scalePoint, subtractPoints, type Point } from '~/lib/geometry/point';
import { scaleProgress, type Task } from '~/lib/runInBatches';

import { minShadeGain, type Placement } from '../model/suggestion';
import { getCandidateRotations, getSquaredRotations } from './candidateRotations';
import { combineShade, getEvenSubset } from './combinedShade';
import { findShortlist, type CostEstimator } from './findShortlist';
import { createUnitValidator, replaceItems } from './itemUnit';
import { getPeriodShade, type PeriodShade } from './periodShade';
import { createPlacementFilter } from './placementFilter';

const coarseSampleCount = 5;
const fineSampleCount = 16;
const shortlistCount = 3;
const minSeparationM = 1;
/** Of positions that give equal shade, the one that centres the shadow on the target wins. */
const maxCenteringBonus = 0.02;

export type TarpAimFailure =
  'noShadow' | 'noSunlight' | 'noRoom' | 'outOfReach' | 'alreadyShaded' | 'alreadyAimed';

export interface TarpAim extends Placement {
  /** The target's shade from all items, with the tarp there and where it stands now. */
  shade: PeriodShade;
  currentShade: PeriodShade;
}

export interface TarpAimInput {
  plan: Pick<Plan, 'outline' | 'northBearing' | 'wind'>;
  items: readonly PlacedItem[];
  tarp: PlacedItem;
  /** The ground to shade. It does not have to be one of `items`. */
  target: PlacedItem;
  /** The period, or a single time. */
  sunSamples: readonly SunSample[];
}

export type TarpAimResult = { ok: true; aim: TarpAim } | { ok: false; reason: TarpAimFailure };

/** The tarp's own rotation first. A tarp that is set for the wind stays so. */
function getPreferredRotations({ plan, tarp }: TarpAimInput): number[] {
  const getAlignment = (rotation: number) =>
    getWindAlignment({ ...tarp, rotation }, plan.wind, plan.northBearing);
  const downwindRotation = getDownwindRotation(plan.wind, plan.northBearing) ?? tarp.rotation;
  const ownRotation = getAlignment(tarp.rotation) === 'intoWind' ? downwindRotation : tarp.rotation;
  const squaredRotations = getSquaredRotations(
    { lead: tarp, followers: [] },
    plan.outline,
    ownRotation,
  );
  return [...new Set([ownRotation, ...squaredRotations])].filter(
    (rotation) => getAlignment(ownRotation) !== 'aligned' || getAlignment(rotation) === 'aligned',
  );
}

/** For each rotation, the target's mean shade at `sampleCount` of the samples in sunlight, negated. */
function* prepareCostFunctions(
  { plan: { northBearing }, items, tarp, target, sunSamples }: TarpAimInput,
  sampleCount: number,
) {
  const litSamples = sunSamples.filter(({ solarPosition }) => isSunVisible(solarPosition));
  const subset = getEvenSubset(litSamples, sampleCount);
  const otherItems = items.filter(({ id }) => id !== tarp.id);
  const otherSamples = yield* computeShadowSamples(subset, otherItems, northBearing);
  // For each sample, the tarp's position that centres its shadow on the target.
  const centeredPositions = subset.flatMap(({ solarPosition }) => {
    const sunlight = getSunlight(solarPosition, northBearing);
    if (!sunlight) return [];
    const offset = scalePoint(sunlight.direction, getShadowOffsetM(tarp.heightM, sunlight));
    return [subtractPoints(target, offset)];
  });
  const reachM = Math.hypot(tarp.width, tarp.length) + Math.hypot(target.width, target.length);

  return function* createCostFunction(rotation: number): Task<(position: Point) => number> {
    const originTarp = { ...tarp, x: 0, y: 0, rotation };
    const tarpSamples = yield* computeShadowSamples(subset, [originTarp], northBearing);
    const { measureAt } = combineShade(target, otherSamples, tarpSamples);
    return (position) => {
      const distanceM = Math.min(...centeredPositions.map((point) => getDistance(point, position)));
      const shadeFraction = distanceM > reachM ? 0 : measureAt(subtractPoints(target, position));
      return -shadeFraction - maxCenteringBonus / (1 + distanceM);
    };
  };
}

function* createEstimators(input: TarpAimInput, rotations: number[]): Task<CostEstimator[]> {
  const createCoarseFunction = yield* prepareCostFunctions(input, coarseSampleCount);
  const createFineFunction = yield* prepareCostFunctions(input, fineSampleCount);
  const estimators: CostEstimator[] = [];
  for (const rotation of rotations) {
    const estimateCost = yield* createCoarseFunction(rotation);
    estimators.push({ rotation, estimateCost, measureCost: yield* createFineFunction(rotation) });
  }
  return estimators;
}

/** Tries every rotation only when the tarp fits at none of the preferred ones. */
function* findAims(input: TarpAimInput): Task<Placement[]> {
  const { plan, items, tarp } = input;
  const unit = { lead: tarp, followers: [] };
  const filter = createPlacementFilter(plan, items, unit);
  const search = { outline: plan.outline, filter, minSeparationM, maxCount: shortlistCount };
  const allRotations = getCandidateRotations(unit, plan.outline, tarp.rotation);
  for (const rotations of [getPreferredRotations(input), allRotations]) {
    const estimators = yield* scaleProgress(createEstimators(input, rotations), 0, 0);
    const placements = yield* findShortlist({ ...search, estimators });
    if (placements.length > 0) return placements;
  }
  return [];
}

function* measureTarget(input: TarpAimInput, items: readonly PlacedItem[]): Task<PeriodShade> {
  const sampling = computeShadowSamples(input.sunSamples, items, input.plan.northBearing);
  return getPeriodShade(yield* scaleProgress(sampling, 1, 1), input.target);
}

/**
 * The placement without a warning in which the tarp's shadow, not its roof, gives the target the
 * most shade. The tarp moves alone, and keeps its rotation unless another one shades more.
 */
export function* aimTarp(input: TarpAimInput): Task<TarpAimResult> {
  const { plan, items, tarp, sunSamples } = input;
  if (!hasShadow(tarp) || tarp.heightM <= groundPlane.minCasterHeightM)
    return { ok: false, reason: 'noShadow' };
  if (!sunSamples.some(({ solarPosition }) => isSunVisible(solarPosition)))
    return { ok: false, reason: 'noSunlight' };

  const currentShade = yield* scaleProgress(measureTarget(input, items), 0, 0);
  let aim: TarpAim | undefined;
  for (const placement of yield* findAims(input)) {
    const shade = yield* measureTarget(input, replaceItems(items, [{ ...tarp, ...placement }]));
    // The shortlist's order decides between placements of nearly equal shade.
    if (!aim || shade.meanFraction > aim.shade.meanFraction + minShadeGain / 2)
      aim = { ...placement, shade, currentShade };
  }
  if (!aim) return { ok: false, reason: 'noRoom' };

  const isCurrentValid = createUnitValidator(plan, items, { lead: tarp, followers: [] })(tarp);
  const otherItems = items.filter(({ id }) => id !== tarp.id);
  const { meanFraction: fractionWithoutTarp } = yield* measureTarget(input, otherItems);
  if (fractionWithoutTarp > 1 - minShadeGain) return { ok: false, reason: 'alreadyShaded' };
  const getGain = (fraction: number) => aim.shade.meanFraction - fraction;
  const isTarpShading = currentShade.meanFraction - fractionWithoutTarp >= minShadeGain;
  if (isCurrentValid && isTarpShading && getGain(currentShade.meanFraction) < minShadeGain)
    return { ok: false, reason: 'alreadyAimed' };
  if (getGain(fractionWithoutTarp) < minShadeGain) return { ok: false, reason: 'outOfReach' };
  return { ok: true, aim };
}
