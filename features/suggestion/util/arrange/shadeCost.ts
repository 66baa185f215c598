import { getShadePlane, getSunlight } from '~/features/sun/util/shadows';
import { getSunSamples, sampleStepMinutes } from '~/features/sun/util/sunSamples';
import { cornerSigns } from '~/lib/geometry/footprint';
import type { Point } from '~/lib/geometry/point';
import { getItemTraits } from '~/lib/items/itemTraits';
import { runToCompletion, type Task } from '~/lib/runInBatches';

import type { LayoutGoal } from '../../model/campLayout';
import type { Camp, CampUnit } from './campUnits';
import { createPlacedUnit, getPlacedItems, type PlacedUnit } from './placedUnit';
import {
  computeShadowMasks,
  countShadedSamples,
  getMaskAt,
  maxSampleCount,
  type ShadowMasks,
} from './shadowMasks';
import type { SiteModel } from './siteModel';

export type ShadeGoal = Exclude<LayoutGoal, 'closeTogether'>;

/** The cost of sun that adding one unit to a partial layout causes. */
export interface SunCost {
  getCost: (placed: PlacedUnit) => number;
  /** The most that the unit's shadow is expected to save, as a positive cost. */
  maxGain: number;
}

export type CreateSunCost = (unit: CampUnit, others: readonly PlacedUnit[]) => SunCost;

interface Caster extends Point {
  unit: CampUnit;
  shadows: ShadowMasks;
}

export const noSunCost: SunCost = { getCost: () => 0, maxGain: 0 };

/** Of the mean over the receivers. */
const costPerSunMinute = 4;
/** The shade that one unit is assumed to give a receiver at most. It bounds which costs are computed. */
const maxGainMinutes = { roof: 180, other: 60 };
/** How far beyond a movable unit its shadow is followed. */
const shadowRangeM = 8;

/** `count` evenly spread points on the lead of `unit`, in the unit's frame: a Fibonacci lattice. */
function getSampleOffsets({ lead }: CampUnit, count: 5 | 13): Point[] {
  const step = count === 5 ? 2 : 8;
  const middle = (count - 1) / 2;
  const isCrosswise = lead.rotation % 180 !== 0;
  // A circle is sampled as the square of the same area.
  const scale = (lead.shape === 'circle' ? Math.sqrt(Math.PI) / 2 : 1) / count;
  const width = scale * (isCrosswise ? lead.length : lead.width);
  const length = scale * (isCrosswise ? lead.width : lead.length);
  return Array.from({ length: count }, (_, index) => ({
    x: lead.x + width * (index - middle),
    y: lead.y + length * ((((index + middle + 1) * step + middle) % count) - middle),
  }));
}

/** The units whose shade `goal` counts, locked ones included. */
export function getReceivers({ movableUnits, lockedUnits }: Camp, goal: ShadeGoal): CampUnit[] {
  return [...movableUnits, ...lockedUnits.map(({ unit }) => unit)].filter(
    ({ role, lead, livingId }) => (goal === 'sleepIn' ? role === 'tent' : lead.id === livingId),
  );
}

function canCast({ role, lead }: CampUnit): boolean {
  return !lead.locked && role !== 'fire' && role !== 'gear';
}

/** Adds the caster's shadows to `masks`, one for each of `points`. True when that changes any. */
function addShadows(masks: number[], points: readonly Point[], { x, y, shadows }: Caster): boolean {
  let addedBits = 0;
  for (let index = 0, point = points[0]; point; point = points[++index]) {
    const mask = masks[index] ?? 0;
    const shadowMask = getMaskAt(shadows, point.x - x, point.y - y);
    addedBits |= shadowMask & ~mask;
    masks[index] = mask | shadowMask;
  }
  return addedBits !== 0;
}

/**
 * Estimates the sun on the tents in the morning, or on the living area in the afternoon. Scenery and
 * the camp's own tarps, tents and cars all give shade. Null when there is no sun or no receiver.
 */
