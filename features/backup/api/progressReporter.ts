import { yieldToEventLoop } from '~/lib/runInBatches';

export interface TransferOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** One frame, so that Cancel responds at once. */
const renderIntervalMs = 16;

/**
 * Await the returned function between steps; it rejects once `signal` is aborted. The device's file
 * calls are synchronous, so it also yields to the event loop at intervals for rendering and touches.
 */
export function createProgressReporter({ signal, onProgress }: TransferOptions) {
  let nextRenderMs = 0;
  return async function reportProgress(fraction: number): Promise<void> {
    if (performance.now() >= nextRenderMs) {
      onProgress(fraction);
      await yieldToEventLoop();
      nextRenderMs = performance.now() + renderIntervalMs;
    }
    if (signal.aborted) throw new Error('The transfer was aborted through options.signal');
  };
}
