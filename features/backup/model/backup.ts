import { z } from 'zod';

import { checklistRecordType, type Checklist } from '~/features/checklist/model/checklist';
import { diaryRecordType, type DiaryEntry } from '~/features/diary/model/diaryEntry';
import { gearRecordType, type GearItem } from '~/features/gear/model/gearItem';
import { planRecordType, type PlanRecord } from '~/features/plan/model/plan';
import { settingsRecordType, type Settings } from '~/features/settings/model/settings';
import type { Translate } from '~/lib/i18n/translator';
import { fileNameSchema, type RecordType } from '~/lib/storage/recordType';

export const backupFormat = 'campbackup';
export const backupVersion = 2;

/** A photo line is about 0.5 MB, and 200 trips with six photos each are about 2,000 lines. */
export const maxLineSizeMb = 8;
export const maxLineBytes = maxLineSizeMb * 1024 * 1024;
export const maxLineCount = 50_000;

/** Keyed by record type name. The weather cache is disposable and is not backed up. */
export interface BackupRecords {
  settings: Settings[];
  gear: GearItem[];
  plan: PlanRecord[];
  checklist: Checklist[];
  diary: DiaryEntry[];
}
export type RecordTypeName = keyof BackupRecords;

/** In write order: a record follows the records that it refers to. */
export const recordTypeNames = ['settings', 'gear', 'plan', 'checklist', 'diary'] as const;

export const recordTypesByName: Record<RecordTypeName, RecordType<unknown>> = {
  settings: settingsRecordType,
  gear: gearRecordType,
  plan: planRecordType,
  checklist: checklistRecordType,
  diary: diaryRecordType,
};

/** `getValues` must return values of the record type with that name. */
export function collectRecords(getValues: (name: RecordTypeName) => unknown[]): BackupRecords {
  const entries = recordTypeNames.map((name) => [name, getValues(name)]);
  return Object.fromEntries(entries) as BackupRecords;
}

export const headerSchema = z.object({
  format: z.literal(backupFormat),
  version: z.int().positive(),
  createdAt: z.iso.datetime({ offset: true }).nullish(),
});

export const photoLineSchema = z.object({
  type: z.literal('photo'),
  name: fileNameSchema,
  /** The size of the file. Absent in version 1. */
  byteCount: z.int().optional(),
  base64: z.string(),
});

export const bodyLineSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(recordTypeNames), version: z.unknown(), data: z.unknown() }),
  photoLineSchema,
  z.object({ type: z.literal('end'), counts: z.record(z.string(), z.int()) }),
]);

/** A line whose type a later version added. */
export const unknownLineSchema = z.object({
  type: z.string().refine((type) => ![...recordTypeNames, 'photo', 'end'].includes(type)),
});

export interface PhotoLine {
  /** The line's position in the backup file. */
  offset: number;
  lineByteCount: number;
  fileByteCount: number;
}

/** A validated backup file. The photos stay in the file; only their positions are in memory. */
export interface Backup {
  createdAt: Date | null;
  records: BackupRecords;
  /** The intact photos, by file name. */
  photoLines: ReadonlyMap<string, PhotoLine>;
  damagedPhotoNames: ReadonlySet<string>;
}

export type BackupError =
  | 'unreadable'
  | 'notBackup'
  | 'newerVersion'
  | 'incomplete'
  | 'invalidLine'
  | 'lineTooLong'
  | 'tooManyLines';

export interface BackupRefusal {
  ok: false;
  reason: BackupError;
  /** One-based. */
  lineNumber?: number;
}

export type BackupResult = { ok: true; backup: Backup } | BackupRefusal;

export function describeBackupRefusal({ reason, lineNumber = 0 }: BackupRefusal, t: Translate) {
  return {
    title: t(reason === 'notBackup' ? 'backup.refusal.otherFormatTitle' : 'backup.refusal.title'),
    message: t(`backup.refusal.${reason}`, { lineNumber, maxLineCount, maxLineSizeMb }),
  };
}
