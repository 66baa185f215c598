import type { ScreenRect } from '~/features/scene/util/viewport';
import type { Point } from '~/lib/geometry/point';
import { clamp } from '~/lib/math';

import { topControlsHeightPx } from './viewportEdits';

export const loupeRadiusPx = 44;
/** Between the centres of the vertex and the loupe: more than a fingertip and the grab offset. */
const loupeDistancePx = 96;

/** Above the dragged vertex, or beside it when there is no room above. In screen pixels. */
export function getLoupeCenter(vertex: Point, area: ScreenRect): Point {
  const minY = topControlsHeightPx + loupeRadiusPx;
  if (vertex.y - loupeDistancePx >= minY) {
    return {
      x: clamp(vertex.x, loupeRadiusPx, area.width - loupeRadiusPx),
      y: Math.min(vertex.y - loupeDistancePx, area.height - loupeRadiusPx),
    };
  }
  const direction = vertex.x < area.width / 2 ? 1 : -1;
  return { x: vertex.x + direction * loupeDistancePx, y: Math.max(vertex.y, minY) };
}
