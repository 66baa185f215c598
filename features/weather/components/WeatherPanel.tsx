import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { PlacedItem, Plan, PlanWind } from '~/features/plan';

import { useForecast } from '../hooks/useForecast';
import { getPeakWeather } from '../util/chosenWind';
import { groupHoursByDay } from '../util/forecastDays';
import type { ShelterRotation } from '../util/windAdvice';
import { AdviceCard } from './AdviceCard';
import { CoverageNotice, OfflineNotice } from './ForecastNotices';
import { ForecastUnavailable } from './ForecastUnavailable';
import { HourList } from './HourList';
import { ManualWindControls } from './ManualWindControls';
import { WeatherHeader } from './WeatherHeader';
import { WindRainChart } from './WindRainChart';

const initialManualWind: PlanWind = { source: 'manual', fromDeg: 0, speedMs: 3 };

/** In a shorter window, measured at the font scale, the advice would leave no room for the rows. */
const minPinnedAdviceWindowHeightPx = 760;

/** Fixed, so that advice which changes with the wind does not move the dial under the finger. */
const manualHeightPx = 310;

interface WeatherPanelProps {
  plan: Plan;
  items: readonly PlacedItem[];
  onWindChange: (wind: PlanWind | undefined) => void;
  onRotateItems: (rotations: ShelterRotation[]) => void;
  onEditPlan: () => void;
}

/** The content of the Weather sheet. Its parent limits the height, and the lower part scrolls. */
export function WeatherPanel(props: WeatherPanelProps) {
  const { plan, items, onWindChange, onRotateItems, onEditPlan } = props;
  const { wind, tripDate, northBearing } = plan;
  const { height, fontScale } = useWindowDimensions();
  const forecast = useForecast(plan);
  const [isManualChosen, setIsManualChosen] = useState(false);

  const { status, cache } = forecast;
  const days = groupHoursByDay(cache?.hours ?? []);
  const isManual = isManualChosen && wind !== undefined;
  const isListShown = cache !== undefined && !isManual;
  const canPin = isListShown && height / fontScale >= minPinnedAdviceWindowHeightPx;
  const isOutdated = status !== 'loading' && status !== 'loaded';

  function showManualControls() {
    if (!wind) onWindChange(initialManualWind);
    setIsManualChosen(true);
  }

  function clearWind() {
    onWindChange(undefined);
    setIsManualChosen(false);
  }

  const advice = wind && (
    <AdviceCard
      wind={wind}
      peak={getPeakWeather(wind, days, tripDate)}
      plan={plan}
      items={items}
      onRotateItems={onRotateItems}
      onClear={clearWind}
    />
  );
  const overview = cache && (
    <View className="gap-2 pb-1">
      <CoverageNotice
        days={days}
        tripDate={tripDate}
        onChangeDate={onEditPlan}
        onSetManualWind={showManualControls}
      />
      <WindRainChart days={days} plan={plan} />
    </View>
  );

  return (
    <>
      <View className="gap-1.5 px-card pb-1">
        <WeatherHeader
          forecast={forecast}
          isManual={isManual}
          onShowManual={showManualControls}
          onShowForecast={() => setIsManualChosen(false)}
        />
        {isListShown && isOutdated && <OfflineNotice cache={cache} />}
        {canPin && (advice ?? overview)}
      </View>
      {isListShown ? (
        <HourList
          days={days}
          plan={plan}
          header={(!canPin || wind) && overview}
          inlineAdvice={!canPin && advice}
          onWindChange={onWindChange}
        />
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          style={isManual && { height: manualHeightPx * fontScale }}
          contentContainerClassName="gap-3 px-card pb-3.5"
        >
          {isManual ? (
            <ManualWindControls
              wind={wind}
              northBearing={northBearing}
              onWindChange={onWindChange}
            />
          ) : (
            <ForecastUnavailable
              status={status}
              onRetry={forecast.refresh}
              onAddLocation={onEditPlan}
              onSetManualWind={showManualControls}
            />
          )}
          {advice}
        </ScrollView>
      )}
    </>
  );
}
