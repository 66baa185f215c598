import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { Coordinates } from '~/lib/coordinates';
import { formatDuration } from '~/lib/format';
import type { Formatter } from '~/lib/formatter';
import { getCompassPoint } from '~/lib/geometry/angle';
import type { Translate } from '~/lib/i18n/translator';
import { clamp } from '~/lib/math';

import { isSolarMidnight, type Daylight, type TimeInterval } from './daylight';
import type { SolarPosition } from './solarPosition';
import { sampleStepMinutes } from './sunSamples';

export interface Readout {
  state:
    | 'pending'
    | 'shadeAllDay'
    | 'shadeUntil'
    | 'shadeFrom'
    | 'sunAllDay'
    | 'sunUntil'
    | 'sunFrom'
    | 'sunAgainFrom';
  /** When the state began, or for an `Until` state when it ends. */
  changeTime?: Date;
}

/** Under the midnight sun, an interval can start where the day starts, with no change of light. */
function startsAtMidnight({ start }: TimeInterval, daylight: Daylight): boolean {
  return (
    isSolarMidnight(daylight.start, daylight) &&
    differenceInMinutes(start, daylight.start) < sampleStepMinutes
  );
}

/** The state at `time`. `sunIntervals` is undefined while it is being computed. */
export function getReadout(
  sunIntervals: readonly TimeInterval[] | undefined,
  time: Date,
  daylight: Daylight,
): Readout {
  if (!sunIntervals) return { state: 'pending' };
  const [firstInterval] = sunIntervals;
  if (!firstInterval) return { state: 'shadeAllDay' };

  const interval = sunIntervals.filter(({ start }) => start <= time).at(-1);
  if (!interval) return { state: 'shadeUntil', changeTime: firstInterval.start };
  if (time >= interval.end) return { state: 'shadeFrom', changeTime: interval.end };
  if (interval !== firstInterval) return { state: 'sunAgainFrom', changeTime: interval.start };
  if (!startsAtMidnight(interval, daylight))
    return { state: 'sunFrom', changeTime: interval.start };
  return interval.end >= daylight.end
    ? { state: 'sunAllDay' }
    : { state: 'sunUntil', changeTime: interval.end };
}

/** Such as "in sun from 07:10", or "in sun from 03:10 (07:10 at camp)" where the clocks differ. */
export function formatReadout(
  { state, changeTime }: Readout,
  coordinates: Coordinates,
  { t, formatTime, formatCampTime }: Formatter,
): string {
  const readout = t(`sun.readout.${state}`, changeTime && { time: formatTime(changeTime) });
  const campTime = changeTime && formatCampTime(changeTime, coordinates);
  return campTime ? t('sun.readout.withCampTime', { readout, campTime }) : readout;
}

/** The timeline in words, for a screen reader. Undefined for an item that gets no sun. */
export function formatSunIntervals(
  sunIntervals: readonly TimeInterval[],
  { t, formatTime }: Formatter,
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
