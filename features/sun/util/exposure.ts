import { addMinutes } from 'date-fns/addMinutes';

import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Task } from '~/lib/runInBatches';

import type { TimeInterval } from './daylight';
import { isInShade } from './shadeFraction';
import { createShadowField, type ShadowField } from './shadowField';
import type { ShadeReceiver, ShadowCaster } from './shadows';
import { getSunSamples, sampleStepMinutes, type SunSample, type SunSite } from './sunSamples';

export interface ItemExposure {
  itemId: string;
  sunIntervals: TimeInterval[];
}

/** The shadows at one sample time, which stand until `end`. */
export interface ShadowSample extends TimeInterval {
  field: ShadowField;
}

export function createShadowSample(
  { time, solarPosition }: SunSample,
  items: readonly ShadowCaster[],
  northBearing: number,
): ShadowSample {
  return {
    start: time,
    end: addMinutes(time, sampleStepMinutes),
    field: createShadowField(items, solarPosition, northBearing),
  };
}

/** The shadows of `items` at each of `sunSamples`, prepared once for any number of receivers. */
export function* computeShadowSamples(
  sunSamples: readonly SunSample[],
  items: readonly ShadowCaster[],
  northBearing: number,
): Task<ShadowSample[]> {
  const samples: ShadowSample[] = [];
  for (const sunSample of sunSamples) {
    samples.push(createShadowSample(sunSample, items, northBearing));
    yield 0;
  }
  return samples;
}

/** The runs of consecutive `samples` in which the receiver is in sun. */
export function getSunIntervals(
  samples: readonly ShadowSample[],
  receiver: ShadeReceiver,
): TimeInterval[] {
  const intervals: TimeInterval[] = [];
  let openInterval: TimeInterval | null = null;
  for (const { start, end, field } of samples) {
    if (isInShade(field, receiver)) {
      openInterval = null;
    } else if (openInterval) {
      openInterval.end = end;
    } else {
      openInterval = { start, end };
      intervals.push(openInterval);
    }
  }
  return intervals;
}

/** Trees are scenery, so they have no readout. */
export function hasExposure(item: Pick<PlacedItem, 'kind'>): boolean {
  return item.kind !== 'shade';
}

/** When each item is in sun on the trip date. It can pause after each sample time and each item. */
export function* computeDayExposure(
  site: SunSite,
  items: readonly PlacedItem[],
): Task<ItemExposure[]> {
  const samples = yield* computeShadowSamples(getSunSamples(site, 'day'), items, site.northBearing);
  const receivers = items.filter(hasExposure);
  const exposures: ItemExposure[] = [];
  for (const item of receivers) {
    exposures.push({ itemId: item.id, sunIntervals: getSunIntervals(samples, item) });
    yield exposures.length / receivers.length;
  }
  return exposures;
}
