import { memo } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { getSegmentPath, toPixels } from '~/features/scene';
import { useTheme } from '~/hooks/useTheme';
import { useTranslation } from '~/hooks/useTranslation';
import { getBoundsCenter } from '~/lib/geometry/bounds';
import { scalePoint, subtractPoints, type Point } from '~/lib/geometry/point';
import { roundTo } from '~/lib/math';

import { useCenteredActiveItem, useEditor } from '../../hooks/useEditor';
import {
  getResizeHandles,
  getRotateHandleStem,
  getSelectionFrame,
  type LockableFootprint,
} from '../../util/handles';
import { getDraggedNotes, getSelectedNotes } from '../../util/itemNotes';
import {
  getActiveItem,
  getCanvasView,
  type CanvasView,
  getDraggedItemId,
  getScale,
  isEditingOutline,
} from '../../util/selectors';
import { rotateHandleRadiusPx } from '../../util/touchTolerances';
import { CenteredLabel } from './CenteredLabel';

// In pixels about the centre of the disc.
const rotateGlyphPath = 'M6 0A6 6 0 1 1 4.2 -4.3L6 -2.5M6 -6V-2.5H2.5';
const lockGlyphPath = 'M-5 -1H5V6H-5ZM-3 -1V-3.5A3 3 0 0 1 3 -3.5V-1';

function GlyphDisc({ center, path }: { center: Point; path: string }) {
  const { colors } = useTheme();
  return (
    <G
      transform={`translate(${center.x} ${center.y})`}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle
        r={rotateHandleRadiusPx}
        fill={colors.primary}
        stroke={colors.card}
        strokeWidth={1.5}
      />
      <Path d={path} fill="none" stroke={colors.onPrimary} strokeWidth={1.6} />
    </G>
  );
}

/** Takes no position or rotation, so moving or turning the item does not render it again. */
const UprightFrame = memo(function UprightFrame(
  size: Omit<LockableFootprint, 'x' | 'y' | 'rotation'>,
) {
  const { colors } = useTheme();
  const scale = useEditor(getScale);
  const item = { ...size, x: 0, y: 0, rotation: 0 };
  const frame = getSelectionFrame(item, scale);
  const [widthPx, lengthPx] = [frame.width * scale, frame.length * scale];
  const stem = getRotateHandleStem(item, scale);
  const stemPx = stem && { start: scalePoint(stem.start, scale), end: scalePoint(stem.end, scale) };

  return (
    <>
      <G fill="none" stroke={colors.primary} strokeWidth={2}>
        <Rect
          // iOS keeps a node's dashes when `strokeDasharray` is removed, so the node is replaced.
          key={item.locked ? 'dashed' : 'solid'}
          x={-widthPx / 2}
          y={-lengthPx / 2}
          width={widthPx}
          height={lengthPx}
          rx={3}
          strokeDasharray={item.locked ? [5, 4] : undefined}
        />
        {stemPx && <Path d={getSegmentPath(stemPx)} />}
        {getResizeHandles(item, scale).map(({ point }, index) => {
          const { x, y } = scalePoint(point, scale);
          return <Circle key={index} cx={x} cy={y} r={6} fill={colors.card} />;
        })}
      </G>
      {stemPx && <GlyphDisc center={stemPx.end} path={rotateGlyphPath} />}
    </>
  );
});

/** The frame and handles of the active item, in pixels about its centre. */
function SelectionFrame() {
  const item = useCenteredActiveItem();
  if (!item) return null;

  const { shape, width, length, locked } = item;
  return (
    <>
      <G transform={`rotate(${item.rotation})`}>
        <UprightFrame {...{ shape, width, length, locked }} />
      </G>
      {locked && <GlyphDisc center={item} path={lockGlyphPath} />}
    </>
  );
}

/** Separate from its parent, whose hooks a frame of a drag need not run. */
function FrameHandles(props: { view: CanvasView; isDragged: boolean; isRotating: boolean }) {
  const { view, isDragged, isRotating } = props;
  const { colors } = useTheme();
  const { t } = useTranslation();
  const item = useEditor(getActiveItem);
  if (!item) return null;

  const center = toPixels(item, view.viewport);
  const notes = isDragged
    ? getDraggedNotes(item, view, t, isRotating)
    : getSelectedNotes(item, view, t);
  return (
    <G transform={[1, 0, 0, 1, center.x, center.y]}>
      <SelectionFrame />
      {notes.map(({ text, tone, bounds }) => {
        // Relative to the item's centre, which a move usually leaves unchanged.
        const { x, y } = subtractPoints(getBoundsCenter(bounds), center);
        return (
          <CenteredLabel
            key={tone}
            text={text}
            color={colors.card}
            backgroundColor={colors[tone]}
            x={roundTo(x, 1)}
            y={roundTo(y, 1)}
          />
        );
      })}
    </G>
  );
}

/** The frame, handles and notes of the selected or dragged item, in screen pixels. */
export function ItemHandles() {
  const isOutlineMode = useEditor(isEditingOutline);
  const isDragged = useEditor((state) => getDraggedItemId(state) !== undefined);
  const isRotating = useEditor((state) => state.gesture.kind === 'rotating');
  const view = useEditor(getCanvasView);
  return isOutlineMode ? null : (
    <FrameHandles view={view} isDragged={isDragged} isRotating={isRotating} />
  );
}
