import type { PlacedItem } from '~/features/plan/model/placedItem';

/** In the order in which their layouts are found. */
export const layoutGoals = ['coolAfternoon', 'sleepIn', 'closeTogether'] as const;
export type LayoutGoal = (typeof layoutGoals)[number];

/** A statement that was measured on the layout. Shade follows the rule of the Sun sheet's readouts. */
export type LayoutClaim =
  /** No tent is in sun before `time`. */
  | { type: 'tentsShadedUntil'; time: Date }
  /** Between sunrise and solar noon each tent has `minutes` of shade: at least, or on average. */
  | { type: 'tentsMorningShade'; minutes: number; isAverage: boolean }
  /** `item`, the main living area, tarp or table, is in shade from solar noon until `time`. */
  | { type: 'livingShadedUntil'; item: PlacedItem; time: Date }
  /** `item` is in shade for `minutes` between solar noon and sunset. */
  | { type: 'livingAfternoonShade'; item: PlacedItem; minutes: number; isWholeAfternoon: boolean }
  /** The gap between each tent and `item` is at most `distanceM`. */
  | { type: 'tentsNearLiving'; item: PlacedItem; distanceM: number }
  /** Every door is clear. With `hasPegs`, there are guy lines and every peg is inside the site. */
  | { type: 'doorsClear'; hasPegs: boolean }
  /** Every fire is `distanceM` from all fabric. With `isSmokeClear`, a wind blows its smoke past it. */
  | { type: 'fireClear'; distanceM: number; isSmokeClear: boolean };

export interface CampLayout {
  /** Every item of the plan, in the order of the input. */
  items: PlacedItem[];
  /** Null when the camp meets no goal. The layout is then the only one offered. */
  goal: LayoutGoal | null;
  /** At most three. The first supports `goal`. */
  claims: LayoutClaim[];
}

/** Why no layout was found. */
export type ArrangeObstacle =
  | { type: 'noOutline' }
  | { type: 'nothingToMove' }
  /** Everything else fits without `items`, as `layout` shows. It omits them. */
  | { type: 'fitsWithout'; items: PlacedItem[]; layout: CampLayout }
  /** Everything fits once the locked `items` may move. */
  | { type: 'fitsUnlocked'; items: PlacedItem[] }
  | { type: 'siteTooSmall' };
