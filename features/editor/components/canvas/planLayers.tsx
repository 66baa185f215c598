import type { PlacedItem } from '~/features/plan';
import { GroundLayer, ItemsLayer, toPlanBounds } from '~/features/scene';

import { useEditor, useNonDraggedItems, useZoom } from '../../hooks/useEditor';
import { useToolOutput } from '../../hooks/useToolOutput';
import { getDrawnHouseholds, getDrawnOutline, isToolSheetOpen } from '../../util/selectors';
import { ToolSlot } from '../tools';
import { CanvasSvg, PlanSpace, useDrawnBounds } from './CanvasSvg';

export function CanvasGround() {
  const outline = useEditor(getDrawnOutline);
  const viewport = useEditor((state) => state.viewport);
  const households = useEditor(getDrawnHouseholds);
  const items = useNonDraggedItems();
  const gridBounds = toPlanBounds(useDrawnBounds(), viewport);
  return (
    <CanvasSvg testID="canvas-ground">
      <PlanSpace testID="canvas-metres">
        <GroundLayer {...{ outline, items, households, gridBounds }} zoom={viewport.zoom}>
          <ToolSlot name="OnGround" />
        </GroundLayer>
      </PlanSpace>
    </CanvasSvg>
  );
}

/** `items` other than flat ones, with their guy lines and fire clearances, in plan metres. */
export function StandingItems({ items }: { items: readonly PlacedItem[] }) {
  const { wind } = useToolOutput();
  const households = useEditor(getDrawnHouseholds);
  const clearances = useEditor(({ details }) => ({
    wind: wind ?? details.wind,
    northBearing: details.northBearing,
  }));
  return <ItemsLayer {...{ items, households, clearances }} zoom={useZoom()} />;
}

export function CanvasItems() {
  const items = useNonDraggedItems();
  return (
    <CanvasSvg testID="canvas-items">
      <PlanSpace>
        <StandingItems items={items} />
      </PlanSpace>
    </CanvasSvg>
  );
}

/** Mounted only while a tool's sheet is open, because even an empty `Svg` holds a bitmap. */
export function ToolLayer({ name }: { name: 'UnderItems' | 'OverItems' }) {
  if (!useEditor(isToolSheetOpen)) return null;
  return (
    <CanvasSvg testID={`canvas-${name}`}>
      <PlanSpace>
        <ToolSlot name={name} />
      </PlanSpace>
    </CanvasSvg>
  );
}
