import { startTransition, useEffect, useState } from 'react';

/**
 * False in the first render, and true from a background render that a touch can interrupt.
 * Nested callers get one such render each, whereas nested `useDeferredValue` calls share one.
 *
 * Every urgent update restarts that render. Where such updates can be continuous, as during Play,
 * pass `timeoutMs`, after which the render is urgent too.
 */
export function useIsDeferredMountDone(timeoutMs?: number): boolean {
  const [isDone, setIsDone] = useState(false);

  useEffect(() => {
    if (isDone) return;
    startTransition(() => setIsDone(true));
    if (timeoutMs === undefined) return;
    const timer = setTimeout(() => setIsDone(true), timeoutMs);
    return () => clearTimeout(timer);
  }, [isDone, timeoutMs]);

  return isDone;
}
