export class TimeoutError extends Error {}

/** Rejects with `TimeoutError` after `timeoutMs`, even when `task` ignores its aborted signal. */
export function runWithTimeout<Result>(
  task: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<Result>((resolve, reject) => {
    timer = setTimeout(() => {
      reject(new TimeoutError(`No result within timeoutMs = ${timeoutMs}`));
      controller.abort();
    }, timeoutMs);
    task(controller.signal).then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}
