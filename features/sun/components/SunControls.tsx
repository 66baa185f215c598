import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactNode } from 'react';
import { View, type Text as NativeText } from 'react-native';

import { compactFontScale, Icon, IconButton, Text } from '~/components/ui';
import { useInitialFocus } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';
import { formatTime } from '~/lib/format';

import { isSolarMidnight, type Daylight } from '../util/daylight';
import { formatSolarPosition } from '../util/readout';
import { formatUtcOffset } from '../util/siteClock';
import { getSolarPosition } from '../util/solarPosition';
import type { SunDay } from '../util/sunDay';
import { SunSlider } from './SunSlider';

const eventIcons: Record<'sunrise' | 'sunset', LucideIcon> = { sunrise: Sunrise, sunset: Sunset };

/** One end of the slider: the event, or solar midnight on a day without it. */
function DayLimit({ daylight, event }: { daylight: Daylight; event: 'sunrise' | 'sunset' }) {
  const { t } = useTranslation();
  const time = event === 'sunrise' ? daylight.start : daylight.end;
  const isMidnight = isSolarMidnight(time, daylight);
  const midnightIcon = daylight.kind === 'polarNight' ? Moon : Sun;
  return (
    <View
      accessible
      aria-label={t(isMidnight ? 'sun.solarMidnight' : `sun.${event}`, { time: formatTime(time) })}
      className="flex-row items-center gap-1"
    >
      <Icon
        icon={isMidnight ? midnightIcon : eventIcons[event]}
        size={15}
        color="mutedForeground"
      />
      <Caption text={formatTime(time)} />
    </View>
  );
}

function Caption({ text }: { text: string }) {
  return (
    <Text
      variant="secondary"
      color="mutedForeground"
      isTabular
      maxFontSizeMultiplier={compactFontScale}
      className="shrink text-center"
    >
      {text}
    </Text>
  );
}

interface SunControlsProps {
  day: SunDay;
  time: Date;
  isPlaying: boolean;
  /** A button at the end of the first row. */
  action: ReactNode;
  onTimeChange: (time: Date) => void;
  onTogglePlay: () => void;
}

/** Play, the time, the sun's direction and height, and the slider between sunrise and sunset. */
export function SunControls({
  day,
  time,
  isPlaying,
  action,
  onTimeChange,
  onTogglePlay,
}: SunControlsProps) {
  const { t } = useTranslation();
  const headingRef = useInitialFocus<NativeText>();
  const phoneTime = formatTime(time);
  const siteTime = day.siteClock?.(time);
  const isSameClock = siteTime === phoneTime;
  const siteTimeText = siteTime && !isSameClock ? t('sun.siteTime', { time: siteTime }) : null;
  const positionText = formatSolarPosition(getSolarPosition(time, day.coordinates), t);

  return (
    <View className="px-card pb-1">
      <View className="flex-row items-center gap-3">
        <IconButton
          label={t(isPlaying ? 'sun.pause' : 'sun.play')}
          icon={isPlaying ? Pause : Play}
          variant="primary"
          onPress={onTogglePlay}
        />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text
              ref={headingRef}
              accessible
              role="heading"
              variant="figure"
              isTabular
              maxFontSizeMultiplier={compactFontScale}
            >
              {phoneTime}
            </Text>
            {siteTimeText ? (
              <Text
                variant="secondary"
                color="warning"
                isTabular
                maxFontSizeMultiplier={compactFontScale}
                className="font-semibold"
              >
                {siteTimeText}
              </Text>
            ) : null}
          </View>
          {/* One line at every step, because a change of the sheet's height refits the plan. */}
          <Text
            variant="secondary"
            color="mutedForeground"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={compactFontScale}
            className="h-5"
          >
            {positionText}
          </Text>
        </View>
        {action}
      </View>
      <SunSlider
        day={day}
        time={time}
        valueText={[phoneTime, siteTimeText, positionText].filter(Boolean).join(', ')}
        onChange={onTimeChange}
      />
      <View className="flex-row items-center justify-between gap-2 pt-0.5">
        <DayLimit daylight={day.daylight} event="sunrise" />
        {!isSameClock && <Caption text={t('sun.phoneTime', { offset: formatUtcOffset(time) })} />}
        <DayLimit daylight={day.daylight} event="sunset" />
      </View>
    </View>
  );
}
