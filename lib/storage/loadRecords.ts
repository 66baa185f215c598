import { getFallbackKey, getStorageKey } from './collection';
import type { KeyValueStorage } from './keyValueStorage';
import { decodeRecord, encodeRecord, isOlderVersion, type RecordType } from './recordType';

export interface UnreadableRecord {
  key: string;
  typeName: string;
  reason: 'corrupt' | 'newerVersion';
}

interface LoadResult<Value> {
  records: Map<string, Value>;
  unreadableRecords: UnreadableRecord[];
  /** Each migrated record with its new text, and each unreadable cache value with null. */
  outdatedKeys: { key: string; text: string | null }[];
}

/** Undefined when the value cannot be read or is not JSON. */
async function readEnvelope(storage: KeyValueStorage, key: string): Promise<unknown> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? '');
  } catch {
    return undefined;
  }
}

/** Reads and migrates the records of one type. Writes nothing. */
export async function loadRecords<Value>(
  storage: KeyValueStorage,
  recordType: RecordType<Value>,
  allKeys: readonly string[],
): Promise<LoadResult<Value>> {
  const keys = allKeys.filter((key) => key.startsWith(getStorageKey(recordType.name, '')));
  const storedValues = await Promise.all(
    keys.map(async (key) => ({ key, envelope: await readEnvelope(storage, key) })),
  );
  const result: LoadResult<Value> = { records: new Map(), unreadableRecords: [], outdatedKeys: [] };

  for (const { key, envelope } of storedValues) {
    const decoded = decodeRecord(recordType, envelope);
    if (decoded.ok) {
      result.records.set(recordType.getId(decoded.value), decoded.value);
      if (!isOlderVersion(recordType, envelope)) continue;
      const text = JSON.stringify(encodeRecord(recordType, decoded.value));
      result.outdatedKeys.push({ key, text });
    } else if (recordType.isDisposable) {
      result.outdatedKeys.push({ key, text: null });
    } else {
      result.unreadableRecords.push({ key, typeName: recordType.name, reason: decoded.reason });
    }
  }
  for (const { key } of recordType.hasFallback ? result.unreadableRecords : []) {
    const fallback = decodeRecord(recordType, await readEnvelope(storage, getFallbackKey(key)));
    if (fallback.ok) result.records.set(recordType.getId(fallback.value), fallback.value);
  }
  return result;
}
