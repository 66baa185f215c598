import { maxAlignedAngleDeg } from '~/features/layoutCheck/util/wind';
import { fireClearanceM } from '~/features/plan/util/clearances';
import { getAngleDifference } from '~/lib/geometry/angle';
import { getDistance, type Point } from '~/lib/geometry/point';
import { getItemTraits } from '~/lib/items/itemTraits';

import { getUnitItems } from '../itemUnit';
import { getGap, type Box } from './box';
import type { CampUnit } from './campUnits';
import type { SiteModel } from './siteModel';

// A cost says how far a layout is from what a person would pitch. It only ranks: validity is the
// rule table's. One unit of cost is about one metre more between a tent and the living area.

export interface PlacedUnit {
  unit: CampUnit;
  box: Box;
}

export interface CostWeights {
  /** For each metre between a tent and the living area. */
  distance: number;
  /** For the square of each metre that a gap is narrower than preferred. */
  crowding: number;
}

const walkwayM = 1.2;
const obstacleGapM = 0.5;
const edgeGapM = 0.4;
const gearGapM = 0.3;
const fireEdgeGapM = 1;
const fireGapM = fireClearanceM + 0.1;
/** Centres or sides that are less than this apart look misaligned, and more look unrelated. */
const alignmentRangeM = 0.6;

function getShortfall(gapM: number, preferredGapM: number): number {
  return gapM < preferredGapM ? (preferredGapM - gapM) ** 2 : 0;
}

function getNearestGap(box: Box, others: readonly Box[]): number {
  let nearestGapM = Infinity;
  for (const other of others) nearestGapM = Math.min(nearestGapM, getGap(box, other));
  return nearestGapM;
}

/** 0 when `direction`, a unit vector, points from `start` at `end`, and 2 when it points away. */
function getDeviation(start: Point, end: Point, directionX: number, directionY: number): number {
  const offsetX = end.x - start.x;
  const offsetY = end.y - start.y;
  const distanceM = Math.sqrt(offsetX * offsetX + offsetY * offsetY) || 1;
  return 1 - (offsetX * directionX + offsetY * directionY) / distanceM;
}

function getDoorCost(tent: Box, target: Point): number {
  return 3 * getDeviation(tent, target, -tent.sine, tent.cosine);
}

function isParallel(box: Box, angleDeg: number): boolean {
  return (getAngleDifference(box.rotation, angleDeg) + 1) % 90 <= 2;
}

/** The part of the cost that depends on the rotation only. */
export function getRotationCost(site: SiteModel, unit: CampUnit, box: Box): number {
  const { axisDeg, downwindRotation } = site;
  const skewCost = box.radiusM > 0 || unit.role === 'cars' || isParallel(box, axisDeg) ? 0 : 3;
  const hasShelter = getUnitItems(unit).some((item) => getItemTraits(item).isShelter);
  if (downwindRotation === null || !hasShelter) return skewCost;
  const isAligned = getAngleDifference(box.rotation, downwindRotation) <= maxAlignedAngleDeg;
  return skewCost + (isAligned ? 0 : unit.role === 'living' ? 4 : 0.6);
}

function getParkingCost(site: SiteModel, box: Box): number {
  let cost = Infinity;
  for (const edge of site.edges) {
    const skewCost = isParallel(box, edge.rotation) ? 0 : 5;
    cost = Math.min(cost, skewCost + 4 * Math.abs(getGap(box, edge) - edgeGapM));
  }
  return cost + (site.roads.length > 0 ? Math.max(0, getNearestGap(box, site.roads)) : 0);
}

