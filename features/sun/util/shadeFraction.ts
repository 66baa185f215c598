import { getRayEntry, getRayExit, projectFootprint, type ProjectedFootprint } from './lightFrame';
import { findNearbyShadows, type ProjectedShadow, type ShadowField } from './shadowField';
import { getShadeHeightThreshold, type ShadeReceiver } from './shadows';
import { mergeSpans, type Span } from './spans';

const minStripCount = 12;

/** An item is in shade from this fraction up. */
export const shadeFractionThreshold = 0.5;

/** A shadow is convex, so it contains the receiver if it contains the corners of its box. */
function doesShadowContain(shadow: ProjectedShadow, receiver: ProjectedFootprint): boolean {
  const { footprint, startOffsetM, endOffsetM } = shadow;
  const { minAcross, maxAcross, minAlong, maxAlong } = receiver;
  return (
    footprint.minAcross <= minAcross &&
    footprint.maxAcross >= maxAcross &&
    getRayEntry(footprint, minAcross) + startOffsetM <= minAlong &&
    getRayEntry(footprint, maxAcross) + startOffsetM <= minAlong &&
    getRayExit(footprint, minAcross) + endOffsetM >= maxAlong &&
    getRayExit(footprint, maxAcross) + endOffsetM >= maxAlong
  );
}

/** The shaded length of the ray at `across` between `entry` and `exit`. */
function getShadedLength(
  shadows: ProjectedShadow[],
  across: number,
  entry: number,
  exit: number,
): number {
  const spans: Span[] = [];
  for (const { footprint, startOffsetM, endOffsetM } of shadows) {
    if (across <= footprint.minAcross || across >= footprint.maxAcross) continue;
    const start = getRayEntry(footprint, across) + startOffsetM;
    const end = getRayExit(footprint, across) + endOffsetM;
    if (start <= entry && end >= exit) return exit - entry;
    if (start < exit && end > entry) {
      spans.push({ start: start > entry ? start : entry, end: end < exit ? end : exit });
    }
  }
  let shadedLength = 0;
  for (const span of mergeSpans(spans)) shadedLength += span.end - span.start;
  return shadedLength;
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
 * Cuts the receiver into strips parallel to the light. On a strip's centre ray each shadow is one
 * span, so the union of shadows is a merge of spans. No strip straddles the side of a shadow.
 */
function integrateShade(shadows: ProjectedShadow[], receiver: ProjectedFootprint): number {
  const maxStripWidth = (receiver.maxAcross - receiver.minAcross) / minStripCount;
  let shadedArea = 0;
  let totalArea = 0;
  let bandStart = receiver.minAcross;
  for (const bandEnd of getBandLimits(shadows, receiver)) {
    const stripCount = Math.ceil((bandEnd - bandStart) / maxStripWidth);
    const stripWidth = (bandEnd - bandStart) / stripCount;
    for (let stripIndex = 0; stripIndex < stripCount; stripIndex++) {
      const across = bandStart + (stripIndex + 0.5) * stripWidth;
      const entry = getRayEntry(receiver, across);
      const exit = getRayExit(receiver, across);
      totalArea += (exit - entry) * stripWidth;
      shadedArea += getShadedLength(shadows, across, entry, exit) * stripWidth;
    }
    bandStart = bandEnd;
  }
  return shadedArea / totalArea;
}

/** The share of the receiver's footprint, 0 to 1, in the field's shade. 1 when the sun is down. */
export function getFieldShadeFraction(field: ShadowField, receiver: ShadeReceiver): number {
  if (!field.sunlight) return 1;
  const footprint = projectFootprint(receiver, field.sunlight);
  const shadows = findNearbyShadows(field, footprint, getShadeHeightThreshold(receiver));
  if (shadows.length === 0) return 0;
  if (shadows.some((shadow) => doesShadowContain(shadow, footprint))) return 1;
  return integrateShade(shadows, footprint);
}
