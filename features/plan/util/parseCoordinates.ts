import { createFailure, type CoordinateResult } from './coordinates/coordinateResult';
import { parseCoordinateText } from './coordinates/parseCoordinateText';
import { getLinkQuery, parseMapLink } from './coordinates/parseMapLink';
import { findShortPlusCode, parseFullPlusCode } from './coordinates/plusCode';
import { normalizeCharacters } from './coordinates/tokenize';

/** Several times the length of a long Google Maps URL. */
export const maxLocationTextLength = 5000;

/** A URL with or without its scheme, or a geo: URI. A space may follow the comma of a pair. */
const linkPattern =
  /\b(?:[a-z]{3,16}:\/\/|geo:|(?:[a-z\d-]{1,63}\.){1,5}[a-z]{2,}[/?])(?:, (?=-?\d)|\S)+/gi;

/** The links in `text`, and the text around them. */
export function splitLinks(text: string): { links: string[]; plainText: string } {
  const normalizedText = normalizeCharacters(text);
  return {
    links: normalizedText.match(linkPattern) ?? [],
    plainText: normalizedText.replace(linkPattern, ' '),
  };
}

/**
 * Reads a location as people type or paste it: coordinates, a full Plus Code, a map link, or text
 * around any of them.
 */
export function parseCoordinates(text: string): CoordinateResult {
  if (text.length > maxLocationTextLength) return createFailure('tooLong');
  const { links, plainText } = splitLinks(text);
  if (links.length === 0 && plainText === '') return createFailure('empty');

  const linkResults = links.map(parseMapLink);
  const textResult = parseFullPlusCode(plainText) ?? parseCoordinateText(plainText);
  const location = [...linkResults, textResult].find((result) => result.ok);
  if (location) return location;
  const hasShortPlusCode = [plainText, ...links.map(getLinkQuery)].some(findShortPlusCode);
  return hasShortPlusCode ? createFailure('shortPlusCode') : (linkResults[0] ?? textResult);
}
