import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import History from 'lucide-react-native/icons/history';
import MapPin from 'lucide-react-native/icons/map-pin';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Notice, NoticeButton } from '~/components/ui';
import type { Plan } from '~/features/plan';
import { useFormatter } from '~/hooks/useFormatter';
import { useServices } from '~/hooks/useServices';
import { toCalendarDate } from '~/lib/calendarDate';
import { formatDate } from '~/lib/format';
import { addCalendarDays } from '~/lib/stay';

import type { LoadState } from '../hooks/useForecastLoader';
import { hourlyLeadDayCount, outlookLeadDayCount } from '../model/forecast';
import type { WeatherCache } from '../model/weatherCache';
import { formatPhoneTime } from '../util/formatWeather';
import type { StayForecast } from '../util/stayForecast';

export function OfflineNotice({ cache, state }: { cache: WeatherCache; state: LoadState }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const now = useServices().getNow();
  return (
    <Notice
      icon={WifiOff}
      message={t('weather.status.offline', {
        time: formatPhoneTime(new Date(cache.fetchedAt), now, formatter),
      })}
      detail={
        state.status === 'suspended'
          ? t('weather.status.retryAt', { time: formatPhoneTime(state.retryTime, now, formatter) })
          : undefined
      }
      className="mx-card mb-2 min-h-0"
    />
  );
}

export function ApproximateLocationNotice({
  plan,
  onEditPlan,
}: {
  plan: Plan;
  onEditPlan: () => void;
}) {
  const { t } = useFormatter();
  if (!plan.isLocationApproximate || !plan.placeName) return null;
  return (
    <Notice
      icon={MapPin}
      tone="mutedForeground"
      message={t('weather.status.approximate', { placeName: plan.placeName })}
      action={<NoticeButton label={t('weather.status.pinSite')} onPress={onEditPlan} />}
    />
  );
}

interface CoverageNoticeProps {
  plan: Plan;
  stay: StayForecast;
  now: Date;
  onChangeDate: () => void;
}

/** Explains why the hourly list has none of the stay's remaining hours. */
export function CoverageNotice({ plan, stay, now, onChangeDate }: CoverageNoticeProps) {
  const { t, language } = useFormatter();
  if (stay.isPast) {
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

  const hasOutlook = stay.summary !== null;
  // A source without an outlook, or an old cache, leaves the hourly forecast as the next to come.
  const nextDate = [...(hasOutlook ? [] : [outlookLeadDayCount]), hourlyLeadDayCount]
    .map((dayCount) => addCalendarDays(plan.tripDate, -dayCount))
    .find((date) => date > toCalendarDate(now));
  const detailKey = hasOutlook ? 'weather.status.hourlyFrom' : 'weather.status.checkAgainFrom';
  return (
    <Notice
      icon={CalendarClock}
      tone="wind"
      message={t('weather.status.beyondForecast')}
      detail={
        nextDate
          ? t(detailKey, { date: formatDate(nextDate, language) })
          : t('weather.status.hoursEndEarly')
      }
    />
  );
}
