import { millisecondsInDay } from 'date-fns/constants';

import { toDegrees, toRadians } from '~/lib/geometry/angle';

/**
 * The sun's apparent position on the celestial sphere, after Jean Meeus, Astronomical Algorithms
 * (2nd edition), chapters 12, 22, 25 and 32. Good to about 0.001° from 1950 to 2100.
 */
export interface SolarCoordinates {
  declinationDeg: number;
  /** Degrees west of the Greenwich meridian, not normalized. */
  greenwichHourAngleDeg: number;
}

/** amplitude (1e-8 rad) × cos(phase (rad) + frequency (rad per Julian millennium) × time). */
interface PeriodicTerm {
  amplitude: number;
  phase: number;
  frequency: number;
}

function createSeries(rows: [number, number, number][]): PeriodicTerm[] {
  return rows.map(([amplitude, phase, frequency]) => ({ amplitude, phase, frequency }));
}

/** VSOP87 series of the Earth's heliocentric longitude by power of time, cut at 2e-6 rad. */
const constantSeries = createSeries([
  [175347046, 0, 0],
  [3341656, 4.6692568, 6283.07585],
  [34894, 4.6261, 12566.1517],
  [3497, 2.7441, 5753.3849],
  [3418, 2.8289, 3.5231],
  [3136, 3.6277, 77713.7715],
  [2676, 4.4181, 7860.4194],
  [2343, 6.1352, 3930.2097],
  [1324, 0.7425, 11506.7698],
  [1273, 2.0371, 529.691],
  [1199, 1.1096, 1577.3435],
  [990, 5.233, 5884.927],
  [902, 2.045, 26.298],
  [857, 3.508, 398.149],
  [780, 1.179, 5223.694],
  [753, 2.533, 5507.553],
  [505, 4.583, 18849.228],
  [492, 4.205, 775.523],
  [357, 2.92, 0.067],
  [317, 5.849, 11790.629],
  [284, 1.899, 796.298],
  [271, 0.315, 10977.079],
  [243, 0.345, 5486.778],
  [206, 4.806, 2544.314],
  [205, 1.869, 5573.143],
  [202, 2.458, 6069.777],
]);
const linearSeries = createSeries([
  [628331966747, 0, 0],
  [206059, 2.678235, 6283.07585],
  [4303, 2.6351, 12566.1517],
]);
const quadraticSeries = createSeries([
  [52919, 0, 0],
  [8720, 1.0721, 6283.0758],
]);

const j2000EpochMs = Date.UTC(2000, 0, 1, 12);
const daysPerCentury = 36_525;
/** Terrestrial Time minus Universal Time. An error of one minute moves the sun by 0.0007°. */
const deltaTDays = 69 / 86_400;
const aberrationDeg = 20.4898 / 3600;

function sumSeries(series: PeriodicTerm[], millennia: number): number {
  return series.reduce(
    (sum, term) => sum + term.amplitude * Math.cos(term.phase + term.frequency * millennia),
    0,
  );
}

function getTrueLongitudeDeg(centuries: number): number {
  const millennia = centuries / 10;
  const earthLongitude =
    sumSeries(constantSeries, millennia) +
    sumSeries(linearSeries, millennia) * millennia +
    sumSeries(quadraticSeries, millennia) * millennia * millennia;
  return toDegrees(earthLongitude / 1e8) + 180;
}

function getNutation(centuries: number): { longitudeDeg: number; obliquityDeg: number } {
  const lunarNodeRad = toRadians(125.04452 - 1934.136261 * centuries);
  const doubleMeanLongitudeRad = 2 * toRadians(280.4665 + 36_000.7698 * centuries);
  return {
    longitudeDeg: (-17.2 * Math.sin(lunarNodeRad) - 1.32 * Math.sin(doubleMeanLongitudeRad)) / 3600,
    obliquityDeg: (9.2 * Math.cos(lunarNodeRad) + 0.57 * Math.cos(doubleMeanLongitudeRad)) / 3600,
  };
}

export function getSolarCoordinates(timeMs: number): SolarCoordinates {
  const days = (timeMs - j2000EpochMs) / millisecondsInDay;
  const centuries = (days + deltaTDays) / daysPerCentury;

  const nutation = getNutation(centuries);
  const obliquityRad = toRadians(23.4392911 - 0.0130042 * centuries + nutation.obliquityDeg);
  const longitudeRad = toRadians(
    getTrueLongitudeDeg(centuries) + nutation.longitudeDeg - aberrationDeg,
  );
  const rightAscensionDeg = toDegrees(
    Math.atan2(Math.cos(obliquityRad) * Math.sin(longitudeRad), Math.cos(longitudeRad)),
  );
  const siderealTimeDeg =
    280.46061837 +
    360.98564736629 * days +
    0.000387933 * centuries * centuries +
    nutation.longitudeDeg * Math.cos(obliquityRad);

  return {
    declinationDeg: toDegrees(Math.asin(Math.sin(obliquityRad) * Math.sin(longitudeRad))),
    greenwichHourAngleDeg: siderealTimeDeg - rightAscensionDeg,
  };
}
