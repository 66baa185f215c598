import { ChipRow } from '~/components/ui';
import type { PlacedItem } from '~/features/plan';
import { useFormatter } from '~/hooks/useFormatter';
import { useToast } from '~/hooks/useToast';
import { itemShapes, type ItemTemplate } from '~/lib/items/itemKinds';
import { getItemTypeName } from '~/lib/items/itemName';
import { getKnownVariant } from '~/lib/items/itemPresets';
import { getTypeChanges, hasOwnFootprint } from '~/lib/items/itemTemplates';
import { getItemTraits } from '~/lib/items/itemTraits';
import { getAlternativeTemplates } from '~/lib/items/palette';

import type { ItemControlProps } from './itemControlProps';

export function TypePicker({ item, onChange }: ItemControlProps) {
  const { t, formatSize } = useFormatter();
  const showToast = useToast();
  const templates = getAlternativeTemplates(item);
  const currentVariant = getKnownVariant(item);

  /** A circle has no length of its own, so the loss of a typed length is announced with Undo. */
  async function applyChanges(changes: Partial<PlacedItem>) {
    onChange(item.id, changes);
    if (changes.shape !== 'circle' || item.width === item.length || !hasOwnFootprint(item)) return;
    const message = t('panels.inspector.resized', { size: formatSize({ ...item, ...changes }) });
    if (await showToast({ message, actionLabel: t('common.undo') })) {
      const { variant, shape, width, length, heightM, castsShadow } = item;
      onChange(item.id, { variant, shape, width, length, heightM, castsShadow });
    }
  }

  function changeType(template: ItemTemplate) {
    if (template.variant !== currentVariant) void applyChanges(getTypeChanges(item, template));
  }

  return (
    <>
      {templates.length > 1 && (
        <ChipRow
          label={t('panels.inspector.type')}
          chips={templates.map((template) => ({
            label: getItemTypeName(template, t),
            isSelected: template.variant === currentVariant,
            onPress: () => changeType(template),
          }))}
        />
      )}
      {getItemTraits(item).hasShapeChoice && (
        <ChipRow
          label={t('panels.inspector.shape')}
          chips={itemShapes.map((shape) => ({
            label: t(`items.shapes.${shape}`),
            isSelected: shape === item.shape,
            onPress: () => void applyChanges({ shape }),
          }))}
        />
      )}
    </>
  );
}
