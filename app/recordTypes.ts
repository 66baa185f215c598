import { checklistRecordType } from '~/features/checklist';
import { diaryRecordType } from '~/features/diary';
import { gearRecordType } from '~/features/gear';
import { planRecordType } from '~/features/plan';
import { settingsRecordType } from '~/features/settings';
import { weatherCacheRecordType } from '~/features/weather';

export const recordTypes = [
  settingsRecordType,
  gearRecordType,
  planRecordType,
  checklistRecordType,
  diaryRecordType,
  weatherCacheRecordType,
];
