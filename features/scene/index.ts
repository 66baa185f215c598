export {
  fitViewport,
  getPixelSize,
  getPixelsPerMetre,
  getPlanBounds,
  getRectBounds,
  getScreenBoundsAround,
  getScreenDistance,
  getVisibleBounds,
  toPlanBounds,
  toPlanPoint,
  toScreenBounds,
  toScreenPoint,
  type ScreenPoint,
  type Size,
  type Viewport,
} from './util/viewport';
export { GroundLayer, ItemsLayer, SceneStack } from './components/SceneStack';
export { DirectionMarker, DirectionMarkers, WindStreaks } from './components/DirectionMarkers';
export { NumberBadge, OverlayLayer, WarningBorders } from './components/OverlayLayer';
export { useOverlay } from './hooks/useOverlay';
export type { Caption, Note, Overlay } from './model/overlay';
export { getCaptions } from './util/captions';
export { ItemPreview } from './components/ItemPreview';
export { ItemShape } from './components/ItemShape';
export { NorthArrow } from './components/NorthArrow';
export { FittedPlanScene, PlanScene } from './components/PlanScene';
export { PixelSpace, PlanSpace, usePixelSize } from './components/PlanSpace';
export { PlanThumbnail } from './components/PlanThumbnail';
export { ScaleBar } from './components/ScaleBar';
export { SceneIllustration } from './components/SceneIllustration';
export { ShadowPath } from './components/ShadowPath';
export { useShadowPaths } from './hooks/useShadowPaths';
export { householdColors } from './util/palettes';
export { SceneSvg } from './components/SceneSvg';
export { Label, SceneText } from './components/SceneText';
export { getDotPath, getPolygonPath, getSegmentPath } from './util/svgPath';
export { estimateTextWidth } from './util/textWidth';
export { getGridPath } from './util/grid';
