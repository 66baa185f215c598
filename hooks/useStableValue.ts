import { useShallow } from 'zustand/react/shallow';

/** Returns the previous array or object for as long as `value` equals it one level deep. */
export function useStableValue<Value>(value: Value): Value {
  return useShallow((current: Value) => current)(value);
}
