import type { PlacedItem } from '~/features/plan/model/placedItem';
import { getDirection, toRadians, toScreenAngle } from '~/lib/geometry/angle';
import { getFootprintPolygon, type Footprint } from '~/lib/geometry/footprint';
import type { Point } from '~/lib/geometry/point';

import type { SolarPosition } from './solarPosition';

/** What decides whether an item is in shade. It need not be on the plan. */
export type ShadeReceiver = Footprint & Pick<PlacedItem, 'kind' | 'heightM'>;
export type ShadowCaster = ShadeReceiver & Pick<PlacedItem, 'castsShadow'>;

/** The light of a sun above the horizon, in the plan's frame. */
export interface Sunlight {
  /** The screen angle toward which shadows fall. */
  angleDeg: number;
  /** The unit vector of `angleDeg`. */
  direction: Point;
  shadowLengthPerHeight: number;
}

/** A shadow is the caster's footprint swept along the light from one offset to the other. */
export interface ShadowSweep {
  startOffsetM: number;
  endOffsetM: number;
}

const maxShadowOffsetM = 200;

/** Only a caster above this height shades a seated person. Lower shadows are drawn, not counted. */
const minShadeHeightM = 1.2;

/** Null when the sun is at or below the horizon, which casts no shadow. */
export function getSunlight(solarPosition: SolarPosition, northBearing: number): Sunlight | null {
  if (solarPosition.elevationDeg <= 0) return null;
  const angleDeg = toScreenAngle(solarPosition.azimuthDeg + 180, northBearing);
  return {
    angleDeg,
    direction: getDirection(angleDeg),
    shadowLengthPerHeight: 1 / Math.tan(toRadians(solarPosition.elevationDeg)),
  };
}

export function hasShadow(item: ShadowCaster): boolean {
  return item.castsShadow && item.heightM > 0;
}

/** True when the item's shadow counts as shade on open ground. */
export function isShadeCaster(item: ShadowCaster): boolean {
  return item.castsShadow && item.heightM > minShadeHeightM;
}

/** A caster must be taller than this to shade `receiver`. A tarp stands for the ground under it. */
export function getShadeHeightThreshold(receiver: ShadeReceiver): number {
  return receiver.kind === 'tarp' ? minShadeHeightM : Math.max(minShadeHeightM, receiver.heightM);
}

/** True when the caster's shadow counts toward the receiver's shade fraction wherever they meet. */
export function canShade(caster: ShadowCaster, receiver: ShadeReceiver): boolean {
  return caster.castsShadow && caster.heightM > getShadeHeightThreshold(receiver);
}

/** A tarp is a roof, so light passes under it. Every other item is solid down to the ground. */
export function getShadowSweep(caster: ShadowCaster, sunlight: Sunlight): ShadowSweep {
  const endOffsetM = Math.min(maxShadowOffsetM, caster.heightM * sunlight.shadowLengthPerHeight);
  return { startOffsetM: caster.kind === 'tarp' ? endOffsetM : 0, endOffsetM };
}

/**
 * The caster's shadow on the ground: convex, and clockwise on screen like every footprint.
 * A caller that casts many shadows of one item can pass its `footprintPolygon`.
 */
export function getShadowPolygon(
  caster: ShadowCaster,
  sunlight: Sunlight,
  footprintPolygon: readonly Point[] = getFootprintPolygon(caster),
): Point[] {
  const { startOffsetM, endOffsetM } = getShadowSweep(caster, sunlight);
  const { direction } = sunlight;

  // An edge that faces away from the sun moves to the shadow's end; the others bound its start.
  const getEdgeOffset = (start: Point, end: Point) =>
    (end.y - start.y) * direction.x > (end.x - start.x) * direction.y ? endOffsetM : startOffsetM;
  const offsetVertex = ({ x, y }: Point, offsetM: number) => ({
    x: x + direction.x * offsetM,
    y: y + direction.y * offsetM,
  });

  const polygon: Point[] = [];
  let incomingOffsetM: number | undefined;
  footprintPolygon.forEach((vertex, index) => {
    incomingOffsetM ??= getEdgeOffset(footprintPolygon.at(-1) ?? vertex, vertex);
    const nextVertex = footprintPolygon[(index + 1) % footprintPolygon.length] ?? vertex;
    const outgoingOffsetM = getEdgeOffset(vertex, nextVertex);
    polygon.push(offsetVertex(vertex, incomingOffsetM));
    if (outgoingOffsetM !== incomingOffsetM) polygon.push(offsetVertex(vertex, outgoingOffsetM));
    incomingOffsetM = outgoingOffsetM;
  });
  return polygon;
}
