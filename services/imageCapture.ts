import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ImageCapture } from '.';

export const imageCapture: ImageCapture = {
  async capturePng(view, { widthPx, heightPx }) {
    // view-shot takes points on iOS and pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const result = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      width: widthPx / pixelsPerUnit,
      height: heightPx / pixelsPerUnit,
    });
    // iOS returns a path without a scheme.
    return result.startsWith('file://') ? result : `file://${result}`;
  },
};
