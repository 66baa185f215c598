import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useDoubleTapGuard } from '~/components/ui';
import type { PlacedItem, Plan, PlanWind } from '~/features/plan';
import { useFontScale } from '~/hooks/useFontScale';

import { useForecastLoader } from '../hooks/useForecastLoader';
import type { CachedWeather } from '../hooks/usePlanWeather';
import { AdviceCard, type AdviceActions } from './AdviceCard';
import { OfflineNotice } from './ForecastNotices';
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
  const { stay, currentWind, cache } = weather;
  const fontScale = useFontScale();
  const { state, refresh } = useForecastLoader(plan);
  const [isManual, setIsManual] = useState(false);
  useDoubleTapGuard(isManual);
  useDoubleTapGuard(props.isPreview);

  const isListShown = Boolean(cache?.hours.length) && !isManual;
  const isBeyondForecast = !stay.summary && !stay.isPast;
  const hasFailed = state.status !== 'loading' && state.status !== 'loaded';

  const adviceProps = currentWind && { plan, items, stay, currentWind };
  const advice = adviceProps && <AdviceCard {...adviceProps} {...adviceActions} />;
  const hazardNotes = adviceProps && <StayNotes {...adviceProps} group="hazards" />;
  const comfortNotes = adviceProps && <StayNotes {...adviceProps} group="comfort" />;
  const manualControls = (
    <ManualWindControls
      wind={currentWind?.wind}
      northBearing={plan.northBearing}
      onWindChange={onChooseWind}
    />
  );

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
        <ForecastView
          {...{ plan, weather, advice, hazardNotes, comfortNotes, onChooseWind, onEditPlan }}
          banner={cache && hasFailed && <OfflineNotice cache={cache} state={state} />}
          manualControls={isBeyondForecast && manualControls}
        />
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
          {comfortNotes}
        </ScrollView>
      )}
    </>
  );
}
