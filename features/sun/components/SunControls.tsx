import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactNode } from 'react';
import { View, type Text as NativeText } from 'react-native';

import { compactFontScale, Icon, IconButton, Text, type TextProps } from '~/components/ui';
import { useInitialFocus } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';
import { formatTime } from '~/lib/format';

import { useSunStep } from '../hooks/useSunStep';
import { isSolarMidnight, type Daylight } from '../util/daylight';
import type { SunDay } from '../util/sunDay';
import type { SunStep } from '../util/sunStep';
import { SunSlider } from './SunSlider';

const eventIcons: Record<'sunrise' | 'sunset', LucideIcon> = { sunrise: Sunrise, sunset: Sunset };

const captionProps = {
  variant: 'secondary',
  color: 'mutedForeground',
  isTabular: true,
  maxFontSizeMultiplier: compactFontScale,
  className: 'shrink text-center',
} as const;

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
      <Text {...captionProps}>{formatTime(time)}</Text>
    </View>
  );
}

/** One of the step's texts. It renders nothing while that text is null. */
function StepText({ name, ...textProps }: TextProps & { name: keyof SunStep['texts'] }) {
  const text = useSunStep().texts[name];
  if (text === null) return null;
  return (
    <Text maxFontSizeMultiplier={compactFontScale} {...textProps}>
      {text}
    </Text>
  );
}

interface SunControlsProps {
  day: SunDay;
  isPlaying: boolean;
  /** A button at the end of the first row. */
  action: ReactNode;
  onTimeChange: (time: Date) => void;
  onTogglePlay: () => void;
}

/** Play, the time, the sun's direction and height, and the slider between sunrise and sunset. */
export function SunControls({
  day,
  isPlaying,
  action,
  onTimeChange,
  onTogglePlay,
}: SunControlsProps) {
  const { t } = useTranslation();
  const headingRef = useInitialFocus<NativeText>();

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
            <StepText
              name="phoneTime"
              ref={headingRef}
              accessible
              role="heading"
              variant="figure"
              isTabular
            />
            <StepText
              name="siteTime"
              variant="secondary"
              color="warning"
              isTabular
              className="font-semibold"
            />
          </View>
          {/* One line at every step, because a change of the sheet's height refits the plan. */}
          <StepText
            name="position"
            variant="secondary"
            color="mutedForeground"
            numberOfLines={1}
            adjustsFontSizeToFit
            className="h-5"
          />
        </View>
        {action}
      </View>
      <SunSlider day={day} onChange={onTimeChange} />
      <View className="flex-row items-center justify-between gap-2 pt-0.5">
        <DayLimit daylight={day.daylight} event="sunrise" />
        <StepText name="phoneZone" {...captionProps} />
        <DayLimit daylight={day.daylight} event="sunset" />
      </View>
    </View>
  );
}
