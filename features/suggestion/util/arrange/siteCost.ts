import { getWindAlignment, hasWindWarning } from '~/features/layoutCheck/util/wind';
import { getDistance } from '~/lib/geometry/point';
import { isPointInPolygon } from '~/lib/geometry/polygon';
import { getItemTraits } from '~/lib/items/itemTraits';

import { getUnitItems } from '../itemUnit';
import {
  createBox,
  createParallelBox,
  getCorners,
  getGap,
  getNearestGap,
  isSquaredTo,
  type Box,
} from './box';
import type { CampUnit, UnitRole } from './campUnits';
import {
  getClearanceCost,
  getDoorwayCost,
  getFacingCost,
  getShortfall,
  porchDepthM,
} from './costTerms';
import type { PlacedUnit } from './placedUnit';
import type { SiteModel } from './siteModel';

/** The preferred gap from the pegs to the outline, and the weight of its shortfall. */
const edgePreferences: Record<UnitRole, { gapM: number; weight: number }> = {
  living: { gapM: 1.2, weight: 5 },
  tent: { gapM: 1, weight: 5 },
  fire: { gapM: 1, weight: 50 },
  cars: { gapM: 0.3, weight: 5 },
  gear: { gapM: 0.3, weight: 5 },
};
const obstacleGapM = 0.6;
const crownGapM = 0.5;
const skewCosts: Record<UnitRole, number> = { living: 80, tent: 110, fire: 0, cars: 0, gear: 25 };
/** More than a goal gains by turning one shelter. */
const strongCrosswindCost = 600;
const clearingSize = { halfWidthM: 0, halfLengthM: 0, radiusM: 2 };

/** Infinite when a shelter of `unit` faces into the wind. */
export function getWindCost({ plan }: SiteModel, unit: CampUnit, rotation: number): number {
  const shelter = getUnitItems(unit).find((item) => getItemTraits(item).isShelter);
  const alignment =
    shelter && getWindAlignment({ ...shelter, rotation }, plan.wind, plan.northBearing);
  if (alignment === 'intoWind') return Infinity;
  if (alignment !== 'crosswind') return 0;
  if (hasWindWarning(plan.wind?.speedMs ?? 0)) return strongCrosswindCost;
  return unit.role === 'living' ? 10 : 1.5;
}

/** A unit may be skewed to fit between trees or at an inner corner. Elsewhere it looks careless. */
function getSkewCost(site: SiteModel, { unit, box }: PlacedUnit): number {
  const axisDeg = unit.lockedBase?.rotation ?? site.axisDeg;
  if (box.radiusM > 0 || isSquaredTo(box, axisDeg)) return 0;
  const isOpenGround = site.isConvex && site.obstacles.length === 0;
  return (isOpenGround || unit.lockedBase ? 4 : 1) * skewCosts[unit.role];
}

/** 0 when `box` stands along `edge`: squared to it, within its ends, and one car deep at most. */
function getEdgeMismatch(box: Box, edge: Box): number {
  const alongM = Math.abs((box.x - edge.x) * edge.cosine + (box.y - edge.y) * edge.sine);
  const acrossM = Math.abs((box.y - edge.y) * edge.cosine - (box.x - edge.x) * edge.sine);
  const overhangM = Math.max(0, alongM + 1 - edge.halfWidthM);
  const protrusionM = Math.max(0, acrossM - box.halfLengthM - 1);
  const skewM = isSquaredTo(box, edge.rotation) ? 0 : 3;
  const gapM = Math.abs(getGap(box, edge) - edgePreferences.cars.gapM);
  return skewM + overhangM + protrusionM / 2 + gapM;
}

/** Cars belong at an edge, and better still in a corner or by a road. */
function getParkingCost({ edges, roads }: SiteModel, box: Box): number {
  const [nearestMismatch = 0, nextMismatch = 0] = edges
    .map((edge) => getEdgeMismatch(box, edge))
    .sort((first, second) => first - second);
  const roadGapM = roads.length > 0 ? Math.max(0, getNearestGap(box, roads, Infinity)) : 0;
  return 90 * nearestMismatch + 2 * Math.min(nextMismatch, 3) + roadGapM;
}

/** Without a living area, tents face an open space in the middle of the site. */
function getClearingCost({ center }: SiteModel, tent: Box): number {
  const gapM = getGap(tent, createBox(clearingSize, { ...center, rotation: 0 }));
  return 3 * Math.abs(gapM) + getFacingCost(tent, center);
}

function getRoleCost(site: SiteModel, { unit, box }: PlacedUnit): number {
  switch (unit.role) {
    case 'living':
      return 3 * getDistance(box, site.center);
    case 'tent':
      return unit.livingId === undefined ? getClearingCost(site, box) : 0;
    case 'fire':
      return 150 * getShortfall(getNearestGap(box, site.crowns, crownGapM), crownGapM);
    case 'cars':
      return getParkingCost(site, box);
    case 'gear':
      return 0;
  }
}

/** The gap from the unit and its pegs to the outline, up to `maxGapM`. Negative outside it. */
function getEdgeGap(
  { plan, edges, isConvex }: SiteModel,
  { unit, box }: PlacedUnit,
  maxGapM: number,
) {
  const peggedBox = createParallelBox(box, unit.peggedSize);
  const gapM = getNearestGap(peggedBox, edges, maxGapM);
  if (gapM >= 0 || isConvex || unit.guyLineMarginM === 0 || box.radiusM > 0) return gapM;
  // An inner corner of the outline may reach in between two pegs.
  const pegGapsM = getCorners(peggedBox).map((peg) => {
    const distanceM = getNearestGap(peg, edges, maxGapM);
    return isPointInPolygon(peg, plan.outline) ? distanceM : -distanceM;
  });
  return Math.min(getNearestGap(box, edges, maxGapM), ...pegGapsM);
}

/** The cost of a placement among the edges and the scenery. Infinite with its centre outside. */
export function getSiteCost(site: SiteModel, placed: PlacedUnit, stiffness: number): number {
  const { unit, box, doorway } = placed;
  if (!isPointInPolygon(box, site.plan.outline)) return Infinity;

  const { gapM, weight } = edgePreferences[unit.role];
  const pegGapM = getEdgeGap(site, placed, gapM);
  const sceneryGapM = getNearestGap(box, site.obstacles, obstacleGapM);
  let cost =
    weight * getShortfall(pegGapM, gapM) +
    getClearanceCost(pegGapM, stiffness) +
    10 * getShortfall(sceneryGapM, obstacleGapM) +
    getClearanceCost(sceneryGapM, stiffness);
  if (doorway) {
    cost += getDoorwayCost(getNearestGap(doorway, site.obstacles, porchDepthM), stiffness);
    // No rule keeps a doorway inside the outline.
    cost += getDoorwayCost(getNearestGap(doorway, site.edges, porchDepthM), 0);
  }
  return cost + getSkewCost(site, placed) + getRoleCost(site, placed);
}
