import { checklistRecordType, type Checklist } from '~/features/checklist/model/checklist';
import { diaryRecordType, type DiaryEntry } from '~/features/diary/model/diaryEntry';
import { gearRecordType, type GearItem } from '~/features/gear/model/gearItem';
import { planRecordType, type PlanRecord } from '~/features/plan/model/plan';
import {
  defaultSettings,
  settingsId,
  settingsRecordType,
} from '~/features/settings/model/settings';
import type { Collection } from '~/lib/storage/collection';
import { encodeRecord, type RecordType } from '~/lib/storage/recordType';

import {
  collectRecords,
  recordTypeNames,
  recordTypesByName,
  type Backup,
  type BackupRecords,
  type RecordTypeName,
} from '../model/backup';
import { deriveId } from './deriveId';
import {
  copyChecklist,
  copyDiaryEntry,
  copyPlanRecord,
  remapChecklistGear,
  remapPlanGear,
} from './remapRecords';

export interface MergeTarget {
  getCollection<Value>(recordType: RecordType<Value>): Collection<Value>;
  /** The photo files on the device. */
  photoNames: ReadonlySet<string>;
  getPlanCopyName(name: string): string;
}

/** What an import adds. It never changes or removes what the device holds, apart from settings. */
export interface Merge {
  records: BackupRecords;
  photos: { sourceName: string; name: string }[];
  /** How many of `records` are copies, because the device holds another version. */
  copyCount: number;
}

/** `version` is constant: the ids of copies derive from this text and must survive an upgrade. */
function serializeRecord<Value>(recordType: RecordType<Value>, value: Value): string {
  return JSON.stringify({ version: 1, data: encodeRecord(recordType, value).data });
}

/** Empty unless the device holds no other record and its settings differ from the backup's. */
function getRestoredSettings({ settings: [source] }: BackupRecords, target: MergeTarget) {
  const isEmptyInstall = recordTypeNames.every(
    (name) =>
      name === 'settings' || target.getCollection(recordTypesByName[name]).getAll().length === 0,
  );
  if (!source || !isEmptyInstall) return [];
  const local = target.getCollection(settingsRecordType).get(settingsId) ?? defaultSettings;
  const restored = { ...source, tutorialSeen: source.tutorialSeen || local.tutorialSeen };
  const isIdentical =
    serializeRecord(settingsRecordType, local) === serializeRecord(settingsRecordType, restored);
  return isIdentical ? [] : [restored];
}

/**
 * Merges by id. A copy's id derives from the content of its source, so a repeated or resumed
 * import finds the copy and does not add another.
 */
export function mergeBackup({ records, photoLines }: Backup, target: MergeTarget): Merge {
  const merge: Merge = { records: collectRecords(() => []), photos: [], copyCount: 0 };
  const gearIds = new Map<string, string>();
  const localChecklists = target.getCollection(checklistRecordType).getAll();
  const localEntries = target.getCollection(diaryRecordType).getAll();
  const referencedPhotoNames = new Set(localEntries.flatMap((entry) => entry.photoUris));

  function isIdFree<Value>(recordType: RecordType<Value>, id: string) {
    const collection = target.getCollection(recordType);
    return collection.get(id) === undefined && !collection.isUnreadable(id);
  }

  /** An earlier import stored `remapped`; the device that made the backup holds `source`. */
  function compareWithLocal<Value>(
    recordType: RecordType<Value>,
    source: Value,
    remapped = source,
  ) {
    const id = recordType.getId(source);
    if (isIdFree(recordType, id)) return 'new';
    const local = target.getCollection(recordType).get(id);
    const texts = [source, remapped].map((value) => serializeRecord(recordType, value));
    return local && texts.includes(serializeRecord(recordType, local)) ? 'identical' : 'different';
  }

  function addIfAbsent<Name extends RecordTypeName>(
    name: Name,
    value: BackupRecords[Name][number],
    isCopy: boolean,
  ) {
    const recordType = recordTypesByName[name];
    if (!isIdFree(recordType, recordType.getId(value))) return;
    const addedValues: unknown[] = merge.records[name];
    addedValues.push(value);
    if (isCopy) merge.copyCount++;
  }

  function mergeGear(source: GearItem) {
    const isCopy = compareWithLocal(gearRecordType, source) === 'different';
    const id = isCopy ? deriveId(serializeRecord(gearRecordType, source)) : source.id;
    if (isCopy) gearIds.set(source.id, id);
    addIfAbsent('gear', { ...source, id }, isCopy);
  }

  function isChecklistConflicting(source: Checklist) {
    const status = compareWithLocal(
      checklistRecordType,
      source,
      remapChecklistGear(source, gearIds),
    );
    if (status !== 'new') return status === 'different';
    return localChecklists.some((checklist) => checklist.planId === source.planId);
  }

  /** A plan has one checklist, so the two are copied together when either differs. */
  function mergePlan(source: PlanRecord) {
    const sourceChecklist = records.checklist.find(({ planId }) => planId === source.plan.id);
    let record = remapPlanGear(source, gearIds);
    let checklist = sourceChecklist && remapChecklistGear(sourceChecklist, gearIds);
    const isCopy =
      compareWithLocal(planRecordType, source, record) === 'different' ||
      (sourceChecklist !== undefined && isChecklistConflicting(sourceChecklist));
    if (isCopy) {
      const planId = deriveId(JSON.stringify([source, sourceChecklist]));
      record = copyPlanRecord(record, planId, target.getPlanCopyName(source.plan.name));
      checklist &&= copyChecklist(checklist, deriveId(planId), planId);
    }
    addIfAbsent('plan', record, isCopy);
    if (checklist) addIfAbsent('checklist', checklist, isCopy);
  }

  function mergeDiaryEntry(source: DiaryEntry) {
    let entry = { ...source, planSnapshot: remapPlanGear(source.planSnapshot, gearIds) };
    const status = compareWithLocal(diaryRecordType, source, entry);
    const isPhotoNameTaken = source.photoUris.some((name) => referencedPhotoNames.has(name));
    const isCopy = status === 'different' || (status === 'new' && isPhotoNameTaken);
    if (isCopy) entry = copyDiaryEntry(entry, deriveId(serializeRecord(diaryRecordType, source)));
    addIfAbsent('diary', entry, isCopy);

    // An entry that is already stored gets back any photo file that it still lists but has lost.
    const { photoUris } = target.getCollection(diaryRecordType).get(entry.id) ?? entry;
    entry.photoUris.forEach((name, index) => {
      const sourceName = source.photoUris[index] ?? name;
      const isMissing = photoUris.includes(name) && !target.photoNames.has(name);
      if (isMissing && photoLines.has(sourceName)) merge.photos.push({ sourceName, name });
    });
  }

  merge.records.settings = getRestoredSettings(records, target);
  records.gear.forEach(mergeGear);
  records.plan.forEach(mergePlan);
  records.diary.forEach(mergeDiaryEntry);
  return merge;
}

export function getAdditionCount({ records, photos }: Merge): number {
  return recordTypeNames.reduce((sum, name) => sum + records[name].length, photos.length);
}
