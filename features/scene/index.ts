export {
  fitViewport,
  getPixelsPerMetre,
  getPlanBounds,
  getRectBounds,
  getVisibleBounds,
  toPixels,
  toPlanBounds,
  type Size,
  type Viewport,
} from './util/viewport';
export { ClearanceLayer } from './components/ClearanceLayer';
export { GridLayer, SiteLayer } from './components/GroundLayers';
export { GroundLayer, ItemsLayer, SceneStack, ZonesLayer } from './components/SceneStack';
export { DirectionMarkers, WindStreaks } from './components/DirectionMarkers';
export { NumberBadge, OverlayLayer } from './components/OverlayLayer';
export { useOverlay } from './hooks/useOverlay';
export type { Caption, LabelTone, Note, Overlay } from './model/overlay';
export { getCaptions } from './util/captions';
export { ItemPreview } from './components/ItemPreview';
export { ItemShape } from './components/ItemShape';
export { LabelLayer } from './components/LabelLayer';
export { NorthArrow } from './components/NorthArrow';
export { FittedPlanScene, PlanScene } from './components/PlanScene';
export { PlanThumbnail } from './components/PlanThumbnail';
export { ScaleBar } from './components/ScaleBar';
export { SceneIllustration } from './components/SceneIllustration';
export { ShadowPath } from './components/ShadowPath';
export { WarningLayer } from './components/WarningLayer';
export { useShadowPaths } from './hooks/useShadowPaths';
export { householdColors } from './util/palettes';
export { CenteredLabel, SceneLabel } from './components/SceneText';
export { markerBandPx } from './util/markerTrack';
export { getLabelBounds } from './util/labelLayout';
export { getWarningIconBounds } from './util/warningIcon';
export { getMarkerObstacles } from './util/obstacles';
export { getPolygonPath, getSegmentPath } from './util/svgPath';
export { isGridVisible } from './util/grid';
export { estimateTextWidth } from './util/textWidth';
