import { createContext, use, useMemo, type ReactNode } from 'react';

import type { PlanWind } from '~/features/plan';
import type { Bounds } from '~/lib/geometry/bounds';

/** Values that tools compute and the editor reads. */
export interface ToolOutput {
  /** Null until the first check ends. */
  westernSun?: readonly { itemId: string; start: Date }[] | null;
  /** Replaces the plan's stored wind on the canvas and in warnings. It is not saved. */
  wind?: PlanWind;
  /** The worst forecast values of the stay. */
  peakWeather?: { windSpeedMs: number; rainMm: number };
  /** The screen bounds of what tools draw, which labels avoid. Those of all tools are combined. */
  coveredBounds?: readonly Bounds[];
  /** Added to the open sheet's `minLimitPx`, for text that another tool shows in it. */
  sheetLimitGainPx?: number;
}

const ToolOutputContext = createContext<ToolOutput>({});

export function useToolOutput(): ToolOutput {
  return use(ToolOutputContext);
}

/** Render it in a tool's `Provider` to add `value`, which should be memoized, to the output. */
export function ToolOutputProvider({
  value,
  children,
}: {
  value: ToolOutput;
  children: ReactNode;
}) {
  const outer = useToolOutput();
  // Memoized separately, because a new array lays out the labels again.
  const coveredBounds = useMemo(
    () => [...(outer.coveredBounds ?? []), ...(value.coveredBounds ?? [])],
    [outer.coveredBounds, value.coveredBounds],
  );
  const output = useMemo(
    () => ({ ...outer, ...value, coveredBounds }),
    [outer, value, coveredBounds],
  );
  return <ToolOutputContext value={output}>{children}</ToolOutputContext>;
}
