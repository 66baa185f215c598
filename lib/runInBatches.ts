/** A long computation. It yields its progress, 0 to 1, wherever it can be paused. */
export type Task<Result> = Generator<number, Result>;

interface BatchOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** Most of a 60 Hz frame, because on a phone a timer fires with the next frame at the earliest. */
const batchDurationMs = 12;

/** Resolves after pending touches and renders. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs `task` at once, without yielding to the event loop. */
export function runToCompletion<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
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
