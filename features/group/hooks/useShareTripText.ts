import type { PlanWithItems } from '~/features/plan';
import { usePlanWeather } from '~/features/weather';
import { useFormatter } from '~/hooks/useFormatter';
import { useShareText } from '~/hooks/useShareText';

import { seedGroupGear } from '../util/groupGear';
import { formatTripText } from '../util/tripText';

/** `shareTrip` opens the share sheet with the trip as text. The forecast is the cached one. */
export function useShareTripText(source: PlanWithItems) {
  const formatter = useFormatter();
  const { stay, cache } = usePlanWeather(source.plan);
  const { shareText, isSharing } = useShareText();

  function shareTrip() {
    const forecast = cache && { stay, fetchedAt: cache.fetchedAt };
    shareText(formatTripText(seedGroupGear(source, formatter.t), forecast, formatter));
  }

  return { shareTrip, isSharing };
}
