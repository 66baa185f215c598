import { useState } from 'react';

import type { LocationError } from '~/services';

type SensorResult<Reading> = ({ ok: true } & Reading) | { ok: false; reason: LocationError };

/** The progress and failure of a position or compass request. */
export function useSensorRequest<Reading>(readSensor: () => Promise<SensorResult<Reading>>) {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<LocationError | null>(null);

  /** Resolves to null on failure. */
  async function requestReading(): Promise<Reading | null> {
    setIsPending(true);
    setError(null);
    const result = await readSensor();
    setIsPending(false);
    if (result.ok) return result;
    setError(result.reason);
    return null;
  }

  return { isPending, error, requestReading };
}
