import { z } from 'zod';

export const idSchema = z.guid();

/** How one kind of record is keyed, versioned and validated. */
export interface RecordType<Value> {
  /** Part of each storage key and of the backup format, so it never changes. */
  name: string;
  version: number;
  schema: z.ZodType<Value>;
  getId(value: Value): string;
  /** Cached data: an unreadable value is deleted and a failed write is neither shown nor retried. */
  isDisposable?: boolean;
  /** While a stored value is unreadable, its replacement is kept under a fallback key. */
  hasFallback?: boolean;
}

export type DecodeResult<Value> =
  { ok: true; value: Value } | { ok: false; reason: 'corrupt' | 'newerVersion' };

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() });

/** Validates a parsed `{ version, data }` envelope. Migrations from older versions belong here. */
export function decodeRecord<Value>(
  recordType: RecordType<Value>,
  envelope: unknown,
): DecodeResult<Value> {
  const parsedEnvelope = envelopeSchema.safeParse(envelope);
  if (!parsedEnvelope.success) return { ok: false, reason: 'corrupt' };
  if (parsedEnvelope.data.version > recordType.version) {
    return { ok: false, reason: 'newerVersion' };
  }
  const parsed = recordType.schema.safeParse(parsedEnvelope.data.data);
  return parsed.success ? { ok: true, value: parsed.data } : { ok: false, reason: 'corrupt' };
}

/** Throws when `value` violates the schema, so nothing is written that cannot be read back. */
export function encodeRecord<Value>(
  recordType: RecordType<Value>,
  value: Value,
): { version: number; data: Value } {
  return { version: recordType.version, data: recordType.schema.parse(value) };
}
