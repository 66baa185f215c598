import { Pressable } from 'react-native';

import { Text } from '~/components/ui';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';

import { licenceUrl } from '../model/forecast';

export function ProviderCredit() {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <Pressable
      role="link"
      onPress={() => void system.openUrl(licenceUrl)}
      className="min-h-11 justify-center active:opacity-60"
    >
      <Text variant="secondary" color="mutedForeground" className="text-center underline">
        {t('weather.credit')}
      </Text>
    </Pressable>
  );
}
