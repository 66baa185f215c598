import { hasWindWarning, maxAlignedAngleDeg } from '~/features/layoutCheck/util/wind';
import { fireClearanceM } from '~/features/plan/util/clearances';
import { getAngleDifference } from '~/lib/geometry/angle';
import { getDistance, type Point } from '~/lib/geometry/point';
import { getItemTraits } from '~/lib/items/itemTraits';

import { getUnitItems } from '../itemUnit';
import { createBox, getCircleBefore, getGap, getNearestGap, isFarFrom, type Box } from './box';
import { carGapM, type CampUnit } from './campUnits';
import type { SiteModel } from './siteModel';

// A cost says how far a layout is from what a person would pitch. It only ranks: validity is the
// rule table's. One unit of cost is about one metre more between a tent and the living area.

export interface PlacedUnit {
  unit: CampUnit;
  box: Box;
}

/** How tents gather around the main living area. */
export interface Gathering {
  /** The cost of each metre from a doorway to the living area's centre. */
  costPerM: number;
  /** The preferred gap between a tent and the living area. */
  gapM: number;
}

export const walkwayM = 1.4;
/** The cost of the square of each metre that a gap between units is narrower than preferred. */
const crowdingWeight = 8;
const doorwayOffsetM = 0.5;
const porchRadiusM = 0.8;
/** Nobody walks through a narrower gap. */
const minWalkwayM = 0.8;
/** The cost of each metre below `minWalkwayM`, which a goal's gain should hardly ever outweigh. */
const narrowGapWeight = 160;
const carWalkWeight = 2.5;
/** More than a goal gains by turning one shelter. */
const strongCrosswindCost = 400;
const porchRangeM = 2;
const obstacleGapM = 0.6;
const edgeGapM = 0.4;
const gearGapM = 0.3;
const fireEdgeGapM = 1;
const clearingSize = { halfWidthM: 0, halfLengthM: 0, radiusM: 2 };
const fireGapM = fireClearanceM + 0.1;
/** Centres or sides that are less than this apart look misaligned, and more look unrelated. */
const alignmentRangeM = 0.6;

function getShortfall(gapM: number, preferredGapM: number): number {
  return gapM < preferredGapM ? (preferredGapM - gapM) ** 2 : 0;
}

/** 0 when `direction`, a unit vector, points from `start` at `end`, and 2 when it points away. */
function getDeviation(start: Point, end: Point, directionX: number, directionY: number): number {
  const offsetX = end.x - start.x;
  const offsetY = end.y - start.y;
  const distanceM = Math.sqrt(offsetX * offsetX + offsetY * offsetY) || 1;
  return 1 - (offsetX * directionX + offsetY * directionY) / distanceM;
}

function getDoorCost(tent: Box, target: Point): number {
  return 20 * getDeviation(tent, target, -tent.sine, tent.cosine);
}

/** The cost of `others` standing in the way of someone who walks out of `tent`. */
function getPorchCost(tent: Box, others: readonly Box[]): number {
  return (
    -200 * getNearestGap(getCircleBefore(tent, porchRangeM - porchRadiusM, porchRadiusM), others, 0)
  );
}

function isParallel(box: Box, angleDeg: number): boolean {
  return (getAngleDifference(box.rotation, angleDeg) + 1) % 90 <= 2;
}

/** The part of the cost that depends on the rotation only. */
export function getRotationCost(site: SiteModel, unit: CampUnit, box: Box): number {
  const { downwindRotation } = site;
  const axisDeg = unit.lockedBase?.rotation ?? site.axisDeg;
  const skewCost = box.radiusM > 0 || unit.role === 'cars' || isParallel(box, axisDeg) ? 0 : 25;
  const hasShelter = getUnitItems(unit).some((item) => getItemTraits(item).isShelter);
  if (downwindRotation === null || !hasShelter) return skewCost;
  const angleDeg = getAngleDifference(box.rotation, downwindRotation);
  if (angleDeg <= maxAlignedAngleDeg) return skewCost;
  if (hasWindWarning(site.plan.wind?.speedMs ?? 0)) return skewCost + strongCrosswindCost;
  return skewCost + (unit.role === 'living' ? 8 : 1) * (angleDeg > 90 ? 2 : 1);
}

