import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '~/components/ui';
import { hasWindWarning } from '~/features/layoutCheck';
import type { Plan } from '~/features/plan';
import { useFormatter } from '~/hooks/useFormatter';

import { usePlanWeather } from '../hooks/usePlanWeather';
import { formatPhoneTime, formatSummary } from '../util/formatWeather';
import { ConditionIcon } from './ConditionIcon';

/** A row for a plan's card with the cached weather of its stay. Renders nothing without any. */
export function StayWeatherRow({ plan, onPress }: { plan: Plan; onPress: () => void }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { stay, cache, now } = usePlanWeather(plan);
  const { summary, isComplete } = stay;
  if (!summary || !cache) return null;

  const { condition, temperatures, wind, rain } = formatSummary(summary, isComplete, formatter);
  const isWindy = hasWindWarning(summary.windiestHour.windSpeedMs);
  const caption = [
    t('weather.updated', { time: formatPhoneTime(new Date(cache.fetchedAt), now, formatter) }),
    summary.isOutlook && t('weather.days.outlook'),
    !isComplete && t('weather.days.partialStay'),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Pressable
      role="button"
      aria-label={[t('weather.card'), condition, temperatures, wind, rain, caption].join(', ')}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2.5 border-t border-border py-2 pl-card pr-4 active:opacity-60"
    >
      <ConditionIcon symbol={summary.symbol} />
      <View className="flex-1">
        <Text variant="secondary" isTabular className="font-semibold">
          {temperatures} ·{' '}
          <Text
            variant="secondary"
            color={isWindy ? 'warning' : 'foreground'}
            className="font-semibold"
          >
            {wind}
          </Text>{' '}
          · {rain}
        </Text>
        <Text variant="caption" color="mutedForeground">
          {caption}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="mutedForeground" size={18} />
    </Pressable>
  );
}
