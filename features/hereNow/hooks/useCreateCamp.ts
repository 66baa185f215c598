import { useEffect, useRef, useState } from 'react';

import { planRecordType } from '~/features/plan';
import { weatherCacheRecordType } from '~/features/weather';
import { useCommit } from '~/hooks/useCommit';
import { useDatabase } from '~/hooks/useDatabase';
import { useFormatter } from '~/hooks/useFormatter';
import { useServices } from '~/hooks/useServices';
import { roundTo } from '~/lib/math';
import { runInBatches } from '~/lib/runInBatches';
import { runWithTimeout } from '~/lib/runWithTimeout';
import { deleteRecord, putRecord } from '~/lib/storage/recordChange';

import { storeLateReadings } from '../api/storeLateReadings';
import type { SiteSurvey } from '../api/surveySite';
import type { ArrivalReport } from '../model/arrival';
import { createArrivalPlan, type ArrivalInput } from '../util/arrivalPlan';

/** Includes the wait for a position, which the compass needs. */
const compassTimeoutMs = 12_000;
/** The wait for whatever the survey has not delivered once the compass is done. */
const surveyTimeoutMs = 2500;

export type CreationState =
  { phase: 'idle' | 'readingCompass' } | { phase: 'arranging'; progress: number };

export interface CreateCampOptions extends Pick<ArrivalInput, 'planId' | 'size' | 'gear'> {
  getSurvey: () => SiteSurvey;
  onCreated: (planId: string, report: ArrivalReport) => void;
}

/** Null when `promise` is still pending after `timeoutMs`. */
function waitAtMost<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value | null> {
  return runWithTimeout(() => promise, timeoutMs).catch(() => null);
}

/** Reads the compass, arranges the camp and stores it. Unmounting cancels, and stores nothing. */
export function useCreateCamp({ getSurvey, onCreated, ...choices }: CreateCampOptions) {
  const { location, haptics, getNow } = useServices();
  const database = useDatabase();
  const commit = useCommit();
  const formatter = useFormatter();
  const [state, setState] = useState<CreationState>({ phase: 'idle' });
  // Set while an attempt runs and after it has succeeded, so a double tap starts one.
  const attemptRef = useRef<AbortController>(null);
  const compassRef = useRef<AbortController>(null);
  const { planId } = choices;

  useEffect(
    () => () => {
      attemptRef.current?.abort();
      compassRef.current?.abort();
    },
    [],
  );

  async function readHeading(): Promise<number | null> {
    setState({ phase: 'readingCompass' });
    const controller = new AbortController();
    compassRef.current = controller;
    const aborted = new Promise<null>((resolve) =>
      controller.signal.addEventListener('abort', () => resolve(null)),
    );
    const reading = Promise.race([location.getTrueHeading(controller.signal), aborted]);
    const result = await waitAtMost(reading, compassTimeoutMs);
    controller.abort();
    if (!result?.ok) return null;
    haptics.playSuccess();
    return result.headingDeg;
  }

  /** Resolves to null after a failed write, and rejects once `signal` is aborted. */
  async function storeCamp(headingDeg: number | null, signal: AbortSignal) {
    setState({ phase: 'arranging', progress: 0 });
    const survey = getSurvey();
    const [coordinates, placeName, forecast] = await Promise.all([
      waitAtMost(survey.coordinates, surveyTimeoutMs),
      waitAtMost(survey.placeName, surveyTimeoutMs),
      waitAtMost(survey.forecast, surveyTimeoutMs),
    ]);
    const input = { ...choices, now: getNow(), coordinates, placeName, headingDeg, forecast };
    const { record, report } = await runInBatches(createArrivalPlan(input, formatter), {
      signal,
      onProgress(fraction) {
        const progress = roundTo(fraction, 1);
        setState((current) =>
          'progress' in current && current.progress === progress
            ? current
            : { phase: 'arranging', progress },
        );
      },
    });
    const isStored = await commit([
      putRecord(planRecordType, record),
      ...(forecast ? [putRecord(weatherCacheRecordType, forecast)] : []),
    ]);
    if (isStored) void storeLateReadings(survey, record.plan, { database, getNow });
    return isStored ? report : null;
  }

  async function createCamp({ withCompass }: { withCompass: boolean }) {
    if (attemptRef.current) return;
    attemptRef.current = new AbortController();
    const { signal } = attemptRef.current;
    const headingDeg = withCompass ? await readHeading() : null;
    const report = await storeCamp(headingDeg, signal).catch((error: unknown) => {
      // An error thrown from a state updater reaches the error boundary.
      if (!signal.aborted) {
        setState(() => {
          throw error;
        });
      }
      return null;
    });

    if (!report) {
      attemptRef.current = null;
      setState({ phase: 'idle' });
    } else if (signal.aborted) {
      // Cancelled during the write.
      await commit([
        deleteRecord(weatherCacheRecordType, planId),
        deleteRecord(planRecordType, planId),
      ]);
    } else {
      onCreated(planId, report);
    }
  }

  /** Goes on without north, before or during the compass reading. */
  function skipCompass() {
    compassRef.current?.abort();
    void createCamp({ withCompass: false });
  }

  return { state, readCompass: () => void createCamp({ withCompass: true }), skipCompass };
}
