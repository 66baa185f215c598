import { createContext, useMemo, useState, type ReactNode } from 'react';

import { useEditor, useItems } from '~/features/editor';
import type { PlacedItem } from '~/features/plan';
import {
  aimTarp,
  findBlocker,
  getAimTargets,
  getTargetAt,
  type TarpAim,
} from '~/features/suggestion';
import { getPlanSun, getSunSamples, type DayPeriod, type SunSample } from '~/features/sun';
import { useRequiredContext } from '~/hooks/useRequiredContext';
import type { Point } from '~/lib/geometry/point';

import { useSearch, useSearchPlan } from '../../hooks/useSearch';

/** `time` is the one time that the plan stores for its sun. */
export type AimPeriod = DayPeriod | 'time';

interface AimChoice {
  /** The item that was selected when the sheet opened. A preview clears the selection. */
  tarpId: string | null;
  period: AimPeriod;
  /** An item's id or a tapped point. Without one, the first of the targets. */
  target?: string | Point;
}

function useAimChoice() {
  const isOpen = useEditor((state) => state.overlaySheet === 'aim');
  const selectedId = useEditor((state) => (isOpen ? state.selectedItemId : null));
  const [choice, setChoice] = useState<AimChoice | null>(null);
  if (isOpen !== (choice !== null))
    setChoice(isOpen ? { tarpId: selectedId, period: 'afternoon' } : null);
  const changeChoice = (changes: Partial<AimChoice>) =>
    setChoice((current) => current && { ...current, ...changes });
  return [choice, changeChoice] as const;
}

function findTarget(tarp: PlacedItem, items: PlacedItem[], target: AimChoice['target']) {
  if (typeof target === 'object') return getTargetAt(target, items);
  const targets = getAimTargets(tarp, items);
  return targets.find(({ id }) => id === target) ?? targets[0];
}

/** The sample in the middle of the longest shade, or else of the period. */
function findDrawnSun(sunSamples: SunSample[], aim: TarpAim | null): SunSample | undefined {
  const run = aim?.shade.longestRun;
  const samples = sunSamples.filter(({ time }) => !run || (time >= run.start && time < run.end));
  return samples[Math.floor(samples.length / 2)];
}

function useAimState() {
  const plan = useSearchPlan();
  const items = useItems();
  const [choice, changeChoice] = useAimChoice();
  const period = choice?.period;
  const sunOffsetMinutes = useEditor((state) =>
    period === 'time' ? state.details.sunOffsetMinutes : undefined,
  );
  const tarp = items.find(({ id }) => id === choice?.tarpId);
  const blocker = choice && findBlocker(plan, tarp);
  const chosenTarget = choice?.target;
  const target = useMemo(
    () => tarp && findTarget(tarp, items, chosenTarget),
    [tarp, items, chosenTarget],
  );
  const sunSamples = useMemo(() => {
    if (!period) return [];
    if (period !== 'time') return getSunSamples(plan, period);
    const sun = getPlanSun({ ...plan, sunOffsetMinutes });
    return sun ? [sun] : [];
  }, [plan, period, sunOffsetMinutes]);

  const { result, progress } = useSearch(
    useMemo(
      () =>
        tarp && target && !blocker
          ? () => aimTarp({ plan, items, tarp, target, sunSamples })
          : null,
      [plan, items, tarp, target, sunSamples, blocker],
    ),
  );
  const drawnSun = findDrawnSun(sunSamples, result?.ok ? result.aim : null);
  return { tarp, target, period, changeChoice, blocker, result, progress, drawnSun };
}

const AimContext = createContext<ReturnType<typeof useAimState> | null>(null);

/** Searches while its sheet is open, once for both the sheet and the canvas. */
export function AimProvider({ children }: { children: ReactNode }) {
  return <AimContext value={useAimState()}>{children}</AimContext>;
}

export function useAim() {
  return useRequiredContext(AimContext, 'AimContext');
}
