import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { View, type ViewProps } from 'react-native';

import { compactFontScale, Icon, Text } from '~/components/ui';
import { getDayPercent, isSolarMidnight, type SunDay } from '~/features/sun';
import { useFormatter } from '~/hooks/useFormatter';
import { useLayoutSize } from '~/hooks/useLayoutSize';

const eventIcons = { sunrise: Sunrise, sunset: Sunset };
const hourIntervals = [1, 2, 3, 4, 6];
const labelWidthPx = 40;

const labelProps = {
  variant: 'caption',
  color: 'mutedForeground',
  isTabular: true,
  maxFontSizeMultiplier: compactFontScale,
} as const;

/** One end of the axis: the event, or solar midnight on a day without it. */
function DayLimit({
  day,
  event,
  onLayout,
}: { day: SunDay; event: 'sunrise' | 'sunset' } & Pick<ViewProps, 'onLayout'>) {
  const { t, formatTime, formatSiteTime } = useFormatter();
  const { daylight, coordinates } = day;
  const time = event === 'sunrise' ? daylight.start : daylight.end;
  const isMidnight = isSolarMidnight(time, daylight);
  const midnightIcon = daylight.kind === 'polarNight' ? Moon : Sun;
  return (
    <View
      accessible
      aria-label={t(isMidnight ? 'sun.solarMidnight' : `sun.${event}`, {
        time: formatSiteTime(time, coordinates),
      })}
      onLayout={onLayout}
      className="flex-row items-center gap-1"
    >
      <Icon
        icon={isMidnight ? midnightIcon : eventIcons[event]}
        size={13}
        color="mutedForeground"
      />
      <Text {...labelProps}>{formatTime(time)}</Text>
    </View>
  );
}

/** Evenly spaced whole hours whose labels fit between the two ends, each `endWidthPx` wide. */
function getAxisHours({ daylight, steps }: SunDay, widthPx: number, endWidthPx: number) {
  const hourWidthPx = (60 * widthPx) / differenceInMinutes(daylight.end, daylight.start);
  const interval = hourIntervals.find((hourCount) => hourCount * hourWidthPx >= labelWidthPx) ?? 6;
  return steps
    .filter((time) => time.getMinutes() === 0 && time.getHours() % interval === 0)
    .map((time) => ({ time, x: (widthPx * getDayPercent(time, daylight)) / 100 }))
    .filter(({ x }) => Math.min(x, widthPx - x) >= endWidthPx + labelWidthPx / 2);
}

export function HourAxis({ day }: { day: SunDay }) {
  const { formatHour } = useFormatter();
  const axis = useLayoutSize();
  const end = useLayoutSize();
  const hours = axis.size && end.size ? getAxisHours(day, axis.size.width, end.size.width) : [];
  return (
    <View onLayout={axis.onLayout} className="flex-row justify-between">
      <DayLimit day={day} event="sunrise" onLayout={end.onLayout} />
      {hours.map(({ time, x }) => (
        <Text
          key={x}
          {...labelProps}
          aria-hidden
          accessible={false}
          className="absolute text-center"
          style={{ left: x - labelWidthPx / 2, width: labelWidthPx }}
        >
          {formatHour(time)}
        </Text>
      ))}
      <DayLimit day={day} event="sunset" />
    </View>
  );
}
