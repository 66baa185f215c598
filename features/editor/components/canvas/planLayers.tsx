import type { PlacedItem } from '~/features/plan';
import { GroundLayer, ItemsLayer, toPlanBounds } from '~/features/scene';

import { useEditor, useNonDraggedItems } from '../../hooks/useEditor';
import { useToolOutput } from '../../hooks/useToolOutput';
import { getDrawnHouseholds, getDrawnOutline, isToolSheetOpen } from '../../util/selectors';
import { ToolSlot } from '../tools';
import { CanvasSvg, useDrawnBounds } from './CanvasSvg';

export function CanvasGround() {
  const outline = useEditor(getDrawnOutline);
  const viewport = useEditor((state) => state.viewport);
  const households = useEditor(getDrawnHouseholds);
  const items = useNonDraggedItems();
  const gridBounds = toPlanBounds(useDrawnBounds(), viewport);
  return (
    <CanvasSvg testID="canvas-ground" planSpaceTestID="canvas-metres">
      <GroundLayer {...{ outline, items, households, gridBounds }}>
        <ToolSlot name="OnGround" />
      </GroundLayer>
    </CanvasSvg>
  );
}

/** `items` other than flat ones, with their guy lines and fire clearances, in plan metres. */
export function StandingItems({
  items,
  hasSmoke = true,
}: {
  items: readonly PlacedItem[];
  hasSmoke?: boolean;
}) {
  const { wind } = useToolOutput();
  const households = useEditor(getDrawnHouseholds);
  const clearances = useEditor(({ details }) => ({
    wind: hasSmoke ? (wind ?? details.wind) : null,
    northBearing: details.northBearing,
  }));
  return <ItemsLayer {...{ items, households, clearances }} />;
}

export function CanvasItems() {
  const items = useNonDraggedItems();
  return (
    <CanvasSvg testID="canvas-items">
      <StandingItems items={items} />
    </CanvasSvg>
  );
}

/** Mounted only while a tool's sheet is open, because even an empty `Svg` holds a bitmap. */
export function ToolLayer({ name }: { name: 'UnderItems' | 'OverItems' }) {
  if (!useEditor(isToolSheetOpen)) return null;
  return (
    <CanvasSvg testID={`canvas-${name}`}>
      <ToolSlot name={name} />
    </CanvasSvg>
  );
}
