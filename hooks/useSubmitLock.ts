import { useRef } from 'react';

/**
 * Lets `submit` succeed once, for a form that closes on it, so a double tap saves one record. When
 * `submit` resolves to false, the form stays open and can be submitted again.
 */
export function useSubmitLock<Values>(
  submit: (values: Values) => Promise<boolean>,
): (values: Values) => Promise<void> {
  const isLockedRef = useRef(false);
  return async (values) => {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    isLockedRef.current = await submit(values);
  };
}
