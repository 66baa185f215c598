import { projectFootprint, type ProjectedFootprint } from './lightFrame';
import {
  getShadowSweep,
  getSunlight,
  isShadeCaster,
  type ShadowCaster,
  type ShadowSweep,
  type Sunlight,
} from './shadows';
import type { SolarPosition } from './solarPosition';

export interface ProjectedShadow extends ShadowSweep {
  footprint: ProjectedFootprint;
  heightM: number;
  firstBucketIndex: number;
}

/** The shadows that count as shade at one sun position, indexed for many queries. */
export interface ShadowField {
  /** Null when the sun is down. */
  sunlight: Sunlight | null;
  /** Each bucket is a band parallel to the light, and lists the shadows that touch it. */
  buckets: Map<number, ProjectedShadow[]>;
}

const bucketWidthM = 4;

function getBucketIndex(across: number): number {
  return Math.floor(across / bucketWidthM);
}

export function createShadowField(
  items: readonly ShadowCaster[],
  solarPosition: SolarPosition,
  northBearing: number,
): ShadowField {
  const sunlight = getSunlight(solarPosition, northBearing);
  const buckets = new Map<number, ProjectedShadow[]>();
  if (!sunlight) return { sunlight, buckets };

  for (const caster of items.filter(isShadeCaster)) {
    const footprint = projectFootprint(caster, sunlight);
    const { startOffsetM, endOffsetM } = getShadowSweep(caster, sunlight);
    const firstBucketIndex = getBucketIndex(footprint.minAcross);
    const lastBucketIndex = getBucketIndex(footprint.maxAcross);
    const { heightM } = caster;
    const shadow = { footprint, heightM, startOffsetM, endOffsetM, firstBucketIndex };
    for (let index = firstBucketIndex; index <= lastBucketIndex; index++) {
      const bucket = buckets.get(index);
      if (bucket) bucket.push(shadow);
      else buckets.set(index, [shadow]);
    }
  }
  return { sunlight, buckets };
}

/** The shadows of casters taller than `thresholdM` whose light-frame box overlaps the receiver's. */
export function findNearbyShadows(
  field: ShadowField,
  receiver: ProjectedFootprint,
  thresholdM: number,
): ProjectedShadow[] {
  const shadows: ProjectedShadow[] = [];
  const firstBucketIndex = getBucketIndex(receiver.minAcross);
  const lastBucketIndex = getBucketIndex(receiver.maxAcross);
  for (let index = firstBucketIndex; index <= lastBucketIndex; index++) {
    const bucket = field.buckets.get(index);
    if (!bucket) continue;
    for (const shadow of bucket) {
      const { footprint } = shadow;
      if (
        shadow.heightM > thresholdM &&
        footprint.minAlong + shadow.startOffsetM < receiver.maxAlong &&
        footprint.maxAlong + shadow.endOffsetM > receiver.minAlong &&
        footprint.minAcross < receiver.maxAcross &&
        footprint.maxAcross > receiver.minAcross &&
        // A shadow that spans several buckets is taken from the first one visited.
        (index === firstBucketIndex || index === shadow.firstBucketIndex)
      ) {
        shadows.push(shadow);
      }
    }
  }
  return shadows;
}
