import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { PlanWind, PlanWithItems } from '~/features/plan/model/plan';
import { getSmokePolygon } from '~/features/plan/util/clearances';
import type { Caption, Note, Overlay } from '~/features/scene/model/overlay';
import { getCaptions } from '~/features/scene/util/captions';
import { cornerControlExtentPx, markerBandPx } from '~/features/scene/util/controlBounds';
import { layOutOverlay } from '~/features/scene/util/overlayLayout';
import { getSiteBounds } from '~/features/scene/util/siteFit';
import { fitViewport, maxZoom, type Size, type Viewport } from '~/features/scene/util/viewport';
import type { SolarPosition } from '~/features/sun/util/solarPosition';
import { formatWind } from '~/features/weather/util/formatWeather';
import type { Formatter } from '~/lib/formatter';
import { getDistance } from '~/lib/geometry/point';
import { getItemTraits } from '~/lib/items/itemTraits';
import { clamp } from '~/lib/math';

import { imagePadding, imageWidth } from './imageScales';
import { getMainEdges } from './mainEdges';

/** Design units per scene pixel. Below 1, labels and markers leave more of the layout visible. */
export const sceneScale = 0.85;
/** Items beyond this count get no number, since the legend could not list them. */
export const maxNumberedItemCount = 24;

const sceneWidthPx = (imageWidth - 2 * imagePadding) / sceneScale;
const sceneHeightRangePx = [280, 500] as const;
const sidePaddingPx = 26;
/** With more named items than this, numbers are easier to find than names. */
const maxNamedItemCount = 6;

export interface ImageScene {
  /** In scene pixels. */
  size: Size;
  viewport: Viewport;
  overlay: Overlay;
}

/** The scene has the proportions of the site, within limits that suit a chat. */
function fitScene({ plan, items }: PlanWithItems) {
  const bounds = getSiteBounds(plan.outline, items);
  const aspectRatio = (bounds.maxY - bounds.minY) / (bounds.maxX - bounds.minX);
  const width = sceneWidthPx - 2 * sidePaddingPx;
  const verticalPaddingPx = cornerControlExtentPx + markerBandPx;
  const height = Math.round(clamp(width * aspectRatio + verticalPaddingPx, ...sceneHeightRangePx));
  const siteRect = {
    xPx: sidePaddingPx,
    yPx: cornerControlExtentPx,
    width,
    height: height - verticalPaddingPx,
  };
  return {
    size: { width: sceneWidthPx, height },
    viewport: fitViewport(bounds, siteRect, { zoomRange: [0, maxZoom] }),
  };
}

function getNotes(
  { plan, items }: PlanWithItems,
  wind: PlanWind | null,
  formatter: Formatter,
): Note[] {
  const dimensionNotes = getMainEdges(plan.outline).map((edge): Note => ({
    text: formatter.formatLength(getDistance(edge.start, edge.end), 1),
    tone: 'siteEdge',
    anchor: edge,
  }));
  const smokeNotes = items
    .filter((item) => getItemTraits(item).isFire)
    .flatMap((firePit): Note[] => {
      const [start, ...arc] = getSmokePolygon(firePit, wind ?? undefined, plan.northBearing);
      const end = arc[Math.floor(arc.length / 2)];
      const text = formatter.t('share.image.smoke');
      return start && end ? [{ text, tone: 'card', anchor: { start, end }, isOptional: true }] : [];
    });
  return [...dimensionNotes, ...smokeNotes];
}

/** Items are numbered in this order: those that may all become numbers, then those that keep names. */
function getCaptionRank(item: PlacedItem): number {
  const { isShelter, isVehicle, isFurniture } = getItemTraits(item);
  if (isShelter || isVehicle) return 0;
  return isFurniture ? 2 : 1;
}

/**
 * Named tents, tarps and cars all show their names, or all show numbers. Furniture shows its name
 * where that fits, and never a number of its own, since the legend does not list it.
 */
export function layOutImageScene(
  subject: PlanWithItems,
  { sun, wind }: { sun: SolarPosition | undefined; wind: PlanWind | null },
  formatter: Formatter,
): ImageScene {
  const { households = [], northBearing } = subject.plan;
  const { size, viewport } = fitScene(subject);
  const items = [...subject.items].sort(
    (first, second) => getCaptionRank(first) - getCaptionRank(second),
  );
  const captions = getCaptions(items, households, formatter.t);
  const namedItems = items.filter(
    ({ id }) => captions.has(id) && !captions.get(id)?.householdColor,
  );
  const getIds = (selectedItems: PlacedItem[]) =>
    new Set<string | undefined>(selectedItems.map(({ id }) => id));
  const mainItemIds = getIds(namedItems.filter((item) => getCaptionRank(item) === 0));
  const unlistedIds = getIds(
    namedItems.filter(
      (item, index) => index >= maxNumberedItemCount || getItemTraits(item).isFurniture,
    ),
  );

  function layOut(shownCaptions: Map<string, Caption>): Overlay {
    const overlay = layOutOverlay({
      ...{ items, viewport, northBearing, sun },
      area: size,
      captions: shownCaptions,
      notes: getNotes(subject, wind, formatter),
      wind: wind ? { fromDeg: wind.fromDeg, text: formatWind(wind, formatter) } : undefined,
    });
    const marks = overlay.marks.filter(
      ({ type, itemId }) => type !== 'badge' || !unlistedIds.has(itemId),
    );
    return { ...overlay, marks };
  }

  const namedOverlay = layOut(captions);
  const labelCount = namedOverlay.marks.filter(
    ({ type, itemId }) => type === 'label' && mainItemIds.has(itemId),
  ).length;
  if (labelCount === mainItemIds.size && labelCount <= maxNamedItemCount) {
    return { size, viewport, overlay: namedOverlay };
  }
  const numberedCaptions = [...captions].map(
    ([id, caption]) => [id, mainItemIds.has(id) ? { number: caption.number } : caption] as const,
  );
  return { size, viewport, overlay: layOut(new Map(numberedCaptions)) };
}
