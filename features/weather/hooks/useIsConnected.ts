import { useEffect, useState } from 'react';

import { useServices } from '~/hooks/useServices';

/** Null until the first reading. */
export function useIsConnected(): boolean | null {
  const { connectivity } = useServices();
  const [isConnected, setIsConnected] = useState<boolean | null>(null);

  useEffect(() => {
    // When the reading fails, a request is the only way to find out.
    void connectivity
      .isConnected()
      .catch(() => true)
      .then((initialValue) => setIsConnected((value) => value ?? initialValue));
    return connectivity.subscribe(setIsConnected);
  }, [connectivity]);

  return isConnected;
}
