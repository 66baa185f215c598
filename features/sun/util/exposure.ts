import { millisecondsInMinute } from 'date-fns/constants';

import { getItemTraits } from '~/lib/items/itemTraits';
import type { Task } from '~/lib/runInBatches';

import type { TimeInterval } from './daylight';
import { createReceiver, isInShade } from './shadeFraction';
import { castShadows, createSolids, type ShadowField } from './shadowField';
import { getSunlight } from './shadows';
import type { SolidItem } from './solid';
import { getSunSamples, sampleStepMinutes, type SunSample, type SunSite } from './sunSamples';

export interface ItemExposure {
  itemId: string;
  sunIntervals: TimeInterval[];
}

/** The shadows at one sample time, which stand until `end`. */
export interface ShadowSample extends TimeInterval {
  field: ShadowField;
}

function getSampleEnd(time: Date): Date {
  return new Date(time.getTime() + sampleStepMinutes * millisecondsInMinute);
}

/** Extends the last of `intervals` if it ends at `start`, and otherwise adds an interval. */
function appendInterval(intervals: TimeInterval[], start: Date, end: Date): void {
  const lastInterval = intervals[intervals.length - 1];
  if (lastInterval?.end.getTime() === start.getTime()) lastInterval.end = end;
  else intervals.push({ start, end });
}

/** Scenery has no readout. */
export function hasExposure(item: Pick<SolidItem, 'kind' | 'variant'>): boolean {
  return !getItemTraits(item).isScenery;
}

/** When each of `receiverItems` is in sun among `items`. It can pause after every measurement. */
export function* computeExposure(
  sunSamples: readonly SunSample[],
  northBearing: number,
  items: readonly SolidItem[],
  receiverItems: readonly SolidItem[],
): Task<ItemExposure[]> {
  const solids = createSolids(items);
  yield 0;
  const entries = receiverItems.map((item) => ({
    receiver: createReceiver(item),
    exposure: { itemId: item.id, sunIntervals: [] },
  }));
  // Consecutive receivers on one plane share each shadow's cached polygon.
  const entriesByPlane = [...entries].sort(
    (first, second) => first.receiver.plane.heightM - second.receiver.plane.heightM,
  );
  for (const [sampleIndex, { time, solarPosition }] of sunSamples.entries()) {
    const field = castShadows(solids, getSunlight(solarPosition, northBearing));
    const end = getSampleEnd(time);
    const progress = sampleIndex / sunSamples.length;
    for (const { receiver, exposure } of entriesByPlane) {
      if (!isInShade(field, receiver)) appendInterval(exposure.sunIntervals, time, end);
      yield progress;
    }
  }
  return entries.map(({ exposure }) => exposure);
}

/** When each item that has a readout is in sun on the site's `tripDate`. */
export function* computeDayExposure(
  site: SunSite,
  items: readonly SolidItem[],
): Task<ItemExposure[]> {
  const sunSamples = getSunSamples(site, 'day');
  return yield* computeExposure(sunSamples, site.northBearing, items, items.filter(hasExposure));
}

/** The shadows of `items` at each of `sunSamples`, for measuring many candidate placements. */
export function* computeShadowSamples(
  sunSamples: readonly SunSample[],
  items: readonly SolidItem[],
  northBearing: number,
): Task<ShadowSample[]> {
  const solids = createSolids(items);
  const samples: ShadowSample[] = [];
  for (const { time, solarPosition } of sunSamples) {
    const field = castShadows(solids, getSunlight(solarPosition, northBearing));
    samples.push({ start: time, end: getSampleEnd(time), field });
    yield samples.length / sunSamples.length;
  }
  return samples;
}

export function getTotalMinutes(intervals: readonly TimeInterval[]): number {
  const totalMs = intervals.reduce(
    (sum, { start, end }) => sum + end.getTime() - start.getTime(),
    0,
  );
  return totalMs / millisecondsInMinute;
}
