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

  // Each frame goes straight to the native group, which reads `matrix`. The first and the settled
  // values go through a render of `G`, which ignores `matrix` and derives it from `translate` and
  // `scale`. An animated `transform` would be applied on top of that matrix on iOS.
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
        accessibilityHint={t('editor.canvasHint')}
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
