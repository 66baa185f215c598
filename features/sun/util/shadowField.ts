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
}

/** The shadows that count as shade at one sun position, indexed for many queries. */
export interface ShadowField {
  /** Null when the sun is down. */
  sunlight: Sunlight | null;
  /** Each bucket is a band parallel to the light, and lists the shadows that touch it, tallest first. */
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
 * receiver's. The search stops with 'covered' at the first one for which `doesCover` is true.
 */
export function findNearbyShadows(
  field: ShadowField,
  receiver: ProjectedFootprint,
  thresholdM: number,
  doesCover: (shadow: ProjectedShadow, receiver: ProjectedFootprint) => boolean,
): ProjectedShadow[] | 'covered' {
  const { minAcross, maxAcross, minAlong, maxAlong } = receiver;
  const shadows: ProjectedShadow[] = [];
  const firstBucketIndex = getBucketIndex(minAcross);
  const lastBucketIndex = getBucketIndex(maxAcross);
  for (let index = firstBucketIndex; index <= lastBucketIndex; index++) {
    const bucket = field.buckets.get(index) ?? [];
    for (let shadowIndex = 0; shadowIndex < bucket.length; shadowIndex++) {
      const shadow = bucket[shadowIndex];
      if (!shadow || shadow.heightM <= thresholdM) break;
      if (shadow.minAlong >= maxAlong || shadow.maxAlong <= minAlong) continue;
      // A shadow that spans several buckets is taken from the first one visited.
      if (index !== firstBucketIndex && index !== shadow.firstBucketIndex) continue;
      const { footprint } = shadow;
      if (footprint.minAcross >= maxAcross || footprint.maxAcross <= minAcross) continue;
      if (doesCover(shadow, receiver)) return 'covered';
      shadows.push(shadow);
    }
  }
  return shadows;
}
