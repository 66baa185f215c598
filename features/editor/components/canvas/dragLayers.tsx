import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { createPlacementChecker, getSeverityByItem } from '~/features/layoutCheck';
import type { PlacedItem } from '~/features/plan';
import {
  getPixelsPerMetre,
  getPlanBounds,
  getVisibleBounds,
  GroundLayer,
  OverlayLayer,
  toScreenPoint,
  useOverlay,
  WarningBorders,
  type Note,
} from '~/features/scene';
import { useFormatter } from '~/hooks/useFormatter';
import { useTheme } from '~/hooks/useTheme';
import { expandBounds } from '~/lib/geometry/bounds';
import { getItemTraits } from '~/lib/items/itemTraits';

import { useCanvasView, useEditor, useEditorPlan, useNonDraggedItems } from '../../hooks/useEditor';
import type { DragTransform, ItemDrag } from '../../model/gesture';
import {
  getGapNotes,
  getOverlapNotes,
  getWarningNotes,
  selectionNoteMarginPx,
} from '../../util/canvasNotes';
import { findGaps } from '../../util/distances';
import { getDraftItems } from '../../util/gestures';
import { getDraggedItems } from '../../util/selectors';
import { CanvasSvg } from './CanvasSvg';
import { StandingItems } from './planLayers';
import { DashedLines, GapLines, SelectionFrame } from './selectionShapes';

/** Contains a fire's clearance ring and smoke. */
const fireMarginM = 10;

function getClearanceMargin(item: PlacedItem): number {
  return getItemTraits(item).isFire ? fireMarginM : 2 * (item.guyLineMarginM ?? 0);
}

interface DraggedItemsProps {
  transform: SharedValue<DragTransform>;
}

/** The UI thread moves and turns the drawing of `items`, the first of which is the grabbed `item`. */
function TransformedItems({
  item,
  items,
  transform,
}: DraggedItemsProps & { item: PlacedItem; items: PlacedItem[] }) {
  const { viewport, area } = useCanvasView();
  const households = useEditor((state) => state.details.households);
  const isRotating = useEditor(({ gesture }) => gesture.kind === 'rotating');
  // As on a thumbnail, only the household numbers that lie on the items are laid out. They stay
  // upright, so during a rotation only the one at the centre remains on its item.
  const input = { items: isRotating ? [item] : items, households, viewport, area };
  const { marks } = useOverlay({ ...input, isThumbnail: true });
  const scale = getPixelsPerMetre(viewport.zoom);
  const moveStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: transform.get().x * scale },
      { translateY: transform.get().y * scale },
    ],
  }));
  const turnStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${transform.get().rotationDeg}deg` }],
  }));

  const { xPx, yPx } = toScreenPoint(item, viewport);
  const bounds = getPlanBounds([], items);
  const marginM = Math.max(...items.map(getClearanceMargin));
  return (
    <Animated.View testID="canvas-dragged" style={[StyleSheet.absoluteFill, moveStyle]}>
      <Animated.View
        testID="canvas-turned"
        style={[StyleSheet.absoluteFill, { transformOrigin: [xPx, yPx, 0] }, turnStyle]}
      >
        <CanvasSvg contentBounds={expandBounds(bounds, marginM)}>
          <GroundLayer items={items} households={households} />
          {/* Smoke follows the wind, so it must not turn with its fire. */}
          <StandingItems items={items} hasSmoke={!isRotating} />
          <SelectionFrame item={item} />
        </CanvasSvg>
      </Animated.View>
      {marks.length > 0 && (
        <CanvasSvg contentBounds={bounds}>
          <OverlayLayer marks={marks} />
        </CanvasSvg>
      )}
    </Animated.View>
  );
}

/** A move or a rotation is drawn once, at its start. A resize is redrawn at each of its steps. */
export function DraggedItems({ transform }: DraggedItemsProps) {
  const items = useEditor((state) =>
    state.gesture.kind === 'resizing' ? [state.gesture.draftItem] : getDraggedItems(state),
  );
  return items[0] && <TransformedItems item={items[0]} {...{ items, transform }} />;
}

function DraftAnnotations({ gesture }: { gesture: ItemDrag }) {
  const { draftItem } = gesture;
  const formatter = useFormatter();
  const { colors } = useTheme();
  const plan = useEditorPlan();
  const others = useNonDraggedItems();
  const { viewport, area } = useCanvasView();
  const checker = useMemo(() => createPlacementChecker(plan, others), [plan, others]);

  const draftItems = getDraftItems(gesture);
  const warnings = draftItems.flatMap(checker.getWarnings);
  const severities = getSeverityByItem(warnings);
  const items = [...draftItems, ...others.filter(({ id }) => severities.has(id))];
  const isMoving = gesture.kind === 'movingItem';
  const gaps = isMoving ? findGaps(draftItem, others, plan.outline) : [];
  const alignmentLines = isMoving ? gesture.alignmentLines : [];
  const valueNote: Note = {
    text: gesture.kind === 'rotating' ? `${draftItem.rotation}°` : formatter.formatSize(draftItem),
    tone: 'primary',
    anchor: draftItem,
    marginPx: selectionNoteMarginPx,
  };
  const scale = getPixelsPerMetre(viewport.zoom);
  const notes = [
    ...(isMoving ? getGapNotes(gaps, scale, formatter) : [valueNote]),
    ...getWarningNotes(warnings, draftItem, scale, formatter),
    ...getOverlapNotes(warnings, draftItem, formatter),
  ];
  // The other items may have an icon in the static overlay, so here they only get a border.
  const draftSeverities = new Map(
    [...severities].filter(([itemId]) => draftItems.some(({ id }) => id === itemId)),
  );
  const overlay = useOverlay({
    items,
    viewport,
    area,
    severities: draftSeverities,
    notes,
    showCaptions: false,
  });

  return (
    <>
      <DashedLines testID="alignment-lines" lines={alignmentLines} color={colors.wind} />
      <GapLines gaps={gaps} />
      <WarningBorders items={items} severities={severities} />
      <OverlayLayer marks={overlay.marks} />
    </>
  );
}

function CurrentAnnotations() {
  const drag = useEditor(({ gesture }) => ('draftItem' in gesture ? gesture : null));
  return drag && <DraftAnnotations gesture={drag} />;
}

/**
 * The distances, alignment lines and warnings of the dragged items' draft positions. The `Svg` has
 * a constant size and does not render during the drag, so Android keeps its bitmap.
 */
export function DragAnnotations() {
  const bounds = useEditor(({ gesture, viewport, visibleArea }) =>
    'draftItem' in gesture ? getVisibleBounds(viewport, visibleArea) : null,
  );
  return (
    bounds && (
      <CanvasSvg testID="canvas-drag-annotations" contentBounds={bounds}>
        <CurrentAnnotations />
      </CanvasSvg>
    )
  );
}
