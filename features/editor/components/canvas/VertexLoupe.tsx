import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';

import {
  getPixelsPerMetre,
  getSegmentPath,
  GridLayer,
  SiteLayer,
  toPixels,
  type Viewport,
} from '~/features/scene';
import { useTheme } from '~/hooks/useTheme';
import { expandBounds, getBounds } from '~/lib/geometry/bounds';
import type { Point } from '~/lib/geometry/point';

import { useEditor, useEditorFrame } from '../../hooks/useEditor';
import { getLoupeCenter, loupeRadiusPx } from '../../util/loupeLayout';
import { getLiveVertices, getOutlineEdges, isOutlineClosed } from '../../util/selectors';

const magnification = 1.5;

function Loupe({ vertex, viewport }: { vertex: Point; viewport: Viewport }) {
  const { colors } = useTheme();
  const vertices = useEditorFrame(useShallow(getLiveVertices));
  const isClosed = useEditor((state) => isOutlineClosed(state.document));
  const visibleArea = useEditor((state) => state.visibleArea);

  const center = getLoupeCenter(toPixels(vertex, viewport), visibleArea);
  const zoom = viewport.zoom * magnification;
  const pixelM = 1 / getPixelsPerMetre(zoom);
  const radiusM = loupeRadiusPx * pixelM;
  const bounds = expandBounds(getBounds([vertex]), radiusM);

  return (
    <View
      testID="vertex-loupe"
      className="absolute overflow-hidden rounded-full border-2 border-foreground bg-ground"
      style={{
        left: center.x - loupeRadiusPx,
        top: center.y - loupeRadiusPx,
        width: 2 * loupeRadiusPx,
        height: 2 * loupeRadiusPx,
      }}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`${bounds.minX} ${bounds.minY} ${2 * radiusM} ${2 * radiusM}`}
      >
        {isClosed && <SiteLayer outline={vertices} zoom={zoom} />}
        <GridLayer bounds={bounds} zoom={zoom} />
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

/** A magnified copy of the ground under the finger that drags a vertex. */
export function VertexLoupe() {
  const vertex = useEditorFrame(({ gesture }) =>
    gesture.kind === 'movingVertex' ? gesture.draftVertex : null,
  );
  const viewport = useEditor((state) => state.viewport);
  return vertex && <Loupe vertex={vertex} viewport={viewport} />;
}
