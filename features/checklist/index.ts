export { checklistRecordType, type Checklist } from './model/checklist';
export { useChecklistProgress } from './store/useChecklist';
export { findChecklist } from './util/checklistQueries';
