import { createToolState, useCanvasView, useEditor, useItems } from '~/features/editor';
import type { PlacedItem } from '~/features/plan';
import { getPixelSize, useOverlay, type Note } from '~/features/scene';
import {
  computeBandedShadeMap,
  computeExposure,
  formatSunMinutes,
  getSunMinutesAt,
  getSunSamples,
  getTotalMinutes,
  type BandedShadeMap,
  type ShadeMapInput,
} from '~/features/sun';
import { useTaskResult } from '~/hooks/useTaskResult';
import { useTranslation } from '~/hooks/useTranslation';
import { getCoordinates } from '~/lib/coordinates';
import { getBoundsAround } from '~/lib/geometry/bounds';
import { getDistanceToFootprint } from '~/lib/geometry/footprint';
import type { Point } from '~/lib/geometry/point';
import { isPointInPolygon } from '~/lib/geometry/polygon';
import { getItemTraits } from '~/lib/items/itemTraits';
import { shadeMapColors } from '~/lib/theme/tokens';

import { useSunDay } from './useSunDay';

export const pinRadiusPx = 6;

type MapInput = Omit<ShadeMapInput, 'items'> & { items: PlacedItem[] };

/** The sun at the latest tap. */
interface SunReading {
  point: Point;
  /** The tent or car at `point`, whose own hours are read in place of the ground's. */
  item?: PlacedItem;
  /** Null for the ground outside the outline. */
  sunMinutes: number | null;
}

function computeMap(input: ShadeMapInput) {
  return computeBandedShadeMap(input, shadeMapColors.length);
}

function* computeItemSun({ site, dayPeriod, items, item }: MapInput & { item: PlacedItem }) {
  const sunSamples = getSunSamples(site, dayPeriod);
  const [exposure] = yield* computeExposure(sunSamples, site.northBearing, items, [item]);
  return { item, sunMinutes: getTotalMinutes(exposure?.sunIntervals ?? []) };
}

/** Null until there is both a map and a tap, and while an item's hours are being computed. */
function useSunReading(input: MapInput, shadeMap: BandedShadeMap | null): SunReading | null {
  const point = useEditor((state) => (shadeMap ? state.tappedPoint : null));
  const item = input.items.find(
    (other) =>
      point &&
      getItemTraits(other).shadePlaneShare > 0 &&
      getDistanceToFootprint(point, other) === 0,
  );
  const { result: itemSun } = useTaskResult(computeItemSun, item ? { ...input, item } : null);

  if (!shadeMap || !point) return null;
  if (item) return itemSun?.item === item ? { point, ...itemSun } : null;
  const isInSite = isPointInPolygon(point, input.outline);
  return { point, sunMinutes: isInSite ? getSunMinutesAt(shadeMap, point) : null };
}

/** The pin and the label of `reading`, or null while it has no value. */
function useReadingPin(reading: SunReading | null, items: readonly PlacedItem[]) {
  const { t } = useTranslation();
  const view = useCanvasView();
  const note: Note | null =
    reading && reading.sunMinutes !== null
      ? {
          text: formatSunMinutes(reading.sunMinutes, t),
          tone: 'foreground',
          anchor: reading.point,
          marginPx: pinRadiusPx + 4,
        }
      : null;
  const content = note ? { items, notes: [note] } : { items: [] };
  const { marks } = useOverlay({ ...view, ...content, showCaptions: false });
  if (!reading || !note) return null;

  const pinBounds = getBoundsAround(reading.point, pinRadiusPx * getPixelSize(view.viewport.zoom));
  return {
    center: reading.point,
    marks,
    coveredBounds: [pinBounds, ...marks.map(({ bounds }) => bounds)],
  };
}

/** Computes the map while its sheet is open. */
function useShadeMapState() {
  const { site, dayPeriod } = useSunDay();
  const items = useItems();
  const outline = useEditor((state) => state.document.outline);
  const isOpen = useEditor((state) => state.overlaySheet === 'shadeMap');
  const input = { site, outline, items, dayPeriod };
  const canCompute = isOpen && outline.length > 0 && getCoordinates(site);

  const { result: shadeMap, progress } = useTaskResult(computeMap, canCompute ? input : null);
  const reading = useSunReading(input, shadeMap);
  const pin = useReadingPin(reading, items);
  return { shadeMap, progress, reading, pin, output: { coveredBounds: pin?.coveredBounds } };
}

export const [ShadeMapProvider, useShadeMap] = createToolState(useShadeMapState);
