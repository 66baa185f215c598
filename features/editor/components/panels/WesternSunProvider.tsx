import { createContext, use, useMemo, useState, type ReactNode } from 'react';

import { findWesternSun, type WesternSun } from '~/features/sun';
import { useTaskResult } from '~/hooks/useTaskResult';
import { getCoordinates } from '~/lib/coordinates';

import { useItems } from '../../hooks/useEditor';
import { useSunSite } from '../sun/useSunSite';

const WesternSunContext = createContext<readonly WesternSun[] | null>(null);
const noWesternSun: readonly WesternSun[] = [];

/** Runs the layout's only slow check in the background, once for every panel. */
export function WesternSunProvider({ children }: { children: ReactNode }) {
  const site = useSunSite();
  const items = useItems();
  const createTask = useMemo(() => {
    const canCheck = getCoordinates(site) && items.some(({ kind }) => kind === 'zone');
    return canCheck ? () => findWesternSun(site, items) : null;
  }, [site, items]);
  const { result } = useTaskResult(createTask);

  // A warning that disappeared during each check would resize the sheet and refit the plan.
  const [latestResult, setLatestResult] = useState<readonly WesternSun[] | null>(null);
  const currentResult = createTask ? (result ?? latestResult) : noWesternSun;
  if (currentResult !== latestResult) setLatestResult(currentResult);

  return <WesternSunContext value={currentResult}>{children}</WesternSunContext>;
}

/** The result of the latest finished check. Null until the first one ends. */
export function useWesternSun(): readonly WesternSun[] | null {
  return use(WesternSunContext);
}
