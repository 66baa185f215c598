import { millisecondsInHour } from 'date-fns/constants';

import { hasWindWarning } from '~/features/layoutCheck/util/wind';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import { getAngleDifference } from '~/lib/geometry/angle';
import { doFootprintsOverlap } from '~/lib/geometry/overlap';
import { getItemTraits } from '~/lib/items/itemTraits';

import { findMaxHour, getStartMs, type ForecastHour } from './forecastHours';
import { parseSymbol } from './parseSymbol';
import { minNotableRainMm, summarizeHours, type StayDay, type StayForecast } from './stayForecast';

export type StayNoteType =
  | 'thunderUnderTree'
  | 'windUnderTree'
  | 'thunder'
  | 'rainWhilePitching'
  | 'rainWhilePacking'
  | 'coldNight'
  | 'windTurns';

export interface StayNote {
  type: StayNoteType;
  /** The hour that causes the note. */
  hour: ForecastHour;
}

/** From and to, in hours after the campsite's midnight. */
type ClockRange = readonly [number, number];

const overnightRanges = { pitching: [12, 18], packing: [8, 12] } as const;
const dayTripRanges = { pitching: [8, 12], packing: [15, 19] } as const;
const nightRange: ClockRange = [18, 24 + 8];

/** About the comfort limit of a summer sleeping bag. */
const coldNightLimitC = 10;
const maxSteadyTurnDeg = 90;
/** The direction of a lighter wind varies too often to be worth a note. */
const minTurnSpeedMs = 3;

function getHoursInRange(stay: StayForecast, day: StayDay, [startHour, endHour]: ClockRange) {
  return stay.hours.filter((hour) => {
    const clockHour = (getStartMs(hour) - day.startMs) / millisecondsInHour;
    return clockHour >= startHour && clockHour < endHour;
  });
}

function findRainHour(stay: StayForecast, day: StayDay | undefined, range: ClockRange) {
  const summary = day && summarizeHours(getHoursInRange(stay, day, range));
  return summary && summary.totalRainMm >= minNotableRainMm ? summary.wettestHour : undefined;
}

function findColdHour(stay: StayForecast) {
  const coldHours = stay.days
    .slice(0, -1)
    .flatMap((day) => getHoursInRange(stay, day, nightRange))
    .filter((hour) => hour.tempC < coldNightLimitC);
  return findMaxHour(coldHours, (hour) => -hour.tempC);
}

function findTurnHour(stay: StayForecast, fromDeg: number) {
  const turnedHours = stay.hours.filter(
    (hour) =>
      hour.windSpeedMs >= minTurnSpeedMs &&
      getAngleDifference(hour.windFromDeg, fromDeg) > maxSteadyTurnDeg,
  );
  return findMaxHour(turnedHours, (hour) => hour.windSpeedMs);
}

/** The tents that are at least partly under a tree's crown. */
export function findTentsUnderTrees(items: readonly PlacedItem[]): PlacedItem[] {
  const trees = items.filter((item) => getItemTraits(item).hasTrunk);
  return items.filter(
    (item) => getItemTraits(item).hasDoor && trees.some((tree) => doFootprintsOverlap(tree, item)),
  );
}

/** Most serious first. `windFromDeg` is the direction that the advice is based on. */
export function getStayNotes(
  stay: StayForecast,
  items: readonly PlacedItem[],
  windFromDeg: number,
): StayNote[] {
  if (!stay.summary) return [];
  const { windiestHour } = stay.summary;
  const ranges = stay.days.length > 1 ? overnightRanges : dayTripRanges;
  const hasTentUnderTree = findTentsUnderTrees(items).length > 0;
  const thunderHour = stay.hours.find(({ symbol }) => parseSymbol(symbol).condition === 'thunder');
  const isWindyUnderTree = hasTentUnderTree && hasWindWarning(windiestHour.windSpeedMs);

  const candidates: [StayNoteType, ForecastHour | undefined][] = [
    [hasTentUnderTree ? 'thunderUnderTree' : 'thunder', thunderHour],
    ['windUnderTree', isWindyUnderTree && !thunderHour ? windiestHour : undefined],
    ['windTurns', findTurnHour(stay, windFromDeg)],
    ['rainWhilePitching', findRainHour(stay, stay.days[0], ranges.pitching)],
    ['rainWhilePacking', findRainHour(stay, stay.days.at(-1), ranges.packing)],
    ['coldNight', findColdHour(stay)],
  ];
  return candidates.flatMap(([type, hour]) => (hour ? { type, hour } : []));
}
