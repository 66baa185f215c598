import Check from 'lucide-react-native/icons/check';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { Pressable, View } from 'react-native';

import { Icon, Notice, Text } from '~/components/ui';
import type { PlanWind } from '~/features/plan';
import { formatWindSpeed, useSetting } from '~/features/settings';
import { useTranslation } from '~/hooks/useTranslation';
import { formatCompassPoint, formatTime } from '~/lib/format';
import { cn } from '~/lib/theme/cn';

import { formatRain, formatWind } from '../util/formatWeather';
import type { WeatherSummary } from '../util/summarizeHours';

function Statistic({ label, value }: { label: string; value: string }) {
  return (
    <View>
      <Text variant="caption" color="mutedForeground">
        {label}
      </Text>
      <Text variant="secondary" isTabular className="font-bold">
        {value}
      </Text>
    </View>
  );
}

interface TripDaySummaryProps {
  summary: WeatherSummary;
  isSelected: boolean;
  onWindChange: (wind: PlanWind) => void;
}

export function TripDaySummary({ summary, isSelected, onWindChange }: TripDaySummaryProps) {
  const { t } = useTranslation();
  const windUnit = useSetting('windUnit');
  const { prevailingWind, strongestHour, totalRainMm, windTurn } = summary;

  return (
    <View className="gap-1.5 pb-1.5">
      <View
        className={cn(
          'rounded-field border',
          isSelected ? 'border-accent bg-accent' : 'border-border',
        )}
      >
        <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-1 px-2.5 py-2">
          <Statistic
            label={t('weather.summary.prevailing')}
            value={
              prevailingWind
                ? formatWind(prevailingWind, windUnit, t)
                : t('weather.summary.variable')
            }
          />
          <Statistic
            label={t('weather.summary.strongest', {
              time: formatTime(new Date(strongestHour.time)),
            })}
            value={formatWindSpeed(strongestHour.windSpeedMs, windUnit, t)}
          />
          <Statistic label={t('weather.summary.totalRain')} value={formatRain(totalRainMm, t)} />
        </View>
        {prevailingWind && (
          <Pressable
            role="radio"
            aria-label={t('weather.summary.use')}
            aria-checked={isSelected}
            onPress={() => onWindChange({ source: 'day', ...prevailingWind })}
            className="min-h-11 flex-row items-center justify-center gap-1.5 border-t border-border px-2.5 active:opacity-60"
          >
            {isSelected && <Icon icon={Check} color="primary" size={16} />}
            <Text variant="secondary" color="primary" className="shrink font-semibold">
              {t('weather.summary.use')}
            </Text>
          </Pressable>
        )}
      </View>
      {windTurn && (
        <Notice
          icon={Shuffle}
          message={t('weather.summary.windTurns', {
            from: formatCompassPoint(windTurn.from.windFromDeg, t),
            fromTime: formatTime(new Date(windTurn.from.time)),
            to: formatCompassPoint(windTurn.to.windFromDeg, t),
            toTime: formatTime(new Date(windTurn.to.time)),
          })}
        />
      )}
    </View>
  );
}
