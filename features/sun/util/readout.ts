import type { PlacedItem } from '~/features/plan/model/placedItem';
import { formatDuration, formatTime } from '~/lib/format';
import { getCompassPoint } from '~/lib/geometry/angle';
import type { Translate } from '~/lib/i18n/translator';
import type { ItemKind } from '~/lib/items/itemKinds';
import { clamp } from '~/lib/math';

import type { TimeInterval } from './daylight';
import { hasExposure } from './exposure';
import type { SolarPosition } from './solarPosition';

/** The items whose shade matters most to a camper come first. */
const leadingKinds: ItemKind[] = ['tent', 'zone', 'tarp'];

export function getReadoutItems(items: readonly PlacedItem[]): PlacedItem[] {
  return [
    ...leadingKinds.flatMap((kind) => items.filter((item) => item.kind === kind)),
    ...items.filter((item) => hasExposure(item) && !leadingKinds.includes(item.kind)),
  ];
}

export interface Readout {
  state: 'pending' | 'shadeAllDay' | 'shadeUntil' | 'sunFrom' | 'shadeFrom';
  /** When the state began, or for `shadeUntil` when it ends. */
  changeTime?: Date;
}

/** The state at `time`. `sunIntervals` is undefined while it is being computed. */
export function getReadout(sunIntervals: readonly TimeInterval[] | undefined, time: Date): Readout {
  if (!sunIntervals) return { state: 'pending' };
  const [firstInterval] = sunIntervals;
  if (!firstInterval) return { state: 'shadeAllDay' };

  const latestInterval = sunIntervals.filter(({ start }) => start <= time).at(-1);
  if (!latestInterval) return { state: 'shadeUntil', changeTime: firstInterval.start };
  return time < latestInterval.end
    ? { state: 'sunFrom', changeTime: latestInterval.start }
    : { state: 'shadeFrom', changeTime: latestInterval.end };
}

/** Such as "in sun from 07:10". */
export function formatReadout({ state, changeTime }: Readout, t: Translate): string {
  return t(`sun.readout.${state}`, changeTime && { time: formatTime(changeTime) });
}

/** The timeline in words, for a screen reader. Undefined for an item that gets no sun. */
export function formatSunIntervals(
  sunIntervals: readonly TimeInterval[],
  t: Translate,
): string | undefined {
  if (sunIntervals.length === 0) return undefined;
  const ranges = sunIntervals.map(({ start, end }) => `${formatTime(start)}–${formatTime(end)}`);
  return t('sun.readout.intervals', { intervals: ranges.join(', ') });
}

export function formatSolarPosition(
  { azimuthDeg, elevationDeg }: SolarPosition,
  t: Translate,
): string {
  if (elevationDeg <= 0) return t('sun.belowHorizon');
  return t('sun.position', {
    direction: t(`sun.directions.${getCompassPoint(azimuthDeg)}`),
    elevation: Math.round(elevationDeg),
  });
}

/** The position of `time` on the slider and on every timeline, from 0 to 100. */
export function getDayPercent(time: Date, { start, end }: TimeInterval): number {
  const durationMs = Math.max(1, end.getTime() - start.getTime());
  return clamp((100 * (time.getTime() - start.getTime())) / durationMs, 0, 100);
}

/** "3 h 20 min of sun" or "No sun". */
export function formatSunMinutes(sunMinutes: number, t: Translate): string {
  if (sunMinutes === 0) return t('sun.shadeMap.noSun');
  return t('sun.shadeMap.sunDuration', { duration: formatDuration(sunMinutes, t) });
}
