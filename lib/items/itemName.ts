import type { Translate } from '~/lib/i18n/translator';

import type { ItemTemplate } from './itemKinds';
import { getKnownVariant } from './itemPresets';

type NamedItem = Pick<ItemTemplate, 'kind' | 'variant' | 'label'>;

export function getItemTypeName(item: NamedItem, t: Translate): string {
  const variant = getKnownVariant(item);
  return variant ? t(`items.variants.${variant}`) : t(`items.kinds.${item.kind}`);
}

/** The user's label, or else the name of the item's type. */
export function getItemName(item: NamedItem, t: Translate): string {
  return item.label?.trim() || getItemTypeName(item, t);
}
