import { TextInput } from 'react-native';

import type { DatePickerProps } from '~/services';

/** An inline picker: a test picks a date by entering YYYY-MM-DD, and dismisses it by blurring. */
export function FakeDatePicker({ value, onPick, onDismiss }: DatePickerProps) {
  return (
    <TextInput aria-label="Date picker" value={value} onChangeText={onPick} onBlur={onDismiss} />
  );
}
