import { getShadePlane, getSunlight } from '~/features/sun/util/shadows';
import { getSunSamples, sampleStepMinutes } from '~/features/sun/util/sunSamples';
import { cornerSigns } from '~/lib/geometry/footprint';
import type { Point } from '~/lib/geometry/point';
import { getItemTraits } from '~/lib/items/itemTraits';
import type { Task } from '~/lib/runInBatches';

import type { LayoutGoal } from '../../model/campLayout';
import { placeUnit } from '../itemUnit';
import type { Box } from './box';
import type { CampUnit } from './campUnits';
import { getLeadPlacement } from './candidates';
import { walkwayM, type PlacedUnit } from './layoutCost';
import type { GoalCost, LayoutSearch, Objective } from './layoutSearch';
import {
  computeShadowMasks,
  countShadedSamples,
  getMaskAt,
  maxSampleCount,
  type ShadowMasks,
} from './shadowMasks';

const noGoalCost: GoalCost = { getCost: () => 0, minCost: 0 };

/** The cost of each minute of sun, and of each metre from the living area, as a mean over the units. */
const costPerSunMinute = 2.4;
const costPerMeanDistanceM = 90;
const gapPerTentM = 0.2;

/** Favours no goal. */
export const neutralObjective: Objective = {
  gathering: { costPerM: 0.9, gapM: walkwayM },
  roleOrder: ['living', 'cars', 'tent'],
  createGoalCost: () => noGoalCost,
};

/** One tent joins the tarp. Each further tent widens the gap, so that people can pass between them. */
function createCloseObjective({ movableUnits }: LayoutSearch): Objective {
  const tentCount = Math.max(1, movableUnits.filter(({ role }) => role === 'tent').length);
  const gathering = {
    costPerM: costPerMeanDistanceM / tentCount,
    gapM: Math.min(walkwayM, gapPerTentM * tentCount),
  };
  return { ...neutralObjective, gathering, roleOrder: ['living', 'tent'] };
}

/** A Fibonacci lattice: `count` evenly spread points, as shares of an item's size from its centre. */
function getSampleShares(count: number, step: number): Point[] {
  const middle = (count - 1) / 2;
  return Array.from({ length: count }, (_, index) => ({
    x: (index - middle) / count,
    y: ((((index + middle + 1) * step + middle) % count) - middle) / count,
  }));
}

const shadeGoals = {
  sleepIn: { dayPeriod: 'morning', roleOrder: ['tent', 'living'] },
  coolAfternoon: { dayPeriod: 'afternoon', roleOrder: neutralObjective.roleOrder },
} as const;

/** How far beyond a movable unit its shadow is followed. */
const shadowRangeM = 7;

function getSamplePoints({ unit: { lead }, box }: PlacedUnit, sampleShares: Point[]): Point[] {
  const [width, length] =
    lead.rotation % 180 ? [lead.length, lead.width] : [lead.width, lead.length];
  return sampleShares.map((share) => {
    const x = lead.x + share.x * width;
    const y = lead.y + share.y * length;
    return { x: box.x + x * box.cosine - y * box.sine, y: box.y + x * box.sine + y * box.cosine };
  });
}

function finishTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/**
 * The cost of sun on the tents in the morning, or on the living area in the afternoon. Scenery and
 * the camp's own tarps, tents and cars all give shade. Null when the goal has no sun or no subject.
 */
