import type { LucideIcon } from 'lucide-react-native';
import { Pressable, Switch, View } from 'react-native';

import { useTheme } from '~/hooks/useTheme';
import { lightColors } from '~/lib/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the touch target. */
export function SwitchRow({ label, description, icon, value, onChange, disabled }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-3 py-1 active:opacity-70"
    >
      {icon && <Icon icon={icon} color="mutedForeground" />}
      <View className="flex-1">
        <Text className="font-medium">{label}</Text>
        {description ? (
          <Text variant="secondary" color="mutedForeground">
            {description}
          </Text>
        ) : null}
      </View>
      <View aria-hidden collapsable={false} className="pointer-events-none">
        <Switch
          value={value}
          disabled={disabled}
          trackColor={{ false: colors.controlBorder, true: colors.primary }}
          ios_backgroundColor={colors.controlBorder}
          thumbColor={lightColors.card}
        />
      </View>
    </Pressable>
  );
}
