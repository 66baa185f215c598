import type { PlacedItem } from '~/features/plan/model/placedItem';
import { getAngleDifference, roundDegrees, toScreenAngle } from '~/lib/geometry/angle';
import { getItemTraits } from '~/lib/items/itemTraits';

export interface Wind {
  /** The compass bearing that the wind comes from. */
  fromDeg: number;
  speedMs: number;
}

const minAdviceSpeedMs = 1.5;
/** The wind speed from which camping guidance cancels a fire. */
export const fireWindLimitMs = 5;
const minStrongSpeedMs = 8;
const minSevereSpeedMs = 10;
const minRainWarningMm = 1;

export const maxAlignedAngleDeg = 45;
const minIntoWindAngleDeg = 120;

/** No advice is given when `calm`. `strong` needs guy lines; `severe` endangers a tarp as well. */
export type WindLevel = 'calm' | 'moderate' | 'strong' | 'severe';

export function getWindLevel(speedMs: number): WindLevel {
  if (speedMs >= minSevereSpeedMs) return 'severe';
  if (hasWindWarning(speedMs)) return 'strong';
  return speedMs >= minAdviceSpeedMs ? 'moderate' : 'calm';
}

export function hasWindWarning(speedMs: number): boolean {
  return speedMs >= minStrongSpeedMs;
}

/** `rainMm` is the amount in one hour. */
export function hasRainWarning(rainMm: number): boolean {
  return rainMm >= minRainWarningMm;
}

/**
 * The rotation that points an item's front (a tent's door) downwind and its back (a tarp's low
 * edge) upwind, or null when the wind is absent or calm. At rotation 0 the back faces screen-up.
 */
export function getDownwindRotation(wind: Wind | undefined, northBearing: number): number | null {
  if (!wind || getWindLevel(wind.speedMs) === 'calm') return null;
  return roundDegrees(toScreenAngle(wind.fromDeg, northBearing));
}

export type WindAlignment = 'aligned' | 'crosswind' | 'intoWind';

/** How a tent's door or a tarp's open side meets the wind. Null for other kinds and in a calm. */
export function getWindAlignment(
  item: PlacedItem,
  wind: Wind | undefined,
  northBearing: number,
): WindAlignment | null {
  const downwindRotation = getDownwindRotation(wind, northBearing);
  if (downwindRotation === null || !getItemTraits(item).isShelter) return null;
  const angleDeg = getAngleDifference(item.rotation, downwindRotation);
  if (angleDeg <= maxAlignedAngleDeg) return 'aligned';
  return angleDeg < minIntoWindAngleDeg ? 'crosswind' : 'intoWind';
}
