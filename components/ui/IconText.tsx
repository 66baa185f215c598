import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface IconTextProps {
  icon: LucideIcon;
  text: string;
  numberOfLines?: number;
}

/** A small fact with its icon, such as a place or a date. */
export function IconText({ icon, text, numberOfLines }: IconTextProps) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon icon={icon} color="mutedForeground" size={15} />
      <Text
        variant="secondary"
        color="mutedForeground"
        numberOfLines={numberOfLines}
        className="shrink"
      >
        {text}
      </Text>
    </View>
  );
}
