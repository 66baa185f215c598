import type { PlacedItem } from '~/features/plan/model/placedItem';
import { compassInsetPx, getCompassBounds } from '~/features/scene/util/markerLayout';
import { getPixelsPerMetre, toPixels, type ScreenRect } from '~/features/scene/util/viewport';
import { expandBounds, getBounds, type Bounds } from '~/lib/geometry/bounds';
import { getFootprintPolygon } from '~/lib/geometry/footprint';
import type { Translate } from '~/lib/i18n/translator';

import { getRotateHandleStem } from './handles';
import { getActiveNotes } from './itemNotes';
import type { CanvasView } from './selectors';
import { rotateHandleRadiusPx } from './touchTolerances';

// What lies over the drawing, in screen pixels. Labels and markers keep clear of it.

const floatingButtonRadiusPx = 23;

function getButtonBounds({ width }: ScreenRect, centerY: number): Bounds {
  const center = { x: width - compassInsetPx - floatingButtonRadiusPx, y: centerY };
  return expandBounds(getBounds([center]), floatingButtonRadiusPx);
}

/** The north arrow, the scale bar, the Close button and, unless `isFitted`, the Fit button. */
export function getControlBounds(
  { visibleArea, viewport }: CanvasView,
  isFitted: boolean,
): Bounds[] {
  const insetPx = compassInsetPx + floatingButtonRadiusPx;
  return [
    ...getCompassBounds(visibleArea, viewport.zoom),
    getButtonBounds(visibleArea, insetPx),
    ...(isFitted ? [] : [getButtonBounds(visibleArea, visibleArea.height - insetPx)]),
  ];
}

/** The selected item, its rotate handle and its notes. */
export function getSelectionBounds(item: PlacedItem, view: CanvasView, t: Translate): Bounds[] {
  const { viewport } = view;
  const handleCenter = getRotateHandleStem(item, getPixelsPerMetre(viewport.zoom))?.end ?? item;
  return [
    getBounds(getFootprintPolygon(item).map((vertex) => toPixels(vertex, viewport))),
    expandBounds(getBounds([toPixels(handleCenter, viewport)]), rotateHandleRadiusPx),
    ...getActiveNotes(item, view, t).map(({ bounds }) => bounds),
  ];
}
