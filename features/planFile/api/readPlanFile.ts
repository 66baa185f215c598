import type { Files } from '~/services';

import { maxPlanFileBytes, type PlanFileResult } from '../model/planFile';
import { parsePlanFile } from '../util/parsePlanFile';

/** Never rejects. A file above the size limit is refused without being read. */
export async function readPlanFile(files: Files, uri: string): Promise<PlanFileResult> {
  try {
    const byteCount = await files.getSize(uri);
    if (byteCount > maxPlanFileBytes) return { ok: false, reason: 'tooLarge' };
    return parsePlanFile(await files.readBytes(uri, 0, byteCount));
  } catch {
    return { ok: false, reason: 'unreadable' };
  }
}
