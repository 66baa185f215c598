import type { Bounds } from '~/lib/geometry/bounds';
import { lengthUnits } from '~/lib/units';

import { getScaleBarLength } from './grid';
import { getScreenBoundsAround, type Size } from './viewport';

export const markerRadiusPx = 15;
export const markerArrowLengthPx = 36;
/** The width of the band along each edge that contains a marker's disc, and the scale bar. */
export const markerBandPx = 37;
/** The distance of the north arrow and the scale bar from the edges of the scene. */
export const compassInsetPx = 10;
export const northArrowSizePx = 44;
export const scaleBarHeightPx = 24;
/** The extent of a round control from the two edges at its corner, including a gap. */
export const cornerControlExtentPx = 58;

/** In screen pixels: the north arrow, the buttons in the right corners, and the scale bar. */
export function getControlBounds({ width, height }: Size, zoom: number): Bounds[] {
  const radiusPx = northArrowSizePx / 2;
  const insetPx = compassInsetPx + radiusPx;
  const scaleBarLengthsPx = lengthUnits.map((unit) => getScaleBarLength(zoom, unit).lengthPx);
  return [
    getScreenBoundsAround({ xPx: insetPx, yPx: insetPx }, radiusPx),
    getScreenBoundsAround({ xPx: width - insetPx, yPx: insetPx }, radiusPx),
    getScreenBoundsAround({ xPx: width - insetPx, yPx: height - insetPx }, radiusPx),
    {
      minX: compassInsetPx,
      minY: height - compassInsetPx - scaleBarHeightPx,
      maxX: compassInsetPx + Math.max(...scaleBarLengthsPx),
      maxY: height - compassInsetPx,
    },
  ];
}
