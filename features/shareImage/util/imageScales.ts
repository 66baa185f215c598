import type { Size } from '~/features/scene/util/viewport';

/** The image is laid out in design units, so it is the same on every phone. */
export const imageWidth = 360;
/** The margin around the image's content, in design units. */
export const imagePadding = 14;

const minImageWidthPx = 1080;

export interface PixelSize {
  widthPx: number;
  heightPx: number;
}

export interface ImageScales {
  /** Layout points per design unit of the view that is captured. */
  captureScale: number;
  /** Points per design unit at which that view appears on screen. */
  previewScale: number;
  pixelSize: PixelSize;
}

/**
 * A capture only resamples the view's own pixels, so the view is laid out at least
 * `minImageWidthPx` physical pixels wide and scaled down, never up, to fit `previewSize`.
 * `aspectRatio` is the image's height over its width, and `captureScale` does not depend on it.
 */
export function getImageScales(
  aspectRatio: number,
  previewSize: Size,
  pixelRatio: number,
): ImageScales {
  const previewWidth = Math.min(previewSize.width, previewSize.height / Math.max(1, aspectRatio));
  const maxPreviewWidth = Math.min(previewSize.width, previewSize.height);
  const widthPx = Math.max(minImageWidthPx, Math.ceil(maxPreviewWidth * pixelRatio));
  return {
    captureScale: widthPx / pixelRatio / imageWidth,
    previewScale: previewWidth / imageWidth,
    pixelSize: { widthPx, heightPx: Math.round(widthPx * aspectRatio) },
  };
}
