import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';

import { cn } from '~/lib/theme/cn';

import { Icon } from './Icon';
import { prominentFontScale, Text } from './Text';

export interface ChipProps {
  label: string;
  icon?: LucideIcon;
  isSelected: boolean;
  /** `radio` for one choice among several, `checkbox` for an independent toggle. */
  role?: 'radio' | 'checkbox';
  onPress: () => void;
}

export function Chip({ label, icon, isSelected, role = 'radio', onPress }: ChipProps) {
  const color = isSelected ? 'onPrimary' : 'foreground';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-11 min-w-11 max-w-full justify-center py-1 active:opacity-70"
    >
      <View
        className={cn(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-card border px-3.5',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-card',
        )}
      >
        {icon && <Icon icon={icon} color={color} size={15} />}
        <Text
          variant="secondary"
          color={color}
          maxFontSizeMultiplier={prominentFontScale}
          className="shrink text-center font-semibold"
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
