import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { createPlacementChecker, getSeverityByItem } from '~/features/layoutCheck';
import type { PlacedItem } from '~/features/plan';
import {
  getPixelsPerMetre,
  getPlanBounds,
  GroundLayer,
  OverlayLayer,
  useOverlay,
  WarningBorders,
  type Note,
} from '~/features/scene';
import { useFormatter } from '~/hooks/useFormatter';
import { useTheme } from '~/hooks/useTheme';
import { expandBounds, uniteBounds } from '~/lib/geometry/bounds';
import type { Point } from '~/lib/geometry/point';
import { getItemTraits } from '~/lib/items/itemTraits';

import { useEditor, useEditorPlan, useNonDraggedItems } from '../../hooks/useEditor';
import type { ItemDrag } from '../../model/gesture';
import { getAlignmentLines } from '../../util/alignment';
import { getGapNotes, getWarningNotes, selectionNoteMarginPx } from '../../util/canvasNotes';
import { findGaps } from '../../util/distances';
import { getDraftItems } from '../../util/gestures';
import { getDraggedItems, getScale } from '../../util/selectors';
import { CanvasSvg } from './CanvasSvg';
import { StandingItems } from './planLayers';
import { DashedLines, GapLines, SelectionFrame } from './selectionShapes';

/** Contains a fire's clearance ring and smoke. */
const fireMarginM = 10;

/** The first of `items` is the one that was grabbed. */
function DraggedItemsSvg({ items }: { items: PlacedItem[] }) {
  const viewport = useEditor((state) => state.viewport);
  const households = useEditor((state) => state.details.households);
  const marginM = Math.max(
    ...items.map((item) =>
      getItemTraits(item).isFire ? fireMarginM : 2 * (item.guyLineMarginM ?? 0),
    ),
  );
  const bounds = expandBounds(getPlanBounds([], items), marginM);
  const area = useEditor((state) => state.visibleArea);
  // As on a thumbnail, only the household numbers that lie on the items are laid out.
  const overlay = useOverlay({ items, households, viewport, area, isThumbnail: true });
  return (
    <CanvasSvg contentBounds={bounds}>
      <GroundLayer items={items} households={households} />
      <StandingItems items={items} />
      <OverlayLayer marks={overlay.marks} />
      {items[0] && <SelectionFrame item={items[0]} />}
    </CanvasSvg>
  );
}

/** Drawn once at the drag's start. The UI thread translates it by `offset`, in plan metres. */
function MovedItems({ offset }: { offset: SharedValue<Point> }) {
  const items = useEditor(getDraggedItems);
  const scale = useEditor(getScale);
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x * scale }, { translateY: offset.get().y * scale }],
  }));
  return (
    <Animated.View testID="canvas-dragged" style={[StyleSheet.absoluteFill, style]}>
      <DraggedItemsSvg items={items} />
    </Animated.View>
  );
}

export function DraggedItems({ offset }: { offset: SharedValue<Point> }) {
  const isMoving = useEditor(({ gesture }) => gesture.kind === 'movingItem');
  // A rotation or a resize changes in steps, each of which redraws the small `Svg`.
  const steppedGesture = useEditor(({ gesture }) =>
    gesture.kind === 'rotating' || gesture.kind === 'resizing' ? gesture : null,
  );
  if (isMoving) return <MovedItems offset={offset} />;
  return steppedGesture && <DraggedItemsSvg items={getDraftItems(steppedGesture)} />;
}

function DraftAnnotations({ gesture }: { gesture: ItemDrag }) {
  const { draftItem } = gesture;
  const formatter = useFormatter();
  const { colors } = useTheme();
  const plan = useEditorPlan();
  const others = useNonDraggedItems();
  const viewport = useEditor((state) => state.viewport);
  const area = useEditor((state) => state.visibleArea);
  const checker = useMemo(() => createPlacementChecker(plan, others), [plan, others]);

  const draftItems = getDraftItems(gesture);
  const warnings = draftItems.flatMap(checker.getWarnings);
  const severities = getSeverityByItem(warnings);
  const items = [...draftItems, ...others.filter(({ id }) => severities.has(id))];
  const isMoving = gesture.kind === 'movingItem';
  const gaps = isMoving ? findGaps(draftItem, others, plan.outline) : [];
  const alignmentLines = isMoving ? getAlignmentLines(gesture.item, draftItem, gesture.guides) : [];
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
  ];
  const overlay = useOverlay({ items, viewport, area, severities, notes, showCaptions: false });

  const lineEnds = [...gaps, ...alignmentLines].flatMap(({ start, end }) => [start, end]);
  const bounds = overlay.marks
    .map((mark) => mark.bounds)
    .reduce(uniteBounds, getPlanBounds(lineEnds, items));
  return (
    <CanvasSvg testID="canvas-drag-annotations" contentBounds={bounds}>
      <DashedLines testID="alignment-lines" lines={alignmentLines} color={colors.wind} />
      <GapLines gaps={gaps} />
      <WarningBorders items={items} severities={severities} />
      <OverlayLayer marks={overlay.marks} />
    </CanvasSvg>
  );
}

/** The distances, alignment lines and warnings of the dragged items' draft positions. */
export function DragAnnotations() {
  const drag = useEditor(({ gesture }) => ('draftItem' in gesture ? gesture : null));
  return drag && <DraftAnnotations gesture={drag} />;
}
