import { translators, type MessageKey, type Translate } from '~/lib/i18n/translator';
import type { ItemTemplate } from '~/lib/items/itemKinds';
import type { ItemVariant } from '~/lib/items/itemPresets';
import { getKindTemplate, getVariantTemplate } from '~/lib/items/itemTemplates';

import { gearCategories, type GearCategory, type GearItem } from '../model/gearItem';
import { getNameKey } from './gearName';
import { getCanvasFields } from './gearTemplate';

export interface StarterItem {
  nameKey: MessageKey;
  quantity?: number;
  /** Absent for gear that takes no ground. */
  template?: ItemTemplate;
}

function createPresetItem(variant: ItemVariant): StarterItem {
  return { nameKey: `items.variants.${variant}`, template: getVariantTemplate(variant) };
}

export const starterItems: Record<GearCategory, readonly StarterItem[]> = {
  shelter: [
    createPresetItem('soloTent'),
    createPresetItem('domeTent2'),
    createPresetItem('domeTent4'),
    createPresetItem('vestibuleTent'),
    createPresetItem('tunnelTent'),
    createPresetItem('bellTent'),
    createPresetItem('tipi'),
    createPresetItem('soloTarp'),
    createPresetItem('hexaTarp'),
    createPresetItem('groupTarp'),
    createPresetItem('canopy'),
    { nameKey: 'gear.starter.items.groundsheet' },
    { nameKey: 'gear.starter.items.pegs', quantity: 16 },
    { nameKey: 'gear.starter.items.guyLines', quantity: 8 },
    { nameKey: 'gear.starter.items.mallet' },
  ],
  sleeping: [
    { nameKey: 'gear.starter.items.sleepingBag' },
    { nameKey: 'gear.starter.items.sleepingPad' },
    { nameKey: 'gear.starter.items.pillow' },
    createPresetItem('cot'),
  ],
  kitchen: [
    { nameKey: 'gear.starter.items.stove' },
    { nameKey: 'gear.starter.items.gasCanister', quantity: 2 },
    { nameKey: 'gear.starter.items.cookSet' },
    { nameKey: 'gear.starter.items.tableware' },
    createPresetItem('cooler'),
    createPresetItem('kitchenStand'),
  ],
  furniture: [
    {
      nameKey: 'gear.starter.items.table',
      template: getKindTemplate('table'),
    },
    {
      nameKey: 'gear.starter.items.chair',
      quantity: 2,
      template: getKindTemplate('chair'),
    },
  ],
  lighting: [{ nameKey: 'gear.starter.items.lantern' }, { nameKey: 'gear.starter.items.headlamp' }],
  other: [
    createPresetItem('firePit'),
    { nameKey: 'gear.starter.items.firstAidKit' },
    { nameKey: 'gear.starter.items.extensionCord' },
    { nameKey: 'gear.starter.items.insectRepellent' },
  ],
};

/** The starter items whose name, in either language, is not in `library`. No category is empty. */
export function getUnownedStarterItems(library: readonly GearItem[]) {
  const ownedNames = new Set(library.map(({ name }) => getNameKey(name)));

  function isOwned({ nameKey }: StarterItem) {
    return Object.values(translators).some((t) => ownedNames.has(getNameKey(t(nameKey))));
  }

  return gearCategories
    .map((category) => ({
      category,
      items: starterItems[category].filter((item) => !isOwned(item)),
    }))
    .filter(({ items }) => items.length > 0);
}

/** The name is stored in the current language, like a name that the user typed. */
export function createStarterGearItem(
  { nameKey, quantity = 1, template }: StarterItem,
  { id, category }: Pick<GearItem, 'id' | 'category'>,
  t: Translate,
): GearItem {
  return {
    id,
    name: t(nameKey),
    category,
    quantity,
    notes: '',
    ...(template && getCanvasFields(template)),
  };
}
