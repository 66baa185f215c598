import { millisecondsInHour } from 'date-fns/constants';

import type { Hour } from '~/services';

import { findMaxHour, getStartMs } from './forecastHours';

/** The smallest full-scale values, so that a breeze or a drizzle looks small. */
const minWindScaleMs = 10;
const minRainScaleMm = 5;

/** The rectangle that the lines are drawn in, in SVG pixels. */
export interface PlotArea {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The scales and paths of the chart. `hours` is ascending and not empty. A missing hour is a gap. */
export function layOutChart(hours: readonly Hour[], area: PlotArea) {
  const startTimesMs = hours.map(getStartMs);
  const startMs = Math.min(...startTimesMs);
  const spanMs = Math.max(...startTimesMs) + millisecondsInHour - startMs;
  const hourWidthPx = (area.width * millisecondsInHour) / spanMs;
  const temperaturesC = hours.map((hour) => hour.tempC);
  const lowC = Math.min(...temperaturesC);
  const highC = Math.max(...temperaturesC, lowC + 1);
  const windScaleMs = Math.max(minWindScaleMs, ...hours.map((hour) => hour.windSpeedMs));
  const rainScaleMm = Math.max(minRainScaleMm, ...hours.map((hour) => hour.rainMm));

  /** The centre of the hour's column. */
  const getX = (hour: Hour) =>
    area.x + ((getStartMs(hour) - startMs) / millisecondsInHour + 0.5) * hourWidthPx;
  const getY = (fraction: number) => area.y + (1 - fraction) * area.height;

  function createLinePath(getFraction: (hour: Hour) => number): string {
    return hours
      .map((hour, index) => {
        const isConnected = startTimesMs[index - 1] === getStartMs(hour) - millisecondsInHour;
        return `${isConnected ? 'L' : 'M'}${getX(hour)} ${getY(getFraction(hour))}`;
      })
      .join('');
  }

  return {
    hourWidthPx,
    windScaleMs,
    lowC,
    highC,
    getX,
    findNearestHour: (x: number) => findMaxHour(hours, (hour) => -Math.abs(getX(hour) - x)),
    windPath: createLinePath((hour) => hour.windSpeedMs / windScaleMs),
    temperaturePath: createLinePath((hour) => (hour.tempC - lowC) / (highC - lowC)),
    rainPath: hours
      .map((hour) => `M${getX(hour)} ${getY(0)}V${getY(hour.rainMm / rainScaleMm)}`)
      .join(''),
  };
}
