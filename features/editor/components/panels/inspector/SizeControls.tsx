import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { compactFontScale, recordOpener, Text } from '~/components/ui';
import type { PlacedItem } from '~/features/plan';
import { useTranslation } from '~/hooks/useTranslation';
import type { Translate } from '~/lib/i18n/translator';
import { heightSchema, sizeSchema, type ItemShape } from '~/lib/items/itemKinds';
import { roundTo } from '~/lib/math';

import { NumberDialog, type NumberField } from './NumberDialog';

function getSizeFields(shape: ItemShape, t: Translate): NumberField[] {
  const unit = t('common.units.metres');
  const side = { unit, schema: sizeSchema };
  const height = { name: 'heightM', label: t('items.height'), unit, schema: heightSchema } as const;
  if (shape === 'circle') return [{ name: 'width', label: t('items.diameter'), ...side }, height];
  return [
    { name: 'width', label: t('items.width'), ...side },
    { name: 'length', label: t('items.length'), ...side },
    height,
  ];
}

/** "3.0" or "2.75". */
function formatMetres(lengthM: number): string {
  return roundTo(lengthM, 2).toFixed(2).replace(/0$/, '');
}

export function SizeControls({ item }: { item: PlacedItem }) {
  const { t } = useTranslation();
  const [editedName, setEditedName] = useState<NumberField['name'] | null>(null);
  const fields = getSizeFields(item.shape, t);

  return (
    <View className="flex-row gap-2">
      {fields.map(({ name, label, unit }) => (
        <Pressable
          key={name}
          role="button"
          aria-label={t('panels.inspector.valueLabel', {
            label,
            value: `${formatMetres(item[name])} ${unit}`,
          })}
          disabled={item.locked}
          onPress={(event) => {
            recordOpener(event);
            setEditedName(name);
          }}
          className="min-h-11 flex-1 rounded-field bg-background px-3 py-1.5 active:bg-accent"
        >
          <Text
            variant="secondary"
            color="mutedForeground"
            maxFontSizeMultiplier={compactFontScale}
          >
            {label}
          </Text>
          <Text variant="subheading" isTabular maxFontSizeMultiplier={compactFontScale}>
            {formatMetres(item[name])}
            <Text
              color="mutedForeground"
              maxFontSizeMultiplier={compactFontScale}
              className="font-normal"
            >
              {` ${unit}`}
            </Text>
          </Text>
        </Pressable>
      ))}
      {editedName && (
        <NumberDialog
          title={t('panels.inspector.size')}
          item={item}
          fields={fields}
          focusedName={editedName}
          onClose={() => setEditedName(null)}
        />
      )}
    </View>
  );
}
