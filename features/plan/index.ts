export { maxItemCount, type PlacedItem } from './model/placedItem';
export {
  planRecordType,
  type Plan,
  type PlanRecord,
  type PlanWind,
  type PlanWithItems,
} from './model/plan';
export { applyPlanChanges, copyPlan, unlinkGear } from './util/copyPlan';
export { createItem } from './util/createItem';
export { getDraftOutlineError, getOutlineError, type OutlineError } from './util/outline';
export {
  fireClearanceM,
  getClearanceWarnings,
  getFireClearance,
  getGuyLines,
  getSmokePolygon,
  isFirePit,
} from './util/clearances';
export {
  findOverlappingItems,
  getPlacementWarnings,
  isOutsideSite,
  type PlacementWarnings,
} from './util/placementWarnings';
