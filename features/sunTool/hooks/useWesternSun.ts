import { useMemo, useState } from 'react';

import { useItems } from '~/features/editor';
import { findWesternSun, type WesternSun } from '~/features/sun';
import { useTaskResult } from '~/hooks/useTaskResult';
import { getCoordinates } from '~/lib/coordinates';
import { getItemTraits } from '~/lib/items/itemTraits';

import { useSunSite } from './useSunSite';

const noWesternSun: readonly WesternSun[] = [];

/** The result of the latest finished background check. Null until the first one ends. */
export function useWesternSun(): readonly WesternSun[] | null {
  const site = useSunSite();
  const items = useItems();
  const createTask = useMemo(() => {
    const canCheck = getCoordinates(site) && items.some((item) => getItemTraits(item).isLivingArea);
    return canCheck ? () => findWesternSun(site, items) : null;
  }, [site, items]);
  const { result } = useTaskResult(createTask);

  // A warning that disappeared during each check would resize the sheet and refit the plan.
  const [latestResult, setLatestResult] = useState<readonly WesternSun[] | null>(null);
  const currentResult = createTask ? (result ?? latestResult) : noWesternSun;
  if (currentResult !== latestResult) setLatestResult(currentResult);

  return currentResult;
}
