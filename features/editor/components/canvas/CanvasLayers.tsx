import { CanvasPreviewRanks, CanvasPreviews } from '../suggestion/previewLayers';
import { CanvasShadeMap, CanvasSunReading } from '../sun/shadeMapLayers';
import { CanvasShadows } from '../sun/sunLayers';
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
      <CanvasSite />
      <CanvasShadeMap />
      <CanvasGrid />
      <UnfinishedOutline />
      <CanvasZones />
      <DraggedItem isZone />
      <CanvasShadows>
        <CanvasClearances />
        <CanvasItems />
        <DraggedItem />
      </CanvasShadows>
      <CanvasWarnings />
      <DraggedItemOverlays />
      <CanvasPreviews />
      <CanvasLabels />
      <ScreenSpace testID="canvas-handles">
        <OutlineHandles />
        <ItemHandles />
        <CanvasSunReading />
        <CanvasPreviewRanks />
      </ScreenSpace>
    </>
  );
}
