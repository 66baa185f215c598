import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { getPixelsPerMetre, getSegmentPath, GroundLayer } from '~/features/scene';
import { useTheme } from '~/hooks/useTheme';
import { getBoundsAround } from '~/lib/geometry/bounds';

import { useEditor } from '../../hooks/useEditor';
import { getLoupeCenter, loupeRadiusPx } from '../../util/loupeLayout';
import { toScreenPoint } from '../../util/panZoom';
import { getLiveVertices, getOutlineEdges, isOutlineClosed } from '../../util/selectors';
import { ToolSlot } from '../tools';

const magnification = 1.5;
const diameterPx = 2 * loupeRadiusPx;

/** A magnified copy of the outline and the grid around the dragged vertex. */
export function VertexLoupe() {
  const { colors } = useTheme();
  const state = useEditor((state) => (state.gesture.kind === 'movingVertex' ? state : null));
  if (state?.gesture.kind !== 'movingVertex') return null;

  const vertex = state.gesture.draftVertex;
  const vertices = getLiveVertices(state);
  const isClosed = isOutlineClosed(state.document);
  const { xPx, yPx } = getLoupeCenter(toScreenPoint(vertex, state.viewport), state.visibleArea);
  const zoom = state.viewport.zoom * magnification;
  const pixelM = 1 / getPixelsPerMetre(zoom);
  const bounds = getBoundsAround(vertex, loupeRadiusPx * pixelM);
  return (
    <View
      testID="vertex-loupe"
      className="absolute overflow-hidden rounded-full border-2 border-foreground bg-ground"
      style={{
        left: xPx - loupeRadiusPx,
        top: yPx - loupeRadiusPx,
        width: diameterPx,
        height: diameterPx,
      }}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`${bounds.minX} ${bounds.minY} ${diameterPx * pixelM} ${diameterPx * pixelM}`}
      >
        <GroundLayer outline={isClosed ? vertices : []} items={[]} gridBounds={bounds} zoom={zoom}>
          <ToolSlot name="OnGround" />
        </GroundLayer>
        <Path
          d={getOutlineEdges(vertices, isClosed).map(getSegmentPath).join('')}
          stroke={colors.primary}
          strokeWidth={2.5 * pixelM}
        />
        <Circle cx={vertex.x} cy={vertex.y} r={5 * pixelM} fill={colors.primary} />
      </Svg>
    </View>
  );
}
