import { fireClearanceM } from '~/features/plan/util/clearances';
import { getDistance } from '~/lib/geometry/point';
import { getItemTraits } from '~/lib/items/itemTraits';

import { getUnitItems } from '../itemUnit';
import { createBox, getGap, isFarFrom, type Box } from './box';
import { carGapM, type CampUnit } from './campUnits';
import {
  getClearanceCost,
  getDeviation,
  getDoorwayCost,
  getFacingCost,
  getShortfall,
} from './costTerms';
import type { PlacedUnit } from './placedUnit';
import type { SiteModel } from './siteModel';

/** How tents gather around the main living area. */
export interface Gathering {
  /** The cost of each metre from a doorway to the living area's centre. */
  costPerM: number;
  /** Replaces `minWalkwayM` between a tent and the living area. */
  minGapM: number;
}

export interface PairContext {
  site: SiteModel;
  gathering: Gathering;
}

/** One preference between two units. It assumes their roles, so the order of the two matters. */
type PairTerm = (first: PlacedUnit, second: PlacedUnit, stiffness: number) => number;

/** Nobody walks through a narrower gap. */
export const minWalkwayM = 0.8;
const walkwayM = 1.4;
const gearGapM = 0.3;
/** No doorway or gap matters between units that are further apart. */
const spacingRangeM = 2.8;
/** Centre lines that are less than this apart look misaligned, and more look unrelated. */
export const alignmentRangeM = 0.6;
const misalignmentCost = 3;
/** The rectangle around the part of the rule table's smoke that `fireClearanceM` does not cover. */
const smokeSize = { halfWidthM: 2.1, halfLengthM: 2, radiusM: 0 };
const smokeOffsetM = 5;

function isLiving(unit: CampUnit): boolean {
  return unit.livingId === unit.lead.id;
}

/** False for loose furniture, which has no free ground around it. */
function isLivingSpace({ role, lead }: CampUnit): boolean {
  return role === 'living' && !getItemTraits(lead).isFurniture;
}

/** The cost of two nearby boxes not sharing a centre line on the site's axes. */
function getMisalignmentCost({ axis }: SiteModel, box: Box, other: Box): number {
  const offsetX = other.x - box.x;
  const offsetY = other.y - box.y;
  const alongM = Math.abs(offsetX * axis.x + offsetY * axis.y);
  const acrossM = Math.abs(offsetY * axis.x - offsetX * axis.y);
  return (misalignmentCost * Math.min(alongM, acrossM, alignmentRangeM)) / alignmentRangeM;
}

function getPreferredGap(unit: CampUnit, other: CampUnit): number {
  if (unit.role === 'gear' || other.role === 'gear') return gearGapM;
  if (unit.role === 'cars' && other.role === 'cars') return carGapM;
  return Math.max(walkwayM, unit.guyLineMarginM + other.guyLineMarginM);
}

/** The cost of the gap between any two units, and of either standing before the other's door. */
function createSpacingTerm({ site, gathering }: PairContext, unit: CampUnit, other: CampUnit) {
  const roles = [unit.role, other.role];
  const hasLivingUnit = roles.includes('living');
  const preferredGapM = getPreferredGap(unit, other);
  const canJoin = roles.includes('tent') && [unit, other].some(isLivingSpace);
  const walkableGapM = canJoin ? gathering.minGapM : minWalkwayM;
  const minGapM = Math.min(preferredGapM, walkableGapM);

  return function getSpacingCost(first: PlacedUnit, second: PlacedUnit, stiffness: number) {
    if (isFarFrom(first.box, second.box, spacingRangeM)) return misalignmentCost;
    const gapM = getGap(first.box, second.box);
    if (gapM > spacingRangeM) return misalignmentCost;
    let cost = getMisalignmentCost(site, first.box, second.box);
    cost += 8 * getShortfall(gapM, preferredGapM) + getClearanceCost(gapM, stiffness);
    if (gapM < minGapM) cost += 350 * (minGapM - gapM);
    if (hasLivingUnit) return cost;
    if (first.doorway) cost += getDoorwayCost(getGap(first.doorway, second.box), stiffness);
    if (second.doorway) cost += getDoorwayCost(getGap(second.doorway, first.box), stiffness);
    return cost;
  };
}

const getFireClearanceCost: PairTerm = (fire, other, stiffness) =>
  getClearanceCost(getGap(fire.box, other.box) - fireClearanceM, stiffness);

