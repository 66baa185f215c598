import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** A small fact with its icon, such as a place or a date. */
export function IconText({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon icon={icon} color="mutedForeground" size={15} />
      <Text variant="secondary" color="mutedForeground" numberOfLines={2} className="shrink">
        {text}
      </Text>
    </View>
  );
}
