import { createContext, use, useMemo, useState, type ReactNode } from 'react';

import { useEditor, useItems } from '~/features/editor';
import type { PlacedItem } from '~/features/plan';
import {
  computeBandedShadeMap,
  computeExposure,
  getSunMinutesAt,
  getSunSamples,
  getTotalMinutes,
  type BandedShadeMap,
  type DayPeriod,
  type SunSite,
} from '~/features/sun';
import { useRequiredContext } from '~/hooks/useRequiredContext';
import { useTaskResult, type TaskState } from '~/hooks/useTaskResult';
import { getCoordinates } from '~/lib/coordinates';
import { getDistanceToFootprint } from '~/lib/geometry/footprint';
import type { Point } from '~/lib/geometry/point';
import { isPointInPolygon } from '~/lib/geometry/polygon';
import { getItemTraits } from '~/lib/items/itemTraits';
import { shadeMapColors } from '~/lib/theme/tokens';

import { useSunDay } from './SunDayProvider';

/** The sun at the latest tap. */
interface SunReading {
  point: Point;
  /** The tent or car at `point`, whose own hours are read in place of the ground's. */
  item?: PlacedItem;
  /** Null for the ground outside the outline. */
  sunMinutes: number | null;
}

const ShadeMapContext = createContext<TaskState<BandedShadeMap> | null>(null);
const SunReadingContext = createContext<SunReading | null>(null);
const DayPeriodContext = createContext<[DayPeriod, (dayPeriod: DayPeriod) => void] | null>(null);

function* readItemSun(
  site: SunSite,
  dayPeriod: DayPeriod,
  items: readonly PlacedItem[],
  item: PlacedItem,
) {
  const exposures = yield* computeExposure(
    getSunSamples(site, dayPeriod),
    site.northBearing,
    items,
    [item],
  );
  return {
    item,
    sunMinutes: getTotalMinutes(exposures.flatMap(({ sunIntervals }) => sunIntervals)),
  };
}

/** Null until there is both a map and a tap, and while an item's hours are being computed. */
function useComputedReading(
  shadeMap: BandedShadeMap | null,
  dayPeriod: DayPeriod,
): SunReading | null {
  const { site } = useSunDay();
  const items = useItems();
  const outline = useEditor((state) => state.document.outline);
  const point = useEditor((state) => (shadeMap ? state.tappedPoint : null));
  const item = useMemo(
    () =>
      point
        ? items.find(
            (other) =>
              getItemTraits(other).shadePlaneShare > 0 &&
              getDistanceToFootprint(point, other) === 0,
          )
        : undefined,
    [items, point],
  );
  const { result: itemSun } = useTaskResult(
    useMemo(
      () => (item ? () => readItemSun(site, dayPeriod, items, item) : null),
      [site, dayPeriod, items, item],
    ),
  );

  if (!shadeMap || !point) return null;
  if (item) return itemSun?.item === item ? { point, ...itemSun } : null;
  return {
    point,
    sunMinutes: isPointInPolygon(point, outline) ? getSunMinutesAt(shadeMap, point) : null,
  };
}

/** Computes the map while its sheet is open, once for both the sheet and the canvas. */
export function ShadeMapProvider({ children }: { children: ReactNode }) {
  const { site } = useSunDay();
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
  const reading = useComputedReading(shadeMap.result, dayPeriod);

  return (
    <DayPeriodContext value={dayPeriodState}>
      <ShadeMapContext value={shadeMap}>
        <SunReadingContext value={reading}>{children}</SunReadingContext>
      </ShadeMapContext>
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

export function useSunReading(): SunReading | null {
  return use(SunReadingContext);
}