const getPinningCost: PairTerm = (unit, base) => 2000 * getDistance(unit.box, base.box);

function createAttractionTerm(costPerM: number): PairTerm {
  return (first, second) => costPerM * Math.max(0, getGap(first.box, second.box));
}

/** The cost of the walk from a tent to each of `cars`, which stand along their row's x axis. */
function createCarWalkTerm(cars: readonly { x: number }[]): PairTerm {
  return ({ box: { x, y, cosine, sine } }, tent) =>
    cars.reduce(
      (cost, car) =>
        cost + 2.5 * getDistance({ x: x + car.x * cosine, y: y + car.x * sine }, tent.box),
      0,
    );
}

function createFireTerms({ site }: PairContext, other: CampUnit): PairTerm[] {
  if (other.role === 'fire' || other.role === 'gear') return [];
  const { downwind, downwindRotation } = site;
  if (!downwind || other.role === 'cars') return [getFireClearanceCost];
  const smoke = createBox(smokeSize, { x: 0, y: 0, rotation: downwindRotation ?? 0 });

  const getSmokeCost: PairTerm = (fire, shelter, stiffness) => {
    smoke.x = fire.box.x + smokeOffsetM * downwind.x;
    smoke.y = fire.box.y + smokeOffsetM * downwind.y;
    if (isFarFrom(smoke, shelter.box, 0)) return 0;
    return getClearanceCost(getGap(smoke, shelter.box), stiffness);
  };
  const getUpwindCost: PairTerm = (fire, living) => {
    const deviation = getDeviation(living.box, fire.box, downwind.x, downwind.y);
    return 70 * Math.min(deviation, 1) + 15 * deviation;
  };
  return [getFireClearanceCost, getSmokeCost, ...(isLiving(other) ? [getUpwindCost] : [])];
}

/** The cost of where `unit` is relative to the main living area. */
function createGatheringTerms({ gathering }: PairContext, unit: CampUnit): PairTerm[] {
  switch (unit.role) {
    case 'tent':
      return [
        ({ box, doorway }, living) =>
          gathering.costPerM * getDistance(doorway ?? box, living.box) +
          getFacingCost(box, living.box),
      ];
    case 'fire':
      return [createAttractionTerm(1.5)];
    case 'living':
      return [createAttractionTerm(unit.householdKey === undefined ? 1 : 0.2)];
    case 'cars':
    case 'gear':
      return [];
  }
}

/** The preferences that `unit` has about `other`, apart from spacing. */
function createDirectedTerms(context: PairContext, unit: CampUnit, other: CampUnit): PairTerm[] {
  const terms = isLiving(other) ? createGatheringTerms(context, unit) : [];
  if (unit.role === 'fire') terms.push(...createFireTerms(context, other));
  if (unit.role === 'cars' && other.role === 'tent' && other.householdKey !== undefined) {
    const cars = getUnitItems(unit).filter(
      ({ id }) => unit.householdKeyById.get(id) === other.householdKey,
    );
    terms.push(createCarWalkTerm(cars));
  }
  return terms;
}

/** The preferences that two units share. */
function createMutualTerms(context: PairContext, unit: CampUnit, other: CampUnit): PairTerm[] {
  const spacingTerm = createSpacingTerm(context, unit, other);
  if (unit.role === 'cars' && other.role === 'cars') return [spacingTerm, createAttractionTerm(4)];
  const hasCars = unit.role === 'cars' || other.role === 'cars';
  const isHousehold = unit.householdKey !== undefined && unit.householdKey === other.householdKey;
  return isHousehold && !hasCars ? [spacingTerm, createAttractionTerm(12)] : [spacingTerm];
}

/** The terms of the cost between `unit`, which comes first, and `other`, which may be locked. */
export function createPairTerms(context: PairContext, unit: CampUnit, other: CampUnit): PairTerm[] {
  if (unit.lockedBase?.id === other.lead.id) return [getPinningCost];
  // Locked furniture may stand in a living area.
  if (other.lead.locked && unit.role === 'living' && other.role === 'gear') return [];
  const reversedTerms = createDirectedTerms(context, other, unit).map(
    (getCost): PairTerm =>
      (first, second, stiffness) =>
        getCost(second, first, stiffness),
  );
  return [
    ...createMutualTerms(context, unit, other),
    ...createDirectedTerms(context, unit, other),
    ...reversedTerms,
  ];
}
