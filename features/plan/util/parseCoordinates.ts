import { createFailure, type CoordinateResult } from './coordinates/coordinateResult';
import { parseCoordinateText } from './coordinates/parseCoordinateText';
import { parseMapLink } from './coordinates/parseMapLink';
import { normalizeCharacters } from './coordinates/tokenize';

/** Several times the length of a long Google Maps URL. */
export const maxLocationTextLength = 5000;

/** A URL with or without its scheme, or a geo: URI. A space may follow the comma of a pair. */
const linkPattern =
  /\b(?:[a-z]{3,16}:\/\/|geo:|(?:[a-z\d-]{1,63}\.){1,5}[a-z]{2,}[/?])(?:, (?=-?\d)|\S)+/gi;

/** Reads a location as people type or paste it: coordinates, a map link, or text around either. */
export function parseCoordinates(text: string): CoordinateResult {
  if (text.length > maxLocationTextLength) return createFailure('tooLong');
  const normalizedText = normalizeCharacters(text);
  if (normalizedText === '') return createFailure('empty');

  const linkResults = (normalizedText.match(linkPattern) ?? []).map(parseMapLink);
  const textResult = parseCoordinateText(normalizedText.replace(linkPattern, ' '));
  return [...linkResults, textResult].find((result) => result.ok) ?? linkResults[0] ?? textResult;
}
