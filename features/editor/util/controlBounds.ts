import { getCompassBounds } from '~/features/scene/util/markerLayout';
import { compassInsetPx } from '~/features/scene/util/markerTrack';
import type { ScreenRect } from '~/features/scene/util/viewport';
import { getBoundsAround, type Bounds } from '~/lib/geometry/bounds';

import type { CanvasView } from './selectors';

// The controls over the drawing, in screen pixels. Labels, notes and markers keep clear of them.

const floatingButtonRadiusPx = 23;

function getButtonBounds({ width }: ScreenRect, centerY: number): Bounds {
  const center = { x: width - compassInsetPx - floatingButtonRadiusPx, y: centerY };
  return getBoundsAround(center, floatingButtonRadiusPx);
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
