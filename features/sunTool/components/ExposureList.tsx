import Tent from 'lucide-react-native/icons/tent';
import { useCallback, useMemo } from 'react';
import { FlatList, View } from 'react-native';

import { Notice, NoticeButton } from '~/components/ui';
import {
  getSelectedItem,
  ToolSlot,
  useEditor,
  useEditorActions,
  useItems,
} from '~/features/editor';
import { computeExposure, hasExposure, type SunDay } from '~/features/sun';
import { useTaskResult } from '~/hooks/useTaskResult';
import { useTranslation } from '~/hooks/useTranslation';

import { getReadoutRows, hasPermanentRow } from '../util/readoutRows';
import { ExposureRow } from './ExposureRow';

/** Keeps its identity during a drag, and while the selection moves among items that always have a row. */
function useRowItems() {
  const items = useItems();
  const extraItemId = useEditor((state) => {
    const item = getSelectedItem(state);
    return item && hasExposure(item) && !hasPermanentRow(item) ? item.id : null;
  });
  return useMemo(
    () => items.filter((item) => hasPermanentRow(item) || item.id === extraItemId),
    [items, extraItemId],
  );
}

export function ExposureList({ day }: { day: SunDay }) {
  const { t } = useTranslation();
  const { setMode } = useEditorActions();
  const items = useItems();
  const rowItems = useRowItems();
  const households = useEditor((state) => state.details.households);
  const { result } = useTaskResult(
    useCallback(
      () => computeExposure(day.samples, day.site.northBearing, items, rowItems),
      [day, items, rowItems],
    ),
  );
  const intervalsByItemId = new Map(
    result?.map(({ itemId, sunIntervals }) => [itemId, sunIntervals]),
  );

  return (
    <FlatList
      data={getReadoutRows(rowItems, households, t)}
      keyExtractor={({ item }) => item.id}
      initialNumToRender={6}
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
