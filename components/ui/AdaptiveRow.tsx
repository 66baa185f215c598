import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLayoutStacked } from '~/hooks/useIsLayoutStacked';

/** Fills the rest of a row with text. `trailing` follows it, or moves below it at large text sizes. */
export function AdaptiveRow({ trailing, children }: { trailing: ReactNode; children: ReactNode }) {
  const isStacked = useIsLayoutStacked();
  return (
    <View className={isStacked ? 'flex-1 items-start gap-1' : 'flex-1 flex-row items-center gap-3'}>
      <View className={isStacked ? 'w-full' : 'flex-1'}>{children}</View>
      {trailing}
    </View>
  );
}
