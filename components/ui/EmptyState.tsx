import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '~/hooks/useScreenReader';
import { cn } from '~/lib/theme/cn';

import { prominentFontScale, Text } from './Text';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message?: string;
  /** Lets the buttons scroll clear of a `Fab`. */
  isUnderFab?: boolean;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** The window height, divided by the font scale, below which the picture would displace the buttons. */
const minIllustratedHeightPx = 400;

export function EmptyState({
  illustration,
  title,
  message,
  isUnderFab,
  children,
}: EmptyStateProps) {
  const { height, fontScale } = useWindowDimensions();
  useAnnouncement([title]);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={cn(
        'grow items-center justify-center gap-5 p-6',
        isUnderFab && 'pb-24',
      )}
    >
      {height / fontScale >= minIllustratedHeightPx && illustration}
      <View className="items-center gap-2">
        <Text
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={prominentFontScale}
          className="text-center text-[20px] leading-[26px]"
        >
          {title}
        </Text>
        {message ? (
          <Text color="mutedForeground" className="max-w-[300px] text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {children && <View className="gap-2">{children}</View>}
    </ScrollView>
  );
}
