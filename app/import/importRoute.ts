import { isBackupStart } from '~/features/backup';
import { isPlanFileStart, probeByteCount } from '~/features/planFile';
import type { Files } from '~/services';

const routesByKind = { plan: 'ImportPlan', backup: 'ImportBackup' } as const;
export type ImportKind = keyof typeof routesByKind;

/**
 * The screen for the file's content, whatever its name or MIME type. Any other file goes to the
 * screen of `expectedKind`, which explains the refusal.
 */
export async function getImportRoute(files: Files, uri: string, expectedKind: ImportKind) {
  const bytes = await files.readBytes(uri, 0, probeByteCount).catch(() => new Uint8Array());
  const start = new TextDecoder().decode(bytes);
  if (isBackupStart(start)) return routesByKind.backup;
  return routesByKind[isPlanFileStart(start) ? 'plan' : expectedKind];
}
