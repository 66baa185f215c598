import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** Pressable props for a long press whose release cannot activate what has opened under it. */
export function useLongPress(onLongPress: () => void) {
  const isHeldRef = useRef(false);
  return {
    onLongPress() {
      isHeldRef.current = true;
      onLongPress();
    },
    onTouchEnd(event: GestureResponderEvent) {
      if (isHeldRef.current && event.cancelable) event.preventDefault();
      isHeldRef.current = false;
    },
  };
}
