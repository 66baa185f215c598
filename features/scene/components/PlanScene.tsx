import type { ReactNode } from 'react';
import { View } from 'react-native';
import { G } from 'react-native-svg';

import { DeferredMount } from '~/components/ui';
import type { PlacedItem } from '~/features/plan';
import { useSetting } from '~/features/settings';
import type { SolarPosition } from '~/features/sun';
import { formatWind, type Wind } from '~/features/weather';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { useTranslation } from '~/hooks/useTranslation';
import type { Point } from '~/lib/geometry/point';
import { getItemName } from '~/lib/items/itemName';

import { useShadowPaths } from '../hooks/useShadowPaths';
import { getCompassBounds, layOutSunMarker, layOutWindMarker } from '../util/markerLayout';
import { compassInsetPx } from '../util/markerTrack';
import { getMarkerObstacles } from '../util/obstacles';
import {
  fitViewport,
  getPixelsPerMetre,
  getPlanBounds,
  getRectBounds,
  getViewportTransform,
  getVisibleBounds,
  toPlanBounds,
  type Size,
  type Viewport,
} from '../util/viewport';
import { ClearanceLayer } from './ClearanceLayer';
import { SunMarker, WindMarker, WindStreaksPath } from './DirectionMarkers';
import { GridLayer, SiteLayer } from './GroundLayers';
import { ItemsLayer, ZonesLayer } from './ItemLayers';
import { LabelLayer } from './LabelLayer';
import { NorthArrow } from './NorthArrow';
import { ScaleBar } from './ScaleBar';
import { SceneScaleContext, SceneSvg } from './SceneSvg';
import { ShadowPath } from './ShadowPath';

const minDetailSizePx = 8;

export interface PlanSceneProps {
  outline: readonly Point[];
  items: readonly PlacedItem[];
  northBearing: number;
  size: Size;
  /** Magnifies the whole scene, text and strokes included: it occupies `size` × `scale`. */
  scale?: number;
  /** Without it, the outline and the items are fitted to `size`, less `paddingPx`. */
  viewport?: Viewport;
  paddingPx?: number;
  solarPosition?: SolarPosition | null;
  wind?: Wind | null;
  showGrid?: boolean;
  showLabels?: boolean;
  /** The north arrow and the scale bar. */
  showCompass?: boolean;
  showSunMarker?: boolean;
  showClearances?: boolean;
  /** Extra SVG elements in plan metres, drawn above the items. */
  children?: ReactNode;
}

/** Draws a plan from its props and handles no input. */
export function PlanScene(props: PlanSceneProps) {
  const { outline, items, northBearing, size, solarPosition, wind, children } = props;
  const { scale = 1, paddingPx = 12 } = props;
  const { t } = useTranslation();
  const windUnit = useSetting('windUnit');
  const { groundPath, itemPath } = useShadowPaths({ items, solarPosition, northBearing });

  const area = { x: 0, y: 0, ...size };
  const viewport =
    props.viewport ?? fitViewport(getPlanBounds(outline, items), area, { paddingPx });
  const { zoom } = viewport;
  const visibleBounds = getVisibleBounds(viewport, area);
  const transform = getViewportTransform(viewport);
  const sunPosition = props.showSunMarker ? solarPosition : null;
  const obstacles = props.showLabels
    ? getMarkerObstacles(items, viewport, (item) => getItemName(item, t))
    : [];
  const markerProps = { northBearing, area, obstacles };
  const sunMarker = sunPosition && layOutSunMarker(sunPosition, northBearing, area, obstacles);
  const reservedBounds = [
    ...(props.showCompass ? getCompassBounds(area, zoom) : []),
    ...(sunMarker ? [sunMarker.bounds] : []),
  ];

  function getOverlayBounds() {
    const windMarker =
      wind &&
      layOutWindMarker({
        ...wind,
        ...markerProps,
        text: formatWind(wind, windUnit, t),
        reservedBounds,
      });
    const windBounds = windMarker ? [windMarker.bounds, windMarker.labelBounds] : [];
    return [...reservedBounds, ...windBounds].map((bounds) => toPlanBounds(bounds, viewport));
  }

  return (
    <SceneScaleContext value={scale}>
      <View
        className="bg-ground"
        style={{ width: size.width * scale, height: size.height * scale }}
      >
        <SceneSvg bounds={getRectBounds(area)}>
          <G transform={transform}>
            <SiteLayer outline={outline} zoom={zoom} />
            {props.showGrid && <GridLayer bounds={visibleBounds} zoom={zoom} />}
            <ZonesLayer items={items} />
            <ShadowPath path={groundPath} />
            {props.showClearances && (
              <ClearanceLayer items={items} wind={wind} northBearing={northBearing} zoom={zoom} />
            )}
          </G>
          {wind && <WindStreaksPath wind={wind} northBearing={northBearing} area={area} />}
          <G transform={transform}>
            <ItemsLayer items={items} minDetailSizeM={minDetailSizePx / getPixelsPerMetre(zoom)} />
            <ShadowPath path={itemPath} />
            {children}
            {props.showLabels && (
              <LabelLayer
                items={items}
                zoom={zoom}
                container={visibleBounds}
                obstacles={getOverlayBounds()}
              />
            )}
          </G>
        </SceneSvg>
        {sunPosition && <SunMarker solarPosition={sunPosition} {...markerProps} />}
        {wind && <WindMarker wind={wind} reservedBounds={reservedBounds} {...markerProps} />}
        {props.showCompass && (
          <View
            className="absolute inset-0 items-start justify-between"
            style={{ padding: compassInsetPx * scale, pointerEvents: 'none' }}
          >
            <NorthArrow northBearing={northBearing} />
            <ScaleBar zoom={zoom} />
          </View>
        )}
      </View>
    </SceneScaleContext>
  );
}

/** A `PlanScene` that fills its parent. */
export function FittedPlanScene(props: Omit<PlanSceneProps, 'size' | 'scale'>) {
  const { size, onLayout } = useLayoutSize();
  return (
    <View className="absolute inset-0 bg-ground" onLayout={onLayout}>
      {size && (
        <DeferredMount>
          <PlanScene {...props} size={size} />
        </DeferredMount>
      )}
    </View>
  );
}
