import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { compactFontScale, Icon, Text } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';

const activationDistancePx = 12;
const deleteThresholdPx = 110;
/** A flick counts with the distance that it would travel in this time. */
const projectionSeconds = 0.05;
const timing = { duration: 180 };

interface SwipeToDeleteProps {
  testID: string;
  /** Called once the row has slid out to the left. The caller then unmounts it. */
  onDelete: () => void;
  /** While `isSwiping`, the row must ignore presses, so a release cannot count as one. */
  children: (isSwiping: boolean) => ReactNode;
}

export function SwipeToDelete({ testID, onDelete, children }: SwipeToDeleteProps) {
  const { t } = useTranslation();
  const { width: windowWidth } = useWindowDimensions();
  const [isSwiping, setIsSwiping] = useState(false);
  const offsetX = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const swipe = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX(-activationDistancePx)
    .failOffsetY([-activationDistancePx, activationDistancePx])
    .onStart(() => {
      scheduleOnRN(setIsSwiping, true);
    })
    .onUpdate(({ translationX }) => {
      offsetX.set(Math.min(0, translationX));
    })
    .onEnd(({ translationX, velocityX }, isReleased) => {
      const shouldDelete =
        isReleased && translationX + velocityX * projectionSeconds < -deleteThresholdPx;
      offsetX.set(
        withTiming(shouldDelete ? -windowWidth : 0, timing, (isFinished) => {
          if (!isFinished) return;
          if (shouldDelete) scheduleOnRN(onDelete);
          else scheduleOnRN(setIsSwiping, false);
        }),
      );
    });

  return (
    <View className="overflow-hidden">
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={rowStyle}>
          {children(isSwiping)}
          <View
            aria-hidden
            className="absolute inset-y-0 left-full w-full flex-row items-center gap-2 bg-destructive px-card"
          >
            <Icon icon={Trash} color="onPrimary" size={18} />
            <Text
              color="onPrimary"
              maxFontSizeMultiplier={compactFontScale}
              className="font-semibold"
            >
              {t('common.delete')}
            </Text>
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
