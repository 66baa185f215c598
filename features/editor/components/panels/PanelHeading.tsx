import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardTitle, compactFontScale, Text } from '~/components/ui';
import { useChangeAnnouncement } from '~/hooks/useScreenReader';

export function PanelFigure({ text }: { text: string }) {
  return (
    <Text variant="subheading" isTabular maxFontSizeMultiplier={compactFontScale}>
      {text}
    </Text>
  );
}

interface PanelHeadingProps {
  title: string;
  /** A `PanelFigure`. */
  figure?: ReactNode;
  hint: string;
  hintClassName?: string;
}

export function PanelHeading({ title, figure, hint, hintClassName }: PanelHeadingProps) {
  useChangeAnnouncement([hint]);
  return (
    <View className="gap-1">
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-3">
        <CardTitle title={title} hasInitialFocus className="shrink" />
        {figure}
      </View>
      <Text
        variant="secondary"
        color="mutedForeground"
        maxFontSizeMultiplier={compactFontScale}
        className={hintClassName}
      >
        {hint}
      </Text>
    </View>
  );
}
