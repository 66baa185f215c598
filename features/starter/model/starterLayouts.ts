import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Point } from '~/lib/geometry/point';
import type { ItemColor, ItemKind } from '~/lib/items/itemKinds';
import type { ItemVariant } from '~/lib/items/itemPresets';

export interface Layout {
  outline: Point[];
  items: PlacedItem[];
}

export const starterNames = ['solo', 'family', 'group'] as const;
export type StarterName = (typeof starterNames)[number];

/** A palette item or a preset. `x` and `y` are metres from the pitch's top left corner. */
export type StarterItem = ({ kind: ItemKind } | { variant: ItemVariant }) & {
  x: number;
  y: number;
  rotation?: number;
  width?: number;
  length?: number;
  color?: ItemColor;
  householdNumber?: number;
};

export interface StarterLayout {
  /** The pitch that the layout brings to a plan without an outline. */
  widthM: number;
  lengthM: number;
  /** Lowest first. */
  items: readonly StarterItem[];
}

export const starterLayouts: Record<StarterName, StarterLayout> = {
  solo: {
    widthM: 6,
    lengthM: 8,
    items: [
      { variant: 'soloTent', x: 1.2, y: 2 },
      { variant: 'kitchenStand', x: 3.4, y: 1.3 },
      { variant: 'cooler', x: 4.5, y: 1.3 },
      { variant: 'soloTarp', x: 3.8, y: 2 },
      { kind: 'chair', x: 3, y: 5.6 },
      { variant: 'firePit', x: 3, y: 7 },
    ],
  },
  family: {
    widthM: 10,
    lengthM: 8,
    items: [
      { kind: 'zone', x: 6.8, y: 2.9, width: 5, length: 4.6 },
      { variant: 'domeTent4', x: 2.1, y: 2.7, rotation: 270 },
      { variant: 'suv', x: 3.1, y: 6.5, rotation: 270 },
      { kind: 'table', x: 6.8, y: 3 },
      { kind: 'chair', x: 6.4, y: 2.2 },
      { kind: 'chair', x: 7.2, y: 2.2 },
      { kind: 'chair', x: 6.4, y: 3.8, rotation: 180 },
      { kind: 'chair', x: 7.2, y: 3.8, rotation: 180 },
      { variant: 'hexaTarp', x: 6.8, y: 2.9 },
      { variant: 'kitchenStand', x: 7.6, y: 5.8 },
      { variant: 'cooler', x: 8.6, y: 5.8 },
    ],
  },
  group: {
    widthM: 18,
    lengthM: 10,
    items: [
      { kind: 'zone', x: 9, y: 3, width: 7, length: 4.2 },
      { variant: 'domeTent4', x: 2.4, y: 2.4, rotation: 270, color: 'orange', householdNumber: 1 },
      { variant: 'bellTent', x: 2.8, y: 7.2, rotation: 255, color: 'pink', householdNumber: 2 },
      { variant: 'tunnelTent', x: 15.6, y: 4.2, color: 'blue', householdNumber: 3 },
      { kind: 'table', x: 9, y: 3, width: 3.2, length: 0.8 },
      { kind: 'chair', x: 8, y: 2.1, color: 'orange' },
      { kind: 'chair', x: 9, y: 2.1, color: 'pink' },
      { kind: 'chair', x: 10, y: 2.1, color: 'blue' },
      { kind: 'chair', x: 8, y: 3.9, rotation: 180, color: 'orange' },
      { kind: 'chair', x: 9, y: 3.9, rotation: 180, color: 'pink' },
      { kind: 'chair', x: 10, y: 3.9, rotation: 180, color: 'blue' },
      { variant: 'kitchenStand', x: 11.8, y: 2.5, rotation: 90 },
      { variant: 'cooler', x: 11.8, y: 3.6, rotation: 90 },
      { variant: 'groupTarp', x: 9, y: 3, width: 8, length: 5 },
      { variant: 'firePit', x: 9, y: 9 },
    ],
  },
};
