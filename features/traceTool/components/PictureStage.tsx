import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { Notice } from '~/components/ui';
import type { Tracing } from '~/features/plan';
import type { Size } from '~/features/scene';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';

import { useStageGesture, type StageInput } from '../hooks/useStageGesture';
import { paperColor } from './CanvasTracing';

/** The side of a square that fits the stage in every step. */
export function useStageFitSize(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(width - 16, height * 0.5);
}

export function MissingPictureNotice() {
  const { t } = useTranslation();
  const message = t('tracing.missing.title');
  return <Notice icon={ImageOff} message={message} detail={t('tracing.missing.message')} />;
}

interface PictureStageProps extends StageInput {
  tracing: Tracing;
  /** Replaces the stage's role and label for screen readers. */
  accessibilityProps?: ViewProps;
  /** SVG elements in stage points for `pose`. They follow the picture, or its zoom if `isAligning`. */
  renderDrawing?: (size: Size) => ReactNode;
  /** Views that float over the picture. */
  children?: ReactNode;
}

/** The picture as a native view that touches move. No `Svg` is redrawn until they end. */
export function PictureStage(props: PictureStageProps) {
  const { tracing, pose, isAligning, accessibilityProps, renderDrawing, children } = props;
  const { t } = useTranslation();
  const { photoFiles } = useServices();
  const windowSize = useWindowDimensions();
  const { size: layoutSize, onLayout } = useLayoutSize();
  const { width, height } = layoutSize ?? windowSize;
  const { gesture, livePose } = useStageGesture(props, { width, height });
  const [isUnreadable, setIsUnreadable] = useState(false);

  const pictureStyle = useAnimatedStyle(() => {
    const { x, y, scale, rotationDeg } = livePose.get();
    return {
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${rotationDeg}deg` }, { scale }],
    };
  });
  const zoomStyle = useAnimatedStyle(() => ({ transform: [{ scale: livePose.get().scale }] }));
  // Cancels `pose`. React commits it together with the drawing, so a redraw shifts nothing.
  const inverseZoom = { scale: 1 / pose.scale };
  const inverseTransform = isAligning
    ? [inverseZoom]
    : [
        inverseZoom,
        { rotate: `${-pose.rotationDeg}deg` },
        { translateX: -pose.x },
        { translateY: -pose.y },
      ];

  return (
    <View testID="picture-stage" onLayout={onLayout} className="flex-1 overflow-hidden bg-ground">
      <GestureDetector gesture={gesture}>
        <View
          {...(accessibilityProps ?? {
            accessible: true,
            role: 'img',
            'aria-label': t('tracing.picture'),
          })}
          collapsable={false}
          className="absolute inset-0 select-none"
        >
          <Animated.View style={[styles.layer, pictureStyle]}>
            <Image
              testID="stage-picture"
              source={{ uri: photoFiles.getUri(tracing.fileName) }}
              contentFit="fill"
              // The default disk cache would keep a copy of a deleted picture.
              cachePolicy="memory"
              accessibilityIgnoresInvertColors
              onError={() => setIsUnreadable(true)}
              style={{
                position: 'absolute',
                left: (width - tracing.widthPx) / 2,
                top: (height - tracing.heightPx) / 2,
                width: tracing.widthPx,
                height: tracing.heightPx,
                backgroundColor: paperColor,
              }}
            />
          </Animated.View>
          {renderDrawing && (
            <Animated.View style={[styles.layer, isAligning ? zoomStyle : pictureStyle]}>
              <View style={[styles.layer, { transform: inverseTransform }]}>
                <Svg
                  width={width}
                  height={height}
                  viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
                >
                  {renderDrawing({ width, height })}
                </Svg>
              </View>
            </Animated.View>
          )}
        </View>
      </GestureDetector>
      <View className="absolute inset-0 justify-end gap-2 p-2.5" style={styles.passThrough}>
        {isUnreadable && <MissingPictureNotice />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
  passThrough: { pointerEvents: 'box-none' },
});
