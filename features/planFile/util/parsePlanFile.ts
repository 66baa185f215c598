import { z } from 'zod';

import { maxItemCount } from '~/features/plan/model/placedItem';
import { parseJsonBytes } from '~/lib/parseJsonBytes';
import { hasUnknownKind } from '~/lib/storage/recordType';

import {
  maxPlanFileBytes,
  planFileContentSchema,
  planFileFormat,
  planFileVersion,
  type PlanFileError,
  type PlanFileResult,
} from '../model/planFile';

const envelopeSchema = z.looseObject({
  format: z.literal(planFileFormat),
  version: z.int().min(planFileVersion),
});

/** Whether a file that starts with `text` declares itself a plan file, valid or not. */
export function isPlanFileStart(text: string): boolean {
  return new RegExp(`"format"\\s*:\\s*"${planFileFormat}"`).test(text);
}

function getIssueReason(issue: z.core.$ZodIssue): PlanFileError {
  switch (issue.code) {
    case 'too_big':
    case 'too_small':
      return 'outOfRange';
    case 'invalid_format':
      return issue.format.startsWith('date') ? 'invalidDate' : 'invalidValue';
    case 'custom':
      return issue.path.includes('outline') ? 'invalidOutline' : 'invalidValue';
    default:
      return issue.input === undefined ? 'missingField' : 'invalidValue';
  }
}

function parseContent(content: Record<string, unknown>): PlanFileResult {
  if (Array.isArray(content.items) && content.items.length > maxItemCount) {
    return { ok: false, reason: 'tooManyItems' };
  }
  const parsed = planFileContentSchema.safeParse(content, { reportInput: true });
  if (!parsed.success) {
    if (hasUnknownKind(parsed.error)) return { ok: false, reason: 'newerVersion' };
    const [issue] = parsed.error.issues;
    if (!issue) return { ok: false, reason: 'damaged' };
    return { ok: false, reason: getIssueReason(issue), path: z.core.toDotPath(issue.path) };
  }
  const itemIds = parsed.data.items.map((item) => item.id);
  const duplicateIndex = itemIds.findIndex((id, index) => itemIds.indexOf(id) < index);
  if (duplicateIndex >= 0) {
    return { ok: false, reason: 'duplicateId', path: `items[${duplicateIndex}].id` };
  }
  return { ok: true, ...parsed.data };
}

/** A file names its format within this many bytes of its start. */
export const probeByteCount = 256;

/** For a file above the size limit, of which `bytes` holds at least the first `probeByteCount`. */
export function refuseLargeFile(bytes: Uint8Array): PlanFileResult {
  const start = new TextDecoder().decode(bytes.subarray(0, probeByteCount));
  return { ok: false, reason: isPlanFileStart(start) ? 'tooLarge' : 'notPlanFile' };
}

/** Never throws. Unknown fields are dropped. */
export function parsePlanFile(bytes: Uint8Array): PlanFileResult {
  if (bytes.length > maxPlanFileBytes) return refuseLargeFile(bytes);
  // Null reads as absent.
  const json = parseJsonBytes(bytes, (value) => value ?? undefined);
  if (json === undefined && isPlanFileStart(new TextDecoder().decode(bytes))) {
    return { ok: false, reason: 'damaged' };
  }
  const envelope = envelopeSchema.safeParse(json);
  if (!envelope.success) return { ok: false, reason: 'notPlanFile' };
  if (envelope.data.version > planFileVersion) return { ok: false, reason: 'newerVersion' };
  return parseContent(envelope.data);
}
