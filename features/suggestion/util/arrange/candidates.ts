import { getDirection, rotatePoint, roundDegrees } from '~/lib/geometry/angle';
import type { Point } from '~/lib/geometry/point';
import { clamp } from '~/lib/math';
import type { GetRandom } from '~/lib/random';

import { isFarFrom, isSquaredTo, type Box } from './box';
import type { CampUnit, UnitRole } from './campUnits';
import { alignmentRangeM } from './pairCost';
import { createPlacedUnit, type PlacedUnit } from './placedUnit';
import { getWindCost } from './siteCost';
import type { SiteModel } from './siteModel';

const quarterTurnsDeg = [0, 90, 180, 270];
export const squareDirections = quarterTurnsDeg.map(getDirection);
const skewStepDeg = 15;
/** The share of the samples that are not squared to the site. */
const skewShares: Record<UnitRole, number> = {
  living: 0.5,
  tent: 0.2,
  gear: 0.2,
  cars: 0,
  fire: 0,
};
/** The share of the samples that are beside the living area or, before it is placed, a tree. */
const anchoredShare = 0.5;
const maxAnchorGapM = 3.5;
/** Samples this far past an edge are moved onto it, where a tight site has its few placements. */
const overshootM = 0.8;
const edgeMarginM = 0.07;
const minParkingEdgeM = 5;
/** Hill climbing tries quarter turns with larger steps, and lining up with smaller ones. */
const turnStepM = 0.4;

export function pickRandom<Option>(options: readonly Option[], getRandom: GetRandom) {
  return options[Math.floor(getRandom(0, options.length))];
}

/** `unit` at the nearest position to (`x`, `y`) at which its pegs are within the outline's bounds. */
function placeInBounds(site: SiteModel, unit: CampUnit, x: number, y: number, rotation: number) {
  const { axis, axisBounds } = site;
  const { halfWidthM, halfLengthM, radiusM } = unit.peggedSize;
  const turn = getDirection(rotation - site.axisDeg);
  const turnCosine = Math.abs(turn.y);
  const turnSine = Math.abs(turn.x);
  const extentX = halfWidthM * turnCosine + halfLengthM * turnSine + radiusM + edgeMarginM;
  const extentY = halfWidthM * turnSine + halfLengthM * turnCosine + radiusM + edgeMarginM;
  const axisX = clamp(
    x * axis.x + y * axis.y,
    axisBounds.minX + extentX,
    axisBounds.maxX - extentX,
  );
  const axisY = clamp(
    y * axis.x - x * axis.y,
    axisBounds.minY + extentY,
    axisBounds.maxY - extentY,
  );
  return createPlacedUnit(unit, {
    x: axisX * axis.x - axisY * axis.y,
    y: axisX * axis.y + axisY * axis.x,
    rotation,
  });
}

/** The rotations that square `unit` to the site, or a row of cars to any long edge. */
function getSquaredRotations(site: SiteModel, unit: CampUnit): number[] {
  const parkingEdges = site.edges.filter(
    (edge) => unit.role === 'cars' && 2 * edge.halfWidthM >= minParkingEdgeM,
  );
  const anglesDeg = [
    unit.lockedBase?.rotation ?? site.axisDeg,
    ...parkingEdges.map(({ rotation }) => rotation),
  ];
  return anglesDeg
    .flatMap((angleDeg) => quarterTurnsDeg.map((turnDeg) => roundDegrees(angleDeg + turnDeg)))
    .filter((rotation) => getWindCost(site, unit, rotation) < Infinity);
}

