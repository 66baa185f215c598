import { decode, expand } from 'pluscodes';

import type { Coordinates } from '~/lib/coordinates';

import { validateCoordinates, type CoordinateResult } from './coordinateResult';

const digit = '[2-9CFGHJMPQRVWX]';

function createCodePattern(prefixSource: string): RegExp {
  return new RegExp(
    String.raw`(?<![a-z\d])(${prefixSource}\+${digit}{2})(${digit}{0,5})(?![a-z\d])`,
    'i',
  );
}

/** The first two digits have a smaller range, which ends at 90° north and 180° east. */
const fullCodePattern = createCodePattern(`[2-9C][2-9CFGHJMPQRV]${digit}{6}`);
/** Map apps drop the first four digits, or two where no town is near. */
const shortCodePattern = createCodePattern(`(?:${digit}{2}){2,3}`);

function decodeFullCode(code: string): Coordinates | null {
  const area = decode(code.toUpperCase());
  return area && { lat: area.latitude, lon: area.longitude };
}

/** The centre of the first full Plus Code in `text`, or null when there is none. */
export function parseFullPlusCode(text: string): CoordinateResult | null {
  const [code] = fullCodePattern.exec(text) ?? [];
  const coordinates = code ? decodeFullCode(code) : null;
  return coordinates && validateCoordinates(coordinates, { isOrderAssumed: false });
}

export function findShortPlusCode(text: string): string | null {
  return shortCodePattern.exec(text)?.[0] ?? null;
}

/** The centre of the area that `shortCode` names nearest to `reference`. */
export function resolveShortPlusCode(
  shortCode: string,
  reference: Coordinates,
): Coordinates | null {
  // `expand` infers the missing digits from the length, so it needs exactly two after the plus.
  const [, standardCode = '', extraDigits = ''] = shortCodePattern.exec(shortCode) ?? [];
  const fullCode = expand(standardCode.toUpperCase(), {
    latitude: reference.lat,
    longitude: reference.lon,
  });
  return fullCode ? decodeFullCode(fullCode + extraDigits) : null;
}
