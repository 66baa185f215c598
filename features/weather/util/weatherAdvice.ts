import type { LayoutSite } from '~/features/layoutCheck/model/layoutWarning';
import { findAddedWarnings } from '~/features/layoutCheck/util/checkLayout';
import {
  getDownwindRotation,
  getWindLevel,
  hasRainWarning,
  hasWindWarning,
  maxAlignedAngleDeg,
} from '~/features/layoutCheck/util/wind';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { PlanWind } from '~/features/plan/model/plan';
import { getAngleDifference } from '~/lib/geometry/angle';
import { getItemTraits } from '~/lib/items/itemTraits';

import type { CurrentWind } from './planWeather';
import type { StayForecast } from './stayForecast';

/** `time` is that of the stay's worst hour, or null when the current wind causes the warning. */
export interface WeatherAdvice {
  /** `allClear` is a calm that lasts for the whole stay. `calm` promises nothing about it. */
  headline: 'direction' | 'calm' | 'allClear' | 'past';
  tarpDown: { time: string | null } | null;
  strongWind: { time: string | null } | null;
  rain: { time: string | null; rainMm: number } | null;
}

/** Directions follow `currentWind`. Warnings also cover every hour of `stay` that is not past. */
export function getWeatherAdvice(
  currentWind: CurrentWind,
  stay: StayForecast,
  items: readonly PlacedItem[],
): WeatherAdvice {
  const { wind, hour, isPast } = currentWind;
  const { windiestHour, wettestHour } = stay.summary ?? {};

  function findWind(matchesSpeed: (speedMs: number) => boolean) {
    if (!isPast && matchesSpeed(wind.speedMs)) return { time: null };
    return windiestHour && matchesSpeed(windiestHour.windSpeedMs)
      ? { time: windiestHour.time }
      : null;
  }

  function findRain() {
    if (!isPast && wind.source === 'hour' && hour && hasRainWarning(hour.rainMm)) {
      return { time: null, rainMm: hour.rainMm };
    }
    return wettestHour && hasRainWarning(wettestHour.rainMm)
      ? { time: wettestHour.time, rainMm: wettestHour.rainMm }
      : null;
  }

  function getHeadline(): WeatherAdvice['headline'] {
    if (isPast) return 'past';
    if (getWindLevel(wind.speedMs) !== 'calm') return 'direction';
    const hasWind = findWind((speedMs) => getWindLevel(speedMs) !== 'calm');
    return stay.isComplete && !hasWind && !findRain() ? 'allClear' : 'calm';
  }

  const hasTarp = items.some((item) => getItemTraits(item).isRoof);
  return {
    headline: getHeadline(),
    tarpDown: hasTarp ? findWind((speedMs) => getWindLevel(speedMs) === 'severe') : null,
    strongWind: findWind(hasWindWarning),
    rain: findRain(),
  };
}

/** `locked` means that every tent and tarp that is not aligned is locked. */
export type ShelterState = 'none' | 'aligned' | 'locked' | 'turnable';

export function getShelterState(
  items: readonly PlacedItem[],
  wind: PlanWind,
  site: Pick<LayoutSite, 'outline' | 'northBearing'>,
): ShelterState {
  const shelters = items.filter((item) => getItemTraits(item).isShelter);
  if (shelters.length === 0) return 'none';
  const rotation = getDownwindRotation(wind, site.northBearing);
  if (rotation === null) return 'aligned';

  const misalignedShelters = shelters.filter((shelter) => {
    const angleDeg = getAngleDifference(shelter.rotation, rotation);
    if (angleDeg !== maxAlignedAngleDeg) return angleDeg > maxAlignedAngleDeg;
    // It faces the compass point beside the advised one, which is accepted only if a turn has no room.
    const turnedItems = items.map((item) => (item === shelter ? { ...item, rotation } : item));
    return findAddedWarnings({ ...site, wind }, items, turnedItems).length === 0;
  });
  if (misalignedShelters.length === 0) return 'aligned';
  return misalignedShelters.every((item) => item.locked) ? 'locked' : 'turnable';
}
