import { useState } from 'react';

import type { LocationError } from '~/services';

type SensorResult<Reading> = ({ ok: true } & Reading) | { ok: false; reason: LocationError };

/**
 * The progress and failure of a position or compass request. `getFieldText` returns the current
 * text of the fields that the reading fills.
 */
export function useSensorRequest<Reading>(
  readSensor: () => Promise<SensorResult<Reading>>,
  getFieldText: () => string,
) {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<LocationError | null>(null);

  /** Resolves to null on failure, and when the user edited the fields while waiting. */
  async function requestReading(): Promise<Reading | null> {
    const textBeforeRequest = getFieldText();
    setIsPending(true);
    setError(null);
    const result = await readSensor();
    setIsPending(false);
    if (result.ok) return getFieldText() === textBeforeRequest ? result : null;
    setError(result.reason);
    return null;
  }

  return { isPending, error, requestReading };
}
