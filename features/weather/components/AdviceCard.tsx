import Check from 'lucide-react-native/icons/check';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { Button, IconButton, Text } from '~/components/ui';
import { getWindLevel } from '~/features/layoutCheck';
import type { PlacedItem, Plan } from '~/features/plan';
import { useFormatter } from '~/hooks/useFormatter';
import { useAnnouncement } from '~/hooks/useScreenReader';
import { formatCompassPoint } from '~/lib/format';
import { cn } from '~/lib/theme/cn';

import { getHourWind } from '../util/forecastHours';
import {
  formatCurrentWindSource,
  formatStayTime,
  formatRain,
  formatShortWind,
} from '../util/formatWeather';
import type { CurrentWind } from '../util/planWeather';
import type { StayForecast } from '../util/stayForecast';
import { getShelterState, getWeatherAdvice, type WeatherAdvice } from '../util/weatherAdvice';
import { AdviceLine } from './AdviceLine';

export interface AdviceActions {
  /** The current wind is shown in place of the plan's hand-set wind, which is kept. */
  isPreview: boolean;
  onApplyPreview: () => void;
  onTurnShelters: () => void;
  onClearWind: () => void;
}

interface AdviceCardProps extends AdviceActions {
  plan: Plan;
  items: readonly PlacedItem[];
  stay: StayForecast;
  currentWind: CurrentWind;
}

function useHeadline(
  { plan, stay, currentWind: { wind } }: AdviceCardProps,
  advice: WeatherAdvice,
) {
  const formatter = useFormatter();
  const { t } = formatter;

  function getCalmDetail() {
    const hour = stay.summary?.windiestHour;
    if (hour && getWindLevel(hour.windSpeedMs) !== 'calm') {
      return t('weather.advice.strongest', {
        wind: formatShortWind(getHourWind(hour), formatter),
        time: formatStayTime(hour.time, plan, formatter),
      });
    }
    return stay.isComplete || stay.isPast ? undefined : t('weather.advice.incomplete');
  }

  switch (advice.headline) {
    case 'direction':
      return {
        title: t('weather.advice.tarp', { direction: formatCompassPoint(wind.fromDeg, t) }),
        detail: t('weather.advice.tent', { direction: formatCompassPoint(wind.fromDeg + 180, t) }),
      };
    case 'allClear':
      return { title: t('weather.advice.allClear'), detail: t('weather.advice.allClearDetail') };
    case 'calm':
      return { title: t(`weather.advice.calm.${wind.source}`), detail: getCalmDetail() };
    case 'past':
      return { title: t('weather.advice.past'), detail: formatShortWind(wind, formatter) };
  }
}

/** A component of its own, so that a screen reader announces it before the lines that follow it. */
function Headline({ title, detail }: { title: string; detail?: string }) {
  useAnnouncement([title, detail]);
  return <Text className="font-bold">{title}</Text>;
}

function AdviceAction(props: AdviceCardProps & { advice: WeatherAdvice }) {
  const { plan, items, currentWind, advice } = props;
  const { t } = useFormatter();

  if (props.isPreview) {
    return (
      <Button
        className="mt-1.5 min-h-11"
        label={t('weather.advice.applyPreview')}
        variant="secondary"
        size="small"
        onPress={props.onApplyPreview}
      />
    );
  }
  if (advice.headline !== 'direction') return null;

  switch (getShelterState(items, currentWind.wind, plan)) {
    case 'turnable':
      return (
        <Button
          className="mt-1.5 min-h-11"
          label={t('weather.advice.turn')}
          icon={RotateCw}
          onPress={props.onTurnShelters}
        />
      );
    case 'aligned':
      return <AdviceLine icon={Check} tone="primary" text={t('weather.advice.turned')} />;
    case 'locked':
      return <AdviceLine icon={Lock} tone="mutedForeground" text={t('weather.advice.locked')} />;
    case 'none':
      return null;
  }
}

export function AdviceCard(props: AdviceCardProps) {
  const { plan, items, stay, currentWind, isPreview, onClearWind } = props;
  const formatter = useFormatter();
  const { t } = formatter;
  const advice = getWeatherAdvice(currentWind, stay, items);
  const { tarpDown, strongWind, rain } = advice;
  const { title, detail } = useHeadline(props, advice);
  const { wind, hour, previousWind, expiredTime } = currentWind;
  // Clearing a wind that follows the stay's forecast would change nothing.
  const isClearable = wind.source !== 'day' || !hour || expiredTime !== undefined;

  function formatWarningTime({ time }: { time: string | null }) {
    return time && time !== currentWind.time ? formatStayTime(time, plan, formatter) : undefined;
  }

  return (
    <View className="gap-0.5 rounded-tile bg-background px-3 py-2.5">
      <View className={cn(isClearable && 'pr-7')}>
        <Text variant="caption" color="mutedForeground">
          {formatCurrentWindSource({ currentWind, stay }, plan, formatter)}
        </Text>
        {tarpDown && (
          <AdviceLine
            icon={TriangleAlert}
            tone="destructive"
            text={t('weather.advice.severe')}
            detail={formatWarningTime(tarpDown)}
          />
        )}
        <Headline title={title} detail={detail} />
      </View>
      {detail ? (
        <Text variant="secondary" color="mutedForeground">
          {detail}
        </Text>
      ) : null}
      {expiredTime && (
        <AdviceLine
          icon={History}
          tone="mutedForeground"
          text={t('weather.advice.expired', { time: formatStayTime(expiredTime, plan, formatter) })}
        />
      )}
      {previousWind && (
        <AdviceLine
          icon={History}
          tone="warning"
          text={t('weather.advice.changed', {
            previous: formatShortWind(previousWind, formatter),
            current: formatShortWind(wind, formatter),
          })}
        />
      )}
      {strongWind && (
        <AdviceLine
          icon={TriangleAlert}
          tone="warning"
          text={t('weather.advice.strong')}
          detail={tarpDown?.time === strongWind.time ? undefined : formatWarningTime(strongWind)}
        />
      )}
      {rain && (
        <AdviceLine
          icon={CloudRain}
          tone="wind"
          text={t(rain.time ? 'weather.advice.stayRain' : 'weather.advice.rain', {
            amount: formatRain(rain.rainMm),
          })}
          detail={formatWarningTime(rain)}
        />
      )}
      <AdviceAction {...props} advice={advice} />
      {isClearable && (
        <IconButton
          label={t(isPreview ? 'weather.advice.closePreview' : 'weather.advice.clear')}
          icon={X}
          color="mutedForeground"
          onPress={onClearWind}
          className="absolute right-0 top-0"
        />
      )}
    </View>
  );
}
