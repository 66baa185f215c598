import { createContext, use, type ReactNode } from 'react';

import type { PlanWind } from '~/features/plan';
import { useRequiredContext } from '~/hooks/useRequiredContext';
import { useStableValue } from '~/hooks/useStableValue';
import type { Bounds } from '~/lib/geometry/bounds';

/** Values that tools compute and the editor reads. */
export interface ToolOutput {
  /** Null until the first check ends. */
  westernSun?: readonly { itemId: string; start: Date }[] | null;
  /** Replaces the plan's stored wind on the canvas and in warnings. It is not saved. */
  wind?: PlanWind;
  /** The worst forecast values of the stay. */
  peakWeather?: { windSpeedMs: number; rainMm: number };
  /** The plan bounds of what tools draw, which labels avoid. Those of all tools are combined. */
  coveredBounds?: readonly Bounds[];
  /** Added to the open sheet's `minLimitPx`, for a notice in it. Those of all tools are summed. */
  sheetLimitGainPx?: number;
}

const ToolOutputContext = createContext<ToolOutput>({});

export function useToolOutput(): ToolOutput {
  return use(ToolOutputContext);
}

function OutputProvider({ value, children }: { value: ToolOutput; children: ReactNode }) {
  const outer = useToolOutput();
  // Stable separately, because a new array lays out the labels again.
  const bounds = useStableValue([...(outer.coveredBounds ?? []), ...(value.coveredBounds ?? [])]);
  const sheetLimitGainPx = (outer.sheetLimitGainPx ?? 0) + (value.sheetLimitGainPx ?? 0);
  const output = useStableValue({ ...outer, ...value, coveredBounds: bounds, sheetLimitGainPx });
  return <ToolOutputContext value={output}>{children}</ToolOutputContext>;
}

/**
 * Calls `useValue` once for all sheets and layers of a tool. Returns a component for the tool's
 * `providers` and the hook that reads the value. The editor reads the value's `output`, which must be
 * present in every render or in none.
 */
export function createToolState<Value extends object & { output?: ToolOutput }>(
  useValue: () => Value,
) {
  const Context = createContext<Value | null>(null);

  function Provider({ children }: { children: ReactNode }) {
    const value = useValue();
    const content = <Context value={value}>{children}</Context>;
    return value.output ? <OutputProvider value={value.output}>{content}</OutputProvider> : content;
  }

  function useToolState(): Value {
    return useRequiredContext(Context, useValue.name);
  }

  return [Provider, useToolState] as const;
}
