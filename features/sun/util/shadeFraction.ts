import { getRayEntry, getRayExit, projectFootprint, type ProjectedFootprint } from './lightFrame';
import { findNearbyShadows, type ProjectedShadow, type ShadowField } from './shadowField';
import { getShadeHeightThreshold, type ShadeReceiver } from './shadows';
import { getUnionLength, type Span } from './spans';

/** An item is in shade from this shade fraction. */
export const inShadeFraction = 0.5;

const fineStripCount = 16;
const coarseStripCount = 3;
/** A coarse estimate further than this from 0.5 is on the same side of it as the fine one. */
const coarseTolerance = 0.2;
const shadowsPerEstimate = 4;

/** True when the shadow contains the ray at `across` over the receiver's whole depth. */
function doesCoverRay(
  shadow: ProjectedShadow,
  receiver: ProjectedFootprint,
  across: number,
): boolean {
  const { footprint } = shadow;
  return (
    footprint.minAcross <= across &&
    footprint.maxAcross >= across &&
    getRayExit(footprint, across) + shadow.endOffsetM >= receiver.maxAlong &&
    getRayEntry(footprint, across) + shadow.startOffsetM <= receiver.minAlong
  );
}

/** A shadow is convex, so it covers everything between two rays that it covers. */
function doesCoverAll(shadow: ProjectedShadow, receiver: ProjectedFootprint): boolean {
  return (
    doesCoverRay(shadow, receiver, receiver.minAcross) &&
    doesCoverRay(shadow, receiver, receiver.maxAcross)
  );
}

/** A footprint is symmetric about its centre, so the centre ray divides its area in half. */
function doesCoverHalf(shadow: ProjectedShadow, receiver: ProjectedFootprint): boolean {
  return (
    doesCoverRay(shadow, receiver, receiver.centerAcross) &&
    (doesCoverRay(shadow, receiver, receiver.minAcross) ||
      doesCoverRay(shadow, receiver, receiver.maxAcross))
  );
}

/** The shaded length from `entry` to `exit` on a strip's centre ray, by shadows that span the strip. */
function getShadedLength(
  shadows: ProjectedShadow[],
  across: number,
  stripWidth: number,
  entry: number,
  exit: number,
): number {
  // Just under half, because the side of a strip is often the side of a shadow.
  const minAcross = across - 0.49 * stripWidth;
  const maxAcross = across + 0.49 * stripWidth;
  const spans: Span[] = [];
  for (let index = 0; index < shadows.length; index++) {
    const shadow = shadows[index];
    if (!shadow) break;
    const { footprint } = shadow;
    if (footprint.minAcross > minAcross || footprint.maxAcross < maxAcross) continue;
    const start = getRayEntry(footprint, across) + shadow.startOffsetM;
    const end = getRayExit(footprint, across) + shadow.endOffsetM;
    if (start <= entry && end >= exit) return exit - entry;
    if (start < exit && end > entry) {
      spans.push({ start: start > entry ? start : entry, end: end < exit ? end : exit });
    }
  }
  return getUnionLength(spans);
}

/** Ascending `across` values where shade can change abruptly: the sides of shadows, and the end. */
function getBandLimits(shadows: ProjectedShadow[], receiver: ProjectedFootprint): number[] {
  const limits = [receiver.maxAcross];
  for (const { footprint } of shadows) {
    if (footprint.minAcross > receiver.minAcross) limits.push(footprint.minAcross);
    if (footprint.maxAcross < receiver.maxAcross) limits.push(footprint.maxAcross);
  }
  return limits.sort((first, second) => first - second);
}

/**
 * Cuts each band of the receiver into strips parallel to the light. On a strip's centre ray each
 * shadow is one span, so the union of shadows is a merge of spans. With the default `bandLimits`,
 * no strip straddles the side of a shadow.
 */
function integrateShade(
  shadows: ProjectedShadow[],
  receiver: ProjectedFootprint,
  minStripCount: number,
  bandLimits = getBandLimits(shadows, receiver),
): number {
  const maxStripWidth = (receiver.maxAcross - receiver.minAcross) / minStripCount;
  let shadedArea = 0;
  let totalArea = 0;
  let bandStart = receiver.minAcross;
  for (const bandEnd of bandLimits) {
    const stripCount = Math.ceil((bandEnd - bandStart) / maxStripWidth);
    const stripWidth = (bandEnd - bandStart) / stripCount;
    for (let stripIndex = 0; stripIndex < stripCount; stripIndex++) {
      const across = bandStart + (stripIndex + 0.5) * stripWidth;
      const entry = getRayEntry(receiver, across);
      const exit = getRayExit(receiver, across);
      totalArea += (exit - entry) * stripWidth;
      shadedArea += getShadedLength(shadows, across, stripWidth, entry, exit) * stripWidth;
    }
    bandStart = bandEnd;
  }
  return shadedArea / totalArea;
}

/** The share of the receiver's footprint, 0 to 1, in the field's shade. 1 when the sun is down. */
export function getFieldShadeFraction(field: ShadowField, receiver: ShadeReceiver): number {
  if (!field.sunlight) return 1;
  const footprint = projectFootprint(receiver, field.sunlight);
  const shadows = findNearbyShadows(
    field,
    footprint,
    getShadeHeightThreshold(receiver),
    doesCoverAll,
  );
  if (shadows === 'covered') return 1;
  return shadows.length === 0 ? 0 : integrateShade(shadows, footprint, fineStripCount);
}

/**
 * More shadows only add shade, so on a crowded site the first few settle most queries. Their
 * estimate uses a single band, which leaves out a shadow wherever it does not span a strip.
 */
function doesCoverMost(
  latestShadow: ProjectedShadow,
  receiver: ProjectedFootprint,
  shadows: ProjectedShadow[],
): boolean {
  if (doesCoverHalf(latestShadow, receiver)) return true;
  if (shadows.length % shadowsPerEstimate !== 0) return false;
  const estimate = integrateShade(shadows, receiver, coarseStripCount, [receiver.maxAcross]);
  return estimate > inShadeFraction + coarseTolerance;
}

/** Any line through a footprint's centre halves it, so shadows on one side cover less than half. */
function areOnOneSide(shadows: ProjectedShadow[], receiver: ProjectedFootprint): boolean {
  const { centerAcross, centerAlong } = receiver;
  return (
    shadows.every(({ footprint }) => footprint.maxAcross < centerAcross) ||
    shadows.every(({ footprint }) => footprint.minAcross > centerAcross) ||
    shadows.every(({ maxAlong }) => maxAlong < centerAlong) ||
    shadows.every(({ minAlong }) => minAlong > centerAlong)
  );
}

/** True at a shade fraction of 0.5 or more, which seldom takes computing the fraction finely. */
export function isInShade(field: ShadowField, receiver: ShadeReceiver): boolean {
  if (!field.sunlight) return true;
  const footprint = projectFootprint(receiver, field.sunlight);
  const shadows = findNearbyShadows(
    field,
    footprint,
    getShadeHeightThreshold(receiver),
    doesCoverMost,
  );
  if (shadows === 'covered') return true;
  if (shadows.length === 0 || areOnOneSide(shadows, footprint)) return false;

  const estimate = integrateShade(shadows, footprint, coarseStripCount);
  if (Math.abs(estimate - inShadeFraction) > coarseTolerance) return estimate > inShadeFraction;
  return integrateShade(shadows, footprint, fineStripCount) >= inShadeFraction;
}
