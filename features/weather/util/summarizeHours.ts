import { getWindLevel, type Wind } from '~/features/layoutCheck/util/wind';
import {
  getAngleDifference,
  getDirection,
  getScreenAngle,
  roundDegrees,
} from '~/lib/geometry/angle';
import { addPoints, scalePoint } from '~/lib/geometry/point';
import { roundTo } from '~/lib/math';
import type { Hour } from '~/services';

const maxSteadyTurnDeg = 90;

/** Below this ratio of vector sum to scalar sum, opposing winds cancel and no direction prevails. */
const minSteadiness = 0.05;

export interface WeatherSummary {
  /** The speed-weighted circular mean direction at the mean speed, or null when none prevails. */
  prevailingWind: Wind | null;
  strongestHour: Hour;
  totalRainMm: number;
  maxHourlyRainMm: number;
  /** The two hours whose winds differ most, in order of time, when they differ by more than 90°. */
  windTurn: { from: Hour; to: Hour } | null;
}

export function getHourWind(hour: Hour): Wind {
  return { fromDeg: hour.windFromDeg, speedMs: hour.windSpeedMs };
}

function getPrevailingWind(hours: readonly Hour[]): Wind | null {
  const speedSumMs = hours.reduce((sum, hour) => sum + hour.windSpeedMs, 0);
  const vectorSum = hours
    .map((hour) => scalePoint(getDirection(hour.windFromDeg), hour.windSpeedMs))
    .reduce(addPoints);
  if (Math.hypot(vectorSum.x, vectorSum.y) <= speedSumMs * minSteadiness) return null;
  return {
    fromDeg: roundDegrees(getScreenAngle(vectorSum)),
    speedMs: roundTo(speedSumMs / hours.length, 1),
  };
}

/** Calm hours are ignored, since their direction has no effect on a camp. */
function findWindTurn(hours: readonly Hour[]): WeatherSummary['windTurn'] {
  const windyHours = hours.filter((hour) => getWindLevel(hour.windSpeedMs) !== 'calm');
  let windTurn: WeatherSummary['windTurn'] = null;
  let maxTurnDeg = maxSteadyTurnDeg;
  for (const [index, from] of windyHours.entries()) {
    for (const to of windyHours.slice(index + 1)) {
      const turnDeg = getAngleDifference(from.windFromDeg, to.windFromDeg);
      if (turnDeg > maxTurnDeg) {
        maxTurnDeg = turnDeg;
        windTurn = { from, to };
      }
    }
  }
  return windTurn;
}

/** `hours` must not be empty. */
export function summarizeHours(hours: readonly Hour[]): WeatherSummary {
  const rainAmountsMm = hours.map((hour) => hour.rainMm);
  return {
    prevailingWind: getPrevailingWind(hours),
    strongestHour: hours.reduce((strongest, hour) =>
      hour.windSpeedMs > strongest.windSpeedMs ? hour : strongest,
    ),
    totalRainMm: roundTo(
      rainAmountsMm.reduce((sum, amountMm) => sum + amountMm),
      1,
    ),
    maxHourlyRainMm: Math.max(...rainAmountsMm),
    windTurn: findWindTurn(hours),
  };
}
