import { useController, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '~/components/ui';

import type { FieldBinding } from './fieldBinding';

type FormTextFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output, string> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'> & {
    /** Called after the form has taken `text`. */
    onEdit?: (text: string, previousText: string) => void;
  };

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onEdit,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        onEdit?.(text, value);
      }}
      onBlur={onBlur}
      error={error?.message}
    />
  );
}

/** Holds text, which `createNumberTextSchema` converts. iOS's decimal keypad has no minus key. */
export function FormNumberField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  return <FormTextField keyboardType="decimal-pad" selectTextOnFocus {...props} />;
}
