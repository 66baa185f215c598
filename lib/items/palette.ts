import { itemKinds, type ItemTemplate } from './itemKinds';
import { itemVariants } from './itemPresets';
import { getKindTemplate, getVariantTemplate } from './itemTemplates';
import { getItemTraits } from './itemTraits';

export const paletteGroups = ['tents', 'tarps', 'living', 'cars', 'site'] as const;
export type PaletteGroup = (typeof paletteGroups)[number];

export const treeTemplate = getKindTemplate('shade');

/** The default of each kind except the plain shapes. */
export const basicTemplates = itemKinds.filter((kind) => kind !== 'custom').map(getKindTemplate);

const paletteTemplates: readonly ItemTemplate[] = [
  ...basicTemplates,
  ...itemVariants.map(getVariantTemplate),
  getKindTemplate('custom'),
  { ...getKindTemplate('custom'), shape: 'circle' },
];

function getPaletteGroup(template: ItemTemplate): PaletteGroup {
  const { isScenery, hasDoor, isRoof, isVehicle } = getItemTraits(template);
  if (isScenery) return 'site';
  if (hasDoor) return 'tents';
  if (isRoof) return 'tarps';
  return isVehicle ? 'cars' : 'living';
}

export function getPaletteTemplates(group: PaletteGroup): ItemTemplate[] {
  return paletteTemplates.filter((template) => getPaletteGroup(template) === group);
}

/** The types that `item` can change to, its own included: those of its kind in its group. */
export function getAlternativeTemplates(item: ItemTemplate): ItemTemplate[] {
  return getPaletteTemplates(getPaletteGroup(item)).filter(
    ({ kind, variant, shape }) =>
      kind === item.kind && (variant !== undefined || shape === getKindTemplate(kind).shape),
  );
}

/** True for chairs, which users add several at a time. */
export function isPlacedInSets({ kind }: ItemTemplate): boolean {
  return kind === 'chair';
}
