import type { LayoutSite, LayoutWarning } from '~/features/layoutCheck/model/layoutWarning';
import { getWarningKey } from '~/features/layoutCheck/util/checkLayout';
import { createPlacementChecker } from '~/features/layoutCheck/util/placementChecker';
import { getDownwindRotation, maxAlignedAngleDeg } from '~/features/layoutCheck/util/wind';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import { getAngleDifference, roundDegrees } from '~/lib/geometry/angle';
import { getBoundsAround } from '~/lib/geometry/bounds';
import { getDistance, type Point } from '~/lib/geometry/point';
import { getItemTraits } from '~/lib/items/itemTraits';
import { getMultiples } from '~/lib/math';
import { scaleProgress, type Task } from '~/lib/runInBatches';
import { findCheapest, getLatticePoints } from '~/lib/search';

import type { Placement } from '../model/suggestion';
import { createUnitValidator, isMovable, replaceItems } from './itemUnit';

export interface UnturnedShelter {
  item: PlacedItem;
  /** The warning that turning it downwind where it stands would add. Null for a locked shelter. */
  obstacle: LayoutWarning | null;
}

export interface ShelterRotation {
  /** Every item of the plan. An unchanged item keeps its identity. */
  items: PlacedItem[];
  /** The shelters whose rotation changed. */
  turned: PlacedItem[];
  /** Those of `turned` whose position changed too. */
  moved: { item: PlacedItem; distanceM: number }[];
  /** The shelters that are still more than `maxAlignedAngleDeg` from downwind. */
  unturned: UnturnedShelter[];
  /** The shelters that the fire's smoke reached before the turn, and still does. */
  inSmoke: PlacedItem[];
}

interface Pass {
  /** From the shelter's original position. */
  maxMoveM: number;
  /** A shelter that is within this angle of downwind is skipped. */
  acceptedAngleDeg: number;
}

const angleStepDeg = 5;
const moveStepM = 0.25;
/** Lattice points are rounded to a millimetre. */
const roundingM = 0.001;

const inPlacePass: Pass = { maxMoveM: 0, acceptedAngleDeg: 0 };
const alignmentPass: Pass = { maxMoveM: 1.5, acceptedAngleDeg: maxAlignedAngleDeg };
const nudgePass: Pass = { maxMoveM: 0.5, acceptedAngleDeg: 15 };

/** Passes repeat because one shelter's turn can make room for another's. */
const passes = [inPlacePass, inPlacePass, alignmentPass, alignmentPass, nudgePass];

/** The aligned rotations that are nearer to downwind than the shelter's own, nearest first. */
function getBetterRotations(shelter: PlacedItem, downwindRotation: number): number[] {
  const getAngle = (rotation: number) => getAngleDifference(rotation, downwindRotation);
  const steps = getMultiples(-maxAlignedAngleDeg, maxAlignedAngleDeg, angleStepDeg);
  const rotations = [
    ...steps.map((angleDeg) => downwindRotation + angleDeg),
    ...[90, 180, 270].map((angleDeg) => shelter.rotation + angleDeg),
  ].map(roundDegrees);
  return [...new Set(rotations)]
    .filter((rotation) => getAngle(rotation) <= maxAlignedAngleDeg)
    .filter((rotation) => getAngle(rotation) < getAngle(shelter.rotation))
    .sort((first, second) => getAngle(first) - getAngle(second));
}

/** `shelter` at the position nearest to `origin` where one of `rotations` adds no warning. */
function* findTurn(
  site: LayoutSite,
  items: readonly PlacedItem[],
  shelter: PlacedItem,
  { origin, maxMoveM, rotations }: { origin: Point; maxMoveM: number; rotations: number[] },
): Task<PlacedItem> {
  // A tarp turns over its furniture, which stays squared to the living area.
  const unit = { lead: shelter, followers: [] };
  const isValid = createUnitValidator(site, items, unit, { keepsWarnings: true });
  const area = getBoundsAround(origin, maxMoveM + moveStepM);
  const placements = getLatticePoints(area, moveStepM, origin).flatMap(({ x, y }) =>
    rotations.map((rotation) => ({ x, y, rotation })),
  );
  const getCost = (placement: Placement) => getDistance(placement, origin);
  const best = yield* findCheapest(placements, { getCost, isValid }, maxMoveM + roundingM);
  return best ? { ...shelter, ...best.candidate } : shelter;
}

function* describeRotation(
  site: LayoutSite,
  originalItems: readonly PlacedItem[],
  items: PlacedItem[],
  downwindRotation: number,
): Task<ShelterRotation> {
  const result: ShelterRotation = { items, turned: [], moved: [], unturned: [], inSmoke: [] };
  const { getWarnings } = createPlacementChecker(site, items);
  for (const [index, item] of items.entries()) {
    if (!getItemTraits(item).isShelter) continue;
    const original = originalItems[index] ?? item;
    const distanceM = getDistance(item, original);
    const warnings = getWarnings(item);
    if (item !== original) result.turned.push(item);
    if (distanceM > 0) result.moved.push({ item, distanceM });
    if (warnings.some(({ type }) => type === 'inSmoke')) result.inSmoke.push(item);
    if (getAngleDifference(item.rotation, downwindRotation) > maxAlignedAngleDeg) {
      const keys = new Set(warnings.map(getWarningKey));
      const turnWarnings = item.locked ? [] : getWarnings({ ...item, rotation: downwindRotation });
      const obstacle = turnWarnings.find((warning) => !keys.has(getWarningKey(warning))) ?? null;
      result.unturned.push({ item, obstacle });
    }
    yield 1;
  }
  return result;
}

/**
 * Turns each unlocked shelter as near to downwind as adds no warning, with a move of at most 1.5 m
 * where needed. A shelter that cannot come within 45° stays as it is. Nothing changes in a calm.
 */
export function* rotateShelters(input: {
  plan: LayoutSite;
  items: readonly PlacedItem[];
}): Task<ShelterRotation> {
  const { plan } = input;
  let items = [...input.items];
  const downwindRotation = getDownwindRotation(plan.wind, plan.northBearing);
  if (downwindRotation === null) return { items, turned: [], moved: [], unturned: [], inSmoke: [] };

  for (const [passIndex, { maxMoveM, acceptedAngleDeg }] of passes.entries()) {
    const progress = passIndex / passes.length;
    for (const [index, original] of input.items.entries()) {
      const shelter = items[index] ?? original;
      if (!getItemTraits(shelter).isShelter || !isMovable(shelter)) continue;
      if (getAngleDifference(shelter.rotation, downwindRotation) <= acceptedAngleDeg) continue;
      const rotations = getBetterRotations(shelter, downwindRotation);
      const search = findTurn(plan, items, shelter, { origin: original, maxMoveM, rotations });
      items = replaceItems(items, [yield* scaleProgress(search, progress, progress)]);
      yield progress;
    }
  }
  return yield* describeRotation(plan, input.items, items, downwindRotation);
}
