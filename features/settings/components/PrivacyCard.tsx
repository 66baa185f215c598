import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Image from 'lucide-react-native/icons/image';
import Share from 'lucide-react-native/icons/share-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { View } from 'react-native';

import { Card, CardTitle, RowBadge, Text } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';

const topics = [
  { name: 'device', icon: Smartphone },
  { name: 'weather', icon: CloudSun },
  { name: 'photos', icon: Image },
  { name: 'sharing', icon: Share },
] as const;

export function PrivacyCard() {
  const { t } = useTranslation();
  return (
    <Card className="gap-4">
      <CardTitle title={t('settings.privacy.title')} />
      {topics.map(({ name, icon }) => (
        <View key={name} className="flex-row gap-3">
          <RowBadge icon={icon} />
          <View className="flex-1 gap-0.5">
            <Text variant="subheading" className="font-semibold">
              {t(`settings.privacy.${name}.title`)}
            </Text>
            <Text color="mutedForeground">{t(`settings.privacy.${name}.text`)}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
