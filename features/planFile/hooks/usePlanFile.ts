import { useEffect, useState } from 'react';

import { useServices } from '~/hooks/useServices';
import type { Files } from '~/services';

import { maxPlanFileBytes, type PlanFileResult } from '../model/planFile';
import { parsePlanFile, probeByteCount, refuseLargeFile } from '../util/parsePlanFile';

/** Never rejects. Of a file above the size limit, only the start is read. */
export async function readPlanFile(files: Files, uri: string): Promise<PlanFileResult> {
  try {
    const byteCount = await files.getSize(uri);
    if (byteCount > maxPlanFileBytes) {
      return refuseLargeFile(await files.readBytes(uri, 0, probeByteCount));
    }
    return parsePlanFile(await files.readBytes(uri, 0, byteCount));
  } catch {
    return { ok: false, reason: 'unreadable' };
  }
}

/** Reads the temporary file at `uri`, then deletes it. Null while reading. */
export function usePlanFile(uri: string): PlanFileResult | null {
  const { files } = useServices();
  const [result, setResult] = useState<PlanFileResult | null>(null);
  useEffect(() => {
    void readPlanFile(files, uri)
      .then(setResult)
      .then(() => files.remove(uri));
  }, [files, uri]);
  return result;
}