export function* prepareSunCost(
  { plan, fixedItems }: SiteModel,
  camp: Camp,
  goal: ShadeGoal,
): Task<CreateSunCost | null> {
  const receivers = getReceivers(camp, goal);
  const dayPeriod = goal === 'sleepIn' ? 'morning' : 'afternoon';
  const typicalReceiver = receivers[Math.floor(receivers.length / 2)];
  // `| 1` makes the stride odd.
  const stride = Math.ceil(getSunSamples(plan, dayPeriod).length / maxSampleCount) | 1;
  const sunlights = getSunSamples(plan, dayPeriod, stride).flatMap(
    ({ solarPosition }) => getSunlight(solarPosition, plan.northBearing) ?? [],
  );
  if (!typicalReceiver || sunlights.length === 0) return null;

  const costPerSample = (costPerSunMinute * stride * sampleStepMinutes) / receivers.length;
  // The errors of a rough estimate average out over many receivers.
  const pointCount = receivers.length > 3 ? 5 : 13;
  const offsetsByReceiver = new Map(
    receivers.map((unit) => [unit, getSampleOffsets(unit, pointCount)]),
  );
  const plane = { ...getShadePlane(typicalReceiver.lead), excludedItemId: null };
  const fixedShadows = yield* computeShadowMasks(fixedItems, plan.outline, { sunlights, plane });
  const shadowsByUnit = new Map<CampUnit, ShadowMasks[]>();

  /** Relative to the centre of the unit's box. A half turn casts nearly the same shadow. */
  function getShadows({ unit, box }: PlacedUnit): ShadowMasks {
    const shadowsByRotation = shadowsByUnit.get(unit) ?? [];
    const rotation = box.radiusM > 0 ? 0 : box.rotation % 180;
    const cached = shadowsByRotation[rotation];
    if (cached) return cached;
    const rangeM = box.outerRadiusM + shadowRangeM;
    const area = cornerSigns.map(({ x, y }) => ({ x: x * rangeM, y: y * rangeM }));
    const items = getPlacedItems(createPlacedUnit(unit, { x: 0, y: 0, rotation }));
    const tallItems = items.filter((item) => !getItemTraits(item).isFurniture);
    const shadows = runToCompletion(computeShadowMasks(tallItems, area, { sunlights, plane }));
    shadowsByRotation[rotation] = shadows;
    shadowsByUnit.set(unit, shadowsByRotation);
    return shadows;
  }

  function toCaster(placed: PlacedUnit): Caster {
    return { unit: placed.unit, x: placed.box.x, y: placed.box.y, shadows: getShadows(placed) };
  }

  function getPoints({ unit, box: { x, y, cosine, sine } }: PlacedUnit): Point[] {
    return (offsetsByReceiver.get(unit) ?? []).map((offset) => ({
      x: x + offset.x * cosine - offset.y * sine,
      y: y + offset.x * sine + offset.y * cosine,
    }));
  }

  /** A living area is shaded by its own tarp, while a tent does not shade itself. */
  function getMasks(receiver: PlacedUnit, points: Point[], casters: readonly Caster[]): number[] {
    const masks = points.map(({ x, y }) => getMaskAt(fixedShadows, x, y));
    if (receiver.unit.role === 'living' && canCast(receiver.unit)) {
      addShadows(masks, points, toCaster(receiver));
    }
    for (const caster of casters)
      if (caster.unit !== receiver.unit) addShadows(masks, points, caster);
    return masks;
  }

  return function createSunCost(unit, others) {
    const isReceiver = offsetsByReceiver.has(unit);
    if (!canCast(unit)) return noSunCost;
    const otherReceivers = others.filter((other) => offsetsByReceiver.has(other.unit));
    if (!isReceiver && otherReceivers.length === 0) return noSunCost;
    const casters = others.filter((other) => canCast(other.unit)).map(toCaster);
    const sunlitReceivers = otherReceivers
      .map((receiver) => {
        const points = getPoints(receiver);
        const masks = getMasks(receiver, points, casters);
        return { points, masks, shadedCount: countShadedSamples(masks) };
      })
      .filter(({ shadedCount }) => shadedCount < sunlights.length);

    /** The sun that the unit gets, less the sun that it takes from the other receivers. */
    function getCost(placed: PlacedUnit): number {
      let sunCount = isReceiver
        ? sunlights.length - countShadedSamples(getMasks(placed, getPoints(placed), casters))
        : 0;
      for (const { points, masks, shadedCount } of sunlitReceivers) {
        const nextMasks = masks.slice();
        if (addShadows(nextMasks, points, toCaster(placed))) {
          sunCount -= countShadedSamples(nextMasks) - shadedCount;
        }
      }
      return costPerSample * sunCount;
    }

    const gainMinutes = unit.role === 'living' ? maxGainMinutes.roof : maxGainMinutes.other;
    const maxGain = (costPerSunMinute * gainMinutes * sunlitReceivers.length) / receivers.length;
    return { getCost, maxGain };
  };
}
