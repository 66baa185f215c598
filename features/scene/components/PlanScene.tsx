import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Household, PlacedItem } from '~/features/plan';
import type { SolarPosition } from '~/features/sun';
import type { Wind } from '~/features/weather';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import type { Point } from '~/lib/geometry/point';

import { useOverlay } from '../hooks/useOverlay';
import { useShadowPaths } from '../hooks/useShadowPaths';
import type { Overlay } from '../model/overlay';
import { compassInsetPx } from '../util/controlBounds';
import { getSiteBounds } from '../util/siteFit';
import {
  fitViewport,
  getRectBounds,
  getVisibleBounds,
  type Size,
  type Viewport,
} from '../util/viewport';
import { NorthArrow } from './NorthArrow';
import { OverlayLayer } from './OverlayLayer';
import { DirectionMarkers } from './DirectionMarkers';
import { PlanSpace } from './PlanSpace';
import { ScaleBar } from './ScaleBar';
import { GroundLayer, ItemsLayer, SceneStack } from './SceneStack';
import { SceneScaleContext, SceneSvg } from './SceneSvg';
import { ShadowPath } from './ShadowPath';

export interface PlanSceneProps {
  outline: readonly Point[];
  items: readonly PlacedItem[];
  households?: readonly Household[];
  northBearing: number;
  size: Size;
  /** Magnifies the whole scene, text and strokes included: it occupies `size` × `scale`. */
  scale?: number;
  /** Without it, the outline and the gear are fitted to `size`, less `paddingPx`. */
  viewport?: Viewport;
  paddingPx?: number;
  solarPosition?: SolarPosition | null;
  wind?: Wind | null;
  showGrid?: boolean;
  /** Names and numbers. */
  showLabels?: boolean;
  /** Shows the household numbers that fit on their items, and no other label. */
  isThumbnail?: boolean;
  /** The north arrow and the scale bar. */
  showCompass?: boolean;
  showSunMarker?: boolean;
  showClearances?: boolean;
  /** Replaces the labels and markers that the other props describe. */
  overlay?: Overlay;
  /** Extra SVG elements in plan metres, drawn above the items. */
  children?: ReactNode;
}

/** Draws a plan from its props and handles no input. */
export function PlanScene(props: PlanSceneProps) {
  const { outline, items, households, northBearing, size, solarPosition, wind } = props;
  const { scale = 1, paddingPx = 12, showLabels = false, isThumbnail = false } = props;
  const viewport =
    props.viewport ?? fitViewport(getSiteBounds(outline, items), size, { paddingPx });
  const { groundPath, itemPath } = useShadowPaths({ items, solarPosition, northBearing });
  const showCaptions = showLabels || isThumbnail;
  const defaultOverlay = useOverlay({
    // Without captions the markers avoid no item, so that an animated sun moves evenly.
    items: showCaptions ? items : [],
    ...{ households, viewport, northBearing, wind, isThumbnail },
    area: size,
    hasControls: props.showCompass ?? false,
    sun: props.showSunMarker ? solarPosition : null,
  });
  const { overlay = defaultOverlay } = props;
  const gridBounds = props.showGrid ? getVisibleBounds(viewport, size) : undefined;
  const clearances = props.showClearances ? { wind, northBearing } : undefined;

  return (
    <SceneScaleContext value={scale}>
      <View
        className="bg-ground"
        style={{ width: size.width * scale, height: size.height * scale }}
      >
        <SceneSvg bounds={getRectBounds(size)}>
          <PlanSpace viewport={viewport}>
            <SceneStack
              ground={<GroundLayer {...{ outline, items, households, gridBounds }} />}
              groundShadows={<ShadowPath path={groundPath} />}
              items={<ItemsLayer {...{ items, households, clearances }} />}
              itemShadows={<ShadowPath path={itemPath} />}
              overlay={
                <>
                  {props.children}
                  <OverlayLayer marks={overlay.marks} />
                </>
              }
            />
          </PlanSpace>
        </SceneSvg>
        <DirectionMarkers overlay={overlay} />
        {props.showCompass && (
          <View
            className="absolute inset-0 items-start justify-between"
            style={{ padding: compassInsetPx * scale, pointerEvents: 'none' }}
          >
            <NorthArrow northBearing={northBearing} />
            <ScaleBar zoom={viewport.zoom} />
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
      {size && <PlanScene {...props} size={size} />}
    </View>
  );
}
