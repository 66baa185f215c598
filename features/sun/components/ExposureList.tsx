import Tent from 'lucide-react-native/icons/tent';
import { useCallback } from 'react';
import { FlatList } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';

import { Notice, NoticeButton } from '~/components/ui';
import type { PlacedItem } from '~/features/plan';
import { useTaskResult } from '~/hooks/useTaskResult';
import { useTranslation } from '~/hooks/useTranslation';
import { getItemName } from '~/lib/items/itemName';

import { useDayPercent } from '../hooks/useSunStep';
import type { Daylight } from '../util/daylight';
import { computeDayExposure } from '../util/exposure';
import { getReadoutItems } from '../util/readout';
import type { SunSite } from '../util/sunSamples';
import { ExposureRow } from './ExposureRow';
import { PolarNotice } from './PolarNotice';

interface ExposureListProps {
  /** The day is recomputed only when `site` or `items` changes identity. */
  site: SunSite;
  items: readonly PlacedItem[];
  daylight: Daylight;
  selectedItemId: string | null;
  onSelectItem: (itemId: string | null) => void;
  onPlaceGear: () => void;
}

export function ExposureList({
  site,
  items,
  daylight,
  selectedItemId,
  onSelectItem,
  onPlaceGear,
}: ExposureListProps) {
  const { t } = useTranslation();
  const { result } = useTaskResult(
    useCallback(() => computeDayExposure(site, items), [site, items]),
  );
  const percent = useDayPercent();
  const cursorStyle = useAnimatedStyle(() => ({ left: `${percent.get()}%` }));
  const intervalsByItemId = new Map(
    result?.map(({ itemId, sunIntervals }) => [itemId, sunIntervals]),
  );

  return (
    <FlatList
      data={getReadoutItems(items)}
      initialNumToRender={6}
      // Every mounted row checks its readout at each slider step.
      windowSize={3}
      alwaysBounceVertical={false}
      contentContainerClassName="pb-2"
      ListHeaderComponent={
        daylight.kind === 'normal' ? null : (
          <PolarNotice kind={daylight.kind} className="mx-card my-1.5" />
        )
      }
      ListEmptyComponent={
        <Notice
          icon={Tent}
          tone="primary"
          message={t('sun.noItems.message')}
          action={<NoticeButton label={t('sun.noItems.action')} onPress={onPlaceGear} />}
          className="mx-card my-1.5"
        />
      }
      renderItem={({ item }) => (
        <ExposureRow
          name={getItemName(item, t)}
          daylight={daylight}
          sunIntervals={intervalsByItemId.get(item.id)}
          cursorStyle={cursorStyle}
          isSelected={item.id === selectedItemId}
          onPress={() => onSelectItem(item.id === selectedItemId ? null : item.id)}
        />
      )}
    />
  );
}
