import { Circle, Path } from 'react-native-svg';

import { getDraftOutlineError, getOutlineError } from '~/features/plan';
import {
  CenteredLabel,
  getPixelsPerMetre,
  getPolygonPath,
  getSegmentPath,
  toPixels,
} from '~/features/scene';
import { useFormatter } from '~/hooks/useFormatter';
import { useTheme } from '~/hooks/useTheme';

import { useEditor } from '../../hooks/useEditor';
import { getEdgeLengthLabels } from '../../util/handles';
import { getLiveVertices, getOutlineEdges, isOutlineClosed } from '../../util/selectors';
import { targetRadiusPx } from '../../util/touchTolerances';
import { DashedLines } from './selectionShapes';

const vertexRadiusPx = 8;

/** Outside Outline mode, an outline that cannot be closed stays visible as a dashed line. */
export function UnfinishedOutline() {
  const { colors } = useTheme();
  const vertices = useEditor((state) => state.document.draftVertices);
  return <DashedLines lines={getOutlineEdges(vertices, false)} color={colors.siteEdge} />;
}

/** The outline's edges, lengths and vertices in Outline mode, in screen pixels. */
export function OutlineHandles() {
  const { colors } = useTheme();
  const { formatLength } = useFormatter();
  const vertices = useEditor(getLiveVertices);
  const isClosed = useEditor((state) => isOutlineClosed(state.document));
  const viewport = useEditor((state) => state.viewport);
  const activeIndex = useEditor(({ gesture, selectedVertexIndex }) =>
    gesture.kind === 'movingVertex' ? gesture.index : selectedVertexIndex,
  );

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
          text={formatLength(lengthM, 1)}
          tone="card"
          {...toPixels(point, viewport)}
        />
      ))}
      {points.map(({ x, y }, index) => {
        const isActive = index === activeIndex;
        return (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={isActive ? vertexRadiusPx + 2 : vertexRadiusPx}
            fill={isActive ? color : colors.card}
            stroke={isActive ? colors.card : color}
            strokeWidth={3}
          />
        );
      })}
    </>
  );
}
