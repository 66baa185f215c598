import { CanvasLabels } from './CanvasLabels';
import { ItemHandles } from './ItemHandles';
import { OutlineHandles } from './OutlineHandles';
import {
  CanvasClearances,
  CanvasGrid,
  CanvasItems,
  CanvasSite,
  CanvasWarnings,
  CanvasZones,
  DraggedItem,
  DraggedItemOverlays,
} from './sceneLayers';
import { ScreenSpace } from './ScreenSpace';

/** The drawing in plan metres, bottom to top. Each layer selects only what it draws. */
export function CanvasLayers() {
  return (
    <>
      <CanvasSite />
      {/* shade map */}
      <CanvasGrid />
      <CanvasZones />
      <DraggedItem isZone />
      {/* ground shadows */}
      <CanvasClearances />
      <CanvasItems />
      <DraggedItem />
      {/* shade on items */}
      <CanvasWarnings />
      <DraggedItemOverlays />
      <CanvasLabels />
      {/* best-spot previews */}
      <ScreenSpace testID="canvas-handles">
        <OutlineHandles />
        <ItemHandles />
      </ScreenSpace>
    </>
  );
}
