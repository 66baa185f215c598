import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The size of the view that receives `onLayout`, or null until it has a nonzero one. */
export function useLayoutSize() {
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    const hasChanged = width !== size?.width || height !== size.height;
    if (width > 0 && height > 0 && hasChanged) setSize({ width, height });
  }

  return { size, onLayout };
}
