import { useMemo, useState } from 'react';

import { createToolState, useEditor, useItems } from '~/features/editor';
import type { PlacedItem } from '~/features/plan';
import { getScreenBoundsAround, toPlanBounds } from '~/features/scene';
import { findWesternSun, type SunSite, type WesternSun } from '~/features/sun';
import { useTaskResult } from '~/hooks/useTaskResult';
import { getCoordinates } from '~/lib/coordinates';
import { getItemTraits } from '~/lib/items/itemTraits';

import { hasPermanentRow } from '../util/readoutRows';
import { layOutSunPath } from '../util/sunPath';
import { useSunDay } from './useSunDay';

const maxHourMarkRadiusPx = 16;
const dotRadiusPx = 1.5;
/** How much taller than one readout the notice of an empty list is, at large text. */
const emptyNoticeGainPx = 52;
const noWesternSun: readonly WesternSun[] = [];

function checkWesternSun({ site, items }: { site: SunSite; items: PlacedItem[] }) {
  return findWesternSun(site, items);
}

/** The result of the latest finished background check. Null until the first one ends. */
function useWesternSun(site: SunSite): readonly WesternSun[] | null {
  const items = useItems();
  const canCheck = getCoordinates(site) && items.some((item) => getItemTraits(item).isLivingArea);
  const { result } = useTaskResult(checkWesternSun, canCheck ? { site, items } : null);

  // A warning that disappeared during each check would resize the sheet and refit the plan.
  const [latestResult, setLatestResult] = useState<readonly WesternSun[] | null>(null);
  const currentResult = canCheck ? (result ?? latestResult) : noWesternSun;
  if (currentResult !== latestResult) setLatestResult(currentResult);
  return currentResult;
}

/** The sun's path in screen pixels, or null while none is drawn, and the western sun warnings. */
function useSunMarksState() {
  const { day, arrivalSite } = useSunDay();
  const westernSun = useWesternSun(arrivalSite);
  // The Skyline sheet has the path in its panorama.
  const area = useEditor((state) => (state.overlaySheet === 'sun' ? state.visibleArea : null));
  const viewport = useEditor((state) => (day ? state.viewport : null));
  const sunPath = useMemo(
    () => day && area && layOutSunPath(day.samples, day.site.northBearing, area),
    [day, area],
  );
  const coveredBounds = useMemo(
    () =>
      viewport && sunPath
        ? [
            ...sunPath.hourMarks.map(({ center }) =>
              getScreenBoundsAround(center, maxHourMarkRadiusPx),
            ),
            ...sunPath.dots.map(({ center }) => getScreenBoundsAround(center, dotRadiusPx)),
          ].map((bounds) => toPlanBounds(bounds, viewport))
        : undefined,
    [sunPath, viewport],
  );
  const hasReadouts = useItems().some(hasPermanentRow);
  const sheetLimitGainPx = sunPath && !hasReadouts ? emptyNoticeGainPx : 0;
  return { sunPath, output: { westernSun, coveredBounds, sheetLimitGainPx } };
}

export const [SunMarksProvider, useSunMarks] = createToolState(useSunMarksState);
