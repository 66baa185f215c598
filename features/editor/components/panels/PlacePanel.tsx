import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { CardTitle, Text } from '~/components/ui';
import { LabelDialog, SizeButton } from '~/features/itemControls';
import { Palette } from '~/features/palette';
import type { PlacedItem } from '~/features/plan';
import { useChangeAnnouncement } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';
import type { ItemTemplate } from '~/lib/items/itemKinds';
import { getItemTraits } from '~/lib/items/itemTraits';

import { useEditor, useEditorActions, useEditorPlan } from '../../hooks/useEditor';
import { useEditorNavigation } from '../../hooks/useEditorNavigation';
import { getSelectedItem } from '../../util/selectors';
import { ItemSummary, useHasRoomForPicture, useSummaryHeight } from './ItemSummary';
import { StarterButton, useCanUseStarter } from './StarterButton';
import { useItemWarnings } from './useLayoutCheck';

/** In a shorter window the panel fits only with narrow gaps. */
const minTallWindowHeightPx = 640;

function PlacedItemRow({ item }: { item: PlacedItem }) {
  const { updateItem } = useEditorActions();
  return (
    <>
      <ItemSummary
        item={item}
        warnings={useItemWarnings(item)}
        hasPicture={useHasRoomForPicture()}
      />
      <SizeButton item={item} onChange={updateItem} />
    </>
  );
}

/** Has one height in every state, so placing an item moves no tile. */
export function PlacePanel() {
  const { t } = useTranslation();
  const { addItem, addItems, updateItem } = useEditorActions();
  const navigate = useEditorNavigation();
  const plan = useEditorPlan();
  const canUseStarter = useCanUseStarter();
  const selectedItem = useEditor(getSelectedItem);
  const count = useEditor((state) => state.document.items.length);
  const height = useSummaryHeight();
  const isTall = useWindowDimensions().height >= minTallWindowHeightPx;
  const [isWritingNote, setIsWritingNote] = useState(false);
  useChangeAnnouncement([t('panels.select.itemCount', { count })]);

  function placeTemplate(template: ItemTemplate) {
    if (addItem(template)) setIsWritingNote(getItemTraits(template).isNote);
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerClassName={isTall ? 'gap-2.5 pb-3' : 'gap-1 pb-1.5'}
    >
      <View className="flex-row items-center gap-2 px-card" style={{ height }}>
        {selectedItem ? (
          <PlacedItemRow item={selectedItem} />
        ) : (
          <View className="flex-1 gap-0.5">
            <CardTitle title={t('editor.modes.place')} />
            <Text variant="secondary" color="mutedForeground" numberOfLines={2}>
              {t('panels.place.hint')}
            </Text>
          </View>
        )}
        {canUseStarter && <StarterButton />}
      </View>
      <Palette
        plan={plan}
        onPlace={placeTemplate}
        onPlaceItems={addItems}
        onAddGear={() => navigate('GearForm')}
      />
      {isWritingNote && selectedItem && (
        <LabelDialog
          item={selectedItem}
          onChange={updateItem}
          onClose={() => setIsWritingNote(false)}
        />
      )}
    </ScrollView>
  );
}
