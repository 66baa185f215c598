import type { KeyValueStorage } from './keyValueStorage';

export const retryIntervalMs = 5000;

export interface WriteQueue {
  /** Stores `text`, or removes the key for null. Resolves to whether this attempt succeeded. */
  write(key: string, text: string | null, options: { shouldRetry: boolean }): Promise<boolean>;
  retryFailedWrites(): Promise<void>;
  /** Stops the retry timer. */
  close(): void;
}

/** Runs writes one at a time, in call order, and retries the latest failed write of each key. */
export function createWriteQueue(
  storage: KeyValueStorage,
  onFailedCountChange: (failedCount: number) => void,
): WriteQueue {
  const failedWrites = new Map<string, string | null>();
  let lastTask: Promise<unknown> = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task).finally(reportFailures);
    lastTask = result;
    return result;
  }

  function reportFailures() {
    onFailedCountChange(failedWrites.size);
    clearTimeout(retryTimer);
    if (failedWrites.size > 0 && !isClosed) {
      retryTimer = setTimeout(retryFailedWrites, retryIntervalMs);
    }
  }

  async function attemptWrite(key: string, text: string | null, shouldRetry: boolean) {
    try {
      await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
      failedWrites.delete(key);
      return true;
    } catch {
      if (shouldRetry) failedWrites.set(key, text);
      return false;
    }
  }

  function retryFailedWrites() {
    return enqueueTask(async () => {
      for (const [key, text] of [...failedWrites]) await attemptWrite(key, text, true);
    });
  }

  return {
    write: (key, text, { shouldRetry }) => enqueueTask(() => attemptWrite(key, text, shouldRetry)),
    retryFailedWrites,
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
    },
  };
}
