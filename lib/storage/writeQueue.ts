import type { KeyValueStorage } from './keyValueStorage';

export const retryIntervalMs = 5000;

/** Null removes the key. */
type StoredText = string | null;

/** A key whose value in storage follows memory. `getText` is called when the write starts. */
export interface MemoryWrite {
  key: string;
  getText(): StoredText;
  shouldRetry: boolean;
}

/** Writes `text` in place of what `rollback` holds in memory. */
export interface TransactionWrite {
  text: StoredText;
  rollback: MemoryWrite;
}

export interface Transaction {
  writes: TransactionWrite[];
  /** Called once every write has succeeded. */
  onCommit(): void;
}

export interface WriteQueue {
  /** Resolves to whether this attempt succeeded. */
  write(memoryWrite: MemoryWrite): Promise<boolean>;
  /** Stores every write, or rolls back at the first failure and resolves to false. */
  runTransaction(prepareTransaction: () => Transaction): Promise<boolean>;
  retryFailedWrites(): Promise<void>;
  /** Stops the retry timer. */
  close(): void;
}

/** Runs writes one at a time, in call order, and retries each key that is behind memory. */
export function createWriteQueue(
  storage: KeyValueStorage,
  onFailedCountChange: (failedCount: number) => void,
): WriteQueue {
  const failedWrites = new Map<string, MemoryWrite>();
  let lastTask: Promise<unknown> = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task).finally(reportFailures);
    lastTask = Promise.allSettled([result]);
    return result;
  }

  function reportFailures() {
    onFailedCountChange(failedWrites.size);
    clearTimeout(retryTimer);
    if (failedWrites.size > 0 && !isClosed) {
      retryTimer = setTimeout(() => enqueueTask(attemptFailedWrites), retryIntervalMs);
    }
  }

  async function storeText(key: string, text: StoredText) {
    try {
      await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
      failedWrites.delete(key);
      return true;
    } catch {
      return false;
    }
  }

  async function attemptWrite(memoryWrite: MemoryWrite) {
    const isStored = await storeText(memoryWrite.key, memoryWrite.getText());
    if (!isStored && memoryWrite.shouldRetry) failedWrites.set(memoryWrite.key, memoryWrite);
    return isStored;
  }

  async function attemptFailedWrites() {
    for (const memoryWrite of [...failedWrites.values()]) await attemptWrite(memoryWrite);
  }

  async function attemptTransaction(prepareTransaction: () => Transaction) {
    // Completes the rollback of an earlier attempt, whose records this one would duplicate.
    await attemptFailedWrites();
    const { writes, onCommit } = prepareTransaction();
    for (const [index, { text, rollback }] of writes.entries()) {
      if (await storeText(rollback.key, text)) continue;
      for (const stored of writes.slice(0, index).reverse()) await attemptWrite(stored.rollback);
      return false;
    }
    onCommit();
    return true;
  }

  return {
    write: (memoryWrite) => enqueueTask(() => attemptWrite(memoryWrite)),
    runTransaction: (prepareTransaction) =>
      enqueueTask(() => attemptTransaction(prepareTransaction)),
    retryFailedWrites: () => enqueueTask(attemptFailedWrites),
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
    },
  };
}
