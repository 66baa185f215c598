import type { Household } from '~/features/plan/model/household';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Point } from '~/lib/geometry/point';
import type { ItemKind } from '~/lib/items/itemKinds';
import type { ItemVariant } from '~/lib/items/itemPresets';

import { createGroupLayout, groupHouseholdCounts } from './groupLayout';

export interface Layout {
  outline: Point[];
  items: PlacedItem[];
  /** Replaces `plan.households`. */
  households: Household[];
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
  householdIndex?: number;
};

export interface StarterLayout {
  /** The pitch that the layout brings to a plan without an outline. */
  widthM: number;
  lengthM: number;
  householdCount?: number;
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
  group: createGroupLayout(groupHouseholdCounts.default),
};
