import { subDays } from 'date-fns/subDays';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import History from 'lucide-react-native/icons/history';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { compactFontScale, Notice, NoticeButton } from '~/components/ui';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';
import { parseCalendarDate, toCalendarDate } from '~/lib/calendarDate';
import { formatDate } from '~/lib/format';

import type { WeatherCache } from '../model/weatherCache';
import { getTripCoverage, type ForecastDay } from '../util/forecastDays';
import { formatDatedTime } from '../util/formatWeather';

/** The forecast's 48 hours first reach the trip day this many days before it. */
const forecastLeadDayCount = 2;

export function OfflineNotice({ cache }: { cache: WeatherCache }) {
  const { t, language } = useTranslation();
  const today = toCalendarDate(useServices().getNow());
  const time = formatDatedTime(new Date(cache.fetchedAt), today, language);
  return (
    <Notice
      icon={WifiOff}
      message={t('weather.status.offline', { time })}
      maxFontSizeMultiplier={compactFontScale}
      className="min-h-0"
    />
  );
}

interface CoverageNoticeProps {
  days: ForecastDay[];
  tripDate: string;
  onChangeDate: () => void;
  onSetManualWind: () => void;
}

/** Explains why `days` does not include the trip day. Renders nothing when it does. */
export function CoverageNotice(props: CoverageNoticeProps) {
  const { days, tripDate, onChangeDate, onSetManualWind } = props;
  const { t, language } = useTranslation();
  const now = useServices().getNow();
  const coverage = getTripCoverage(days, tripDate, now);
  if (coverage === 'covered') return null;
  if (coverage === 'pastTrip') {
    return (
      <Notice
        icon={History}
        tone="mutedForeground"
        message={t('weather.status.pastTrip')}
        detail={t('weather.status.pastTripDetail')}
        action={<NoticeButton label={t('weather.status.changeDate')} onPress={onChangeDate} />}
      />
    );
  }

  const availabilityDate = subDays(parseCalendarDate(tripDate), forecastLeadDayCount);
  return (
    <Notice
      icon={CalendarClock}
      tone="wind"
      message={t('weather.status.beyondForecast')}
      detail={
        availabilityDate > now
          ? t('weather.status.beyondForecastDetail', {
              date: formatDate(availabilityDate, language),
            })
          : t('weather.status.beyondOldForecastDetail')
      }
      action={<NoticeButton label={t('weather.manual.openShort')} onPress={onSetManualWind} />}
    />
  );
}
