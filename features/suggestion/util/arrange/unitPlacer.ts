import type { PlacedItem } from '~/features/plan/model/placedItem';
import { getDirection, roundDegrees } from '~/lib/geometry/angle';
import type { Task } from '~/lib/runInBatches';

import { createUnitValidator, getUnitItems, placeUnit } from '../itemUnit';
import { createBox, type Box } from './box';
import type { CampUnit } from './campUnits';
import {
  createCandidate,
  createCandidates,
  getLatticeStep,
  getLeadPlacement,
  type Candidate,
  type LatticeLevel,
} from './candidates';
import { getRotationCost, type PlacedUnit } from './layoutCost';
import type { SiteModel } from './siteModel';

export interface PitchedUnit extends PlacedUnit {
  /** The unit's items at `box`. */
  items: PlacedItem[];
  siteCost: number;
}

/** What one unit is placed among. */
export interface PlacementProblem {
  unit: CampUnit;
  others: readonly PitchedUnit[];
  /** Added to a candidate's `siteCost`. It may return Infinity for a cost that exceeds `limit`. */
  getCost: (box: Box, limit?: number) => number;
}

/** `rough` is for comparing layouts, and `exact` for the one that is offered. */
const precisions = {
  rough: { minStepM: 0.25, anglesDeg: [0, 90, 180, 270] },
  exact: { minStepM: 0.05, anglesDeg: [0, 45, 90, 135, 180, 225, 270, 315] },
};
export type Precision = keyof typeof precisions;

const candidatesPerStep = 64;
const minRefinementGain = 0.01;
const roundTentTurnsDeg = [-15, 15, 180];
const tentTurnsDeg = [90, 180, 270];

/** Units with equal keys have the same candidates. */
function getShapeKey(unit: CampUnit): string {
  const { lead, followers, role } = unit;
  if (followers.length > 0 || role !== 'tent') return `${lead.id} ${followers.length}`;
  return [lead.shape, lead.width, lead.length, lead.guyLineMarginM].join(' ');
}

/** Finds the cheapest valid placement of one unit, and caches what the site alone decides. */
export function createUnitPlacer(site: SiteModel) {
  const { plan, fixedItems } = site;
  const candidatesByKey = new Map<string, Candidate[]>();
  const siteValidators = new Map<string, ReturnType<typeof createUnitValidator>>();
  /** The number of candidates examined so far: a measure of work that is the same on every device. */
  let workCount = 0;

  function createValidator({ unit, others }: PlacementProblem) {
    const key = getShapeKey(unit);
    const isAllowed = siteValidators.get(key) ?? createUnitValidator(plan, fixedItems, unit);
    siteValidators.set(key, isAllowed);
    const otherItems = others.flatMap(({ items }) => items);
    const isClear = createUnitValidator({ ...plan, outline: [] }, otherItems, unit);
    return function isValid(candidate: Candidate): boolean {
      workCount += 8 * getUnitItems(unit).length;
      const placement = getLeadPlacement(unit, candidate.box);
      candidate.isAllowed ??= isAllowed(placement);
      return candidate.isAllowed && isClear(placement);
    };
  }

  function pitch(unit: CampUnit, { box, siteCost }: Candidate): PitchedUnit {
    return { unit, box, siteCost, items: placeUnit(unit, getLeadPlacement(unit, box)) };
  }

  /** The valid candidate of the lattice with the lowest cost below `maxCost`. */
  function* findPlacement(
    problem: PlacementProblem,
    level: LatticeLevel,
    maxCost = Infinity,
  ): Task<PitchedUnit | null> {
    const { unit, getCost } = problem;
    const key = `${level} ${getShapeKey(unit)}`;
    const candidates = candidatesByKey.get(key) ?? (yield* createCandidates(site, unit, level));
    candidatesByKey.set(key, candidates);

    const isValid = createValidator(problem);
    let best: Candidate | undefined;
    let bestCost = maxCost;
    for (let index = 0, candidate = candidates[0]; candidate; candidate = candidates[++index]) {
      if (index % candidatesPerStep === 0) yield 0;
      if (candidate.isAllowed === false) continue;
      workCount++;
      const cost = candidate.siteCost + getCost(candidate.box, bestCost - candidate.siteCost);
      if (cost >= bestCost) continue;
      yield 0;
      if (!isValid(candidate)) continue;
      best = candidate;
      bestCost = cost;
    }
    return best ? pitch(unit, best) : null;
  }

  /** One step at each of `anglesDeg` from the site's axis. A tent also turns its door. */
  function getNeighbors(
    { size, role }: CampUnit,
    box: Box,
    stepM: number,
    anglesDeg: number[],
  ): Box[] {
    const moves = anglesDeg.map((angleDeg) => {
      const { x, y } = getDirection(site.axisDeg + angleDeg);
      return { x: box.x + x * stepM, y: box.y + y * stepM, rotation: box.rotation };
    });
    const turnsDeg = size.radiusM > 0 ? roundTentTurnsDeg : tentTurnsDeg;
    const turns = (role === 'tent' ? turnsDeg : []).map((turnDeg) => ({
      x: box.x,
      y: box.y,
      rotation: roundDegrees(box.rotation + turnDeg),
    }));
    return [...moves, ...turns].map((placement) => createBox(size, placement));
  }

  /** Hill climbing from `start` in ever smaller steps, between the lattice's positions. */
  function* refinePlacement(
    problem: PlacementProblem,
    start: PitchedUnit,
    precision: Precision,
  ): Task<PitchedUnit> {
    const { minStepM, anglesDeg } = precisions[precision];
    const { unit, getCost } = problem;
    const isValid = createValidator(problem);
    const startRotationCost = getRotationCost(site, unit, start.box);
    const candidate: Candidate = { box: start.box, siteCost: start.siteCost, isAllowed: true };
    let best = { candidate, cost: start.siteCost + getCost(start.box) };
    for (let stepM = Math.max(0.5, getLatticeStep(site, 'coarse') / 2); stepM >= minStepM;) {
      const neighbors = getNeighbors(unit, best.candidate.box, stepM, anglesDeg).flatMap((box) => {
        const isTurned = box.rotation !== start.box.rotation;
        const rotationCost = isTurned ? getRotationCost(site, unit, box) : startRotationCost;
        const neighbor = createCandidate(site, unit, box, rotationCost);
        const cost = neighbor
          ? neighbor.siteCost + getCost(box, best.cost - neighbor.siteCost)
          : Infinity;
        return neighbor && cost < best.cost - minRefinementGain
          ? { candidate: neighbor, cost }
          : [];
      });
      workCount += 5 * anglesDeg.length;
      const next = neighbors
        .sort((first, second) => first.cost - second.cost)
        .find((neighbor) => isValid(neighbor.candidate));
      if (next) best = next;
      else stepM /= 2;
      yield 0;
    }
    return pitch(unit, best.candidate);
  }

  return { findPlacement, refinePlacement, getWorkCount: () => workCount };
}

export type UnitPlacer = ReturnType<typeof createUnitPlacer>;
