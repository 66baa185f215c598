import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme } from '~/hooks/useTheme';
import { cn } from '~/lib/theme/cn';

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
      <View
        className={cn(
          'w-12 rounded-full p-[3px]',
          value ? 'bg-primary' : 'bg-control-border',
          disabled && 'opacity-40',
        )}
      >
        <Animated.View
          style={{
            width: 22,
            height: 22,
            borderRadius: 11,
            backgroundColor: colors.card,
            transform: [{ translateX: value ? 20 : 0 }],
            transitionProperty: 'transform',
            transitionDuration: 120,
          }}
        />
      </View>
    </Pressable>
  );
}
