import type { ComponentProps } from 'react';

import { Text } from '~/components/ui';

import { imageMetrics } from '../util/imageLayout';

interface ImageTextProps extends ComponentProps<typeof Text> {
  /** In design units. */
  fontSize: number;
  lineCount?: number;
  scale: number;
}

/** Ignores the system font scale, so the image is the same whoever shares it. */
export function ImageText({ fontSize, lineCount = 1, scale, ...textProps }: ImageTextProps) {
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      numberOfLines={lineCount}
      style={{
        fontSize: fontSize * scale,
        lineHeight: fontSize * imageMetrics.lineHeightRatio * scale,
      }}
    />
  );
}
