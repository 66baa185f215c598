import { z } from 'zod';

export const itemKinds = [
  'tent',
  'tarp',
  'shade',
  'table',
  'chair',
  'car',
  'zone',
  'custom',
] as const;
export type ItemKind = (typeof itemKinds)[number];

export const itemShapes = ['rect', 'circle'] as const;
export type ItemShape = (typeof itemShapes)[number];

/** Household colours, distinguishable with each common form of colour blindness. */
export const itemColors = ['orange', 'blue', 'yellow', 'green', 'pink', 'navy'] as const;
export type ItemColor = (typeof itemColors)[number];

export const minSizeM = 0.2;
export const maxSizeM = 30;
export const maxHeightM = 15;
export const maxGuyLineMarginM = 5;

export const sizeSchema = z.number().min(minSizeM).max(maxSizeM);
export const heightSchema = z.number().min(0).max(maxHeightM);

export interface ItemDimensions {
  shape: ItemShape;
  width: number;
  length: number;
  heightM: number;
}

export const defaultDimensions: Record<ItemKind, ItemDimensions> = {
  tent: { shape: 'rect', width: 3, length: 3, heightM: 1.8 },
  tarp: { shape: 'rect', width: 4, length: 4, heightM: 2.2 },
  shade: { shape: 'circle', width: 4, length: 4, heightM: 8 },
  table: { shape: 'rect', width: 1.2, length: 0.7, heightM: 0.7 },
  chair: { shape: 'rect', width: 0.6, length: 0.6, heightM: 0.8 },
  car: { shape: 'rect', width: 1.8, length: 4.6, heightM: 1.6 },
  zone: { shape: 'rect', width: 5, length: 4, heightM: 0 },
  custom: { shape: 'rect', width: 1, length: 1, heightM: 1 },
};

/** What an item is, apart from its identity and position: a palette entry, preset or gear item. */
export interface ItemTemplate extends ItemDimensions {
  kind: ItemKind;
  variant?: string;
  label?: string;
  gearId?: string;
}
