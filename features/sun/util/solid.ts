import type { PlacedItem } from '~/features/plan/model/placedItem';
import { getDirection } from '~/lib/geometry/angle';
import { cornerSigns, type Footprint } from '~/lib/geometry/footprint';
import { getDotProduct, subtractPoints, type Point } from '~/lib/geometry/point';
import { getCrownBaseM, solidProfiles, type SolidProfile } from '~/lib/items/itemSolids';
import { getItemTraits } from '~/lib/items/itemTraits';

/** The fields that decide an item's shadow and its shade. It need not be on the plan. */
export type SolidItem = Footprint &
  Pick<PlacedItem, 'id' | 'kind' | 'variant' | 'heightM' | 'crownBaseM' | 'castsShadow'>;

/** A footprint's frame in plan metres: the axes reach from its centre to its right and front sides. */
export interface FootprintFrame {
  isCircle: boolean;
  center: Point;
  axisX: Point;
  axisY: Point;
}

export interface Section {
  heightM: number;
  scale: number;
}

/** A vertex of the outline. In a section it lies at `anchor + scale × offset`, in plan metres. */
export interface Corner {
  anchor: Point;
  offset: Point;
  /** The outward normal of the edge to the next corner. Not a unit vector. */
  normal: Point;
  /** The dot product of `offset` and `normal`. */
  normalOffset: number;
}

/** A convex solid, prepared once for any number of sun positions. */
export interface Solid {
  itemId: string;
  frame: FootprintFrame;
  baseM: number;
  topM: number;
  /** From the base up. */
  sections: Section[];
  /** Clockwise on screen. */
  corners: Corner[];
}

/** The largest distance between a circle and the polygon that replaces it. */
const circleToleranceM = 0.008;
const maxTrunkDiameterM = 0.5;
/** A trunk's diameter as a share of its crown's. */
const trunkShare = 0.08;

/** A polygon with the unit circle's area, so that its shadow is neither too large nor too small. */
export function createCircleOutline(vertexCount: number): Point[] {
  const stepRad = (2 * Math.PI) / vertexCount;
  const radius = Math.sqrt(stepRad / Math.sin(stepRad));
  return Array.from({ length: vertexCount }, (_, index) => ({
    x: radius * Math.cos(index * stepRad),
    y: radius * Math.sin(index * stepRad),
  }));
}

export function getSolidProfile(item: SolidItem): SolidProfile {
  const profile: SolidProfile = solidProfiles[getItemTraits(item).solid];
  return (item.shape === 'circle' && profile.circleProfile) || profile;
}

export function getFootprintFrame(footprint: Footprint): FootprintFrame {
  const isCircle = footprint.shape === 'circle';
  const halfWidth = footprint.width / 2;
  const halfLength = isCircle ? halfWidth : footprint.length / 2;
  const back = getDirection(footprint.rotation);
  return {
    isCircle,
    center: { x: footprint.x, y: footprint.y },
    axisX: { x: -back.y * halfWidth, y: back.x * halfWidth },
    axisY: { x: -back.x * halfLength, y: -back.y * halfLength },
  };
}

function getOutline(item: SolidItem, profile: SolidProfile): readonly Point[] {
  if (item.shape === 'rect') return profile.outline ?? cornerSigns;
  // An equal-area polygon of n vertices deviates from its circle by at most radius × π² / (3n²).
  const vertexCount = Math.PI * Math.sqrt(item.width / 2 / (3 * circleToleranceM));
  return createCircleOutline(Math.max(8, Math.ceil(vertexCount)));
}

function getCorners(outline: readonly Point[], frame: FootprintFrame, ridgeShare = 0): Corner[] {
  const { center, axisX, axisY } = frame;
  const toPlan = (x: number, y: number) => ({
    x: center.x + x * axisX.x + y * axisY.x,
    y: center.y + x * axisX.y + y * axisY.y,
  });
  return outline.map((unitVertex, index) => {
    const unitNext = outline[(index + 1) % outline.length] ?? unitVertex;
    const vertex = toPlan(unitVertex.x, unitVertex.y);
    const next = toPlan(unitNext.x, unitNext.y);
    const anchor = toPlan(0, unitVertex.y * ridgeShare);
    const offset = subtractPoints(vertex, anchor);
    const normal = { x: next.y - vertex.y, y: vertex.x - next.x };
    return { anchor, offset, normal, normalOffset: getDotProduct(offset, normal) };
  });
}

export function createSolid(item: SolidItem): Solid {
  const profile = getSolidProfile(item);
  const frame = getFootprintFrame(item);
  const floorM = getItemTraits(item).hasTrunk ? getCrownBaseM(item) : 0;
  const sections = profile.sections.map(([heightShare, scale]) => ({
    heightM: floorM + (item.heightM - floorM) * heightShare,
    scale,
  }));
  return {
    itemId: item.id,
    frame,
    baseM: sections[0]?.heightM ?? 0,
    topM: item.heightM,
    sections,
    corners: getCorners(getOutline(item, profile), frame, profile.ridgeShare),
  };
}

/** A tree's trunk up to its lowest leaves. Its shadow is drawn, but does not count as shade. */
export function createTrunkSolid(tree: SolidItem): Solid {
  const width = Math.min(maxTrunkDiameterM, tree.width * trunkShare);
  return createSolid({
    ...tree,
    kind: 'custom',
    variant: undefined,
    shape: 'circle',
    width,
    heightM: getCrownBaseM(tree),
  });
}

/** The sections above a horizontal plane, after the cut if the plane passes through the solid. */
export function getSectionsAbove({ sections, baseM }: Solid, planeHeightM: number): Section[] {
  if (baseM >= planeHeightM) return sections;
  const upperIndex = sections.findIndex(({ heightM }) => heightM > planeHeightM);
  const lower = sections[upperIndex - 1];
  const upper = sections[upperIndex];
  if (!lower || !upper) return [];
  const fraction = (planeHeightM - lower.heightM) / (upper.heightM - lower.heightM);
  const scale = lower.scale + (upper.scale - lower.scale) * fraction;
  return [{ heightM: planeHeightM, scale }, ...sections.slice(upperIndex)];
}
