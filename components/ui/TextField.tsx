import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { cn } from '~/lib/theme/cn';

import { Field, fieldBoxClasses, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';
import { compactFontScale, Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<InputProps, 'className'> {
  unit?: string;
  /** A control at the end of the box. */
  trailing?: ReactNode;
  /** For a narrow field whose parent shows the error at full width. */
  isErrorTextHidden?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  className,
  unit,
  trailing,
  isErrorTextHidden,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      hint={hint}
      error={isErrorTextHidden ? undefined : error}
      maxLabelScale={inputProps.maxFontSizeMultiplier}
      className={className}
    >
      <View
        className={cn(
          fieldBoxClasses,
          // The input holds this padding, which widens its touch target.
          'pl-0',
          unit && 'gap-1 pr-2.5',
          isFocused && 'border-primary',
          error && 'border-destructive',
        )}
      >
        <Input
          aria-label={label}
          accessibilityHint={error ?? unit}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          className={cn('pl-3.5', inputProps.multiline && 'min-h-28 py-3')}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {unit ? (
          <Text color="mutedForeground" maxFontSizeMultiplier={compactFontScale}>
            {unit}
          </Text>
        ) : null}
        {trailing}
      </View>
    </Field>
  );
}
