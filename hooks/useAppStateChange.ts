import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onChange` when the app enters or leaves the foreground. */
export function useAppStateChange(onChange: (isActive: boolean) => void): void {
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      handleChange(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