/** 0 when `box` stands along `edge`, parallel or square to it, and not past either of its ends. */
function getEdgeMismatch(box: Box, edge: Box): number {
  const alongM = Math.abs((box.x - edge.x) * edge.cosine + (box.y - edge.y) * edge.sine);
  const overhangM = Math.max(0, alongM + 1 - edge.halfWidthM);
  const skewCost = isParallel(box, edge.rotation) ? 0 : 1.5;
  return skewCost + overhangM + Math.abs(getGap(box, edge) - edgeGapM);
}

/** Cars belong at an edge, and better still in a corner or by a road. */
function getParkingCost({ edges, roads }: SiteModel, box: Box): number {
  const [nearestCost = 0, nextCost = 0] = edges
    .map((edge) => getEdgeMismatch(box, edge))
    .sort((first, second) => first - second);
  const roadGapM = roads.length > 0 ? Math.max(0, getNearestGap(box, roads, Infinity)) : 0;
  return 30 * nearestCost + Math.min(nextCost, 3) + roadGapM;
}

/** Without a living area, tents face an open space in the middle of the site. */
function getClearingCost({ center }: SiteModel, tent: Box): number {
  const gapM = getGap(tent, createBox(clearingSize, { ...center, rotation: 0 }));
  return 3 * Math.abs(gapM) + getDoorCost(tent, center);
}

function getFireCost({ crowns }: SiteModel, box: Box, gapToEdgeM: number): number {
  const crownCost = 3 * getShortfall(getNearestGap(box, crowns, 0.5), 0.5);
  return crownCost + 80 * getShortfall(gapToEdgeM, fireEdgeGapM);
}

/** The cost of a position among the edges and the scenery. Infinite across an edge. */
export function getSiteCost(site: SiteModel, { unit, box }: PlacedUnit): number {
  const gapToEdgeM = getNearestGap(box, site.edges, porchRangeM);
  if (gapToEdgeM < 0) return Infinity;
  const gapToObstacleM = Math.max(0, getNearestGap(box, site.obstacles, porchRangeM));
  const cost =
    6 * getShortfall(gapToEdgeM, edgeGapM + unit.guyLineMarginM) +
    10 * getShortfall(gapToObstacleM, obstacleGapM);
  switch (unit.role) {
    case 'living':
      return cost + 0.5 * getDistance(box, site.center);
    case 'tent': {
      const porchCost =
        (gapToEdgeM < porchRangeM ? getPorchCost(box, site.edges) : 0) +
        (gapToObstacleM < porchRangeM ? getPorchCost(box, site.obstacles) : 0);
      return cost + porchCost + (unit.livingId === undefined ? getClearingCost(site, box) : 0);
    }
    case 'fire':
      return cost + getFireCost(site, box, gapToEdgeM);
    case 'cars':
      return cost + getParkingCost(site, box);
    case 'gear':
      return cost;
  }
}

function getPreferredGap(unit: CampUnit, other: CampUnit): number {
  if (unit.role === 'gear' || other.role === 'gear') return gearGapM;
  if ((unit.role === 'fire') !== (other.role === 'fire')) return fireGapM;
  if (unit.role === 'cars' && other.role === 'cars') return carGapM;
  return Math.max(walkwayM, unit.guyLineMarginM + other.guyLineMarginM);
}

/** From 0 to 1: how nearly two boxes share a centre line on the site's axes. */
function getAlignment(box: Box, other: Box, { axis }: SiteModel): number {
  const offsetX = other.x - box.x;
  const offsetY = other.y - box.y;
  const offsetM = Math.min(
    Math.abs(offsetX * axis.x + offsetY * axis.y),
    Math.abs(offsetY * axis.x - offsetX * axis.y),
  );
  return offsetM < alignmentRangeM ? 1 - offsetM / alignmentRangeM : 0;
}

/** The cost of where `placed` is relative to the main living area. */
function getGatheringCost(
  site: SiteModel,
  gathering: Gathering,
  { unit, box }: PlacedUnit,
  living: Box,
  gapM: number,
): number {
  switch (unit.role) {
    case 'tent':
      return (
        gathering.costPerM * getDistance(getCircleBefore(box, doorwayOffsetM, 0), living) +
        getDoorCost(box, living)
      );
    case 'fire': {
      const { downwind } = site;
      return 0.8 * gapM + (downwind ? 50 * getDeviation(living, box, downwind.x, downwind.y) : 0);
    }
    case 'cars':
      return 0.5 * Math.max(0, 4 - gapM);
    case 'living':
      return unit.householdKey === undefined ? gapM : 0.2 * gapM;
    case 'gear':
      return 0;
  }
}

