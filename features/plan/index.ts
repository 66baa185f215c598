export { maxCoordinateM, maxLabelLength, type PlacedItem } from './model/placedItem';
export {
  maxHorizonDeg,
  planRecordType,
  planStatuses,
  type Plan,
  type PlanRecord,
  type PlanSnapshot,
  type PlanStatus,
  type PlanWind,
  type PlanWithItems,
} from './model/plan';
export { tracingVisibilities, type Tracing } from './model/tracing';
export { applyPlanChanges, unlinkGear } from './util/planEdits';
export {
  maxGroupGearQuantity,
  maxGroupGearRowCount,
  maxHouseholdCount,
  type GroupGearRow,
  type Household,
} from './model/household';
export {
  createHousehold,
  findHousehold,
  getGroupGear,
  getHouseholdName,
  getHouseholds,
  getSpokenHouseholdName,
  getItemColor,
} from './util/households';
export { createItem } from './util/createItem';
export { getDraftOutlineError, getOutlineError, minVertexCount } from './util/outline';
export { createRectangleOutline } from './util/outlineEdits';
export { fireClearanceM, getFireClearance, getGuyLines, getSmokePolygon } from './util/clearances';
export {
  getPlacementWarnings,
  isOutsideSite,
  type PlacementWarnings,
} from './util/placementWarnings';
export { CompactPlanCard } from './components/CompactPlanCard';
export { NextTripCard } from './components/NextTripCard';
export { useSensorRequest } from './hooks/useSensorRequest';
export { PlanForm } from './components/PlanForm';
export { useCopyPlan, useCreatePlan, useUpdatePlan } from './store/usePlanActions';
export { getCopyName } from './util/copyPlan';
export { getDefaultTripDate, type PlanDetails } from './util/planForm';
export { groupPlans } from './util/planList';
export { getRowPositions, rowSides } from './util/rowPositions';
export { NorthDial } from './components/NorthCard';
export { NorthDialog } from './components/NorthDialog';
export { OpenOutlineNotice } from './components/OpenOutlineNotice';
