import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, Field, type FieldProps, type Option } from '~/components/ui';

import type { FieldBinding } from './fieldBinding';

/** One choice among wrapping chips. */
export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...fieldProps
}: FieldBinding<Values, Output, string> & FieldProps & { options: readonly Option<string>[] }) {
  const { field } = useController({ control, name });
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} className="flex-row flex-wrap gap-x-2">
        {options.map(({ value, label, icon }) => (
          <Chip
            key={value}
            label={label}
            icon={icon}
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </View>
    </Field>
  );
}
