import { createFailure, validateCoordinates, type CoordinateResult } from './coordinateResult';
import { parseCoordinateText } from './parseCoordinateText';
import { parseFullPlusCode } from './plusCode';

const numberGroup = String.raw`(-?\d+(?:\.\d+)?)`;

const shortLinkPattern =
  /(?:^|[/.])(?:goo\.gl|g\.co|g\.page|share\.google|maps\.apple(?:\.com)?\/p|(?:osm|openstreetmap)\.org\/go|bit\.ly|tinyurl\.com|reurl\.cc|lin\.ee|t\.co)\//i;

/** Yandex uses Google's parameter names with the longitude first. */
const unsupportedHostPattern = /^(?:https?:\/\/)?[^/]*\byandex\./i;

/** Null when the link has no coordinates in the reader's format. */
type LinkReader = (link: string) => CoordinateResult | null;

/** Reads the last match of `source`, in which LAT and LON stand for the two numbers. */
function createNumberReader(source: string): LinkReader {
  const isLongitudeFirst = source.indexOf('LON') < source.indexOf('LAT');
  const pattern = new RegExp(source.replace(/LAT|LON/g, numberGroup), 'gi');
  return (link) => {
    const match = [...link.matchAll(pattern)].pop();
    if (!match) return null;
    const [first, second] = [Number(match[1]), Number(match[2])];
    const coordinates = isLongitudeFirst
      ? { lat: second, lon: first }
      : { lat: first, lon: second };
    return validateCoordinates(coordinates, { isOrderAssumed: !isLongitudeFirst });
  };
}

/** Reads the first group of `pattern`, which holds coordinates, a Plus Code or the name of a place. */
function createTextReader(pattern: RegExp): LinkReader {
  return (link) => {
    const text = pattern.exec(link)?.[1] ?? '';
    const result =
      parseFullPlusCode(text) ?? parseCoordinateText(text.replace(/\+/g, ' ').replace(/\(.*/, ''));
    const isPlaceName =
      !result.ok && ['unrecognized', 'incomplete', 'ambiguous'].includes(result.reason);
    return isPlaceName ? null : result;
  };
}

const routePattern =
  /\/(?:dir|directions)\b|[?&](?:daddr|destination|rtp|route|finish|end|planovani-trasy)\b/i;

/** The last stop in the path of a Google route. */
const lastStopPattern = /\/maps\/dir\/(?:[^/@]*\/)+?([^/?@]+)\/?(?:@|data=|\?|$)/i;

const searchTextPattern =
  /(?:[?&](?:q|query|address|destination|daddr)=|\/maps\/(?:place|search)\/)([^&#/?]+)/i;

/** A route has no fallback: its start and the camera's centre are both far from the campsite. */
const destinationReaders: LinkReader[] = [
  createTextReader(/[?&](?:destination|daddr|finish|end|to)=(?:ll\.)?([^&#]+)/i),
  createTextReader(lastStopPattern),
  // Google lists the stops in order.
  createNumberReader('!2m2!1dLON!2dLAT'),
  createNumberReader('!3dLAT!4dLON'),
  createNumberReader('[?&]route=[^&#]*;LAT,LON(?:[&#]|$)'),
  createNumberReader(String.raw`[?&]rtp=[^&#]*~pos\.LAT_LON[^~&#]*(?:[&#]|$)`),
  // Waze's destination, when `to` is an identifier.
  createNumberReader('[?&]latlng=LAT,LON'),
];

/** Pins come first: the camera's centre can be kilometres from the place that was shared. */
const placeReaders: LinkReader[] = [
  // Google lists places viewed earlier before the selected one.
  createNumberReader('!3dLAT!4dLON'),
  createNumberReader(String.raw`[?&]mlat=LAT(?:&.*)?&mlon=LON`),
  createNumberReader(String.raw`[?&]mlon=LON(?:&.*)?&mlat=LAT`),
  createNumberReader(String.raw`[?&]sp=point\.LAT_LON`),
  createNumberReader('[?&]source=coor&id=LON,LAT'),
  createTextReader(/[?&](?:coordinate|marker|pin)=([^&#]+)/i),
  createTextReader(/[?&](?:q|query)=(?:loc:)?([^&#]+)/i),
  createTextReader(/\/maps\/(?:place|search)\/([^/?@]+)/i),
  parseFullPlusCode,
  // Android writes geo:0,0 when the place is only in the query.
  createNumberReader(String.raw`^geo:(?!0(?:\.0+)?,0(?:\.0+)?\?.*q=)LAT, ?LON`),
  createNumberReader('[?&]ll=LAT,[ +]?LON'),
  createNumberReader('[?&#]lat(?:itude)?=LAT(?:&.*)?&(?:lon|lng|longitude)=LON'),
  createNumberReader('[?&#](?:lon|lng|longitude)=LON(?:&.*)?&lat(?:itude)?=LAT'),
  createNumberReader(String.raw`\bmapy\.\w+/.*[?&]x=LON&y=LAT`),
  createNumberReader('@LAT,LON'),
  createNumberReader(String.raw`[#&]map=[\d.]+/LAT/LON`),
  createNumberReader('[?&](?:center|viewpoint|sll|cp)=LAT[,~]LON'),
  // Google's embedded map.
  createNumberReader('!2dLON!3dLAT'),
];

/** Decodes each run of escapes on its own, so that one truncated character spoils no other. */
function decodeEscapes(link: string): string {
  return link.replace(/(?:%[\da-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return ' ';
    }
  });
}

/** The name, address or short Plus Code that `link` searches for, or an empty string. */
export function getLinkQuery(link: string): string {
  const [, plusCodePath] = /\bplus\.codes\/([^?#]+)/i.exec(link) ?? [];
  const [, query = ''] = searchTextPattern.exec(link) ?? lastStopPattern.exec(link) ?? [];
  return decodeEscapes(plusCodePath ?? query.replace(/\+/g, ' '));
}

/** Reads a map URL or a geo: URI without any request. */
export function parseMapLink(link: string): CoordinateResult {
  if (unsupportedHostPattern.test(link)) return createFailure('linkWithoutCoordinates');
  // Twice, because a consent or redirect page holds the map's URL as an escaped parameter.
  const decodedLink = decodeEscapes(decodeEscapes(link)).replace(/&amp;/g, '&');
  for (const readLink of routePattern.test(decodedLink) ? destinationReaders : placeReaders) {
    const result = readLink(decodedLink);
    if (result) return result;
  }
  return createFailure(shortLinkPattern.test(link) ? 'shortLink' : 'linkWithoutCoordinates');
}
