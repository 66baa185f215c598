import { millisecondsInMinute } from 'date-fns/constants';

import type { PlacedItem } from '~/features/plan/model/placedItem';
import { computeExposure } from '~/features/sun/util/exposure';
import { getSunSamples, sampleStepMinutes, type SunSite } from '~/features/sun/util/sunSamples';
import type { Coordinates } from '~/lib/coordinates';
import type { Formatter } from '~/lib/formatter';
import { getCompassPoint, getScreenAngle, toBearing } from '~/lib/geometry/angle';
import { getFootprintArea, getFrontAngle } from '~/lib/geometry/footprint';
import { getDistance, subtractPoints } from '~/lib/geometry/point';
import { getItemTraits, type ItemTraits } from '~/lib/items/itemTraits';
import { getMinimum } from '~/lib/math';
import type { Task } from '~/lib/runInBatches';

import type { CampSummary } from '../model/arrival';

const sampleStepMs = sampleStepMinutes * millisecondsInMinute;
const minShadeDurationMs = 20 * millisecondsInMinute;
/** A tarp whose centre is nearer than this to a table's is described as over it. */
const maxCenteredDistanceM = 0.75;

/** The items that the summary is about. `table` and `tent` are those nearest to `shelter`. */
export function findSummaryItems(items: readonly PlacedItem[]) {
  const filterItems = (trait: keyof ItemTraits) =>
    items.filter((item) => getItemTraits(item)[trait]);
  const findLargest = (trait: keyof ItemTraits) =>
    getMinimum(filterItems(trait), (item) => -getFootprintArea(item));
  const tarp = findLargest('isRoof');
  const shelter = tarp ?? findLargest('hasDoor');
  const findNearest = (trait: keyof ItemTraits) =>
    shelter && getMinimum(filterItems(trait), (item) => getDistance(item, shelter));
  return { shelter, tarp, table: findNearest('isTable'), tent: findNearest('hasDoor') };
}

/** The shade that `target` is in at `timeMs`, or else its longest later one that day. */
function* measureShade(
  site: SunSite,
  items: readonly PlacedItem[],
  target: PlacedItem,
  timeMs: number,
): Task<CampSummary['shade']> {
  const samples = getSunSamples(site, 'day').filter(
    ({ time }) => time.getTime() + sampleStepMs > timeMs,
  );
  const [firstSample] = samples;
  if (!firstSample) return null;
  const dayStartMs = firstSample.time.getTime();
  const dayEndMs = dayStartMs + samples.length * sampleStepMs;

  const [exposure] = yield* computeExposure(samples, site.northBearing, items, [target]);
  const sunIntervals = exposure?.sunIntervals ?? [];
  const shadeIntervals = [dayStartMs, ...sunIntervals.map(({ end }) => end.getTime())]
    .map((startMs, index) => ({ startMs, endMs: sunIntervals[index]?.start.getTime() ?? dayEndMs }))
    .filter(({ startMs, endMs }) => endMs - startMs >= minShadeDurationMs);
  const interval =
    shadeIntervals.find(({ startMs }) => startMs <= timeMs) ??
    getMinimum(shadeIntervals, ({ startMs, endMs }) => startMs - endMs);
  if (!interval) return null;
  return {
    startMs: interval.startMs <= timeMs ? null : interval.startMs,
    endMs: interval.endMs === dayEndMs ? null : interval.endMs,
  };
}

/** Null when `items` has neither a tarp nor a tent. */
export function* measureCamp(
  site: SunSite,
  items: readonly PlacedItem[],
  timeMs: number,
): Task<CampSummary | null> {
  const { shelter, tarp, table, tent } = findSummaryItems(items);
  if (!shelter) return null;
  const toDirection = (angleDeg: number) => getCompassPoint(toBearing(angleDeg, site.northBearing));
  const origin = table ?? (tarp && tent);
  return {
    subject: tarp ? 'tarp' : 'tent',
    offset: origin
      ? {
          item: table ? 'table' : 'tent',
          distanceM: getDistance(origin, shelter),
          direction: toDirection(getScreenAngle(subtractPoints(shelter, origin))),
        }
      : null,
    edgeDirection: toDirection(getFrontAngle(shelter) + (tarp ? 180 : 0)),
    shade: yield* measureShade(site, items, (tarp && table) ?? shelter, timeMs),
  };
}

function formatPosition({ subject, offset }: CampSummary, formatter: Formatter): string {
  const { t, formatLength, units } = formatter;
  const shelter = t(`hereNow.summary.subjects.${subject}`);
  if (!offset) return shelter;
  const item = t(`hereNow.summary.origins.${offset.item}`);
  if (subject === 'tarp' && offset.distanceM < maxCenteredDistanceM) {
    return t('hereNow.summary.over', { shelter, item });
  }
  return t('hereNow.summary.offset', {
    shelter,
    item,
    distance: formatLength(offset.distanceM, units.lengthUnit === 'm' ? 1 : 0),
    direction: t(`sun.directions.${offset.direction}`).toLowerCase(),
  });
}

/** "Tarp 2 m west of the table, low edge NE, shaded until 17:00". */
export function formatCampSummary(
  summary: CampSummary,
  coordinates: Coordinates | null,
  formatter: Formatter,
): string {
  const { t, formatSiteTime } = formatter;
  const { subject, edgeDirection, shade } = summary;
  const formatMs = (timeMs: number) => formatSiteTime(new Date(timeMs), coordinates);
  const parts = [
    formatPosition(summary, formatter),
    t(`hereNow.summary.edges.${subject}`, { direction: t(`common.compass.${edgeDirection}`) }),
  ];
  if (shade) {
    const end = shade.endMs === null ? t('hereNow.summary.sunset') : formatMs(shade.endMs);
    parts.push(
      shade.startMs === null
        ? t('hereNow.summary.shadedUntil', { end })
        : t('hereNow.summary.shadedBetween', { start: formatMs(shade.startMs), end }),
    );
  }
  return parts.join(t('hereNow.summary.separator'));
}
