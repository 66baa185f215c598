import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, IconButton, ScreenFooter, Text } from '~/components/ui';
import { useAnnouncement } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';

interface StepPanelProps {
  hint: string;
  action: Omit<ComponentProps<typeof Button>, 'className'>;
  onBack?: () => void;
  /** The step's controls. */
  children: ReactNode;
}

/** The part of a step below the picture. */
export function StepPanel({ hint, action, onBack, children }: StepPanelProps) {
  const { t } = useTranslation();
  useAnnouncement([hint]);
  return (
    <ScreenFooter>
      {/* Two lines high for every hint, so that the picture does not move between two taps. */}
      <Text variant="secondary" className="min-h-9 px-1 font-medium">
        {hint}
      </Text>
      {children}
      <View className="flex-row items-center gap-2">
        {onBack && (
          <IconButton
            label={t('tracing.previousStep')}
            icon={ChevronLeft}
            variant="outline"
            onPress={onBack}
          />
        )}
        <Button {...action} className="flex-1" />
      </View>
    </ScreenFooter>
  );
}
