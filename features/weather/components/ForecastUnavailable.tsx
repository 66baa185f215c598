import Clock from 'lucide-react-native/icons/clock';
import Compass from 'lucide-react-native/icons/compass';
import MapPin from 'lucide-react-native/icons/map-pin';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ActivityIndicator, View } from 'react-native';

import { Button, RowBadge, Text } from '~/components/ui';
import { useFormatter } from '~/hooks/useFormatter';
import { useAnnouncement } from '~/hooks/useScreenReader';
import { useServices } from '~/hooks/useServices';
import { useTheme } from '~/hooks/useTheme';
import { useTranslation } from '~/hooks/useTranslation';

import type { LoadState } from '../hooks/useForecastLoader';
import { formatPhoneTime } from '../util/formatWeather';

const skeletonRowOpacities = [1, 0.8, 0.6, 0.4, 0.2];

const noConnection = {
  icon: WifiOff,
  title: 'weather.status.noCache',
  detail: 'weather.status.noCacheDetail',
} as const;

const messages = {
  offline: noConnection,
  unreachable: noConnection,
  timeout: { ...noConnection, icon: Clock, detail: 'weather.status.timeoutDetail' },
  suspended: { icon: Clock, title: 'weather.status.suspended', detail: 'weather.status.retryAt' },
  noCoordinates: {
    icon: MapPin,
    title: 'weather.status.noCoordinates',
    detail: 'weather.status.noCoordinatesDetail',
  },
} as const;

function LoadingSkeleton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement([t('weather.status.loading')]);
  return (
    <View className="gap-2">
      <View className="min-h-[84px] flex-row items-center justify-center gap-2.5 rounded-field bg-background px-3.5 py-2">
        <ActivityIndicator color={colors.primary} />
        <Text color="mutedForeground" className="shrink">
          {t('weather.status.loading')}
        </Text>
      </View>
      {skeletonRowOpacities.map((opacity) => (
        <View key={opacity} className="h-9 flex-row items-center gap-4 px-2.5" style={{ opacity }}>
          <View className="h-3.5 w-11 rounded-full bg-muted" />
          <View className="h-6 w-6 rounded-full bg-muted" />
          <View className="h-3.5 flex-1 rounded-full bg-muted" />
          <View className="h-3.5 w-11 rounded-full bg-muted" />
        </View>
      ))}
    </View>
  );
}

interface ForecastUnavailableProps {
  state: LoadState;
  onRetry: () => void;
  onAddLocation: () => void;
  onSetManualWind: () => void;
}

function FailureMessage(props: ForecastUnavailableProps & { status: keyof typeof messages }) {
  const { state, status, onRetry, onAddLocation, onSetManualWind } = props;
  const formatter = useFormatter();
  const { t } = formatter;
  const now = useServices().getNow();
  const { icon, title, detail } = messages[status];
  const time = state.status === 'suspended' ? formatPhoneTime(state.retryTime, now, formatter) : '';
  useAnnouncement([t(title), t(detail, { time })]);

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <RowBadge icon={icon} tone="wind" />
        <View className="flex-1">
          <Text variant="subheading">{t(title)}</Text>
          <Text variant="secondary" color="mutedForeground">
            {t(detail, { time })}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {status === 'noCoordinates' && (
          <Button
            label={t('weather.status.addLocation')}
            icon={MapPin}
            size="small"
            onPress={onAddLocation}
            className="grow"
          />
        )}
        {(status === 'timeout' || status === 'unreachable') && (
          <Button
            label={t('common.retry')}
            icon={RefreshCw}
            size="small"
            onPress={onRetry}
            className="grow"
          />
        )}
        <Button
          label={t('weather.manual.open')}
          icon={Compass}
          variant="secondary"
          size="small"
          onPress={onSetManualWind}
          className="grow"
        />
      </View>
    </View>
  );
}

/** Takes the place of the hours while there are none. */
export function ForecastUnavailable(props: ForecastUnavailableProps) {
  const { status } = props.state;
  if (status === 'loading' || status === 'loaded') return <LoadingSkeleton />;
  return <FailureMessage status={status} {...props} />;
}