/** Random placements of `unit`: anywhere on the site, or beside one of `others` or a tree. */
export function sampleCandidates(
  site: SiteModel,
  unit: CampUnit,
  others: readonly PlacedUnit[],
  { count, getRandom }: { count: number; getRandom: GetRandom },
): PlacedUnit[] {
  const { minX, minY, maxX, maxY } = site.axisBounds;
  const { halfWidthM, halfLengthM, radiusM } = unit.size;
  const innerRadiusM = Math.min(halfWidthM, halfLengthM) + radiusM;
  const insetM = innerRadiusM + unit.guyLineMarginM - overshootM;
  const rotations = getSquaredRotations(site, unit);
  const gatheredUnits = others.filter((other) => other.unit.role === 'living');
  const anchors = gatheredUnits.length > 0 ? gatheredUnits.map(({ box }) => box) : site.crowns;

  function samplePosition(): Point {
    const anchor = getRandom(0, 1) < anchoredShare && pickRandom(anchors, getRandom);
    if (!anchor || unit.role === 'cars') {
      const x = getRandom(minX + insetM, maxX - insetM);
      return rotatePoint({ x, y: getRandom(minY + insetM, maxY - insetM) }, site.axisDeg);
    }
    const distanceM = anchor.halfWidthM + innerRadiusM + getRandom(0, maxAnchorGapM);
    const direction = getDirection(getRandom(0, 360));
    return { x: anchor.x + distanceM * direction.x, y: anchor.y + distanceM * direction.y };
  }

  function sampleRotation(): number {
    const isSkewed = getRandom(0, 1) < skewShares[unit.role];
    const skewDeg = isSkewed ? skewStepDeg * Math.floor(getRandom(-3, 4)) : 0;
    return roundDegrees((pickRandom(rotations, getRandom) ?? 0) + skewDeg);
  }

  const { lockedBase } = unit;
  const centeredCandidates = lockedBase
    ? rotations.map((rotation) => createPlacedUnit(unit, { ...lockedBase, rotation }))
    : [];
  const randomCandidates = Array.from({ length: count }, () => {
    const { x, y } = samplePosition();
    return placeInBounds(site, unit, x, y, sampleRotation());
  });
  return [...centeredCandidates, ...randomCandidates];
}

function getTurns(site: SiteModel, { unit, box }: PlacedUnit, stepM: number): number[] {
  if (unit.role === 'fire') return [];
  if (stepM >= turnStepM) return [90, 180, 270];
  const turnsFreely = unit.role === 'living' || box.radiusM > 0 || !isSquaredTo(box, site.axisDeg);
  return turnsFreely && unit.role !== 'cars' ? [-skewStepDeg, skewStepDeg] : [];
}

/** The offsets on the site's axes that give `box` a centre line of one of `others` nearby. */
function getAlignmentOffsets(site: SiteModel, box: Box, others: readonly PlacedUnit[]): Point[] {
  const offsets: Point[] = [];
  for (const other of others) {
    if (isFarFrom(box, other.box, 1.5)) continue;
    const { x, y } = rotatePoint({ x: other.box.x - box.x, y: other.box.y - box.y }, -site.axisDeg);
    if (Math.abs(x) < alignmentRangeM && Math.abs(x) > 0.001) offsets.push({ x, y: 0 });
    if (Math.abs(y) < alignmentRangeM && Math.abs(y) > 0.001) offsets.push({ x: 0, y });
  }
  return offsets;
}

/** `offset` is on the site's axes. */
export function moveUnit(site: SiteModel, { unit, box }: PlacedUnit, offset: Point): PlacedUnit {
  const { axis } = site;
  const x = box.x + offset.x * axis.x - offset.y * axis.y;
  const y = box.y + offset.x * axis.y + offset.y * axis.x;
  return placeInBounds(site, unit, x, y, box.rotation);
}

/** The moves of hill climbing: `stepM` along each of `directions`, a turn, or lining up. */
export function getNeighbors(
  site: SiteModel,
  placed: PlacedUnit,
  others: readonly PlacedUnit[],
  { stepM, directions }: { stepM: number; directions: readonly Point[] },
): PlacedUnit[] {
  const { unit, box } = placed;
  const offsets = directions.map(({ x, y }) => ({ x: x * stepM, y: y * stepM }));
  if (stepM < turnStepM) offsets.push(...getAlignmentOffsets(site, box, others));
  const moves = offsets.map((offset) => moveUnit(site, placed, offset));
  const turns = getTurns(site, placed, stepM).map((turnDeg) =>
    placeInBounds(site, unit, box.x, box.y, roundDegrees(box.rotation + turnDeg)),
  );
  return moves.concat(turns);
}
