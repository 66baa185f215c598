import type { Coordinates } from '~/lib/coordinates';

import type { CoordinateError } from './coordinateResult';

export type Axis = keyof Coordinates;

/** One latitude or longitude. */
export interface Angle {
  valueDeg: number;
  /** Set when a hemisphere or a label names the axis. */
  axis: Axis | null;
  hasHemisphere: boolean;
  hasUnit: boolean;
  hasFraction: boolean;
  /** 1 for decimal degrees, 2 with minutes, 3 with seconds. */
  partCount: number;
  error: CoordinateError | null;
}

/** Groups: leading markers, sign, degrees, minutes, seconds, trailing markers. */
const anglePattern =
  /^(?:, )*((?:[A-Z]+ )*)([+-]?)([\d.]+)°?(?: ([\d.]+)'?(?: ([\d.]+)"?)?)?((?: [A-Z]+)*)(?: ,)*$/;

function getMarkerAxis(marker: string): Axis {
  return ['N', 'S', 'LAT'].includes(marker) ? 'lat' : 'lon';
}

/** Null unless `tokens`, from `tokenizeCoordinates`, is exactly one angle. */
export function parseAngle(tokens: readonly string[]): Angle | null {
  const text = tokens.join(' ');
  const match = anglePattern.exec(text);
  if (!match) return null;

  const [, prefix, sign, degreesText, minutesText, secondsText, suffix] = match;
  const parts = [degreesText, minutesText, secondsText].filter((part) => part !== undefined);
  if (parts.slice(0, -1).some((part) => part.includes('.'))) return null;

  const markers = `${prefix}${suffix}`.split(' ').filter(Boolean);
  const [axis = null, otherAxis] = new Set(markers.map(getMarkerAxis));
  const [hemisphere, otherHemisphere] = markers.filter((marker) => marker.length === 1);
  if (otherAxis || otherHemisphere) return null;

  const [degrees = 0, minutes = 0, seconds = 0] = parts.map(Number);
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  let error: CoordinateError | null = null;
  if (sign === '-' && (hemisphere === 'N' || hemisphere === 'E')) error = 'conflictingSign';
  // GPS units round the last part up to 60 without carrying it.
  const isRoundedUp = parts.length > 1 && Number(parts[parts.length - 1]) === 60;
  const exactParts = parts.slice(1, isRoundedUp ? -1 : undefined);
  if (exactParts.some((part) => Number(part) >= 60)) error = 'minutesOutOfRange';

  return {
    valueDeg: (isNegative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600),
    axis,
    hasHemisphere: hemisphere !== undefined,
    hasUnit: /[°'"]/.test(text),
    hasFraction: text.includes('.'),
    partCount: parts.length,
    error,
  };
}
