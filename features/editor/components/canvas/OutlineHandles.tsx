import { Circle, Path } from 'react-native-svg';

import { getDraftOutlineError, getOutlineError } from '~/features/plan';
import { getPolygonPath, getSegmentPath, Label, PixelSpace, usePixelSize } from '~/features/scene';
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

/** The outline's edges, lengths and vertices in Outline mode. */
export function OutlineHandles() {
  const { colors } = useTheme();
  const { formatLength } = useFormatter();
  const vertices = useEditor(getLiveVertices);
  const isClosed = useEditor((state) => isOutlineClosed(state.document));
  const pixelM = usePixelSize();
  const activeIndex = useEditor(({ gesture, selectedVertexIndex }) =>
    gesture.kind === 'movingVertex' ? gesture.index : selectedVertexIndex,
  );

  const [firstVertex] = vertices;
  if (!firstVertex) return null;

  const outlineError = getOutlineError(vertices);
  const isValid = (isClosed ? outlineError : getDraftOutlineError(vertices)) === null;
  const color = isValid ? colors.primary : colors.destructive;
  const edges = getOutlineEdges(vertices, isClosed);

  return (
    <>
      {!isClosed && outlineError === null && (
        // Shows what a tap on the first vertex would enclose.
        <>
          <Path
            d={getPolygonPath(vertices)}
            fill={colors.site}
            fillOpacity={0.55}
            stroke={color}
            strokeWidth={1.5 * pixelM}
            strokeDasharray={[5 * pixelM, 5 * pixelM]}
          />
          <Circle
            cx={firstVertex.x}
            cy={firstVertex.y}
            r={(targetRadiusPx - 4) * pixelM}
            fill={color}
            fillOpacity={0.22}
          />
        </>
      )}
      {edges.length > 0 && (
        <Path
          d={edges.map(getSegmentPath).join('')}
          stroke={color}
          strokeWidth={2.5 * pixelM}
          strokeLinecap="round"
        />
      )}
      {getEdgeLengthLabels(edges, 1 / pixelM).map(({ index, point, lengthM }) => (
        <PixelSpace key={index} center={point}>
          <Label text={formatLength(lengthM, 1)} tone="card" />
        </PixelSpace>
      ))}
      {vertices.map(({ x, y }, index) => {
        const isActive = index === activeIndex;
        return (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={(isActive ? vertexRadiusPx + 2 : vertexRadiusPx) * pixelM}
            fill={isActive ? color : colors.card}
            stroke={isActive ? colors.card : color}
            strokeWidth={3 * pixelM}
          />
        );
      })}
    </>
  );
}
