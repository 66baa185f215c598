import { createContext, use, type ReactNode } from 'react';

import { layOutWindMarker, toPlanBounds } from '~/features/scene';
import { useSetting } from '~/features/settings';
import { formatWind } from '~/features/weather';
import { useTranslation } from '~/hooks/useTranslation';
import { doBoundsOverlap, type Bounds } from '~/lib/geometry/bounds';
import { getFootprintBounds } from '~/lib/geometry/footprint';

import { useEditor } from '../../hooks/useEditor';
import { useMarkerObstacles } from '../../hooks/useMarkerObstacles';
import type { EditorState } from '../../model/editorState';
import { getSelectedItem } from '../../util/selectors';
import { getPlanArea, hasWindMarker } from '../../util/viewportEdits';

function coversEditedItem(state: EditorState, pixelBounds: Bounds): boolean {
  const item = getSelectedItem(state);
  if (!item || state.overlaySheet === 'weather') return false;
  return doBoundsOverlap(toPlanBounds(pixelBounds, state.viewport), getFootprintBounds(item));
}

function useWindMarkerLayout() {
  const { t } = useTranslation();
  const windUnit = useSetting('windUnit');
  const wind = useEditor((state) => (hasWindMarker(state) ? state.wind : null));
  const northBearing = useEditor((state) => state.details.northBearing);
  const area = useEditor(getPlanArea);
  const { obstacles, controlBounds } = useMarkerObstacles(Boolean(wind)) ?? {};

  const placement = { northBearing, area, obstacles, reservedBounds: controlBounds };
  const layout =
    wind &&
    layOutWindMarker({ fromDeg: wind.fromDeg, text: formatWind(wind, windUnit, t), ...placement });
  const coveredBounds = layout ? [layout.bounds, layout.labelBounds] : [];
  const isCoveringItem = useEditor((state) =>
    coveredBounds.some((bounds) => coversEditedItem(state, bounds)),
  );
  return wind && !isCoveringItem ? { props: { wind, ...placement }, coveredBounds } : null;
}

const WindMarkerContext = createContext<ReturnType<typeof useWindMarkerLayout>>(null);

/** Finds the marker's position once, for both the marker and the labels that avoid it. */
export function WindMarkerProvider({ children }: { children: ReactNode }) {
  return <WindMarkerContext value={useWindMarkerLayout()}>{children}</WindMarkerContext>;
}

/** The `WindMarker`'s props and the screen pixels that it covers, or null while it is hidden. */
export function useWindMarker() {
  return use(WindMarkerContext);
}
