import { memo } from 'react';

import type { PlacedItem } from '~/features/plan';

import { findCoveringTreeIds, sortByZ } from '../util/stacking';
import { ItemShape } from './ItemShape';

const coveringTreeOpacity = 0.4;

interface ItemLayerProps {
  items: readonly PlacedItem[];
  hiddenItemId?: string | null;
}

/** Living areas are marks on the ground, so they lie under the shadows and every other item. */
export const ZonesLayer = memo(function ZonesLayer({ items, hiddenItemId }: ItemLayerProps) {
  return sortByZ(items.filter(({ id, kind }) => kind === 'zone' && id !== hiddenItemId)).map(
    (item) => <ItemShape key={item.id} item={item} />,
  );
});

/** Every item but the living areas. One smaller than `minDetailSizeM` is drawn without details. */
export const ItemsLayer = memo(function ItemsLayer({
  items,
  hiddenItemId,
  minDetailSizeM = 0,
}: ItemLayerProps & { minDetailSizeM?: number }) {
  const stackedItems = sortByZ(
    items.filter(({ id, kind }) => kind !== 'zone' && id !== hiddenItemId),
  );
  const coveringTreeIds = findCoveringTreeIds(stackedItems);
  return stackedItems.map((item) => (
    <ItemShape
      key={item.id}
      item={item}
      opacity={coveringTreeIds.has(item.id) ? coveringTreeOpacity : 1}
      isSimplified={Math.max(item.width, item.length) < minDetailSizeM}
    />
  ));
});
