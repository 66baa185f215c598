import { isEqual } from 'date-fns/isEqual';
import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { Chip, compactFontScale, Stepper, Text } from '~/components/ui';
import { useEditor, useEditorActions, useItems } from '~/features/editor';
import type { PlacedItem } from '~/features/plan';
import { hasSuggestions } from '~/features/suggestion';
import { getDaylight, getSliderSteps, toSunTime } from '~/features/sun';
import { useSetSunTime } from '~/features/sunTool';
import { useTranslation } from '~/hooks/useTranslation';
import { getCoordinates } from '~/lib/coordinates';
import { formatTime } from '~/lib/format';
import { getItemName } from '~/lib/items/itemName';
import { truncateText } from '~/lib/text';

const maxChipLength = 24;

/** The item that the sheet opened with comes first, so its chip is in view without scrolling. */
export function ItemChooser({ item }: { item: PlacedItem }) {
  const { t } = useTranslation();
  const { selectItem } = useEditorActions();
  const [firstId] = useState(item.id);
  const choices = useItems()
    .filter(hasSuggestions)
    .sort((first, second) => Number(second.id === firstId) - Number(first.id === firstId));

  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={t('suggestion.item')}
      showsHorizontalScrollIndicator={false}
      data={choices}
      extraData={item.id}
      renderItem={({ item: choice }) => (
        <Chip
          label={truncateText(getItemName(choice, t), maxChipLength)}
          isSelected={choice.id === item.id}
          onPress={() => selectItem(choice.id)}
        />
      )}
      className="-mr-card flex-1"
      contentContainerClassName="gap-1.5 pr-card"
    />
  );
}

/** Steps the Sun sheet's time, at which the tarp is aimed. */
export function SunTimeStepper() {
  const { t } = useTranslation();
  const setSunTime = useSetSunTime();
  const details = useEditor((state) => state.details);
  const sunOffsetMinutes = useEditor((state) => state.details.sunOffsetMinutes);
  const coordinates = getCoordinates(details);
  if (!coordinates) return null;

  const daylight = getDaylight(details.tripDate, coordinates);
  const steps = getSliderSteps(daylight);
  const time = toSunTime(sunOffsetMinutes, daylight);
  return (
    <View className="flex-row items-center gap-3">
      <Text color="mutedForeground" maxFontSizeMultiplier={compactFontScale} className="flex-1">
        {t('suggestion.shadeAt')}
      </Text>
      <Stepper
        label={t('suggestion.time')}
        value={steps.findIndex((step) => isEqual(step, time))}
        valueText={formatTime(time)}
        min={0}
        max={steps.length - 1}
        onChange={(index) => setSunTime(steps[index] ?? time, daylight)}
      />
    </View>
  );
}
