export {
  fitViewport,
  getPixelsPerMetre,
  getPlanBounds,
  getViewportTransform,
  getVisibleBounds,
  maxZoom,
  minZoom,
  toMetres,
  toPixels,
  type ScreenRect,
  type Size,
  type Viewport,
} from './util/viewport';
