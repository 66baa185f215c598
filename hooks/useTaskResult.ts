import { useEffect, useState } from 'react';

import { roundTo } from '~/lib/math';
import { runInBatches, type Task } from '~/lib/runInBatches';

export interface TaskState<Result> {
  result: Result | null;
  /** 0 to 1 while a slow task runs, and otherwise null. */
  progress: number | null;
}

const idleState = { result: null, progress: null };

/** A task that ends within this time replaces the previous result directly, without a flicker. */
const progressDelayMs = 150;

/**
 * Runs the task in batches whenever `createTask` changes identity, so memoize it on its inputs.
 * A superseded task is aborted and never delivers. Pass null to run nothing.
 */
export function useTaskResult<Result>(createTask: (() => Task<Result>) | null): TaskState<Result> {
  const [state, setState] = useState<TaskState<Result>>(idleState);
  if (!createTask && state !== idleState) setState(idleState);

  useEffect(() => {
    if (!createTask) return;
    const controller = new AbortController();
    const startMs = performance.now();

    function reportProgress(fraction: number) {
      if (performance.now() - startMs < progressDelayMs) return;
      const progress = roundTo(fraction, 1);
      setState((current) => (current.progress === progress ? current : { result: null, progress }));
    }

    runInBatches(createTask(), { signal: controller.signal, onProgress: reportProgress }).then(
      (result) => setState({ result, progress: null }),
      (error: unknown) => {
        if (controller.signal.aborted) return;
        // An error thrown from a state updater reaches the error boundary.
        setState(() => {
          throw error;
        });
      },
    );
    return () => controller.abort();
  }, [createTask]);

  return state;
}
