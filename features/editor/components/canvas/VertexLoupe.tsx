import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import {
  fitViewport,
  getPixelSize,
  getSegmentPath,
  GroundLayer,
  PlanSpace,
  toScreenPoint,
} from '~/features/scene';
import { useTheme } from '~/hooks/useTheme';
import { getBoundsAround } from '~/lib/geometry/bounds';

import { useEditor } from '../../hooks/useEditor';
import { getLoupeCenter, loupeRadiusPx } from '../../util/loupeLayout';
import { getLiveVertices, getOutlineEdges, isOutlineClosed } from '../../util/selectors';
import { ToolSlot } from '../tools';

const magnification = 1.5;
const size = { width: 2 * loupeRadiusPx, height: 2 * loupeRadiusPx };

/** A magnified copy of the outline and the grid around the dragged vertex. */
export function VertexLoupe() {
  const { colors } = useTheme();
  const state = useEditor((state) => (state.gesture.kind === 'movingVertex' ? state : null));
  if (state?.gesture.kind !== 'movingVertex') return null;

  const vertex = state.gesture.draftVertex;
  const vertices = getLiveVertices(state);
  const isClosed = isOutlineClosed(state.document);
  const { xPx, yPx } = getLoupeCenter(toScreenPoint(vertex, state.viewport), state.visibleArea);
  const pixelM = getPixelSize(state.viewport.zoom * magnification);
  const bounds = getBoundsAround(vertex, loupeRadiusPx * pixelM);
  return (
    <View
      testID="vertex-loupe"
      className="absolute overflow-hidden rounded-full border-2 border-foreground bg-ground"
      style={{ left: xPx - loupeRadiusPx, top: yPx - loupeRadiusPx, ...size }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${size.width} ${size.height}`}>
        <PlanSpace viewport={fitViewport(bounds, size)}>
          <GroundLayer outline={isClosed ? vertices : []} items={[]} gridBounds={bounds}>
            <ToolSlot name="OnGround" />
          </GroundLayer>
          <Path
            d={getOutlineEdges(vertices, isClosed).map(getSegmentPath).join('')}
            stroke={colors.primary}
            strokeWidth={2.5 * pixelM}
          />
          <Circle cx={vertex.x} cy={vertex.y} r={5 * pixelM} fill={colors.primary} />
        </PlanSpace>
      </Svg>
    </View>
  );
}
