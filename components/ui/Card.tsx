import { View, type Text as NativeText, type ViewProps } from 'react-native';

import { useInitialFocus } from '~/hooks/useScreenReader';
import { cn } from '~/lib/theme/cn';

import { prominentFontScale, Text } from './Text';

export const cardClasses = 'rounded-card border border-border bg-card';

export function Card({ className, ...viewProps }: ViewProps) {
  return <View {...viewProps} className={cn(cardClasses, 'p-card', className)} />;
}

interface CardTitleProps {
  title: string;
  /** For the title of a panel that replaces another: a screen reader continues from here. */
  hasInitialFocus?: boolean;
  className?: string;
}

export function CardTitle({ title, hasInitialFocus = false, className }: CardTitleProps) {
  const ref = useInitialFocus<NativeText>(hasInitialFocus);
  return (
    <Text
      ref={ref}
      accessible
      role="heading"
      aria-label={title}
      variant="secondary"
      color="primary"
      maxFontSizeMultiplier={prominentFontScale}
      className={cn('font-bold uppercase tracking-[1px]', className)}
    >
      • {title}
    </Text>
  );
}
