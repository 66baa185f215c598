import { useRef } from 'react';

/** Lets `submit` run once, for a form that closes on it. A double tap then saves one record. */
export function useSubmitLock<Values>(submit: (values: Values) => void): (values: Values) => void {
  const isLockedRef = useRef(false);
  return (values) => {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    submit(values);
  };
}
