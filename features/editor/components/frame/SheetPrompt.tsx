import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';

import { Button, RowBadge, Text } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';

import { useEditorNavigation } from '../../hooks/useEditorNavigation';

interface SheetPromptProps {
  icon: LucideIcon;
  title: string;
  message: string;
  actionLabel: string;
  onPress: () => void;
}

/** Names what a sheet still needs, with the button that supplies it. */
export function SheetPrompt({ icon, title, message, actionLabel, onPress }: SheetPromptProps) {
  return (
    <>
      <View className="flex-row items-center gap-3">
        <RowBadge icon={icon} />
        <View className="flex-1">
          <Text variant="subheading">{title}</Text>
          <Text variant="secondary" color="mutedForeground">
            {message}
          </Text>
        </View>
      </View>
      <Button label={actionLabel} onPress={onPress} />
    </>
  );
}

export function LocationPrompt() {
  const { t } = useTranslation();
  const navigate = useEditorNavigation();
  return (
    <SheetPrompt
      icon={MapPin}
      title={t('sun.noCoordinates.title')}
      message={t('sun.noCoordinates.message')}
      actionLabel={t('sun.noCoordinates.action')}
      onPress={() => navigate('PlanForm')}
    />
  );
}
