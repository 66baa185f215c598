import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { G, type GProps } from 'react-native-svg';

import { getPixelsPerMetre } from '~/features/scene';
import { useTranslation } from '~/hooks/useTranslation';

import { useEditorStore } from '../../hooks/useEditor';
import { createCanvasInput } from '../../store/canvasInput';
import { CanvasLayers } from './CanvasLayers';

const AnimatedGroup = Animated.createAnimatedComponent(G);

export function Canvas() {
  const { t } = useTranslation();
  const store = useEditorStore();
  const [{ gesture, drawnViewport, followStore }] = useState(() => createCanvasInput(store));

  useEffect(() => followStore(), [followStore]);

  // Reanimated writes straight to the native group, which reads only `matrix`. A React render of
  // `G` ignores that prop and derives the same matrix from `translate` and `scale`. `transform`
  // would apply on top of the matrix on iOS, and about the view's centre on Android.
  const animatedProps = useAnimatedProps<GProps & { matrix: number[] }>(() => {
    const { zoom, offsetX, offsetY } = drawnViewport.get();
    const scale = getPixelsPerMetre(zoom);
    return { matrix: [scale, 0, 0, scale, offsetX, offsetY], translate: [offsetX, offsetY], scale };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        aria-label={t('editor.canvas')}
        collapsable={false}
        className="absolute inset-0 select-none"
      >
        <View className="pointer-events-none flex-1">
          <Svg width="100%" height="100%">
            <AnimatedGroup testID="canvas-plan" animatedProps={animatedProps}>
              <CanvasLayers />
            </AnimatedGroup>
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
}
