import { Circle, G, Path, Rect } from 'react-native-svg';

import type { PlacedItem } from '~/features/plan';
import { getPixelsPerMetre, getSegmentPath, toPixels, type Viewport } from '~/features/scene';
import { useTheme } from '~/hooks/useTheme';
import { getCornerPoint } from '~/lib/geometry/footprint';
import type { Point } from '~/lib/geometry/point';
import type { Segment } from '~/lib/geometry/segment';

import { useEditor } from '../../hooks/useEditor';
import { getSelectionFrame, type Handles } from '../../util/handles';
import { resizeHandleRadiusPx, rotateHandleRadiusPx } from '../../util/touchTolerances';

// Each component takes plan metres and draws in screen pixels.

// In pixels about the centre of the disc.
const rotateGlyphPath = 'M6 0A6 6 0 1 1 4.2 -4.3L6 -2.5M6 -6V-2.5H2.5';
const lockGlyphPath = 'M-5 -1H5V6H-5ZM-3 -1V-3.5A3 3 0 0 1 3 -3.5V-1';

function GlyphDisc({ center, path, testID }: { center: Point; path: string; testID?: string }) {
  const { colors } = useTheme();
  return (
    <G
      transform={`translate(${center.x} ${center.y})`}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle
        testID={testID}
        r={rotateHandleRadiusPx}
        fill={colors.primary}
        stroke={colors.card}
        strokeWidth={1.5}
      />
      <Path d={path} fill="none" stroke={colors.onPrimary} strokeWidth={1.6} />
    </G>
  );
}

function getScreenPath(segments: readonly Segment[], viewport: Viewport): string {
  return segments
    .map(({ start, end }) =>
      getSegmentPath({ start: toPixels(start, viewport), end: toPixels(end, viewport) }),
    )
    .join('');
}

export function SelectionFrame({ item }: { item: PlacedItem }) {
  const { colors } = useTheme();
  const viewport = useEditor((state) => state.viewport);
  const scale = getPixelsPerMetre(viewport.zoom);
  const frame = getSelectionFrame(item, scale);
  const { x, y } = toPixels(item, viewport);
  const [width, height] = [frame.width * scale, frame.length * scale];
  return (
    <Rect
      // iOS keeps a node's dashes when `strokeDasharray` is removed, so the node is replaced.
      key={item.locked ? 'dashed' : 'solid'}
      testID="selection-frame"
      {...{ x: x - width / 2, y: y - height / 2, width, height }}
      rx={4}
      transform={`rotate(${item.rotation} ${x} ${y})`}
      fill="none"
      stroke={colors.primary}
      strokeWidth={2}
      strokeDasharray={item.locked ? [5, 4] : undefined}
    />
  );
}

export function ItemHandles({ item, handles }: { item: PlacedItem; handles: Handles }) {
  const { colors } = useTheme();
  const viewport = useEditor((state) => state.viewport);
  const { resizeHandles, rotateStem } = handles;
  const lockPoint = getCornerPoint(item, { x: 1, y: -1 });
  return (
    <>
      <SelectionFrame item={item} />
      <G fill={colors.card} stroke={colors.primary} strokeWidth={2}>
        {rotateStem && <Path d={getScreenPath([rotateStem], viewport)} />}
        {resizeHandles.map(({ point }, index) => {
          const { x, y } = toPixels(point, viewport);
          return <Circle key={index} cx={x} cy={y} r={resizeHandleRadiusPx} />;
        })}
      </G>
      {rotateStem && (
        <GlyphDisc
          center={toPixels(rotateStem.end, viewport)}
          path={rotateGlyphPath}
          testID="rotate-handle"
        />
      )}
      {item.locked && <GlyphDisc center={toPixels(lockPoint, viewport)} path={lockGlyphPath} />}
    </>
  );
}

export function GapLines({ gaps }: { gaps: readonly Segment[] }) {
  const { colors } = useTheme();
  const viewport = useEditor((state) => state.viewport);
  if (gaps.length === 0) return null;
  // A round cap draws a zero-length segment as a dot.
  const dots = gaps.flatMap(({ start, end }) => [
    { start, end: start },
    { start: end, end },
  ]);
  return (
    <G stroke={colors.primary} strokeLinecap="round">
      <Path d={getScreenPath(gaps, viewport)} strokeWidth={1.5} />
      <Path d={getScreenPath(dots, viewport)} strokeWidth={5} />
    </G>
  );
}

export function DashedLines({
  lines,
  color,
  testID,
}: {
  lines: readonly Segment[];
  color: string;
  testID?: string;
}) {
  const viewport = useEditor((state) => state.viewport);
  if (lines.length === 0) return null;
  return (
    <Path
      testID={testID}
      d={getScreenPath(lines, viewport)}
      stroke={color}
      strokeWidth={1.5}
      strokeDasharray={[5, 4]}
    />
  );
}
