import { Circle, G, Path, Rect } from 'react-native-svg';

import type { PlacedItem } from '~/features/plan';
import { getDotPath, getSegmentPath, PixelSpace, usePixelSize } from '~/features/scene';
import { useTheme } from '~/hooks/useTheme';
import { getCornerPoint } from '~/lib/geometry/footprint';
import type { Point } from '~/lib/geometry/point';
import type { Segment } from '~/lib/geometry/segment';

import { getSelectionFrame, type Handles } from '../../util/handles';
import { resizeHandleRadiusPx, rotateHandleRadiusPx } from '../../util/touchTolerances';

// In pixels about the centre of the disc.
const rotateGlyphPath = 'M6 0A6 6 0 1 1 4.2 -4.3L6 -2.5M6 -6V-2.5H2.5';
const lockGlyphPath = 'M-5 -1H5V6H-5ZM-3 -1V-3.5A3 3 0 0 1 3 -3.5V-1';

function GlyphDisc({ center, path, testID }: { center: Point; path: string; testID?: string }) {
  const { colors } = useTheme();
  return (
    <PixelSpace center={center} strokeLinecap="round" strokeLinejoin="round">
      <Circle
        testID={testID}
        r={rotateHandleRadiusPx}
        fill={colors.card}
        stroke={colors.primary}
        strokeWidth={2}
      />
      <Path d={path} fill="none" stroke={colors.primary} strokeWidth={1.8} />
    </PixelSpace>
  );
}

export function SelectionFrame({ item }: { item: PlacedItem }) {
  const { colors } = useTheme();
  const pixelM = usePixelSize();
  const { x, y, width, length, rotation } = getSelectionFrame(item, 1 / pixelM);
  return (
    <Rect
      // iOS keeps a node's dashes when `strokeDasharray` is removed, so the node is replaced.
      key={item.locked ? 'dashed' : 'solid'}
      testID="selection-frame"
      {...{ x: x - width / 2, y: y - length / 2, width, height: length }}
      rx={4 * pixelM}
      transform={`rotate(${rotation} ${x} ${y})`}
      fill="none"
      stroke={colors.primary}
      strokeWidth={2 * pixelM}
      strokeDasharray={item.locked ? [5 * pixelM, 4 * pixelM] : undefined}
    />
  );
}

export function ItemHandles({ item, handles }: { item: PlacedItem; handles: Handles }) {
  const { colors } = useTheme();
  const pixelM = usePixelSize();
  const { resizeHandles, rotateStem } = handles;
  return (
    <>
      <SelectionFrame item={item} />
      <G fill={colors.card} stroke={colors.primary} strokeWidth={2 * pixelM}>
        {rotateStem && <Path d={getSegmentPath(rotateStem)} />}
        {resizeHandles.map(({ point }, index) => (
          <Circle key={index} cx={point.x} cy={point.y} r={resizeHandleRadiusPx * pixelM} />
        ))}
      </G>
      {rotateStem && (
        <GlyphDisc center={rotateStem.end} path={rotateGlyphPath} testID="rotate-handle" />
      )}
      {item.locked && (
        <GlyphDisc center={getCornerPoint(item, { x: 1, y: -1 })} path={lockGlyphPath} />
      )}
    </>
  );
}

export function GapLines({ gaps }: { gaps: readonly Segment[] }) {
  const { colors } = useTheme();
  const pixelM = usePixelSize();
  if (gaps.length === 0) return null;
  const radiusM = 1.75 * pixelM;
  const paths = gaps.map(
    (gap) => getSegmentPath(gap) + getDotPath(gap.start, radiusM) + getDotPath(gap.end, radiusM),
  );
  return (
    <Path
      d={paths.join('')}
      fill={colors.primary}
      stroke={colors.primary}
      strokeWidth={1.5 * pixelM}
    />
  );
}

interface DashedLinesProps {
  lines: readonly Segment[];
  color: string;
  testID?: string;
}

export function DashedLines({ lines, color, testID }: DashedLinesProps) {
  const pixelM = usePixelSize();
  if (lines.length === 0) return null;
  return (
    <Path
      testID={testID}
      d={lines.map(getSegmentPath).join('')}
      stroke={color}
      strokeWidth={1.5 * pixelM}
      strokeDasharray={[5 * pixelM, 4 * pixelM]}
    />
  );
}
