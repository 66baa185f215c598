import type { ItemKind } from './itemKinds';
import { getKnownVariant, type ItemVariant } from './itemPresets';
import type { SolidName } from './itemSolids';

/** What a kind or variant does. Other modules read these and compare no kind or variant names. */
export interface ItemTraits {
  /** Part of the site: it may lie outside the outline, and no suggestion moves it. */
  isScenery: boolean;
  /** A flat area, drawn under shadows and other items. */
  isGround: boolean;
  isLivingArea: boolean;
  /** Fabric that is turned to the wind and kept away from a fire. */
  isShelter: boolean;
  /** Has a door on its front edge. */
  hasDoor: boolean;
  /** Open underneath, so furniture may stand under it. */
  isRoof: boolean;
  isFurniture: boolean;
  /** Furniture that people sit around. */
  isTable: boolean;
  isSeat: boolean;
  isVehicle: boolean;
  isFire: boolean;
  /** Occupies only the ground under its trunk. */
  hasTrunk: boolean;
  /** The shape that casts its shadow. */
  solid: SolidName;
  /** Its shade is measured and drawn at this share of its height. 0 is the ground. */
  shadePlaneShare: number;
  /** Ground that vehicles or people pass along. */
  isRoad: boolean;
  isWetGround: boolean;
  /** Too large to step around when it stands before a door. */
  blocksDoor: boolean;
  /** Its label is its content. It occupies no ground. */
  isNote: boolean;
  /** May be a rectangle or a circle. */
  hasShapeChoice: boolean;
}

const defaultTraits: ItemTraits = {
  isScenery: false,
  isGround: false,
  isLivingArea: false,
  isShelter: false,
  hasDoor: false,
  isRoof: false,
  isFurniture: false,
  isTable: false,
  isSeat: false,
  isVehicle: false,
  isFire: false,
  hasTrunk: false,
  solid: 'box',
  shadePlaneShare: 0,
  isRoad: false,
  isWetGround: false,
  blocksDoor: false,
  isNote: false,
  hasShapeChoice: false,
};

const furnitureTraits: ItemTraits = { ...defaultTraits, isFurniture: true };

const traitsByKind: Record<ItemKind, ItemTraits> = {
  tent: {
    ...defaultTraits,
    isShelter: true,
    hasDoor: true,
    blocksDoor: true,
    solid: 'dome',
    shadePlaneShare: 1 / 3,
  },
  tarp: { ...defaultTraits, isShelter: true, isRoof: true, solid: 'roof' },
  shade: { ...defaultTraits, isScenery: true, hasTrunk: true, blocksDoor: true, solid: 'crown' },
  table: { ...furnitureTraits, isTable: true },
  chair: { ...furnitureTraits, isSeat: true },
  car: { ...defaultTraits, isVehicle: true, blocksDoor: true, shadePlaneShare: 1 / 3 },
  zone: { ...defaultTraits, isGround: true, isLivingArea: true, hasShapeChoice: true },
  custom: { ...furnitureTraits, hasShapeChoice: true },
};

const sceneryTraits: ItemTraits = { ...defaultTraits, isScenery: true };

/** A variant without a row has the traits of its kind. */
const traitsByVariant: Partial<Record<ItemVariant, ItemTraits>> = {
  tunnelTent: { ...traitsByKind.tent, solid: 'tunnel' },
  hexaTarp: { ...traitsByKind.tarp, solid: 'hexaRoof' },
  firePit: { ...furnitureTraits, isFire: true },
  kitchenStand: furnitureTraits,
  cot: furnitureTraits,
  cooler: furnitureTraits,
  conifer: { ...traitsByKind.shade, solid: 'conifer' },
  hedge: { ...sceneryTraits, blocksDoor: true, solid: 'hedge' },
  building: { ...sceneryTraits, blocksDoor: true },
  wall: { ...sceneryTraits, blocksDoor: true },
  road: { ...sceneryTraits, isGround: true, isRoad: true },
  deck: { ...sceneryTraits, isGround: true },
  waterTap: sceneryTraits,
  powerPoint: sceneryTraits,
  wetGround: { ...sceneryTraits, isGround: true, isWetGround: true },
  note: { ...sceneryTraits, isNote: true },
};

export function getItemTraits(item: { kind: ItemKind; variant?: string }): ItemTraits {
  const variant = getKnownVariant(item);
  return (variant && traitsByVariant[variant]) ?? traitsByKind[item.kind];
}

/** False for an item that has no height to show, edit or cast a shadow with. */
export function hasHeight(item: { kind: ItemKind; variant?: string }): boolean {
  const { isGround, isNote } = getItemTraits(item);
  return !isGround && !isNote;
}
