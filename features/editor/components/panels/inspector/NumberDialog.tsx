import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { FormDialog, FormNumberField, FormRowError } from '~/components/form';
import { compactFontScale } from '~/components/ui';
import type { PlacedItem } from '~/features/plan';
import { useTranslation } from '~/hooks/useTranslation';
import { createNumberTextSchema } from '~/lib/input/fieldSchemas';
import { roundTo } from '~/lib/math';

import { useEditorActions } from '../../../hooks/useEditor';

export interface NumberField {
  name: 'width' | 'length' | 'heightM' | 'rotation';
  label: string;
  unit: string;
  schema: z.ZodNumber;
}

interface NumberDialogProps {
  title: string;
  item: PlacedItem;
  fields: readonly NumberField[];
  focusedName: NumberField['name'];
  onClose: () => void;
}

/** Edits `fields` of `item` as one undo step. They share a row, so the keyboard covers none. */
export function NumberDialog({ title, item, fields, focusedName, onClose }: NumberDialogProps) {
  const { t } = useTranslation();
  const { updateItem } = useEditorActions();
  const shape = Object.fromEntries(
    fields.map(({ name, schema }) => [name, createNumberTextSchema(schema, t)]),
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object(shape)),
    defaultValues: Object.fromEntries(
      fields.map(({ name }) => [name, String(roundTo(item[name], 3))]),
    ),
  });

  const submit = handleSubmit((changes) => {
    updateItem(item.id, changes);
    onClose();
  });

  return (
    <FormDialog title={title} control={control} onSubmit={submit} onClose={onClose}>
      <View className="flex-row gap-2">
        {fields.map(({ name, label, unit }) => (
          <FormNumberField
            key={name}
            control={control}
            name={name}
            label={label}
            unit={unit}
            autoFocus={name === focusedName}
            onSubmitEditing={submit}
            isErrorTextHidden
            maxFontSizeMultiplier={compactFontScale}
            className="flex-1"
          />
        ))}
      </View>
      <FormRowError control={control} names={fields.map(({ name }) => name)} />
    </FormDialog>
  );
}
