import { View } from 'react-native';

import { ScrollScreen, Text } from '~/components/ui';
import { SceneIllustration } from '~/features/scene';
import { CreditsCard, PrivacyCard } from '~/features/settings';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';

export function AboutScreen() {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <ScrollScreen title={t('settings.about.title')}>
      <View className="items-center gap-1 pb-3">
        <SceneIllustration subject="plans" />
        <Text variant="figure" className="pt-2">
          Sunpitch
        </Text>
        <Text className="text-center">{t('settings.about.tagline')}</Text>
        <Text variant="secondary" color="mutedForeground">
          {t('settings.about.version', { version: system.appVersion })}
        </Text>
      </View>
      <PrivacyCard />
      <CreditsCard />
    </ScrollScreen>
  );
}
