import type { Point } from '~/lib/geometry/point';
import { clamp } from '~/lib/math';

/** A photo's scale about the screen's centre, then its offset in pixels. */
export interface PhotoZoom extends Point {
  scale: number;
}

interface ScreenSize {
  width: number;
  height: number;
}

export const fittedZoom: PhotoZoom = { scale: 1, x: 0, y: 0 };
const maxScale = 4;

/** Moves the photo by `change`, but never an edge of its frame into the screen. */
export function panPhoto({ scale, x, y }: PhotoZoom, change: Point, size: ScreenSize): PhotoZoom {
  'worklet';
  const maxX = ((scale - 1) * size.width) / 2;
  const maxY = ((scale - 1) * size.height) / 2;
  return { scale, x: clamp(x + change.x, -maxX, maxX), y: clamp(y + change.y, -maxY, maxY) };
}

/** Scales by `factor` about `focus`, in pixels from the screen's top left corner. */
export function scalePhoto(
  zoom: PhotoZoom,
  factor: number,
  focus: Point,
  size: ScreenSize,
): PhotoZoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, maxScale);
  const growth = scale / zoom.scale - 1;
  const change = {
    x: (size.width / 2 + zoom.x - focus.x) * growth,
    y: (size.height / 2 + zoom.y - focus.y) * growth,
  };
  return panPhoto({ ...zoom, scale }, change, size);
}
