import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Plan } from '~/features/plan/model/plan';
import { moveCarriedItems } from '~/features/plan/util/carriedItems';
import { findHousehold } from '~/features/plan/util/households';
import { getBoundsCenter, uniteBounds } from '~/lib/geometry/bounds';
import { getFootprintArea, getFootprintBounds } from '~/lib/geometry/footprint';
import { getDistance } from '~/lib/geometry/point';
import { getItemTraits, type ItemTraits } from '~/lib/items/itemTraits';
import { getMinimum } from '~/lib/math';

import { getUnitItems, isMovable, type ItemUnit } from '../itemUnit';
import { getBoxSize, type BoxSize } from './box';
import { setFurniture, setInRow } from './setFurniture';

export type UnitRole = 'living' | 'tent' | 'fire' | 'cars' | 'gear';

/** Its items are positioned relative to the centre of its box, at rotation 0. */
export interface CampUnit extends ItemUnit {
  role: UnitRole;
  size: BoxSize;
  /** `size` together with the pegs. */
  peggedSize: BoxSize;
  guyLineMarginM: number;
  /** The household that all of its items belong to. */
  householdKey: string | undefined;
  /** The household of each of its items, by item id. */
  householdKeyById: ReadonlyMap<string, string | undefined>;
  /** The id of the living area, tarp or table that this unit gathers around. */
  livingId: string | undefined;
  /** The locked living area or tarp that this unit is centred on. */
  lockedBase?: PlacedItem;
}

export interface Camp {
  movableUnits: CampUnit[];
  /** One for each locked item that is not scenery, with that item's placement. */
  lockedUnits: { unit: CampUnit; item: PlacedItem }[];
  /** The main living area, or else the main tarp or table. */
  livingItem: PlacedItem | undefined;
}

/** A living area or a tarp, with what belongs on or over it. */
interface LivingSet {
  base: PlacedItem;
  roof?: PlacedItem;
  furniture: PlacedItem[];
}

export const carGapM = 0.7;
const maxCarRowLength = 6;
const defaultFurnitureWidthM = 3;

function filterByTrait(items: readonly PlacedItem[], trait: keyof ItemTraits): PlacedItem[] {
  return items.filter((item) => getItemTraits(item)[trait]);
}

function sortByArea(items: readonly PlacedItem[]): PlacedItem[] {
  return [...items].sort((first, second) => getFootprintArea(second) - getFootprintArea(first));
}

function getRole(item: PlacedItem): UnitRole {
  const { isLivingArea, isRoof, hasDoor, isFire, isVehicle } = getItemTraits(item);
  if (isLivingArea || isRoof) return 'living';
  if (hasDoor) return 'tent';
  if (isFire) return 'fire';
  return isVehicle ? 'cars' : 'gear';
}

function moveToOrigin(item: PlacedItem, rotation = 0): PlacedItem {
  return { ...item, x: 0, y: 0, rotation };
}

/** Centres the bounds of `items` on the origin. */
function centerItems(items: readonly PlacedItem[]): PlacedItem[] {
  const { x, y } = getBoundsCenter(items.map(getFootprintBounds).reduce(uniteBounds));
  return items.map((item) => ({ ...item, x: item.x - x, y: item.y - y }));
}

function growToPegs(item: PlacedItem): PlacedItem {
  const growthM = 2 * (item.guyLineMarginM ?? 0);
  return { ...item, width: item.width + growthM, length: item.length + growthM };
}

/** The smallest box around the origin that holds `items`. */
function getSize(items: readonly PlacedItem[]): BoxSize {
  if (items.length === 1 && items[0]?.shape === 'circle') return getBoxSize(items[0]);
  const { minX, minY, maxX, maxY } = items.map(getFootprintBounds).reduce(uniteBounds);
  return { halfWidthM: Math.max(maxX, -minX), halfLengthM: Math.max(maxY, -minY), radiusM: 0 };
}

function createShape(uncenteredItems: readonly PlacedItem[]) {
  const items = centerItems(uncenteredItems);
  const [lead, ...followers] = items as [PlacedItem, ...PlacedItem[]];
  return { lead, followers, size: getSize(items), peggedSize: getSize(items.map(growToPegs)) };
}

/** The two halves of a row of cars, for a site where the whole row does not fit. Or else `unit`. */
export function splitUnit(unit: CampUnit): CampUnit[] {
  if (unit.role !== 'cars' || unit.followers.length === 0) return [unit];
  const cars = getUnitItems(unit);
  const halfCount = Math.ceil(cars.length / 2);
  return [cars.slice(0, halfCount), cars.slice(halfCount)].map((half) => ({
    ...unit,
    ...createShape(half),
  }));
}

/** The set's movable items: the roof over the base, and the furniture along their longer side. */
function setLivingItems({ base, roof, furniture }: LivingSet): PlacedItem[] {
  const cover = roof && isMovable(roof) ? roof : base;
  const isLengthwise = cover.length > cover.width;
  const isBaseCrosswise = (base.length - base.width) * (cover.length - cover.width) < 0;
  const carriers = [
    moveToOrigin(base, isBaseCrosswise ? 90 : 0),
    ...(roof ? [moveToOrigin(roof)] : []),
  ];

  const furnitureItems = setFurniture(furniture, Math.max(cover.width, cover.length));
  const centeredItems = furniture.length > 0 ? centerItems(furnitureItems) : [];
  const frame = moveToOrigin(base);
  const turnedFrame = moveToOrigin(base, isLengthwise ? 90 : 0);
  return [...carriers.filter(isMovable), ...moveCarriedItems(centeredItems, frame, turnedFrame)];
}

