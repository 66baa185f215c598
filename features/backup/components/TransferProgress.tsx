import { View } from 'react-native';

import { ProgressBar, Text } from '~/components/ui';

export function TransferProgress({ label, fraction }: { label: string; fraction: number }) {
  return (
    <View className="gap-2">
      <View className="flex-row items-end gap-3">
        <Text color="mutedForeground" className="flex-1">
          {label}
        </Text>
        <Text aria-hidden isTabular variant="subheading">
          {Math.round(fraction * 100)}%
        </Text>
      </View>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}
