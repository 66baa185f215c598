import { useFormState, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { FieldError } from '~/components/ui';

interface FormRowErrorProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  names: readonly FieldPath<Values>[];
}

/** The first error of a row of fields that have `isErrorTextHidden`, at the row's full width. */
export function FormRowError<Values extends FieldValues, Output>({
  control,
  names,
}: FormRowErrorProps<Values, Output>) {
  const formState = useFormState({ control, name: names });
  const message = names
    .map((name) => control.getFieldState(name, formState).error?.message)
    .find(Boolean);
  return message ? <FieldError message={message} /> : null;
}
