import Hourglass from 'lucide-react-native/icons/hourglass';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { View } from 'react-native';

import { Button, Notice, NoticeButton } from '~/components/ui';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';

import type { SensorRequest } from '../hooks/useSensorRequest';

interface SensorNoticeProps {
  sensor: 'location' | 'north';
  request: SensorRequest;
}

/** What to do while `request` is pending, or after it failed. Otherwise renders nothing. */
export function SensorNotice({ sensor, request: { isPending, error, cancel } }: SensorNoticeProps) {
  const { t } = useTranslation();
  const { system } = useServices();
  if (isPending) {
    return (
      <Notice
        icon={Hourglass}
        tone="primary"
        message={t(`plans.${sensor}.pending`)}
        detail={t(`plans.${sensor}.pendingHint`)}
        action={<NoticeButton label={t('common.cancel')} onPress={cancel} />}
      />
    );
  }
  if (!error) return null;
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
