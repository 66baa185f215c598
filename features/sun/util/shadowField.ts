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
  minAlong: number;
  maxAlong: number;
  firstBucketIndex: number;
  lastBucketIndex: number;
}

/** The shadows that count as shade at one sun position, indexed for many queries. */
export interface ShadowField {
  /** Null when the sun is down. */
  sunlight: Sunlight | null;
  /** Each bucket is a band parallel to the light, and lists the shadows that touch it, tallest first. */
  buckets: Map<number, ProjectedShadow[]>;
}

type CoverTest = (
  latestShadow: ProjectedShadow,
  receiver: ProjectedFootprint,
  shadows: ProjectedShadow[],
) => boolean;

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

  const casters = items
    .filter(isShadeCaster)
    .sort((first, second) => second.heightM - first.heightM);
  for (const caster of casters) {
    const footprint = projectFootprint(caster, sunlight);
    const { startOffsetM, endOffsetM } = getShadowSweep(caster, sunlight);
    const firstBucketIndex = getBucketIndex(footprint.minAcross);
    const lastBucketIndex = getBucketIndex(footprint.maxAcross);
    const shadow = {
      footprint,
      heightM: caster.heightM,
      startOffsetM,
      endOffsetM,
      minAlong: footprint.minAlong + startOffsetM,
      maxAlong: footprint.maxAlong + endOffsetM,
      firstBucketIndex,
      lastBucketIndex,
    };
    for (let index = firstBucketIndex; index <= lastBucketIndex; index++) {
      const bucket = buckets.get(index);
      if (bucket) bucket.push(shadow);
      else buckets.set(index, [shadow]);
    }
  }
  return { sunlight, buckets };
}

/**
 * The shadows of casters taller than `thresholdM` whose box in the light's frame overlaps the
 * receiver's. The search stops with 'covered' as soon as `doesCover` is true for the latest shadow
 * or for all so far, so it starts with the likeliest: the tallest at the receiver's centre.
 */
export function findNearbyShadows(
  field: ShadowField,
  receiver: ProjectedFootprint,
  thresholdM: number,
  doesCover: CoverTest,
): ProjectedShadow[] | 'covered' {
  const { minAcross, maxAcross, minAlong, maxAlong } = receiver;
  const shadows: ProjectedShadow[] = [];
  const firstIndex = getBucketIndex(minAcross);
  const bucketCount = getBucketIndex(maxAcross) - firstIndex + 1;
  const centerIndex = getBucketIndex(receiver.centerAcross);
  for (let step = 0; step < bucketCount; step++) {
    const index = firstIndex + ((centerIndex - firstIndex + step) % bucketCount);
    const bucket = field.buckets.get(index) ?? [];
    for (let shadowIndex = 0; shadowIndex < bucket.length; shadowIndex++) {
      const shadow = bucket[shadowIndex];
      if (!shadow || shadow.heightM <= thresholdM) break;
      if (shadow.minAlong >= maxAlong || shadow.maxAlong <= minAlong) continue;
      // A shadow that spans several buckets is taken from the one nearest to the centre.
      if (index > centerIndex && index !== shadow.firstBucketIndex) continue;
      if (index < centerIndex && index !== shadow.lastBucketIndex) continue;
      const { footprint } = shadow;
      if (footprint.minAcross >= maxAcross || footprint.maxAcross <= minAcross) continue;
      shadows.push(shadow);
      if (doesCover(shadow, receiver, shadows)) return 'covered';
    }
  }
  return shadows;
}
