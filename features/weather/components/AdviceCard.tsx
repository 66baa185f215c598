import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WindIcon from 'lucide-react-native/icons/wind';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { Button, Icon, RowBadge, IconButton, Text, type Tone } from '~/components/ui';
import { getWindLevel, hasWindWarning } from '~/features/layoutCheck';
import type { PlacedItem, Plan, PlanWind } from '~/features/plan';
import { useAnnouncement } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';
import { formatCompassPoint } from '~/lib/format';
import { isShelter } from '~/lib/items/itemKinds';

import type { PeakWeather } from '../util/chosenWind';
import {
  formatItemAdvice,
  formatRain,
  formatShelterWarnings,
  formatWindSource,
} from '../util/formatWeather';
import { getShelterRotations, hasRainWarning, type ShelterRotation } from '../util/windAdvice';

function AdviceLine({ icon, tone, text }: { icon: LucideIcon; tone: Tone; text: string }) {
  useAnnouncement([text]);
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={icon} color={tone} size={15} />
      <Text
        variant="secondary"
        color={tone === 'wind' ? 'foreground' : tone}
        numberOfLines={3}
        className={tone === 'mutedForeground' ? 'flex-1' : 'flex-1 font-semibold'}
      >
        {text}
      </Text>
    </View>
  );
}

function Headline({
  wind,
  tripDate,
  isCalm,
}: {
  wind: PlanWind;
  tripDate: string;
  isCalm: boolean;
}) {
  const { t, language } = useTranslation();
  const upwind = formatCompassPoint(wind.fromDeg, t);
  const downwind = formatCompassPoint(wind.fromDeg + 180, t);
  const title = isCalm ? t('weather.advice.calm') : t('weather.advice.tarp', { direction: upwind });
  const detail = isCalm
    ? t('weather.advice.calmDetail')
    : t('weather.advice.tent', { direction: downwind });
  useAnnouncement([title, detail]);
  return (
    <View className="ml-2.5 flex-1">
      <Text variant="caption" color="mutedForeground">
        {formatWindSource(wind, tripDate, language)}
      </Text>
      <Text className="text-[14px] font-bold leading-[19px]">{title}</Text>
      <Text variant="secondary" color="mutedForeground">
        {detail}
      </Text>
    </View>
  );
}

function Warnings({ peak, isWholeDay }: { peak: PeakWeather; isWholeDay: boolean }) {
  const { t } = useTranslation();
  const rainKey = isWholeDay ? 'weather.advice.rainOnDay' : 'weather.advice.rain';
  return (
    <>
      {hasWindWarning(peak.speedMs) && (
        <AdviceLine icon={TriangleAlert} tone="warning" text={t('weather.advice.strong')} />
      )}
      {getWindLevel(peak.speedMs) === 'severe' && (
        <AdviceLine icon={TriangleAlert} tone="destructive" text={t('weather.advice.severe')} />
      )}
      {hasRainWarning(peak.hourlyRainMm) && (
        <AdviceLine
          icon={CloudRain}
          tone="wind"
          text={t(rainKey, { amount: formatRain(peak.hourlyRainMm, t) })}
        />
      )}
    </>
  );
}

interface ShelterAdviceProps {
  wind: PlanWind;
  plan: Plan;
  items: readonly PlacedItem[];
  onRotateItems: (rotations: ShelterRotation[]) => void;
}

function ShelterAdvice({ wind, plan, items, onRotateItems }: ShelterAdviceProps) {
  const { t } = useTranslation();
  const rotations = getShelterRotations(items, wind, plan.northBearing);
  const itemAdvice = formatItemAdvice(items, wind, plan.northBearing, t);
  const warnings = rotations.length === 0 ? formatShelterWarnings(plan.outline, items, t) : '';

  function renderAction() {
    if (rotations.length > 0) {
      return (
        <Button
          label={t('weather.advice.turn')}
          icon={RotateCw}
          onPress={() => onRotateItems(rotations)}
          className="mt-1 min-h-11"
        />
      );
    }
    if (!items.some(isShelter)) {
      return (
        <AdviceLine icon={Info} tone="mutedForeground" text={t('weather.advice.noShelters')} />
      );
    }
    return itemAdvice ? (
      <AdviceLine icon={Lock} tone="mutedForeground" text={t('weather.advice.locked')} />
    ) : (
      <AdviceLine icon={Check} tone="primary" text={t('weather.advice.turned')} />
    );
  }

  return (
    <>
      {itemAdvice ? <AdviceLine icon={Info} tone="mutedForeground" text={itemAdvice} /> : null}
      {renderAction()}
      {warnings ? <AdviceLine icon={TriangleAlert} tone="warning" text={warnings} /> : null}
    </>
  );
}

interface AdviceCardProps extends ShelterAdviceProps {
  peak: PeakWeather;
  onClear: () => void;
}

export function AdviceCard({ peak, onClear, ...shelterProps }: AdviceCardProps) {
  const { t } = useTranslation();
  const { wind, plan } = shelterProps;
  const isCalm = getWindLevel(wind.speedMs) === 'calm';

  return (
    <View className="gap-1 rounded-tile bg-background px-2.5 pb-2.5 pt-2">
      <View className="-mr-2.5 flex-row items-center">
        <RowBadge icon={WindIcon} tone="wind" />
        <Headline wind={wind} tripDate={plan.tripDate} isCalm={isCalm} />
        <IconButton
          label={t('weather.advice.clear')}
          icon={X}
          color="mutedForeground"
          onPress={onClear}
        />
      </View>
      <Warnings peak={peak} isWholeDay={wind.source === 'day'} />
      {!isCalm && <ShelterAdvice {...shelterProps} />}
    </View>
  );
}
