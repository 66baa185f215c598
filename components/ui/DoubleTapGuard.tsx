import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

/** A double tap's second touch starts within 250 ms. Reacting to new content takes longer. */
const blockDurationMs = 350;
/** Covers the distance between a double tap's touches, but not a neighbouring control's centre. */
const blockerSizePx = 56;

interface PagePoint {
  pageX: number;
  pageY: number;
}

const useTouchPoints = create<{ lastPoint: PagePoint | null; blockedPoint: PagePoint | null }>(
  () => ({ lastPoint: null, blockedPoint: null }),
);

/** Discards touches at the position of the last touch for `blockDurationMs`. */
export function blockSecondTap(): void {
  // A copy, so that each call restarts the timer.
  useTouchPoints.setState(({ lastPoint }) => ({ blockedPoint: lastPoint && { ...lastPoint } }));
}

/**
 * Calls `blockSecondTap` on mount, on unmount and when `contentKey` changes. Pass a value that
 * changes when other controls move under the finger, such as a sheet's name or a list's row count.
 */
export function useDoubleTapGuard(contentKey?: string | number | boolean | null): void {
  useLayoutEffect(() => {
    blockSecondTap();
    return blockSecondTap;
  }, [contentKey]);
}

/** Returns false, so that the touch goes on to its target. */
function recordTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
  useTouchPoints.setState({ lastPoint: { pageX, pageY } });
  return false;
}

/** A view, unlike a responder callback, also keeps the touch from Gesture Handler. */
function TouchBlocker() {
  const point = useTouchPoints((state) => state.blockedPoint);

  useEffect(() => {
    if (!point) return;
    const timer = setTimeout(
      () => useTouchPoints.setState({ blockedPoint: null }),
      blockDurationMs,
    );
    return () => clearTimeout(timer);
  }, [point]);

  if (!point) return null;
  return (
    <View
      testID="touch-blocker"
      style={[styles.blocker, { left: point.pageX, top: point.pageY }]}
    />
  );
}

/** Must fill the window, because touch positions are relative to it. */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  return (
    <View className="flex-1 overflow-hidden" onStartShouldSetResponderCapture={recordTouch}>
      {children}
      <TouchBlocker />
    </View>
  );
}

const styles = StyleSheet.create({
  blocker: {
    position: 'absolute',
    width: blockerSizePx,
    height: blockerSizePx,
    margin: -blockerSizePx / 2,
    // On Android, a gesture's touch passes through a view without a background. 1/255 is invisible.
    backgroundColor: '#80808001',
  },
});
