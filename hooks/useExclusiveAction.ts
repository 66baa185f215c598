import { useRef, useState } from 'react';

/** Ignores calls while an earlier call of `action` is pending, so a double tap acts once. */
export function useExclusiveAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
) {
  // State alone would miss a second tap that arrives before the next render.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function run(...args: Args) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    void action(...args).finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return { run, isPending };
}
