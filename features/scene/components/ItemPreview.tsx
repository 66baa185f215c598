import { G } from 'react-native-svg';

import { getCenteredBounds } from '~/lib/geometry/bounds';

import { getDrawingSize, type DrawableItem } from '../util/itemDrawing';
import { ItemShape } from './ItemShape';
import { SceneSvg } from './SceneSvg';

/** The footprint's size as a fraction of `sizePx`. The remainder is a margin for strokes. */
const fillFraction = 0.92;

interface ItemPreviewProps {
  template: DrawableItem;
  sizePx: number;
}

/** One item, unrotated and fitted in a square. Decorative. */
export function ItemPreview({ template, sizePx }: ItemPreviewProps) {
  const { width, height } = getDrawingSize(template);
  return (
    <SceneSvg bounds={getCenteredBounds(sizePx, sizePx)}>
      <G transform={`scale(${(sizePx * fillFraction) / Math.max(width, height)})`}>
        <ItemShape item={{ ...template, x: 0, y: 0, rotation: 0 }} />
      </G>
    </SceneSvg>
  );
}
