import type { ItemDimensions, ItemKind } from './itemKinds';

export interface ItemPreset extends ItemDimensions {
  kind: ItemKind;
  /** The usual distance from each side to its pegs, for gear that has guy lines. */
  typicalGuyLineMarginM?: number;
}

function createRect(width: number, length: number, heightM: number): ItemDimensions {
  return { shape: 'rect', width, length, heightM };
}

function createCircle(diameterM: number, heightM: number): ItemDimensions {
  return { shape: 'circle', width: diameterM, length: diameterM, heightM };
}

/** Generic starting sizes by `variant`, not manufacturer data. The keys are stored in plan files. */
export const itemPresets = {
  soloTent: { kind: 'tent', ...createRect(1, 2.2, 1), typicalGuyLineMarginM: 0.5 },
  domeTent2: { kind: 'tent', ...createRect(1.5, 2.2, 1.1), typicalGuyLineMarginM: 0.5 },
  domeTent4: { kind: 'tent', ...createRect(2.7, 2.7, 1.8), typicalGuyLineMarginM: 1 },
  vestibuleTent: { kind: 'tent', ...createRect(2.8, 5, 1.5), typicalGuyLineMarginM: 1 },
  tunnelTent: { kind: 'tent', ...createRect(3.5, 6.2, 2.2), typicalGuyLineMarginM: 1 },
  bellTent: { kind: 'tent', ...createCircle(4, 2.5), typicalGuyLineMarginM: 1 },
  largeBellTent: { kind: 'tent', ...createCircle(5, 3), typicalGuyLineMarginM: 1 },
  tipi: { kind: 'tent', ...createCircle(4.2, 2.8), typicalGuyLineMarginM: 0.5 },
  soloTarp: { kind: 'tarp', ...createRect(3, 3, 1.8), typicalGuyLineMarginM: 1.5 },
  hexaTarp: { kind: 'tarp', ...createRect(4.2, 4.2, 2.3), typicalGuyLineMarginM: 1.7 },
  groupTarp: { kind: 'tarp', ...createRect(5, 8, 2.8), typicalGuyLineMarginM: 2 },
  canopy: { kind: 'tarp', ...createRect(3, 3, 2.4), typicalGuyLineMarginM: 1 },
  awning: { kind: 'tarp', ...createRect(2.5, 2.5, 2.1), typicalGuyLineMarginM: 1 },
  firePit: { kind: 'custom', ...createCircle(0.5, 0.4) },
  kitchenStand: { kind: 'table', ...createRect(0.9, 0.4, 0.8) },
  cot: { kind: 'custom', ...createRect(0.7, 1.9, 0.4) },
  cooler: { kind: 'custom', ...createRect(0.6, 0.4, 0.4) },
  smallCar: { kind: 'car', ...createRect(1.5, 3.4, 1.7) },
  suv: { kind: 'car', ...createRect(1.9, 4.7, 1.7) },
  van: { kind: 'car', ...createRect(2, 5.2, 1.9) },
  rooftopTentCar: { kind: 'car', ...createRect(1.9, 4.7, 2.9) },
  conifer: { kind: 'shade', ...createCircle(3.5, 12) },
  hedge: { kind: 'shade', ...createRect(5, 1, 2) },
  building: { kind: 'custom', ...createRect(4, 3, 3) },
  wall: { kind: 'custom', ...createRect(6, 0.5, 1.8) },
  road: { kind: 'custom', ...createRect(10, 2.5, 0) },
  deck: { kind: 'custom', ...createRect(5, 4, 0) },
  waterTap: { kind: 'custom', ...createCircle(0.6, 0.9) },
  powerPoint: { kind: 'custom', ...createRect(0.6, 0.6, 0.9) },
  wetGround: { kind: 'custom', ...createCircle(3, 0) },
  note: { kind: 'custom', ...createRect(0.8, 0.8, 0) },
} satisfies Record<string, ItemPreset>;

export type ItemVariant = keyof typeof itemPresets;

export const itemVariants = Object.keys(itemPresets) as ItemVariant[];

/** Undefined when `variant` is absent, unknown to this release or a variant of another kind. */
export function getKnownVariant(item: {
  kind: ItemKind;
  variant?: string;
}): ItemVariant | undefined {
  if (item.variant === undefined || !Object.hasOwn(itemPresets, item.variant)) return undefined;
  const variant = item.variant as ItemVariant;
  return itemPresets[variant].kind === item.kind ? variant : undefined;
}
