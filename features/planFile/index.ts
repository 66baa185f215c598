export { PlanFilePreview } from './components/PlanFilePreview';
export { useImportPlan } from './hooks/useImportPlan';
export { usePlanFile } from './hooks/usePlanFile';
export { useSharePlanFile } from './hooks/useSharePlanFile';
export { isPlanFileStart, probeByteCount } from './util/parsePlanFile';
export { describePlanFileRefusal, type PlanFileContent } from './model/planFile';
