import { useController, type Control, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';

import { Button, compactFontScale } from '~/components/ui';
import { useFormatter } from '~/hooks/useFormatter';
import { guessIntendedLength, toLengthText } from '~/lib/input/lengthText';

import type { FieldBinding } from './fieldBinding';
import { FormRowError } from './FormRowError';
import { FormTextField } from './FormTextField';

export interface LengthField<Values extends FieldValues> {
  name: FieldBinding<Values, unknown, string>['name'];
  label: string;
  /** The range in metres. */
  schema: z.ZodNumber;
  placeholder?: string;
  autoFocus?: boolean;
}

interface FormLengthRowProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  fields: readonly LengthField<Values>[];
  onSubmitEditing?: () => void;
}

/** Offers 4.05 m for a bare 405. */
function LengthOffer<Values extends FieldValues, Output>({
  control,
  name,
  schema,
}: FieldBinding<Values, Output, string> & { schema: z.ZodNumber }) {
  const { t, units } = useFormatter();
  const { field } = useController({ control, name });
  const lengthM = guessIntendedLength(field.value, schema, units.lengthUnit);
  if (lengthM === null) return null;

  const text = toLengthText(lengthM, units.lengthUnit);
  return (
    <Button
      variant="secondary"
      label={t('units.input.offer', { length: `${text} ${units.lengthUnit}` })}
      onPress={() => field.onChange(text)}
    />
  );
}

/** Fields of `createLengthTextSchema` text. They share a row, so the keyboard covers none. */
export function FormLengthRow<Values extends FieldValues, Output>({
  control,
  fields,
  onSubmitEditing,
}: FormLengthRowProps<Values, Output>) {
  const { lengthUnit } = useFormatter().units;
  return (
    <View className="gap-1.5">
      <View className="flex-row items-end gap-2">
        {fields.map(({ schema: _schema, ...fieldProps }) => (
          <FormTextField
            key={fieldProps.name}
            {...fieldProps}
            control={control}
            unit={lengthUnit}
            // The decimal keypad cannot type a unit. Android shows its text keyboard for this type.
            keyboardType="numbers-and-punctuation"
            autoCapitalize="none"
            autoCorrect={false}
            selectTextOnFocus
            onSubmitEditing={onSubmitEditing}
            isErrorTextHidden
            maxFontSizeMultiplier={compactFontScale}
            className="flex-1"
          />
        ))}
      </View>
      <FormRowError control={control} names={fields.map(({ name }) => name)} />
      {fields.map(({ name, schema }) => (
        <LengthOffer key={name} control={control} name={name} schema={schema} />
      ))}
    </View>
  );
}
