import { memo } from 'react';
import { Circle, Path } from 'react-native-svg';

import { getDraftOutlineError, getOutlineError } from '~/features/plan';
import { getPixelsPerMetre, getPolygonPath, getSegmentPath, toPixels } from '~/features/scene';
import { useTheme } from '~/hooks/useTheme';
import type { Point } from '~/lib/geometry/point';

import { useEditor } from '../../hooks/useEditor';
import { formatEdgeLength, getEdgeLengthLabels } from '../../util/handles';
import {
  getLiveVertices,
  getOutlineEdges,
  isEditingOutline,
  isOutlineClosed,
} from '../../util/selectors';
import { targetRadiusPx } from '../../util/touchTolerances';
import { CenteredLabel } from './CenteredLabel';

const vertexRadiusPx = 8;

/** Takes primitive props, so a drag re-renders only its own vertex. */
const VertexHandle = memo(function VertexHandle({
  x,
  y,
  color,
  isActive,
}: Point & { color: string; isActive: boolean }) {
  const { colors } = useTheme();
  return (
    <Circle
      cx={x}
      cy={y}
      r={isActive ? vertexRadiusPx + 2 : vertexRadiusPx}
      fill={isActive ? color : colors.card}
      stroke={isActive ? colors.card : color}
      strokeWidth={3}
    />
  );
});

/** The outline's edges, lengths and vertices in Outline mode, in screen pixels. */
export function OutlineHandles() {
  const { colors } = useTheme();
  const vertices = useEditor((state) => (isEditingOutline(state) ? getLiveVertices(state) : null));
  const isClosed = useEditor((state) => isOutlineClosed(state.document));
  const viewport = useEditor((state) => state.viewport);
  const activeIndex = useEditor(({ gesture, selectedVertexIndex }) =>
    gesture.kind === 'movingVertex' ? gesture.index : selectedVertexIndex,
  );

  if (!vertices) return null;

  const points = vertices.map((vertex) => toPixels(vertex, viewport));
  const [firstPoint] = points;
  if (!firstPoint) return null;

  const outlineError = getOutlineError(vertices);
  const isValid = (isClosed ? outlineError : getDraftOutlineError(vertices)) === null;
  const color = isValid ? colors.primary : colors.destructive;
  const labels = getEdgeLengthLabels(
    getOutlineEdges(vertices, isClosed),
    getPixelsPerMetre(viewport.zoom),
  );

  return (
    <>
      {!isClosed && outlineError === null && (
        // Shows what a tap on the first vertex would enclose.
        <>
          <Path
            d={getPolygonPath(points)}
            fill={colors.site}
            fillOpacity={0.55}
            stroke={color}
            strokeWidth={1.5}
            strokeDasharray={[5, 5]}
          />
          <Circle
            cx={firstPoint.x}
            cy={firstPoint.y}
            r={targetRadiusPx - 4}
            fill={color}
            fillOpacity={0.22}
          />
        </>
      )}
      {points.length > 1 && (
        <Path
          d={getOutlineEdges(points, isClosed).map(getSegmentPath).join('')}
          stroke={color}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      )}
      {labels.map(({ index, point, lengthM }) => (
        <CenteredLabel
          key={index}
          text={formatEdgeLength(lengthM)}
          color={colors.foreground}
          backgroundColor={colors.card}
          {...toPixels(point, viewport)}
        />
      ))}
      {points.map((point, index) => (
        <VertexHandle key={index} color={color} isActive={index === activeIndex} {...point} />
      ))}
    </>
  );
}
