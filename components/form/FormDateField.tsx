import { useController, type FieldValues } from 'react-hook-form';

import { DateField, type FieldProps } from '~/components/ui';

import type { FieldBinding } from './fieldBinding';

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FieldBinding<Values, Output, string> & FieldProps) {
  const { field } = useController({ control, name });
  return <DateField {...fieldProps} value={field.value} onChange={field.onChange} />;
}
