import type { Point } from '~/lib/geometry/point';

/** The footprint, scaled about its centre, at a share of the height from the solid's base to its top. */
type SectionRatio = readonly [heightShare: number, scale: number];

/** A solid is the convex hull of its sections. The proportions are estimates, not measurements. */
export interface SolidProfile {
  /** From the base up. `scale` must be a concave function of `heightShare`. */
  sections: readonly SectionRatio[];
  /** Sections shrink toward a front-to-back ridge of this share of the length, not toward a point. */
  ridgeShare?: number;
  /** Replaces a rectangular footprint. Convex and clockwise, from −1 to 1 on both axes. */
  outline?: readonly Point[];
  /** Replaces this profile for an item whose shape is a circle. */
  circleProfile?: SolidProfile;
}

// prettier-ignore
const cone: SolidProfile = { sections: [[0, 1], [0.2, 1], [1, 0]] };
const roof: SolidProfile = { sections: [[1, 1]] };

const hexagon = [
  { x: -0.72, y: -1 },
  { x: 0.72, y: -1 },
  { x: 1, y: 0 },
  { x: 0.72, y: 1 },
  { x: -0.72, y: 1 },
  { x: -1, y: 0 },
];

// prettier-ignore
export const solidProfiles = {
  box:      { sections: [[0, 1], [1, 1]] },
  dome:     { sections: [[0, 1], [0.7, 0.7], [1, 0.2]], circleProfile: cone },
  tunnel:   { sections: [[0, 1], [0.7, 0.7], [1, 0.2]], circleProfile: cone, ridgeShare: 0.6 },
  roof,
  hexaRoof: { ...roof, outline: hexagon, circleProfile: roof },
  crown:    { sections: [[0, 0.8], [0.2, 1], [0.6, 1], [1, 0.3]] },
  conifer:  { sections: [[0, 0.85], [0.1, 1], [1, 0]] },
  hedge:    { sections: [[0, 1], [0.85, 1], [1, 0.9]] },
} satisfies Record<string, SolidProfile>;

export type SolidName = keyof typeof solidProfiles;

const defaultCrownBaseShare = 0.25;

/** The height of a tree's lowest leaves, which is never above its top. */
export function getCrownBaseM(tree: { heightM: number; crownBaseM?: number }): number {
  return Math.min(tree.heightM, tree.crownBaseM ?? tree.heightM * defaultCrownBaseShare);
}
