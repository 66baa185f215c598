import { getWindAlignment } from '~/features/layoutCheck/util/wind';
import { rotatePoint, roundDegrees } from '~/lib/geometry/angle';
import { getFootprintBounds } from '~/lib/geometry/footprint';
import { isPointInPolygon } from '~/lib/geometry/polygon';
import { roundTo } from '~/lib/math';
import { createRandom } from '~/lib/random';
import type { Task } from '~/lib/runInBatches';

import type { Placement } from '../../model/suggestion';
import { getUnitItems } from '../itemUnit';
import { createBox, type Box } from './box';
import type { CampUnit } from './campUnits';
import { getRotationCost, getSiteCost } from './layoutCost';
import type { SiteModel } from './siteModel';

/** A placement of a unit's box, with what does not depend on the other movable units. */
export interface Candidate {
  box: Box;
  siteCost: number;
  /** Whether the outline and the fixed items allow it. Undefined until tested. */
  isAllowed: boolean | undefined;
}

/** `coarse` is squared to the site. `fine` has more positions, and `skewed` has other rotations. */
export const latticeLevels = ['coarse', 'fine', 'skewed'] as const;
export type LatticeLevel = (typeof latticeLevels)[number];

const positionCounts: Record<LatticeLevel, number> = { coarse: 180, fine: 900, skewed: 500 };
const quarterTurns = [0, 90, 180, 270];
const skewAnglesDeg = [15, 30, 45, 60, 75];
/** Keeps a candidate at an edge inside it after rounding. */
const edgeMarginM = 0.02;
const maxCornerCount = 12;
const minParkingEdgeM = 5;

/** The placement of the unit's lead when its box is at `box`. */
export function getLeadPlacement({ lead }: CampUnit, box: Placement): Placement {
  const offset = rotatePoint(lead, box.rotation);
  return {
    x: roundTo(box.x + offset.x, 2),
    y: roundTo(box.y + offset.y, 2),
    rotation: roundDegrees(box.rotation + lead.rotation),
  };
}

/** The rotations at which no shelter of `unit` faces into the wind. */
function getRotations(site: SiteModel, unit: CampUnit, level: LatticeLevel): number[] {
  const { plan, edges } = site;
  const axisDeg = unit.lockedBase?.rotation ?? site.axisDeg;
  const isRound = unit.size.radiusM > 0;
  if (level === 'skewed' && isRound) return [];
  const parkingEdges = edges.filter((edge) => 2 * edge.halfWidthM >= minParkingEdgeM);
  const edgeAngles = unit.role === 'cars' ? parkingEdges.map((edge) => edge.rotation) : [];
  const axisAngles =
    level === 'skewed' ? skewAnglesDeg.map((angleDeg) => axisDeg + angleDeg) : [axisDeg];
  const angles = [...axisAngles, ...edgeAngles.slice(0, maxCornerCount)];

  // A unit without a front covers the same ground after a half turn, and a round one after any.
  // A row of cars of several households counts as having one, because a half turn reverses it.
  const hasFront =
    unit.role === 'tent' ||
    unit.role === 'living' ||
    new Set(unit.householdKeyById.values()).size > 1;
  const turns = quarterTurns.slice(0, hasFront ? 4 : isRound ? 1 : 2);
  const rotations = angles.flatMap((angleDeg) =>
    turns.map((turnDeg) => (roundDegrees(angleDeg) % 90) + turnDeg),
  );
  return [...new Set(rotations)].filter((rotation) =>
    getUnitItems(unit).every(
      (item) =>
        getWindAlignment({ ...item, rotation }, plan.wind, plan.northBearing) !== 'intoWind',
    ),
  );
}

/** Half the size of `unit` with its pegs, on the site's axes. */
function getExtent(site: SiteModel, unit: CampUnit, rotation: number) {
  let extentX = 0;
  let extentY = 0;
  for (const item of getUnitItems(unit)) {
    const marginM = 2 * ((item.guyLineMarginM ?? 0) + edgeMarginM);
    const bounds = getFootprintBounds({
      ...rotatePoint(item, rotation - site.axisDeg),
      shape: item.shape,
      width: item.width + marginM,
      length: item.length + marginM,
      rotation: item.rotation + rotation - site.axisDeg,
    });
    extentX = Math.max(extentX, bounds.maxX, -bounds.minX);
    extentY = Math.max(extentY, bounds.maxY, -bounds.minY);
  }
  return { extentX, extentY };
}

/** Even steps from edge to edge, and the coordinates at which the unit just clears a corner. */
function getCoordinates(corners: number[], extentM: number, stepM: number): number[] {
  const minimum = Math.min(...corners) + extentM;
  const maximum = Math.max(...corners) - extentM;
  if (maximum < minimum) return [(minimum + maximum) / 2];
  const stepCount = Math.max(1, Math.round((maximum - minimum) / stepM));
  const steps = Array.from(
    { length: stepCount + 1 },
    (_, index) => minimum + ((maximum - minimum) * index) / stepCount,
  );
  const cornerSteps = (corners.length <= maxCornerCount ? corners : [])
    .flatMap((corner) => [corner - extentM, corner + extentM])
    .filter((value) => value > minimum && value < maximum);
  return [...new Set([...steps, ...cornerSteps].map((value) => roundTo(value, 2)))];
}

/** Null when `box` is not inside the outline. */
export function createCandidate(site: SiteModel, unit: CampUnit, box: Box, rotationCost: number) {
  if (!isPointInPolygon(box, site.plan.outline)) return null;
  const siteCost = rotationCost + getSiteCost(site, { unit, box });
  return siteCost === Infinity ? null : { box, siteCost, isAllowed: undefined };
}

/** The placements of `unit` inside the outline, on a lattice that is squared to the site. */
export function* createCandidates(
  site: SiteModel,
  unit: CampUnit,
  level: LatticeLevel,
): Task<Candidate[]> {
  const { axisDeg, axisOutline } = site;
  const stepM = getLatticeStep(site, level);
  const cornerXs = axisOutline.map(({ x }) => x);
  const cornerYs = axisOutline.map(({ y }) => y);
  const candidates: Candidate[] = [];
  for (const rotation of getRotations(site, unit, level)) {
    const { extentX, extentY } = getExtent(site, unit, rotation);
    const rotationCost = getRotationCost(
      site,
      unit,
      createBox(unit.size, { x: 0, y: 0, rotation }),
    );
    const columns = getCoordinates(cornerXs, extentX, stepM);
    for (const axisY of getCoordinates(cornerYs, extentY, stepM)) {
      for (const axisX of columns) {
        const { x, y } = rotatePoint({ x: axisX, y: axisY }, axisDeg);
        const box = createBox(unit.size, { x, y, rotation });
        const candidate = createCandidate(site, unit, box, rotationCost);
        if (candidate) candidates.push(candidate);
      }
      yield 0;
    }
  }
  // In lattice order, a search for the minimum would improve, and so validate, at every step.
  const getRandom = createRandom(candidates.length);
  return candidates
    .map((candidate) => ({ candidate, key: candidate.siteCost + getRandom(0, 1) }))
    .sort((first, second) => first.key - second.key)
    .map(({ candidate }) => candidate);
}

export function getLatticeStep({ axisBounds }: SiteModel, level: LatticeLevel): number {
  const { minX, minY, maxX, maxY } = axisBounds;
  return Math.sqrt(((maxX - minX) * (maxY - minY)) / positionCounts[level]);
}
