import { createFailure, validateCoordinates, type CoordinateResult } from './coordinateResult';
import { parseAngle, type Angle, type Axis } from './parseAngle';
import { separatorToken, tokenizeCoordinates } from './tokenize';

type AnglePair = [Angle, Angle];

/** "- 45.03" can be a negative value or a list's bullet. */
const detachedMinusPattern = /(?:^|[,;])\s*-\s+\d/;

/** More than any pair has. It bounds the search for a division, which is quadratic. */
const maxPairTokenCount = 24;

function isMarked(angle: Angle): boolean {
  return angle.axis !== null || angle.hasUnit;
}

/** Every way to divide `tokens` into two angles. Unmarked angles must share one notation. */
function findAnglePairs(tokens: readonly string[]): AnglePair[] {
  if (tokens.length > maxPairTokenCount) return [];
  return tokens.flatMap((token, index): AnglePair[] => {
    if (token === separatorToken) return [];
    const first = parseAngle(tokens.slice(0, index));
    const second = first && parseAngle(tokens.slice(index));
    if (!first || !second) return [];
    const isPlausible = first.partCount === second.partCount || [first, second].every(isMarked);
    return isPlausible ? [[first, second]] : [];
  });
}

/** Drops whole numbers around the only two decimals, such as a pitch number or an altitude. */
function dropAdjacentIntegers(tokens: readonly string[]): readonly string[] {
  const match = /^(?:[\d,]+ )*(-?\d+\.\d+) , (-?\d+\.\d+)(?: [\d,]+)*$/.exec(tokens.join(' '));
  return match ? match.slice(1) : tokens;
}

function resolvePair([first, second]: AnglePair): CoordinateResult {
  const error = first.error ?? second.error;
  if (error) return createFailure(error);
  if (first.axis && first.axis === second.axis) return createFailure('sameAxis');
  const isLongitudeFirst = first.axis === 'lon' || second.axis === 'lat';
  const [latitude, longitude] = isLongitudeFirst ? [second, first] : [first, second];
  return validateCoordinates(
    { lat: latitude.valueDeg, lon: longitude.valueDeg },
    { isOrderAssumed: !first.axis && !second.axis },
  );
}

function parseRun(tokens: readonly string[], hasOtherWords: boolean): CoordinateResult {
  // Among other words, bare whole numbers are a date, an address or a phone number.
  const bareNumberFailure = hasOtherWords ? createFailure('unrecognized') : null;

  const [pair, otherPair] = findAnglePairs(dropAdjacentIntegers(tokens));
  const singleAngle = parseAngle(tokens);
  if (singleAngle && isMarked(singleAngle)) return createFailure('incomplete');
  if (singleAngle?.partCount === 1) return bareNumberFailure ?? createFailure('incomplete');
  if (!pair || otherPair) {
    const hasOnlyIntegers = tokens.every((token) => /^[\d,-]+$/.test(token));
    return (hasOnlyIntegers && bareNumberFailure) || createFailure('ambiguous');
  }

  if (bareNumberFailure && !pair.every((angle) => isMarked(angle) || angle.hasFraction)) {
    return bareNumberFailure;
  }
  // The letter of "Zone S 24.1, 121.2" may belong to the name.
  if (hasOtherWords && pair[0].hasHemisphere !== pair[1].hasHemisphere) {
    return createFailure('ambiguous');
  }
  return resolvePair(pair);
}

/** Reads one pair of coordinates from text without links. Other words may surround the pair. */
export function parseCoordinateText(text: string): CoordinateResult {
  if (detachedMinusPattern.test(text)) return createFailure('ambiguous');
  const { runs, hasOtherWords } = tokenizeCoordinates(text);
  const results = runs.map((run) => parseRun(run, hasOtherWords));

  const [location, ...otherLocations] = results.filter((result) => result.ok);
  if (location) {
    const isUnique = otherLocations.every(
      ({ lat, lon }) => lat === location.lat && lon === location.lon,
    );
    return isUnique ? location : createFailure('ambiguous');
  }
  return (
    results.find((result) => !result.ok && result.reason !== 'unrecognized') ??
    createFailure('unrecognized')
  );
}

/** Reads a single value of `axis` in any notation, such as 24°09'N. The range is not checked. */
export function parseAxisText(text: string, axis: Axis): number | null {
  const { runs, hasOtherWords } = tokenizeCoordinates(text);
  const angle = runs[0] && !hasOtherWords ? parseAngle(runs[0]) : null;
  if (!angle || angle.error || !isMarked(angle)) return null;
  return (angle.axis ?? axis) === axis ? angle.valueDeg : null;
}
