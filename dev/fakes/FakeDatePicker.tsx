import { TextInput } from 'react-native';

import type { DatePickerProps } from '~/services';

/** A test picks a date by entering YYYY-MM-DD, and dismisses the picker by blurring the input. */
export function FakeDatePicker({ value, onPick, onDismiss }: DatePickerProps) {
  return (
    <TextInput aria-label="Date picker" value={value} onChangeText={onPick} onBlur={onDismiss} />
  );
}
