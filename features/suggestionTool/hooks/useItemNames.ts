import { useEditor } from '~/features/editor';
import { getItemTitle } from '~/features/itemControls';
import type { PlacedItem } from '~/features/plan';
import { useTranslation } from '~/hooks/useTranslation';

/** Names an item by its label, or else by its household and type, which tell equal tents apart. */
export function useItemNames(): (item: PlacedItem) => string {
  const { t } = useTranslation();
  const households = useEditor((state) => state.details.households);
  return (item) => item.label.trim() || getItemTitle(item, households, t);
}