/** The cost of the gap between two units, and of how they line up. */
function getSpacingCost(
  site: SiteModel,
  first: PlacedUnit,
  second: PlacedUnit,
  gapM: number,
  preferredGapM: number,
): number {
  const { unit, box } = first;
  const { unit: otherUnit, box: otherBox } = second;
  const minGapM = preferredGapM < minWalkwayM ? preferredGapM : minWalkwayM;
  let cost = crowdingWeight * getShortfall(gapM, preferredGapM);
  if (gapM < minGapM) cost += narrowGapWeight * (minGapM - gapM);
  if (gapM < porchRangeM && unit.role !== 'living' && otherUnit.role !== 'living') {
    if (unit.role === 'tent') cost += getPorchCost(box, [otherBox]);
    if (otherUnit.role === 'tent') cost += getPorchCost(otherBox, [box]);
  }
  return gapM < 2 * walkwayM ? cost - getAlignment(box, otherBox, site) : cost;
}

/** The cost of each metre between two units that belong together, and otherwise 0. */
function getAttraction(unit: CampUnit, other: CampUnit): number {
  if (unit.role === 'cars' && other.role === 'cars') return 1;
  if (unit.role === 'cars' || other.role === 'cars') return 0;
  return unit.householdKey !== undefined && unit.householdKey === other.householdKey ? 12 : 0;
}

/** The cost of the walk from `tent` to each car of its household in `row`. */
function getCarWalkCost(row: PlacedUnit, tent: PlacedUnit): number {
  const { householdKey, role } = tent.unit;
  if (row.unit.role !== 'cars' || role !== 'tent' || householdKey === undefined) return 0;
  const { x, y, cosine, sine } = row.box;
  let cost = 0;
  for (const car of getUnitItems(row.unit)) {
    if (row.unit.householdKeyById.get(car.id) !== householdKey) continue;
    // The cars of a row stand along its x axis.
    cost += carWalkWeight * getDistance({ x: x + car.x * cosine, y: y + car.x * sine }, tent.box);
  }
  return cost;
}

/** Symmetric for two movable units, and infinite when they overlap. Only `second` may be locked. */
export function getPairCost(
  site: SiteModel,
  gathering: Gathering,
  first: PlacedUnit,
  second: PlacedUnit,
): number {
  const { unit, box } = first;
  const { unit: otherUnit, box: otherBox } = second;
  const { id: otherId, locked: isOtherLocked } = otherUnit.lead;
  if (unit.lockedBase?.id === otherId) return 2000 * getDistance(box, otherBox);
  const isLiving = otherUnit.livingId === unit.lead.id;
  const isOtherLiving = unit.livingId === otherId;
  const attraction = getAttraction(unit, otherUnit);
  const isRelated = isLiving || isOtherLiving || attraction > 0;
  const hasCars = unit.role === 'cars' || otherUnit.role === 'cars';
  const walkCost = hasCars ? getCarWalkCost(first, second) + getCarWalkCost(second, first) : 0;
  if (!isRelated && isFarFrom(box, otherBox, fireGapM)) return walkCost;
  // Locked furniture may stand in a living area.
  if (isOtherLocked && unit.role === 'living' && otherUnit.role === 'gear') return 0;

  const gapM = getGap(box, otherBox);
  if (gapM < 0 && !isOtherLocked) return Infinity;
  let cost = walkCost + attraction * gapM;
  if (gapM < fireGapM) {
    const isGathered =
      (isLiving && otherUnit.role === 'tent') || (isOtherLiving && unit.role === 'tent');
    const preferredGapM = isGathered ? gathering.gapM : getPreferredGap(unit, otherUnit);
    cost += getSpacingCost(site, first, second, gapM, preferredGapM);
  }
  if (isOtherLiving) return cost + getGatheringCost(site, gathering, first, otherBox, gapM);
  return isLiving ? cost + getGatheringCost(site, gathering, second, box, gapM) : cost;
}
