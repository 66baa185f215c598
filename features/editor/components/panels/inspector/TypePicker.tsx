import { ScrollView } from 'react-native';

import { Chip, Field } from '~/components/ui';
import type { PlacedItem } from '~/features/plan';
import { useTranslation } from '~/hooks/useTranslation';
import { itemShapes, type ItemTemplate } from '~/lib/items/itemKinds';
import { getItemTypeName } from '~/lib/items/itemName';
import { getKnownVariant } from '~/lib/items/itemPresets';
import { getTemplatesOfKind } from '~/lib/items/itemTemplates';

import { useEditorActions } from '../../../hooks/useEditor';

interface Choice {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function ChoiceRow({ label, choices }: { label: string; choices: readonly Choice[] }) {
  return (
    <Field label={label} className="gap-0">
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={label}
        showsHorizontalScrollIndicator={false}
        className="-mx-card"
        contentContainerClassName="gap-2 px-card"
      >
        {choices.map((choice) => (
          <Chip key={choice.label} {...choice} />
        ))}
      </ScrollView>
    </Field>
  );
}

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
        <ChoiceRow
          label={t('panels.inspector.type')}
          choices={templates.map((template) => ({
            label: getItemTypeName(template, t),
            isSelected: template.variant === currentVariant,
            onPress: () => applyTemplate(template),
          }))}
        />
      )}
      {hasShapeChoice && (
        <ChoiceRow
          label={t('panels.inspector.shape')}
          choices={itemShapes.map((shape) => ({
            label: t(`items.shapes.${shape}`),
            isSelected: shape === item.shape,
            onPress: () => updateItem(item.id, { shape }),
          }))}
        />
      )}
    </>
  );
}
