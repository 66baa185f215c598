export { PlanChecklist } from './components/PlanChecklist';
export { checklistRecordType, type Checklist } from './model/checklist';
export { useChecklist, useChecklistProgress, useEditChecklist } from './store/useChecklist';
export { duplicateChecklist } from './util/checklistEdits';
export { findChecklist } from './util/checklistQueries';
