import { useEffect, useRef, useState } from 'react';

import type { LocationError, SensorResult } from '~/services';

export interface SensorRequest {
  isPending: boolean;
  error: LocationError | null;
  cancel: () => void;
}

/**
 * The progress and failure of a position or compass request, which unmounting cancels.
 * `getFieldText` returns the current text of the fields that the reading fills, if any.
 */
export function useSensorRequest<Reading>(
  readSensor: (signal: AbortSignal) => Promise<SensorResult<Reading>>,
  getFieldText: () => string = () => '',
) {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<LocationError | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancel() {
    controllerRef.current?.abort();
    setIsPending(false);
  }

  /** Resolves to null on failure, on cancellation, and when the user edited the fields meanwhile. */
  async function requestReading(): Promise<Reading | null> {
    const textBeforeRequest = getFieldText();
    const controller = new AbortController();
    controllerRef.current?.abort();
    controllerRef.current = controller;
    setIsPending(true);
    setError(null);
    const result = await readSensor(controller.signal);
    if (controller.signal.aborted) return null;
    setIsPending(false);
    if (result.ok) return getFieldText() === textBeforeRequest ? result : null;
    setError(result.reason);
    return null;
  }

  return { isPending, error, cancel, requestReading };
}
