import { View } from 'react-native';

import { CardTitle, compactFontScale, Text } from '~/components/ui';

interface PanelHeadingProps {
  title: string;
  figure?: string;
  hint: string;
  hintClassName?: string;
}

export function PanelHeading({ title, figure, hint, hintClassName }: PanelHeadingProps) {
  return (
    <View className="gap-1">
      <View className="min-h-6 flex-row items-center justify-between gap-3">
        <CardTitle title={title} className="shrink" />
        {figure ? (
          <Text variant="subheading" isTabular maxFontSizeMultiplier={compactFontScale}>
            {figure}
          </Text>
        ) : null}
      </View>
      <Text
        variant="secondary"
        color="mutedForeground"
        aria-live="polite"
        className={hintClassName}
      >
        {hint}
      </Text>
    </View>
  );
}
