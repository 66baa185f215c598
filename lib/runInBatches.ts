/** A long computation. It yields its progress, 0 to 1, wherever it can be paused. */
export type Task<Result> = Generator<number, Result>;

interface BatchOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** Half a frame, so touches are handled between batches even when a last step overruns. */
const batchDurationMs = 8;

/**
 * Resolves after pending touches and renders. On a phone, `setTimeout(0)` would also wait for the
 * next frame. Node has no `requestIdleCallback`.
 */
export function yieldToEventLoop(): Promise<unknown> {
  return new Promise((resolve) => {
    if (typeof requestIdleCallback === 'function') requestIdleCallback(resolve, { timeout: 1 });
    else setTimeout(resolve, 0);
  });
}

/** Runs `task` in short batches, yielding to the event loop before each. Rejects once aborted. */
export async function runInBatches<Result>(
  task: Task<Result>,
  { signal, onProgress }: BatchOptions = {},
): Promise<Result> {
  for (;;) {
    await yieldToEventLoop();
    if (signal?.aborted) throw new Error('The task was aborted through options.signal');
    const batchEndMs = performance.now() + batchDurationMs;
    let step = task.next();
    while (!step.done && performance.now() < batchEndMs) step = task.next();
    if (step.done) return step.value;
    onProgress?.(step.value);
  }
}

/** Runs `task` as the part of a longer task from progress `start` to progress `end`. */
export function* scaleProgress<Result>(
  task: Task<Result>,
  start: number,
  end: number,
): Task<Result> {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    yield start + step.value * (end - start);
  }
}
