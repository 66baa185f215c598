import type { PlacedItem } from '~/features/plan/model/placedItem';

export type Placement = Pick<PlacedItem, 'x' | 'y' | 'rotation'>;

export const maxSuggestionCount = 3;

/** A smaller gain in shade fraction is not worth moving an item for. */
export const minShadeGain = 0.02;

/** What Best spot looks for over its period. */
export type SpotGoal = 'shade' | 'sun';

/** How well a mean shade fraction meets `goal`, from 0 to 1. */
export function getGoalScore(goal: SpotGoal, shadeFraction: number): number {
  return goal === 'shade' ? shadeFraction : 1 - shadeFraction;
}
