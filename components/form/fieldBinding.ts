import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** Names a form field whose value has type `Value`. `control` is a prop, so it works in dialogs. */
export interface FieldBinding<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}