function* createShadeObjective(
  { site, movableUnits, lockedPlacements, livingItem }: LayoutSearch,
  goal: keyof typeof shadeGoals,
): Task<Objective | null> {
  const { plan } = site;
  const { dayPeriod, roleOrder } = shadeGoals[goal];
  const isReceiver = ({ role, lead }: CampUnit) =>
    goal === 'sleepIn' ? role === 'tent' : lead.id === livingItem?.id;
  const receivers = [...movableUnits, ...lockedPlacements.map(({ unit }) => unit)].filter(
    isReceiver,
  );
  // The errors of a rough estimate average out over many receivers.
  const sampleShares = receivers.length > 3 ? getSampleShares(5, 2) : getSampleShares(13, 8);
  const typicalReceiver = receivers[Math.floor(receivers.length / 2)];

  // `| 1` makes the stride odd.
  const stride = Math.ceil(getSunSamples(plan, dayPeriod).length / maxSampleCount) | 1;
  const sunlights = getSunSamples(plan, dayPeriod, stride).flatMap(
    ({ solarPosition }) => getSunlight(solarPosition, plan.northBearing) ?? [],
  );
  if (!typicalReceiver || sunlights.length === 0) return null;
  const costPerSample = (costPerSunMinute * stride * sampleStepMinutes) / receivers.length;
  const lighting = {
    sunlights,
    plane: { ...getShadePlane(typicalReceiver.lead), excludedItemId: null },
  };
  const fixedShadows = yield* computeShadowMasks(site.fixedItems, plan.outline, lighting);
  const shadowsByUnit = new Map<CampUnit, ShadowMasks[]>();

  /** Relative to the centre of the unit's box. */
  function getUnitShadows(unit: CampUnit, box: Box): ShadowMasks {
    const shadowsByRotation = shadowsByUnit.get(unit) ?? [];
    const rotation = box.radiusM > 0 ? 0 : box.rotation;
    const cached = shadowsByRotation[rotation];
    if (cached) return cached;
    const rangeM = Math.max(box.halfWidthM, box.halfLengthM, box.radiusM) + shadowRangeM;
    const area = cornerSigns.map(({ x, y }) => ({ x: x * rangeM, y: y * rangeM }));
    const items = placeUnit(unit, getLeadPlacement(unit, { x: 0, y: 0, rotation }));
    const tallItems = items.filter((item) => !getItemTraits(item).isFurniture);
    const shadows = finishTask(computeShadowMasks(tallItems, area, lighting));
    shadowsByRotation[rotation] = shadows;
    shadowsByUnit.set(unit, shadowsByRotation);
    return shadows;
  }

  function toCaster({ unit, box }: PlacedUnit) {
    return { unit, x: box.x, y: box.y, shadows: getUnitShadows(unit, box) };
  }

  function getMask(point: Point, casters: readonly ReturnType<typeof toCaster>[]): number {
    let mask = getMaskAt(fixedShadows, point.x, point.y);
    for (const { x, y, shadows } of casters) mask |= getMaskAt(shadows, point.x - x, point.y - y);
    return mask;
  }

  // A tent does not shade itself, while a living area is shaded by its own tarp.
  const isSelfShading = goal === 'coolAfternoon';
  const canCast = ({ role, lead }: CampUnit) => !lead.locked && role !== 'fire' && role !== 'gear';

  function createGoalCost(unit: CampUnit, others: readonly PlacedUnit[]): GoalCost {
    if (!canCast(unit) && !isReceiver(unit)) return noGoalCost;
    const casters = others.filter((other) => canCast(other.unit)).map(toCaster);
    const otherReceivers = others
      .filter((other) => canCast(unit) && isReceiver(other.unit))
      .map((receiver) => {
        const points = getSamplePoints(receiver, sampleShares);
        const ownCasters = casters.filter(
          (caster) => isSelfShading || caster.unit !== receiver.unit,
        );
        const masks = points.map((point) => getMask(point, ownCasters));
        return { points, masks, shadedCount: countShadedSamples(masks) };
      });

    /** The sun that `unit` gets at `box`, less the sun that it takes from the other receivers. */
    function getCost(box: Box): number {
      const self = toCaster({ unit, box });
      let sunCount = 0;
      if (isReceiver(unit)) {
        const ownCasters = isSelfShading ? [self, ...casters] : casters;
        const masks = getSamplePoints({ unit, box }, sampleShares).map((point) =>
          getMask(point, ownCasters),
        );
        sunCount += sunlights.length - countShadedSamples(masks);
      }
      for (const { points, masks, shadedCount } of otherReceivers) {
        let nextMasks = masks;
        for (let index = 0, point = points[0]; point; point = points[++index]) {
          const mask = masks[index] ?? 0;
          const addedMask = getMaskAt(self.shadows, point.x - box.x, point.y - box.y) & ~mask;
          if (addedMask === 0) continue;
          if (nextMasks === masks) nextMasks = [...masks];
          nextMasks[index] = mask | addedMask;
        }
        if (nextMasks !== masks) sunCount -= countShadedSamples(nextMasks) - shadedCount;
      }
      return costPerSample * sunCount;
    }

    const otherSunCount = otherReceivers.reduce(
      (sum, { shadedCount }) => sum + sunlights.length - shadedCount,
      0,
    );
    return { getCost, minCost: -costPerSample * otherSunCount };
  }

  return {
    ...neutralObjective,
    createGoalCost,
    roleOrder,
  };
}

/** Null when `goal` does not apply to the camp. */
export function* createObjective(search: LayoutSearch, goal: LayoutGoal): Task<Objective | null> {
  return goal === 'closeTogether'
    ? createCloseObjective(search)
    : yield* createShadeObjective(search, goal);
}
