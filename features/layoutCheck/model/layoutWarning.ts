import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Plan } from '~/features/plan/model/plan';

/** Most serious first. */
export const warningTypes = [
  'outsideSite',
  'nearFire',
  'windyFire',
  'overlap',
  'onRoad',
  'onLivingArea',
  'doorBlocked',
  'onWetGround',
  'inSmoke',
  'strongWind',
  'doorIntoWind',
  'openSideIntoWind',
  'westernSun',
  'pegsOutside',
] as const;
export type WarningType = (typeof warningTypes)[number];

/** `danger` is shown in red and `caution` in amber. */
export type WarningSeverity = 'danger' | 'caution';

export interface LayoutWarning {
  type: WarningType;
  item: PlacedItem;
  /** The item that `item` overlaps, stands on, is too near to or is blocked by. */
  otherItem?: PlacedItem;
  /** When the condition begins, for `westernSun`. */
  start?: Date;
}

/** The plan's fields that the placement rules read. */
export type LayoutSite = Pick<Plan, 'outline' | 'northBearing' | 'wind'>;

/** Inputs that other features compute. */
export interface LayoutConditions {
  /** The living areas that get western sun. */
  westernSun?: readonly { itemId: string; start: Date }[];
  /** The worst hourly values of the stay. The chosen wind's speed applies when it is higher. */
  peak?: { windSpeedMs: number; rainMm: number };
}
