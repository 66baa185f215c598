import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardTitle, Text } from '~/components/ui';
import { useChangeAnnouncement } from '~/hooks/useScreenReader';

interface PanelHeadingProps {
  title: string;
  /** Text at the end of the title's row. */
  figure?: ReactNode;
  hint: string;
  /** `IconButton`s at the end of the hint's row. */
  actions?: ReactNode;
}

export function PanelHeading({ title, figure, hint, actions }: PanelHeadingProps) {
  useChangeAnnouncement([hint]);
  return (
    <View>
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-3">
        <CardTitle title={title} hasInitialFocus className="shrink" />
        {figure}
      </View>
      <View className="-mr-2.5 flex-row items-center">
        <Text variant="secondary" color="mutedForeground" className="flex-1 pr-1 pt-1">
          {hint}
        </Text>
        {actions}
      </View>
    </View>
  );
}
