import { createContext, useMemo, useState, type ReactNode } from 'react';

import { useEditor, useItems } from '~/features/editor';
import {
  computeBandedShadeMap,
  getSunMinutesAt,
  type BandedShadeMap,
  type DayPeriod,
} from '~/features/sun';
import { useRequiredContext } from '~/hooks/useRequiredContext';
import { useTaskResult, type TaskState } from '~/hooks/useTaskResult';
import { getCoordinates } from '~/lib/coordinates';
import type { Point } from '~/lib/geometry/point';
import { isPointInPolygon } from '~/lib/geometry/polygon';
import { shadeMapColors } from '~/lib/theme/tokens';

import { useSunSite } from '../hooks/useSunSite';

const ShadeMapContext = createContext<TaskState<BandedShadeMap> | null>(null);
const DayPeriodContext = createContext<[DayPeriod, (dayPeriod: DayPeriod) => void] | null>(null);

/** Computes the map while its sheet is open, once for both the sheet and the canvas. */
export function ShadeMapProvider({ children }: { children: ReactNode }) {
  const site = useSunSite();
  const items = useItems();
  const { outline } = useEditor((state) => state.document);
  const dayPeriodState = useState<DayPeriod>('afternoon');
  const [dayPeriod] = dayPeriodState;
  const isOpen = useEditor((state) => state.overlaySheet === 'shadeMap');

  const createTask = useMemo(() => {
    if (!isOpen || outline.length === 0 || !getCoordinates(site)) return null;
    return () => computeBandedShadeMap({ site, outline, items, dayPeriod }, shadeMapColors.length);
  }, [isOpen, site, outline, items, dayPeriod]);

  const shadeMap = useTaskResult(createTask);

  return (
    <DayPeriodContext value={dayPeriodState}>
      <ShadeMapContext value={shadeMap}>{children}</ShadeMapContext>
    </DayPeriodContext>
  );
}

/** The period that the shade map and the best-spot search describe, and its setter. */
export function useDayPeriod() {
  return useRequiredContext(DayPeriodContext, 'DayPeriodContext');
}

export function useShadeMap(): TaskState<BandedShadeMap> {
  return useRequiredContext(ShadeMapContext, 'ShadeMapContext');
}

/** The map's value at the latest tap. `sunMinutes` is null outside the outline. */
export function useSunReading(): { point: Point; sunMinutes: number | null } | null {
  const { result: shadeMap } = useShadeMap();
  const point = useEditor((state) => state.tappedPoint);
  const outline = useEditor((state) => state.document.outline);
  if (!shadeMap || !point) return null;
  return {
    point,
    sunMinutes: isPointInPolygon(point, outline) ? getSunMinutesAt(shadeMap, point) : null,
  };
}
