import type { Ref } from 'react';
import { View } from 'react-native';

import { lightColors } from '~/lib/theme/tokens';

import type { ImageContent } from '../util/imageContent';
import { imageWidth, type ImageLayout, type ImageScales } from '../util/imageLayout';
import { PlanImage } from './PlanImage';

interface ImagePreviewProps {
  content: ImageContent;
  layout: ImageLayout;
  scales: ImageScales;
  /** Receives the view to capture. */
  imageRef: Ref<View>;
}

/** Shows the very view that is captured. Only its parent is scaled down, which a capture ignores. */
export function ImagePreview({ content, layout, scales, imageRef }: ImagePreviewProps) {
  const { captureScale, previewScale } = scales;
  const captureSize = { width: imageWidth * captureScale, height: layout.height * captureScale };
  return (
    <View
      className="overflow-hidden rounded-field"
      style={{ width: imageWidth * previewScale, height: layout.height * previewScale }}
    >
      <View
        style={{
          ...captureSize,
          position: 'absolute',
          transformOrigin: 'left top',
          transform: [{ scale: previewScale / captureScale }],
        }}
      >
        <View
          ref={imageRef}
          testID="share-image"
          collapsable={false}
          style={{ ...captureSize, backgroundColor: lightColors.card }}
        >
          <PlanImage content={content} layout={layout} scale={captureScale} />
        </View>
      </View>
    </View>
  );
}
