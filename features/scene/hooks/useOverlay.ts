import { findHousehold, type Household } from '~/features/plan';
import { formatWind, type Wind } from '~/features/weather';
import { useFormatter } from '~/hooks/useFormatter';

import type { Overlay, OverlayInput } from '../model/overlay';
import { getCaptions } from '../util/captions';
import { layOutOverlay } from '../util/overlayLayout';

export interface OverlayOptions extends Omit<OverlayInput, 'captions' | 'wind'> {
  households?: readonly Household[];
  /** False leaves out the names and numbers. Markers and notes still avoid the items. */
  showCaptions?: boolean;
  /** False leaves out every caption but a household's. */
  showNames?: boolean;
  wind?: (Wind & { isPast?: boolean }) | null;
}

/** `layOutOverlay` with text in the user's language and units. It runs on every render. */
export function useOverlay(options: OverlayOptions): Overlay {
  const { households = [], showCaptions = true, showNames = true, wind, ...input } = options;
  const formatter = useFormatter();
  const captionedItems = input.items.filter(
    ({ householdId }) => showNames || findHousehold(households, householdId),
  );
  return layOutOverlay({
    ...input,
    captions: showCaptions ? getCaptions(captionedItems, households, formatter.t) : undefined,
    wind: wind && { fromDeg: wind.fromDeg, text: formatWind(wind, formatter) },
  });
}
