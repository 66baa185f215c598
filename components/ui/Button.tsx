import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';

import { useIsLayoutStacked } from '~/hooks/useIsLayoutStacked';
import { useTheme } from '~/hooks/useTheme';
import { cn } from '~/lib/theme/cn';

import { Icon } from './Icon';
import { recordOpener } from './overlayStack';
import { prominentFontScale, Text, type TextColor } from './Text';

const contentColors = {
  primary: 'onPrimary',
  secondary: 'primary',
  outline: 'foreground',
  ghost: 'primary',
  destructive: 'destructive',
} satisfies Record<string, TextColor>;

type ButtonVariant = keyof typeof contentColors;

const getButtonClasses = cva(
  'flex-row items-center justify-center gap-2 rounded-full active:opacity-70',
  {
    variants: {
      variant: {
        primary: 'bg-primary',
        secondary: 'bg-accent',
        outline: 'border border-border bg-card',
        ghost: '',
        destructive: 'bg-destructive-tint',
      },
      size: { regular: 'min-h-12 px-5 py-2', small: 'min-h-11 px-3.5 py-1', icon: 'h-11 w-11' },
      isDisabled: { true: 'opacity-40' },
    },
  },
);

interface BaseButtonProps extends Omit<PressableProps, 'children' | 'style'> {
  label: string;
  variant?: ButtonVariant;
}

export interface ButtonProps extends BaseButtonProps {
  /** Left out when large text needs the width. */
  icon?: LucideIcon;
  size?: 'regular' | 'small';
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  isBusy,
  disabled,
  className,
  onPress,
  ...pressableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const isStacked = useIsLayoutStacked();
  const color = contentColors[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={(event) => {
        recordOpener(event);
        onPress?.(event);
      }}
      {...pressableProps}
      className={cn(getButtonClasses({ variant, size, isDisabled: disabled }), className)}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && !isStacked && (
        <Icon icon={icon} color={color} size={size === 'small' ? 16 : 18} />
      )}
      <Text
        variant={size === 'small' ? 'secondary' : 'subheading'}
        color={color}
        maxFontSizeMultiplier={prominentFontScale}
        className="shrink text-center font-semibold"
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function IconButton({
  label,
  icon,
  variant = 'ghost',
  color,
  disabled,
  className,
  onPress,
  ...pressableProps
}: BaseButtonProps & { icon: LucideIcon; color?: TextColor }) {
  const defaultColor = variant === 'ghost' ? 'foreground' : contentColors[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={(event) => {
        recordOpener(event);
        onPress?.(event);
      }}
      {...pressableProps}
      className={cn(getButtonClasses({ variant, size: 'icon', isDisabled: disabled }), className)}
    >
      <Icon icon={icon} color={color ?? defaultColor} size={21} />
    </Pressable>
  );
}
