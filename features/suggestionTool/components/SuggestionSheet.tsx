import { View } from 'react-native';

import { CardTitle, ProgressBar, Text } from '~/components/ui';
import { SheetScrollView, useCanvasTap, useEditorActions } from '~/features/editor';
import { SuggestionCard, type Placement } from '~/features/suggestion';
import { DayPeriodControl } from '~/features/sunTool';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';
import { getDistanceToFootprint } from '~/lib/geometry/footprint';
import { getItemTraits } from '~/lib/items/itemTraits';

import { ItemChooser, SunTimeStepper } from './SuggestionControls';
import { BlockerPrompt, EmptyNotice } from './SuggestionNotices';
import { usePreviewItems, useSuggestions } from './SuggestionProvider';

/** As tall as three cards, so that the canvas does not refit when they arrive. */
function SearchProgress({ progress }: { progress: number }) {
  const { t } = useTranslation();
  return (
    <View className="min-h-[180px] justify-center gap-3 rounded-tile bg-background px-10">
      <Text color="mutedForeground" className="text-center">
        {t('suggestion.searching')}
      </Text>
      <ProgressBar label={t('suggestion.searching')} fraction={progress} />
    </View>
  );
}

export function SuggestionSheet() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { closeSheet, selectItem, updateItems } = useEditorActions();
  const { item, outcome } = useSuggestions();
  const previewItems = usePreviewItems();
  const isTarp = item !== undefined && getItemTraits(item).isRoof;

  function applyPlacement({ x, y, rotation }: Placement) {
    if (!item) return;
    updateItems([{ id: item.id, x, y, rotation }]);
    selectItem(item.id);
    closeSheet();
    haptics.playSuccess();
  }

  useCanvasTap((point) => {
    const preview = previewItems.find(
      (candidate) => getDistanceToFootprint(point, candidate) === 0,
    );
    if (preview) applyPlacement(preview);
  });

  return (
    <SheetScrollView>
      <View className="-mb-1.5 min-h-11 flex-row items-center gap-3">
        <CardTitle
          title={t(isTarp ? 'suggestion.aimTarp' : 'suggestion.bestSpot')}
          hasInitialFocus
        />
        {item && <ItemChooser item={item} />}
      </View>
      {outcome.kind === 'blocked' && <BlockerPrompt reason={outcome.reason} item={item} />}
      {outcome.kind !== 'blocked' && (isTarp ? <SunTimeStepper /> : <DayPeriodControl />)}
      {outcome.kind === 'searching' && <SearchProgress progress={outcome.progress} />}
      {outcome.kind === 'empty' && <EmptyNotice reason={outcome.reason} item={item} />}
      {outcome.kind === 'found' && (
        <View className="gap-1.5">
          {outcome.options.map((option, index) => (
            <SuggestionCard
              key={index}
              option={option}
              rank={index + 1}
              onPress={() => applyPlacement(option.placement)}
            />
          ))}
        </View>
      )}
    </SheetScrollView>
  );
}
