import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon, SegmentedControl, Text, type Option } from '~/components/ui';

interface PreferenceRowProps<Value extends string> {
  icon: LucideIcon;
  label: string;
  hint?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PreferenceRow<Value extends string>({
  icon,
  hint,
  ...controlProps
}: PreferenceRowProps<Value>) {
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Icon icon={icon} color="mutedForeground" size={18} />
        <Text className="flex-1 font-semibold">{controlProps.label}</Text>
      </View>
      <SegmentedControl {...controlProps} />
      {hint ? (
        <Text variant="secondary" color="mutedForeground" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
