import { getDoorway } from '~/features/layoutCheck/util/itemGeometry';
import { createPlacementChecker } from '~/features/layoutCheck/util/placementChecker';
import { getDownwindRotation } from '~/features/layoutCheck/util/wind';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Plan } from '~/features/plan/model/plan';
import { fireClearanceM } from '~/features/plan/util/clearances';
import { computeExposure, getTotalMinutes } from '~/features/sun/util/exposure';
import { isSunVisible } from '~/features/sun/util/solarPosition';
import { getSunSamples, sampleStepMinutes } from '~/features/sun/util/sunSamples';
import { getDistanceToFootprint, getFootprintPolygon } from '~/lib/geometry/footprint';
import { getDistance } from '~/lib/geometry/point';
import { getItemTraits } from '~/lib/items/itemTraits';
import { getMinimum } from '~/lib/math';
import type { Task } from '~/lib/runInBatches';

import type { LayoutClaim, LayoutGoal } from '../../model/campLayout';

/** How well a layout meets one goal. */
export interface GoalMeasure {
  /**
   * Higher is better. The tents' mean minutes of morning shade, the living area's minutes of
   * afternoon shade, or the negated mean distance in metres from their doorways to its centre.
   */
  score: number;
  claim: LayoutClaim | null;
}

interface MeasureInput {
  plan: Plan;
  items: readonly PlacedItem[];
  livingId: string | undefined;
}

/** Shorter times are not worth stating. */
const minStatedMinutes = 30;
const minShadedUntilMinutes = 60;
const distanceStepM = 0.5;

function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function getTents(items: readonly PlacedItem[]): PlacedItem[] {
  return items.filter((item) => getItemTraits(item).hasDoor);
}

/** The shade of `receivers` over the period. Null when it has no sun or they are empty. */
function* measureShade(
  { plan, items }: MeasureInput,
  dayPeriod: 'morning' | 'afternoon',
  receivers: readonly PlacedItem[],
) {
  const samples = getSunSamples(plan, dayPeriod);
  const hasSun = samples.some(({ solarPosition }) => isSunVisible(solarPosition));
  if (!hasSun || receivers.length === 0) return null;
  const exposures = yield* computeExposure(samples, plan.northBearing, items, receivers);
  const sunStarts = exposures.flatMap(({ sunIntervals }) => sunIntervals[0]?.start ?? []);
  const firstSunTime = getMinimum(sunStarts, (time) => time.getTime());
  const initialSamples = samples.filter(({ time }) => firstSunTime && time < firstSunTime);
  return {
    minutes: exposures.map(
      ({ sunIntervals }) => samples.length * sampleStepMinutes - getTotalMinutes(sunIntervals),
    ),
    firstSunTime,
    isFirstSunLate: initialSamples.length * sampleStepMinutes >= minShadedUntilMinutes,
  };
}

function* measureSleepIn(input: MeasureInput): Task<GoalMeasure | null> {
  const shade = yield* measureShade(input, 'morning', getTents(input.items));
  if (!shade) return null;
  const score = getMean(shade.minutes);
  if (shade.firstSunTime && shade.isFirstSunLate) {
    return { score, claim: { type: 'tentsShadedUntil', time: shade.firstSunTime } };
  }
  const leastMinutes = Math.min(...shade.minutes);
  const isAverage = leastMinutes < Math.max(minStatedMinutes, score / 2);
  const minutes = isAverage
    ? Math.floor(score / sampleStepMinutes) * sampleStepMinutes
    : leastMinutes;
  const claim = { type: 'tentsMorningShade', minutes, isAverage } as const;
  return { score, claim: minutes >= minStatedMinutes ? claim : null };
}

function* measureCoolAfternoon(input: MeasureInput): Task<GoalMeasure | null> {
  const item = input.items.find(({ id }) => id === input.livingId);
  const shade = yield* measureShade(input, 'afternoon', item ? [item] : []);
  if (!item || !shade) return null;
  const minutes = getMean(shade.minutes);
  const isWholeAfternoon = !shade.firstSunTime;
  const claim: LayoutClaim =
    shade.firstSunTime && shade.isFirstSunLate
      ? { type: 'livingShadedUntil', item, time: shade.firstSunTime }
      : { type: 'livingAfternoonShade', item, minutes, isWholeAfternoon };
  return { score: minutes, claim: minutes >= minStatedMinutes ? claim : null };
}

/** An upper bound on the distance between two footprints, exact for rectangles that are apart. */
function getFootprintGap(first: PlacedItem, second: PlacedItem): number {
  return Math.min(
    ...getFootprintPolygon(first).map((point) => getDistanceToFootprint(point, second)),
    ...getFootprintPolygon(second).map((point) => getDistanceToFootprint(point, first)),
  );
}

/** Without a living area, the score is of the distances from each doorway to the tents. */
function measureCloseTogether({ items, livingId }: MeasureInput): GoalMeasure | null {
  const tents = getTents(items);
  const item = items.find(({ id }) => id === livingId);
  if (tents.length < (item ? 1 : 2)) return null;
  const targets = item ? [item] : tents;
  const score = -getMean(
    tents.flatMap((tent) => targets.map((target) => getDistance(getDoorway(tent), target))),
  );
  if (!item) return { score, claim: null };
  const gapM = Math.max(distanceStepM, ...tents.map((tent) => getFootprintGap(tent, item)));
  const distanceM = Math.ceil(gapM / distanceStepM) * distanceStepM;
  return { score, claim: { type: 'tentsNearLiving', item, distanceM } };
}

/** Null for a goal that does not apply, such as a goal of shade without coordinates. */
export function* measureGoal(goal: LayoutGoal, input: MeasureInput): Task<GoalMeasure | null> {
  if (goal === 'closeTogether') return measureCloseTogether(input);
  return yield* goal === 'sleepIn' ? measureSleepIn(input) : measureCoolAfternoon(input);
}

/** The claims about doors, pegs and the fire. A locked item's warning withdraws its claim. */
export function* getSafetyClaims(plan: Plan, items: readonly PlacedItem[]): Task<LayoutClaim[]> {
  const { getWarnings } = createPlacementChecker(plan, items);
  const shelters = items.filter((item) => getItemTraits(item).isShelter);
  const warningTypes = new Set<string>();
  for (const shelter of shelters) {
    for (const { type } of getWarnings(shelter)) warningTypes.add(type);
    yield 1;
  }

  const claims: LayoutClaim[] = [];
  if (
    getTents(items).length > 0 &&
    !warningTypes.has('doorBlocked') &&
    !warningTypes.has('overlap')
  ) {
    const arePegsInside = !warningTypes.has('pegsOutside') && !warningTypes.has('outsideSite');
    const hasPegs = arePegsInside && shelters.some((item) => item.guyLineMarginM !== undefined);
    claims.push({ type: 'doorsClear', hasPegs });
  }
  const hasFire = items.some((item) => getItemTraits(item).isFire);
  if (hasFire && shelters.length > 0 && !warningTypes.has('nearFire')) {
    const hasWind = getDownwindRotation(plan.wind, plan.northBearing) !== null;
    const isSmokeClear = hasWind && !warningTypes.has('inSmoke');
    claims.push({ type: 'fireClear', distanceM: fireClearanceM, isSmokeClear });
  }
  return claims;
}
