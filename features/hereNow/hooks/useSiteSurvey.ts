import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { planRecordType } from '~/features/plan';
import { useDatabase } from '~/hooks/useDatabase';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';

import { surveySite, type SiteSurvey } from '../api/surveySite';

export type PositionStatus =
  { type: 'pending' } | { type: 'failed' } | { type: 'found'; placeName: string | null };

/** Surveys the site while the camper answers the questions. Unmounting without a stored plan cancels. */
export function useSiteSurvey(planId: string) {
  const services = useServices();
  const database = useDatabase();
  const { language } = useTranslation();
  const [status, setStatus] = useState<PositionStatus>({ type: 'pending' });
  const surveyRef = useRef<SiteSurvey>(null);

  const startSurvey = useEffectEvent(() => {
    const survey = surveySite({ planId, language, database, services });
    let isMounted = true;
    surveyRef.current = survey;
    void Promise.all([survey.coordinates, survey.placeName]).then(([coordinates, placeName]) => {
      if (isMounted) setStatus(coordinates ? { type: 'found', placeName } : { type: 'failed' });
    });
    return () => {
      isMounted = false;
      if (!database.getCollection(planRecordType).get(planId)) survey.cancel();
    };
  });
  useEffect(() => startSurvey(), []);

  function getSurvey(): SiteSurvey {
    if (!surveyRef.current) throw new Error('getSurvey was called before the component mounted');
    return surveyRef.current;
  }

  return { status, getSurvey };
}
