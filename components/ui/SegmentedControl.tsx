import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';

import { useInitialFocus } from '~/hooks/useScreenReader';
import { cn } from '~/lib/theme/cn';

import { Icon } from './Icon';
import { compactFontScale, Text } from './Text';

export interface Option<Value extends string> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

const appearances = {
  subtle: { track: 'bg-muted', thumb: 'bg-raised', color: 'foreground' },
  prominent: { track: 'bg-card', thumb: 'bg-primary', color: 'onPrimary' },
} as const;

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  /** Undefined until the user has chosen. */
  value: Value | undefined;
  onChange: (value: Value) => void;
  variant?: keyof typeof appearances;
  /** For the first control of a panel that has no title: a screen reader continues from here. */
  hasInitialFocus?: boolean;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  variant = 'subtle',
  hasInitialFocus = false,
  className,
}: SegmentedControlProps<Value>) {
  const appearance = appearances[variant];
  const focusRef = useInitialFocus<View>(hasInitialFocus);
  const focusValue = value ?? options[0]?.value;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={cn('flex-row rounded-full', appearance.track, className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? appearance.color : 'mutedForeground';
        return (
          <Pressable
            key={option.value}
            ref={option.value === focusValue ? focusRef : undefined}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-11 shrink grow p-1 active:opacity-70"
          >
            <View
              className={cn(
                'grow flex-row items-center justify-center gap-1.5 rounded-full px-0.5',
                isSelected && appearance.thumb,
              )}
            >
              {option.icon && <Icon icon={option.icon} color={color} size={15} />}
              <Text
                variant="secondary"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={compactFontScale}
                className="shrink font-semibold"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
