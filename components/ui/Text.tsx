import { cva, type VariantProps } from 'class-variance-authority';
import { use, type Ref } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { FontScaleLimitContext } from '~/hooks/useFontScale';
import { cn } from '~/lib/theme/cn';

const getTextClasses = cva('font-sans', {
  variants: {
    variant: {
      title: 'text-title font-bold',
      figure: 'text-figure font-bold',
      heading: 'text-heading font-bold',
      subheading: 'text-subheading font-bold',
      body: 'text-body',
      secondary: 'text-secondary',
      caption: 'text-caption font-semibold',
    },
    color: {
      foreground: 'text-foreground',
      mutedForeground: 'text-muted-foreground',
      primary: 'text-primary',
      onPrimary: 'text-on-primary',
      destructive: 'text-destructive',
      warning: 'text-warning',
      wind: 'text-wind',
      background: 'text-background',
    },
  },
  defaultVariants: { variant: 'body', color: 'foreground' },
});

export type TextColor = NonNullable<VariantProps<typeof getTextClasses>['color']>;

/** The font scale limit for text in a control whose width is fixed. */
export const compactFontScale = 1.25;
/** The font scale limit for titles and button labels, which start large or bold. */
export const prominentFontScale = 1.5;
export const maxFontScale = 2;

export interface TextProps extends NativeTextProps, VariantProps<typeof getTextClasses> {
  ref?: Ref<NativeText>;
  /** Equal-width digits, for times and sizes. */
  isTabular?: boolean;
}

export function Text({ variant, color, isTabular, className, style, ...textProps }: TextProps) {
  const isLarge = variant === 'title' || variant === 'figure';
  const ownLimit = textProps.maxFontSizeMultiplier ?? (isLarge ? prominentFontScale : maxFontScale);
  const fontScaleLimit = Math.min(ownLimit, use(FontScaleLimitContext));
  return (
    <NativeText
      {...textProps}
      maxFontSizeMultiplier={fontScaleLimit}
      className={cn(getTextClasses({ variant, color }), className)}
      // Not an array: NativeWind can append the classes to it, and a memoized one keeps old colours.
      style={StyleSheet.flatten([
        isTabular && styles.tabular,
        textProps.adjustsFontSizeToFit && styles.fitted,
        style,
      ])}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  // iOS shrinks the font but not a fixed line height. When rounding leaves the frame a fraction
  // shorter than that line, no size fits and the text is drawn at 4 pt.
  fitted: { lineHeight: undefined },
});
