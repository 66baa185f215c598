import type { Database } from './database';
import type { RecordType } from './recordType';

// Invariant: a file is written before any record names it, and removed only after no stored record
// does. A stop or failure can leave an unused file, which `removeOrphanedFiles` collects.

interface FileDirectory {
  listNames(): Promise<string[]>;
  remove(name: string): Promise<void>;
}

export function getRecordFileNames<Value>(
  recordType: RecordType<Value>,
  value: Value | undefined,
): string[] {
  return (value && recordType.getFileNames?.(value)) ?? [];
}

/** Every file that a readable record refers to, through `RecordType.getFileNames`. */
export function listReferencedFiles(database: Database): Set<string> {
  return new Set(
    database.recordTypes.flatMap((recordType) =>
      database
        .getCollection(recordType)
        .getAll()
        .flatMap((value) => getRecordFileNames(recordType, value)),
    ),
  );
}

/** Whether storage may hold a reference that `listReferencedFiles` does not see. */
function hasUnknownReferences({ recordTypes, unreadableRecords, writeStatus }: Database): boolean {
  const ownerNames = recordTypes.filter((type) => type.getFileNames).map(({ name }) => name);
  return (
    writeStatus.getState().failedWriteCount > 0 ||
    unreadableRecords.some(
      ({ typeName, reason }) => reason === 'newerVersion' || ownerNames.includes(typeName),
    )
  );
}

/** Removes those of `names` that no record can refer to. Never rejects. */
export async function removeUnreferencedFiles(
  database: Database,
  directory: FileDirectory,
  names: readonly string[],
): Promise<void> {
  if (hasUnknownReferences(database)) return;
  const referencedNames = listReferencedFiles(database);
  await Promise.allSettled(
    names.filter((name) => !referencedNames.has(name)).map((name) => directory.remove(name)),
  );
}

/** Call only at launch: an open form or a running restore has files that no record names yet. */
export async function removeOrphanedFiles(
  database: Database,
  directory: FileDirectory,
): Promise<void> {
  await removeUnreferencedFiles(database, directory, await directory.listNames().catch(() => []));
}
