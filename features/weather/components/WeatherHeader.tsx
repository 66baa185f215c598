import Compass from 'lucide-react-native/icons/compass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { Button, CardTitle, Icon, IconButton, Text } from '~/components/ui';
import { useFormatter } from '~/hooks/useFormatter';
import { useServices } from '~/hooks/useServices';
import { useTheme } from '~/hooks/useTheme';
import { useToast } from '~/hooks/useToast';

import type { LoadState } from '../hooks/useForecastLoader';
import { minRefreshIntervalMs } from '../model/forecast';
import type { WeatherCache } from '../model/weatherCache';
import { isCacheFresh } from '../util/forecastCache';
import { formatPhoneTime } from '../util/formatWeather';

interface WeatherHeaderProps {
  cache: WeatherCache | undefined;
  state: LoadState;
  isManual: boolean;
  hasManualButton: boolean;
  onRefresh: () => void;
  onManualChange: (isManual: boolean) => void;
}

function RefreshButton({ cache, state: { status }, onRefresh }: WeatherHeaderProps) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { colors } = useTheme();
  const { getNow } = useServices();
  const showToast = useToast();
  if (!cache || status === 'offline' || status === 'suspended') return null;
  const isLoading = status === 'loading';
  const updatedText = t('weather.updated', {
    time: formatPhoneTime(new Date(cache.fetchedAt), getNow(), formatter),
  });

  return (
    <Pressable
      role="button"
      aria-label={t('weather.refresh')}
      accessibilityHint={updatedText}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => {
        if (!isCacheFresh(cache, getNow(), minRefreshIntervalMs)) onRefresh();
        else void showToast({ message: t('weather.upToDate') });
      }}
      className="min-h-11 shrink flex-row items-center gap-1.5 px-1 active:opacity-60"
    >
      <Text variant="caption" color="mutedForeground" isTabular className="shrink text-right">
        {updatedText}
      </Text>
      {isLoading ? (
        <ActivityIndicator color={colors.mutedForeground} />
      ) : (
        <Icon icon={RefreshCw} color="mutedForeground" size={14} />
      )}
    </Pressable>
  );
}

export function WeatherHeader(props: WeatherHeaderProps) {
  const { isManual, hasManualButton, onManualChange } = props;
  const { t } = useFormatter();
  return (
    <View className="-mr-2.5 -mt-2 min-h-11 flex-row items-center">
      <CardTitle title={t('weather.title')} hasInitialFocus className="mr-auto shrink-0" />
      {isManual ? (
        <Button
          label={t('weather.manual.showForecast')}
          variant="ghost"
          size="small"
          onPress={() => onManualChange(false)}
          className="shrink"
        />
      ) : (
        <View className={hasManualButton ? 'shrink' : 'shrink pr-2.5'}>
          <RefreshButton {...props} />
        </View>
      )}
      {hasManualButton && (
        <IconButton
          label={t('weather.manual.open')}
          icon={Compass}
          color="primary"
          onPress={() => onManualChange(true)}
        />
      )}
    </View>
  );
}
