import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getRectBounds, SceneStack, type Size } from '~/features/scene';
import { useTranslation } from '~/hooks/useTranslation';
import { expandBounds } from '~/lib/geometry/bounds';

import { useEditor, useEditorStore } from '../../hooks/useEditor';
import { createCanvasInput } from '../../store/canvasInput';
import { overdrawPx } from '../../util/panZoom';
import { CanvasOverlay } from './CanvasOverlay';
import { DrawnBoundsContext } from './CanvasSvg';
import { DragAnnotations, DraggedItems } from './dragLayers';
import { CanvasGround, CanvasItems, ToolLayer } from './planLayers';

/** A stack of `Svg` layers. Android repaints a whole `Svg` when any of its nodes changes. */
export function Canvas({ size }: { size: Size }) {
  const { t } = useTranslation();
  const store = useEditorStore();
  const { zoom, offsetX, offsetY } = useEditor((state) => state.viewport);
  const [{ gesture, liveViewport, dragTransform, subscribeToStore }] = useState(() =>
    createCanvasInput(store),
  );
  const drawnBounds = useMemo(() => expandBounds(getRectBounds(size), overdrawPx), [size]);

  useEffect(() => subscribeToStore(), [subscribeToStore]);

  // The outer view applies the live viewport and the inner view cancels the drawn one. React
  // commits the inner transform together with the layers, so a redraw does not shift the picture.
  const liveStyle = useAnimatedStyle(() => {
    const live = liveViewport.get();
    return {
      transform: [{ translateX: live.offsetX }, { translateY: live.offsetY }, { scale: live.zoom }],
    };
  });
  const inverseStyle = {
    transform: [{ scale: 1 / zoom }, { translateX: -offsetX }, { translateY: -offsetY }],
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        aria-label={t('editor.canvas')}
        accessibilityHint={t('editor.canvasHint')}
        collapsable={false}
        className="absolute inset-0 select-none"
      >
        <Animated.View testID="canvas-plan" style={[styles.transformed, liveStyle]}>
          <View style={[styles.transformed, inverseStyle]}>
            <DrawnBoundsContext value={drawnBounds}>
              <SceneStack
                ground={<CanvasGround />}
                groundShadows={<ToolLayer name="UnderItems" />}
                items={
                  <>
                    <CanvasItems />
                    <DraggedItems transform={dragTransform} />
                  </>
                }
                itemShadows={<ToolLayer name="OverItems" />}
                overlay={
                  <>
                    <CanvasOverlay />
                    <DragAnnotations />
                  </>
                }
              />
            </DrawnBoundsContext>
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  transformed: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    transformOrigin: 'top left',
    pointerEvents: 'none',
  },
});
