import { runWithTimeout } from '~/lib/runWithTimeout';

/** Starts a sensor, and calls `resolve` once it has a reading. */
export type Watch<Reading> = (
  resolve: (reading: Reading) => void,
  reject: (error: unknown) => void,
) => Promise<{ remove(): void }>;

/** Runs `watch` until it settles, `signal` aborts or `timeoutMs` passes, then stops the sensor. */
export async function watchSensor<Reading>(
  watch: Watch<Reading>,
  timeoutMs: number,
  signal: AbortSignal,
) {
  if (signal.aborted) throw new Error('signal was aborted before the sensor started');
  let subscription: ReturnType<Watch<Reading>> | undefined;
  const read = () =>
    new Promise<Reading>((resolve, reject) => {
      signal.addEventListener('abort', reject);
      subscription = watch(resolve, reject);
      subscription.catch(reject);
    });
  try {
    return await runWithTimeout(read, timeoutMs);
  } finally {
    // A rejected `subscription` has already rejected `read`.
    subscription?.then((active) => active.remove()).catch(() => {});
  }
}
