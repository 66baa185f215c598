import { decodeRecord } from '~/lib/storage/recordType';

import {
  backupVersion,
  bodyLineSchema,
  collectRecords,
  headerSchema,
  maxLineBytes,
  maxLineCount,
  recordTypeNames,
  recordTypesByName,
  unknownLineSchema,
  type Backup,
  type BackupError,
  type BackupRefusal,
  type BackupResult,
  type PhotoLine,
  type RecordTypeName,
} from '../model/backup';
import { isBackupStart, parseBackupLine } from './parseBackupLine';
import { getDecodedByteCount, isPhotoIntact } from './photoIntegrity';

const whitespaceBytes = [0x09, 0x0d, 0x20];

export interface Line {
  /** Without the line feed. */
  bytes: Uint8Array;
  offset: number;
  /** False for a last line that has no line feed. */
  isTerminated: boolean;
}

/** Validates a backup line by line. After a refusal, the parser must not be used again. */
export function createBackupParser() {
  const recordsByType = new Map<RecordTypeName, Map<string, unknown>>();
  const photoLines = new Map<string, PhotoLine>();
  const damagedPhotoNames = new Set<string>();
  let header: Pick<Backup, 'createdAt'> | null = null;
  let isClosed = false;
  let lineNumber = 0;

  function addHeader({ bytes }: Line): BackupError | null {
    const line = parseBackupLine(bytes, headerSchema);
    if (!line) return isBackupStart(new TextDecoder().decode(bytes)) ? 'invalidLine' : 'notBackup';
    if (line.version > backupVersion) return 'newerVersion';
    header = { createdAt: line.createdAt ? new Date(line.createdAt) : null };
    return null;
  }

  function addRecord(typeName: RecordTypeName, envelope: unknown): BackupError | null {
    const recordType = recordTypesByName[typeName];
    const decoded = decodeRecord(recordType, envelope);
    if (!decoded.ok) return decoded.reason === 'newerVersion' ? 'newerVersion' : 'invalidLine';
    const records = recordsByType.get(typeName) ?? new Map<string, unknown>();
    const id = recordType.getId(decoded.value);
    if (records.has(id)) return 'invalidLine';
    recordsByType.set(typeName, records.set(id, decoded.value));
    return null;
  }

  function addClosingLine(counts: Record<string, number>): BackupError | null {
    isClosed =
      counts.photo === photoLines.size + damagedPhotoNames.size &&
      recordTypeNames.every((name) => counts[name] === (recordsByType.get(name)?.size ?? 0));
    return isClosed ? null : 'incomplete';
  }

  function addBodyLine({ bytes, offset, isTerminated }: Line): BackupError | null {
    const line = parseBackupLine(bytes, bodyLineSchema);
    if (!line && parseBackupLine(bytes, unknownLineSchema)) return 'newerVersion';
    if (!line) return isTerminated ? 'invalidLine' : 'incomplete';
    if (line.type === 'end') return addClosingLine(line.counts);
    if (line.type !== 'photo') return addRecord(line.type, line);
    if (photoLines.has(line.name) || damagedPhotoNames.has(line.name)) return 'invalidLine';
    if (isPhotoIntact(line)) {
      const fileByteCount = getDecodedByteCount(line.base64);
      photoLines.set(line.name, { offset, lineByteCount: bytes.length, fileByteCount });
    } else {
      damagedPhotoNames.add(line.name);
    }
    return null;
  }

  function getLineError(line: Line): BackupError | null {
    if (lineNumber > maxLineCount) return 'tooManyLines';
    if (line.bytes.length > maxLineBytes) return header ? 'lineTooLong' : 'notBackup';
    if (line.bytes.every((byte) => whitespaceBytes.includes(byte))) return null;
    if (isClosed) return 'invalidLine';
    return header ? addBodyLine(line) : addHeader(line);
  }

  return {
    /** Null when the line is accepted. */
    addLine(line: Line): BackupRefusal | null {
      lineNumber++;
      const reason = getLineError(line);
      return reason && { ok: false, reason, lineNumber };
    },
    getResult(): BackupResult {
      if (!header) return { ok: false, reason: 'notBackup' };
      if (!isClosed) return { ok: false, reason: 'incomplete' };
      const records = collectRecords((name) => [...(recordsByType.get(name)?.values() ?? [])]);
      return { ok: true, backup: { ...header, records, photoLines, damagedPhotoNames } };
    },
  };
}
