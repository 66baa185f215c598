import type { LucideIcon } from 'lucide-react-native';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Info from 'lucide-react-native/icons/info';
import Shuffle from 'lucide-react-native/icons/shuffle';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import Umbrella from 'lucide-react-native/icons/umbrella';
import { View } from 'react-native';

import { Icon, Text, type Tone } from '~/components/ui';
import { getWindAlignment } from '~/features/layoutCheck';
import type { PlacedItem, Plan } from '~/features/plan';
import { useFormatter } from '~/hooks/useFormatter';
import type { Translate } from '~/lib/i18n/translator';
import { getItemName } from '~/lib/items/itemName';
import { getItemTraits } from '~/lib/items/itemTraits';

import { getHourWind, type ForecastHour } from '../util/forecastHours';
import { formatStayTime, formatShortWind } from '../util/formatWeather';
import type { CurrentWind } from '../util/planWeather';
import type { StayForecast } from '../util/stayForecast';
import { findTentsUnderTrees, getStayNotes, type StayNoteType } from '../util/stayNotes';

const appearances: Record<StayNoteType, { icon: LucideIcon; tone: Tone }> = {
  thunderUnderTree: { icon: CloudLightning, tone: 'destructive' },
  windUnderTree: { icon: TreeDeciduous, tone: 'destructive' },
  thunder: { icon: CloudLightning, tone: 'warning' },
  windTurns: { icon: Shuffle, tone: 'wind' },
  rainWhilePitching: { icon: Umbrella, tone: 'wind' },
  rainWhilePacking: { icon: Umbrella, tone: 'wind' },
  coldNight: { icon: ThermometerSnowflake, tone: 'wind' },
};

const hazardTypes: StayNoteType[] = ['thunderUnderTree', 'windUnderTree', 'thunder'];

function formatNames(items: readonly PlacedItem[], t: Translate): string {
  const names = new Set(items.map((item) => getItemName(item, t)));
  return [...names].join(t('weather.advice.nameSeparator'));
}

interface StayNotesProps {
  plan: Plan;
  items: readonly PlacedItem[];
  stay: StayForecast;
  currentWind: CurrentWind;
  /** `hazards` are the notes of `hazardTypes`, and `comfort` all others. */
  group: 'hazards' | 'comfort';
}

/** What the forecast means for the stay, then the tents and tarps that open into the wind. */
export function StayNotes({ plan, items, stay, currentWind, group }: StayNotesProps) {
  const { wind, isPast } = currentWind;
  const isHazardGroup = group === 'hazards';
  const formatter = useFormatter();
  const { t } = formatter;

  function formatNoteTime(hour: ForecastHour) {
    const time = formatStayTime(hour.time, plan, formatter);
    return hour.isOutlook ? t('weather.notes.approximateTime', { time }) : time;
  }

  const names = formatNames(findTentsUnderTrees(items), t);
  const notes = getStayNotes(stay, items, wind.fromDeg)
    .filter(({ type }) => hazardTypes.includes(type) === isHazardGroup)
    .map(({ type, hour }) => ({
      ...appearances[type],
      text: t(`weather.notes.${type}`, {
        time: formatNoteTime(hour),
        temperature: formatter.formatTemperature(hour.tempC),
        wind: formatShortWind(getHourWind(hour), formatter),
        names,
      }),
    }));
  const intoWindItems = items.filter(
    (item) =>
      !isHazardGroup && !isPast && getWindAlignment(item, wind, plan.northBearing) === 'intoWind',
  );
  for (const hasDoor of [true, false]) {
    const shelters = intoWindItems.filter((item) => getItemTraits(item).hasDoor === hasDoor);
    if (shelters.length === 0) continue;
    const key = hasDoor ? 'weather.notes.doorIntoWind' : 'weather.notes.openSideIntoWind';
    notes.push({ icon: Info, tone: 'warning', text: t(key, { names: formatNames(shelters, t) }) });
  }
  if (notes.length === 0) return null;

  return (
    <View className="gap-1.5 px-3">
      {notes.map(({ icon, tone, text }) => (
        <View key={text} className="flex-row items-center gap-2">
          <Icon icon={icon} color={tone} size={15} />
          <Text variant="secondary" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
