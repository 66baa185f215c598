export { diaryRecordType, type DiaryEntry } from './model/diaryEntry';
export { DiaryCard } from './components/DiaryCard';
export { DiaryEntryDetails } from './components/DiaryEntryDetails';
export { DiaryForm } from './components/DiaryForm';
export { ReturnVisitNotes, ReturnVisitRow } from './components/ReturnVisit';
export { ReuseLayoutDialog } from './components/ReuseLayoutDialog';
export { useDiaryActions } from './store/useDiaryActions';
export {
  createEntry,
  findTripEntry,
  getEntryTitle,
  getVisitedPlan,
  searchEntries,
} from './util/diaryEntries';
