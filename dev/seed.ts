import { recordTypes } from '~/app/recordTypes';
import { checklistRecordType, type Checklist } from '~/features/checklist';
import { diaryRecordType, type DiaryEntry } from '~/features/diary';
import { gearRecordType, type GearItem } from '~/features/gear';
import { planRecordType, type PlanRecord } from '~/features/plan';
import {
  defaultSettings,
  settingsRecordType,
  type Settings,
} from '~/features/settings/model/settings';
import { weatherCacheRecordType, type WeatherCache } from '~/features/weather/model/weatherCache';
import { openDatabase } from '~/lib/storage/database';
import type { KeyValueStorage } from '~/lib/storage/keyValueStorage';
import type { RecordType } from '~/lib/storage/recordType';

export interface SeedData {
  settings?: Partial<Settings>;
  gear?: GearItem[];
  plans?: PlanRecord[];
  checklists?: Checklist[];
  diary?: DiaryEntry[];
  weather?: WeatherCache[];
}

/** Stores `data` for a user who has seen the tutorial, unless `data.settings` says otherwise. */
export async function seedStorage(storage: KeyValueStorage, data: SeedData): Promise<void> {
  const database = await openDatabase(storage, recordTypes);

  async function saveAll<Value>(recordType: RecordType<Value>, values: Value[] = []) {
    for (const value of values) await database.getCollection(recordType).save(value);
  }

  await saveAll(settingsRecordType, [{ ...defaultSettings, tutorialSeen: true, ...data.settings }]);
  await saveAll(gearRecordType, data.gear);
  await saveAll(planRecordType, data.plans);
  await saveAll(checklistRecordType, data.checklists);
  await saveAll(diaryRecordType, data.diary);
  await saveAll(weatherCacheRecordType, data.weather);
  database.close();
}
