import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { fittedZoom, panPhoto, scalePhoto } from '../util/photoZoom';
import { Photo } from './Photo';

const doubleTapFactor = 2.5;

interface ZoomablePhotoProps {
  name: string;
  size: { width: number; height: number };
  /** While true, one finger pans the photo, so the parent must not scroll. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** A pinch zooms about the fingers, and a double tap zooms in or back out. */
export function ZoomablePhoto({ name, size, isZoomed, onZoomChange }: ZoomablePhotoProps) {
  const zoom = useSharedValue({ ...fittedZoom });

  useEffect(() => {
    if (!isZoomed && zoom.get().scale > 1) zoom.set(withTiming({ ...fittedZoom }));
  }, [isZoomed, zoom]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoom.set(scalePhoto(zoom.get(), scaleChange, { x: focalX, y: focalY }, size));
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(onZoomChange, zoom.get().scale > 1);
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      zoom.set(panPhoto(zoom.get(), { x: changeX, y: changeY }, size));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      'worklet';
      if (!isZoomed) {
        zoom.set(withTiming({ ...scalePhoto(fittedZoom, doubleTapFactor, { x, y }, size) }));
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction="pan-x">
      <View collapsable={false} className="overflow-hidden" style={size}>
        <Animated.View testID="zoomable-photo" style={[StyleSheet.absoluteFill, animatedStyle]}>
          <Photo name={name} contentFit="contain" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
