import { View, type ViewProps } from 'react-native';

import { cn } from '~/lib/theme/cn';

import { prominentFontScale, Text } from './Text';

export const cardClasses = 'rounded-card border border-border bg-card';

export function Card({ className, ...viewProps }: ViewProps) {
  return <View {...viewProps} className={cn(cardClasses, 'p-card', className)} />;
}

export function CardTitle({ title, className }: { title: string; className?: string }) {
  return (
    <Text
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
