import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '~/lib/math';

import { dragThresholdPx, minTargetSizePx } from '../../util/touchTolerances';

/** The part of the handle's target that lies on the sheet. The rest lies above it. */
export const handleHeightPx = 22;

/** The release velocity times this duration is added to the drag's distance. */
const flickDurationS = 0.15;

interface SheetHandleProps {
  label: string;
  /** The sheet's drawn height, which a drag updates on the UI thread. */
  heightPx: SharedValue<number>;
  minHeightPx: number;
  maxHeightPx: number;
  onPress: () => void;
  /** `travelPx` is positive downwards. */
  onDragEnd: (travelPx: number) => void;
}

export function SheetHandle({
  label,
  heightPx,
  minHeightPx,
  maxHeightPx,
  onPress,
  onDragEnd,
}: SheetHandleProps) {
  const startHeightPx = useSharedValue(0);
  const startY = useSharedValue(0);

  // Window coordinates, because the handle itself moves during the drag.
  const gesture = Gesture.Pan()
    .withTestId('sheet-handle')
    .activeOffsetY([-dragThresholdPx, dragThresholdPx])
    .onStart(({ absoluteY }) => {
      'worklet';
      startHeightPx.set(heightPx.get());
      startY.set(absoluteY);
    })
    .onUpdate(({ absoluteY }) => {
      'worklet';
      const draggedHeightPx = startHeightPx.get() + startY.get() - absoluteY;
      heightPx.set(clamp(draggedHeightPx, minHeightPx, maxHeightPx));
    })
    .onEnd(({ absoluteY, velocityY }, isCompleted) => {
      'worklet';
      const travelPx = absoluteY - startY.get() + velocityY * flickDurationS;
      scheduleOnRN(onDragEnd, isCompleted ? travelPx : 0);
    });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.passThrough}>
        {/* The drag target is the card's top edge. The button is narrow, as it overlaps the canvas. */}
        <View
          className="absolute inset-x-0 bottom-0 rounded-t-card border-t border-border bg-card"
          style={{ height: handleHeightPx }}
        />
        <Pressable
          role="button"
          aria-label={label}
          onPress={onPress}
          // The radius gives it a background drawable on Android. Without one, Gesture Handler
          // passes a touch on its upper half to the canvas.
          className="w-14 rounded-t-card items-center justify-end self-center pb-2.5 active:opacity-60"
          style={{ height: minTargetSizePx }}
        >
          <View className="h-1 w-9 rounded-full bg-control-border opacity-50" />
        </Pressable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });
