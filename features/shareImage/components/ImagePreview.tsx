import type { Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import { lightColors } from '~/lib/theme/tokens';

import type { ImageContent } from '../util/imageContent';
import { imageWidth, type ImageScales } from '../util/imageScales';
import { PlanImage } from './PlanImage';

interface ImagePreviewProps {
  content: ImageContent;
  scales: ImageScales;
  /** Receives the view to capture. */
  imageRef: Ref<View>;
  /** Reports the size of that view, whose height depends on its text. */
  onImageLayout: ViewProps['onLayout'];
}

/** Shows the view that is captured. Only its parent is scaled down, which a capture ignores. */
export function ImagePreview({ content, scales, imageRef, onImageLayout }: ImagePreviewProps) {
  const { captureScale, previewScale, pixelSize } = scales;
  const width = imageWidth * previewScale;
  return (
    <View
      className="overflow-hidden rounded-field"
      style={{ width, height: (width * pixelSize.heightPx) / pixelSize.widthPx }}
    >
      <View
        style={{
          position: 'absolute',
          width: imageWidth * captureScale,
          transformOrigin: 'left top',
          transform: [{ scale: previewScale / captureScale }],
        }}
      >
        <View
          ref={imageRef}
          testID="share-image"
          collapsable={false}
          onLayout={onImageLayout}
          style={{ backgroundColor: lightColors.card }}
        >
          <PlanImage content={content} scale={captureScale} />
        </View>
      </View>
    </View>
  );
}
