import { View } from 'react-native';

import { CardTitle, Text } from '~/components/ui';

interface PanelHeadingProps {
  title: string;
  figure?: string;
  hint: string;
}

export function PanelHeading({ title, figure, hint }: PanelHeadingProps) {
  return (
    <View className="gap-1">
      <View className="min-h-6 flex-row items-center justify-between gap-3">
        <CardTitle title={title} className="shrink" />
        {figure ? (
          <Text variant="subheading" isTabular>
            {figure}
          </Text>
        ) : null}
      </View>
      {/* Two lines high for every hint, so that the canvas does not move between two taps. */}
      <Text variant="secondary" color="mutedForeground" aria-live="polite" className="min-h-9">
        {hint}
      </Text>
    </View>
  );
}
