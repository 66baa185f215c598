import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { getPixelsPerMetre, getPolygonPath, getSegmentPath, toPixels } from '~/features/scene';
import { useTheme } from '~/hooks/useTheme';

import { useEditor, useZoom } from '../../hooks/useEditor';
import type { EditorState } from '../../model/editorState';
import { getLoupeCenter, loupeRadiusPx } from '../../util/loupeLayout';
import { getLiveVertices, getOutlineEdges, isOutlineClosed } from '../../util/selectors';
import { CanvasGrid } from './sceneLayers';

const magnification = 1.5;
const diameterPx = 2 * loupeRadiusPx;

function getDraftVertex({ gesture }: EditorState) {
  return gesture.kind === 'movingVertex' ? gesture.draftVertex : null;
}

/** The lens beside the finger. A move re-renders it, but not its `children`. */
function Lens({ children }: { children: ReactNode }) {
  const center = useEditor((state) => {
    const vertex = getDraftVertex(state);
    return vertex && getLoupeCenter(toPixels(vertex, state.viewport), state.visibleArea);
  });
  if (!center) return null;
  return (
    <View
      testID="vertex-loupe"
      className="absolute overflow-hidden rounded-full border-2 border-foreground bg-ground"
      style={{
        left: center.x - loupeRadiusPx,
        top: center.y - loupeRadiusPx,
        width: diameterPx,
        height: diameterPx,
      }}
    >
      {children}
    </View>
  );
}

/** The outline and the grid in pixels, with the dragged vertex at the origin. */
function MagnifiedGround() {
  const { colors } = useTheme();
  const vertex = useEditor(getDraftVertex);
  const vertices = useEditor(getLiveVertices);
  const isClosed = useEditor((state) => isOutlineClosed(state.document));
  const zoom = useZoom();
  if (!vertex) return null;

  const scale = getPixelsPerMetre(zoom * magnification);
  return (
    <G transform={[scale, 0, 0, scale, -vertex.x * scale, -vertex.y * scale]}>
      <Path
        d={
          isClosed
            ? getPolygonPath(vertices)
            : getOutlineEdges(vertices, false).map(getSegmentPath).join('')
        }
        fill={colors.site}
        stroke={colors.primary}
        strokeWidth={2.5 / scale}
        strokeLinejoin="round"
      />
      <CanvasGrid magnification={magnification} />
    </G>
  );
}

/** A magnified copy of the ground under the finger that drags a vertex. */
export function VertexLoupe() {
  const { colors } = useTheme();
  return (
    <Lens>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-loupeRadiusPx} ${-loupeRadiusPx} ${diameterPx} ${diameterPx}`}
      >
        <MagnifiedGround />
        <Circle r={5} fill={colors.primary} />
      </Svg>
    </Lens>
  );
}
