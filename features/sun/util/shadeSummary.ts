import { getBounds } from '~/lib/geometry/bounds';
import type { Point } from '~/lib/geometry/point';
import { isPointInPolygon } from '~/lib/geometry/polygon';
import type { Translate } from '~/lib/i18n/translator';

import { formatSunMinutes } from './readout';
import { getSunMinutesAt, type ShadeMap } from './shadeMap';
import { sampleStepMinutes } from './sunSamples';

/** The outline's bounding box in thirds, row by row. */
const regionNames = [
  ['topLeft', 'top', 'topRight'],
  ['left', 'middle', 'right'],
  ['bottomLeft', 'bottom', 'bottomRight'],
] as const;
const samplesPerSide = 8;

/** Evenly spaced coordinates in one third of a range. */
function getSampleCoordinates(minimum: number, maximum: number, thirdIndex: number): number[] {
  return Array.from(
    { length: samplesPerSide },
    (_, index) =>
      minimum + ((maximum - minimum) / 3) * (thirdIndex + (index + 0.5) / samplesPerSide),
  );
}

/** The map in words, for a screen reader: the mean sun of each region in the site, least first. */
export function formatShadeSummary(
  shadeMap: ShadeMap,
  outline: readonly Point[],
  t: Translate,
): string {
  const { minX, minY, maxX, maxY } = getBounds(outline);
  const regions = regionNames.flatMap((names, row) =>
    names.flatMap((name, column) => {
      const points = getSampleCoordinates(minY, maxY, row)
        .flatMap((y) => getSampleCoordinates(minX, maxX, column).map((x) => ({ x, y })))
        .filter((point) => isPointInPolygon(point, outline));
      if (points.length === 0) return [];
      const minutesSum = points.reduce((sum, point) => sum + getSunMinutesAt(shadeMap, point), 0);
      const stepCount = Math.round(minutesSum / points.length / sampleStepMinutes);
      return { name, sunMinutes: stepCount * sampleStepMinutes };
    }),
  );
  const readings = regions
    .sort((first, second) => first.sunMinutes - second.sunMinutes)
    .map(({ name, sunMinutes }) =>
      t('sun.shadeMap.regionReading', {
        region: t(`sun.shadeMap.regions.${name}`),
        value: formatSunMinutes(sunMinutes, t),
      }),
    );
  return [t('sun.shadeMap.summary'), ...readings].join(' ');
}
