import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Compass from 'lucide-react-native/icons/compass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { Button, CardTitle, compactFontScale, Icon, IconButton, Text } from '~/components/ui';
import { useServices } from '~/hooks/useServices';
import { useTheme } from '~/hooks/useTheme';
import { useToast } from '~/hooks/useToast';
import { useTranslation } from '~/hooks/useTranslation';
import { toCalendarDate } from '~/lib/calendarDate';
import { cn } from '~/lib/theme/cn';

import type { Forecast } from '../hooks/useForecast';
import { formatDatedTime } from '../util/formatWeather';

function RefreshButton({ forecast }: { forecast: Forecast }) {
  const { t, language } = useTranslation();
  const { colors } = useTheme();
  const showToast = useToast();
  const today = toCalendarDate(useServices().getNow());
  const { status, cache, refresh } = forecast;
  if (!cache || status === 'offline') return null;
  const isLoading = status === 'loading';
  const updatedText = t('weather.updated', {
    time: formatDatedTime(new Date(cache.fetchedAt), today, language),
  });

  return (
    <Pressable
      role="button"
      aria-label={t('weather.refresh')}
      accessibilityHint={updatedText}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => {
        if (!refresh()) void showToast({ message: t('weather.upToDate') });
      }}
      className="min-h-11 shrink flex-row items-center gap-1.5 px-1 active:opacity-60"
    >
      <Text
        variant="secondary"
        color="mutedForeground"
        isTabular
        maxFontSizeMultiplier={compactFontScale}
        className="shrink text-right"
      >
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

interface WeatherHeaderProps {
  forecast: Forecast;
  isManual: boolean;
  onShowManual: () => void;
  onShowForecast: () => void;
}

export function WeatherHeader(props: WeatherHeaderProps) {
  const { forecast, isManual, onShowManual, onShowForecast } = props;
  const { t } = useTranslation();
  return (
    <View className="-mr-2.5 -mt-2 min-h-11 flex-row items-center">
      <CardTitle
        title={t('weather.title')}
        hasInitialFocus
        className={cn('mr-auto', (isManual || forecast.cache) && 'max-w-[50%]')}
      />
      {isManual ? (
        <Button
          label={t('weather.manual.showForecast')}
          icon={CloudSun}
          variant="ghost"
          size="small"
          onPress={onShowForecast}
          className="shrink"
        />
      ) : (
        <RefreshButton forecast={forecast} />
      )}
      {!isManual && forecast.cache && (
        <IconButton
          label={t('weather.manual.open')}
          icon={Compass}
          color="primary"
          onPress={onShowManual}
        />
      )}
    </View>
  );
}
