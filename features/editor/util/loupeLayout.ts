import type { ScreenPoint, Size } from '~/features/scene/util/viewport';
import { clamp } from '~/lib/math';

export const loupeRadiusPx = 44;
/** Between the centres of the vertex and the loupe: more than a fingertip and the grab offset. */
const loupeDistancePx = 96;
/** Keeps the loupe below the north arrow. */
const minCenterYPx = 62 + loupeRadiusPx;

/** Above the dragged vertex, or beside it when `size` has no space above. */
export function getLoupeCenter({ xPx, yPx }: ScreenPoint, size: Size): ScreenPoint {
  if (yPx - loupeDistancePx >= minCenterYPx) {
    return {
      xPx: clamp(xPx, loupeRadiusPx, size.width - loupeRadiusPx),
      yPx: Math.min(yPx - loupeDistancePx, size.height - loupeRadiusPx),
    };
  }
  const direction = xPx < size.width / 2 ? 1 : -1;
  return { xPx: xPx + direction * loupeDistancePx, yPx: Math.max(yPx, minCenterYPx) };
}
