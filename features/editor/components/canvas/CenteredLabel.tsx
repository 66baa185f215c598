import { memo } from 'react';

import { getLabelBounds, SceneLabel } from '~/features/scene';
import type { Point } from '~/lib/geometry/point';

interface CenteredLabelProps extends Point {
  text: string;
  color: string;
  backgroundColor: string;
}

/** A label about `x` and `y`, in pixels. Its props are primitives, so a drag skips unchanged ones. */
export const CenteredLabel = memo(function CenteredLabel({
  x,
  y,
  ...labelProps
}: CenteredLabelProps) {
  return <SceneLabel bounds={getLabelBounds(labelProps.text, { x, y })} {...labelProps} />;
});
