import Tent from 'lucide-react-native/icons/tent';
import { FlatList, View } from 'react-native';

import { Notice, NoticeButton } from '~/components/ui';
import {
  ToolSlot,
  useEditor,
  useEditorActions,
  useItems,
  type EditorState,
} from '~/features/editor';
import type { PlacedItem } from '~/features/plan';
import { computeExposure, hasExposure, type SunDay } from '~/features/sun';
import { useTaskResult } from '~/hooks/useTaskResult';
import { useTranslation } from '~/hooks/useTranslation';

import { getReadoutRows, hasPermanentRow } from '../util/readoutRows';
import { ExposureRow } from './ExposureRow';

/** Shelters and living areas, and the selected item. */
function getRowItems(state: EditorState): PlacedItem[] {
  return state.document.items.filter(
    (item) => hasPermanentRow(item) || (item.id === state.selectedItemId && hasExposure(item)),
  );
}

function computeRows(input: { day: SunDay; items: PlacedItem[]; rowItems: PlacedItem[] }) {
  const { day, items, rowItems } = input;
  return computeExposure(day.samples, day.site.northBearing, items, rowItems);
}

export function ExposureList({ day }: { day: SunDay }) {
  const { t } = useTranslation();
  const { setMode } = useEditorActions();
  const items = useItems();
  const rowItems = useEditor(getRowItems);
  const households = useEditor((state) => state.details.households);
  const { result } = useTaskResult(computeRows, { day, items, rowItems });
  const intervalsByItemId = new Map(
    result?.map(({ itemId, sunIntervals }) => [itemId, sunIntervals]),
  );

  return (
    <FlatList
      data={getReadoutRows(rowItems, households, t)}
      keyExtractor={({ item }) => item.id}
      initialNumToRender={6}
      maxToRenderPerBatch={3}
      // Every mounted row checks its readout on each frame of Play.
      windowSize={3}
      alwaysBounceVertical={false}
      ListHeaderComponent={
        <View className="px-card">
          <ToolSlot name="SunNotice" />
        </View>
      }
      ListEmptyComponent={
        <Notice
          icon={Tent}
          tone="primary"
          message={t('sun.noItems.message')}
          action={<NoticeButton label={t('sun.noItems.action')} onPress={() => setMode('place')} />}
          className="mx-card my-1"
        />
      }
      renderItem={({ item: row }) => (
        <ExposureRow {...row} day={day} sunIntervals={intervalsByItemId.get(row.item.id)} />
      )}
    />
  );
}
