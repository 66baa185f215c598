import { createContext, useMemo, type ReactNode } from 'react';

import { computeBandedShadeMap, getSunMinutesAt, type BandedShadeMap } from '~/features/sun';
import { useRequiredContext } from '~/hooks/useRequiredContext';
import { useTaskResult, type TaskState } from '~/hooks/useTaskResult';
import { getCoordinates } from '~/lib/coordinates';
import type { Point } from '~/lib/geometry/point';
import { isPointInPolygon } from '~/lib/geometry/polygon';
import { shadeMapColors } from '~/lib/theme/tokens';

import { useEditor, useItems } from '../../hooks/useEditor';
import { useSunSite } from './useSunSite';

const ShadeMapContext = createContext<TaskState<BandedShadeMap> | null>(null);

/** Computes the map while its sheet is open, once for both the sheet and the canvas. */
export function ShadeMapProvider({ children }: { children: ReactNode }) {
  const site = useSunSite();
  const items = useItems();
  const { outline } = useEditor((state) => state.document);
  const dayPeriod = useEditor((state) => state.dayPeriod);
  const isOpen = useEditor((state) => state.overlaySheet === 'shadeMap');

  const createTask = useMemo(() => {
    if (!isOpen || outline.length === 0 || !getCoordinates(site)) return null;
    return () => computeBandedShadeMap({ site, outline, items, dayPeriod }, shadeMapColors.length);
  }, [isOpen, site, outline, items, dayPeriod]);

  return <ShadeMapContext value={useTaskResult(createTask)}>{children}</ShadeMapContext>;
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
