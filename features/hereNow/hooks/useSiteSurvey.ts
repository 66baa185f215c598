import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useDatabase } from '~/hooks/useDatabase';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';

import { surveySite, type SiteSurvey } from '../api/surveySite';

export type PositionStatus =
  { type: 'pending' } | { type: 'failed' } | { type: 'found'; placeName: string | null };

/** Surveys the site from mount until unmount, while the camper answers the questions. */
export function useSiteSurvey(planId: string) {
  const services = useServices();
  const database = useDatabase();
  const { language } = useTranslation();
  const [status, setStatus] = useState<PositionStatus>({ type: 'pending' });
  const surveyRef = useRef<SiteSurvey>(null);

  const startSurvey = useEffectEvent((signal: AbortSignal) =>
    surveySite({ planId, language, database, services, signal }),
  );

  useEffect(() => {
    const controller = new AbortController();
    const survey = startSurvey(controller.signal);
    surveyRef.current = survey;
    void Promise.all([survey.coordinates, survey.placeName]).then(([coordinates, placeName]) => {
      if (controller.signal.aborted) return;
      setStatus(coordinates ? { type: 'found', placeName } : { type: 'failed' });
    });
    return () => controller.abort();
  }, []);

  function getSurvey(): SiteSurvey {
    if (!surveyRef.current) throw new Error('getSurvey was called before the component mounted');
    return surveyRef.current;
  }

  return { status, getSurvey };
}
