import { useMemo, useState } from 'react';

import { useEditorPlan } from '~/features/editor';
import type { Plan } from '~/features/plan';
import { useTaskResult } from '~/hooks/useTaskResult';
import type { Task } from '~/lib/runInBatches';

function getSearchKey(plan: Plan): string {
  const { outline, lat, lon, tripDate, northBearing, horizonDeg, households, wind } = plan;
  const site = [outline, lat, lon, tripDate, northBearing, horizonDeg, households];
  return JSON.stringify([site, wind?.fromDeg, wind?.speedMs]);
}

/** The plan with the stay's current wind. Its identity changes only with a field that searches read. */
export function useSearchPlan(): Plan {
  const plan = useEditorPlan();
  const key = useMemo(() => getSearchKey(plan), [plan]);
  const [held, setHeld] = useState({ key, plan });
  if (held.key === key) return held.plan;
  setHeld({ key, plan });
  return plan;
}

/** `result` is null from the render in which `input` changes, so a stale one can never be applied. */
export function useSearch<Input extends object, Result>(
  search: (input: Input) => Task<Result>,
  input: NoInfer<Input> | null,
) {
  const { result, progress, isStale } = useTaskResult(search, input);
  return { result: isStale ? null : result, progress: progress ?? 0 };
}
