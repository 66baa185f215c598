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

function* runWithSource<Result>(createTask: () => Task<Result>) {
  return { createTask, value: yield* createTask() };
}

/**
 * Runs `createTask`, which must be memoized on its inputs. `result` is null from the render in
 * which they change, so a result for an earlier plan or wind can never be applied.
 */
export function useSearch<Result>(createTask: (() => Task<Result>) | null) {
  const createRun = useMemo(() => createTask && (() => runWithSource(createTask)), [createTask]);
  const { result, progress } = useTaskResult(createRun);
  return {
    result: result && result.createTask === createTask ? result.value : null,
    progress: progress ?? 0,
  };
}
