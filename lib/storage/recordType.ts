import { z } from 'zod';

export const idSchema = z.guid();

/** A bare file name, so it cannot address anything outside the photo directory. */
export const fileNameSchema = z.string().regex(/^[\w-]{1,80}\.(?:jpg|webp)$/);

const recordDataSchema = z.looseObject({});
type RecordData = z.infer<typeof recordDataSchema>;

/** Upgrades unvalidated `data` by one version and keeps every earlier field and value. May throw. */
export type Migration = (data: RecordData) => RecordData;

/** The migration to a version that only adds optional fields. */
export const keepData: Migration = (data) => data;

/** Applies `migration` to the object that a record embeds under `fieldName`. */
export function migrateField(fieldName: string, migration: Migration): Migration {
  return (data) => ({ ...data, [fieldName]: migration(recordDataSchema.parse(data[fieldName])) });
}

/** How one kind of record is keyed, versioned and validated. */
export interface RecordType<Value> {
  /** Part of each storage key and of the backup format, so it never changes. */
  name: string;
  /** Raised by any change to `schema`, so that an older build never strips a newer field. */
  version: number;
  /** Keyed by the version that each one produces: one for every version from 2 to `version`. */
  migrations?: Readonly<Record<number, Migration>>;
  schema: z.ZodType<Value>;
  getId(value: Value): string;
  /** The files in the photo directory that `value` refers to. Records may share a file. */
  getFileNames?(value: Value): string[];
  /** Cached data: an unreadable value is deleted and a failed write is neither shown nor retried. */
  isDisposable?: boolean;
  /** While a stored value is unreadable, its replacement is kept under a fallback key. */
  hasFallback?: boolean;
}

export type DecodeResult<Value> =
  { ok: true; value: Value } | { ok: false; reason: 'corrupt' | 'newerVersion' };

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() });

function migrateData(recordType: RecordType<unknown>, data: unknown, dataVersion: number): unknown {
  if (dataVersion === recordType.version) return data;
  const migration = recordType.migrations?.[dataVersion + 1];
  if (!migration) {
    throw new Error(`"${recordType.name}" has no migration to version ${dataVersion + 1}`);
  }
  return migrateData(recordType, migration(recordDataSchema.parse(data)), dataVersion + 1);
}

/** Whether a `kind` field names a kind that a later version added. Parse with `reportInput`. */
export function hasUnknownKind({ issues }: z.ZodError): boolean {
  return issues.some(
    ({ code, path, input }) =>
      code === 'invalid_value' &&
      path.at(-1) === 'kind' &&
      typeof input === 'string' &&
      input !== '',
  );
}

/** Migrates and validates a parsed `{ version, data }` envelope. Never throws. */
export function decodeRecord<Value>(
  recordType: RecordType<Value>,
  envelope: unknown,
): DecodeResult<Value> {
  try {
    const { version, data } = envelopeSchema.parse(envelope);
    if (version > recordType.version) return { ok: false, reason: 'newerVersion' };
    const parsed = recordType.schema.safeParse(migrateData(recordType, data, version), {
      reportInput: true,
    });
    if (parsed.success) return { ok: true, value: parsed.data };
    return { ok: false, reason: hasUnknownKind(parsed.error) ? 'newerVersion' : 'corrupt' };
  } catch {
    return { ok: false, reason: 'corrupt' };
  }
}

/** Throws unless `envelope` is a valid envelope. */
export function isOlderVersion(recordType: RecordType<unknown>, envelope: unknown): boolean {
  return envelopeSchema.parse(envelope).version < recordType.version;
}

/** Throws when `value` violates the schema, so nothing is written that cannot be read back. */
export function encodeRecord<Value>(
  recordType: RecordType<Value>,
  value: Value,
): { version: number; data: Value } {
  return { version: recordType.version, data: recordType.schema.parse(value) };
}
