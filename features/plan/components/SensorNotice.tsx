import LocateOff from 'lucide-react-native/icons/locate-off';
import { View } from 'react-native';

import { Button, Notice } from '~/components/ui';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';
import type { LocationError } from '~/services';

interface SensorNoticeProps {
  sensor: 'location' | 'north';
  error: LocationError;
}

export function SensorNotice({ sensor, error }: SensorNoticeProps) {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <View className="gap-1">
      <Notice icon={LocateOff} message={t(`plans.${sensor}.errors.${error}`)} />
      {error === 'permissionDenied' && (
        <Button
          label={t('common.openSettings')}
          variant="ghost"
          size="small"
          onPress={() => void system.openSettings()}
        />
      )}
    </View>
  );
}
