import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { compactFontScale, SegmentedControl, Text } from '~/components/ui';
import type { PlacedItem } from '~/features/plan';
import { useChangeAnnouncement } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';
import type { ItemTemplate } from '~/lib/items/itemKinds';
import { getItemTraits } from '~/lib/items/itemTraits';
import { paletteGroups } from '~/lib/items/palette';

import { useEditor, useEditorActions } from '../../../hooks/useEditor';
import { getSelectedItem } from '../../../util/selectors';
import { LabelDialog } from '../inspector/LabelDialog';
import { SizeButton } from '../inspector/SizeButton';
import { ItemSummary, useSummaryHeight } from '../ItemSummary';
import { StarterButton, useCanUseStarter } from '../starters/StarterButton';
import { useItemWarnings } from '../useLayoutCheck';
import { Palette } from './Palette';

const groups = [...paletteGroups, 'gear'] as const;

function PlacedItemRow({ item }: { item: PlacedItem }) {
  return (
    <>
      <ItemSummary item={item} warnings={useItemWarnings(item)} />
      <SizeButton item={item} />
    </>
  );
}

/** Has one height in every state, so placing an item moves no tile. */
export function PlacePanel() {
  const { t } = useTranslation();
  const { addItem } = useEditorActions();
  const canUseStarter = useCanUseStarter();
  const selectedItem = useEditor(getSelectedItem);
  const count = useEditor((state) => state.document.items.length);
  const height = useSummaryHeight();
  const [group, setGroup] = useState<(typeof groups)[number]>('tents');
  const [isWritingNote, setIsWritingNote] = useState(false);
  useChangeAnnouncement([t('panels.select.itemCount', { count })]);

  function placeTemplate(template: ItemTemplate) {
    if (addItem(template)) setIsWritingNote(getItemTraits(template).isNote);
  }

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-1.5 pb-2">
      <View className="flex-row items-center gap-2 px-card" style={{ height }}>
        {selectedItem ? (
          <PlacedItemRow item={selectedItem} />
        ) : (
          <Text
            variant="secondary"
            color="mutedForeground"
            maxFontSizeMultiplier={compactFontScale}
            className="flex-1"
          >
            {t('panels.place.hint')}
          </Text>
        )}
        {canUseStarter && <StarterButton size="small" />}
      </View>
      <SegmentedControl
        label={t('panels.place.source')}
        options={groups.map((value) => ({ value, label: t(`panels.place.groups.${value}`) }))}
        value={group}
        hasInitialFocus
        onChange={setGroup}
        className="mx-3"
      />
      <Palette group={group} onPlace={placeTemplate} />
      {isWritingNote && selectedItem && (
        <LabelDialog item={selectedItem} onClose={() => setIsWritingNote(false)} />
      )}
    </ScrollView>
  );
}
