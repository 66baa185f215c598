import type { ComponentProps } from 'react';

import { Text } from '~/components/ui';

const lineHeightRatio = 1.3;

interface ImageTextProps extends ComponentProps<typeof Text> {
  /** In design units. */
  fontSize: number;
  /** Layout points per design unit. */
  scale: number;
}

/** Ignores the system font scale, so the image is the same whoever shares it. It is never truncated. */
export function ImageText({ fontSize, scale, ...textProps }: ImageTextProps) {
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={{ fontSize: fontSize * scale, lineHeight: fontSize * lineHeightRatio * scale }}
    />
  );
}
