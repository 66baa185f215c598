import type { z } from 'zod';

import { parseJsonBytes } from '~/lib/parseJsonBytes';

import { backupFormat } from '../model/backup';

/** Whether a file that starts with `text` declares itself a backup, valid or not. */
export function isBackupStart(text: string): boolean {
  return new RegExp(`"format"\\s*:\\s*"${backupFormat}"`).test(text);
}

/** Null when `bytes` is not UTF-8 JSON that satisfies `schema`. */
export function parseBackupLine<Line>(bytes: Uint8Array, schema: z.ZodType<Line>): Line | null {
  return schema.safeParse(parseJsonBytes(bytes)).data ?? null;
}
