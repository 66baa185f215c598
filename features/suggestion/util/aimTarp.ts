import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Plan } from '~/features/plan/model/plan';
import { isOutsideSite } from '~/features/plan/util/placementWarnings';
import { getFieldShadeFraction } from '~/features/sun/util/shadeFraction';
import { createShadowField } from '~/features/sun/util/shadowField';
import { getShadowOffsetM, getSunlight, groundPlane } from '~/features/sun/util/shadows';
import type { SolarPosition } from '~/features/sun/util/solarPosition';
import { scalePoint, subtractPoints } from '~/lib/geometry/point';
import { isPointInPolygon } from '~/lib/geometry/polygon';
import { roundTo } from '~/lib/math';

import { minShadeGain, type Placement } from '../model/suggestion';
import { createPlacementCheck } from './placementCheck';

/** A placement may give up this share of the ideal coverage to stay valid. */
const maxCoverageLoss = 0.25;
const offsetStepCount = 6;

const offsetSteps = Array.from(
  { length: 2 * offsetStepCount + 1 },
  (_, index) => index / offsetStepCount - 1,
);

/** Offsets from the ideal position in units of the search radius, nearest first. */
const searchOffsets = offsetSteps
  .flatMap((y) => offsetSteps.map((x) => ({ x, y })))
  .sort((first, second) => Math.hypot(first.x, first.y) - Math.hypot(second.x, second.y));

export type TarpAimFailure = 'noShadow' | 'sunTooLow' | 'noRoom' | 'alreadyAimed';

export interface TarpAim extends Placement {
  /** The share of the living area in this tarp's shadow, there and where it stands now. */
  coverage: number;
  currentCoverage: number;
}

export interface TarpAimInput {
  plan: Pick<Plan, 'outline' | 'northBearing'>;
  items: readonly PlacedItem[];
  tarp: PlacedItem;
  livingArea: PlacedItem;
  solarPosition: SolarPosition;
}

/**
 * Where the tarp's shadow, not its roof, covers the most of the living area. The tarp keeps its
 * rotation, which the wind decides.
 */
export function aimTarp(
  input: TarpAimInput,
): { ok: true; aim: TarpAim } | { ok: false; reason: TarpAimFailure } {
  const { plan, items, tarp, livingArea, solarPosition } = input;
  if (!tarp.castsShadow || tarp.heightM <= groundPlane.minCasterHeightM)
    return { ok: false, reason: 'noShadow' };
  const sunlight = getSunlight(solarPosition, plan.northBearing);
  if (!sunlight) return { ok: false, reason: 'sunTooLow' };

  function getCoverage(placement: Placement): number {
    const field = createShadowField([{ ...tarp, ...placement }], solarPosition, plan.northBearing);
    return getFieldShadeFraction(field, livingArea);
  }

  const shadowOffset = scalePoint(sunlight.direction, getShadowOffsetM(tarp.heightM, sunlight));
  const ideal = { ...subtractPoints(livingArea, shadowOffset), rotation: tarp.rotation };
  const minCoverage = getCoverage(ideal) * (1 - maxCoverageLoss);
  const radiusM = Math.max(tarp.width, tarp.length, livingArea.width, livingArea.length) / 2;
  const currentCoverage = getCoverage(tarp);
  // Coverage is rounded so that the stable sort keeps the nearest of equally good positions first.
  const aims = searchOffsets
    .map((offset) => ({
      x: roundTo(ideal.x + offset.x * radiusM, 2),
      y: roundTo(ideal.y + offset.y * radiusM, 2),
      rotation: tarp.rotation,
    }))
    .map((placement) => ({
      ...placement,
      coverage: roundTo(getCoverage(placement), 2),
      currentCoverage,
    }))
    .filter(({ coverage }) => coverage >= minCoverage)
    .sort((first, second) => second.coverage - first.coverage);

  const otherItems = items.filter(({ id }) => id !== tarp.id);
  const { isValid } = createPlacementCheck(plan.outline, tarp, otherItems);
  const aim = aims.find(isValid);
  if (isValid(tarp) && currentCoverage > (aim?.coverage ?? minCoverage) - minShadeGain) {
    return { ok: false, reason: 'alreadyAimed' };
  }
  if (aim) return { ok: true, aim };

  // The sun is the cause when the shadow's offset, not the tarp's size, puts it outside the site.
  const isOutside = ({ x, y }: Placement) => isOutsideSite(plan.outline, { ...tarp, x, y });
  const isSunTooLow =
    aims.every(isOutside) && (!isOutside(livingArea) || !isPointInPolygon(ideal, plan.outline));
  return { ok: false, reason: isSunTooLow ? 'sunTooLow' : 'noRoom' };
}
