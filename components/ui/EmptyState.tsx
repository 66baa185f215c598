import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useAnnouncement } from '~/hooks/useScreenReader';

import { Text } from './Text';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  useAnnouncement([title]);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-5 px-8 py-6"
    >
      {illustration}
      <View className="max-w-[300px] gap-2">
        <Text role="heading" variant="heading" className="text-center text-[20px] leading-[26px]">
          {title}
        </Text>
        {message ? (
          <Text color="mutedForeground" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {children && <View className="gap-2">{children}</View>}
    </ScrollView>
  );
}
