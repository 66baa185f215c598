import { format } from 'date-fns/format';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { View, type Text as NativeText } from 'react-native';

import { compactFontScale, IconButton, Text } from '~/components/ui';
import { formatSolarPosition, getSolarPosition, type SunDay } from '~/features/sun';
import { useFormatter } from '~/hooks/useFormatter';
import { useInitialFocus } from '~/hooks/useScreenReader';
import { getSiteOffsetMinutes } from '~/lib/siteClock';

import { usePlayback } from '../hooks/usePlayback';
import { useShownStep } from '../hooks/useSunDay';
import { formatDayNote } from '../util/skylineText';
import { DayPicker } from './DayPicker';
import { HourAxis } from './HourAxis';
import { SunSlider } from './SunSlider';

/** Names the phone's clock and gives the campsite's. */
function ClockNote({ day }: { day: SunDay }) {
  const { t, formatCampTime } = useFormatter();
  const time = new Date(useShownStep(day, (step) => step.getTime()));
  const campTime = formatCampTime(time, day.coordinates);
  const phoneZone = t('sun.phoneTime', { offset: format(time, 'O').replace('GMT', 'UTC') });
  return (
    <Text variant="caption" color="warning" isTabular maxFontSizeMultiplier={compactFontScale}>
      {campTime ? `${phoneZone} · ${t('sun.siteTime', { time: campTime })}` : phoneZone}
    </Text>
  );
}

/** Its height is the same at every step, because a change of the sheet's height refits the plan. */
function ShownTime({ day }: { day: SunDay }) {
  const { t, formatTime } = useFormatter();
  const headingRef = useInitialFocus<NativeText>();
  const time = new Date(useShownStep(day, (step) => step.getTime()));
  return (
    <View className="flex-1">
      <Text
        numberOfLines={1}
        // At its regular size it is as large as body text at a font scale of 1.7.
        maxFontSizeMultiplier={1}
        ref={headingRef}
        accessible
        role="heading"
        variant="figure"
        isTabular
        adjustsFontSizeToFit
        className="h-8"
      >
        {formatTime(time)}
      </Text>
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={compactFontScale}
        variant="secondary"
        color="mutedForeground"
        adjustsFontSizeToFit
        className="h-[22px]"
      >
        {formatSolarPosition(getSolarPosition(time, day.coordinates), t)}
      </Text>
    </View>
  );
}

/** Play, the time, the sun's direction and height, the day, and the slider over its hour axis. */
export function SunControls({ day }: { day: SunDay }) {
  const { t } = useFormatter();
  const { isPlaying, togglePlay } = usePlayback(day.steps);
  const { daylight, coordinates } = day;
  const note = formatDayNote(day, t);
  const hasPhoneClock =
    getSiteOffsetMinutes(daylight.solarNoon, coordinates) ===
    -daylight.solarNoon.getTimezoneOffset();
  return (
    <View className="px-card pb-1">
      <View className="flex-row items-center gap-2.5">
        <IconButton
          label={t(isPlaying ? 'sun.pause' : 'sun.play')}
          icon={isPlaying ? Pause : Play}
          variant="primary"
          onPress={togglePlay}
        />
        <ShownTime day={day} />
        <DayPicker date={day.site.tripDate} />
      </View>
      {!hasPhoneClock && <ClockNote day={day} />}
      <SunSlider day={day} />
      <HourAxis day={day} />
      {note !== '' && (
        <Text
          variant="caption"
          color="mutedForeground"
          maxFontSizeMultiplier={compactFontScale}
          className="pt-0.5 text-center font-normal"
        >
          {note}
        </Text>
      )}
    </View>
  );
}
