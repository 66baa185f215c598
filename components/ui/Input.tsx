import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '~/hooks/useTheme';
import { cn } from '~/lib/theme/cn';

import { maxFontScale } from './Text';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed text input without a box. It sets no line height, which misaligns text on iOS. */
export function Input({ className, ...inputProps }: InputProps) {
  const { colors, colorScheme } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.mutedForeground}
      cursorColor={colors.primary}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={maxFontScale}
      {...inputProps}
      className={cn(
        'min-h-11 min-w-0 flex-1 px-0 font-sans text-[16px] text-foreground web:outline-none',
        className,
      )}
    />
  );
}