/** The cost of a position among the edges and the scenery. Infinite across an edge. */
export function getSiteCost(site: SiteModel, { unit, box }: PlacedUnit): number {
  const gapM = getNearestGap(box, site.edges);
  if (gapM < 0) return Infinity;
  const cost =
    4 *
      getShortfall(gapM, edgeGapM + (unit.role === 'tent' ? (unit.lead.guyLineMarginM ?? 0) : 0)) +
    4 * getShortfall(Math.max(0, getNearestGap(box, site.obstacles)), obstacleGapM);
  switch (unit.role) {
    case 'living':
      return cost + 0.4 * getDistance(box, site.center);
    case 'tent':
      if (unit.livingId !== undefined) return cost;
      return cost + getDistance(box, site.center) + getDoorCost(box, site.center);
    case 'fire': {
      const isUnderCrown = getNearestGap(box, site.crowns) < 0;
      return cost + 4 * getShortfall(gapM, fireEdgeGapM) + (isUnderCrown ? 4 : 0);
    }
    case 'cars':
      return cost + getParkingCost(site, box);
    case 'gear':
      return cost;
  }
}

function getPreferredGap({ role }: CampUnit, other: CampUnit): number {
  if (role === 'gear' || other.role === 'gear') return gearGapM;
  return (role === 'fire') !== (other.role === 'fire') ? fireGapM : walkwayM;
}

/** From 0 to 1: how nearly two boxes share a centre line. */
function getAlignment(box: Box, other: Box, { axisDeg }: SiteModel): number {
  if (other.radiusM > 0 && box.radiusM > 0 && axisDeg !== 0) return 0;
  const { cosine, sine } = box.radiusM > 0 ? other : box;
  const offsetX = other.x - box.x;
  const offsetY = other.y - box.y;
  const offsetM = Math.min(
    Math.abs(offsetX * cosine + offsetY * sine),
    Math.abs(offsetY * cosine - offsetX * sine),
  );
  return offsetM < alignmentRangeM ? 1 - offsetM / alignmentRangeM : 0;
}

/** The cost of where `placed` is relative to the main living area. */
function getGatheringCost(
  site: SiteModel,
  weights: CostWeights,
  { unit, box }: PlacedUnit,
  living: Box,
  gapM: number,
): number {
  switch (unit.role) {
    case 'tent':
      return (
        weights.distance * (0.6 * gapM + 0.4 * getDistance(box, living)) + getDoorCost(box, living)
      );
    case 'fire': {
      const { downwind } = site;
      return 0.8 * gapM + (downwind ? 5 * getDeviation(living, box, downwind.x, downwind.y) : 0);
    }
    case 'cars':
      return 0.5 * Math.max(0, 4 - gapM);
    case 'living':
      return unit.householdKey === undefined ? gapM : 0.2 * gapM;
    case 'gear':
      return 0;
  }
}

/** Symmetric in `first` and `second`. Infinite when they overlap and both can move. */
export function getPairCost(
  site: SiteModel,
  weights: CostWeights,
  first: PlacedUnit,
  second: PlacedUnit,
): number {
  const { unit, box } = first;
  const { unit: otherUnit, box: otherBox } = second;
  if (unit.baseId === otherUnit.lead.id) return 20 * getDistance(box, otherBox);
  const gapM = getGap(box, otherBox);
  if (gapM < 0 && !otherUnit.lead.locked) return Infinity;
  // Locked furniture may stand in a living area.
  if (unit.role === 'living' && otherUnit.role === 'gear' && otherUnit.lead.locked) return 0;

  let cost = weights.crowding * getShortfall(gapM, getPreferredGap(unit, otherUnit));
  if (unit.livingId === otherUnit.lead.id) {
    cost += getGatheringCost(site, weights, first, otherBox, gapM);
  } else if (otherUnit.livingId === unit.lead.id) {
    cost += getGatheringCost(site, weights, second, box, gapM);
  }
  if (unit.householdKey !== undefined && unit.householdKey === otherUnit.householdKey) {
    cost += (unit.role === 'cars' || otherUnit.role === 'cars' ? 0.3 : 2) * gapM;
  } else if (unit.role === 'cars' && otherUnit.role === 'cars') {
    cost += 0.5 * gapM;
  }
  if (gapM < 2 * walkwayM) cost -= 0.5 * getAlignment(box, otherBox, site);
  return cost;
}
