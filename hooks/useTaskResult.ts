import { useEffect, useState } from 'react';

import { roundTo } from '~/lib/math';
import { runInBatches, type Task } from '~/lib/runInBatches';

import { useStableValue } from './useStableValue';

interface TaskState<Input, Result> {
  /** The input that `result` was computed from. */
  input: Input | null;
  result: Result | null;
  /** 0 to 1 while a slow task runs, and otherwise null. */
  progress: number | null;
}

const idleState = { input: null, result: null, progress: null };

/** A task that ends within this time replaces the previous result directly, without a flicker. */
const progressDelayMs = 150;

/**
 * Runs `createTask`, a module-level function, in batches whenever a field of `taskInput` changes
 * identity. Null runs nothing. A superseded task is aborted and never delivers. `isStale` is true
 * from the render in which the input changes until its result arrives.
 */
export function useTaskResult<Input extends object, Result>(
  createTask: (input: Input) => Task<Result>,
  taskInput: NoInfer<Input> | null,
) {
  const input = useStableValue(taskInput);
  const [state, setState] = useState<TaskState<Input, Result>>(idleState);
  if (!input && state !== idleState) setState(idleState);

  useEffect(() => {
    if (!input) return;
    const controller = new AbortController();
    const startMs = performance.now();

    function reportProgress(fraction: number) {
      if (performance.now() - startMs < progressDelayMs) return;
      const progress = roundTo(fraction, 1);
      setState((current) => (current.progress === progress ? current : { ...idleState, progress }));
    }

    runInBatches(createTask(input), { signal: controller.signal, onProgress: reportProgress }).then(
      (result) => setState({ input, result, progress: null }),
      (error: unknown) => {
        if (controller.signal.aborted) return;
        // An error thrown from a state updater reaches the error boundary.
        setState(() => {
          throw error;
        });
      },
    );
    return () => controller.abort();
  }, [createTask, input]);

  return { result: state.result, progress: state.progress, isStale: state.input !== input };
}
