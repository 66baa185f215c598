import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useDoubleTapGuard } from '~/components/ui';
import type { PlacedItem, Plan, PlanWind } from '~/features/plan';
import type { Hour } from '~/services';

import { useForecastLoader } from '../hooks/useForecastLoader';
import type { CachedWeather } from '../hooks/usePlanWeather';
import { getHourWind, getStartMs } from '../util/forecastHours';
import { getHourDate } from '../util/formatWeather';
import { AdviceCard, type AdviceActions } from './AdviceCard';
import { DayCards } from './DayCards';
import { ApproximateLocationNotice, CoverageNotice, OfflineNotice } from './ForecastNotices';
import { ForecastUnavailable } from './ForecastUnavailable';
import { ForecastView } from './ForecastView';
import { ManualWindControls } from './ManualWindControls';
import { StayNotes } from './StayNotes';
import { WeatherHeader } from './WeatherHeader';

/** Fixed, so that advice which changes with the wind does not move the dial under the finger. */
const manualHeightPx = 330;

interface WeatherPanelProps extends AdviceActions {
  plan: Plan;
  items: readonly PlacedItem[];
  weather: CachedWeather;
  onChooseWind: (wind: PlanWind) => void;
  onEditPlan: () => void;
}

/** The content of the Weather sheet. Its parent limits the height, and the lower part scrolls. */
export function WeatherPanel(props: WeatherPanelProps) {
  const { plan, items, weather, onChooseWind, onEditPlan, ...adviceActions } = props;
  const { stay, currentWind, cache, now } = weather;
  const { fontScale } = useWindowDimensions();
  const { state, refresh } = useForecastLoader(plan);
  const [isManual, setIsManual] = useState(false);
  useDoubleTapGuard(isManual);
  useDoubleTapGuard(props.isPreview);

  const { lat, lon, tripDate, nightCount, northBearing } = plan;
  const site = { lat, lon, tripDate, nightCount, northBearing };
  const hours = cache?.hours ?? [];
  const isListShown = hours.length > 0 && !isManual;
  const isBeyondForecast = !stay.summary && !stay.isPast;
  const hasFailed = state.status !== 'loading' && state.status !== 'loaded';

  function chooseHour(hour: Hour) {
    onChooseWind({ source: 'hour', time: hour.time, ...getHourWind(hour) });
  }

  function findHour(time: string | null | undefined) {
    return hours.find((hour) => time && getStartMs(hour) === Date.parse(time));
  }

  const adviceProps = currentWind && { plan, items, stay, currentWind };
  const advice = adviceProps && <AdviceCard {...adviceProps} {...adviceActions} />;
  const hazardNotes = adviceProps && <StayNotes {...adviceProps} group="hazards" />;
  const notes = adviceProps && <StayNotes {...adviceProps} group="comfort" />;
  const manualControls = (
    <ManualWindControls
      wind={currentWind?.wind}
      northBearing={northBearing}
      onWindChange={onChooseWind}
    />
  );

  function renderForecast() {
    const time = currentWind?.time;
    const selectedHour = findHour(time);
    const coverageNotice = stay.hours.every((hour) => hour.isOutlook) && (
      <CoverageNotice plan={plan} stay={stay} now={now} onChangeDate={onEditPlan} />
    );
    const overview = stay.summary ? (
      <DayCards
        days={stay.days}
        selectedDate={time ? getHourDate(time, plan) : null}
        onSelectHour={chooseHour}
      />
    ) : (
      <View className="gap-2 px-card">
        {coverageNotice}
        {isBeyondForecast && manualControls}
      </View>
    );
    return (
      <ForecastView
        banner={cache && hasFailed && <OfflineNotice cache={cache} state={state} />}
        hours={hours}
        plan={site}
        now={now}
        selectedHour={selectedHour}
        onSelectHour={chooseHour}
        opensAtSelectedHour={currentWind?.wind.source === 'hour' && !isBeyondForecast}
        overview={<View className="pb-2">{overview}</View>}
        isOverviewFirst={!stay.summary}
        advice={advice}
        hazardNotes={hazardNotes}
        peakHour={findHour(stay.summary?.windiestHour.time)}
        notes={
          <>
            {notes}
            {stay.summary && coverageNotice}
            <ApproximateLocationNotice plan={plan} onEditPlan={onEditPlan} />
          </>
        }
      />
    );
  }

  return (
    <>
      <View className="px-card">
        <WeatherHeader
          cache={cache}
          state={state}
          isManual={isManual}
          hasManualButton={isListShown && !isBeyondForecast}
          onRefresh={refresh}
          onManualChange={setIsManual}
        />
      </View>
      {isListShown ? (
        renderForecast()
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          style={isManual && { height: manualHeightPx * fontScale }}
          contentContainerClassName="gap-3 px-card pb-3.5"
        >
          {isManual ? (
            manualControls
          ) : (
            <ForecastUnavailable
              state={state}
              onRetry={refresh}
              onAddLocation={onEditPlan}
              onSetManualWind={() => setIsManual(true)}
            />
          )}
          {advice}
          {hazardNotes}
          {notes}
        </ScrollView>
      )}
    </>
  );
}
