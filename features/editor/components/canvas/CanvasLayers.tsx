import { ToolSlot } from '../tools';
import { CanvasLabels } from './CanvasLabels';
import { DraggedItem, DraggedItemOverlays } from './draggedItemLayers';
import { ItemHandles } from './ItemHandles';
import { OutlineHandles } from './OutlineHandles';
import {
  CanvasClearances,
  CanvasGrid,
  CanvasItems,
  CanvasSite,
  CanvasWarnings,
  CanvasZones,
} from './sceneLayers';
import { ScreenSpace } from './ScreenSpace';
import { UnfinishedOutline } from './UnfinishedOutline';

/** The drawing in plan metres, bottom to top. Each layer selects only what it draws. */
export function CanvasLayers() {
  return (
    <>
      <ToolSlot name="UnderGround" />
      <CanvasSite />
      <ToolSlot name="OnGround" />
      <CanvasGrid />
      <UnfinishedOutline />
      <CanvasZones />
      <DraggedItem isZone />
      <ToolSlot name="UnderItems" />
      <CanvasClearances />
      <CanvasItems />
      <DraggedItem />
      <ToolSlot name="OverItems" />
      <CanvasWarnings />
      <DraggedItemOverlays />

      <CanvasLabels />
      <ScreenSpace testID="canvas-handles">
        <OutlineHandles />
        <ItemHandles />
        <ToolSlot name="ScreenLayer" />
      </ScreenSpace>
    </>
  );
}
