import type { PlacedItem } from '~/features/plan';

export interface ItemControlProps {
  item: PlacedItem;
  /** Each call is one edit. An optional field is cleared by passing it as undefined. */
  onChange: (itemId: string, changes: Partial<Omit<PlacedItem, 'id' | 'planId' | 'z'>>) => void;
}
