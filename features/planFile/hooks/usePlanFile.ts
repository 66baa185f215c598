import { useEffect, useState } from 'react';

import { useServices } from '~/hooks/useServices';

import { readPlanFile } from '../api/readPlanFile';
import type { PlanFileResult } from '../model/planFile';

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
