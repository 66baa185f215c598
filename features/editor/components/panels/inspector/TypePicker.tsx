import { ChipRow } from '~/components/ui';
import type { PlacedItem } from '~/features/plan';
import { useTranslation } from '~/hooks/useTranslation';
import { itemShapes, type ItemTemplate } from '~/lib/items/itemKinds';
import { getItemTypeName } from '~/lib/items/itemName';
import { getKnownVariant } from '~/lib/items/itemPresets';
import { getTemplatesOfKind } from '~/lib/items/itemTemplates';

import { useEditorActions } from '../../../hooks/useEditor';

/** The presets of the item's kind, and the shape of a custom item or a living area. */
export function TypePicker({ item }: { item: PlacedItem }) {
  const { t } = useTranslation();
  const { updateItem } = useEditorActions();
  const templates = getTemplatesOfKind(item.kind);
  const currentVariant = getKnownVariant(item);
  const hasShapeChoice = item.kind === 'zone' || (item.kind === 'custom' && !currentVariant);

  function applyTemplate({ variant, shape, width, length, heightM }: ItemTemplate) {
    if (variant === currentVariant) return;
    // An item from the gear library has its real size, which a generic preset must not replace.
    const dimensions = item.gearId ? {} : { width, length, heightM };
    updateItem(item.id, { variant, shape, ...dimensions });
  }

  return (
    <>
      {templates.length > 1 && (
        <ChipRow
          label={t('panels.inspector.type')}
          chips={templates.map((template) => ({
            label: getItemTypeName(template, t),
            isSelected: template.variant === currentVariant,
            onPress: () => applyTemplate(template),
          }))}
        />
      )}
      {hasShapeChoice && (
        <ChipRow
          label={t('panels.inspector.shape')}
          chips={itemShapes.map((shape) => ({
            label: t(`items.shapes.${shape}`),
            isSelected: shape === item.shape,
            onPress: () => updateItem(item.id, { shape }),
          }))}
        />
      )}
    </>
  );
}
