export { diaryRecordType, type DiaryEntry } from './model/diaryEntry';
