import type { Formatter } from '~/lib/formatter';
import type { Translate } from '~/lib/i18n/translator';
import {
  defaultDimensions,
  type ItemKind,
  type ItemShape,
  type ItemTemplate,
} from '~/lib/items/itemKinds';
import { getItemName, getItemTypeName } from '~/lib/items/itemName';
import { getItemTraits } from '~/lib/items/itemTraits';
import { truncateText } from '~/lib/text';

import { maxGearNameLength, type GearCategory, type GearItem } from '../model/gearItem';
import { guessGearType } from './gearKeywords';

/** Gear of another category reaches the canvas only through its name, a kind or a size. */
const defaultKindByCategory: Partial<Record<GearCategory, ItemKind>> = {
  shelter: 'tent',
  furniture: 'table',
};

type KindFields = Pick<GearItem, 'name' | 'kind' | 'category'>;

/** The chosen kind, or else what the name or category suggests. Undefined for pegs and the like. */
function findGearKind({ name, kind, category }: KindFields): ItemKind | undefined {
  if (kind) return kind;
  const guess = guessGearType(name);
  // The form starts on `shelter`, so that category does not contradict a name.
  const isGuessUsable = guess && (guess.category === category || category === 'shelter');
  return isGuessUsable ? guess.kind : defaultKindByCategory[category];
}

/** False for gear that is only packed, which the palette does not offer. */
export function isPlaceable(gearItem: KindFields & Pick<GearItem, 'widthM'>): boolean {
  return gearItem.widthM !== undefined || findGearKind(gearItem) !== undefined;
}

export function getGearKind(gearItem: KindFields): ItemKind {
  const { category } = gearItem;
  return findGearKind(gearItem) ?? defaultKindByCategory[category] ?? 'custom';
}

export function getGearShape(gearItem: KindFields & Pick<GearItem, 'shape'>): ItemShape {
  return gearItem.shape ?? defaultDimensions[getGearKind(gearItem)].shape;
}

/** The item that `gearItem` becomes on the canvas. Each missing size takes the palette default. */
export function getGearTemplate(gearItem: Omit<GearItem, 'id'> & { id?: string }): ItemTemplate {
  const kind = getGearKind(gearItem);
  const shape = getGearShape(gearItem);
  const defaults = defaultDimensions[kind];
  const width = gearItem.widthM ?? defaults.width;
  return {
    kind,
    shape,
    width,
    length: shape === 'circle' ? width : (gearItem.lengthM ?? defaults.length),
    heightM: gearItem.heightM ?? defaults.heightM,
    label: gearItem.name,
    gearId: gearItem.id,
    variant: gearItem.variant,
  };
}

/** The inverse of `getGearTemplate`, without the name. */
export function getCanvasFields({ kind, variant, shape, width, length, heightM }: ItemTemplate) {
  return { kind, variant, shape, widthM: width, lengthM: length, heightM };
}

/** False for parts of the site and for marked areas, which nobody owns. */
export function canBeGear(item: ItemTemplate): boolean {
  const { isScenery, isGround } = getItemTraits(item);
  return !isScenery && !isGround;
}

/** The gear item that describes an item on the canvas. */
export function toGearFields(item: ItemTemplate, t: Translate): Omit<GearItem, 'id'> {
  const name = truncateText(getItemName(item, t), maxGearNameLength).trim();
  const guess = guessGearType(getItemTypeName(item, t)) ?? guessGearType(name);
  const category = getItemTraits(item).isVehicle ? 'other' : (guess?.category ?? 'other');
  return { name, category, quantity: 1, notes: '', ...getCanvasFields(item) };
}

export function hasFootprint(gearItem: GearItem): boolean {
  return gearItem.widthM !== undefined;
}

/** The sizes that the user entered, such as "3 × 4 m · 1.8 m high". Empty without any. */
export function formatGearSize(
  gearItem: GearItem,
  { t, formatLength, formatSize }: Formatter,
): string {
  const { heightM } = gearItem;
  return [
    hasFootprint(gearItem) && formatSize(getGearTemplate(gearItem)),
    heightM !== undefined && t('gear.heightValue', { height: formatLength(heightM) }),
  ]
    .filter(Boolean)
    .join(' · ');
}
