import { useMemo, useState } from 'react';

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
import type { Point } from '~/lib/geometry/point';

import { useSearch, useSearchPlan } from './useSearch';

/** `time` is the one time that the plan stores for its sun. */
export type AimPeriod = DayPeriod | 'time';

export type Aim = ReturnType<typeof useAim>;

/** `target` is an item's id or a tapped point. Without one, the first of the targets is chosen. */
function findTarget(tarp: PlacedItem, items: PlacedItem[], target?: string | Point) {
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

/** Aims the tarp that was selected when the caller mounted. A preview clears the selection. */
export function useAim() {
  const plan = useSearchPlan();
  const items = useItems();
  const [tarpId] = useState(useEditor((state) => state.selectedItemId));
  const [period, setPeriod] = useState<AimPeriod>('afternoon');
  const [chosenTarget, setTarget] = useState<string | Point>();
  const sunOffsetMinutes = useEditor((state) =>
    period === 'time' ? state.details.sunOffsetMinutes : undefined,
  );
  const tarp = items.find(({ id }) => id === tarpId);
  const blocker = findBlocker(plan, tarp);
  const target = useMemo(
    () => tarp && findTarget(tarp, items, chosenTarget),
    [tarp, items, chosenTarget],
  );
  const sunSamples = useMemo(() => {
    if (period !== 'time') return getSunSamples(plan, period);
    const sun = getPlanSun({ ...plan, sunOffsetMinutes });
    return sun ? [sun] : [];
  }, [plan, period, sunOffsetMinutes]);

  const input = tarp && target && !blocker ? { plan, items, tarp, target, sunSamples } : null;
  const { result, progress } = useSearch(aimTarp, input);
  const drawnSun = findDrawnSun(sunSamples, result?.ok ? result.aim : null);
  return { tarp, target, setTarget, period, setPeriod, blocker, result, progress, drawnSun };
}
