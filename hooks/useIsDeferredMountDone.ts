import { startTransition, useEffect, useState } from 'react';

/**
 * False in the first render, and true from a background render that a touch can interrupt.
 * Nested callers get one such render each, whereas nested `useDeferredValue` calls share one.
 */
export function useIsDeferredMountDone(): boolean {
  const [isDone, setIsDone] = useState(false);
  useEffect(() => startTransition(() => setIsDone(true)), []);
  return isDone;
}
