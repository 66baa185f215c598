import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLayoutStacked } from '~/hooks/useIsLayoutStacked';
import { cn } from '~/lib/theme/cn';

interface ThumbnailRowProps {
  thumbnail: ReactNode;
  children: ReactNode;
}

/** A square picture beside text. At large text sizes it is a banner above the text. */
export function ThumbnailRow({ thumbnail, children }: ThumbnailRowProps) {
  const isStacked = useIsLayoutStacked();
  return (
    <View className={isStacked ? 'gap-2' : 'flex-row items-center gap-3.5'}>
      <View
        className={cn(
          'overflow-hidden rounded-tile bg-ground',
          isStacked ? 'h-28' : 'aspect-square w-[32%] max-w-[100px]',
        )}
      >
        {thumbnail}
      </View>
      <View className={cn('gap-0.5', isStacked ? 'pl-2' : 'flex-1')}>{children}</View>
    </View>
  );
}
