import type { PlacedItem } from '~/features/plan/model/placedItem';

export type Placement = Pick<PlacedItem, 'x' | 'y' | 'rotation'>;

export const maxSuggestionCount = 3;

/** A smaller gain in shade fraction is not worth moving an item for. */
export const minShadeGain = 0.02;
