import { checklistRecordType, type Checklist } from '~/features/checklist/model/checklist';
import { diaryRecordType, type DiaryEntry } from '~/features/diary/model/diaryEntry';
import { gearRecordType, type GearItem } from '~/features/gear/model/gearItem';
import { planRecordType, type PlanRecord } from '~/features/plan/model/plan';
import {
  defaultSettings,
  settingsId,
  settingsRecordType,
  type Settings,
} from '~/features/settings/model/settings';
import type { Task } from '~/lib/runInBatches';
import type { Collection } from '~/lib/storage/collection';
import { getRecordFileNames } from '~/lib/storage/recordFiles';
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
  /** The size of each photo file on the device, by name. */
  fileByteCounts: ReadonlyMap<string, number>;
  getPlanCopyName(name: string): string;
}

/** What an import adds. Of what the device holds, it replaces only settings and damaged photos. */
export interface Merge {
  records: BackupRecords;
  /** From each file name to write to its name in the backup. */
  photos: Map<string, string>;
  /** How many of `records` are copies, because the device holds another version. */
  copyCount: number;
  /** The backup's settings differ, and the device keeps its own. */
  areSettingsSkipped: boolean;
}

/** `version` is constant: the ids of copies derive from this text and must survive an upgrade. */
function serializeRecord<Value>(recordType: RecordType<Value>, value: Value): string {
  return JSON.stringify({ version: 1, data: encodeRecord(recordType, value).data });
}

/** Settings that differ from the device's are restored only while it holds no other record. */
function mergeSettings({ settings: [source] }: BackupRecords, target: MergeTarget) {
  const local = target.getCollection(settingsRecordType).get(settingsId) ?? defaultSettings;
  const restored = {
    ...(source ?? local),
    tutorialSeen: source?.tutorialSeen || local.tutorialSeen,
  };
  const isEqualTo = (settings: Settings) =>
    serializeRecord(settingsRecordType, settings) === serializeRecord(settingsRecordType, restored);
  const isEmptyInstall = recordTypeNames.every(
    (name) =>
      name === 'settings' || target.getCollection(recordTypesByName[name]).getAll().length === 0,
  );
  return {
    settings: isEmptyInstall && !isEqualTo(local) ? [restored] : [],
    areSettingsSkipped:
      !isEmptyInstall && !isEqualTo({ ...local, tutorialSeen: restored.tutorialSeen }),
  };
}

/**
 * Merges by id. A copy's id derives from the content of its source, so a repeated or resumed
 * import finds the copy and does not add another.
 */
export function* mergeBackup({ records, photoLines }: Backup, target: MergeTarget): Task<Merge> {
  const { settings, areSettingsSkipped } = mergeSettings(records, target);
  const merge: Merge = {
    records: { ...collectRecords(() => []), settings },
    photos: new Map(),
    copyCount: 0,
    areSettingsSkipped,
  };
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

  /**
   * Adds the files that `value`, the merged form of `source`, lacks on the device. A record that is
   * already stored gets back each file that it still lists and that is lost or cut short.
   */
  function addFiles<Value>(recordType: RecordType<Value>, source: Value, value: Value) {
    const local = target.getCollection(recordType).get(recordType.getId(value));
    const listedNames = getRecordFileNames(recordType, local ?? value);
    const sourceNames = getRecordFileNames(recordType, source);
    getRecordFileNames(recordType, value).forEach((name, index) => {
      const sourceName = sourceNames[index] ?? name;
      const line = photoLines.get(sourceName);
      if (!line || !listedNames.includes(name)) return;
      const localByteCount = target.fileByteCounts.get(name);
      const isNeeded =
        localByteCount === undefined ||
        (local !== undefined && localByteCount < line.fileByteCount);
      if (isNeeded) merge.photos.set(name, sourceName);
    });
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
    addFiles(planRecordType, source, record);
    if (checklist) addIfAbsent('checklist', checklist, isCopy);
  }

  function mergeDiaryEntry(source: DiaryEntry) {
    let entry = { ...source, planSnapshot: remapPlanGear(source.planSnapshot, gearIds) };
    const status = compareWithLocal(diaryRecordType, source, entry);
    const isPhotoNameTaken = source.photoUris.some((name) => referencedPhotoNames.has(name));
    const isCopy = status === 'different' || (status === 'new' && isPhotoNameTaken);
    if (isCopy) entry = copyDiaryEntry(entry, deriveId(serializeRecord(diaryRecordType, source)));
    addIfAbsent('diary', entry, isCopy);
    addFiles(diaryRecordType, source, entry);
  }

  const steps = [
    ...records.gear.map((source) => () => mergeGear(source)),
    ...records.plan.map((source) => () => mergePlan(source)),
    ...records.diary.map((source) => () => mergeDiaryEntry(source)),
  ];
  for (const [index, runStep] of steps.entries()) {
    runStep();
    yield index / steps.length;
  }
  return merge;
}

export function getAdditionCount({ records, photos }: Merge): number {
  return recordTypeNames.reduce((sum, name) => sum + records[name].length, photos.size);
}
