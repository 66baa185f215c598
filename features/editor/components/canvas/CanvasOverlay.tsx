import { useMemo } from 'react';

import {
  checkLayout,
  getSeverityByItem,
  layoutRules,
  type LayoutWarning,
} from '~/features/layoutCheck';
import { getPixelsPerMetre, OverlayLayer, useOverlay, WarningBorders } from '~/features/scene';
import { useFormatter } from '~/hooks/useFormatter';

import { useCanvasView, useEditor, useEditorPlan, useNonDraggedItems } from '../../hooks/useEditor';
import { useToolOutput } from '../../hooks/useToolOutput';
import { getGapNotes, getWarningNotes } from '../../util/canvasNotes';
import { findGaps } from '../../util/distances';
import { getHandleBounds, getHandles, isTargetSized } from '../../util/handles';
import {
  getDraggedItems,
  getDrawnHouseholds,
  getDrawnItems,
  getSelectedItem,
  isEditingOutline,
  isToolSheetOpen,
} from '../../util/selectors';
import { ToolSlot } from '../tools';
import { CanvasSvg } from './CanvasSvg';
import { OutlineHandles, UnfinishedOutline } from './OutlineHandles';
import { GapLines, ItemHandles } from './selectionShapes';

/** Above a tool's sheet, names would cover a plan that is fitted into a shorter area. */
const minNamedAreaHeightPx = 170;

/** A caution that no move can resolve, such as strong wind, is left to Check layout. */
function isDrawnOnCanvas({ type }: LayoutWarning): boolean {
  return layoutRules[type].isPlacement || layoutRules[type].severity === 'danger';
}

/** Names and warnings, and the selection's distances and handles. No frame of a drag changes them. */
function ItemOverlay() {
  const formatter = useFormatter();
  const plan = useEditorPlan();
  const items = useEditor(getDrawnItems);
  const households = useEditor(getDrawnHouseholds);
  const nonDraggedItems = useNonDraggedItems();
  const draggedItems = useEditor(getDraggedItems);
  const { viewport, area } = useCanvasView();
  const selectedItem = useEditor((state) =>
    draggedItems.length > 0 ? undefined : getSelectedItem(state),
  );
  const hasToolSheet = useEditor(isToolSheetOpen);
  const { coveredBounds = [], peakWeather: peak } = useToolOutput();

  const warnings = useMemo(
    () => checkLayout(plan, nonDraggedItems, { peak }).filter(isDrawnOnCanvas),
    [plan, nonDraggedItems, peak],
  );
  // At rest, the labels would hide an item that is small on screen.
  const gaps =
    selectedItem && !hasToolSheet && isTargetSized(selectedItem, viewport)
      ? findGaps(selectedItem, items, plan.outline)
      : [];
  // Above a tool's sheet the plan is small, so only the border and the icon mark an outside item.
  const notedWarnings = warnings.filter(({ type }) => !hasToolSheet || type !== 'outsideSite');
  const handles = selectedItem && getHandles(selectedItem, { items, viewport, visibleArea: area });
  const scale = getPixelsPerMetre(viewport.zoom);
  // At rest, a distance that has no free position is omitted with its line.
  const gapNotes = getGapNotes(gaps, scale, formatter).map((note) => ({
    ...note,
    isOptional: true,
  }));
  const severities = getSeverityByItem(warnings);
  const overlay = useOverlay({
    items,
    viewport,
    area,
    households,
    showNames: !hasToolSheet || area.height >= minNamedAreaHeightPx,
    severities,
    notes: [...gapNotes, ...getWarningNotes(notedWarnings, selectedItem, scale, formatter)],
    reservedBounds: [...coveredBounds, ...(handles ? getHandleBounds(handles, scale) : [])],
  });
  // The marks of dragged items keep their space, so that no other mark moves when a drag starts.
  const marks = overlay.marks.filter(({ itemId }) => !draggedItems.some(({ id }) => id === itemId));
  const labelledGaps = gaps.filter((_, index) =>
    marks.some((mark) => mark.type === 'label' && mark.note === gapNotes[index]),
  );

  return (
    <>
      <GapLines gaps={labelledGaps} />
      <WarningBorders items={nonDraggedItems} severities={severities} />
      <OverlayLayer marks={marks} />
      {selectedItem && handles && <ItemHandles item={selectedItem} handles={handles} />}
    </>
  );
}

export function CanvasOverlay() {
  return (
    <CanvasSvg testID="canvas-overlay">
      {useEditor(isEditingOutline) ? (
        <OutlineHandles />
      ) : (
        <>
          <UnfinishedOutline />
          <ItemOverlay />
        </>
      )}
      <ToolSlot name="OverLabels" />
    </CanvasSvg>
  );
}