/** Groups the plan's items into the units that an arrangement places, largest first within a role. */
export function createCamp(plan: Pick<Plan, 'households'>, allItems: readonly PlacedItem[]): Camp {
  const items = sortByArea(allItems.filter((item) => !getItemTraits(item).isScenery));
  const movableItems = items.filter(isMovable);
  // A plan without households marks them by colour.
  const getHouseholdKey = ({ householdId, color }: PlacedItem) =>
    findHousehold(plan.households, householdId)?.id ?? color;

  /** The set of the item's own household, or else a shared one; of those, the nearest. */
  function findSet(item: PlacedItem, candidates: readonly LivingSet[]): LivingSet | undefined {
    return getMinimum(candidates, ({ base }) => {
      const baseKey = getHouseholdKey(base);
      const rank = baseKey === getHouseholdKey(item) ? 0 : baseKey === undefined ? 1 : 2;
      return rank * 10_000 + getDistance(base, item);
    });
  }

  const sets = filterByTrait(items, 'isLivingArea').map((base): LivingSet => ({
    base,
    furniture: [],
  }));
  for (const roof of filterByTrait(items, 'isRoof')) {
    const openSets = sets.filter(
      ({ base, roof: setRoof }) =>
        !setRoof &&
        getItemTraits(base).isLivingArea &&
        // A household's own tarp stays with its tent once a shared tarp can cover the living area.
        (getHouseholdKey(roof) === getHouseholdKey(base) ||
          !filterByTrait(items, 'isRoof').some((other) => getHouseholdKey(other) === undefined)),
    );
    const set = findSet(roof, openSets);
    if (set) set.roof = roof;
    else sets.push({ base: roof, furniture: [] });
  }

  const gear = movableItems.filter((item) => getRole(item) === 'gear');
  const tentKeys = new Set(filterByTrait(items, 'hasDoor').map(getHouseholdKey));
  const ownGear = gear.filter((item) => {
    const { isSeat, isTable } = getItemTraits(item);
    const key = getHouseholdKey(item);
    return !isSeat && !isTable && key !== undefined && tentKeys.has(key);
  });
  const sortByHousehold = (unsorted: PlacedItem[]) =>
    unsorted.sort((first, second) =>
      (getHouseholdKey(first) ?? '').localeCompare(getHouseholdKey(second) ?? '', 'en'),
    );
  const sharedGear = sortByHousehold(gear.filter((item) => !ownGear.includes(item)));
  for (const item of sharedGear) findSet(item, sets)?.furniture.push(item);

  const looseFurniture = sets.length === 0 ? setFurniture(sharedGear, defaultFurnitureWidthM) : [];
  const mainSet = sets.find(({ base }) => getHouseholdKey(base) === undefined) ?? sets[0];
  const livingItem = mainSet?.base ?? looseFurniture[0];

  function createUnit(unitItems: PlacedItem[], role: UnitRole): CampUnit {
    const householdKeyById = new Map(unitItems.map((item) => [item.id, getHouseholdKey(item)]));
    const keys = new Set(householdKeyById.values());
    const householdKey = keys.size === 1 ? [...keys][0] : undefined;
    const guyLineMarginM = Math.max(...unitItems.map((item) => item.guyLineMarginM ?? 0));
    return {
      ...createShape(unitItems),
      role,
      guyLineMarginM,
      householdKey,
      householdKeyById,
      livingId: livingItem?.id,
    };
  }

  const createSingleUnit = (item: PlacedItem) => createUnit([moveToOrigin(item)], getRole(item));

  const livingUnits = sets.flatMap((set): CampUnit[] => {
    const setItems = setLivingItems(set);
    if (setItems.length === 0) return [];
    const lockedBase = [set.base, set.roof].find((item) => item?.locked);
    return [
      { ...createUnit(setItems, 'living'), householdKey: getHouseholdKey(set.base), lockedBase },
    ];
  });
  if (looseFurniture.length > 0) livingUnits.push(createUnit(looseFurniture, 'living'));

  const cars = sortByHousehold(filterByTrait(movableItems, 'isVehicle'));
  const rowCount = Math.ceil(cars.length / maxCarRowLength);
  const carUnits = Array.from({ length: rowCount }, (_, index) => {
    const row = cars.slice(
      (index * cars.length) / rowCount,
      ((index + 1) * cars.length) / rowCount,
    );
    return createUnit(setInRow(row, carGapM), 'cars');
  });

  return {
    movableUnits: [
      ...livingUnits,
      ...carUnits,
      ...filterByTrait(movableItems, 'hasDoor').map(createSingleUnit),
      ...filterByTrait(movableItems, 'isFire').map(createSingleUnit),
      ...ownGear.map(createSingleUnit),
    ],
    lockedUnits: items
      .filter((item) => item.locked)
      .map((item) => ({ unit: createSingleUnit(item), item })),
    livingItem,
  };
}
