export { checklistRecordType, type Checklist } from './model/checklist';
