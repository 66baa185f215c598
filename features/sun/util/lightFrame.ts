import { toRadians } from '~/lib/geometry/angle';
import type { Footprint } from '~/lib/geometry/footprint';

import type { Sunlight } from './shadows';

/**
 * A footprint in the light's frame, in metres: `along` grows in the direction that shadows fall,
 * and `across` is perpendicular to it. A ray is a line of constant `across`.
 */
export interface ProjectedFootprint {
  centerAcross: number;
  centerAlong: number;
  minAcross: number;
  maxAcross: number;
  minAlong: number;
  maxAlong: number;
  /** Null for a circle. */
  edges: RectangleEdges | null;
}

/** The two edges that face away from the sun, as lines `along = slope × across + intercept`. */
interface RectangleEdges {
  firstSlope: number;
  firstIntercept: number;
  secondSlope: number;
  secondIntercept: number;
}

/** Stands in for zero, so that an edge parallel to the light has a finite slope. */
const minEdgeComponent = 1e-9;

export function projectFootprint(
  footprint: Footprint,
  sunlight: Pick<Sunlight, 'angleDeg' | 'direction'>,
): ProjectedFootprint {
  const { direction } = sunlight;
  const centerAcross = footprint.x * direction.y - footprint.y * direction.x;
  const centerAlong = footprint.x * direction.x + footprint.y * direction.y;
  const halfWidth = footprint.width / 2;
  let extentAcross = halfWidth;
  let extentAlong = halfWidth;
  let edges: RectangleEdges | null = null;

  if (footprint.shape === 'rect') {
    const halfLength = footprint.length / 2;
    const angleRad = toRadians(footprint.rotation - sunlight.angleDeg);
    const sine = Math.sin(angleRad) || minEdgeComponent;
    const cosine = Math.cos(angleRad) || minEdgeComponent;
    const absoluteSine = Math.abs(sine);
    const absoluteCosine = Math.abs(cosine);
    extentAcross = halfWidth * absoluteCosine + halfLength * absoluteSine;
    extentAlong = halfWidth * absoluteSine + halfLength * absoluteCosine;
    edges = {
      firstSlope: -cosine / sine,
      firstIntercept: halfWidth / absoluteSine,
      secondSlope: sine / cosine,
      secondIntercept: halfLength / absoluteCosine,
    };
  }

  return {
    centerAcross,
    centerAlong,
    minAcross: centerAcross - extentAcross,
    maxAcross: centerAcross + extentAcross,
    minAlong: centerAlong - extentAlong,
    maxAlong: centerAlong + extentAlong,
    edges,
  };
}

function getHalfChord(circle: ProjectedFootprint, offsetAcross: number): number {
  const radius = circle.maxAcross - circle.centerAcross;
  const squaredHalfChord = radius * radius - offsetAcross * offsetAcross;
  return squaredHalfChord > 0 ? Math.sqrt(squaredHalfChord) : 0;
}

/** Where the ray at `across` leaves the footprint. `across` must lie within its range. */
export function getRayExit(footprint: ProjectedFootprint, across: number): number {
  const { edges } = footprint;
  const offsetAcross = across - footprint.centerAcross;
  if (!edges) return footprint.centerAlong + getHalfChord(footprint, offsetAcross);
  const first = edges.firstIntercept + edges.firstSlope * offsetAcross;
  const second = edges.secondIntercept + edges.secondSlope * offsetAcross;
  return footprint.centerAlong + (first < second ? first : second);
}

/** Where the ray enters: `getRayExit` mirrored through the centre, written out for speed. */
export function getRayEntry(footprint: ProjectedFootprint, across: number): number {
  const { edges } = footprint;
  const offsetAcross = across - footprint.centerAcross;
  if (!edges) return footprint.centerAlong - getHalfChord(footprint, offsetAcross);
  const first = edges.firstIntercept - edges.firstSlope * offsetAcross;
  const second = edges.secondIntercept - edges.secondSlope * offsetAcross;
  return footprint.centerAlong - (first < second ? first : second);
}
