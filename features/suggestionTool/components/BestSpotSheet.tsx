import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '~/components/ui';
import { useCanvasTap, useEditorActions, useEditorPlan, useItems } from '~/features/editor';
import type { PlacedItem } from '~/features/plan';
import {
  describeSuggestion,
  hasBestSpot,
  SuggestionCard,
  type EmptyReason,
  type Suggestion,
} from '~/features/suggestion';
import { getSunSamples, isSunVisible } from '~/features/sun';
import { DayPeriodControl, useSunDay } from '~/features/sunTool';
import { useFormatter } from '~/hooks/useFormatter';
import { useTranslation } from '~/hooks/useTranslation';
import { getCoordinates } from '~/lib/coordinates';
import { getDistanceToFootprint } from '~/lib/geometry/footprint';

import { useBestSpot } from '../hooks/useBestSpot';
import { useItemNames } from '../hooks/useItemNames';
import { useMoveItems } from '../hooks/usePreview';
import { Chooser, SearchProgress, SuggestionFrame } from './SuggestionFrame';
import { BlockerPrompt, EmptyNotice } from './SuggestionNotices';

/** The item that the sheet opened with comes first, so its chip is in view without scrolling. */
function ItemChooser({ item }: { item: PlacedItem }) {
  const { t } = useTranslation();
  const { selectItem } = useEditorActions();
  const getName = useItemNames();
  const [firstId] = useState(item.id);
  const choices = useItems()
    .filter(hasBestSpot)
    .sort((first, second) => Number(second.id === firstId) - Number(first.id === firstId))
    .map((choice) => ({ id: choice.id, name: getName(choice) }));
  return (
    <Chooser
      label={t('suggestion.item')}
      choices={choices}
      selectedId={item.id}
      onSelect={selectItem}
    />
  );
}

function GoalControls() {
  const { t } = useTranslation();
  const { goal, setGoal } = useBestSpot();
  const { setDayPeriod } = useSunDay();

  function toggleGoal() {
    if (goal === 'shade') setDayPeriod('morning');
    setGoal(goal === 'shade' ? 'sun' : 'shade');
  }

  return (
    <View className="-mb-1.5 flex-row flex-wrap items-center gap-x-1">
      <View className="shrink grow">
        <DayPeriodControl />
      </View>
      <Chip
        label={t('suggestion.seekSun')}
        role="checkbox"
        isSelected={goal === 'sun'}
        onPress={toggleGoal}
      />
    </View>
  );
}

function SpotResults({ item }: { item: PlacedItem }) {
  const formatter = useFormatter();
  const plan = useEditorPlan();
  const { dayPeriod } = useSunDay();
  const { closeSheet, selectItem } = useEditorActions();
  const moveItems = useMoveItems();
  const { goal, progress, suggestions, offered } = useBestSpot();

  function applySuggestion({ movedItems }: Suggestion) {
    moveItems(movedItems);
    selectItem(item.id);
    closeSheet();
  }

  function getEmptyReason(): EmptyReason {
    if (suggestions?.length === 0) return 'nothingFits';
    const sunSamples = getSunSamples(plan, dayPeriod);
    if (!sunSamples.some(({ solarPosition }) => isSunVisible(solarPosition))) return 'noSunlight';
    return goal === 'shade' ? 'nothingShadier' : 'nothingSunnier';
  }

  useCanvasTap((point) => {
    const tapped = offered.find(
      ({ x, y, rotation }) => getDistanceToFootprint(point, { ...item, x, y, rotation }) === 0,
    );
    if (tapped) applySuggestion(tapped);
  });

  if (!suggestions) {
    const label = formatter.t(`suggestion.searching.${goal}`);
    return <SearchProgress label={label} progress={progress} className="min-h-[180px]" />;
  }
  if (offered.length === 0) return <EmptyNotice reason={getEmptyReason()} item={item} />;
  const wording = { formatter, coordinates: getCoordinates(plan) };
  return (
    <View className="gap-1.5">
      {offered.map((suggestion, index) => (
        <SuggestionCard
          key={index}
          option={describeSuggestion(suggestion, goal, wording)}
          rank={index + 1}
          onPress={() => applySuggestion(suggestion)}
        />
      ))}
    </View>
  );
}

export function BestSpotSheet() {
  const { t } = useTranslation();
  const { item, blocker } = useBestSpot();
  return (
    <SuggestionFrame title={t('suggestion.bestSpot')} chooser={item && <ItemChooser item={item} />}>
      {blocker || !item ? (
        <BlockerPrompt reason={blocker ?? 'noItem'} item={item} />
      ) : (
        <>
          <GoalControls />
          <SpotResults item={item} />
        </>
      )}
    </SuggestionFrame>
  );
}
