import { Pressable } from 'react-native';

import { Text } from '~/components/ui';
import { useOpenLink } from '~/hooks/useOpenLink';
import { useTranslation } from '~/hooks/useTranslation';

import { licenceUrl } from '../model/forecast';

export function ProviderCredit() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Pressable
      role="link"
      onPress={() => openLink(licenceUrl)}
      className="min-h-11 justify-center active:opacity-60"
    >
      <Text variant="secondary" color="mutedForeground" className="text-center underline">
        {t('weather.credit')}
      </Text>
    </Pressable>
  );
}
